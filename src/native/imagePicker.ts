import { moveFile } from '@dr.pogodin/react-native-fs';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type OptionsCommon,
} from 'react-native-image-picker';

import { AppError } from '../core';
import type { ImagePicker, PickedFile } from '../platform';
import { prepareDestination } from './fileSystem';
import { fromFileUri } from './fileUri';
import { runWriteOperation } from './storageErrors';

export const imagePicker: ImagePicker = {
  async pickImages({ source, maxCount, maxDimension }) {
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
