import { act, render, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';

import { phoneInsets, phoneSize } from '../dev/phoneMetrics';
import { App } from '../src/App';
import * as servicesModule from '../src/services';
import { registerCleanup } from './support/cleanup';
import {
  createTestPlatform,
  relaunchPlatform,
  type TestPlatform,
} from './support/createTestPlatform';
import { createTestServices, type TestServices } from './support/createTestServices';

const phoneMetrics: Metrics = { frame: { x: 0, y: 0, ...phoneSize }, insets: phoneInsets };

interface RenderAppOptions<Seeded> {
  /** Defaults to a fresh install. */
  platform?: TestPlatform;
  /** Writes data in an earlier launch of the same install. */
  seed?: (services: TestServices) => Promise<Seeded>;
}

export interface RenderedApp {
  user: ReturnType<typeof userEvent.setup>;
  platform: TestPlatform;
  /** The running app's own services. Reading it throws when the launch has failed. */
  services: servicesModule.Services;
  /** Kills the app, which can write nothing more, and launches it again on the same data. */
  relaunch: () => Promise<RenderedApp>;
}

/** Launches the whole app. Its screens load their data afterwards, so start with a `findBy` query. */
export async function renderApp<Seeded = undefined>({
  platform = createTestPlatform(),
  seed,
}: RenderAppOptions<Seeded> = {}): Promise<RenderedApp & { seeded: Seeded }> {
  const seeded = (await seed?.(await createTestServices(platform))) as Seeded;
  const app = await launchApp(seed ? relaunchPlatform(platform) : platform);
  return Object.assign(app, { seeded });
}

async function launchApp(platform: TestPlatform): Promise<RenderedApp> {
  // Real SQLite and HTTP update the app at any time, outside any `act` scope.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const createServices = jest.spyOn(servicesModule, 'createServices');
  const { unmount } = render(
    <SafeAreaProvider initialMetrics={phoneMetrics}>
      <App platform={platform} />
    </SafeAreaProvider>
  );
  const killApp = () => {
    platform.killProcess();
    unmount();
  };
  registerCleanup(killApp);

  const [launch] = await act(() => Promise.allSettled([createServices.mock.results[0]?.value]));
  createServices.mockRestore();

  return {
    user: userEvent.setup(),
    platform,
    get services() {
      if (launch.status === 'rejected') throw launch.reason;
      return launch.value;
    },
    relaunch() {
      killApp();
      return launchApp(relaunchPlatform(platform));
    },
  };
}
