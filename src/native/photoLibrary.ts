import {
  CameraRoll,
  iosRequestReadWriteGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';

import { AppError } from '../core';
import type { PhotoLibrary } from '../platform';
import { fileSystem } from './fileSystem';
import { runWriteOperation } from './storageErrors';

/** From Android 10, an app adds to the media store without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

export const photoLibrary: PhotoLibrary = {
  async saveImage(path) {
    if (!(await requestSavePermission())) {
      throw new AppError('permission_denied', 'access to the photo library was denied');
    }
    await runWriteOperation(() =>
      CameraRoll.saveAsset(fileSystem.getFileUri(path), { type: 'photo' })
    );
  },
};

async function requestSavePermission(): Promise<boolean> {
  if (Platform.OS === 'android') {
    if (Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
    const result = await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE');
    return result === 'granted';
  }
  // The library reads the saved asset back, so with add-only access a successful save rejects.
  const status = await iosRequestReadWriteGalleryPermission();
  return status === 'granted' || status === 'limited';
}
