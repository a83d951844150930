import { AboutScreen } from './AboutScreen';
import { SettingsScreen } from './SettingsScreen';

export const screens = { Settings: () => SettingsScreen, About: () => AboutScreen };
export const forms = {};
