import { pathToFileURL } from 'node:url';

import { PermissionsAndroid } from 'react-native';

import { dataDirectory, mockAndroid, nativeModules } from '../../test/native/mocks';
import { photoLibrary } from './photoLibrary';

const { saveToCameraRoll } = nativeModules.RNCCameraRoll;
const { requestReadWritePermission } = nativeModules.RNCCameraRollPermission;
const requestAndroidPermission = jest
  .spyOn(PermissionsAndroid, 'request')
  .mockResolvedValue('denied');

test.each(['granted', 'limited'])('saves without an album when iOS access is %s', async status => {
  requestReadWritePermission.mockResolvedValueOnce(status);

  await photoLibrary.saveImage('1.png');

  const imageUri = pathToFileURL(`${dataDirectory}/1.png`).href;
  expect(saveToCameraRoll.mock.calls).toEqual([[imageUri, { type: 'photo', album: '' }]]);
});

test.each(['denied', 'unavailable'])('rejects when iOS access is %s', async status => {
  requestReadWritePermission.mockResolvedValueOnce(status);

  await expect(photoLibrary.saveImage('1.png')).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

test('rejects when Android 9 denies the storage permission', async () => {
  mockAndroid(28);

  await expect(photoLibrary.saveImage('1.png')).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

test('saves when Android 9 grants the storage permission', async () => {
  mockAndroid(28);
  requestAndroidPermission.mockResolvedValueOnce('granted');

  await photoLibrary.saveImage('1.png');

  expect(saveToCameraRoll).toHaveBeenCalledTimes(1);
});

test('requests no permission on Android 10', async () => {
  mockAndroid(29);

  await photoLibrary.saveImage('1.png');

  expect(requestAndroidPermission).not.toHaveBeenCalled();
});
