import type { ReactElement, ReactNode } from 'react';

import type { Duty } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { describeGroupWait, listCleaningDuties, listCleaningGroups, rankGroups } from './cleaningRotation';
import { describeTiming, getDutyName } from './dutyTypes';

interface GroupPickerSheetProps {
  duty: Duty;
  header: ReactNode;
  onSelect: (groupId: string | null) => void;
  onClose: () => void;
}

export function GroupPickerSheet({ duty, header, onSelect, onClose }: GroupPickerSheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const tables = useAppSelector(selectTables);
  const ranking = rankGroups(listCleaningGroups(tables), listCleaningDuties(tables), duty);
  const suggestion = ranking.find(({ group }) => group.id !== duty.groupId);

  function selectGroup(groupId: string | null): void {
    if (groupId !== duty.groupId) {
      onSelect(groupId);
    }
    onClose();
  }

  return (
    <Sheet
      title={getDutyName(duty.type, t)}
      subtitle={`${describeTiming(duty, locale)} · ${t('planning.picker.order')}`}
      onClose={onClose}
      hasList
      footer={
        duty.groupId && (
          <Button variant="text" label={t('planning.picker.leaveOpen')} onPress={() => selectGroup(null)} />
        )
      }
    >
      <VirtualList
        header={header}
        sections={[{ items: ranking }]}
        getKey={({ group }) => group.id}
        renderItem={candidate => (
          <ListRow
            leading={<Avatar icon="people" />}
            title={candidate.group.name}
            subtitle={describeGroupWait(candidate, duty, locale)}
            trailing={
              candidate === suggestion && <Badge color="success" label={t('planning.picker.suggested')} />
            }
            accessory={candidate.group.id === duty.groupId ? <Icon name="checkmark" /> : null}
            isHighlighted={candidate.group.id === duty.groupId}
            onPress={() => selectGroup(candidate.group.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t('duties.picker.noGroups')}
            message={t('duties.picker.noGroupsHint')}
          />
        }
      />
    </Sheet>
  );
}
