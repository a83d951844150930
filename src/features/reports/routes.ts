import { requireReportsRight } from '../../navigation/screenGuards';
import { AttendanceFormScreen } from './AttendanceFormScreen';
import { AttendanceScreen } from './AttendanceScreen';
import { EnrolmentFormScreen } from './EnrolmentFormScreen';
import { MonthReportsScreen } from './MonthReportsScreen';
import { PioneerEnrolmentsScreen } from './PioneerEnrolmentsScreen';
import { PioneersScreen } from './PioneersScreen';
import { PublisherActivityScreen } from './PublisherActivityScreen';
import { RecordCardScreen } from './RecordCardScreen';
import { ReportFormScreen } from './ReportFormScreen';

export const screens = {
  Attendance: () => requireReportsRight(AttendanceScreen),
  MonthReports: () => requireReportsRight(MonthReportsScreen),
  PioneerEnrolments: () => requireReportsRight(PioneerEnrolmentsScreen),
  Pioneers: () => requireReportsRight(PioneersScreen),
  PublisherActivity: () => requireReportsRight(PublisherActivityScreen),
  RecordCard: () => RecordCardScreen,
};

export const forms = {
  AttendanceForm: () => requireReportsRight(AttendanceFormScreen),
  EnrolmentForm: () => requireReportsRight(EnrolmentFormScreen),
  ReportForm: () => requireReportsRight(ReportFormScreen),
};
