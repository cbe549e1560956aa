import { Platform as ReactNativePlatform } from 'react-native';
import { getLocales } from 'react-native-localize';

import { createXhrTransport } from '../http';
import type { Platform } from '../platform';
import { archiver } from './archiver';
import { clipboard } from './clipboard';
import { databaseDriver } from './databaseDriver';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { keystore } from './keystore';
import { createNetworkStatus } from './networkStatus';
import { PdfPageView } from './PdfPageView';
import { photoLibrary } from './photoLibrary';
import { settingsStorage } from './settingsStorage';
import { shareSheet } from './shareSheet';

/**
 * src/http applies its own timeouts, so the OS must not end a request first. Android limits the
 * whole call, and 0 turns that off. iOS limits idle time, where 0 may mean its default of 60 s.
 */
const NATIVE_TIMEOUT_MS = ReactNativePlatform.OS === 'ios' ? 3_600_000 : 0;

export function createNativePlatform(): Platform {
  return {
    database: databaseDriver,
    keystore,
    fileSystem,
    settingsStorage,
    httpTransport: createXhrTransport({ nativeTimeoutMs: NATIVE_TIMEOUT_MS }),
    networkStatus: createNetworkStatus(),
    documentPicker,
    imagePicker,
    photoLibrary,
    shareSheet,
    archiver,
    clipboard,
    haptics,
    locale: { getLocales },
    PdfPageView,
  };
}
