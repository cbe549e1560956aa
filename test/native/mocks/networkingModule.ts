import { request as createRequest, type ClientRequest } from 'node:http';

import { DeviceEventEmitter } from 'react-native';

interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string };
  incrementalUpdates: boolean;
}

const requests: ClientRequest[] = [];

function sendRequest(nativeRequest: NativeRequest, onCreated: (requestId: number) => void) {
  const { method, url, headers, data, incrementalUpdates } = nativeRequest;
  if (!url.startsWith('http://127.0.0.1:')) throw new Error(`url is ${url}, expected loopback`);
  const request = createRequest(url, { method, headers, agent: false });
  const requestId = requests.push(request);
  const emitEvent = (name: string, ...values: unknown[]) =>
    DeviceEventEmitter.emit(name, [requestId, ...values]);
  const emitCompletion = (error?: Error) =>
    emitEvent('didCompleteNetworkResponse', error?.message ?? null, false);

  request.on('error', emitCompletion);
  request.on('response', response => {
    let body = '';
    emitEvent('didReceiveNetworkResponse', response.statusCode, response.headers, url);
    response.setEncoding('utf8');
    response.on('error', emitCompletion);
    response.on('data', (text: string) => {
      body += text;
      if (incrementalUpdates) emitEvent('didReceiveNetworkIncrementalData', text, body.length, -1);
    });
    response.on('end', () => {
      if (!incrementalUpdates) emitEvent('didReceiveNetworkData', body);
      emitCompletion();
    });
  });
  request.end(data.string);
  onCreated(requestId);
}

/** The iOS module under React Native's XMLHttpRequest, for text responses. Ids start at 1. */
export const networkingModule = {
  sendRequest: jest.fn(sendRequest),
  abortRequest: (requestId: number) => requests[requestId - 1]?.destroy(),
};
