export { splitAtMatches } from './highlights';
export { searchMessages, searchTitles, type MessageMatch } from './searchQueries';
export { createSnippet } from './snippet';
