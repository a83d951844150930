import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';

export type ServiceReport = Schemas['ServiceReportRecord'];
export type ReportInput = Schemas['ReportInput'];
export type ReportCategory = Schemas['ReportCategory'];
export type MonthLock = Schemas['MonthLockRecord'];
export type MonthTotals = Schemas['MonthTotals'];
export type PioneerEnrolment = Schemas['PioneerEnrolmentRecord'];
export type PioneerCategory = PioneerEnrolment['category'];
export type AttendanceCount = Schemas['AttendanceCountRecord'];

/** Each tab of the Reports screen renders a whole root `Screen`, so that it scrolls by itself. */
export interface ReportsTabProps {
  title: string;
  toolbar: ReactNode;
  /** A tab falls back to its default month without it, or if it cannot show that month. */
  requestedMonth: string | undefined;
  onMonthChange: (month: string) => void;
}
