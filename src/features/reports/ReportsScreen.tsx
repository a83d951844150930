import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';

export function ReportsScreen(
  _props: StaticScreenProps<{ tab?: 'mine' | 'congregation'; month?: string } | undefined>,
): ReactElement {
  return <Screen isRoot title={useLocale().t('common.tabs.Reports')} />;
}
