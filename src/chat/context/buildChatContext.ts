import { buildCharacterPrompt, replaceMacros, type CharacterPrompt } from '../../characters';
import { buildContext, type Context, type RetrievedChunks } from './buildContext';
import type { ChatSetup } from './chatSetup';
import { joinSections, type ContextMessage } from './contextMessage';
import { getTokenBudget } from './tokenCounts';

const OMITTED_IMAGE_NOTE = '[image]';

/** Applies the chat's model, character and overrides to `storedMessages`, then fits the result. */
export function buildChatContext(
  setup: ChatSetup,
  storedMessages: readonly ContextMessage[],
  retrieval: RetrievedChunks | null
): Context {
  const messages = storedMessages.map(message =>
    applyMacros(setup, omitUnsupportedImages(setup, message))
  );
  const prompt = buildPrompt(setup, messages);
  return buildContext({
    tokenBudget: getTokenBudget(setup.model),
    systemPrompt: joinSections([prompt.systemPrompt, setup.chat.overrides.systemPrompt]),
    exampleDialogues: prompt.exampleDialogues,
    tools: setup.offeredTools.map(tool => tool.definition),
    retrieval,
    messages: appendToLastUserMessage(messages, prompt.postHistoryInstructions),
  });
}

function buildPrompt(
  { chat, model, character, userName, userDescription }: ChatSetup,
  messages: readonly ContextMessage[]
): CharacterPrompt {
  if (!character) {
    return {
      systemPrompt: model.systemPrompt ?? '',
      exampleDialogues: [],
      postHistoryInstructions: '',
    };
  }
  return buildCharacterPrompt({
    character,
    userName,
    userDescription,
    modelPrompt: model.systemPrompt,
    recentMessages: messages.map(message => message.content),
    seed: chat.id,
    contextLimit: model.contextLimit,
  });
}

/** Providers accept images only in user messages, and only for a model with vision. */
function omitUnsupportedImages({ model }: ChatSetup, message: ContextMessage): ContextMessage {
  const acceptsImages = message.role === 'user' && model.caps.includes('vision');
  if (acceptsImages || message.images.length === 0) return message;
  return { ...message, images: [], content: message.content || OMITTED_IMAGE_NOTE };
}

function applyMacros(
  { chat, character, userName }: ChatSetup,
  message: ContextMessage
): ContextMessage {
  if (!character || message.role === 'tool') return message;
  const seed = message.id ?? chat.id;
  return { ...message, content: replaceMacros(message.content, { character, userName, seed }) };
}

/** Strict chat templates reject a second system message, so the instructions join the user's. */
function appendToLastUserMessage(messages: readonly ContextMessage[], instructions: string) {
  const lastUserMessage = messages.findLast(message => message.role === 'user');
  return messages.map(message =>
    message === lastUserMessage
      ? { ...message, content: joinSections([message.content, instructions]) }
      : message
  );
}
