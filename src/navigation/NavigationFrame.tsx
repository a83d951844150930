import { DarkTheme, DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { ConfirmProvider } from '../components/confirm';
import { OverlayHost } from '../components/Overlay';
import { useTheme } from '../theme';

/** The themed navigation container, with the layer in which sheets open. */
export function NavigationFrame({
  initialState,
  children,
}: {
  initialState?: InitialState;
  children: ReactNode;
}): ReactElement {
  const { isDark, colors } = useTheme();
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    const { background, border, text, primaryText } = colors;
    return {
      ...base,
      colors: { ...base.colors, background, card: background, border, text, primary: primaryText },
    };
  }, [isDark, colors]);

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <OverlayHost>
        <ConfirmProvider>{children}</ConfirmProvider>
      </OverlayHost>
    </NavigationContainer>
  );
}
