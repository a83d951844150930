import { createContext } from 'react';

import type { Language } from '../../api/types';
import { LANGUAGES } from '../../i18n';
import { type Migrations, readValue, writeValue } from '../../lib/storedValue';
import { useRequiredContext } from '../../lib/useRequiredContext';
import type { DeviceAdapters } from '../../platform/types';

const PREFERENCES_KEY = 'preferences';
const PREFERENCES_MIGRATIONS: Migrations = [];

/** Choices that belong to this phone and outlast a sign-out. Null follows the system. */
export interface Preferences {
  language: Language | null;
  theme: 'dark' | 'light' | null;
  textScale: number;
  paperSize: 'a4' | 'letter' | null;
  lastCongregationCode: string;
}

const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  theme: null,
  textScale: 1,
  paperSize: null,
  lastCongregationCode: '',
};

export async function readPreferences({ storage }: DeviceAdapters): Promise<Preferences> {
  return {
    ...DEFAULT_PREFERENCES,
    ...(await readValue<Preferences>(storage, PREFERENCES_KEY, PREFERENCES_MIGRATIONS)),
  };
}

export function writePreferences({ storage }: DeviceAdapters, preferences: Preferences): Promise<void> {
  return writeValue(storage, PREFERENCES_KEY, preferences, PREFERENCES_MIGRATIONS);
}

export function resolveLanguage(platform: DeviceAdapters, preferences: Preferences): Language {
  const deviceLanguages = platform.getDeviceSettings().languages as Language[];
  return preferences.language ?? deviceLanguages.find(language => LANGUAGES.includes(language)) ?? 'en';
}

interface PreferencesValue {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

export const PreferencesContext = createContext<PreferencesValue | null>(null);

export function usePreferences(): PreferencesValue {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}
