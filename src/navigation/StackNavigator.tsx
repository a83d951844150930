import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { useReducedMotion } from '../components/useReducedMotion';

const Stack = createNativeStackNavigator();

/** A stack of `screens` that starts on the first. Screens draw their own headings. */
export function StackNavigator({ screens }: { screens: Record<string, ComponentType<never>> }): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
