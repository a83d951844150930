import type { Meeting, Part } from '../../api/types';
import { generateId } from '../../lib/ids';
import { buildPart, type MeetingWithParts } from './templates';

type PartContent = Pick<Part, 'type'> & Partial<Pick<Part, 'title' | 'minutes' | 'songNumber'>>;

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

/** Gives `template` the parts and classrooms of `source`. People, speakers and outgoing talks are not copied. */
export function copyMeeting(
  template: MeetingWithParts,
  source: MeetingWithParts,
  includesTitles: boolean,
): MeetingWithParts {
  const contents = source.parts
    .filter(part => part.type !== 'outgoing_talk')
    .map(({ type, minutes, title, songNumber }) => ({
      type,
      minutes,
      ...(includesTitles && { title, songNumber }),
    }));
  const parts = reuseParts(template.meeting, template.parts, contents);
  const { type, classroomCount } = source.meeting;
  return {
    meeting: { ...template.meeting, type, classroomCount, partOrder: parts.map(part => part.id) },
    parts,
  };
}
