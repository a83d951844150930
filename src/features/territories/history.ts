import { sortBy } from '../../lib/collections';
import { deriveId } from '../../lib/ids';
import type { Schemas } from '../../api/types';
import type { Tables } from '../../sync/tables';
import { getDefaultDueDate } from './status';
import type { TerritoryAction, TerritoryEvent } from './types';

export type NewEvent = Schemas['TerritoryAssignment' | 'TerritoryWork' | 'TerritoryReturn'];

/** Oldest first. */
export function listEvents(events: Tables['territoryEvents'], territoryId: string): TerritoryEvent[] {
  return sortBy(
    Object.values(events).filter(event => event.territoryId === territoryId),
    event => event.sequence,
  );
}

/** Predicts the territory and its history after the server has recorded `event`. */
export function applyEvent(tables: Tables, territoryId: string, event: NewEvent): void {
  const territory = tables.territories[territoryId];
  if (!territory || event.id in tables.territoryEvents) {
    return;
  }
  const { at } = event;
  let sequence = listEvents(tables.territoryEvents, territoryId).at(-1)?.sequence ?? 0;

  function appendEvent(id: string, action: TerritoryAction, personId: string): void {
    sequence += 1;
    tables.territoryEvents[id] = { id, territoryId, personId, action, at, sequence };
  }

  if (event.action === 'assigned') {
    if (territory.assigneeId) {
      appendEvent(deriveId(event.id, 'returned'), 'returned', territory.assigneeId);
    }
    appendEvent(event.id, 'assigned', event.personId);
    const dueAt = event.dueAt ?? getDefaultDueDate(at);
    Object.assign(territory, { assigneeId: event.personId, assignedAt: at, dueAt });
  } else if (event.action === 'worked') {
    appendEvent(event.id, 'worked', event.personId);
    territory.lastWorkedAt = at;
  } else {
    if (event.isWorked) {
      appendEvent(deriveId(event.id, 'worked'), 'worked', event.personId);
      territory.lastWorkedAt = at;
    }
    appendEvent(event.id, 'returned', event.personId);
    Object.assign(territory, { assigneeId: null, assignedAt: null, dueAt: null });
  }
}
