import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { useReducedMotion } from '../components/motion';
import { ScreenErrorBoundary } from './errorBoundaries';

const Stack = createNativeStackNavigator();

function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

/** Metro inlines each import at its use, so a getter loads a screen's module when the screen opens. */
type ScreenGetters = Record<string, () => ComponentType<never>>;

/** A stack of `screens` that starts on the first. Screens draw their own headings. */
export function StackNavigator({ screens }: { screens: ScreenGetters }): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator
      // From iOS 26 on, a swipe anywhere would go back, and compete with panning a map or dragging a corner.
      screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
      screenLayout={renderScreenLayout}
    >
      {Object.entries(screens).map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
