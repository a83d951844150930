import { createContext } from 'react';

import type { MutationRegistry } from '../sync/mutation';
import { SyncEngine, type SyncEngineOptions } from '../sync/SyncEngine';
import { type AppStore, createStore, setSnapshot } from './store';

/** The data of one signed-in person or demo visitor. Signing out discards it. */
export interface Workspace {
  store: AppStore;
  engine: SyncEngine;
  registry: MutationRegistry;
  isDemo: boolean;
}

export const WorkspaceContext = createContext<Workspace | null>(null);

export async function openWorkspace(
  options: Omit<SyncEngineOptions, 'onChange'> & { isDemo: boolean },
): Promise<Workspace> {
  const store = createStore(options.viewerId);
  const engine = new SyncEngine({ ...options, onChange: snapshot => store.dispatch(setSnapshot(snapshot)) });
  await engine.load();
  return { store, engine, registry: options.registry, isDemo: options.isDemo };
}
