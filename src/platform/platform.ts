import type { Archiver } from './archiver';
import type { DatabaseDriver } from './databaseDriver';
import type {
  Clipboard,
  Haptics,
  LocaleSource,
  NetworkStatus,
  PhotoLibrary,
  ShareSheet,
} from './device';
import type { FileSystem } from './fileSystem';
import type { HttpTransport } from './httpTransport';
import type { PdfPageViewProps } from './pdfPageView';
import type { DocumentPicker, ImagePicker } from './pickers';
import type { Keystore, SettingsStorage } from './storage';

/** Everything that the app needs from the device. The entry point hands it to `App`. */
export interface Platform {
  database: DatabaseDriver;
  keystore: Keystore;
  fileSystem: FileSystem;
  settingsStorage: SettingsStorage;
  httpTransport: HttpTransport;
  networkStatus: NetworkStatus;
  documentPicker: DocumentPicker;
  imagePicker: ImagePicker;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  archiver: Archiver;
  clipboard: Clipboard;
  haptics: Haptics;
  locale: LocaleSource;
  PdfPageView: React.ComponentType<PdfPageViewProps>;
}
