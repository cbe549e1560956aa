import { AppError, type NotifyDataChanged } from '../../core';
import { toPlainText } from '../../markdown';
import { createEmptyReply, reduceReply, type OpenProvider } from '../../providers';
import { estimateTokens, truncateText } from '../../text';
import { recordUsage } from '../../usage';
import { deriveTitle } from '../chatTitle';
import { loadChatSetup, type ChatSetupDependencies } from '../context/chatSetup';
import { joinSections } from '../context/contextMessage';
import { loadTranscript } from './transcript';

const MESSAGE_COUNT = 6;
const MAX_MESSAGE_LENGTH = 500;
const SYSTEM_PROMPT =
  'Write a title of at most six words for the conversation that the user sends. ' +
  'Use the language of the conversation. Reply with the title only.';

interface TitleDependencies extends ChatSetupDependencies {
  openProvider: OpenProvider;
  notifyDataChanged: NotifyDataChanged;
}

/** Sends the start of the newest messages to the chat's model. Does not save the title. */
export async function suggestTitle(
  dependencies: TitleDependencies,
  chatId: string,
  signal?: AbortSignal
): Promise<string> {
  const { chat, provider, model } = await loadChatSetup(dependencies, chatId);
  const { messages } = await loadTranscript(dependencies, chat, MESSAGE_COUNT);
  const content = joinSections(
    messages
      .filter(message => message.role !== 'tool')
      .map(message => `${message.role}: ${truncateText(message.content, MAX_MESSAGE_LENGTH)}`)
  );

  let reply = createEmptyReply();
  const chatProvider = await dependencies.openProvider(provider.id);
  await chatProvider.streamChat(
    {
      model,
      systemPrompt: SYSTEM_PROMPT,
      messages: [{ role: 'user', content, images: [] }],
      tools: [],
      toolChoice: 'auto',
      searchOn: false,
    },
    { signal, onEvent: event => (reply = reduceReply(reply, event)) }
  );

  await recordUsage(dependencies.database, provider, model, {
    tokensIn: reply.usage?.tokensIn ?? estimateTokens(SYSTEM_PROMPT + content),
    tokensOut: reply.usage?.tokensOut ?? estimateTokens(reply.reasoning + reply.content),
    isEstimated: reply.usage === null,
  });
  dependencies.notifyDataChanged(['Usage']);
  return parseTitle(reply.content);
}

/** Models add Markdown, quotation marks and explanations although the prompt asks for none. */
function parseTitle(replyText: string): string {
  const [firstLine = ''] = replyText.trim().split('\n');
  const title = deriveTitle(toPlainText(firstLine).replace(/^["“「《](.*)["”」》]$/, '$1'));
  if (title === '') throw new AppError('reply_empty', 'the first line of replyText has no text');
  return title;
}
