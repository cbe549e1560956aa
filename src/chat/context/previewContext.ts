import { buildChatRequestBody } from '../../providers';
import { countBranchMessages } from '../branch';
import { isDraftEmpty, type MessageDraft } from '../messageDraft';
import { buildChatContext } from './buildChatContext';
import type { Context, RetrievedChunks } from './buildContext';
import { loadChatSetup, type ChatSetup, type ChatSetupDependencies } from './chatSetup';
import { createContextMessage } from './contextMessage';
import { createChatRequest } from './createChatRequest';
import { loadHistory } from './loadHistory';
import { getTokenBudget } from './tokenCounts';

/** Stands for the new message while the draft is empty. */
const EMPTY_DRAFT_PLACEHOLDER = '…';

export interface ContextPreviewRequest {
  chatId: string;
  draft: MessageDraft;
  retrieval: RetrievedChunks | null;
}

export interface ContextPreview extends Pick<ChatSetup, 'provider' | 'model'> {
  context: Context;
  trimmedMessageCount: number;
  previousQuestion: string | undefined;
  /** The request body as JSON, with file names in place of image data. It contains no key. */
  requestJson: string;
}

/** Returns what sending `draft` would send. Makes no request. */
export async function previewContext(
  dependencies: ChatSetupDependencies,
  { chatId, draft, retrieval }: ContextPreviewRequest
): Promise<ContextPreview> {
  const setup = await loadChatSetup(dependencies, chatId);
  const { chat, provider, model } = setup;
  const history = await loadHistory(
    dependencies.database,
    chat.activeLeafId,
    getTokenBudget(model)
  );
  const newMessage = {
    ...createContextMessage('user', isDraftEmpty(draft) ? EMPTY_DRAFT_PLACEHOLDER : draft.text),
    images: draft.imagePaths,
  };
  const context = buildChatContext(setup, [...history, newMessage], retrieval);
  const request = await createChatRequest(
    { readBase64: path => Promise.resolve(`<${path}>`) },
    setup,
    context
  );

  const oldestSentMessage = history.find(message => message.id === context.history[0]?.id);
  const newestTrimmedId = oldestSentMessage ? oldestSentMessage.parentId : chat.activeLeafId;
  return {
    provider,
    model,
    context,
    trimmedMessageCount: context.isHistoryTrimmed
      ? await countBranchMessages(dependencies.database, newestTrimmedId)
      : 0,
    previousQuestion: history.findLast(message => message.role === 'user')?.content,
    requestJson: JSON.stringify(buildChatRequestBody(provider, request), null, 2),
  };
}
