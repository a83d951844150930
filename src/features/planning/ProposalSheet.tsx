import { type ReactElement, useMemo } from 'react';

import type { Eligibility } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Button, type ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppSelector } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { EligibilityButton } from './EligibilityButton';
import { countOutcomes, type Proposal } from './proposal';
import { buildProposalSections, listMissingEligibilities, type ProposalRow } from './proposalRows';

function DecisionRow({ row, onLeave }: { row: ProposalRow; onLeave: () => void }): ReactElement {
  const { title, assigneeName, reason, sectionLabel, schedule } = row;
  const openTab = useOpenTab();

  function openSchedule(): void {
    onLeave();
    openTab('Schedules', schedule);
  }

  return assigneeName ? (
    <ListRow
      leading={<Avatar name={assigneeName} />}
      overline={title}
      title={assigneeName}
      subtitle={reason}
    />
  ) : (
    <ListRow
      icon="alert-circle-outline"
      iconColor="warning"
      overline={sectionLabel}
      title={title}
      subtitle={reason}
      onPress={schedule && openSchedule}
    />
  );
}

function MissingEligibilities({ eligibilities }: { eligibilities: Eligibility[] }): ReactElement {
  const { t } = useLocale();
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="bodyStrong" color="warning">
          {t('planning.auto.missingEligibilities', { count: eligibilities.length })}
        </Text>
        <Text variant="secondary" color="textMuted">
          {joinDetails(eligibilities.map(eligibility => t(`people.eligibility.${eligibility}`)))}
        </Text>
      </Stack>
      <EligibilityButton variant="outline" eligibility={eligibilities[0]} />
    </Card>
  );
}

interface ProposalSheetProps {
  proposal: Proposal;
  /** Replaces "Done" if anything was filled. */
  mainAction?: Pick<ButtonProps, 'label' | 'onPress'>;
  onUndo: () => void;
  onClose: () => void;
}

/** Shows whom auto-assign chose and why, and why anything stays open. */
export function ProposalSheet({ proposal, mainAction, onUndo, onClose }: ProposalSheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const tables = useAppSelector(selectTables);
  const sections = useMemo(() => buildProposalSections(proposal, tables, locale), [proposal, tables, locale]);
  const { filledCount, openCount } = countOutcomes(proposal);
  const missingEligibilities = listMissingEligibilities(proposal);
  const totalCount = filledCount + openCount;
  return (
    <Sheet
      title={t('planning.auto.title')}
      subtitle={totalCount > 0 ? t('planning.auto.summary', { filledCount, count: totalCount }) : undefined}
      onClose={onClose}
      hasList
      footer={
        <ButtonRow>
          {filledCount > 0 && (
            <Button variant="outline" icon="arrow-undo-outline" label={t('common.undo')} onPress={onUndo} />
          )}
          <Button label={t('common.done')} onPress={onClose} {...(filledCount > 0 && mainAction)} />
        </ButtonRow>
      }
    >
      <VirtualList
        header={
          missingEligibilities.length > 0 && <MissingEligibilities eligibilities={missingEligibilities} />
        }
        sections={sections}
        getKey={row => row.key}
        renderItem={row => <DecisionRow row={row} onLeave={onClose} />}
        emptyState={
          totalCount === 0 ? (
            <EmptyState
              icon="checkmark-done"
              title={t('planning.auto.nothingOpen')}
              message={t('planning.auto.nothingOpenHint')}
            />
          ) : (
            <></>
          )
        }
      />
    </Sheet>
  );
}
