import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { Eligibility } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Button, type ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppSelector } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { SPACING, useIsNarrow } from '../../theme';
import { EligibilityButton } from './EligibilityButton';
import { countOutcomes, type Proposal } from './proposal';
import { buildProposalSections, listMissingEligibilities, type ProposalRow } from './proposalRows';

function DecisionRow({ row, onLeave }: { row: ProposalRow; onLeave: () => void }): ReactElement {
  const { title, assigneeName, details, reason, sectionLabel, schedule } = row;
  const openTab = useOpenTab();

  function openSchedule(): void {
    onLeave();
    openTab('Schedules', schedule);
  }

  return assigneeName ? (
    <ListRow hasAvatar overline={title} title={assigneeName} subtitle={details}>
      {reason ? (
        <Row style={styles.reason}>
          <Badge color="success" label={reason} />
        </Row>
      ) : null}
    </ListRow>
  ) : (
    <ListRow
      icon="alert-circle-outline"
      iconColor="warning"
      overline={sectionLabel}
      title={title}
      subtitle={details}
      onPress={schedule && openSchedule}
    />
  );
}

function MissingEligibilities({ eligibilities }: { eligibilities: Eligibility[] }): ReactElement {
  const { t } = useLocale();
  return (
    <Card>
      <Text variant="bodyStrong">
        {t('planning.auto.missingEligibilities', { count: eligibilities.length })}
      </Text>
      <Row wrap gap="sm">
        {eligibilities.map(eligibility => (
          <Badge key={eligibility} color="warning" label={t(`people.eligibility.${eligibility}`)} />
        ))}
      </Row>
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
  const isNarrow = useIsNarrow();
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
            <Button
              variant="outline"
              icon={isNarrow ? undefined : 'arrow-undo-outline'}
              isCompact={isNarrow}
              label={t('common.undo')}
              onPress={onUndo}
            />
          )}
          <Button
            isCompact={isNarrow}
            label={t('common.done')}
            onPress={onClose}
            {...(filledCount > 0 && mainAction)}
          />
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

const styles = StyleSheet.create({ reason: { marginTop: SPACING.xs } });
