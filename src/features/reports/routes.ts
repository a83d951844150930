import { AttendanceFormScreen } from './AttendanceFormScreen';
import { AttendanceScreen } from './AttendanceScreen';
import { EnrolmentFormScreen } from './EnrolmentFormScreen';
import { MonthReportsScreen } from './MonthReportsScreen';
import { PioneerEnrolmentsScreen } from './PioneerEnrolmentsScreen';
import { PioneersScreen } from './PioneersScreen';
import { PublisherActivityScreen } from './PublisherActivityScreen';
import { RecordCardScreen } from './RecordCardScreen';
import { ReportFormScreen } from './ReportFormScreen';
import { withReportsRight } from './withReportsRight';

export const screens = {
  Attendance: withReportsRight(AttendanceScreen),
  MonthReports: withReportsRight(MonthReportsScreen),
  PioneerEnrolments: withReportsRight(PioneerEnrolmentsScreen),
  Pioneers: withReportsRight(PioneersScreen),
  PublisherActivity: withReportsRight(PublisherActivityScreen),
  RecordCard: RecordCardScreen,
};

export const forms = {
  AttendanceForm: withReportsRight(AttendanceFormScreen),
  EnrolmentForm: withReportsRight(EnrolmentFormScreen),
  ReportForm: withReportsRight(ReportFormScreen),
};
