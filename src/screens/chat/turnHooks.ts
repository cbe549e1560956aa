import { useEffect, useEffectEvent } from 'react';

import type { TurnContext, TurnEvent } from '../../chat';
import { useSnackbar } from '../../components';
import { useAppSelector, useServices } from '../../state/hooks';
import { selectChatActivity, type ChatActivity } from '../../state/turnsSlice';

export function useChatActivity(chatId: string): ChatActivity {
  return useAppSelector(state => selectChatActivity(state, chatId));
}

/** Returns a function that runs a turn in the chat, and shows a failure that no message stores. */
export function useStartTurn(chatId: string) {
  const { chatTurns } = useServices();
  const { showError } = useSnackbar();
  return (action: (turn: TurnContext) => Promise<void>) => {
    chatTurns.runTurn(chatId, action).catch(showError);
  };
}

export function useTurnEvents(chatId: string, listener: (event: TurnEvent) => void): void {
  const { chatTurns } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () =>
      chatTurns.subscribe(event => {
        if (event.chatId === chatId) handleEvent(event);
      }),
    [chatId, chatTurns]
  );
}
