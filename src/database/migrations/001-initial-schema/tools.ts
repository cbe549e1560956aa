export const toolSchema = [
  `CREATE TABLE toolServers (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    url TEXT NOT NULL,
    urlRef TEXT,
    authHeaderName TEXT,
    authRef TEXT,
    enabled INTEGER NOT NULL,
    status TEXT NOT NULL,
    lastError TEXT,
    protocolVersion TEXT,
    sessionId TEXT,
    updatedAt INTEGER NOT NULL
  )`,
  `CREATE TABLE tools (
    id TEXT PRIMARY KEY NOT NULL,
    serverId TEXT NOT NULL REFERENCES toolServers (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    enabled INTEGER NOT NULL,
    autoApprove INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    description TEXT NOT NULL,
    inputSchema TEXT NOT NULL,
    UNIQUE (serverId, name)
  )`,
];
