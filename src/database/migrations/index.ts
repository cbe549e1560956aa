import type { Migration } from '../applyMigrations';
import { initialSchema } from './001-initial-schema';

/** Append only: a released migration has already run on users' phones. */
export const migrations: readonly Migration[] = [initialSchema];

export const SCHEMA_VERSION = migrations.length;
