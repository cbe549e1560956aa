import { createSlice, type Dispatch, type PayloadAction } from '@reduxjs/toolkit';

import type { ChatTurns, StreamedText, TurnEvent } from '../chat';
import { cacheMessages } from './chatApi';

interface RunningTurn {
  streamedText: StreamedText | null;
  /** The tool messages that await the user's approval. */
  awaitingMessageIds: string[];
}

/** By chat id. */
type RunningTurns = Record<string, RunningTurn>;

export type ChatActivity = 'idle' | 'replying' | 'awaiting_approval';

const NO_MESSAGE_IDS: string[] = [];
const initialState: RunningTurns = {};

export const turnsSlice = createSlice({
  name: 'turns',
  initialState,
  reducers: {
    applyTurnEvent(turns, { payload: event }: PayloadAction<TurnEvent>) {
      if (event.type === 'turn_started') {
        turns[event.chatId] = { streamedText: null, awaitingMessageIds: [] };
      }
      const turn = turns[event.chatId];
      if (!turn) return;
      switch (event.type) {
        case 'text_streamed':
          turn.streamedText = event.text;
          break;
        case 'approval_requested':
          turn.awaitingMessageIds.push(event.messageId);
          break;
        case 'message_changed':
          turn.streamedText = null;
          turn.awaitingMessageIds = turn.awaitingMessageIds.filter(id => id !== event.message.id);
          break;
        case 'turn_finished':
          delete turns[event.chatId];
          break;
      }
    },
  },
  selectors: {
    selectChatActivity(turns, chatId: string): ChatActivity {
      const turn = turns[chatId];
      if (!turn) return 'idle';
      return turn.awaitingMessageIds.length > 0 ? 'awaiting_approval' : 'replying';
    },
    selectStreamedText(turns, chatId: string, messageId: string) {
      const streamedText = turns[chatId]?.streamedText;
      return streamedText?.id === messageId ? streamedText : null;
    },
    selectAwaitingMessageIds: (turns, chatId: string) =>
      turns[chatId]?.awaitingMessageIds ?? NO_MESSAGE_IDS,
  },
});

export const { selectAwaitingMessageIds, selectChatActivity, selectStreamedText } =
  turnsSlice.selectors;

export function connectChatTurns(chatTurns: ChatTurns, dispatch: Dispatch): void {
  chatTurns.subscribe(event => {
    // The row is cached first, so that the streamed text is never replaced by an older checkpoint.
    if (event.type === 'message_changed') dispatch(cacheMessages([event.message]));
    dispatch(turnsSlice.actions.applyTurnEvent(event));
  });
}
