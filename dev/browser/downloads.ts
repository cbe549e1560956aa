import type { PhotoLibrary, ShareSheet } from '../../src/platform';
import { fetchFromServer } from './install';
import { throwIfPermissionDenied } from './permission';
import { getFileUrl } from './remoteStorage';

export const shareSheet: ShareSheet = {
  async shareFiles(files) {
    for (const { path, fileName } of files) await downloadFile(path, fileName);
    return 'shared';
  },
  saveFile: file => shareSheet.shareFiles([file]),
};

export const photoLibrary: PhotoLibrary = {
  async saveImage(path) {
    throwIfPermissionDenied();
    await downloadFile(path, path.slice(path.lastIndexOf('/') + 1));
  },
};

/** Copies the file into the browser first, because the caller may delete it once this resolves. */
async function downloadFile(path: string, fileName: string): Promise<void> {
  const response = await fetchFromServer(getFileUrl(path));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
