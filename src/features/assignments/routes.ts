import { DeclineFormScreen } from './DeclineFormScreen';
import { DeclinesScreen } from './DeclinesScreen';
import { MyAssignmentsScreen } from './MyAssignmentsScreen';

export const screens = { MyAssignments: () => MyAssignmentsScreen, Declines: () => DeclinesScreen };
export const forms = { DeclineForm: () => DeclineFormScreen };
