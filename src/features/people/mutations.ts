import { ENUM_VALUES } from '../../api/metadata';
import { buildRequest } from '../../api/request';
import type { Schemas } from '../../api/types';
import { getFullName } from '../../lib/names';
import type { MutationDefinition } from '../../sync/mutation';
import { findRecord, type Tables, updateRecord } from '../../sync/tables';
import { moveToGroup } from '../groups/membership';

interface PersonPayload {
  id: string;
  values: Schemas['PersonInput'];
}

function applyPersonInput(tables: Tables, { id, values }: PersonPayload): void {
  const { firstName, lastName, groupId, ...profileValues } = values;
  updateRecord(tables.people, id, { firstName, lastName });
  moveToGroup(tables, [id], groupId);
  updateRecord(tables.profiles, id, profileValues);
}

export const createPerson: MutationDefinition<PersonPayload> = {
  type: 'people/createPerson',
  buildRequest: ({ id, values }) => buildRequest('post', '/people', { body: { id, ...values } }),
  apply(tables, { id, values }) {
    const { firstName, lastName, groupId, ...profileValues } = values;
    tables.people[id] ??= { id, firstName, lastName, groupId, active: true, isErased: false };
    tables.profiles[id] ??= {
      id,
      ...profileValues,
      role: 'publisher',
      rights: [...ENUM_VALUES.Right],
      hasCode: false,
      hasSignedIn: false,
    };
  },
  getRecordIds: ({ id }) => [id],
  describe: ({ values }, { t }) => t('people.edits.create', { name: getFullName(values) }),
};

export const updatePerson: MutationDefinition<PersonPayload> = {
  type: 'people/updatePerson',
  buildRequest: ({ id, values }) =>
    buildRequest('put', '/people/{person_id}', { path: { person_id: id }, body: values }),
  apply: applyPersonInput,
  getRecordIds: ({ id }) => [id],
  describe: ({ values }, { t }) => t('people.edits.update', { name: getFullName(values) }),
};

export const changeEligibility: MutationDefinition<Schemas['EligibilityChanges']> = {
  type: 'people/changeEligibility',
  buildRequest: body => buildRequest('post', '/eligibility-changes', { body }),
  apply(tables, { changes }) {
    for (const { personId, added, removed } of changes) {
      const values = [...(findRecord(tables.profiles, personId)?.eligibility ?? []), ...added];
      updateRecord(tables.profiles, personId, {
        eligibility: ENUM_VALUES.Eligibility.filter(
          value => values.includes(value) && !removed.includes(value),
        ),
      });
    }
  },
  getRecordIds: ({ changes }) => changes.map(change => change.personId),
  describe: ({ changes }, { t }) => t('people.edits.eligibility', { count: changes.length }),
};
