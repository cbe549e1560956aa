import type { JsonObject, ToolCall } from '../../core';
import type { ToolCallDelta } from './chunkSchema';

interface CollectedToolCall extends ToolCall {
  /** Holds a signature that must be sent back with the call. */
  extraContent: JsonObject | null;
}

export interface ToolCallCollector {
  addDelta: (delta: ToolCallDelta) => void;
  listCalls: () => CollectedToolCall[];
}

export function createToolCallCollector(): ToolCallCollector {
  const calls: CollectedToolCall[] = [];
  const callsByIndex = new Map<number, CollectedToolCall>();

  function findCall({ index, id, function: callee }: ToolCallDelta) {
    const call = typeof index === 'number' ? callsByIndex.get(index) : calls[calls.length - 1];
    // Some servers omit the index or repeat it, so a new id with a name also starts a call.
    const startsCall = id && callee?.name && call?.id && id !== call.id;
    return startsCall ? undefined : call;
  }

  function startCall({ index }: ToolCallDelta) {
    const call: CollectedToolCall = { id: '', name: '', argumentsJson: '', extraContent: null };
    calls.push(call);
    if (typeof index === 'number') callsByIndex.set(index, call);
    return call;
  }

  return {
    addDelta(delta) {
      const call = findCall(delta) ?? startCall(delta);
      const fragment = delta.function?.arguments ?? '';
      call.id ||= delta.id ?? '';
      call.name ||= delta.function?.name ?? '';
      call.argumentsJson += typeof fragment === 'string' ? fragment : JSON.stringify(fragment);
      call.extraContent = delta.extra_content ?? call.extraContent;
    },
    listCalls: () =>
      calls
        .filter(call => call.name)
        .map(call => ({ ...call, argumentsJson: call.argumentsJson || '{}' })),
  };
}
