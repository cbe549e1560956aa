export interface FileEntry {
  name: string;
  isDirectory: boolean;
  byteCount: number;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/**
 * The app's data directory, which is excluded from the OS backup. Every path is relative to it and
 * uses `/`. A write creates missing parent directories and replaces an existing file. Failures
 * reject with `storage_full` or `storage_failed`.
 */
export interface FileSystem {
  /** Decoding blocks the JavaScript thread, so read large files by `range`. */
  readBytes: (path: string, range?: ByteRange) => Promise<Uint8Array>;
  readBase64: (path: string) => Promise<string>;
  /** Reads a UTF-8 file that the app wrote. */
  readText: (path: string) => Promise<string>;
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  writeBase64: (path: string, base64: string) => Promise<void>;
  writeText: (path: string, text: string) => Promise<void>;
  copyFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  createDirectory: (path: string) => Promise<void>;
  /** Returns no entries when the directory does not exist. `''` is the data directory itself. */
  listDirectory: (path: string) => Promise<FileEntry[]>;
  /** Deletes a file, or a directory with its contents. Does nothing when `path` does not exist. */
  deletePath: (path: string) => Promise<void>;
  hasPath: (path: string) => Promise<boolean>;
  getFileSize: (path: string) => Promise<number>;
  /** Returns the SHA-256 digest in lower-case hexadecimal, computed off the JavaScript thread. */
  hashFile: (path: string) => Promise<string>;
  getFreeByteCount: () => Promise<number>;
  /** Returns the URI that an `Image` displays. */
  getFileUri: (path: string) => string;
  /** Returns the path that SQLite's `ATTACH` and `VACUUM INTO` take. */
  getAbsolutePath: (path: string) => string;
  /** Deletes the copies that pickers and the share sheet leave outside the data directory. */
  clearSystemCaches: () => Promise<void>;
}
