import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { listServiceYearMonths } from '../../lib/dates';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import type { Tables } from '../../sync/tables';
import { STATE_COLORS } from './describeReport';
import { GoalBadge } from './GoalBadge';
import { MonthBarChart, MonthColumns } from './MonthChart';
import { computeGoalProgress, computeHoursTowardGoal } from './pioneers';
import { listCardRows } from './recordCard';
import { getReportState, type ReportState } from './reporters';

const STATE_ICONS: Record<ReportState, IconName> = {
  participated: 'checkmark-circle',
  notParticipated: 'remove-circle',
  missing: 'ellipse-outline',
};

interface ServiceYearCardProps {
  tables: Tables;
  personId: string;
  serviceYear: number;
}

/** A pioneer's hours toward the goal, and the participation of someone who was not a pioneer all year. */
export function ServiceYearCard({ tables, personId, serviceYear }: ServiceYearCardProps): ReactElement {
  const { t } = useLocale();
  const today = useAppSelector(selectToday);
  const rows = listCardRows(tables, personId, serviceYear);
  const progress = computeGoalProgress(tables, personId, listServiceYearMonths(serviceYear)[0], today);
  const participatedCount = rows.filter(({ report }) => report?.participated).length;
  const hasPublisherMonths = !progress || rows.some(({ report }) => report?.category === 'publisher');

  return (
    <Card>
      {progress && (
        <>
          <Row justify="space-between" wrap gap="sm">
            <Headline
              figure={progress.hours}
              caption={t('reports.goal.ofHours', { goal: progress.goalHours })}
            />
            <GoalBadge progress={progress} />
          </Row>
          <MonthBarChart
            bars={rows.map(({ month, report }) => ({
              month,
              value: report && report.category !== 'publisher' ? computeHoursTowardGoal(report) : null,
            }))}
          />
        </>
      )}
      {hasPublisherMonths && (
        <>
          <Headline
            figure={participatedCount}
            caption={t('reports.monthsInMinistry', { count: participatedCount })}
          />
          <MonthColumns
            columns={rows.map(({ month, report }) => {
              const state = getReportState(report);
              return {
                month,
                description: t(report ? `reports.state.${state}` : 'reports.noData'),
                content: (
                  <Icon name={STATE_ICONS[state]} color={report ? STATE_COLORS[state] : 'border'} size={21} />
                ),
              };
            })}
          />
        </>
      )}
    </Card>
  );
}

function Headline({ figure, caption }: { figure: number; caption: string }): ReactElement {
  return (
    <Row gap="sm" align="baseline" style={styles.shrinking}>
      <Text variant="figure">{figure}</Text>
      <Text variant="secondary" color="textMuted" style={styles.shrinking}>
        {caption}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
