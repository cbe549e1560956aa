import { useCallback } from 'react';

import { useSnackbar } from '../../components';
import type { Chat } from '../../core';
import { useUpdateChatMutation } from '../../state/chatApi';

/** Returns a function that saves `changes`, shows a failure, and resolves with whether it saved. */
export function useChangeChat(chatId: string) {
  const [updateChat] = useUpdateChatMutation({ selectFromResult: () => ({}) });
  const { showError } = useSnackbar();
  return useCallback(
    async (changes: Partial<Chat>) => {
      const { error } = await updateChat({ chatId, changes });
      if (error) showError(error);
      return !error;
    },
    [chatId, showError, updateChat]
  );
}
