import { moveFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { AppError } from '../core';
import type { ImagePicker, PickedFile } from '../platform';
import { prepareDestination } from './fileSystem';
import { fromFileUri } from './fileUri';
import { runWriteOperation } from './storageErrors';

export const imagePicker: ImagePicker = {
  async pickImages({ source, maxCount, maxDimension }) {
    if (source === 'camera') await requireCameraAccess();

    // Together these make the library re-encode a photo, so that a HEIC file becomes a JPEG.
    const options: OptionsCommon = {
      mediaType: 'photo',
      quality: 0.8,
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      assetRepresentationMode: 'compatible',
    };
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = source === 'camera'
      ? await launchCamera({ ...options, presentationStyle: 'fullScreen' })
      : await launchImageLibrary({ ...options, selectionLimit: maxCount });
    if (errorCode) {
      const code = errorCode === 'permission' ? 'permission_denied' : 'unexpected';
      throw new AppError(code, errorMessage ?? errorCode);
    }
    // An Android phone without the system photo picker ignores `selectionLimit`.
    return assets.slice(0, maxCount).map(toPickedFile);
  },
};

/** Without access, iOS opens a black camera view. Android's camera app needs no permission. */
async function requireCameraAccess(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  const status = await request(PERMISSIONS.IOS.CAMERA);
  if (status !== RESULTS.GRANTED) {
    throw new AppError('permission_denied', `camera permission status is ${status}`);
  }
}

function toPickedFile({ uri = '', fileName = '', fileSize }: Asset): PickedFile {
  return {
    name: fileName,
    byteCount: fileSize ?? null,
    // The asset is a temporary copy that belongs to the app.
    copyTo: destinationPath =>
      runWriteOperation(async () =>
        moveFile(fromFileUri(uri), await prepareDestination(destinationPath))
      ),
  };
}
