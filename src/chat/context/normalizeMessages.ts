import { createContextMessage, joinSections, type ContextMessage } from './contextMessage';

const GREETING_PLACEHOLDER = '[Start of the conversation]';
const MISSING_TOOL_RESULT = 'The tool was not called.';

/**
 * Returns `messages` in the form that strict chat templates require: a user message first, no
 * empty message, alternating roles, and exactly one result after each tool call.
 */
export function normalizeMessages(messages: readonly ContextMessage[]): ContextMessage[] {
  const normalizedMessages = mergeAdjacentMessages(pairToolResults(messages).filter(hasPayload));
  return normalizedMessages[0]?.role === 'user'
    ? normalizedMessages
    : [createContextMessage('user', GREETING_PLACEHOLDER), ...normalizedMessages];
}

/** Adds a result for each unanswered call, and removes each result that has no call. */
function pairToolResults(messages: readonly ContextMessage[]): ContextMessage[] {
  return messages.flatMap((message, messageIndex) => {
    if (message.role === 'tool') return [];
    const results = message.toolCalls.map((call, callIndex) => {
      const result = messages[messageIndex + 1 + callIndex];
      if (result?.toolCallId === call.id) return result;
      return { ...createContextMessage('tool', MISSING_TOOL_RESULT), toolCallId: call.id };
    });
    return [message, ...results];
  });
}

function hasPayload({ role, content, images, toolCalls }: ContextMessage): boolean {
  return role === 'tool' || content.trim() !== '' || images.length > 0 || toolCalls.length > 0;
}

function mergeAdjacentMessages(messages: readonly ContextMessage[]): ContextMessage[] {
  const mergedMessages: ContextMessage[] = [];
  for (const message of messages) {
    const previous = mergedMessages.at(-1);
    if (previous?.role !== message.role || message.role === 'tool') {
      mergedMessages.push(message);
      continue;
    }
    mergedMessages[mergedMessages.length - 1] = {
      ...message,
      id: previous.id,
      content: joinSections([previous.content, message.content]),
      images: [...previous.images, ...message.images],
    };
  }
  return mergedMessages;
}
