import { buildRequest } from '../../api/request';
import type { Right, Schemas } from '../../api/types';
import type { MutationDefinition } from '../../sync/mutation';
import { updateRecord } from '../../sync/tables';

export const updateCongregation: MutationDefinition<{ id: string; values: Schemas['CongregationInput'] }> = {
  type: 'admin/updateCongregation',
  buildRequest: ({ values }) => buildRequest('put', '/congregation', { body: values }),
  apply: (tables, { id, values }) => updateRecord(tables.congregations, id, values),
  getRecordIds: ({ id }) => [id],
  describe: ({ values }, { t }) => t('admin.details.edit', { name: values.name }),
};

/** Online only. */
export const changeRights: MutationDefinition<{ personId: string; rights: Right[] }> = {
  type: 'admin/changeRights',
  buildRequest: ({ personId, rights }) =>
    buildRequest('put', '/people/{person_id}/rights', { path: { person_id: personId }, body: { rights } }),
  apply: (tables, { personId, rights }) => updateRecord(tables.profiles, personId, { rights }),
  getRecordIds: ({ personId }) => [personId],
  describe: (_payload, { t }) => t('admin.access.rights'),
};
