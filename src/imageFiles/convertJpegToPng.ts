import { decode as decodeJpeg } from 'jpeg-js';

import { createDataView } from './bytes';
import { readJpegOrientation } from './jpeg';
import { encodePng, type RgbaImage } from './png';

/** Decodes every pixel on the JavaScript thread, so it suits only small images such as avatars. */
export function convertJpegToPng(bytes: Uint8Array): Uint8Array {
  const image = decodeJpeg(bytes, { useTArray: true });
  const orientation = readJpegOrientation(bytes);
  return encodePng(orientation === null ? image : applyOrientation(image, orientation));
}

/** Each EXIF orientation is a combination of two mirrorings and a transposition. */
function applyOrientation(source: RgbaImage, orientation: number): RgbaImage {
  const mirrorsColumns = [2, 3, 7, 8].includes(orientation);
  const mirrorsRows = [3, 4, 6, 7].includes(orientation);
  const transposes = [5, 6, 7, 8].includes(orientation);
  const width = transposes ? source.height : source.width;
  const height = transposes ? source.width : source.height;

  const data = new Uint8Array(source.data.length);
  const sourceView = createDataView(source.data);
  const view = createDataView(data);
  for (let sourceRow = 0; sourceRow < source.height; sourceRow++) {
    const row = mirrorsRows ? source.height - 1 - sourceRow : sourceRow;
    for (let sourceColumn = 0; sourceColumn < source.width; sourceColumn++) {
      const column = mirrorsColumns ? source.width - 1 - sourceColumn : sourceColumn;
      const pixel = sourceView.getUint32((sourceRow * source.width + sourceColumn) * 4);
      view.setUint32((transposes ? column * width + row : row * width + column) * 4, pixel);
    }
  }
  return { width, height, data };
}
