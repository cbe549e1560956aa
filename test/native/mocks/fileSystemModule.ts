import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

// The space makes a missing percent-encoding or decoding fail.
const containerDirectory = fs.mkdtempSync(join(tmpdir(), 'keyfold container '));

export const directories = {
  documents: join(containerDirectory, 'Documents'),
  caches: join(containerDirectory, 'Caches'),
  temporary: join(containerDirectory, 'tmp'),
};

export const dataDirectory = join(directories.documents, 'data');

beforeEach(() => {
  for (const directory of Object.values(directories)) {
    fs.rmSync(directory, { recursive: true, force: true });
    fs.mkdirSync(directory);
  }
});

afterAll(() => fs.rmSync(containerDirectory, { recursive: true }));

/** Writes a file as another library would, and returns `absolutePath`. */
export function writeContainerFile(absolutePath: string, text: string): string {
  fs.mkdirSync(dirname(absolutePath), { recursive: true });
  fs.writeFileSync(absolutePath, text);
  return absolutePath;
}

function getStats(path: string) {
  const stats = fs.statSync(path);
  return { path, size: stats.size, type: stats.isDirectory() ? 'directory' : 'file' };
}

/** The native module of react-native-fs, with the stricter behaviour where iOS and Android differ. */
export const fileSystemModule = {
  getConstants: () => ({
    DocumentDirectoryPath: directories.documents,
    CachesDirectoryPath: directories.caches,
    TemporaryDirectoryPath: directories.temporary,
    FileTypeDirectory: 'directory',
    FileTypeRegular: 'file',
  }),
  getFSInfo: jest.fn(async () => ({ freeSpace: 8_000_000_000 })),
  mkdir: jest.fn(async (path: string) => void fs.mkdirSync(path, { recursive: true })),
  writeFile: jest.fn(async (path: string, base64: string) =>
    fs.writeFileSync(path, base64, 'base64')
  ),
  exists: async (path: string) => fs.existsSync(path),
  stat: async (path: string) => getStats(path),
  readDir: async (path: string) =>
    fs.readdirSync(path).map(name => ({ name, ...getStats(join(path, name)) })),
  readFile: async (path: string) => fs.readFileSync(path, 'base64'),
  hash: async (path: string, algorithm: string) =>
    createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
  unlink: async (path: string) => fs.rmSync(path, { recursive: true }),
  async read(path: string, length: number, position: number) {
    const bytes = fs.readFileSync(path).subarray(position, position + length);
    if (bytes.length === 0) throw new Error(`no bytes at position ${position}`);
    return bytes.toString('base64');
  },
  async copyFile(sourcePath: string, destinationPath: string) {
    fs.copyFileSync(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL);
  },
  async moveFile(sourcePath: string, destinationPath: string) {
    await this.copyFile(sourcePath, destinationPath);
    fs.rmSync(sourcePath);
  },
};
