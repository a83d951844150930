/** Checks the hard rules on seeded random congregations, from the stored records and without `rules.ts`. */
import { createNextState } from '@reduxjs/toolkit';

import type { Tables } from '../../sync/tables';
import { listPositions } from '../schedules/positions';
import { buildProposal, listChanges, listUndoChanges } from './proposal';
import { createRandom, createRandomCongregation, fillAtRandom } from './testing/randomCongregation';
import { addWeeks, applyChanges } from './testing/workloads';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);

/** One person's presence at one meeting, for a part or a duty. */
function listBookings({ meetings, parts, duties }: Tables) {
  return Object.values(meetings).flatMap(meeting => [
    ...meeting.partOrder.flatMap(partId =>
      listPositions(meeting, parts[partId]).map(({ room, field, role, personId }) => ({
        id: `${partId} ${room} ${field}`,
        meeting,
        eligibility: role.eligibility,
        personId,
        studentId:
          role.name === 'assistant' ? listPositions(meeting, parts[partId])[room * 2].personId : null,
        partType: parts[partId].type as string,
      })),
    ),
    ...Object.values(duties)
      .filter(duty => duty.weekStart === meeting.weekStart && duty.meetingKinds.includes(meeting.kind))
      .map(({ id, type, personId }) => ({
        id: `${id} ${meeting.kind}`,
        meeting,
        eligibility: type,
        personId,
        studentId: null,
        partType: '',
      })),
  ]);
}

function buildCase(seed: number) {
  const drawInteger = createRandom(seed);
  const before = createRandomCongregation(6 + drawInteger(70), seed);
  const scope = addWeeks(before, 6, { kinds: ['midweek', 'weekend'], hasDuties: true });
  scope.meetingIds.forEach(
    id => (before.meetings[id].classroomCount = before.meetings[id].kind === 'midweek' ? drawInteger(3) : 0),
  );
  fillAtRandom(before, 20, drawInteger);
  const proposal = buildProposal(before, scope);
  const after = createNextState(before, draft => applyChanges(draft, listChanges(proposal)));
  const presetBookings = listBookings(before).filter(({ personId }) => personId);
  const presetIds = new Set(presetBookings.map(({ id }) => id));
  const bookings = listBookings(after).flatMap(booking =>
    booking.personId ? { ...booking, personId: booking.personId } : [],
  );
  return {
    seed,
    scope,
    before,
    after,
    proposal,
    presetBookings,
    presetIds,
    bookings,
    added: bookings.filter(({ id }) => !presetIds.has(id)),
  };
}

describe.each(SEEDS)('seed %i', seed => {
  const { scope, before, after, proposal, presetBookings, presetIds, bookings, added } = buildCase(seed);

  it('fills assignments only in scope', () => {
    expect(new Set(added.map(({ meeting }) => scope.meetingIds.includes(meeting.id)))).toEqual(
      new Set([true]),
    );
  });

  it('keeps every assignment that was already filled', () => {
    const describeBooking = ({ id, personId }: { id: string; personId: string | null }): string =>
      `${id} ${personId}`;

    expect(bookings.filter(({ id }) => presetIds.has(id)).map(describeBooking)).toEqual(
      presetBookings.map(describeBooking),
    );
  });

  it('assigns only active, eligible people', () => {
    const violations = added.filter(
      ({ personId, eligibility }) =>
        !after.people[personId].active || !after.profiles[personId].eligibility.includes(eligibility),
    );

    expect(violations).toEqual([]);
  });

  it('assigns nobody who is away', () => {
    const violations = added.filter(({ personId, meeting: { date } }) =>
      Object.values(after.absences).some(
        absence => absence.personId === personId && absence.startDate <= date && absence.endDate >= date,
      ),
    );

    expect(violations).toEqual([]);
  });

  it('books nobody twice at a meeting, apart from prayers', () => {
    const exclusive = bookings.filter(({ eligibility }) => eligibility !== 'prayer');
    const violations = added.filter(
      booking =>
        booking.eligibility !== 'prayer' &&
        exclusive.some(
          other =>
            other !== booking && other.meeting === booking.meeting && other.personId === booking.personId,
        ),
    );

    expect(violations).toEqual([]);
  });

  it('pairs different genders only within a household, for Starting a Conversation', () => {
    const violations = bookings.filter(({ id, personId, studentId, partType }) => {
      if (!studentId || (presetIds.has(id) && presetIds.has(id.replace('assistantId', 'assigneeId')))) {
        return false;
      }
      const [student, assistant] = [after.profiles[studentId], after.profiles[personId]];
      const isHousehold = student.householdId !== null && student.householdId === assistant.householdId;
      return student.gender !== assistant.gender && !(isHousehold && partType === 'starting_conversation');
    });

    expect(violations).toEqual([]);
  });

  it('decides the same for records in reverse order', () => {
    const reversed = Object.entries(before).map(([name, table]) => [
      name,
      Object.fromEntries(Object.entries(table).reverse()),
    ]);

    const reversedProposal = buildProposal(Object.fromEntries(reversed), scope);

    const listOutcomes = ({ decisions }: typeof proposal): string[] =>
      decisions.map(({ assignment }) => `${assignment.key} ${assignment.personId}`).sort();
    expect(listOutcomes(reversedProposal)).toEqual(listOutcomes(proposal));
  });

  it('reopens exactly what it filled on undo', () => {
    const undone = createNextState(after, draft => applyChanges(draft, listUndoChanges(proposal, after)));

    expect(listBookings(undone).map(({ personId }) => personId)).toEqual(
      listBookings(before).map(({ personId }) => personId),
    );
  });
});
