import type { NotifyDataChanged } from '../core';
import type { FileStorage } from '../database';
import type { KnowledgeDependencies } from '../knowledge';
import type { Archiver, DatabaseDriver, Keystore, ShareSheet } from '../platform';
import type { SettingsStore } from '../settings';

export interface BackupDependencies
  extends FileStorage, Pick<KnowledgeDependencies, 'indexingQueue' | 'vectorIndexCache'> {
  archiver: Archiver;
  databaseDriver: DatabaseDriver;
  keystore: Keystore;
  settings: SettingsStore;
  shareSheet: ShareSheet;
  notifyDataChanged: NotifyDataChanged;
  stopAllTasks: () => Promise<void>;
}

export interface BackupProgress {
  step: 'collecting' | 'compressing' | 'extracting' | 'verifying' | 'merging';
  /** From 0 to 1. Absent when the step cannot be measured. */
  fraction?: number;
}

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: BackupProgress) => void;
}
