import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/confirm';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useLocale } from '../../i18n';
import { useAppSelector, useHasRight, useSubmitMutation, useTable } from '../../store/hooks';
import { getPersonName } from '../people/selectors';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { splitLinks } from './links';
import { deleteNotice, markNoticeRead } from './mutations';
import { type Notice, selectIsNoticeUnread, selectNotices } from './selectors';

function NoticeBody({ body }: { body: string }): ReactElement {
  const { t } = useLocale();
  const openLink = (url: string): Promise<void> =>
    Linking.openURL(url).catch(() => showErrorToast(t('notices.linkFailed')));
  return (
    <Text selectable>
      {splitLinks(body).map(({ text, isLink }, index) =>
        isLink ? (
          <Text key={index} role="link" color="accent" style={styles.link} onPress={() => openLink(text)}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

function NoticeDetails({ notice }: { notice: Notice }): ReactElement {
  const { id, title, body, pinned, expiresAt } = notice;
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();
  const authorName = getPersonName(useTable('people'), notice.authorId, locale);
  const canEdit = useHasRight('notices');
  // Captured once, so that a refused read mark is not submitted again and again.
  const needsReadMark = useRef(useAppSelector(state => selectIsNoticeUnread(state, id)));

  useEffect(() => {
    if (needsReadMark.current) {
      needsReadMark.current = false;
      void submitMutation(markNoticeRead, { id, title });
    }
  }, [submitMutation, id, title]);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('notices.deletion.title'),
      message: t('notices.deletion.message', { title }),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      navigation.goBack();
      await submitMutation(deleteNotice, { id, title });
    }
  }

  return (
    <Screen
      actions={
        canEdit && (
          <>
            <IconButton
              icon="create-outline"
              label={t('notices.edit')}
              onPress={() => navigation.navigate('NoticeForm', { noticeId: id })}
            />
            <IconButton
              icon="trash-outline"
              color="primaryText"
              label={t('notices.delete')}
              onPress={confirmDeletion}
            />
          </>
        )
      }
    >
      <Text variant="figure" color="heading" role="heading">
        {title}
      </Text>
      <Row>
        <Avatar name={authorName} />
        <Stack fill gap="none">
          <Text variant="bodyStrong">{authorName}</Text>
          <Text variant="secondary" color="textMuted">
            {locale.formatTimestamp(notice.createdAt)}
          </Text>
        </Stack>
      </Row>
      {body ? (
        <Card>
          <NoticeBody body={body} />
        </Card>
      ) : null}
      <Row wrap gap="sm">
        {pinned && <Badge icon="pin" color="primaryText" label={t('notices.pinned')} />}
        {expiresAt && (
          <Badge
            icon="calendar-outline"
            color="textMuted"
            label={t('notices.shownUntil', { date: locale.formatDate(expiresAt, 'dayMonth') })}
          />
        )}
        <WaitingBadge recordId={id} />
      </Row>
    </Screen>
  );
}

export function NoticeScreen({ route }: StaticScreenProps<{ noticeId: string }>): ReactElement {
  const notice = useAppSelector(selectNotices).find(({ id }) => id === route.params.noticeId);
  return notice ? <NoticeDetails key={notice.id} notice={notice} /> : <UnavailableScreen reason="missing" />;
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
