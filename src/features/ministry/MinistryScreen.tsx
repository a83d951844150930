import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';

export function MinistryScreen(
  _props: StaticScreenProps<
    { tab?: 'shifts' | 'territories'; date?: string; filter?: 'overdue' } | undefined
  >,
): ReactElement {
  return <Screen isRoot title={useLocale().t('common.tabs.Ministry')} />;
}
