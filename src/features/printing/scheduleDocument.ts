import type { MeetingKind } from '../../api/types';
import type { PdfDocument } from '../../platform/documents';
import { buildAgendaGroup } from './agendaBlocks';
import { describeMeeting, type MeetingLines } from './meetingLines';
import { buildOverviewGroup } from './overviewBlocks';
import { buildPdfDocument, type DocumentContext, type PageHeading, type Section } from './page';
import { paginateGroups } from './pagination';
import { SCHEDULE_STYLES } from './scheduleCells';
import {
  formatRange,
  formatRangeForFileName,
  isAtMostOneWeek,
  listSelectedMeetings,
  type ScheduleSelection,
} from './scheduleRange';

/** Tightens the rows only where that saves a page. */
function paginateAgendas(context: DocumentContext, heading: PageHeading, meetings: MeetingLines[]): Section {
  const paginate = (isDense: boolean): Section =>
    paginateGroups(
      context,
      heading,
      meetings.map(lines => buildAgendaGroup(context, lines, isDense)),
    );
  const regularSection = paginate(false);
  if (regularSection.pages.length <= Math.ceil(meetings.length / 2)) {
    return regularSection;
  }
  const denseSection = paginate(true);
  return denseSection.pages.length < regularSection.pages.length ? denseSection : regularSection;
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

  function buildKindSections(kind: MeetingKind): Section[] {
    const kindMeetings = meetings.filter(({ meeting }) => meeting.kind === kind);
    if (kindMeetings.length === 0) {
      return [];
    }
    return [
      kind === 'midweek'
        ? paginateAgendas(context, getHeading(kind), kindMeetings)
        : paginateGroups(
            context,
            getHeading(kind),
            kindMeetings.map(lines => buildOverviewGroup(context, lines)),
          ),
    ];
  }

  return buildPdfDocument(context, {
    name: `${t(`printing.fileNames.${onlyKind ?? 'both'}`)} ${formatRangeForFileName(selection)}`,
    sections: isAtMostOneWeek(selection)
      ? [paginateAgendas(context, getHeading(onlyKind), meetings)]
      : selection.kinds.flatMap(buildKindSections),
    styles: SCHEDULE_STYLES,
  });
}
