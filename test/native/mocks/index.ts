// Replaces the native half of each device library, so that the library's own JavaScript still runs.
// Import this module before anything from src/native.
import { randomBytes } from 'node:crypto';

import { NativeModules } from 'react-native';

import { fileSystemModule } from './fileSystemModule';
import { keychainModule } from './keychainModule';
import { networkingModule } from './networkingModule';
import { sqliteModule as mockSqliteModule } from './sqliteModule';

export { dataDirectory, directories, writeContainerFile } from './fileSystemModule';
export { mockAndroid } from './mockAndroid';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockSqliteModule },
}));

const eventEmitterMethods = { addListener: jest.fn(), removeListeners: jest.fn() };

const storedItems = new Map<string, string>();

export const nativeModules = {
  Networking: networkingModule,
  ReactNativeFs: fileSystemModule,
  RNKeychainManager: keychainModule,
  RNAsyncStorage: {
    legacy_multiGet: async (keys: string[]) => keys.map(key => [key, storedItems.get(key) ?? null]),
    legacy_multiSet: async (items: [string, string][]) =>
      items.forEach(([key, value]) => storedItems.set(key, value)),
    legacy_clear: async () => storedItems.clear(),
  },
  RNCNetInfo: {
    ...eventEmitterMethods,
    configure: jest.fn(),
    getCurrentState: jest.fn(async () => ({ type: 'wifi', isConnected: true })),
  },
  RNZipArchive: {
    ...eventEmitterMethods,
    zipFiles: jest.fn(),
    zipFilesWithPassword: jest.fn(),
    unzip: jest.fn(),
    unzipWithPassword: jest.fn(),
    listContents: jest.fn(),
    isPasswordProtected: jest.fn(async () => false),
    cancel: jest.fn(async () => {}),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async (_options: { url?: string; urls?: string[] }) => ({ success: true })),
  },
  RNDocumentPicker: {
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
    saveDocument: jest.fn(),
    writeDocuments: jest.fn(),
  },
  ImagePicker: { launchImageLibrary: jest.fn(), launchCamera: jest.fn() },
  RNPermissions: { request: jest.fn(async (_permission: string) => 'granted') },
  RNCCameraRoll: { ...eventEmitterMethods, saveToCameraRoll: jest.fn() },
  RNCCameraRollPermission: { ...eventEmitterMethods, requestReadWritePermission: jest.fn() },
  RNCClipboard: { ...eventEmitterMethods, getString: jest.fn(), setString: jest.fn() },
  RNHapticFeedback: { trigger: jest.fn() },
  RNLocalize: { getLocales: () => [{ languageCode: 'en', countryCode: 'GB' }] },
  RNGetRandomValues: { getRandomBase64: (size: number) => randomBytes(size).toString('base64') },
  NativePdfUtil: {},
};

Object.assign(NativeModules, nativeModules);

beforeEach(() => jest.clearAllMocks());
