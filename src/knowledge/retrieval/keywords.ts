import { isCjkWord, splitWords, tokenizeWord } from '../../text';

const englishStopWords = new Set(
  `a about after again all also am an and any are as at be been before being but by can could d did
  do does doing don for from had has have he her here him his how i if in into is it its just ll m
  many me might much must my no not of on or our please re s shall she should so some t tell than
  that the their them then there these they this those to too us ve was we were what when where
  which who whom why will with would you your`.split(/\s+/)
);

const chineseStopWordPattern =
  /为什么|怎么样|怎么办|是不是|有没有|能不能|请问|什么|怎么|怎样|如何|多少|哪些|哪里|哪个|是否|可以|应该|我们|[的了吗呢吧啊我它]/g;

/** Returns the distinct search tokens of `text` that carry its subject. */
export function extractKeywords(text: string): string[] {
  const words = splitWords(text.replace(chineseStopWordPattern, ' '));
  const keywords = words
    .filter(word => !englishStopWords.has(word))
    .flatMap(word => {
      // The last token of a longer CJK word is a single character, which the one before contains.
      const tokens = tokenizeWord(word);
      return tokens.length > 1 ? tokens.slice(0, -1) : tokens;
    });
  return [...new Set(keywords)];
}

const MAX_QUERY_KEYWORD_COUNT = 64;

/** Returns an FTS5 query that matches any keyword of `question`, or `''` when it has none. */
export function buildKeywordQuery(question: string): string {
  return extractKeywords(question).slice(0, MAX_QUERY_KEYWORD_COUNT).map(formatTerm).join(' OR ');
}

/** A single CJK character is stored as the start of a two-character token, so it is a prefix. */
function formatTerm(keyword: string): string {
  const isPrefix = isCjkWord(keyword) && [...keyword].length === 1;
  return isPrefix ? `"${keyword}"*` : `"${keyword}"`;
}
