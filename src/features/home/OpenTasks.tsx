import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppSelector } from '../../store/hooks';
import { selectOpenDeclines } from '../assignments/selectors';
import { selectOpenReportMonth } from '../reports/homeSelectors';

/** What waits for the viewer: declined assignments and their own report. Renders nothing if neither does. */
export function OpenTasks(): ReactElement | null {
  const { t, formatMonth } = useLocale();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const month = useAppSelector(selectOpenReportMonth);
  const declineCount = useAppSelector(selectOpenDeclines).length;

  if (!month && declineCount === 0) {
    return null;
  }
  return (
    <RowCard>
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
