import { z } from 'zod';

import { languages } from '../core';

export const themeSettings = ['system', 'light', 'dark'] as const;

/** Each setting falls back to its default on its own, so one invalid value resets no other. */
export const appSettingsSchema = z.object({
  language: z.enum(['system', ...languages]).catch('system'),
  theme: z.enum(themeSettings).catch('system'),
  defaultModelId: z.string().nullable().catch(null),
  /** How characters address the user. Empty means the translation of "User". */
  userName: z.string().catch(''),
  userDescription: z.string().catch(''),
  /** Origins from which the user has allowed generated images to be downloaded. */
  approvedImageOrigins: z.array(z.string()).catch([]),
  lastBackupAt: z.number().nullable().catch(null),
});

export type AppSettings = z.infer<typeof appSettingsSchema>;
