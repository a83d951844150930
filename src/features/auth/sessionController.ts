import { type ApiClient, createHttpClient } from '../../api/client';
import type { ErrorInfo } from '../../api/errors';
import type { PlatformAdapters } from '../../platform/types';
import { MUTATION_REGISTRY } from '../mutationRegistry';
import { openWorkspace, type Workspace } from '../../store/workspace';
import { deleteQueue } from '../../sync/MutationQueue';
import { deleteCache } from '../../sync/PartitionCache';
import type { DemoServer } from '../demo/DemoServer';
import { createDemoServer, type DemoView, openDemoWorkspace } from '../demo/demoWorkspace';
import { clearNotifications } from '../notifications/clearNotifications';
import type { Session, SessionState } from './session';
import { deleteSession, loadDeviceId, readSession, type StoredSession, writeSession } from './storedSession';

interface SessionController extends Omit<Session, 'state'> {
  restoreSession: () => Promise<void>;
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

  /** Keeps the queue, which resumes if the same person signs in again. */
  async function endRejectedSession({ code }: ErrorInfo): Promise<void> {
    workspace?.engine.stop();
    await deleteSession(platform);
    if (code !== 'session_expired') {
      await Promise.allSettled([deleteCache(platform.storage), clearNotifications(platform)]);
    }
    setState({ status: 'signedOut', reason: code });
  }

  return {
    createClient,
    async restoreSession() {
      await loadDeviceId(platform);
      const session = await readSession(platform);
      return session ? openSession(session) : setState({ status: 'signedOut' });
    },
    async signIn(session) {
      await writeSession(platform, session);
      await openSession(session);
    },
    async signOut() {
      workspace?.engine.stop();
      if (!workspace?.isDemo) {
        await deleteSession(platform);
        await Promise.allSettled([
          deleteCache(platform.storage),
          deleteQueue(platform.storage),
          clearNotifications(platform),
        ]);
      }
      workspace = demoServer = undefined;
      setState({ status: 'signedOut' });
    },
    async openDemo(view: DemoView) {
      demoServer ??= createDemoServer(platform.getDeviceSettings().timeZone);
      showWorkspace(await openDemoWorkspace(demoServer, view));
    },
  };
}
