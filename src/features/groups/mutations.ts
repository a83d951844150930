import { buildRequest } from '../../api/request';
import type { Group, Schemas } from '../../api/types';
import type { MutationDefinition } from '../../sync/mutation';
import { findRecord, type Tables, updateRecord } from '../../sync/tables';
import { moveToGroup } from './membership';

function applyGroup(tables: Tables, group: Group): void {
  if (group.id in tables.groups) {
    moveToGroup(
      tables,
      [group.overseerId, group.assistantId].filter(id => id !== null),
      group.id,
    );
    updateRecord(tables.groups, group.id, group);
  }
}

export const createGroup: MutationDefinition<Group> = {
  type: 'groups/createGroup',
  buildRequest: body => buildRequest('post', '/groups', { body }),
  apply(tables, group) {
    tables.groups[group.id] ??= { ...group };
    applyGroup(tables, group);
  },
  getRecordIds: ({ id }) => [id],
  describe: ({ name }, { t }) => t('groups.edits.create', { name }),
};

export const updateGroup: MutationDefinition<Group> = {
  type: 'groups/updateGroup',
  buildRequest: ({ id, ...body }) =>
    buildRequest('put', '/groups/{group_id}', { path: { group_id: id }, body }),
  apply: applyGroup,
  getRecordIds: ({ id }) => [id],
  describe: ({ name }, { t }) => t('groups.edits.update', { name }),
  describeCurrent: ({ id }, _locale, tables) => findRecord(tables.groups, id)?.name,
};

export const deleteGroup: MutationDefinition<Pick<Group, 'id' | 'name'>> = {
  type: 'groups/deleteGroup',
  buildRequest: ({ id }) => buildRequest('delete', '/groups/{group_id}', { path: { group_id: id } }),
  apply(tables, { id }) {
    delete tables.groups[id];
    for (const record of [...Object.values(tables.people), ...Object.values(tables.duties)]) {
      if (record.groupId === id) {
        record.groupId = null;
      }
    }
  },
  getRecordIds: ({ id }) => [id],
  describe: ({ name }, { t }) => t('groups.edits.delete', { name }),
};

export const moveGroupMembers: MutationDefinition<Schemas['GroupMove']> = {
  type: 'groups/moveGroupMembers',
  buildRequest: body => buildRequest('post', '/group-moves', { body }),
  apply: (tables, { personIds, groupId }) => moveToGroup(tables, personIds, groupId),
  getRecordIds: ({ personIds }) => personIds,
  describe: ({ personIds, groupId }, { t }, tables) =>
    t('groups.edits.move', {
      count: personIds.length,
      name: findRecord(tables.groups, groupId)?.name ?? t('people.noGroup'),
    }),
};
