import { ENUM_VALUES } from '../../../src/api/metadata';
import type { Group, Schemas } from '../../../src/api/types';
import * as absences from '../../../src/features/absences/mutations';
import * as admin from '../../../src/features/admin/mutations';
import * as groups from '../../../src/features/groups/mutations';
import * as people from '../../../src/features/people/mutations';
import { addDays } from '../../../src/lib/dates';
import { generateId } from '../../../src/lib/ids';
import { defineSample, getCongregationRecord, pickOtherProfile, type SampleContext, TODAY } from './sample';

function buildPersonInput({ tables, random }: SampleContext): Schemas['PersonInput'] {
  return {
    firstName: 'Zoë',
    lastName: `Okoye ${random.drawInteger(1000)}`,
    gender: 'female',
    privileges: [],
    eligibility: ['cleaning', 'assistant'],
    groupId: random.pickRecord(tables.groups).id,
    householdId: null,
    publisherSince: '2024-05',
    phone: '+49 30 5550100',
    email: 'zoe@example.org',
  };
}

function buildGroup(context: SampleContext, id: string): Group {
  const overseerId = pickOtherProfile(context, ({ role }) => role === 'elder').id;
  return { id, name: `Group ${context.random.drawInteger(10_000)}`, overseerId, assistantId: null };
}

function buildAbsenceInput({ random }: SampleContext): Schemas['AbsenceInput'] {
  return { startDate: TODAY, endDate: addDays(TODAY, random.drawInteger(30)), note: 'Visiting family' };
}

function pickOtherAbsenceId({ tables, random, publisherId }: SampleContext): string {
  return random.pickRecord(tables.absences, ({ personId }) => personId !== publisherId).id;
}

export const PEOPLE_SAMPLES = [
  defineSample(people.createPerson, context => ({ id: generateId(), values: buildPersonInput(context) })),
  defineSample(people.updatePerson, context => ({
    id: pickOtherProfile(context, ({ role }) => role === 'publisher').id,
    values: buildPersonInput(context),
  })),
  defineSample(people.changeEligibility, context => ({
    changes: [
      { personId: pickOtherProfile(context).id, added: ['prayer' as const], removed: ['cleaning' as const] },
    ],
  })),
  defineSample(groups.createGroup, context => buildGroup(context, generateId())),
  defineSample(groups.updateGroup, context =>
    buildGroup(context, context.random.pickRecord(context.tables.groups).id),
  ),
  defineSample(groups.moveGroupMembers, context => ({
    personIds: [context.publisherId, pickOtherProfile(context, ({ role }) => role === 'elder').id],
    groupId: context.random.pickRecord(context.tables.groups).id,
  })),
  defineSample(groups.deleteGroup, ({ tables, random }) => random.pickRecord(tables.groups)),
  defineSample(
    absences.createAbsence,
    context => ({ id: generateId(), personId: context.publisherId, ...buildAbsenceInput(context) }),
    { author: 'publisher' },
  ),
  defineSample(absences.createAbsence, context => ({
    id: generateId(),
    personId: pickOtherProfile(context).id,
    ...buildAbsenceInput(context),
  })),
  defineSample(absences.updateAbsence, context => ({
    id: pickOtherAbsenceId(context),
    values: buildAbsenceInput(context),
  })),
  defineSample(absences.deleteAbsence, context => ({ id: pickOtherAbsenceId(context) })),
  defineSample(admin.changeRights, ({ random, elderId }) => ({
    personId: elderId,
    rights: ENUM_VALUES.Right.filter(() => random.drawBoolean()),
  })),
  defineSample(
    admin.updateCongregation,
    context => {
      const { id, language, midweekTime, weekendDay, weekendTime } = getCongregationRecord(context);
      const midweekDay = context.random.pickItem([2, 3, 5]);
      const keptValues = { language, midweekTime, weekendDay, weekendTime };
      return { id, values: { ...keptValues, name: 'Riverside East', timeZone: 'Europe/Lisbon', midweekDay } };
    },
    { sideEffects: ['meetings', 'declines'] },
  ),
];
