import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';
import { useHasRight } from '../../store/hooks';

export function MoreScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const canManagePeople = useHasRight('people');
  return (
    <Screen isRoot title={t('common.tabs.More')}>
      <RowCard>
        {canManagePeople && (
          <ListRow
            icon="people-outline"
            title={t('people.title')}
            onPress={() => navigation.navigate('People')}
          />
        )}
      </RowCard>
    </Screen>
  );
}
