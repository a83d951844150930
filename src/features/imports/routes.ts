import { ImportFileScreen } from './ImportFileScreen';

export const screens = { ImportFile: () => ImportFileScreen };
export const forms = {};
