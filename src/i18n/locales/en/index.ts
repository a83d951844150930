import absences from './absences.json';
import admin from './admin.json';
import assignments from './assignments.json';
import auth from './auth.json';
import common from './common.json';
import demo from './demo.json';
import duties from './duties.json';
import groups from './groups.json';
import home from './home.json';
import imports from './imports.json';
import notices from './notices.json';
import notifications from './notifications.json';
import people from './people.json';
import planning from './planning.json';
import printing from './printing.json';
import reports from './reports.json';
import schedules from './schedules.json';
import settings from './settings.json';
import shifts from './shifts.json';
import sync from './sync.json';
import territories from './territories.json';

export default {
  absences,
  admin,
  assignments,
  auth,
  common,
  demo,
  duties,
  groups,
  home,
  imports,
  notices,
  notifications,
  people,
  planning,
  printing,
  reports,
  schedules,
  settings,
  shifts,
  sync,
  territories,
};
