import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { useAppSelector, useIsWaiting } from '../../store/hooks';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { type Notice, selectIsNoticeUnread } from './selectors';

interface NoticeRowProps {
  notice: Notice;
  /** How many lines of the body to show. */
  previewLineCount: number;
}

export function NoticeRow({ notice, previewLineCount }: NoticeRowProps): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isUnread = useAppSelector(state => selectIsNoticeUnread(state, notice.id));
  const isWaiting = useIsWaiting(notice.id);
  const unreadBadge = isUnread && <Badge label={t('notifications.unread')} />;
  return (
    <ListRow
      icon={notice.pinned ? 'pin' : 'megaphone-outline'}
      iconColor={notice.pinned ? 'primaryText' : 'accent'}
      title={notice.title}
      trailing={isWaiting ? <WaitingBadge recordId={notice.id} /> : unreadBadge}
      onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
    >
      {notice.body ? (
        <Text variant="secondary" color="textMuted" numberOfLines={previewLineCount}>
          {notice.body.replace(/\s+/g, ' ')}
        </Text>
      ) : null}
    </ListRow>
  );
}
