export { appendCursor } from './appendCursor';
export { splitCodeSections } from './code/codeSections';
export { createIncrementalParser } from './incrementalParser';
export { lazyHighlighter, lazyTypesetter, type LazyModule } from './lazyModules';
export { getLinkDestination } from './linkDestination';
export type { MarkdownNode, NodeType, TableColumn } from './nodes';
export { toPlainText } from './toPlainText';
