// Hermes has no `crypto.getRandomValues`, which `uuid` needs.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { nativePlatform } from './src/platform/native';

function Root() {
  return <App platform={nativePlatform} />;
}

AppRegistry.registerComponent(appName, () => Root);
