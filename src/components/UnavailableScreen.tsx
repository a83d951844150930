import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocale } from '../i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

const ICONS = { forbidden: 'lock-closed', missing: 'help-circle' } as const;

/** Replaces a screen that the viewer has no right to, or whose record no longer exists. */
export function UnavailableScreen({ reason }: { reason: keyof typeof ICONS }): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon={ICONS[reason]}
        title={t(`common.unavailable.${reason}.title`)}
        message={t(`common.unavailable.${reason}.message`)}
      >
        <Button variant="outline" label={t('common.goBack')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
