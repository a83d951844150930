import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '../../api/types';
import { EnrolmentFlow } from './EnrolmentFlow';
import { usePendingSession } from './usePendingSession';

type Params = { session: Schemas['SignInResult']; precedingStepCount?: number };

/** For an admin who signs in without a second factor. */
export function EnrolmentScreen({ route }: StaticScreenProps<Params>): ReactElement {
  const { api, completeSignIn } = usePendingSession(route.params.session);
  return (
    <EnrolmentFlow api={api} precedingStepCount={route.params.precedingStepCount} onDone={completeSignIn} />
  );
}
