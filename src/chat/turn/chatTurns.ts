import { AppError, createCancellablePromise, createEmitter } from '../../core';
import type { ToolApprovalDecision } from '../../tools';
import type { TurnContext, TurnDependencies, TurnEvent } from './turnContext';

interface RunningTurn {
  abortController: AbortController;
  completion: Promise<void>;
}

interface PendingDecision {
  chatId: string;
  resolve: (decision: ToolApprovalDecision) => void;
}

export type ChatTurns = ReturnType<typeof createChatTurns>;

/** Runs at most one turn per chat. A turn belongs to its chat, so it outlives the chat's screen. */
export function createChatTurns(dependencies: TurnDependencies) {
  const runningTurns = new Map<string, RunningTurn>();
  const pendingDecisions = new Map<string, PendingDecision>();
  const turnEvents = createEmitter<TurnEvent>();
  const checkpointRequests = createEmitter<void>();

  /** Resolves when `action` has finished. Rejects with `reply_in_progress` if the chat is busy. */
  async function runTurn(chatId: string, action: (turn: TurnContext) => Promise<void>) {
    if (runningTurns.has(chatId)) {
      throw new AppError('reply_in_progress', `chat ${chatId} already has a running turn`);
    }
    const abortController = new AbortController();
    const { signal } = abortController;
    turnEvents.emit({ type: 'turn_started', chatId });
    try {
      const completion = action({
        ...dependencies,
        chatId,
        signal,
        emit: turnEvents.emit,
        waitForDecision: messageId => waitForDecision(chatId, messageId, signal),
        onCheckpointRequested: checkpointRequests.subscribe,
      });
      runningTurns.set(chatId, { abortController, completion });
      await completion;
    } finally {
      // After a failure, parallel tool calls can still be running or awaiting approval.
      abortController.abort();
      runningTurns.delete(chatId);
      turnEvents.emit({ type: 'turn_finished', chatId });
    }
  }

  function waitForDecision(chatId: string, messageId: string, signal: AbortSignal) {
    return createCancellablePromise<ToolApprovalDecision>(signal, resolve => {
      pendingDecisions.set(messageId, { chatId, resolve });
      turnEvents.emit({ type: 'approval_requested', chatId, messageId });
    }).finally(() => pendingDecisions.delete(messageId));
  }

  /** Resolves once the chat's turn, if it has one, has made its last write. */
  async function stopTurn(chatId: string) {
    const turn = runningTurns.get(chatId);
    turn?.abortController.abort();
    await Promise.allSettled([turn?.completion]);
  }

  /** First replays the running turns, because a launch resumes some before the store exists. */
  function subscribe(listener: (event: TurnEvent) => void) {
    for (const chatId of runningTurns.keys()) listener({ type: 'turn_started', chatId });
    for (const [messageId, { chatId }] of pendingDecisions) {
      listener({ type: 'approval_requested', chatId, messageId });
    }
    return turnEvents.subscribe(listener);
  }

  return {
    runTurn,
    stopTurn,
    stopAll: () => Promise.all([...runningTurns.keys()].map(stopTurn)),
    /** Only the first decision for a call counts. */
    decideToolCall: (messageId: string, decision: ToolApprovalDecision) =>
      pendingDecisions.get(messageId)?.resolve(decision),
    /** Writes the text of every streaming reply now. */
    requestCheckpoint: checkpointRequests.emit,
    subscribe,
  };
}
