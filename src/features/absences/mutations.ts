import { buildRequest } from '../../api/request';
import type { Schemas } from '../../api/types';
import type { Locale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import type { MutationDefinition } from '../../sync/mutation';
import { updateRecord } from '../../sync/tables';
import type { Absence } from './absences';

type AbsenceInput = Schemas['AbsenceInput'];

function describeAbsence({ startDate, endDate, note }: AbsenceInput, { t, formatDateRange }: Locale): string {
  return joinDetails([`${t('absences.title')}: ${formatDateRange(startDate, endDate)}`, note]);
}

export const createAbsence: MutationDefinition<Absence> = {
  type: 'absences/createAbsence',
  buildRequest: body => buildRequest('post', '/absences', { body }),
  apply(tables, absence) {
    tables.absences[absence.id] ??= { ...absence };
  },
  getRecordIds: ({ id }) => [id],
  describe: describeAbsence,
};

export const updateAbsence: MutationDefinition<{ id: string; values: AbsenceInput }> = {
  type: 'absences/updateAbsence',
  buildRequest: ({ id, values }) =>
    buildRequest('put', '/absences/{absence_id}', { path: { absence_id: id }, body: values }),
  apply: (tables, { id, values }) => updateRecord(tables.absences, id, values),
  getRecordIds: ({ id }) => [id],
  describe: ({ values }, locale) => describeAbsence(values, locale),
  describeCurrent: ({ id }, locale, tables) =>
    tables.absences[id] && describeAbsence(tables.absences[id], locale),
};

export const deleteAbsence: MutationDefinition<{ id: string }> = {
  type: 'absences/deleteAbsence',
  buildRequest: ({ id }) => buildRequest('delete', '/absences/{absence_id}', { path: { absence_id: id } }),
  apply(tables, { id }) {
    delete tables.absences[id];
  },
  getRecordIds: ({ id }) => [id],
  describe: (_payload, { t }) => t('absences.delete'),
};
