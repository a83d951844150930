import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { DateTile } from '../../components/DateTile';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { useAppSelector, useSubmitMutation } from '../../store/hooks';
import { InboxRow } from './InboxRow';
import { describeReminderSubject } from './messages';
import { markNotificationsRead } from './mutations';
import { PermissionNotice } from './PermissionNotice';
import { selectInbox, selectUnreadNotificationIds, selectUpcomingReminders } from './selectors';

const TABS = ['inbox', 'reminders'] as const;

function InboxList(): ReactElement {
  const { t } = useLocale();
  return (
    <VirtualList
      header={<PermissionNotice />}
      sections={[{ items: useAppSelector(selectInbox) }]}
      getKey={entry => entry.id}
      renderItem={entry => <InboxRow entry={entry} />}
      emptyState={
        <EmptyState
          icon="notifications"
          title={t('notifications.empty.inbox.title')}
          message={t('notifications.empty.inbox.message')}
        />
      }
    />
  );
}

function ReminderList(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  return (
    <VirtualList
      header={<PermissionNotice />}
      sections={[{ items: useAppSelector(selectUpcomingReminders) }]}
      getKey={reminder => reminder.id}
      renderItem={reminder => (
        <ListRow
          leading={<DateTile date={reminder.date} />}
          title={describeReminderSubject(reminder, locale)}
          subtitle={t('notifications.firesAt', { time: locale.formatTimestamp(reminder.fireAt) })}
          onPress={() => navigation.navigate('MyAssignments')}
        />
      )}
      emptyState={
        <EmptyState
          icon="alarm"
          title={t('notifications.empty.reminders.title')}
          message={t('notifications.empty.reminders.message')}
        >
          <Button
            variant="outline"
            label={t('assignments.title')}
            onPress={() => navigation.navigate('MyAssignments')}
          />
        </EmptyState>
      }
    />
  );
}

export function NotificationsScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const submitMutation = useSubmitMutation();
  const unreadIds = useAppSelector(selectUnreadNotificationIds);
  const [tab, setTab] = useState<(typeof TABS)[number]>('inbox');
  return (
    <Screen
      title={t('notifications.title')}
      hasList
      actions={
        <>
          {tab === 'inbox' && unreadIds.length > 0 && (
            <IconButton
              icon="checkmark-done"
              label={t('notifications.markAllRead')}
              onPress={() => submitMutation(markNotificationsRead, { ids: unreadIds })}
            />
          )}
          <IconButton
            icon="settings-outline"
            label={t('notifications.settings.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </>
      }
      toolbar={
        <SegmentedControl
          options={TABS.map(value => ({ value, label: t(`notifications.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab === 'inbox' ? <InboxList /> : <ReminderList />}
    </Screen>
  );
}
