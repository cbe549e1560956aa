export const fileSchema = ['CREATE TABLE orphanedFiles (path TEXT PRIMARY KEY NOT NULL)'];
