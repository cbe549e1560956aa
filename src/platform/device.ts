export interface NetworkStatus {
  /** Explains a failed request. It never blocks one, because a local runner can be reachable. */
  isOffline: () => Promise<boolean>;
  /** Calls `listener` whenever the phone loses its last network connection. */
  onOffline: (listener: () => void) => () => void;
}

export interface PhotoLibrary {
  /** Rejects with `permission_denied`. */
  saveImage: (path: string) => Promise<void>;
}

export interface SharedFile {
  path: string;
  /** The name that the receiving app sees. It must not contain a path separator. */
  fileName: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Shares copies of `files`, so the caller may delete them once this resolves. */
  shareFiles: (files: SharedFile[]) => Promise<'shared' | 'dismissed'>;
  /** Lets the user store a copy of `file`. Unlike `shareFiles`, its result is reliable on Android. */
  saveFile: (file: SharedFile) => Promise<'shared' | 'dismissed'>;
}

export interface Clipboard {
  getText: () => Promise<string>;
  setText: (text: string) => void;
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface Haptics {
  playFeedback: (feedback: HapticFeedback) => void;
}

export interface DeviceLocale {
  languageCode: string;
  scriptCode?: string;
  countryCode?: string;
}

export interface LocaleSource {
  /** Returns the user's locales, most preferred first. */
  getLocales: () => DeviceLocale[];
}
