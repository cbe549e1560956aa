import { z } from 'zod';

import { countUtf8Bytes } from '../http';

export const MIN_PASSPHRASE_LENGTH = 12;

/** The zip library of iOS refuses a longer passphrase, also to open an archive from Android. */
const MAX_PASSPHRASE_BYTE_COUNT = 128;
const MIN_STRONG_LENGTH = 16;
const MIN_STRONG_DISTINCT_CHARACTER_COUNT = 11;

/** An empty `passphrase` means no encryption, which is allowed only without keys. */
export const exportRequestSchema = z
  .object({ includesKeys: z.boolean(), passphrase: z.string() })
  .refine(
    ({ includesKeys, passphrase }) =>
      passphrase === '' ? !includesKeys : getPassphraseStrength(passphrase) !== 'short',
    { path: ['passphrase'], error: `passphrase has fewer than ${MIN_PASSPHRASE_LENGTH} characters` }
  )
  .refine(({ passphrase }) => getPassphraseStrength(passphrase) !== 'long', {
    path: ['passphrase'],
    error: `passphrase has more than ${MAX_PASSPHRASE_BYTE_COUNT} bytes`,
  });

export const exportFormSchema = exportRequestSchema
  .safeExtend({ repeatedPassphrase: z.string() })
  .refine(
    ({ passphrase, repeatedPassphrase }) => passphrase === '' || passphrase === repeatedPassphrase,
    { path: ['repeatedPassphrase'] }
  );

export type ExportRequest = z.infer<typeof exportRequestSchema>;
export type ExportForm = z.infer<typeof exportFormSchema>;

export function getPassphraseStrength(passphrase: string): 'short' | 'fair' | 'strong' | 'long' {
  if (countUtf8Bytes(passphrase) > MAX_PASSPHRASE_BYTE_COUNT) return 'long';
  const characters = [...passphrase];
  if (characters.length < MIN_PASSPHRASE_LENGTH) return 'short';
  const isVaried = new Set(characters).size >= MIN_STRONG_DISTINCT_CHARACTER_COUNT;
  return isVaried && characters.length >= MIN_STRONG_LENGTH ? 'strong' : 'fair';
}
