import { createPickedFile, type ScriptedFile } from '../../dev/node/scriptedDevice';
import { createJpeg, createJpegSegment, createPng } from '../../test/fixtures/imageFiles';
import { createTestStorage } from '../../test/support/createTestStorage';
import { TEMPORARY_DIRECTORY } from '../core';
import type { FileSystem } from '../platform';
import { getImageMimeType } from './imageFormat';
import { importPhoto, saveBase64Image } from './saveImage';

let fileSystem: FileSystem;

beforeEach(() => {
  fileSystem = createTestStorage().fileSystem;
});

function importFile(file: ScriptedFile) {
  return importPhoto(fileSystem, createPickedFile(fileSystem, file), 'photos');
}

describe('importPhoto', () => {
  test('takes the format from the signature instead of the file name', async () => {
    const { path } = await importFile({ name: 'IMG_1.heic', contents: createJpeg() });

    expect(getImageMimeType(path)).toBe('image/jpeg');
  });

  test('stores the photo without its metadata', async () => {
    const contents = createJpeg(createJpegSegment(0xfe, 'At home'));

    const { path } = await importFile({ name: 'home.jpg', contents });

    expect([...(await fileSystem.readBytes(path))]).toEqual([...createJpeg()]);
  });

  test('leaves no copy of the original', async () => {
    await importFile({ name: 'home.jpg', contents: createJpeg() });

    expect(await fileSystem.listDirectory(TEMPORARY_DIRECTORY)).toEqual([]);
  });

  test('rejects a file that is not an image', async () => {
    await expect(importFile({ name: 'notes.png', contents: 'text' })).rejects.toMatchObject({
      code: 'image_unsupported',
    });
  });

  test('rejects a photo above 20 MB', async () => {
    const file = { name: 'large.jpg', contents: createJpeg(), byteCount: 20 * 1024 * 1024 + 1 };

    await expect(importFile(file)).rejects.toMatchObject({ code: 'image_too_large' });
  });
});

describe('saveBase64Image', () => {
  test('stores base64 with wrapped lines', async () => {
    const base64 = Buffer.from(createPng()).toString('base64').replace(/.{76}/g, '$&\r\n');

    const { path } = await saveBase64Image(fileSystem, base64, 'images');

    expect([...(await fileSystem.readBytes(path))]).toEqual([...createPng()]);
  });

  test('finds the dimensions of a JPEG after 60 KB of metadata', async () => {
    const jpeg = createJpeg(createJpegSegment(0xeb, new Uint8Array(60_000)));

    const image = await saveBase64Image(fileSystem, Buffer.from(jpeg).toString('base64'), 'images');

    expect(image).toMatchObject({ format: 'jpeg', width: 16, height: 8 });
  });

  test('rejects text that is not base64', async () => {
    await expect(saveBase64Image(fileSystem, '<html>', 'images')).rejects.toMatchObject({
      code: 'image_unsupported',
    });
  });
});
