import { useEffect, useEffectEvent } from 'react';

import type { TurnContext, TurnEvent } from '../../chat';
import { useSnackbar } from '../../components';
import { useAppSelector, useServices } from '../../state/hooks';
import { selectChatActivity, type ChatActivity } from '../../state/turnsSlice';

export function useChatActivity(chatId: string): ChatActivity {
  return useAppSelector(state => selectChatActivity(state, chatId));
}

type TurnAction = (turn: TurnContext, onSaved: () => void) => Promise<void>;

/**
 * Returns a function that runs a turn in the chat, and shows a failure that no message stores. If
 * `action` fails before it calls `onSaved`, `onUnsaved` runs, to give the user's text back.
 */
export function useStartTurn(chatId: string) {
  const { chatTurns } = useServices();
  const { showError } = useSnackbar();
  return (action: TurnAction, onUnsaved?: () => void) => {
    let isSaved = false;
    const markSaved = () => {
      isSaved = true;
    };
    chatTurns
      .runTurn(chatId, turn => action(turn, markSaved))
      .catch((error: unknown) => {
        showError(error);
        if (!isSaved) onUnsaved?.();
      });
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
