import { joinDetails } from '../../lib/text';
import type { ReactElement, ReactNode } from 'react';

import type { Group, Person } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { getFullName } from '../../lib/names';
import { useAppSelector } from '../../store/hooks';
import { selectViewerId } from '../../store/selectors';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { getOffice } from './membership';

interface GroupMemberListProps {
  group: Group | undefined;
  members: Person[];
  header?: ReactNode;
  onSelect?: (personId: string) => void;
}

export function GroupMemberList({ group, members, header, onSelect }: GroupMemberListProps): ReactElement {
  const { t } = useLocale();
  const viewerId = useAppSelector(selectViewerId);
  return (
    <VirtualList
      header={header}
      sections={[
        { items: members.filter(member => getOffice(group, member.id)) },
        {
          label: group && t('groups.members'),
          items: members.filter(member => !getOffice(group, member.id)),
        },
      ]}
      getKey={member => member.id}
      renderItem={member => {
        const office = getOffice(group, member.id);
        const isViewer = member.id === viewerId;
        return (
          <ListRow
            hasAvatar
            title={getFullName(member)}
            subtitle={joinDetails([office && t(`groups.${office}`), isViewer && t('common.you')])}
            isHighlighted={isViewer}
            trailing={<WaitingBadge recordId={member.id} />}
            onPress={onSelect && (() => onSelect(member.id))}
          />
        );
      }}
      emptyState={
        group ? (
          <EmptyState
            icon="people"
            title={t('groups.noMembers.title')}
            message={t('groups.noMembers.message')}
          />
        ) : (
          <EmptyState icon="checkmark-done" title={t('groups.allGrouped')} />
        )
      }
    />
  );
}
