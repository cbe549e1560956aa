import type { Chat, Model, Provider } from '../core';
import type { SqlExecutor } from '../database';
import { findModel, findProvider } from '../providers';
import { chatTable } from './chatTable';

/** `model` and `provider` are `null` when the chat's model has been deleted. */
export interface ChatDetails {
  chat: Chat;
  model: Model | null;
  provider: Provider | null;
  folderName: string | null;
}

export async function getChatDetails(executor: SqlExecutor, chatId: string): Promise<ChatDetails> {
  const chat = await chatTable.get(executor, chatId);
  const model = chat.modelId ? await findModel(executor, chat.modelId) : null;
  return {
    chat,
    model,
    provider: model && (await findProvider(executor, model.providerId)),
    folderName: await executor.selectValue('SELECT (SELECT name FROM folders WHERE id = ?)', [
      chat.folderId,
    ]),
  };
}
