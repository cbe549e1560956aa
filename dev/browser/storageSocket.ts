import { AppError, throwIfCancelled } from '../../src/core';
import type { ArchiveOptions } from '../../src/platform';
import { endpoints } from '../endpoints';
import {
  decodeMessage,
  encodeMessage,
  type PageMessage,
  type ServerMessage,
  type StorageCall,
} from '../storageProtocol';
import { getInstallUrl } from './install';
import type { SocketEvent } from './storageSocketWorker';
import StorageSocketWorker from './storageSocketWorker?sharedworker';

type RemoteCall = Pick<StorageCall, 'part' | 'method' | 'parameters'> &
  Pick<ArchiveOptions, 'signal' | 'onProgress'>;

export type SendCall = (call: RemoteCall) => Promise<unknown>;

/** Connects to the install. After `onClose`, no call settles, as in a killed process. */
export async function openStorageSocket(onClose: () => void): Promise<SendCall> {
  // The unique name gives this page its own worker, which ends together with the page.
  const { port } = new StorageSocketWorker({ name: crypto.randomUUID() });
  const messageHandlers = new Map<number, (message: ServerMessage) => void>();
  const sendMessage = (message: PageMessage) => port.postMessage(encodeMessage(message));
  let nextCallId = 0;

  await new Promise<void>(resolve => {
    port.onmessage = ({ data: event }: MessageEvent<SocketEvent>) => {
      if (event.type === 'open') resolve();
      if (event.type === 'close') onClose();
      if (event.type === 'message') {
        const message = decodeMessage<ServerMessage>(event.data);
        messageHandlers.get(message.callId)?.(message);
      }
    };
    port.postMessage(getInstallUrl(endpoints.storageSocket).replace(/^http/, 'ws'));
  });

  return async ({ signal, onProgress, ...call }) => {
    throwIfCancelled(signal);
    const callId = nextCallId++;
    const sendAbort = () => sendMessage({ type: 'abort', callId });
    signal?.addEventListener('abort', sendAbort);
    try {
      return await new Promise((resolve, reject) => {
        messageHandlers.set(callId, message => {
          if (message.type === 'progress') onProgress?.(message.fraction);
          else if (message.type === 'result') resolve(message.value);
          else reject(new AppError(message.error.code, message.error.detail));
        });
        sendMessage({ type: 'call', callId, ...call });
      });
    } finally {
      messageHandlers.delete(callId);
      signal?.removeEventListener('abort', sendAbort);
    }
  };
}
