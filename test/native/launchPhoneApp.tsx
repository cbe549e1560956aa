import './mocks';
import './installPhoneGlobals';

import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { phoneInsets, phoneSize } from '../../dev/phoneMetrics';

/**
 * Runs index.js on a fresh install and renders the component that it registers. Import this module
 * first, and call it once per test file, because index.js runs only once.
 */
export function launchPhoneApp(): void {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index.js');
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  const Root = getRootComponent();

  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(
    <SafeAreaProvider initialMetrics={{ frame: { x: 0, y: 0, ...phoneSize }, insets: phoneInsets }}>
      <Root />
    </SafeAreaProvider>
  );
}
