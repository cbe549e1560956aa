const MASK = '•'.repeat(16);
const SUFFIX_LENGTH = 4;

/** Keeps the last 4 characters, unless they would be more than half of `secret`. */
export function maskSecret(secret: string): string {
  const trimmedSecret = secret.trim();
  return trimmedSecret.length < SUFFIX_LENGTH * 2
    ? MASK
    : MASK + trimmedSecret.slice(-SUFFIX_LENGTH);
}
