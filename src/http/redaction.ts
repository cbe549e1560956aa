const REPLACEMENT = '[redacted]';
/** A shorter value, such as the "2" of a version header, would match ordinary text. */
const MIN_SECRET_LENGTH = 4;
const WORD = /[\w*-]+/g;
/** Providers quote a rejected key in part, as in `sk-abcd****wxyz`. */
const MASKED_KEY = /\*{4}[\w-]|[\w-]\*{4}/;

/** Returns a function that replaces each of `secrets` in a text. */
export function createRedactor(secrets: readonly string[]): (text: string) => string {
  const longestFirst = secrets
    .flatMap(secret => [secret, secret.replace(/^\w+ /, ''), encodeURIComponent(secret)])
    .filter(secret => secret.length >= MIN_SECRET_LENGTH)
    .sort((first, second) => second.length - first.length);

  return text =>
    longestFirst
      .reduce((redactedText, secret) => redactedText.replaceAll(secret, REPLACEMENT), text)
      .replace(WORD, word => (MASKED_KEY.test(word) ? REPLACEMENT : word));
}
