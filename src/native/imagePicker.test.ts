import { pathToFileURL } from 'node:url';

import type { ImagePickerResponse } from 'react-native-image-picker';

import {
  directories,
  mockAndroid,
  nativeModules,
  writeContainerFile,
} from '../../test/native/mocks';
import { fileSystem } from './fileSystem';
import { imagePicker } from './imagePicker';

const { launchCamera, launchImageLibrary } = nativeModules.ImagePicker;

const cameraOptions = { source: 'camera', maxCount: 1, maxDimension: 2048 } as const;

function pickFromLibrary(response: ImagePickerResponse) {
  launchImageLibrary.mockImplementationOnce((_options, callback) => callback(response));
  return imagePicker.pickImages({ source: 'library', maxCount: 2, maxDimension: 2048 });
}

test('asks for scaled, re-encoded photos without the option that needs a permission', async () => {
  await pickFromLibrary({ didCancel: true });

  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
    selectionLimit: 2,
    maxWidth: 2048,
    maxHeight: 2048,
    quality: 0.8,
    assetRepresentationMode: 'compatible',
    includeExtra: false,
  });
});

test('returns the photo that the camera took', async () => {
  launchCamera.mockImplementationOnce((_options, callback) =>
    callback({ assets: [{ fileName: 'camera.jpg', fileSize: 5 }] })
  );

  const files = await imagePicker.pickImages(cameraOptions);

  expect(files).toMatchObject([{ name: 'camera.jpg', byteCount: 5 }]);
});

test('rejects with permission_denied when iOS blocks the camera', async () => {
  nativeModules.RNPermissions.request.mockResolvedValueOnce('blocked');

  await expect(imagePicker.pickImages(cameraOptions)).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

test('requests no camera permission on Android', async () => {
  mockAndroid(36);
  launchCamera.mockImplementationOnce((_options, callback) => callback({ didCancel: true }));

  await imagePicker.pickImages(cameraOptions);

  expect(nativeModules.RNPermissions.request).not.toHaveBeenCalled();
});

test('returns no files when the user cancels', async () => {
  expect(await pickFromLibrary({ didCancel: true })).toEqual([]);
});

test('returns at most maxCount files', async () => {
  expect(await pickFromLibrary({ assets: [{}, {}, {}] })).toHaveLength(2);
});

test.each([
  { errorCode: 'permission', code: 'permission_denied' },
  { errorCode: 'others', code: 'unexpected' },
] as const)('rejects with $code for the error "$errorCode"', async ({ errorCode, code }) => {
  await expect(pickFromLibrary({ errorCode })).rejects.toMatchObject({ code });
});

test('copies an image from its percent-encoded URI', async () => {
  const imagePath = writeContainerFile(`${directories.temporary}/照片 1.jpg`, 'image');
  const [file] = await pickFromLibrary({ assets: [{ uri: pathToFileURL(imagePath).href }] });

  await file?.copyTo('images/1.jpg');

  expect(await fileSystem.readText('images/1.jpg')).toBe('image');
});
