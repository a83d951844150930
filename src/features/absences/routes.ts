import { AbsenceFormScreen } from './AbsenceFormScreen';
import { AbsencesScreen } from './AbsencesScreen';

export const screens = { Absences: () => AbsencesScreen };
export const forms = { AbsenceForm: () => AbsenceFormScreen };
