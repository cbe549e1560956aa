export { appendCursor } from './appendCursor';
export { splitCodeSections } from './code/codeSections';
export type { SyntaxKind } from './code/highlightCode';
export { createIncrementalParser } from './incrementalParser';
export { lazyHighlighter, lazyTypesetter, type LazyModule } from './lazyModules';
export { getLinkDestination } from './linkDestination';
export type { Formula } from './math/typesetFormula';
export type { Emphasis, MarkdownNode, NodeType, TableColumn } from './nodes';
export { toPlainText } from './toPlainText';
