import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { useReducedMotion } from '../components/motion';
import type { ScreenGateProps } from './CacheGate';
import { ScreenErrorBoundary } from './errorBoundaries';

const Stack = createNativeStackNavigator();

/** Metro inlines each import at its use, so a getter loads a screen's module when the screen opens. */
type ScreenGetters = Record<string, () => ComponentType<never>>;

interface StackNavigatorProps {
  screens: ScreenGetters;
  /** Wraps each screen. */
  Gate?: ComponentType<ScreenGateProps>;
}

/** A stack of `screens` that starts on the first. Screens draw their own headings. */
export function StackNavigator({ screens, Gate }: StackNavigatorProps): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator
      // From iOS 26 on, a swipe anywhere would go back, and compete with panning a map or dragging a corner.
      screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
      screenLayout={({ route, children }) => (
        <ScreenErrorBoundary>
          {Gate ? <Gate screenName={route.name}>{children}</Gate> : children}
        </ScreenErrorBoundary>
      )}
    >
      {Object.entries(screens).map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
