import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';
import { useAppSelector, useTable } from '../../store/hooks';
import { selectViewer } from '../../store/selectors';
import { findRecord } from '../../sync/tables';
import { selectActivePeople } from '../people/selectors';
import { GroupMemberList } from './GroupMemberList';
import { listGroupMembers } from './membership';

export function MyGroupScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const group = findRecord(useTable('groups'), useAppSelector(selectViewer).groupId);
  const members = listGroupMembers(
    useAppSelector(state => selectActivePeople(state, locale)),
    group,
  );

  if (!group) {
    return (
      <Screen title={t('groups.mine')}>
        <EmptyState
          icon="people"
          title={t('groups.notInGroup.title')}
          message={t('groups.notInGroup.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      overline={t('groups.mine')}
      title={group.name}
      subtitle={t('people.count', { count: members.length })}
      hasList
    >
      <GroupMemberList group={group} members={members} />
    </Screen>
  );
}
