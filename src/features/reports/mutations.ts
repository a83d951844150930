import { buildRequest } from '../../api/request';
import type { Schemas } from '../../api/types';
import type { MutationDefinition } from '../../sync/mutation';
import { getPersonName } from '../people/selectors';
import type { AttendanceCount, PioneerEnrolment } from './types';

export { lockMonth, remindMissingPeople, unlockMonth } from './monthMutations';
export { fileLateReport, submitReport } from './reportMutations';

export const saveEnrolment: MutationDefinition<{ id: string; values: Schemas['EnrolmentInput'] }> = {
  type: 'reports/saveEnrolment',
  buildRequest: ({ id, values }) =>
    buildRequest('put', '/pioneer-enrolments/{enrolment_id}', { path: { enrolment_id: id }, body: values }),
  apply(tables, { id, values }) {
    tables.pioneerEnrolments[id] = { id, ...values };
  },
  getRecordIds: ({ id }) => [id],
  describe: ({ values }, locale, tables) =>
    locale.t('reports.edits.saveEnrolment', {
      name: getPersonName(tables.people, values.personId, locale),
      category: locale.t(`reports.category.${values.category}`),
      month: locale.formatMonth(values.startMonth),
    }),
};

export const deleteEnrolment: MutationDefinition<Pick<PioneerEnrolment, 'id' | 'personId'>> = {
  type: 'reports/deleteEnrolment',
  buildRequest: ({ id }) =>
    buildRequest('delete', '/pioneer-enrolments/{enrolment_id}', { path: { enrolment_id: id } }),
  apply(tables, { id }) {
    delete tables.pioneerEnrolments[id];
  },
  getRecordIds: ({ id }) => [id],
  describe: ({ personId }, locale, tables) =>
    locale.t('reports.edits.deleteEnrolment', { name: getPersonName(tables.people, personId, locale) }),
};

export const saveAttendance: MutationDefinition<AttendanceCount> = {
  type: 'reports/saveAttendance',
  buildRequest: ({ date, kind, inPerson, online }) =>
    buildRequest('put', '/attendance/{day}/{kind}', {
      path: { day: date, kind },
      body: { inPerson, online },
    }),
  apply(tables, count) {
    tables.attendanceCounts[count.id] = count;
  },
  getRecordIds: ({ id }) => [id],
  describe: ({ date, inPerson, online }, { t, formatDate }) =>
    t('reports.edits.saveAttendance', { date: formatDate(date, 'dayMonth'), inPerson, online }),
};

export const deleteAttendance: MutationDefinition<AttendanceCount> = {
  type: 'reports/deleteAttendance',
  buildRequest: ({ date, kind }) =>
    buildRequest('delete', '/attendance/{day}/{kind}', { path: { day: date, kind } }),
  apply(tables, { id }) {
    delete tables.attendanceCounts[id];
  },
  getRecordIds: ({ id }) => [id],
  describe: ({ date }, { t, formatDate }) =>
    t('reports.edits.deleteAttendance', { date: formatDate(date, 'dayMonth') }),
};
