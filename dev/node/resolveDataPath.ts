import { isAbsolute, join } from 'node:path';

/** Throws unless `path` is a relative path inside `dataDirectory`. */
export function resolveDataPath(dataDirectory: string, path: string): string {
  if (isAbsolute(path) || path.split(/[\\/]/).includes('..')) {
    throw new Error(`path is "${path}", expected a relative path inside the data directory`);
  }
  return join(dataDirectory, path);
}
