import { weakMapMemoize } from '@reduxjs/toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './tokens';

export * from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };
export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };

export const ThemeContext = createContext(DARK_THEME);

/** The text size chosen in Settings, which multiplies the system's font scale. */
export const TextScaleContext = createContext(1);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** True when text is so large that side-by-side layouts should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale * useContext(TextScaleContext) >= 1.4;
}

/** True on the smallest phones, which are less than 360 points wide. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < 360;
}

/** Returns a hook that gives the style sheet for the current theme, and builds it on first use. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = weakMapMemoize((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
