import { type ReactElement, useMemo } from 'react';

import { Avatar } from '../../components/Avatar';
import { Button, type ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { countOutcomes, type Proposal } from './proposal';
import { buildProposalSections, type ProposalRow } from './proposalRows';

function renderRow({ title, assigneeName, reason, sectionLabel }: ProposalRow): ReactElement {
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
    />
  );
}

interface ProposalSheetProps {
  proposal: Proposal;
  /** Replaces "Done". */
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
          <Button label={t('common.done')} onPress={onClose} {...mainAction} />
        </ButtonRow>
      }
    >
      <VirtualList
        sections={sections}
        getKey={row => row.key}
        renderItem={renderRow}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            title={t('planning.auto.nothingOpen')}
            message={t('planning.auto.nothingOpenHint')}
          />
        }
      />
    </Sheet>
  );
}
