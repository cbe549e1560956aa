import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { useSnackbar } from '../../../components';
import {
  MESSAGE_PAGE_SIZE,
  useActivateBranchMutation,
  useGetBranchPageQuery,
} from '../../../state/chatApi';

/** The part of the active branch that the list holds, and the ways to move it. */
export function useBranchPage(chatId: string, initialMessageId: string | undefined) {
  const { showError } = useSnackbar();
  const [activateBranch] = useActivateBranchMutation();
  const [range, setRange] = useState({
    limit: MESSAGE_PAGE_SIZE,
    anchorMessageId: initialMessageId ?? null,
  });
  const query = useGetBranchPageQuery({ chatId, ...range });

  /** Switches to the message's branch if necessary. */
  const showMessage = useCallback(
    async (messageId: string) => {
      const { error } = await activateBranch({ chatId, messageId });
      if (error) showError(error);
      else setRange({ limit: MESSAGE_PAGE_SIZE, anchorMessageId: messageId });
    },
    [activateBranch, chatId, showError]
  );

  const showInitialMessage = useEffectEvent(showMessage);
  useEffect(() => {
    if (initialMessageId) void showInitialMessage(initialMessageId);
  }, [initialMessageId]);

  return {
    query,
    showMessage,
    showLatest: () => setRange({ limit: MESSAGE_PAGE_SIZE, anchorMessageId: null }),
    loadOlder: () => {
      if (query.currentData?.hasOlder)
        setRange({ ...range, limit: range.limit + MESSAGE_PAGE_SIZE });
    },
  };
}
