export { applyMigrations } from './applyMigrations';
export { createDatabase, type Database, type SqlExecutor } from './database';
export { migrations, SCHEMA_VERSION } from './migrations';
export { DATABASE_FILE_NAME, openDatabase } from './openDatabase';
export { createPlaceholders, defineTable } from './table';
export {
  deleteOrphanedFiles,
  runFileTransaction,
  type FileStorage,
  type FileTransaction,
  type NewFile,
} from './fileTransaction';
export * from './purgeDeletedTerms';
export { shareTemporaryFile } from './shareTemporaryFile';
