export const characterSchema = [
  `CREATE TABLE characters (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    nickname TEXT NOT NULL,
    avatarPath TEXT,
    tags TEXT NOT NULL,
    sourceSpec TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    creatorNotes TEXT NOT NULL,
    description TEXT NOT NULL,
    personality TEXT NOT NULL,
    scenario TEXT NOT NULL,
    firstMes TEXT NOT NULL,
    altGreetings TEXT NOT NULL,
    mesExample TEXT NOT NULL,
    systemPrompt TEXT NOT NULL,
    postHistoryInstructions TEXT NOT NULL,
    characterBook TEXT,
    originalCard TEXT
  )`,
];
