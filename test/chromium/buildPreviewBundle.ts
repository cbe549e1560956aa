import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createViteConfig, importVite, type BundleMode } from '../../dev/server/viteConfig';

/**
 * Bundles the preview into a directory that is deleted when the process exits. A bundle loads in a
 * fraction of the time that the dev server's separate modules take.
 */
export async function buildPreviewBundle(mode: BundleMode): Promise<string> {
  const bundleDirectory = mkdtempSync(join(tmpdir(), 'keyfold-bundle-'));
  process.once('exit', () => rmSync(bundleDirectory, { recursive: true }));
  const { build, mergeConfig } = await importVite();
  await build(
    mergeConfig(createViteConfig(mode), { logLevel: 'error', build: { outDir: bundleDirectory } })
  );
  return bundleDirectory;
}
