export interface ArchiveEntry {
  path: string;
  /** The uncompressed size that the archive declares, which can be false. */
  byteCount: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

export interface ArchiveOptions {
  archivePath: string;
  directoryPath: string;
  /** Encrypts or decrypts with AES-256. */
  passphrase: string | null;
  signal?: AbortSignal;
  /** Receives values from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Zip files in the data directory. */
export interface Archiver {
  /** Stores the contents of `directoryPath` at the root of the archive. */
  createArchive: (options: ArchiveOptions) => Promise<void>;
  /** Rejects with `archive_invalid`. */
  listEntries: (archivePath: string) => Promise<ArchiveEntry[]>;
  /** Rejects with `archive_invalid` or `passphrase_wrong`. */
  extractArchive: (options: ArchiveOptions) => Promise<void>;
}
