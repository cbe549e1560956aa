// better-sqlite3 is compiled with more features than the SQLite of react-native-nitro-sqlite.

const literalOrCommentPattern = /'[^']*'|"[^"]*"|--[^\n]*|\/\*[\s\S]*?\*\//g;
const innermostParenthesesPattern = /\([^()]*\)/;
const mathFunctionPattern =
  /\b(a?(sin|cos|tan)h?|atan2|ceil(ing)?|degrees|exp|floor|ln|log(2|10)?|median|mod|percentile\w*|pi|pow(er)?|radians|sqrt|trunc)\s*\(/i;
const missingModulePattern = /\bUSING\s+(fts[34]|rtree|geopoly)\b|\bdbstat\b/i;
const limitedWritePattern = /^\s*(WITH\b[\s\S]*)?\b(DELETE|UPDATE)\b[\s\S]*\bLIMIT\b/i;

/** Throws when `sql` uses a feature that the phone's SQLite lacks. */
export function assertSupportedOnPhone(sql: string): void {
  const code = sql.replace(literalOrCommentPattern, ' ');
  if (mathFunctionPattern.test(code)) {
    throw new Error(`the phone's SQLite has no math functions: ${sql}`);
  }
  if (missingModulePattern.test(code)) {
    throw new Error(`the phone's SQLite lacks this virtual table module: ${sql}`);
  }
  if (limitedWritePattern.test(code) && limitedWritePattern.test(removeSubexpressions(code))) {
    throw new Error(`the phone's SQLite has no LIMIT on DELETE or UPDATE: ${sql}`);
  }
}

function removeSubexpressions(code: string): string {
  let outerCode = code;
  while (innermostParenthesesPattern.test(outerCode)) {
    outerCode = outerCode.replace(innermostParenthesesPattern, ' ');
  }
  return outerCode;
}
