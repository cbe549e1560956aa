import { MAX_HIGHLIGHT_LENGTH } from './codeSections';
import { refractor } from './grammars';

const tokenClassesByKind = {
  keyword: ['keyword', 'tag', 'atrule', 'important', 'selector', 'title'],
  string: ['string', 'char', 'attr-value', 'regex', 'url', 'inserted'],
  number: ['number', 'boolean', 'constant', 'symbol', 'variable', 'null'],
  function: ['function', 'builtin', 'class-name', 'property', 'key', 'attr-name', 'annotation'],
  comment: ['comment', 'prolog', 'doctype', 'coord'],
  deleted: ['deleted'],
  plain: ['interpolation', 'script'],
};

type SyntaxKind = keyof typeof tokenClassesByKind;

interface CodeSpan {
  kind: SyntaxKind;
  text: string;
}

type SyntaxNode = ReturnType<typeof refractor.highlight>['children'][number];

/** Several grammars take quadratic time in the length of a line. */
const MAX_LINE_LENGTH = 1_000;

const supportedLanguages = new Set(refractor.listLanguages());
const kindsByTokenClass = new Map(
  Object.entries(tokenClassesByKind).flatMap(([kind, tokenClasses]) =>
    tokenClasses.map(tokenClass => [tokenClass, kind as SyntaxKind] as const)
  )
);

/** Appends the text of `node` to `spans`, merging neighbours of the same kind. */
function collectSpans(node: SyntaxNode, inheritedKind: SyntaxKind, spans: CodeSpan[]): void {
  if (node.type === 'element') {
    const tokenClasses = node.properties.className as string[];
    const kind = tokenClasses.map(tokenClass => kindsByTokenClass.get(tokenClass)).find(Boolean);
    for (const child of node.children) collectSpans(child, kind ?? inheritedKind, spans);
  } else if (node.type === 'text') {
    const lastSpan = spans.at(-1);
    if (lastSpan?.kind === inheritedKind) lastSpan.text += node.value;
    else spans.push({ kind: inheritedKind, text: node.value });
  }
}

/** Returns one plain span if `language` is unknown or `code` exceeds a length limit. */
export function highlightCode(code: string, language: string): CodeSpan[] {
  const grammarName = language.toLowerCase();
  const canHighlight =
    supportedLanguages.has(grammarName) &&
    code.length <= MAX_HIGHLIGHT_LENGTH &&
    code.split('\n').every(line => line.length <= MAX_LINE_LENGTH);
  if (!canHighlight) return [{ kind: 'plain', text: code }];

  const spans: CodeSpan[] = [];
  for (const node of refractor.highlight(code, grammarName).children) {
    collectSpans(node, 'plain', spans);
  }
  return spans;
}
