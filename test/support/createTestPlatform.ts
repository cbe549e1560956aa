import { createElement } from 'react';

import type { PdfPageViewProps, Platform } from '../../src/platform';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { createTestStorage, type TestStorage } from './createTestStorage';
import { createDeviceAdapters, createTestDevice, type TestDevice } from './testDevice';
import { createTestNetwork, type TestNetwork } from './testNetwork';

/** What outlasts a launch of the app. */
interface TestPhone {
  installDirectory: string;
  device: TestDevice;
  network: TestNetwork;
}

export type TestPlatform = Platform & TestStorage & TestPhone;

/** Creates a fresh install, which is deleted after the test. */
export function createTestPlatform(): TestPlatform {
  return launchPlatform({
    installDirectory: createTemporaryDirectory(),
    device: createTestDevice(),
    network: createTestNetwork(),
  });
}

/** Kills the process of `platform`, and returns the platform of the same install's next launch. */
export function relaunchPlatform(platform: TestPlatform): TestPlatform {
  platform.killProcess();
  return launchPlatform(platform);
}

function launchPlatform({ installDirectory, device, network }: TestPhone): TestPlatform {
  const storage = createTestStorage(installDirectory);
  return {
    ...storage,
    ...createDeviceAdapters(device, storage.fileSystem),
    httpTransport: network.createTransport(storage.killSignal),
    networkStatus: network.status,
    PdfPageView,
    installDirectory,
    device,
    network,
  };
}

/** Renders a host element by name, so that logic tests do not import React Native. */
function PdfPageView(props: PdfPageViewProps) {
  return createElement('View', { ...props, testID: 'pdf-page' });
}
