import { AppError } from '../../src/core';
import type {
  DeviceLocale,
  FileSystem,
  HapticFeedback,
  PickedFile,
  Platform,
} from '../../src/platform';

export interface ScriptedFile {
  name: string;
  /** A string is stored as UTF-8. */
  contents: string | Uint8Array;
  /** The size that the picker reports. Defaults to the size of `contents`. */
  byteCount?: number | null;
}

/** Also a `ScriptedFile`, so that an exported file can be picked again. */
interface SharedFileCopy {
  name: string;
  mimeType: string;
  contents: Buffer;
}

/** The phone outside the app. A test assigns what the user does, and reads what the app did. */
export interface ScriptedDevice {
  /** What the user chooses in the next document or image picker. Empty means that they cancel. */
  filesToPick: ScriptedFile[];
  /** Makes the image picker and saving to Photos reject with `permission_denied`. */
  isPermissionDenied: boolean;
  isShareSheetDismissed: boolean;
  clipboardText: string;
  locales: DeviceLocale[];
  savedImages: Uint8Array[];
  sharedFiles: SharedFileCopy[];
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

export function createScriptedDevice(): ScriptedDevice {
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

export function createPickedFile(fileSystem: FileSystem, file: ScriptedFile): PickedFile {
  const bytes = Buffer.from(file.contents);
  const { name, byteCount = bytes.length } = file;
  return { name, byteCount, copyTo: path => fileSystem.writeBytes(path, bytes) };
}

export function createDeviceAdapters(
  device: ScriptedDevice,
  fileSystem: FileSystem
): DeviceAdapters {
  function requestPermission(): Promise<void> {
    return device.isPermissionDenied
      ? Promise.reject(new AppError('permission_denied', 'device.isPermissionDenied is true'))
      : Promise.resolve();
  }

  function takePickedFiles(maxCount: number): PickedFile[] {
    const files = device.filesToPick.slice(0, maxCount);
    device.filesToPick = [];
    return files.map(file => createPickedFile(fileSystem, file));
  }

  return {
    documentPicker: {
      pickFiles: ({ allowsMultiple }) =>
        Promise.resolve(takePickedFiles(allowsMultiple ? Infinity : 1)),
    },
    imagePicker: {
      async pickImages({ maxCount }) {
        await requestPermission();
        return takePickedFiles(maxCount);
      },
    },
    photoLibrary: {
      async saveImage(path) {
        await requestPermission();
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
      saveFile(file) {
        return this.shareFiles([file]);
      },
    },
    clipboard: {
      getText: () => Promise.resolve(device.clipboardText),
      setText(text) {
        device.clipboardText = text;
      },
    },
    haptics: { playFeedback: feedback => device.playedHaptics.push(feedback) },
    locale: { getLocales: () => device.locales },
  };
}
