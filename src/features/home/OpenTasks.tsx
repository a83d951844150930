import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppSelector, useTable } from '../../store/hooks';
import { selectIsAdmin } from '../../store/selectors';
import { selectOpenDeclines } from '../assignments/selectors';
import { selectOpenReportMonth } from '../reports/homeSelectors';

/** The viewer's open tasks. Renders nothing if there are none. */
export function OpenTasks(): ReactElement | null {
  const { t, formatMonth } = useLocale();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const month = useAppSelector(selectOpenReportMonth);
  const declineCount = useAppSelector(selectOpenDeclines).length;
  const codeCount = Object.values(useTable('profiles')).filter(profile => profile.hasCode).length;
  const isOnlyCodeHolder = useAppSelector(selectIsAdmin) && codeCount === 1;

  if (!month && declineCount === 0 && !isOnlyCodeHolder) {
    return null;
  }
  return (
    <RowCard>
      {isOnlyCodeHolder && (
        <ListRow
          icon="qr-code-outline"
          title={t('home.codes.title')}
          subtitle={t('home.codes.message')}
          onPress={() => navigation.navigate('CodeCards', {})}
        />
      )}
      {declineCount > 0 && (
        <ListRow
          icon="swap-horizontal"
          iconColor="warning"
          title={t('home.declined', { count: declineCount })}
          onPress={() => navigation.navigate('Declines')}
        />
      )}
      {month && (
        <ListRow
          icon="document-text-outline"
          title={t('home.reportOpen', { month: formatMonth(month, 'month') })}
          trailing={
            <Text variant="bodyStrong" color="accent">
              {t('home.sendReport')}
            </Text>
          }
          accessory={null}
          onPress={() => openTab('Reports', { tab: 'mine', month })}
        />
      )}
    </RowCard>
  );
}
