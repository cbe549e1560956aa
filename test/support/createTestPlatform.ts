import { createNodePlatform } from '../../dev/node/createNodePlatform';
import { createScriptedDevice, type ScriptedDevice } from '../../dev/node/scriptedDevice';
import type { Platform } from '../../src/platform';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { createTestStorage, type TestStorage } from './createTestStorage';
import { createTestNetwork, type TestNetwork } from './testNetwork';

/** What outlasts a launch of the app. */
interface TestPhone {
  installDirectory: string;
  device: ScriptedDevice;
  network: TestNetwork;
}

export type TestPlatform = Platform & TestStorage & TestPhone;

/** Creates a fresh install, which is deleted after the test. */
export function createTestPlatform(): TestPlatform {
  return launchPlatform({
    installDirectory: createTemporaryDirectory(),
    device: createScriptedDevice(),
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
    ...createNodePlatform(storage, device),
    httpTransport: network.createTransport(storage.killSignal),
    networkStatus: network.networkStatus,
    installDirectory,
    device,
    network,
  };
}
