import type { Migration } from '../../applyMigrations';
import { characterSchema } from './characters';
import { chatSchema } from './chats';
import { fileSchema } from './files';
import { folderSchema } from './folders';
import { imageSchema } from './images';
import { knowledgeSchema } from './knowledge';
import { providerSchema } from './providers';
import { searchSchema } from './search';
import { toolSchema } from './tools';
import { usageSchema } from './usage';

// Times are milliseconds since the Unix epoch. Paths are relative to the data directory.
export const initialSchema: Migration = [
  ...providerSchema,
  ...characterSchema,
  ...folderSchema,
  ...chatSchema,
  ...searchSchema,
  ...knowledgeSchema,
  ...toolSchema,
  ...imageSchema,
  ...usageSchema,
  ...fileSchema,
];
