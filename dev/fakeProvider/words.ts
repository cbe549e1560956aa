import { splitWords, tokenizeWord } from '../../src/text';

const STOP_WORDS = new Set(
  `a about an and are as at be by can do does for from how i in is it me my of on or please tell
   that the this to was what when where which who why with you your`.split(/\s+/)
);

/** Returns the distinct search tokens of `text`, without stop words or a plural "s". */
export function extractWords(text: string): Set<string> {
  const words = splitWords(text)
    .flatMap(tokenizeWord)
    .filter(word => !STOP_WORDS.has(word));
  return new Set(words.map(word => word.replace(/(?<=...)s$/, '')));
}

/** Returns the first of the `candidates` that share the most words with `query`. */
export function findBestMatch<Candidate>(
  query: string,
  candidates: readonly Candidate[],
  getText: (candidate: Candidate) => string
): Candidate | undefined {
  const queryWords = extractWords(query);
  const scores = candidates.map(
    candidate => [...extractWords(getText(candidate))].filter(word => queryWords.has(word)).length
  );
  return candidates[scores.indexOf(Math.max(...scores))];
}
