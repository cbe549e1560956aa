import { Platform } from 'react-native';

import { registerCleanup } from '../../support/cleanup';

/** Jest runs as iOS. This makes `Platform` report Android for the current test. */
export function mockAndroid(apiLevel: number): void {
  const replacedOs = jest.replaceProperty(Platform, 'OS', 'android');
  const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  registerCleanup(() => {
    replacedOs.restore();
    versionSpy.mockRestore();
  });
}
