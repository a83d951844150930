import { createContext } from 'react';

import type { ApiClient } from '../../api/client';
import { useRequiredContext } from '../../lib/useRequiredContext';
import type { Workspace } from '../../store/workspace';
import type { DemoView } from '../demo/demoWorkspace';
import type { SignInCodes } from './signInCodes';
import type { StoredSession } from './storedSession';

export type SessionState =
  | { status: 'loading' }
  /** `reason` is the error code with which the server ended the session; `linkedCodes` come from a QR code. */
  | { status: 'signedOut'; reason?: string; linkedCodes?: SignInCodes }
  | { status: 'signedIn'; workspace: Workspace };

export interface Session {
  state: SessionState;
  /** Returns a client for the requests that precede a workspace: sign-in and the second step. */
  createClient: (token?: string) => Promise<ApiClient>;
  signIn: (session: StoredSession) => Promise<void>;
  /** Ends the session and deletes the cache and queue from this phone, or leaves the demo. */
  signOut: () => Promise<void>;
  /** Starts the demo, or switches its view and keeps its data. */
  openDemo: (view: DemoView) => Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
