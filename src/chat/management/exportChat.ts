import type { Chat } from '../../core';
import { shareTemporaryFile, type FileStorage, type SqlExecutor } from '../../database';
import type { ShareSheet } from '../../platform';
import { createFileName } from '../../text';
import { chatTable } from '../chatTable';
import type { ChatSetupDependencies } from '../context/chatSetup';
import { messageTable } from '../messageTable';
import { formatTranscript, loadTranscript, type TranscriptLabels } from './transcript';

const JSON_FORMAT_VERSION = 1;
const mimeTypes = { md: 'text/markdown', json: 'application/json' };

export type ChatFileFormat = keyof typeof mimeTypes;

/** Shares the active branch as Markdown or all branches as JSON, and leaves no copy behind. */
export async function exportChat(
  dependencies: ChatSetupDependencies & FileStorage & { shareSheet: ShareSheet },
  chatId: string,
  format: ChatFileFormat,
  labels: TranscriptLabels
): Promise<'shared' | 'dismissed'> {
  const { database } = dependencies;
  const chat = await chatTable.get(database, chatId);
  const contents =
    format === 'md'
      ? formatTranscript(await loadTranscript(dependencies, chat), labels)
      : await serializeTree(database, chat);
  return shareTemporaryFile(dependencies, {
    fileName: createFileName(chat.title, 'chat', format),
    mimeType: mimeTypes[format],
    contents,
  });
}

/** Leaves out the unsent draft and the provider's opaque values, which a reader has no use for. */
async function serializeTree(executor: SqlExecutor, { draftText, ...chat }: Chat): Promise<string> {
  const storedMessages = await messageTable.select(
    executor,
    'WHERE chatId = ? ORDER BY rowNumber',
    [chat.id]
  );
  const messages = storedMessages.map(({ providerMetadata, ...message }) => message);
  return JSON.stringify(
    { format: 'keyfold-chat', version: JSON_FORMAT_VERSION, chat, messages },
    null,
    2
  );
}
