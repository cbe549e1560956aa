import { openDatabase, type Database } from '../../src/database';
import { createTestStorage } from './createTestStorage';

/** Opens an empty, migrated database that is closed and deleted after the test. */
export function createTestDatabase(): Promise<Database> {
  return openDatabase(createTestStorage().database);
}
