import type { Congregation, Meeting, MeetingKind } from '../../api/types';
import type { Locale } from '../../i18n';
import { sortBy } from '../../lib/collections';
import { addDays, getTimestamp, getWeekStart } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import { createAppSelector, selectCongregation, selectNow, selectToday } from '../../store/selectors';
import type { Tables } from '../../sync/tables';
import { isMeetingHeld, listMeetingParts, STANDARD_MEETING_MINUTES } from '../schedules/agenda';
import { selectSortedMeetings } from '../schedules/selectors';

/** Enough to find a meeting after a convention and an assembly in a row. */
const LOOKAHEAD_WEEK_COUNT = 4;
const MINUTE_MS = 60_000;

/** The date and time of a meeting. Without a `meeting` record, they are the congregation's defaults. */
export interface MeetingSlot {
  kind: MeetingKind;
  weekStart: string;
  date: string;
  time: string;
  meeting?: Meeting;
}

function buildSlot(
  congregation: Congregation,
  meetings: Meeting[],
  weekStart: string,
  kind: MeetingKind,
): MeetingSlot {
  const meeting = meetings.find(candidate => candidate.weekStart === weekStart && candidate.kind === kind);
  const date = meeting?.date ?? addDays(weekStart, congregation[`${kind}Day`] - 1);
  return { kind, weekStart, date, time: meeting?.time ?? congregation[`${kind}Time`], meeting };
}

const selectSlots = createAppSelector(
  [selectCongregation, selectSortedMeetings, state => getWeekStart(selectToday(state))],
  (congregation, meetings, firstWeekStart) => {
    const weekStarts = Array.from({ length: LOOKAHEAD_WEEK_COUNT }, (_, index) =>
      addDays(firstWeekStart, index * 7),
    );
    const slots = weekStarts.flatMap(weekStart =>
      (['midweek', 'weekend'] as const).map(kind => buildSlot(congregation, meetings, weekStart, kind)),
    );
    return sortBy(slots, ({ date, time }) => `${date} ${time}`);
  },
);

export const selectThisWeekSlots = createAppSelector([selectSlots], slots => slots.slice(0, 2));

export function isSlotHeld({ meeting }: MeetingSlot): boolean {
  return !meeting || isMeetingHeld(meeting);
}

/** `next` is the first meeting that is held and has not ended. `others` are those cancelled before it, or else the one after it. */
export const selectNextMeetings = createAppSelector(
  [selectSlots, selectNow, selectCongregation],
  (slots, now, { timeZone }) => {
    const upcomingSlots = slots.filter(
      ({ date, time }) => getTimestamp(date, time, timeZone) + STANDARD_MEETING_MINUTES * MINUTE_MS > now,
    );
    const nextIndex = Math.max(upcomingSlots.findIndex(isSlotHeld), 0);
    const others = nextIndex > 0 ? upcomingSlots.slice(0, Math.min(nextIndex, 2)) : upcomingSlots.slice(1, 2);
    return { next: upcomingSlots[nextIndex], others };
  },
);

/** Returns what is special about a meeting: its state, a visit, the public talk or the Bible reading. */
export function describeMeetingSlot({ meeting }: MeetingSlot, { t }: Locale, parts: Tables['parts']): string {
  if (!meeting) {
    return t('home.notScheduled');
  }
  if (meeting.type !== 'regular') {
    return joinDetails([t(`schedules.meetingTypes.${meeting.type}`), meeting.noMeetingReason]);
  }
  if (meeting.status === 'draft') {
    return t('schedules.draft');
  }
  const publicTalk = listMeetingParts(meeting, parts).find(({ type }) => type === 'public_talk');
  return publicTalk?.title || meeting.bibleReading;
}
