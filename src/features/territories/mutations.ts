import { buildRequest } from '../../api/request';
import type { Schemas } from '../../api/types';
import type { MutationDefinition } from '../../sync/mutation';
import { deleteRecords, updateRecord } from '../../sync/tables';
import { getPersonName } from '../people/selectors';
import { applyEvent, type NewEvent } from './history';

export interface TerritoryPayload {
  id: string;
  values: Schemas['TerritoryInput'];
}

/** `number` describes the edit after the territory has left the synced data. */
interface TerritoryReference {
  id: string;
  number: string;
}

export const createTerritory: MutationDefinition<TerritoryPayload> = {
  type: 'territories/createTerritory',
  buildRequest: ({ id, values }) => buildRequest('post', '/territories', { body: { id, ...values } }),
  apply(tables, { id, values: { number, name, polygon } }) {
    const state = { assigneeId: null, assignedAt: null, dueAt: null, lastWorkedAt: null };
    tables.territories[id] ??= { id, number, name, ...state };
    tables.territoryGeometries[id] ??= { id, polygon };
  },
  getRecordIds: ({ id }) => [id],
  describe: ({ values: { number, name } }, { t }) => t('territories.edits.create', { number, name }),
};

export const updateTerritory: MutationDefinition<TerritoryPayload> = {
  type: 'territories/updateTerritory',
  buildRequest: ({ id, values }) =>
    buildRequest('put', '/territories/{territory_id}', { path: { territory_id: id }, body: values }),
  apply(tables, { id, values: { number, name, polygon } }) {
    updateRecord(tables.territories, id, { number, name });
    updateRecord(tables.territoryGeometries, id, { polygon });
  },
  getRecordIds: ({ id }) => [id],
  describe: ({ values: { number, name } }, { t }) => t('territories.edits.update', { number, name }),
};

export const deleteTerritory: MutationDefinition<TerritoryReference> = {
  type: 'territories/deleteTerritory',
  buildRequest: ({ id }) =>
    buildRequest('delete', '/territories/{territory_id}', { path: { territory_id: id } }),
  apply(tables, { id }) {
    delete tables.territories[id];
    delete tables.territoryGeometries[id];
    deleteRecords(tables.territoryEvents, event => event.territoryId === id);
  },
  getRecordIds: ({ id }) => [id],
  describe: ({ number }, { t }) => t('territories.edits.delete', { number }),
};

export const recordTerritoryEvent: MutationDefinition<TerritoryReference & { event: NewEvent }> = {
  type: 'territories/recordEvent',
  buildRequest: ({ id, event }) =>
    buildRequest('post', '/territories/{territory_id}/events', { path: { territory_id: id }, body: event }),
  apply: (tables, { id, event }) => applyEvent(tables, id, event),
  getRecordIds: ({ id }) => [id],
  describe: ({ number, event }, locale, tables) =>
    locale.t(`territories.edits.${event.action}`, {
      number,
      name: getPersonName(tables.people, event.personId, locale),
      date: locale.formatDate(event.at, 'dayMonth'),
    }),
  describeCurrent({ id, number }, locale, tables) {
    const name = getPersonName(tables.people, tables.territories[id]?.assigneeId, locale);
    return name ? locale.t('territories.edits.heldBy', { number, name }) : undefined;
  },
};

export const changeTerritoryDueDate: MutationDefinition<TerritoryReference & { dueAt: string }> = {
  type: 'territories/changeDueDate',
  buildRequest: ({ id, dueAt }) =>
    buildRequest('put', '/territories/{territory_id}/due-date', {
      path: { territory_id: id },
      body: { dueAt },
    }),
  apply(tables, { id, dueAt }) {
    if (tables.territories[id]?.assigneeId) {
      tables.territories[id].dueAt = dueAt;
    }
  },
  getRecordIds: ({ id }) => [id],
  describe: ({ number, dueAt }, { t, formatDate }) =>
    t('territories.edits.dueDate', { number, date: formatDate(dueAt, 'dayMonthYear') }),
};
