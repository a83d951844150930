import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { joinDetails, preventLineBreaks } from '../../lib/text';
import { useAppSelector, useIsWaiting, useTable } from '../../store/hooks';
import { SPACING } from '../../theme';
import { getPersonName } from '../people/selectors';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { type Notice, selectIsNoticeUnread } from './selectors';

interface NoticeRowProps {
  notice: Notice;
  /** Shows one line of the body, and neither the author nor the date. */
  isCompact?: boolean;
}

function Byline({ notice }: { notice: Notice }): ReactElement {
  const locale = useLocale();
  const authorName = getPersonName(useTable('people'), notice.authorId, locale);
  return (
    <Text variant="caption" color="textMuted" style={styles.byline}>
      {joinDetails([authorName, preventLineBreaks(locale.formatTimestamp(notice.createdAt))])}
    </Text>
  );
}

export function NoticeRow({ notice, isCompact }: NoticeRowProps): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isUnread = useAppSelector(state => selectIsNoticeUnread(state, notice.id));
  const isWaiting = useIsWaiting(notice.id);
  const unreadBadge = isUnread && <Badge label={t('notifications.unread')} />;
  const badge = isWaiting ? <WaitingBadge recordId={notice.id} /> : unreadBadge;
  return (
    <ListRow
      icon={notice.pinned ? 'pin' : 'megaphone-outline'}
      iconColor={notice.pinned ? 'primaryText' : 'accent'}
      title={notice.title}
      trailing={isCompact && badge}
      accessory={isCompact && badge ? null : undefined}
      onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
    >
      {notice.body ? (
        <Text variant="secondary" color="textMuted" numberOfLines={isCompact ? 1 : 2}>
          {notice.body.replace(/\s+/g, ' ')}
        </Text>
      ) : null}
      {!isCompact && (
        <Row wrap gap="none" style={styles.footer}>
          {badge}
          <Byline notice={notice} />
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.xs, columnGap: SPACING.sm },
  byline: { flexShrink: 1 },
});
