import { rm } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Duplex } from 'node:stream';

import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { WebSocketServer } from 'ws';

import { getErrorMessage } from '../../src/core';
import { endpoints } from '../endpoints';
import { listCredentials, type FakeServers } from '../fakeServers';
import { loadSampleData } from '../loadSampleData';
import { getDataDirectory } from '../node/createNodeStorage';
import { resolveDataPath } from '../node/resolveDataPath';
import { seedInstall } from '../node/seedInstall';
import { proxyRequest } from './httpProxy';
import { createInstalls, isInstallId } from './installs';
import { isOwnPageRequest } from './isOwnPageRequest';
import { transferFile } from './transferFile';

export interface EndpointOptions {
  /** Holds one directory per install. */
  dataDirectory: string;
  fakeServers: FakeServers;
  /** Replaces the URL of a proxied request, or throws to refuse it. */
  resolveUpstreamUrl?: (url: string) => string;
}

/** Adds `endpoints` to a Vite server. */
export function createEndpointsPlugin(options: EndpointOptions): Plugin {
  const { dataDirectory, fakeServers, resolveUpstreamUrl = url => url } = options;
  const installs = createInstalls(dataDirectory);
  const socketServer = new WebSocketServer({ noServer: true, maxPayload: 0 });

  async function answerRequest(request: IncomingMessage, response: ServerResponse) {
    const { endpoint, installId, path } = parseRequestUrl(request);
    switch (endpoint) {
      case endpoints.httpProxy:
        return proxyRequest(request, response, resolveUpstreamUrl);
      case endpoints.file: {
        const directory = getDataDirectory(installs.getDirectory(installId));
        return transferFile(request, response, resolveDataPath(directory, path));
      }
      case endpoints.credentials:
        return response.end(JSON.stringify(listCredentials(fakeServers)));
      case endpoints.sampleData:
        installs.killInstall(installId);
        await seedInstall(installs.getDirectory(installId), services =>
          loadSampleData(services, fakeServers)
        );
        return response.end();
      case endpoints.reset:
        installs.killInstall(installId);
        await rm(installs.getDirectory(installId), { recursive: true, force: true });
        return response.end();
      default:
        return response.writeHead(404).end();
    }
  }

  function handleRequest(request: IncomingMessage, response: ServerResponse, next: () => void) {
    if (!Object.values(endpoints).includes(parseRequestUrl(request).endpoint)) {
      next();
    } else if (!isOwnPageRequest(request.headers)) {
      response.writeHead(403).end();
    } else {
      answerRequest(request, response).catch((error: unknown) => {
        response.statusCode = 500;
        response.end(getErrorMessage(error));
      });
    }
  }

  function handleUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer) {
    const { endpoint, installId } = parseRequestUrl(request);
    if (endpoint !== endpoints.storageSocket) return;
    if (!isOwnPageRequest(request.headers) || !isInstallId(installId)) {
      stream.end('HTTP/1.1 403 Forbidden\r\n\r\n');
      return;
    }
    socketServer.handleUpgrade(request, stream, head, socket =>
      installs.launchInstall(installId, socket)
    );
  }

  function addEndpoints({ middlewares, httpServer }: ViteDevServer | PreviewServer) {
    middlewares.use(handleRequest);
    httpServer?.on('upgrade', handleUpgrade);
  }

  return { name: 'endpoints', configureServer: addEndpoints, configurePreviewServer: addEndpoints };
}

function parseRequestUrl({ url = '' }: IncomingMessage) {
  const [endpoint = '', query] = url.split('?');
  const { installId = '', path = '' } = Object.fromEntries(new URLSearchParams(query));
  return { endpoint, installId, path };
}
