import { createEmitter } from '../../src/core/emitter';

const STORAGE_KEY = 'deviceState';

/** The simulated phone's own settings, which the panel and the Chromium tests change. */
export interface DeviceState {
  isOffline: boolean;
  isPermissionDenied: boolean;
  languageTags: readonly string[];
  fontScale: number;
}

declare global {
  interface Window {
    updateDeviceState: typeof updateDeviceState;
  }
}

const changes = createEmitter<DeviceState>();
let deviceState = readStoredState();

// The panel and its phone frame share `sessionStorage`, which also outlasts a reload.
addEventListener('storage', reloadState);
window.updateDeviceState = updateDeviceState;

export const subscribeToDeviceState = changes.subscribe;

export function getDeviceState(): DeviceState {
  return deviceState;
}

export function updateDeviceState(values: Partial<DeviceState>): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ ...deviceState, ...values }));
  reloadState();
}

function reloadState(): void {
  deviceState = readStoredState();
  changes.emit(deviceState);
}

function readStoredState(): DeviceState {
  return {
    isOffline: false,
    isPermissionDenied: false,
    languageTags: navigator.languages,
    fontScale: 1,
    ...(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<DeviceState>),
  };
}
