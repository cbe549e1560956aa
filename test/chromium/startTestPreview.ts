import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { INSTALL_ID_KEY } from '../../dev/endpoints';
import type { FakeServers } from '../../dev/fakeServers';
import { seedInstall, type Seed } from '../../dev/node/seedInstall';
import { startPreviewServer } from '../../dev/server/startPreviewServer';
import { createLoopbackOrigins, type LoopbackOrigins } from '../support/loopbackOrigins';

const INSTALL_ID = 'test';

export interface TestPreview extends Pick<LoopbackOrigins, 'mapOrigin'> {
  /** Writes to the install before a page opens it. */
  seedData: <Seeded>(seed: Seed<Seeded>) => Promise<Seeded>;
  openInPage: (page: Page, options: { hasSystemBars: boolean }) => Promise<void>;
  close: () => Promise<void>;
}

/** Serves a fresh install on a free port. Its requests reach only loopback servers. */
export async function startTestPreview(
  bundleDirectory: string | undefined,
  fakeServers: FakeServers
): Promise<TestPreview> {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'keyfold-preview-'));
  const { mapOrigin, resolveUrl } = createLoopbackOrigins();
  const server = await startPreviewServer({
    port: 0,
    bundleDirectory,
    dataDirectory,
    fakeServers,
    resolveUpstreamUrl: resolveUrl,
  });

  return {
    mapOrigin,
    seedData: seed => seedInstall(join(dataDirectory, INSTALL_ID), seed),
    async openInPage(page, { hasSystemBars }) {
      await page.addInitScript(`localStorage.setItem('${INSTALL_ID_KEY}', '${INSTALL_ID}')`);
      await page.goto(hasSystemBars ? `${server.url}/?systemBars` : server.url);
    },
    async close() {
      await server.close();
      await rm(dataDirectory, { recursive: true, maxRetries: 3 });
    },
  };
}
