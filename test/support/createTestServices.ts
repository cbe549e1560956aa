import { createServices, type Services } from '../../src/services';
import { createTestPlatform, type TestPlatform } from './createTestPlatform';

export type TestServices = Services & { platform: TestPlatform };

/** To relaunch, pass `relaunchPlatform(services.platform)`. */
export async function createTestServices(platform = createTestPlatform()): Promise<TestServices> {
  return { ...(await createServices(platform)), platform };
}
