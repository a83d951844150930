import { useMemo } from 'react';

import type { Schemas } from '../../api/types';
import type { Api } from './passkeys';
import { useSession } from './session';

/** For an admin's session that has not passed the second step, and so is not stored on the phone yet. */
export function usePendingSession({ token, personId }: Schemas['SignInResult']): {
  api: Api;
  completeSignIn: () => Promise<void>;
} {
  const { createClient, signIn } = useSession();
  const api = useMemo<Api>(
    () => ({ send: async request => (await createClient(token)).send(request) }),
    [createClient, token],
  );
  return { api, completeSignIn: () => signIn({ token, personId }) };
}
