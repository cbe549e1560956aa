import { DeviceEventEmitter } from 'react-native';

import { nativeModules } from '../../test/native/mocks';
import { createNetworkStatus } from './networkStatus';

function emitNetworkStates(...connectionStates: boolean[]) {
  for (const isConnected of connectionStates) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });
  }
}

test('sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('unexpected fetch'));

  await createNetworkStatus().isOffline();

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('is not offline while the phone has a connection', async () => {
  expect(await createNetworkStatus().isOffline()).toBe(false);
});

test('is offline after a change that the OS did not report', async () => {
  const networkStatus = createNetworkStatus();
  await networkStatus.isOffline();
  nativeModules.RNCNetInfo.getCurrentState.mockResolvedValueOnce({
    type: 'none',
    isConnected: false,
  });

  expect(await networkStatus.isOffline()).toBe(true);
});

test('calls the listener once per lost connection', () => {
  const listener = jest.fn();
  createNetworkStatus().onOffline(listener);

  emitNetworkStates(true, false, false, true, false);

  expect(listener).toHaveBeenCalledTimes(2);
});

test('does not call the listener when the phone was already offline', () => {
  const listener = jest.fn();
  createNetworkStatus().onOffline(listener);

  emitNetworkStates(false);

  expect(listener).not.toHaveBeenCalled();
});

test('does not call the listener after it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createNetworkStatus().onOffline(listener);

  unsubscribe();
  emitNetworkStates(true, false);

  expect(listener).not.toHaveBeenCalled();
});
