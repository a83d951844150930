import { createNextState } from '@reduxjs/toolkit';

import { createEmptyTables, rebuildTables, type RecordOf } from './tables';

it('keeps Immer from deep-freezing the synced records', () => {
  const group = { id: 'north' } as RecordOf<'groups'>;
  const tables = rebuildTables(createEmptyTables(), [{ groups: [group] }], ['groups']);

  createNextState(tables, () => undefined);

  expect(Object.isFrozen(group)).toBe(false);
});
