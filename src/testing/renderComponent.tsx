import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { AppProviders } from '../AppProviders';
import { Screen } from '../components/Screen';
import { NavigationFrame } from '../navigation/NavigationFrame';
import { StackNavigator } from '../navigation/StackNavigator';
import { createFakePlatform } from './fakes';
import { flushUpdates } from './renderScreen';

function OtherScreen() {
  return <Screen title="Other screen" />;
}

/** Shows `Subject` as the first screen of a stack, which also has the route `Other`. */
export async function renderComponent(Subject: () => ReactNode) {
  const navigation = createNavigationContainerRef<ParamListBase>();
  render(
    <AppProviders platform={createFakePlatform()}>
      <NavigationFrame ref={navigation}>
        <StackNavigator screens={{ Subject: () => Subject, Other: () => OtherScreen }} />
      </NavigationFrame>
    </AppProviders>,
  );
  await flushUpdates();
  return { navigation };
}
