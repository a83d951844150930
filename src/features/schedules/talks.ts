import type { Schemas } from '../../api/types';
import { sortBy } from '../../lib/collections';
import { createAppSelector } from '../../store/selectors';
import { isMeetingHeld } from './agenda';
import { hasOutline } from './partForm';

export type Talk = Schemas['TalkRecord'];

interface Visitor {
  name: string;
  congregation: string;
}

/** The public and outgoing talks of the synced meetings that are held, oldest first. */
export const selectTalks = createAppSelector(
  [state => state.sync.tables.meetings, state => state.sync.tables.parts],
  (meetings, parts): Talk[] => {
    const talks = Object.values(parts).flatMap(part => {
      const meeting = meetings[part.meetingId];
      return hasOutline(part.type) && meeting && isMeetingHeld(meeting) ? [{ date: meeting.date, part }] : [];
    });
    return sortBy(talks, talk => talk.date);
  },
);

/** Each visiting speaker once, the most recent first. */
export const selectVisitors = createAppSelector([selectTalks], (talks): Visitor[] => {
  const visitors = new Map<string, Visitor>();
  for (const { part } of [...talks].reverse()) {
    if (part.speakerExternal && !visitors.has(part.speakerExternal)) {
      visitors.set(part.speakerExternal, {
        name: part.speakerExternal,
        congregation: part.externalCongregation,
      });
    }
  }
  return [...visitors.values()];
});

/** Keeps the talks given in this congregation with `outlineNumber`; an outgoing talk does not count. */
export function filterByOutline(talks: Talk[], outlineNumber: number | null): Talk[] {
  return talks.filter(
    ({ part }) =>
      outlineNumber !== null && part.type === 'public_talk' && part.outlineNumber === outlineNumber,
  );
}
