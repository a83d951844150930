import { DutyFormScreen } from './DutyFormScreen';

export const screens = {};
export const forms = { DutyForm: () => DutyFormScreen };
