import { join } from 'node:path';

import type { WebSocket } from 'ws';

import { createNodeStorage } from '../node/createNodeStorage';
import { serveStorage } from './serveStorage';

/** Each browser profile has one install of the app, which runs in at most one page. */
export interface Installs {
  getDirectory: (installId: string) => string;
  /** Runs the install in the page of `socket` until that closes. */
  launchInstall: (installId: string, socket: WebSocket) => void;
  killInstall: (installId: string) => void;
}

export function isInstallId(text: string): boolean {
  return /^[\w-]+$/.test(text);
}

export function createInstalls(rootDirectory: string): Installs {
  const killControllers = new Map<string, AbortController>();
  const killInstall = (installId: string) => killControllers.get(installId)?.abort();

  function getDirectory(installId: string): string {
    if (!isInstallId(installId)) {
      throw new Error(`installId is "${installId}", expected letters, digits and hyphens`);
    }
    return join(rootDirectory, installId);
  }

  function launchInstall(installId: string, socket: WebSocket): void {
    killInstall(installId);
    const killController = new AbortController();
    killControllers.set(installId, killController);
    killController.signal.addEventListener('abort', () => socket.close());
    socket.on('close', () => killController.abort());
    serveStorage(socket, createNodeStorage(getDirectory(installId), killController.signal));
  }

  return { getDirectory, launchInstall, killInstall };
}
