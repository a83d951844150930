import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';

import type { Language } from '../../api/types';
import { showErrorToast } from '../../components/toast';
import { getLocale, i18n, LocaleContext } from '../../i18n';
import { usePlatform } from '../../platform/context';
import { DARK_THEME, LIGHT_THEME, TextScaleContext, ThemeContext } from '../../theme';
import {
  type Preferences,
  PreferencesContext,
  readPreferences,
  resolveLanguage,
  writePreferences,
} from './preferences';

/** Applies the stored language, theme and text size. Renders nothing until they are read. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement | null {
  const platform = usePlatform();
  const { language } = useTranslation(undefined, { i18n }).i18n;
  const systemTheme = useColorScheme();
  const [preferences, setPreferences] = useState<Preferences>();

  const applyPreferences = useCallback(
    (applied: Preferences) => {
      void i18n.changeLanguage(resolveLanguage(platform, applied));
      platform.setColorScheme(applied.theme ?? null);
      setPreferences(applied);
    },
    [platform],
  );

  useEffect(() => {
    void readPreferences(platform).then(applyPreferences);
  }, [platform, applyPreferences]);

  const value = useMemo(
    () =>
      preferences && {
        preferences,
        updatePreferences(changes: Partial<Preferences>): void {
          const updated = { ...preferences, ...changes };
          applyPreferences(updated);
          writePreferences(platform, updated).catch(() =>
            showErrorToast(i18n.t('common.errors.storage_full')),
          );
        },
      },
    [platform, preferences, applyPreferences],
  );

  if (!value) {
    return null;
  }
  const theme = (value.preferences.theme ?? systemTheme) === 'light' ? LIGHT_THEME : DARK_THEME;
  return (
    <PreferencesContext value={value}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <TextScaleContext value={value.preferences.textScale}>
          <LocaleContext value={getLocale(language as Language)}>{children}</LocaleContext>
        </TextScaleContext>
      </ThemeContext>
    </PreferencesContext>
  );
}
