import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { useAppSelector, useHasRight } from '../../store/hooks';
import { NoticeRow } from './NoticeRow';
import { selectNotices } from './selectors';

export function NoticesScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const notices = useAppSelector(selectNotices);
  const canPost = useHasRight('notices');
  const addButton = { label: t('notices.add'), onPress: () => navigation.navigate('NoticeForm', {}) };
  return (
    <Screen
      title={t('notices.title')}
      hasList
      addButton={canPost && notices.length > 0 ? addButton : undefined}
    >
      <VirtualList
        sections={[
          { label: t('notices.pinned'), items: notices.filter(notice => notice.pinned) },
          { label: t('notices.latest'), items: notices.filter(notice => !notice.pinned) },
        ]}
        getKey={notice => notice.id}
        renderItem={notice => <NoticeRow notice={notice} />}
        emptyState={
          <EmptyState
            icon="megaphone"
            title={t('notices.empty.title')}
            message={t(canPost ? 'notices.empty.elder' : 'notices.empty.publisher')}
          >
            {canPost && <Button {...addButton} />}
          </EmptyState>
        }
      />
    </Screen>
  );
}
