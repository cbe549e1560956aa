import { createId } from './id';

/** Holds files of unfinished work. Every launch empties it, so a kill leaves nothing behind. */
export const TEMPORARY_DIRECTORY = 'tmp';

export function createTemporaryPath(extension = ''): string {
  return `${TEMPORARY_DIRECTORY}/${createId()}${extension}`;
}
