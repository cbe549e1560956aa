import './node/installXmlHttpRequest';

import { resolve } from 'node:path';

import { listCredentials, startFakeServers } from './fakeServers';
import { startPreviewServer } from './server/startPreviewServer';

/** Makes the fake provider stream at about the speed of a hosted model. */
const CHUNK_DELAY_MS = 20;

async function startPreview() {
  const port = Number(process.env.PORT ?? 5173);
  // Fixed ports keep the URLs that an install has saved valid after a restart.
  const fakeServers = await startFakeServers(
    port === 0 ? {} : { providerPort: port + 100, toolServerPort: port + 200 }
  );
  fakeServers.providerServer.settings.chunkDelayMs = CHUNK_DELAY_MS;
  const dataDirectory = resolve(process.env.DEV_DATA_DIRECTORY ?? '.dev-data');
  const { url } = await startPreviewServer({ port, dataDirectory, fakeServers });

  console.log(`\nKeyfold preview: ${url}`);
  for (const { title, hint, values } of listCredentials(fakeServers)) {
    console.log(`\n${title} (${hint})`);
    for (const [label, value] of Object.entries(values)) {
      console.log(`  ${label.padEnd(15)}${value}`);
    }
  }
}

void startPreview();
