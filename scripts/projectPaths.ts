import { readdirSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache');

/** Returns the sorted paths under `directory` that match `pattern`, relative to the project. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .map(filePath => path.join(directory, filePath))
    .filter(filePath => pattern.test(filePath))
    .sort();
}
