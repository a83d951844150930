import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useWorkspace } from '../../store/hooks';
import { EnrolmentFlow } from '../auth/EnrolmentFlow';
import { RecoveryCodesStep } from '../auth/RecoveryCodesStep';

export function NewRecoveryCodesScreen({ route }: StaticScreenProps<{ codes: string[] }>): ReactElement {
  return <RecoveryCodesStep codes={route.params.codes} onContinue={useNavigation().goBack} />;
}

/** The previous authenticator keeps working until the new one is confirmed. */
export function ReplaceAuthenticatorScreen(): ReactElement {
  return <EnrolmentFlow api={useWorkspace().engine} onDone={useNavigation().goBack} />;
}
