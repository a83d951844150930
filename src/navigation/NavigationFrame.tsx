import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { type ReactElement, type ReactNode, type Ref, useMemo } from 'react';

import { ConfirmProvider } from '../components/confirm';
import { OverlayHost } from '../components/Overlay';
import { useTheme } from '../theme';

/** The themed navigation container, with the layer in which sheets open. */
export function NavigationFrame({
  initialState,
  ref,
  children,
}: {
  initialState?: InitialState;
  ref?: Ref<NavigationContainerRef<ParamListBase>>;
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
    <NavigationContainer ref={ref} theme={theme} initialState={initialState}>
      <OverlayHost>
        <ConfirmProvider>{children}</ConfirmProvider>
      </OverlayHost>
    </NavigationContainer>
  );
}
