import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useLocale } from '../../i18n';
import { useSession } from './session';

export function WelcomeScreen(): ReactElement {
  const { t } = useLocale();
  const { openDemo } = useSession();
  return (
    <Screen isRoot>
      <Stack fill align="center" justify="center">
        <Logo size={120} />
      </Stack>
      <Button variant="text" label={t('demo.open')} onPress={() => openDemo('elder')} />
    </Screen>
  );
}
