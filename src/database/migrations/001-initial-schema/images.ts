export const imageSchema = [
  // modelId has no foreign key: an image outlives its model.
  `CREATE TABLE generatedImages (
    id TEXT PRIMARY KEY NOT NULL,
    batchId TEXT NOT NULL,
    chatId TEXT REFERENCES chats (id) ON DELETE CASCADE,
    modelId TEXT NOT NULL,
    modelName TEXT NOT NULL,
    path TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    prompt TEXT NOT NULL
  )`,
  'CREATE INDEX generatedImagesByBatch ON generatedImages (batchId)',
  'CREATE INDEX generatedImagesByChat ON generatedImages (chatId, createdAt)',
  'CREATE INDEX generatedImagesByPath ON generatedImages (path)',
  'CREATE INDEX generatedImagesByTime ON generatedImages (createdAt, id)',
];
