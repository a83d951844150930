import type { Meeting, MeetingKind } from '../../api/types';
import { sortBy } from '../../lib/collections';
import { createAppSelector } from '../../store/selectors';
import type { RootState } from '../../store/store';

export const selectSortedMeetings = createAppSelector([state => state.sync.tables.meetings], meetings =>
  sortBy(Object.values(meetings), meeting => `${meeting.date} ${meeting.time}`),
);

export function selectMeeting(state: RootState, weekStart: string, kind: MeetingKind): Meeting | undefined {
  return selectSortedMeetings(state).find(
    meeting => meeting.weekStart === weekStart && meeting.kind === kind,
  );
}
