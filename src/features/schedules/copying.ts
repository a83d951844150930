import type { Meeting, Part } from '../../api/types';
import { addDays, countDaysBetween } from '../../lib/dates';
import { generateId } from '../../lib/ids';
import { applySettings, getSettings } from './meetingSettings';
import { buildPart, type MeetingWithParts } from './templates';

type PartContent = Pick<Part, 'type'> &
  Partial<Pick<Part, 'title' | 'minutes' | 'songNumber' | 'outlineNumber'>>;

/** Returns one part for each of `contents`. It takes the id and people of an unused `existing` part of its type. */
export function reuseParts(meeting: Meeting, existing: Part[], contents: PartContent[]): Part[] {
  const unusedParts = [...existing];
  return contents.map(content => {
    const index = unusedParts.findIndex(part => part.type === content.type);
    const part =
      index >= 0 ? unusedParts.splice(index, 1)[0] : buildPart(meeting, generateId(), content.type);
    return { ...part, ...content };
  });
}

/**
 * Gives `template` the type, parts and classrooms of `source`, without people, speakers and outgoing talks. A
 * circuit visit also keeps its overseer, weekday and time, which usually stay the same from visit to visit.
 */
export function copyMeeting(
  template: MeetingWithParts,
  source: MeetingWithParts,
  includesTitles: boolean,
): MeetingWithParts {
  const contents = source.parts
    .filter(part => part.type !== 'outgoing_talk')
    .map(({ type, minutes, title, songNumber, outlineNumber }) => ({
      type,
      minutes,
      ...(includesTitles && { title, songNumber, outlineNumber }),
    }));
  const parts = reuseParts(template.meeting, template.parts, contents);
  const { type, classroomCount, date, time, overseerName } = getSettings(source);
  const meeting = { ...template.meeting, type, classroomCount, partOrder: parts.map(part => part.id) };
  if (type !== 'circuit_visit') {
    return { meeting, parts };
  }
  const dayOffset = countDaysBetween(source.meeting.weekStart, date);
  return applySettings(
    { meeting, parts },
    { overseerName, date: addDays(meeting.weekStart, dayOffset), time },
  );
}
