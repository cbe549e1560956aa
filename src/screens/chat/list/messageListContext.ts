import { createContext, useContext } from 'react';

/** What every row needs from its chat. The value is stable, so it causes no render. */
export interface MessageListActions {
  chatId: string;
  characterId: string | null;
  openModelPicker: () => void;
  /** Shows the branch of `siblingId` in place of that of `messageId`. */
  switchBranch: (messageId: string, siblingId: string) => void;
  /** Keeps the top of the message's row where it is while the row expands or collapses. */
  anchorRowTop: (messageId: string) => void;
}

export const MessageListContext = createContext<MessageListActions | null>(null);

export function useMessageList(): MessageListActions {
  const actions = useContext(MessageListContext);
  if (!actions) throw new Error('useMessageList was called outside MessageList');
  return actions;
}
