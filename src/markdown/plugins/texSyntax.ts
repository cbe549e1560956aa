const texSyntaxPattern = /\\[a-zA-Z]|[\^_=]/;

/** Separates a formula from prose where the delimiters alone are ambiguous. */
export function hasTexSyntax(content: string): boolean {
  return texSyntaxPattern.test(content);
}
