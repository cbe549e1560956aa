export const imageSchema = [
  `CREATE TABLE generatedImages (
    id TEXT PRIMARY KEY NOT NULL,
    chatId TEXT REFERENCES chats (id) ON DELETE CASCADE,
    modelId TEXT NOT NULL,
    prompt TEXT NOT NULL,
    path TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  )`,
  'CREATE INDEX generatedImagesByChat ON generatedImages (chatId)',
  'CREATE INDEX generatedImagesByTime ON generatedImages (createdAt)',
];
