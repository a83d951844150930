import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { SPACING } from '../../theme';
import { CATEGORY_ICONS } from './categoryIcons';
import { describeNotification, describeReminder } from './messages';
import type { Notification, Reminder } from './types';
import { useOpenNotification } from './useOpenNotification';

export function InboxRow({ entry }: { entry: Notification | Reminder }): ReactElement {
  const locale = useLocale();
  const navigation = useNavigation();
  const openNotification = useOpenNotification();
  const tables = useAppSelector(selectTables);
  const isReminder = 'fireAt' in entry;
  const { title, body, category } = isReminder
    ? describeReminder(entry, locale)
    : describeNotification(entry, locale, tables);
  return (
    <ListRow
      leading={<Avatar icon={isReminder ? 'alarm-outline' : CATEGORY_ICONS[category]} />}
      title={title}
      subtitle={body}
      onPress={() => (isReminder ? navigation.navigate('MyAssignments') : openNotification(entry))}
    >
      <Row wrap gap="sm" style={{ marginTop: SPACING.xs }}>
        {!isReminder && !entry.readAt && <Badge label={locale.t('notifications.unread')} />}
        <Text variant="caption" color="textMuted">
          {locale.formatTimestamp(isReminder ? entry.fireAt : entry.createdAt)}
        </Text>
      </Row>
    </ListRow>
  );
}
