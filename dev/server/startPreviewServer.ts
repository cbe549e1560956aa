import type { AddressInfo } from 'node:net';

import type { InlineConfig } from 'vite';

import { createEndpointsPlugin, type EndpointOptions } from './endpointsPlugin';
import { createViteConfig, importVite } from './viteConfig';

const HOST = '127.0.0.1';

export interface PreviewServerOptions extends EndpointOptions {
  /** 0 selects a free port. */
  port: number;
  /** Serves a Vite build instead of the source files. */
  bundleDirectory?: string;
}

export interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

export async function startPreviewServer(options: PreviewServerOptions): Promise<PreviewServer> {
  const { port, bundleDirectory } = options;
  const { createServer, mergeConfig, preview } = await importVite();
  const address = { host: HOST, port, strictPort: true };
  const config = mergeConfig(createViteConfig('development'), {
    plugins: [createEndpointsPlugin(options)],
    server: address,
    preview: address,
    build: { outDir: bundleDirectory },
  } satisfies InlineConfig);

  const server = bundleDirectory
    ? await preview(config)
    : await createServer(config).then(devServer => devServer.listen());
  const boundAddress = server.httpServer?.address() as AddressInfo;
  return { url: `http://${HOST}:${boundAddress.port}`, close: () => server.close() };
}
