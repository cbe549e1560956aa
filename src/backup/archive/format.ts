import { z } from 'zod';

import { appSettingsSchema } from '../../settings';

export const FORMAT_NAME = 'keyfold-backup';

/** Counts changes to the layout and the JSON files. `schemaVersion` counts those to the database. */
export const FORMAT_VERSION = 1;

export const entryNames = {
  manifest: 'manifest.json',
  database: 'keyfold.db',
  secrets: 'secrets.json',
  files: 'files',
} as const;

/** The part of the manifest that no later format may change. */
export const manifestHeaderSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().positive(),
  schemaVersion: z.int().positive(),
});

/** Omits the settings that apply to one install only. */
export const portableSettingsSchema = appSettingsSchema.omit({
  approvedImageOrigins: true,
  lastBackupAt: true,
});

/** The largest timestamp that `Date` accepts. */
export const MAX_TIMESTAMP = 8.64e15;

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: z.int().min(0).max(MAX_TIMESTAMP),
  includesKeys: z.boolean(),
  fileCount: z.int().min(0),
  settings: portableSettingsSchema,
});

/** Secrets by the keystore alias under which the database refers to them. */
export const secretsSchema = z.record(z.string(), z.string().min(1));

export type Manifest = z.infer<typeof manifestSchema>;
