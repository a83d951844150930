import { ShiftFormScreen } from './ShiftFormScreen';
import { ShiftScreen } from './ShiftScreen';

export const screens = { Shift: () => ShiftScreen };
export const forms = { ShiftForm: () => ShiftFormScreen };
