import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';

export function HomeScreen(_props: StaticScreenProps<undefined>): ReactElement {
  return <Screen isRoot title={useLocale().t('common.tabs.Home')} />;
}
