/** Han, kana and Hangul letters, as ranges for a character class of a `u` regular expression. */
export const CJK_RANGES =
  '\\u3005\\u3007\\u3040-\\u30ff\\u3400-\\u4dbf\\u4e00-\\u9fff\\uac00-\\ud7af\\uf900-\\ufaff\\u{20000}-\\u{323af}';
