import { skipToken } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';

import { replaceMacros } from '../../../characters';
import { isUnfinished, markInterrupted } from '../../../chat';
import type { Message } from '../../../core';
import { useGetCharacterSummaryQuery } from '../../../state/charactersApi';
import { selectCachedMessages, useGetMessageQuery } from '../../../state/chatApi';
import { useAppSelector } from '../../../state/hooks';
import { selectChatActivity, selectStreamedText } from '../../../state/turnsSlice';
import { useUserName } from '../../characters/useUserName';
import { useMessageList } from '../list/messageListContext';

/** Returns `null` while the message loads. */
export function useMessage(messageId: string): Message | null {
  const message = useGetMessageQuery(messageId).currentData ?? null;
  // A row stays unfinished without a turn when its last write failed, as on a full disk.
  const isOrphaned = useAppSelector(
    state =>
      !!message && isUnfinished(message) && selectChatActivity(state, message.chatId) === 'idle'
  );
  return message && isOrphaned ? markInterrupted(message) : message;
}

/** Like `useMessage`, with the text that has streamed so far. Each delta renders the caller. */
export function useStreamedMessage(messageId: string): Message | null {
  const { chatId } = useMessageList();
  const message = useMessage(messageId);
  const streamedText = useAppSelector(state => selectStreamedText(state, chatId, messageId));
  return message && { ...message, ...streamedText };
}

/** Returns those of the messages that `useMessage` has loaded. */
export function useLoadedMessages(messageIds: readonly string[]): Message[] {
  return useAppSelector(state => selectCachedMessages(state, messageIds), shallowEqual);
}

export function useCharacter() {
  const { characterId } = useMessageList();
  return useGetCharacterSummaryQuery(characterId ?? skipToken).currentData ?? null;
}

/** Returns `content` as the user reads it: with a character's macros replaced. */
export function useDisplayText({ id, content }: Pick<Message, 'id' | 'content'>): string {
  const character = useCharacter();
  const userName = useUserName();
  return character ? replaceMacros(content, { character, userName, seed: id }) : content;
}
