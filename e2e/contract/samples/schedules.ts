import type { Meeting, Part } from '../../../src/api/types';
import * as duties from '../../../src/features/duties/mutations';
import { type AddedPart, getPartInput } from '../../../src/features/schedules/edits';
import * as schedules from '../../../src/features/schedules/mutations';
import { buildMeetingFromTemplate, buildPart } from '../../../src/features/schedules/templates';
import { addDays } from '../../../src/lib/dates';
import { generateId } from '../../../src/lib/ids';
import { defineSample, getCongregationRecord, pickEligibleId, type SampleContext, TODAY } from './sample';

function pickMeeting({ tables, random }: SampleContext, values: Partial<Meeting> = {}): Meeting {
  const { kind, status } = values;
  return random.pickRecord(
    tables.meetings,
    meeting =>
      meeting.weekStart >= TODAY &&
      meeting.type === 'regular' &&
      meeting.kind === (kind ?? meeting.kind) &&
      meeting.status === (status ?? meeting.status),
  );
}

function pickPart({ tables, random }: SampleContext, type?: Part['type']): Part {
  return random.pickRecord(
    tables.parts,
    part => part.weekStart >= TODAY && part.type === (type ?? part.type),
  );
}

function buildAddedPart(context: SampleContext, meeting: Meeting): AddedPart {
  return {
    ...getPartInput(buildPart(meeting, generateId(), 'living_part')),
    precedingPartIds: meeting.partOrder.slice(0, context.random.drawInteger(6)),
    positions: [{ room: 0, field: 'assigneeId', personId: pickEligibleId(context, 'living_part') }],
  };
}

export const SCHEDULE_SAMPLES = [
  defineSample(schedules.startMeetings, context => {
    const weekStart = addDays(TODAY, 7 * (5 + context.random.drawInteger(40)));
    const kinds = ['midweek', 'weekend'] as const;
    return {
      meetings: kinds.map(kind => buildMeetingFromTemplate(getCongregationRecord(context), weekStart, kind)),
    };
  }),
  defineSample(schedules.editMeeting, context => {
    const meeting = pickMeeting(context, { kind: 'midweek' });
    const [deletedId, editedId, movedId] = context.random.shuffleItems(meeting.partOrder);
    return {
      id: meeting.id,
      edit: {
        changes: { time: '18:30', bibleReading: 'Isaiah 40', classroomCount: context.random.drawInteger(3) },
        deletedPartIds: [deletedId],
        editedParts: [{ id: editedId, changes: { minutes: 7 }, positions: [] }],
        movedParts: [{ id: movedId, precedingPartIds: [editedId] }],
        addedParts: [{ ...buildAddedPart(context, meeting), precedingPartIds: [editedId] }],
      },
    };
  }),
  defineSample(schedules.editMeeting, context => ({
    id: pickMeeting(context, { kind: 'midweek' }).id,
    edit: { changes: { classroomCount: 2 } },
  })),
  defineSample(schedules.assignPositions, context => {
    const { tables, random } = context;
    const part = random.pickRecord(
      tables.parts,
      ({ type, meetingId }) => type === 'bible_reading' && tables.meetings[meetingId].classroomCount === 2,
    );
    const personId = pickEligibleId(context, 'bible_reading');
    return { assignments: [{ partId: part.id, room: 2, field: 'assigneeId' as const, personId }] };
  }),
  defineSample(schedules.assignPositions, context => {
    const position = { partId: pickPart(context, 'following_up').id, room: 0 };
    return {
      assignments: [
        { ...position, field: 'assistantId' as const, personId: null },
        { ...position, field: 'assigneeId' as const, personId: context.publisherId },
      ],
    };
  }),
  defineSample(schedules.createPart, context => {
    const meeting = pickMeeting(context, { kind: 'midweek' });
    return { meetingId: meeting.id, part: buildAddedPart(context, meeting) };
  }),
  defineSample(schedules.editPart, context => ({
    id: pickPart(context, 'public_talk').id,
    edit: {
      changes: { title: 'A Lasting Hope', outlineNumber: 12, speakerExternal: 'Tom Berg' },
      positions: [{ room: 0, field: 'assigneeId' as const, personId: null }],
    },
  })),
  defineSample(schedules.deletePart, context => {
    const { id, meetingId } = pickPart(context);
    return { id, meetingId };
  }),
  defineSample(schedules.unpublishMeeting, context => ({
    id: pickMeeting(context, { status: 'published' }).id,
  })),
  defineSample(schedules.publishMeetings, context => ({
    meetingIds: [pickMeeting(context, { status: 'draft' }).id],
  })),
  defineSample(schedules.deleteMeeting, context => ({ id: pickMeeting(context, { status: 'draft' }).id })),
  defineSample(duties.createDuties, context => {
    const { weekStart, kind } = pickMeeting(context);
    const timing = { meetingKinds: [kind], date: null, time: null };
    const assignee = { personId: pickEligibleId(context, 'attendant'), groupId: null };
    return { duties: [{ id: generateId(), weekStart, type: 'attendant' as const, ...timing, ...assignee }] };
  }),
  defineSample(duties.assignDuties, ({ tables, random, publisherId }) => {
    const duty = random.pickRecord(
      tables.duties,
      ({ type, weekStart }) => type === 'cleaning' && weekStart >= TODAY,
    );
    return { assignments: [{ dutyId: duty.id, personId: publisherId, groupId: null }] };
  }),
  defineSample(duties.rescheduleDuty, ({ tables, random }) => {
    const { id, weekStart } = random.pickRecord(tables.duties, ({ type }) => type === 'cleaning');
    return {
      id,
      timing: { meetingKinds: [], date: addDays(weekStart, random.drawInteger(7)), time: '17:00' },
    };
  }),
  defineSample(duties.deleteDuty, ({ tables, random }) => ({ id: random.pickRecord(tables.duties).id })),
];
