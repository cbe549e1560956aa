import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { imageDimensionsFromData } from 'image-dimensions';

import { PROJECT_DIRECTORY } from '../../scripts/projectPaths';

export function readProjectBytes(path: string): Buffer {
  return readFileSync(join(PROJECT_DIRECTORY, path));
}

export function readProjectText(path: string): string {
  return readProjectBytes(path).toString('utf8');
}

/** Removes comment lines, so that a setting that is commented out does not satisfy a test. */
export function readSourceCode(path: string): string {
  return readProjectText(path).replace(/^\s*(\/\/|#|\/\*).*$/gm, '');
}

export function readImageWidth(path: string): number | undefined {
  return imageDimensionsFromData(new Uint8Array(readProjectBytes(path)))?.width;
}
