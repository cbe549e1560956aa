import type { SqlExecutor } from '../database';

export interface ContentCounts {
  chats: number;
  documents: number;
  characters: number;
  images: number;
}

export async function countContents(executor: SqlExecutor): Promise<ContentCounts> {
  const countRows = (source: string) =>
    executor.selectValue<number>(`SELECT count(*) FROM ${source}`);
  return {
    chats: await countRows(`chats WHERE lastMessageAt IS NOT NULL OR draftText != ''`),
    documents: await countRows('documents'),
    characters: await countRows('characters'),
    images: await countRows('generatedImages'),
  };
}

export function subtractCounts(after: ContentCounts, before: ContentCounts): ContentCounts {
  return {
    chats: after.chats - before.chats,
    documents: after.documents - before.documents,
    characters: after.characters - before.characters,
    images: after.images - before.images,
  };
}
