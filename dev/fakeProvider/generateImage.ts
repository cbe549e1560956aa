import { drawLandscape } from './drawLandscape';
import { ApiError } from './types';

const MAX_SIDE_LENGTH = 4096;

let imageCount = 0;

/** Returns a PNG that differs from the previous one. */
export function generateImage(width: number, height: number): Buffer {
  const isValidLength = (length: number) =>
    Number.isInteger(length) && length > 0 && length <= MAX_SIDE_LENGTH;
  if (![width, height].every(isValidLength)) {
    throw new ApiError(400, `Invalid size: ${width}x${height}.`);
  }
  return Buffer.from(drawLandscape(width, height, imageCount++));
}
