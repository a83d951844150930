import type { ReactElement } from 'react';

import { signedOutScreens } from '../features/auth/routes';
import { useSession } from '../features/auth/session';
import { NavigationFrame } from './NavigationFrame';
import { SignedInApp } from './SignedInApp';
import { StackNavigator } from './StackNavigator';

export function SessionSwitch(): ReactElement | null {
  const { state } = useSession();
  switch (state.status) {
    case 'loading':
      return null;
    case 'signedOut':
      return (
        <NavigationFrame>
          <StackNavigator screens={signedOutScreens} />
        </NavigationFrame>
      );
    case 'signedIn':
      return <SignedInApp key={state.workspace.store.getState().viewerId} workspace={state.workspace} />;
  }
}
