import { configureStore, createSlice, type EnhancedStore, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncSnapshot } from '../sync/SyncEngine';
import { createEmptyTables } from '../sync/tables';

const MINUTE_MS = 60_000;

export interface RootState {
  /** The signed-in person. */
  viewerId: string;
  /** The current time, rounded down to the minute so that it rarely changes. */
  now: number;
  sync: SyncSnapshot;
}

export type AppStore = EnhancedStore<RootState>;

function roundToMinute(timestamp: number): number {
  return timestamp - (timestamp % MINUTE_MS);
}

export function createInitialState(viewerId: string): RootState {
  return {
    viewerId,
    now: roundToMinute(Date.now()),
    sync: {
      tables: createEmptyTables(),
      isPartial: false,
      version: 0,
      syncedAt: null,
      mutations: [],
      syncError: null,
    },
  };
}

const workspaceSlice = createSlice({
  name: 'workspace',
  initialState: () => createInitialState(''),
  reducers: {
    setSnapshot(state, action: PayloadAction<SyncSnapshot>) {
      state.sync = action.payload;
    },
    setTime(state, action: PayloadAction<number>) {
      state.now = roundToMinute(action.payload);
    },
  },
});

export const { setSnapshot, setTime } = workspaceSlice.actions;

export function createStore(viewerId: string): AppStore {
  return configureStore({
    reducer: workspaceSlice.reducer,
    preloadedState: createInitialState(viewerId),
    // Both development checks would walk every synced record on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
