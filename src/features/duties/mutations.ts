import { buildRequest } from '../../api/request';
import type { Duty, Schemas } from '../../api/types';
import type { Locale } from '../../i18n';
import type { MutationDefinition } from '../../sync/mutation';
import { type Tables, updateRecord } from '../../sync/tables';
import { formatWeek } from '../schedules/weekTexts';
import { describeTiming, type DutyTiming, getDutyAssigneeName, getDutyName } from './dutyTypes';

function describeDuty(duty: Duty | undefined, locale: Locale): string {
  const { t } = locale;
  return duty ? `${getDutyName(duty.type, t)}, ${formatWeek(duty.weekStart, locale)}` : t('duties.duty');
}

function describeAssignee(duty: Pick<Duty, 'personId' | 'groupId'>, tables: Tables, locale: Locale): string {
  return getDutyAssigneeName(duty, tables, locale) || locale.t('duties.open');
}

/** A duty whose id already exists is left as it is. */
export const createDuties: MutationDefinition<{ duties: Duty[] }> = {
  type: 'duties/createDuties',
  buildRequest: body => buildRequest('post', '/duties', { body }),
  apply(tables, { duties }) {
    for (const duty of duties) {
      // Later mutations change the record in place, which must not change the queued payload.
      tables.duties[duty.id] ??= { ...duty };
    }
  },
  getRecordIds: ({ duties }) => duties.map(({ id }) => id),
  describe: ({ duties }, locale) =>
    locale.t('duties.edits.create', { count: duties.length, duty: describeDuty(duties[0], locale) }),
};

/** Fills or opens duties of one week, all or none: one tap, an auto-assignment, or its undo. */
export const assignDuties: MutationDefinition<Schemas['DutyAssignments']> = {
  type: 'duties/assignDuties',
  buildRequest: body => buildRequest('post', '/duties/assignments', { body }),
  apply: (tables, { assignments }) =>
    assignments.forEach(({ dutyId, ...assignee }) => updateRecord(tables.duties, dutyId, assignee)),
  getRecordIds: ({ assignments }) => assignments.map(({ dutyId }) => dutyId),
  describe: ({ assignments }, locale, tables) =>
    locale.t('duties.edits.assign', {
      count: assignments.length,
      duty: describeDuty(tables.duties[assignments[0].dutyId], locale),
      name: describeAssignee(assignments[0], tables, locale),
    }),
  describeCurrent({ assignments }, locale, tables) {
    const duty = tables.duties[assignments[0].dutyId];
    return duty && assignments.length === 1 ? describeAssignee(duty, tables, locale) : undefined;
  },
};

export const rescheduleDuty: MutationDefinition<{ id: string; timing: DutyTiming }> = {
  type: 'duties/rescheduleDuty',
  buildRequest: ({ id, timing }) =>
    buildRequest('put', '/duties/{duty_id}', { path: { duty_id: id }, body: timing }),
  apply: (tables, { id, timing }) => updateRecord(tables.duties, id, timing),
  getRecordIds: ({ id }) => [id],
  describe: ({ id, timing }, locale, tables) =>
    `${describeDuty(tables.duties[id], locale)}: ${describeTiming(timing, locale)}`,
  describeCurrent: ({ id }, locale, tables) => tables.duties[id] && describeTiming(tables.duties[id], locale),
};

export const deleteDuty: MutationDefinition<{ id: string }> = {
  type: 'duties/deleteDuty',
  buildRequest: ({ id }) => buildRequest('delete', '/duties/{duty_id}', { path: { duty_id: id } }),
  apply(tables, { id }) {
    delete tables.duties[id];
  },
  getRecordIds: ({ id }) => [id],
  describe: ({ id }, locale, tables) =>
    locale.t('duties.edits.delete', { duty: describeDuty(tables.duties[id], locale) }),
};
