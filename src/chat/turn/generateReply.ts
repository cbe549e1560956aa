import { AppError, hasErrorCode, toErrorInfo, type Message } from '../../core';
import type { ChatReply } from '../../providers';
import { estimateTokens } from '../../text';
import { calculateCostUsd, recordUsage, type TokenUsage } from '../../usage';
import { countContextTokens, type Context } from '../context/buildContext';
import type { ChatSetup } from '../context/chatSetup';
import { createChatRequest } from '../context/createChatRequest';
import { streamReply, type StreamResult } from './streamReply';
import type { TurnContext } from './turnContext';

/** Sends one request and returns `message` in its final state, which the caller saves. */
export async function generateReply(
  turn: TurnContext,
  setup: ChatSetup,
  context: Context,
  message: Message
): Promise<Message> {
  const startedAt = Date.now();
  const request = await createChatRequest(turn.fileSystem, setup, context);
  const result = await streamReply(turn, message, request);
  const { reply } = result;
  const outcome = getOutcome(result);
  const canCallTools = outcome.state === 'done' && request.toolChoice === 'auto';
  return {
    ...message,
    ...result.text,
    ...outcome,
    ...(await addUsage(turn, setup, message, getUsage(context, reply))),
    toolCalls: canCallTools ? reply.toolCalls : [],
    citations: reply.citations,
    searchSuggestions: reply.searchSuggestions,
    rejectedParameters: reply.rejectedParameters,
    providerMetadata: reply.providerMetadata,
    finishReason: reply.finishReason,
    durationMs: (message.durationMs ?? 0) + Date.now() - startedAt,
  };
}

export function getFailureState(error: unknown): Pick<Message, 'state' | 'error'> {
  if (hasErrorCode(error, 'cancelled')) return { state: 'cancelled', error: null };
  return { state: 'error', error: toErrorInfo(error) };
}

function getOutcome({ reply, text, error }: StreamResult): Pick<Message, 'state' | 'error'> {
  if (error) return getFailureState(error);
  if (reply.finishReason === 'stop' && text.content.trim() === '' && reply.toolCalls.length === 0) {
    return getFailureState(
      new AppError('reply_empty', 'finishReason is "stop" and content is empty')
    );
  }
  return { state: 'done', error: null };
}

/** A stopped stream reports no usage although it is billed, so its counts are estimated. */
function getUsage(context: Context, reply: ChatReply): TokenUsage | null {
  if (reply.usage) return { ...reply.usage, isEstimated: false };
  const tokensOut = estimateTokens(reply.reasoning + reply.content);
  if (tokensOut === 0 && reply.finishReason === null) return null;
  const tokensIn = Object.values(countContextTokens(context)).reduce((sum, count) => sum + count);
  return { tokensIn, tokensOut, isEstimated: true };
}

/** Records `usage` and returns the message's totals, which grow when a reply is continued. */
async function addUsage(
  turn: TurnContext,
  { provider, model }: ChatSetup,
  message: Message,
  usage: TokenUsage | null
): Promise<Partial<Message>> {
  if (!usage) return {};
  // The reply is worth more than its usage record, so a failure here must not discard the text.
  await Promise.allSettled([recordUsage(turn.database, provider, model, usage)]);
  turn.notifyDataChanged(['Usage']);
  const costUsd = calculateCostUsd(model, usage);
  return {
    tokensIn: (message.tokensIn ?? 0) + usage.tokensIn,
    tokensOut: (message.tokensOut ?? 0) + usage.tokensOut,
    isUsageEstimated: message.isUsageEstimated || usage.isEstimated,
    costUsd: costUsd === null ? message.costUsd : (message.costUsd ?? 0) + costUsd,
  };
}
