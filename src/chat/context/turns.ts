import { truncateText } from '../../text';
import type { ContextMessage } from './contextMessage';
import { normalizeMessages } from './normalizeMessages';
import { countMessageTokens } from './tokenCounts';

const MIN_TOOL_RESULT_LENGTH = 200;
const TRUNCATION_NOTE = '\n[The rest of this result does not fit in the context.]';

/** A user message with the replies, tool calls and tool results that follow it. */
export type Turn = ContextMessage[];

/** Splits before each user message. Every turn is a valid request on its own. */
export function splitIntoTurns(messages: readonly ContextMessage[]): Turn[] {
  const turns: Turn[] = [];
  for (const message of messages) {
    const lastTurn = turns.at(-1);
    if (lastTurn && message.role !== 'user') lastTurn.push(message);
    else turns.push([message]);
  }
  return turns.map(normalizeMessages);
}

/** Shortens the longest tool results until `turn` fits `tokenBudget`, or they cannot shrink more. */
export function truncateToolResults(turn: Turn, tokenBudget: number): Turn {
  const resultLengths = turn.map(({ role, content }) => (role === 'tool' ? content.length : 0));
  let maxLength = Math.max(...resultLengths);
  let truncatedTurn = turn;
  while (countMessageTokens(truncatedTurn) > tokenBudget && maxLength > MIN_TOOL_RESULT_LENGTH) {
    maxLength = Math.floor(maxLength * 0.8);
    truncatedTurn = turn.map(message => truncateToolResult(message, maxLength));
  }
  return truncatedTurn;
}

function truncateToolResult(message: ContextMessage, maxLength: number): ContextMessage {
  if (message.role !== 'tool' || message.content.length <= maxLength) return message;
  return { ...message, content: truncateText(message.content, maxLength) + TRUNCATION_NOTE };
}
