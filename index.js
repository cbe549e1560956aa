// These install `crypto.getRandomValues` and a standard `URL`, so they load before the app.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/native';

const platform = createNativePlatform();

function Root() {
  return createElement(App, { platform });
}

AppRegistry.registerComponent(appName, () => Root);
