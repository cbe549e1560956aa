import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the names of the files under `directory` whose bytes include `text`. */
export function findFilesContaining(directory: string, text: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(
      entry => entry.isFile() && readFileSync(join(entry.parentPath, entry.name)).includes(text)
    )
    .map(entry => entry.name);
}
