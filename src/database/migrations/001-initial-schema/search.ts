import { createFullTextIndex } from './fullTextIndex';

export const searchSchema = [
  ...createFullTextIndex('chatSearch', 'chats'),
  ...createFullTextIndex('messageSearch', 'messages'),
];
