import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';
import { CenteredHeading } from './CenteredHeading';
import { SecondStepForm } from './SecondStepForm';
import { usePendingSession } from './usePendingSession';

export function SecondStepScreen({
  route,
}: StaticScreenProps<{ session: Schemas['SignInResult'] }>): ReactElement {
  const { t } = useLocale();
  const { session } = route.params;
  const { api, completeSignIn } = usePendingSession(session);
  return (
    <Screen canRefresh={false}>
      <CenteredHeading
        picture={<Icon name="shield-checkmark-outline" size={64} />}
        title={t('auth.secondStep.title')}
        message={t('auth.secondStep.message')}
      />
      <SecondStepForm api={api} hasPasskey={session.hasPasskey} onPassed={completeSignIn} />
    </Screen>
  );
}
