export { CitationMarker } from './CitationMarker';
export { CodeBlock } from './CodeBlock';
export { LinkDialog } from './LinkDialog';
export { Markdown } from './Markdown';
