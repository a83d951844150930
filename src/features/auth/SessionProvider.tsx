import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';

import { usePlatform } from '../../platform/context';
import { SessionContext, type SessionState } from './session';
import { createSessionController } from './sessionController';

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const platform = usePlatform();
  const [state, setState] = useState<SessionState>({ status: 'loading' });
  const [controller] = useState(() => createSessionController(platform, setState));

  useEffect(() => {
    controller.restoreSession().catch(() => setState({ status: 'signedOut' }));
  }, [controller]);

  const session = useMemo(() => ({ ...controller, state }), [controller, state]);
  return <SessionContext value={session}>{children}</SessionContext>;
}
