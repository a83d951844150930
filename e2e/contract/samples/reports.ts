import type { Schemas } from '../../../src/api/types';
import * as reports from '../../../src/features/reports/mutations';
import { buildReportPayload, type ReportPayload } from '../../../src/features/reports/reportMutations';
import { addDays } from '../../../src/lib/dates';
import { deriveId, generateId } from '../../../src/lib/ids';
import { defineSample, getCongregationRecord, pickOtherProfile, type SampleContext, TODAY } from './sample';

const TOTALS: Schemas['MonthTotals'] = {
  activePublishers: 83,
  averageWeekendAttendance: 94,
  publisherReports: 65,
  publisherStudies: 21,
  auxiliaryReports: 6,
  auxiliaryHours: 186,
  auxiliaryStudies: 14,
  regularReports: 11,
  regularHours: 577,
  regularStudies: 25,
};

function buildReport({ tables, random }: SampleContext, personId: string, month: string): ReportPayload {
  const existing = Object.values(tables.serviceReports).find(
    report => report.personId === personId && report.month === month,
  );
  const values = { participated: true, studies: random.drawInteger(9), hours: null, creditHours: null };
  return buildReportPayload({ personId, month, comment: 'On holiday', ...values }, existing?.id);
}

function pickPublisherId(context: SampleContext): string {
  return pickOtherProfile(context, ({ publisherSince }) => publisherSince && publisherSince < '2026').id;
}

function pickAttendance({ tables, random }: SampleContext): Schemas['AttendanceCountRecord'] {
  return random.pickRecord(tables.attendanceCounts, ({ date }) => date >= '2027');
}

export const REPORT_SAMPLES = [
  defineSample(reports.submitReport, context => buildReport(context, context.publisherId, '2026-12'), {
    author: 'publisher',
  }),
  defineSample(reports.submitReport, context => buildReport(context, pickPublisherId(context), '2026-12')),
  defineSample(reports.fileLateReport, context => buildReport(context, pickPublisherId(context), '2026-09')),
  defineSample(reports.remindMissingPeople, () => ({ month: '2027-01' })),
  defineSample(reports.saveEnrolment, context => {
    const enrolledIds = Object.values(context.tables.pioneerEnrolments).map(({ personId }) => personId);
    const { id: personId } = pickOtherProfile(
      context,
      ({ id, publisherSince }) => publisherSince && !enrolledIds.includes(id),
    );
    const period = { startMonth: '2027-01', endMonth: null };
    return {
      id: generateId(),
      values: { personId, category: 'regular' as const, monthlyGoal: 50, ...period },
    };
  }),
  defineSample(reports.deleteEnrolment, ({ tables, random }) => {
    const { id, personId } = random.pickRecord(
      tables.pioneerEnrolments,
      ({ startMonth }) => startMonth >= '2027',
    );
    return { id, personId };
  }),
  defineSample(reports.saveAttendance, context => {
    const date = addDays(TODAY, -1);
    const id = deriveId(getCongregationRecord(context).id, `attendance:${date}:weekend`);
    return { id, date, kind: 'weekend' as const, inPerson: context.random.drawInteger(100), online: 4 };
  }),
  defineSample(reports.saveAttendance, context => ({ ...pickAttendance(context), online: 31 })),
  defineSample(reports.deleteAttendance, pickAttendance),
  defineSample(reports.lockMonth, () => ({ month: '2026-12', totals: TOTALS })),
  defineSample(reports.unlockMonth, ({ tables, random }) => ({
    month: random.pickRecord(tables.monthLocks, ({ month }) => month >= '2026-11').month,
  })),
];
