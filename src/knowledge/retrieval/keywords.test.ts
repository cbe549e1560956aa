import { findSupportingSentence } from './findSupportingSentence';
import { buildKeywordQuery } from './keywords';

describe('buildKeywordQuery', () => {
  test('keeps only the subject of an English question', () => {
    expect(buildKeywordQuery('When is the deposit returned?')).toBe('"deposit" OR "returned"');
  });

  test('splits a Chinese question into bigrams without its question words', () => {
    expect(buildKeywordQuery('押金怎么退还给租客？')).toBe(
      '"押金" OR "退还" OR "还给" OR "给租" OR "租客"'
    );
  });

  test('searches for a single Chinese character as a prefix', () => {
    expect(buildKeywordQuery('猫呢？')).toBe('"猫"*');
  });

  test('gives FTS5 syntax in a question no meaning', () => {
    expect(buildKeywordQuery('"rent" NEAR(x* -y:')).toBe('"rent" OR "near" OR "x" OR "y"');
  });
});

describe('findSupportingSentence', () => {
  const passage = 'Rent is due monthly. The deposit is returned within ten days. No pets.';

  test('returns the sentence with the most words of the reply', () => {
    expect(findSupportingSentence(passage, 'Your deposit comes back in ten days.')).toBe(
      'The deposit is returned within ten days.'
    );
  });

  test('returns null when the reply shares only common words', () => {
    expect(findSupportingSentence(passage, 'It is not in the documents.')).toBeNull();
  });
});
