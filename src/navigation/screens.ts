import * as absences from '../features/absences/routes';
import * as admin from '../features/admin/routes';
import * as assignments from '../features/assignments/routes';
import * as duties from '../features/duties/routes';
import * as groups from '../features/groups/routes';
import { HomeScreen } from '../features/home/HomeScreen';
import * as imports from '../features/imports/routes';
import { MinistryScreen } from '../features/ministry/MinistryScreen';
import { MoreScreen } from '../features/more/MoreScreen';
import * as notices from '../features/notices/routes';
import * as notifications from '../features/notifications/routes';
import * as people from '../features/people/routes';
import * as planning from '../features/planning/routes';
import { ReportsScreen } from '../features/reports/ReportsScreen';
import * as reports from '../features/reports/routes';
import { SchedulesScreen } from '../features/schedules/SchedulesScreen';
import * as schedules from '../features/schedules/routes';
import * as settings from '../features/settings/routes';
import * as shifts from '../features/shifts/routes';
import * as syncStatus from '../features/syncStatus/routes';
import * as territories from '../features/territories/routes';

export const TAB_SCREENS = {
  Home: () => HomeScreen,
  Schedules: () => SchedulesScreen,
  Ministry: () => MinistryScreen,
  Reports: () => ReportsScreen,
  More: () => MoreScreen,
};

/** Screens that open inside the current tab. */
export const SCREENS = {
  ...absences.screens,
  ...admin.screens,
  ...assignments.screens,
  ...duties.screens,
  ...groups.screens,
  ...imports.screens,
  ...notices.screens,
  ...notifications.screens,
  ...people.screens,
  ...planning.screens,
  ...reports.screens,
  ...schedules.screens,
  ...settings.screens,
  ...shifts.screens,
  ...syncStatus.screens,
  ...territories.screens,
};

/** Screens that cover the tab bar. */
export const FORMS = {
  ...absences.forms,
  ...admin.forms,
  ...assignments.forms,
  ...duties.forms,
  ...groups.forms,
  ...imports.forms,
  ...notices.forms,
  ...notifications.forms,
  ...people.forms,
  ...planning.forms,
  ...reports.forms,
  ...schedules.forms,
  ...settings.forms,
  ...shifts.forms,
  ...syncStatus.forms,
  ...territories.forms,
};
