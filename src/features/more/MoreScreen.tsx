import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { SectionLabel } from '../../components/Headings';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';
import { getFullName } from '../../lib/names';
import { useAppSelector, useHasRight } from '../../store/hooks';
import { selectCongregation, selectIsAdmin, selectIsElder, selectViewer } from '../../store/selectors';
import { selectUnreadNoticeCount } from '../notices/selectors';

export function MoreScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const name = getFullName(useAppSelector(selectViewer));
  const congregation = useAppSelector(selectCongregation);
  const unreadCount = useAppSelector(selectUnreadNoticeCount);
  const canManagePeople = useHasRight('people');
  const canPlan = useHasRight('schedules');
  const isElder = useAppSelector(selectIsElder);
  const isAdmin = useAppSelector(selectIsAdmin);
  return (
    <Screen isRoot title={t('common.tabs.More')}>
      <RowCard>
        <ListRow hasAvatar title={name} subtitle={congregation.name} />
      </RowCard>
      <RowCard>
        <ListRow
          icon="megaphone-outline"
          title={t('notices.title')}
          trailing={unreadCount > 0 && <Badge label={t('home.unread', { count: unreadCount })} />}
          onPress={() => navigation.navigate('Notices')}
        />
        <ListRow
          icon="people-circle-outline"
          title={t('groups.mine')}
          onPress={() => navigation.navigate('MyGroup')}
        />
        <ListRow
          icon="airplane-outline"
          title={t('absences.title')}
          onPress={() => navigation.navigate('Absences', {})}
        />
      </RowCard>
      {isElder && (
        <>
          <SectionLabel label={t('common.forElders')} />
          <RowCard>
            {canPlan && (
              <ListRow
                icon="calendar-number-outline"
                title={t('planning.planner.title')}
                onPress={() => navigation.navigate('Planner')}
              />
            )}
            <ListRow
              icon="mic-outline"
              title={t('schedules.talks.title')}
              onPress={() => navigation.navigate('PublicTalks')}
            />
            {canManagePeople && (
              <ListRow
                icon="people-outline"
                title={t('people.title')}
                onPress={() => navigation.navigate('People')}
              />
            )}
            {canManagePeople && (
              <ListRow
                icon="albums-outline"
                title={t('groups.title')}
                onPress={() => navigation.navigate('Groups')}
              />
            )}
            {isAdmin && (
              <ListRow
                icon="shield-checkmark-outline"
                title={t('admin.title')}
                onPress={() => navigation.navigate('Administration')}
              />
            )}
          </RowCard>
        </>
      )}
      <RowCard>
        <ListRow
          icon="settings-outline"
          title={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </RowCard>
    </Screen>
  );
}
