import type { MeetingKind } from '../../api/types';
import { groupBy } from '../../lib/collections';
import { getMonth } from '../../lib/dates';
import type { PdfDocument } from '../../platform/documents';
import { buildAgendaGroup } from './agendaBlocks';
import { describeMeeting, type MeetingLines } from './meetingLines';
import { buildOverviewGroup } from './overviewBlocks';
import { buildPdfDocument, type DocumentContext, type PageHeading, type Section } from './page';
import { type BlockGroup, paginateGroups } from './pagination';
import { SCHEDULE_STYLES } from './scheduleCells';
import {
  formatRange,
  formatRangeForFileName,
  isAtMostOneWeek,
  listSelectedMeetings,
  type ScheduleSelection,
} from './scheduleRange';

interface Layout {
  buildGroup: (context: DocumentContext, lines: MeetingLines, isDense: boolean) => BlockGroup;
  meetingsPerPage: number;
}

const AGENDA: Layout = { buildGroup: buildAgendaGroup, meetingsPerPage: 2 };
const OVERVIEW: Layout = { buildGroup: buildOverviewGroup, meetingsPerPage: 10 };

/** Tightens the rows only where that saves a page. */
function paginateMeetings(
  context: DocumentContext,
  heading: PageHeading,
  meetings: MeetingLines[],
  { buildGroup, meetingsPerPage }: Layout,
): Section {
  const paginate = (isDense: boolean): Section =>
    paginateGroups(
      context,
      heading,
      meetings.map(lines => buildGroup(context, lines, isDense)),
    );
  const regularSection = paginate(false);
  if (regularSection.pages.length <= Math.ceil(meetings.length / meetingsPerPage)) {
    return regularSection;
  }
  const denseSection = paginate(true);
  return denseSection.pages.length < regularSection.pages.length ? denseSection : regularSection;
}

function splitIntoMonthPairs(meetings: MeetingLines[]): MeetingLines[][] {
  const months = [...groupBy(meetings, ({ meeting }) => getMonth(meeting.date)).values()];
  return months.flatMap((month, index) =>
    index % 2 === 0 ? [[...month, ...(months[index + 1] ?? [])]] : [],
  );
}

/** One week prints each meeting part by part. A longer range prints the midweek meetings, then the weekend overview. */
export function buildScheduleDocument(context: DocumentContext, selection: ScheduleSelection): PdfDocument {
  const { t } = context.locale;
  const meetings = listSelectedMeetings(context.tables.meetings, selection).map(meeting =>
    describeMeeting(context, meeting),
  );
  const onlyKind = selection.kinds.length === 1 ? selection.kinds[0] : undefined;
  const getHeading = (kind: MeetingKind | undefined): PageHeading => ({
    title: t(kind ? `schedules.meetingNames.${kind}` : 'printing.meetings'),
    period: formatRange(selection, context.locale),
  });

  function buildRangeSections(): Section[] {
    const meetingsByKind = groupBy(meetings, ({ meeting }) => meeting.kind);
    const midweekMeetings = meetingsByKind.get('midweek');
    return [
      ...(midweekMeetings ? [paginateMeetings(context, getHeading('midweek'), midweekMeetings, AGENDA)] : []),
      ...splitIntoMonthPairs(meetingsByKind.get('weekend') ?? []).map(pair =>
        paginateMeetings(context, getHeading('weekend'), pair, OVERVIEW),
      ),
    ];
  }

  return buildPdfDocument(context, {
    name: `${t(`printing.fileNames.${onlyKind ?? 'both'}`)} ${formatRangeForFileName(selection)}`,
    sections: isAtMostOneWeek(selection)
      ? [paginateMeetings(context, getHeading(onlyKind), meetings, AGENDA)]
      : buildRangeSections(),
    styles: SCHEDULE_STYLES,
  });
}
