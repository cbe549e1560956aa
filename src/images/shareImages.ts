import { getImageMimeType } from '../imageFiles';
import type { ShareSheet } from '../platform';

/** The files keep their generated names, so the receiving app does not learn the prompt. */
export async function shareImages(shareSheet: ShareSheet, paths: readonly string[]): Promise<void> {
  await shareSheet.shareFiles(
    paths.map(path => ({
      path,
      fileName: path.slice(path.lastIndexOf('/') + 1),
      mimeType: getImageMimeType(path),
    }))
  );
}
