import { useEffect, useEffectEvent, useMemo } from 'react';
import { AppState } from 'react-native';

import type { MessageDraft } from '../../../chat';
import type { Chat } from '../../../core';
import { changeDraft, selectDraftChanges } from '../../../state/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { useChangeChat } from '../useChangeChat';

const SAVE_DELAY_MS = 500;

export function useDraft({ id: chatId, draftText }: Chat) {
  const dispatch = useAppDispatch();
  const draftChanges = useAppSelector(state => selectDraftChanges(state, chatId));
  const draft = useMemo<MessageDraft>(
    () => ({ text: draftText, imagePaths: [], ...draftChanges }),
    [draftChanges, draftText]
  );
  const updateDraft = (changes: Partial<MessageDraft>) =>
    dispatch(changeDraft({ chatId, changes }));
  return { draft, updateDraft };
}

/** Stores `text` when typing pauses, when the app leaves the foreground and when the chat closes. */
export function useDraftPersistence(chat: Chat, text: string): void {
  const changeChat = useChangeChat(chat.id);
  const saveDraft = useEffectEvent(() => {
    if (text !== chat.draftText) void changeChat({ draftText: text });
  });

  useEffect(() => {
    const timer = setTimeout(() => saveDraft(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, chat.draftText]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveDraft());
    return () => {
      subscription.remove();
      saveDraft();
    };
  }, []);
}
