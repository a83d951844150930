import { createNextState } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { ApiClient } from '../api/client';
import { AppProviders } from '../AppProviders';
import { type Session, SessionContext } from '../features/auth/session';
import { type DemoCongregation, generateDemoCongregation } from '../features/demo/demoCongregation';
import { DemoServer } from '../features/demo/DemoServer';
import { MUTATION_REGISTRY } from '../features/mutationRegistry';
import { TAB_SCREENS } from '../navigation/screens';
import { SignedInApp } from '../navigation/SignedInApp';
import type { RouteParams, TabParams } from '../navigation/types';
import type { PlatformAdapters } from '../platform/types';
import { openWorkspace } from '../store/workspace';
import type { Tables } from '../sync/tables';
import { createFakePlatform } from './fakes';

type ScreenParams = RouteParams & TabParams;

interface RenderOptions {
  viewer?: 'elder' | 'publisher';
  /** Changes the demo congregation before the screen opens. */
  arrange?: (tables: Tables, viewerId: string) => void;
  /** Replaces calls of the in-memory server, to answer an online-only request or to fail. */
  wrapApi?: (api: ApiClient) => Partial<ApiClient>;
  platform?: Partial<PlatformAdapters>;
}

let cachedCongregation: DemoCongregation | undefined;

/** The demo congregation on 11 January 2027. It is shared and frozen. */
export function getTestCongregation(): DemoCongregation {
  cachedCongregation ??= generateDemoCongregation({ now: Date.parse('2027-01-11T09:00:00Z') });
  return cachedCongregation;
}

/** Lets promises settle and short animations end. */
export function flushUpdates(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(300));
}

function buildTabRoute(name: string, params?: object) {
  return { name: 'Tabs', state: { routes: [{ name: `${name}Tab`, state: { routes: [{ name, params }] } }] } };
}

/** Opens a screen in the real navigator, with the real sync engine on an in-memory server. */
export async function renderScreen<Name extends keyof ScreenParams>(
  name: Name,
  params?: ScreenParams[Name],
  options: RenderOptions = {},
) {
  const congregation = getTestCongregation();
  const viewerId = options.viewer === 'publisher' ? congregation.publisherId : congregation.elderId;
  const tables = createNextState(congregation.tables, draft => void options.arrange?.(draft, viewerId));
  const server = new DemoServer({ ...congregation, tables });
  const client = server.createClient(viewerId);
  const api = { ...client, ...options.wrapApi?.(client) };
  const platform = createFakePlatform(options.platform);
  const workspace = await openWorkspace({
    api,
    storage: platform.storage,
    registry: MUTATION_REGISTRY,
    viewerId,
    isDemo: false,
    onUnauthorized: jest.fn(),
  });
  await workspace.engine.synchronize();
  const session: Session = {
    state: { status: 'signedIn', workspace },
    createClient: async () => api,
    signIn: jest.fn(),
    signOut: jest.fn(),
    openDemo: jest.fn(),
  };
  const routes =
    name in TAB_SCREENS ? [buildTabRoute(name, params)] : [buildTabRoute('More'), { name, params }];

  render(
    <AppProviders platform={platform}>
      <SessionContext value={session}>
        <SignedInApp workspace={workspace} initialState={{ routes }} />
      </SessionContext>
    </AppProviders>,
  );
  await flushUpdates();
  return { server, platform, workspace, session, viewerId };
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function typeInto(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
