import { createFullTextIndex } from './fullTextIndex';

// Without its own index, a short prefix reads the rows of every word that starts with it.
const prefixLengths = [1, 2, 3, 4];

export const searchSchema = [
  ...createFullTextIndex('chatSearch', 'chats', 'ascii', prefixLengths),
  ...createFullTextIndex('messageSearch', 'messages', 'ascii', prefixLengths),
];
