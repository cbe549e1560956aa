import './installXmlHttpRequest';

import { createServices, type Services } from '../../src/services';
import { createNodePlatform } from './createNodePlatform';
import { createNodeStorage } from './createNodeStorage';

export type Seed<Seeded> = (services: Services) => Promise<Seeded>;

/** Launches the app's services on `installDirectory`, runs `seed`, and kills them again. */
export async function seedInstall<Seeded>(
  installDirectory: string,
  seed: Seed<Seeded>
): Promise<Seeded> {
  const killController = new AbortController();
  try {
    const storage = createNodeStorage(installDirectory, killController.signal);
    return await seed(await createServices(createNodePlatform(storage)));
  } finally {
    killController.abort();
  }
}
