import { findCharacter } from '../../characters';
import { AppError, type Character, type Chat, type Model, type Provider } from '../../core';
import type { Database } from '../../database';
import { canCombineSearchWithTools, findModel, getProvider } from '../../providers';
import { listOfferedTools, type OfferedTool } from '../../tools';
import { getOverridesForModel } from '../chatOverrides';
import { chatTable } from '../chatTable';

interface Persona {
  userName: string;
  userDescription: string;
}

export interface ChatSetupDependencies {
  database: Database;
  getPersona: () => Persona;
}

/** Everything that shapes a chat's requests, apart from its messages. */
export interface ChatSetup extends Persona {
  chat: Chat;
  provider: Provider;
  /** With the chat's parameter overrides applied. */
  model: Model;
  character: Character | null;
  offeredTools: OfferedTool[];
  searchOn: boolean;
}

/** `modelId` replaces the chat's model. Rejects with `model_missing`. */
export async function loadChatSetup(
  { database, getPersona }: ChatSetupDependencies,
  chatId: string,
  modelId?: string
): Promise<ChatSetup> {
  const chat = await chatTable.get(database, chatId);
  const selectedModelId = modelId ?? chat.modelId;
  const storedModel = selectedModelId ? await findModel(database, selectedModelId) : null;
  if (!storedModel) throw new AppError('model_missing', `no model has the id ${selectedModelId}`);

  const { systemPrompt, ...parameterOverrides } = getOverridesForModel(chat, storedModel);
  const model = { ...storedModel, ...parameterOverrides };
  const provider = await getProvider(database, model.providerId);
  const toolsOn = chat.toolsOn && model.caps.includes('tools');
  const offeredTools = toolsOn ? await listOfferedTools(database) : [];
  const canSearch = offeredTools.length === 0 || canCombineSearchWithTools(provider, model);
  return {
    ...getPersona(),
    chat,
    provider,
    model,
    character: chat.characterId ? await findCharacter(database, chat.characterId) : null,
    offeredTools,
    searchOn: chat.searchOn && model.caps.includes('search') && canSearch,
  };
}
