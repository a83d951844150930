import type { Locale } from '../../i18n';
import { joinDetails } from '../../lib/text';
import { findRecord } from '../../sync/tables';
import { getPersonName } from '../people/selectors';
import { getPartTitle } from '../schedules/agenda';
import { PART_TYPES, type RoleName } from '../schedules/partTypes';
import { getPositionPersonId } from '../schedules/positions';
import type { TargetType } from './declines';
import type { Assignment, AssignmentTables } from './personAssignments';

interface AssignmentText {
  /** "Spiritual Gems", "Attendant" or "Public witnessing". */
  title: string;
  /** "19:16", or "10:00–12:00" for a shift. */
  timeText: string;
  /** What follows the time: minutes, role, partner and room; or the meeting, group or location. */
  details: string;
}

type NameTables = Pick<AssignmentTables, 'people' | 'groups'>;
type PartAssignment = Extract<Assignment, { targetType: 'part' }>;

/** Returns `role` if it names an assignment better than the part's title does: "Chairman", not "Opening Comments". */
export function getTitleRole(role: RoleName | undefined): RoleName | undefined {
  return role === 'chairman' || role === 'counselor' || role === 'prayer' ? role : undefined;
}

function describePart(assignment: PartAssignment, locale: Locale, tables: NameTables): AssignmentText {
  const { t } = locale;
  const { meeting, part, position, time } = assignment;
  const role = position.role.name;
  const room = position.room > 0 && t('schedules.rooms.classroom', { number: position.room });
  if (getTitleRole(role)) {
    const details = joinDetails([t(`schedules.meetingNames.${meeting.kind}`), room]);
    return { title: t(`schedules.roles.${role}`), timeText: time, details };
  }
  const partnerField = position.field === 'assigneeId' ? 'assistantId' : 'assigneeId';
  const partnerId = getPositionPersonId(part, { room: position.room, field: partnerField });
  const partnerName = getPersonName(tables.people, partnerId, locale);
  const details = joinDetails([
    role === 'speaker' || role === 'student'
      ? t('common.minutes', { minutes: part.minutes })
      : t(`schedules.roles.${role}`),
    partnerName && t('assignments.withPartner', { name: partnerName }),
    room,
    part.type === 'outgoing_talk' && part.externalCongregation,
  ]);
  return { title: getPartTitle(part, t), timeText: time, details };
}

export function describeAssignment(
  assignment: Assignment,
  locale: Locale,
  tables: NameTables,
): AssignmentText {
  const { t } = locale;
  switch (assignment.targetType) {
    case 'part':
      return describePart(assignment, locale, tables);
    case 'duty': {
      const group = findRecord(tables.groups, assignment.duty.groupId);
      const groupText = group ? t('assignments.group', { name: group.name }) : '';
      return {
        title: t(`people.eligibility.${assignment.duty.type}`),
        timeText: assignment.time,
        details: assignment.meeting ? t(`schedules.meetingNames.${assignment.meeting.kind}`) : groupText,
      };
    }
    case 'shift':
      return {
        title: t(`assignments.shiftKinds.${assignment.slot.kind}`),
        timeText: `${assignment.time}–${assignment.endTime}`,
        details: joinDetails([
          assignment.slot.location,
          assignment.isConductor && t('schedules.roles.conductor'),
        ]),
      };
  }
}

/** Names a part, duty or shift slot, or only its kind if `tables` does not hold it. */
export function describeTarget(
  targetType: TargetType,
  targetId: string,
  { t }: Locale,
  tables: AssignmentTables,
): string {
  const part = findRecord(tables.parts, targetId);
  if (part) {
    const role = getTitleRole(PART_TYPES[part.type].assignee?.name);
    return role ? t(`schedules.roles.${role}`) : getPartTitle(part, t);
  }
  const duty = findRecord(tables.duties, targetId);
  if (duty) {
    return t(`people.eligibility.${duty.type}`);
  }
  const slot = findRecord(tables.shiftSlots, targetId);
  return t(slot ? `assignments.shiftKinds.${slot.kind}` : `assignments.targetTypes.${targetType}`);
}
