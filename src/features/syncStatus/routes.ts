import { UnsentEditsScreen } from './UnsentEditsScreen';

export const screens = { UnsentEdits: () => UnsentEditsScreen };
export const forms = {};
