import { createSelector } from '@reduxjs/toolkit';

import type { Congregation, Person, Profile, Right } from '../api/types';
import { getLocalDate } from '../lib/dates';
import type { Tables } from '../sync/tables';
import type { RootState } from './store';

export const createAppSelector = createSelector.withTypes<RootState>();

export const selectTables = (state: RootState): Tables => state.sync.tables;
export const selectViewerId = (state: RootState): string => state.viewerId;
export const selectNow = (state: RootState): number => state.now;

/** Signed-in screens mount only after the first sync, which holds the congregation and the viewer. */
function requireRecord<Item>(record: Item | undefined, name: string): Item {
  if (!record) {
    throw new Error(`The synced tables hold no ${name}.`);
  }
  return record;
}

export function getCongregation(tables: Tables): Congregation {
  return requireRecord(Object.values(tables.congregations)[0], 'congregation');
}

export const selectIsReady = ({ sync: { tables }, viewerId }: RootState): boolean =>
  viewerId in tables.profiles && Object.keys(tables.congregations).length > 0;

export const selectCongregation = (state: RootState): Congregation => getCongregation(state.sync.tables);

export const selectViewer = (state: RootState): Person =>
  requireRecord(state.sync.tables.people[state.viewerId], 'viewer');

export const selectViewerProfile = (state: RootState): Profile =>
  requireRecord(state.sync.tables.profiles[state.viewerId], 'viewer profile');

export const selectIsElder = (state: RootState): boolean => selectViewerProfile(state).role !== 'publisher';
export const selectIsAdmin = (state: RootState): boolean => selectViewerProfile(state).role === 'admin';

export function selectHasRight(state: RootState, right: Right): boolean {
  const { role, rights } = selectViewerProfile(state);
  return role === 'admin' || (role === 'elder' && rights.includes(right));
}

/** Today's date in the congregation's time zone. */
export const selectToday = createAppSelector(
  [selectNow, state => selectCongregation(state).timeZone],
  getLocalDate,
);
