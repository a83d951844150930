// Hermes has no `crypto.getRandomValues`, which `uuid` needs.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { deliverInBackground } from './src/features/notifications/backgroundDelivery';
import { nativePlatform } from './src/platform/native';
import { registerBackgroundFetch } from './src/platform/native/backgroundFetch';
import { registerTapHandlers } from './src/platform/native/pushTaps';

function Root() {
  return <App platform={nativePlatform} />;
}

// The system can start the app for either of these without mounting a component.
registerBackgroundFetch(() => deliverInBackground(nativePlatform));
registerTapHandlers();

AppRegistry.registerComponent(appName, () => Root);
