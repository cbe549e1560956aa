import type { DocumentPicker, ImagePicker, PickedFile } from '../../src/platform';
import { fetchFromServer } from './install';
import { throwIfPermissionDenied } from './permission';
import { getFileUrl } from './remoteStorage';

const JPEG_QUALITY = 0.8;

export const documentPicker: DocumentPicker = {
  async pickFiles({ allowsMultiple }) {
    const files = await chooseFiles({ accept: '', multiple: allowsMultiple });
    return files.map(toPickedFile);
  },
};

export const imagePicker: ImagePicker = {
  async pickImages({ source, maxCount, maxDimension }) {
    throwIfPermissionDenied();
    const multiple = source === 'library' && maxCount > 1;
    const files = await chooseFiles({ accept: 'image/*', multiple });
    const scaledFiles = await Promise.all(
      // Like Android's picker, this returns the original when it cannot decode the image.
      files.slice(0, maxCount).map(file => scaleImage(file, maxDimension).catch(() => file))
    );
    return scaledFiles.map(toPickedFile);
  },
};

function chooseFiles(options: Pick<HTMLInputElement, 'accept' | 'multiple'>): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, options, { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise(resolve => {
    function handleClose() {
      resolve(Array.from(input.files ?? []));
      input.remove();
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

/** Like the phone's picker, this keeps PNG and re-encodes every other format as JPEG. */
async function scaleImage(file: File, maxDimension: number): Promise<File> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale)
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const type = file.type === 'image/png' ? 'image/png' : 'image/jpeg';
  return new File([await canvas.convertToBlob({ type, quality: JPEG_QUALITY })], file.name);
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    async copyTo(destinationPath) {
      await fetchFromServer(getFileUrl(destinationPath), { method: 'PUT', body: file });
    },
  };
}
