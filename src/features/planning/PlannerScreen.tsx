import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { groupBy } from '../../lib/collections';
import { addMonths } from '../../lib/dates';
import { useAppSelector, useHasRight } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { useIsNarrow } from '../../theme';
import { MeetingSummaryRow } from './MeetingSummaryRow';
import { getWeekMonth, type Plan } from './plan';
import { listDrafts, selectFirstUnpublishedWeek, selectMonthSummaries } from './plannerMonth';
import { PlanSheet } from './PlanSheet';
import { countOutcomes } from './proposal';
import { ProposalSheet } from './ProposalSheet';
import { useAutoAssign } from './useAutoAssign';
import { type Run, useLastRun } from './useLastRun';
import { usePublishDrafts } from './usePublishDrafts';

function Planner(): ReactElement {
  const { t, formatMonth } = useLocale();
  const navigation = useNavigation();
  const { createRecords, runPlan, undoProposal } = useAutoAssign();
  const publishDrafts = usePublishDrafts();
  const tables = useAppSelector(selectTables);
  const [month, setMonth] = useState(getWeekMonth(useAppSelector(selectFirstUnpublishedWeek)));
  const [sheet, setSheet] = useState<'plan' | 'running' | 'review'>();
  const [run, setRun] = useLastRun();
  const summaries = useAppSelector(state => selectMonthSummaries(state, month));
  const runDrafts = listDrafts(tables, run?.meetingIds ?? []);
  const filledCount = run ? countOutcomes(run.proposal).filledCount : 0;
  const monthDrafts = listDrafts(
    tables,
    summaries.map(({ meeting }) => meeting.id),
  );
  const drafts = runDrafts.length > 0 || sheet === 'review' ? runDrafts : monthDrafts;
  const publishButton =
    drafts.length > 0
      ? { label: t('planning.publish.button', { count: drafts.length }), onPress: publishShownDrafts }
      : undefined;
  const isCompact = useIsNarrow() && publishButton !== undefined;

  async function startPlan(plan: Plan): Promise<void> {
    setSheet('running');
    const proposal = await runPlan(plan);
    setRun(proposal && { proposal, meetingIds: plan.meetingIds ?? [] });
    setSheet(proposal && 'review');
  }

  function endRun(): void {
    setRun(undefined);
    setSheet(undefined);
  }

  function undoRun({ proposal }: Run): void {
    endRun();
    void undoProposal(proposal);
  }

  async function publishShownDrafts(): Promise<void> {
    if (await publishDrafts(drafts)) {
      endRun();
    }
  }

  return (
    <Screen
      title={t('planning.planner.title')}
      actions={
        <>
          <IconButton
            icon="airplane-outline"
            label={t('absences.title')}
            onPress={() => navigation.navigate('Absences', { scope: 'everyone' })}
          />
          <IconButton
            icon="bar-chart-outline"
            label={t('planning.workload.title')}
            onPress={() => navigation.navigate('Workload')}
          />
        </>
      }
      toolbar={
        <PeriodSwitcher
          unit="month"
          title={formatMonth(month)}
          onStep={step => setMonth(addMonths(month, step))}
        >
          <Text variant="secondary" color="textMuted" align="center" maxScale={1.5}>
            {t('planning.planner.monthSummary', {
              publishedCount: summaries.filter(({ status }) => status === 'published').length,
              totalCount: summaries.length,
            })}
          </Text>
        </PeriodSwitcher>
      }
      footer={
        <ButtonRow>
          <Button
            variant={publishButton ? 'outline' : 'primary'}
            icon={isCompact ? undefined : 'sparkles-outline'}
            isCompact={isCompact}
            label={t('planning.planner.plan')}
            isLoading={sheet === 'running'}
            onPress={() => setSheet('plan')}
          />
          {publishButton && <Button isCompact={isCompact} {...publishButton} />}
        </ButtonRow>
      }
    >
      {filledCount > 0 && runDrafts.length > 0 && (
        <Banner
          icon="sparkles-outline"
          color="accent"
          message={t('planning.auto.filled', { count: filledCount })}
          action={{ label: t('planning.planner.review'), onPress: () => setSheet('review') }}
        />
      )}
      {summaries.length === 0 && <EmptyState icon="calendar" title={t('planning.planner.emptyMonth')} />}
      {Array.from(
        groupBy(summaries, ({ meeting }) => meeting.weekStart),
        ([weekStart, weekSummaries]) => (
          <RowCard key={weekStart}>
            {weekSummaries.map(summary => (
              <MeetingSummaryRow key={summary.meeting.id} summary={summary} />
            ))}
          </RowCard>
        ),
      )}
      {sheet === 'plan' && (
        <PlanSheet onAutoAssign={startPlan} onCreate={createRecords} onClose={() => setSheet(undefined)} />
      )}
      {sheet === 'review' && run && (
        <ProposalSheet
          proposal={run.proposal}
          mainAction={publishButton}
          onUndo={() => undoRun(run)}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}

export function PlannerScreen(): ReactElement {
  return useHasRight('schedules') ? <Planner /> : <UnavailableScreen reason="forbidden" />;
}
