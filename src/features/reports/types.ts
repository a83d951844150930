import type { Schemas } from '../../api/types';

export type ServiceReport = Schemas['ServiceReportRecord'];
export type ReportInput = Schemas['ReportInput'];
export type ReportCategory = Schemas['ReportCategory'];
export type MonthLock = Schemas['MonthLockRecord'];
export type MonthTotals = Schemas['MonthTotals'];
export type PioneerEnrolment = Schemas['PioneerEnrolmentRecord'];
export type PioneerCategory = PioneerEnrolment['category'];
export type AttendanceCount = Schemas['AttendanceCountRecord'];
