import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Group } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { groupBy } from '../../lib/collections';
import { useAppSelector, useHasRight, useIsWaiting, useTable } from '../../store/hooks';
import { getPersonName, selectActivePeople, selectSortedGroups } from '../people/selectors';
import { ExportSheet } from '../printing/ExportSheet';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { buildGroupListDocument } from './groupListDocument';

function GroupRow({ group, memberCount }: { group: Group; memberCount: number }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const subtitle = getPersonName(useTable('people'), group.overseerId, locale) || t('groups.noOverseer');
  return (
    <ListRow
      hasAvatar
      title={group.name}
      aria-label={[group.name, subtitle, t('people.count', { count: memberCount })].join(', ')}
      subtitle={subtitle}
      trailing={
        useIsWaiting(group.id) ? (
          <WaitingBadge recordId={group.id} />
        ) : (
          <Badge color="textMuted" icon="people" label={String(memberCount)} />
        )
      }
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
    />
  );
}

export function GroupsScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const groups = useAppSelector(state => selectSortedGroups(state, locale));
  const peopleByGroupId = groupBy(
    useAppSelector(state => selectActivePeople(state, locale)),
    person => person.groupId,
  );
  const ungroupedCount = peopleByGroupId.get(null)?.length ?? 0;
  const [isExportOpen, setIsExportOpen] = useState(false);
  const addAction = { label: t('groups.add'), onPress: () => navigation.navigate('GroupForm', {}) };

  if (!useHasRight('people')) {
    return <UnavailableScreen reason="forbidden" />;
  }
  if (groups.length === 0) {
    return (
      <Screen title={t('groups.title')}>
        <EmptyState icon="albums" title={t('groups.empty.title')} message={t('groups.empty.message')}>
          <Button {...addAction} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('groups.title')}
      addButton={addAction}
      actions={
        <IconButton
          icon="print-outline"
          label={t('groups.list.print')}
          onPress={() => setIsExportOpen(true)}
        />
      }
    >
      <RowCard>
        {groups.map(group => (
          <GroupRow key={group.id} group={group} memberCount={peopleByGroupId.get(group.id)?.length ?? 0} />
        ))}
      </RowCard>
      {ungroupedCount > 0 && (
        <RowCard>
          <ListRow
            leading={<Avatar icon="help" />}
            title={t('people.noGroup')}
            trailing={<Badge color="warning" icon="people" label={String(ungroupedCount)} />}
            onPress={() => navigation.navigate('Group', { groupId: null })}
          />
        </RowCard>
      )}
      {isExportOpen && (
        <ExportSheet
          title={t('groups.list.title')}
          summary={t('groups.list.count', { count: groups.length })}
          details={t('groups.list.details')}
          action="print"
          buildDocument={buildGroupListDocument}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}
