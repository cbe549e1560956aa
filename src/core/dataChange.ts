export const dataTypes = [
  'Provider',
  'Model',
  'Folder',
  'ChatList',
  'Chat',
  'Branch',
  'Message',
  'KnowledgeBase',
  'Document',
  'ToolServer',
  'Character',
  'GeneratedImage',
  'Usage',
  'RequestLog',
] as const;

export type DataType = (typeof dataTypes)[number];

/** Stored data that has changed: all data of a type, or only the item with `id`. */
export type DataChange = DataType | { type: DataType; id: string };

/** Makes the screens that show the changed data read it again. */
export type NotifyDataChanged = (changes: DataChange[]) => void;
