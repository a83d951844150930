import type { Meeting, MeetingKind } from '../../api/types';
import { sortBy } from '../../lib/collections';
import { createAppSelector, selectCongregation } from '../../store/selectors';
import type { RootState } from '../../store/store';
import { listMeetingParts } from './agenda';
import { buildMeetingFromTemplate, type MeetingWithParts } from './templates';

export const selectSortedMeetings = createAppSelector([state => state.sync.tables.meetings], meetings =>
  sortBy(Object.values(meetings), meeting => `${meeting.date} ${meeting.time}`),
);

export function selectMeeting(state: RootState, weekStart: string, kind: MeetingKind): Meeting | undefined {
  return selectSortedMeetings(state).find(
    meeting => meeting.weekStart === weekStart && meeting.kind === kind,
  );
}

/** Returns the meeting with its parts, or the template while it is not planned. */
export const selectMeetingOrTemplate = createAppSelector(
  [
    selectMeeting,
    state => state.sync.tables.parts,
    selectCongregation,
    (_state: RootState, weekStart: string) => weekStart,
    (_state: RootState, _weekStart: string, kind: MeetingKind) => kind,
  ],
  (meeting, parts, congregation, weekStart, kind): MeetingWithParts =>
    meeting
      ? { meeting, parts: listMeetingParts(meeting, parts) }
      : buildMeetingFromTemplate(congregation, weekStart, kind),
);
