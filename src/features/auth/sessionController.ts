import { type ApiClient, createHttpClient } from '../../api/client';
import type { ErrorInfo } from '../../api/errors';
import { buildRequest } from '../../api/request';
import { showErrorToast } from '../../components/toast';
import { i18n } from '../../i18n';
import type { PlatformAdapters } from '../../platform/types';
import { MUTATION_REGISTRY } from '../mutationRegistry';
import { openWorkspace, type Workspace } from '../../store/workspace';
import { deleteQueue } from '../../sync/MutationQueue';
import { deleteCache } from '../../sync/PartitionCache';
import type { DemoServer } from '../demo/DemoServer';
import { createDemoServer, type DemoView, openDemoWorkspace } from '../demo/demoWorkspace';
import { clearNotifications } from '../notifications/clearNotifications';
import type { Session, SessionState } from './session';
import { parseSignInLink } from './signInCodes';
import { deleteSession, loadDeviceId, readSession, type StoredSession, writeSession } from './storedSession';

interface SessionController extends Omit<Session, 'state'> {
  restoreSession: () => Promise<void>;
  /** Opens Sign in with the codes of a sign-in link, and ignores any other `url`. */
  openLink: (url: string | null) => void;
}

/** Opens and closes workspaces, and keeps the phone's storage in step with them. */
export function createSessionController(
  platform: PlatformAdapters,
  setState: (state: SessionState) => void,
): SessionController {
  let workspace: Workspace | undefined;
  let demoServer: DemoServer | undefined;

  async function createClient(token?: string): Promise<ApiClient> {
    return createHttpClient({ apiUrl: platform.apiUrl, deviceId: await loadDeviceId(platform), token });
  }

  function showWorkspace(opened: Workspace): void {
    workspace?.engine.stop();
    workspace = opened;
    setState({ status: 'signedIn', workspace });
  }

  async function openSession({ token, personId }: StoredSession): Promise<void> {
    showWorkspace(
      await openWorkspace({
        api: await createClient(token),
        storage: platform.storage,
        registry: MUTATION_REGISTRY,
        viewerId: personId,
        isDemo: false,
        onUnauthorized: error => void endRejectedSession(error),
      }),
    );
  }

  function closeWorkspace(): void {
    workspace?.engine.stop();
    workspace = demoServer = undefined;
  }

  function deleteSyncedData(): Promise<unknown> {
    return Promise.allSettled([
      deleteCache(platform.storage),
      clearNotifications(platform),
      platform.deleteExportedFiles(),
    ]);
  }

  /** Keeps the queue, which resumes if the same person signs in again. */
  async function endRejectedSession({ code }: ErrorInfo): Promise<void> {
    closeWorkspace();
    await deleteSession(platform);
    if (code !== 'session_expired') {
      await deleteSyncedData();
    }
    setState({ status: 'signedOut', reason: code });
  }

  async function endStoredSession(): Promise<void> {
    const session = await readSession(platform);
    if (session) {
      // Signing out works offline. The server then keeps the session until it expires.
      const api = await createClient(session.token);
      api.send(buildRequest('post', '/auth/sign-out', {})).catch(() => undefined);
    }
    await deleteSession(platform);
    await Promise.allSettled([deleteQueue(platform.storage), deleteSyncedData()]);
  }

  return {
    createClient,
    async restoreSession() {
      platform.deleteExportedFiles().catch(() => undefined);
      await loadDeviceId(platform);
      const session = await readSession(platform);
      return session ? openSession(session) : setState({ status: 'signedOut' });
    },
    openLink(url) {
      const linkedCodes = parseSignInLink(url);
      if (!linkedCodes) {
        return;
      }
      if (workspace && !workspace.isDemo) {
        return showErrorToast(i18n.t('auth.signIn.alreadySignedIn'));
      }
      closeWorkspace();
      setState({ status: 'signedOut', linkedCodes });
    },
    async signIn(session) {
      await writeSession(platform, session);
      await openSession(session);
    },
    async signOut() {
      const isDemo = workspace?.isDemo;
      closeWorkspace();
      if (!isDemo) {
        await endStoredSession();
      }
      setState({ status: 'signedOut' });
    },
    async openDemo(view: DemoView) {
      demoServer ??= createDemoServer(platform.getDeviceSettings().timeZone);
      showWorkspace(await openDemoWorkspace(demoServer, view));
    },
  };
}
