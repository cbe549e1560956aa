import { AppError } from '../../src/core';
import type {
  DeviceLocale,
  FileSystem,
  HapticFeedback,
  PickedFile,
  Platform,
} from '../../src/platform';

export interface TestFile {
  name: string;
  /** A string is stored as UTF-8. */
  contents: string | Uint8Array;
  /** The size that the picker reports. Defaults to the size of `contents`. */
  byteCount?: number | null;
}

/** Also a `TestFile`, so that an exported file can be picked again. */
export interface SharedTestFile {
  name: string;
  mimeType: string;
  contents: Buffer;
}

/** The phone outside the app. A test assigns what the user does, and reads what the app did. */
export interface TestDevice {
  /** What the user chooses in the next document or image picker. Empty means that they cancel. */
  filesToPick: TestFile[];
  /** Makes the image picker and saving to Photos reject with `permission_denied`. */
  isPermissionDenied: boolean;
  isShareSheetDismissed: boolean;
  clipboardText: string;
  locales: DeviceLocale[];
  savedImages: Uint8Array[];
  sharedFiles: SharedTestFile[];
  playedHaptics: HapticFeedback[];
}

type DeviceAdapters = Pick<
  Platform,
  | 'documentPicker'
  | 'imagePicker'
  | 'photoLibrary'
  | 'shareSheet'
  | 'clipboard'
  | 'haptics'
  | 'locale'
>;

export function createTestDevice(): TestDevice {
  return {
    filesToPick: [],
    isPermissionDenied: false,
    isShareSheetDismissed: false,
    clipboardText: '',
    locales: [{ languageCode: 'en', countryCode: 'GB' }],
    savedImages: [],
    sharedFiles: [],
    playedHaptics: [],
  };
}

export function createPickedFile(fileSystem: FileSystem, file: TestFile): PickedFile {
  const bytes = Buffer.from(file.contents);
  const { name, byteCount = bytes.length } = file;
  return { name, byteCount, copyTo: path => fileSystem.writeBytes(path, bytes) };
}

export function createDeviceAdapters(device: TestDevice, fileSystem: FileSystem): DeviceAdapters {
  function throwIfPermissionDenied() {
    if (device.isPermissionDenied) {
      throw new AppError('permission_denied', 'device.isPermissionDenied is true');
    }
  }

  function takePickedFiles(maxCount: number): PickedFile[] {
    const files = device.filesToPick.slice(0, maxCount);
    device.filesToPick = [];
    return files.map(file => createPickedFile(fileSystem, file));
  }

  return {
    documentPicker: {
      pickFiles: async ({ allowsMultiple }) => takePickedFiles(allowsMultiple ? Infinity : 1),
    },
    imagePicker: {
      async pickImages({ maxCount }) {
        throwIfPermissionDenied();
        return takePickedFiles(maxCount);
      },
    },
    photoLibrary: {
      async saveImage(path) {
        throwIfPermissionDenied();
        device.savedImages.push(await fileSystem.readBytes(path));
      },
    },
    shareSheet: {
      async shareFiles(files) {
        if (device.isShareSheetDismissed) return 'dismissed';
        for (const { path, fileName, mimeType } of files) {
          const contents = Buffer.from(await fileSystem.readBytes(path));
          device.sharedFiles.push({ name: fileName, mimeType, contents });
        }
        return 'shared';
      },
    },
    clipboard: {
      getText: async () => device.clipboardText,
      setText(text) {
        device.clipboardText = text;
      },
    },
    haptics: { playFeedback: feedback => device.playedHaptics.push(feedback) },
    locale: { getLocales: () => device.locales },
  };
}
