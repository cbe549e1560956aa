import type { Message, NotifyDataChanged, Unsubscribe } from '../../core';
import type { FileStorage } from '../../database';
import type { ImageDependencies } from '../../images';
import type { RetrievalDependencies } from '../../knowledge';
import type { OpenProvider } from '../../providers';
import type { ToolApprovalDecision, ToolConnections } from '../../tools';
import type { ChatSetupDependencies } from '../context/chatSetup';

export type TurnDependencies = ChatSetupDependencies &
  FileStorage &
  ImageDependencies &
  RetrievalDependencies & {
    openProvider: OpenProvider;
    toolConnections: Pick<ToolConnections, 'callTool'>;
    notifyDataChanged: NotifyDataChanged;
  };

/** The text of a reply that is still arriving. */
export type StreamedText = Pick<Message, 'id' | 'content' | 'reasoning' | 'reasoningDurationMs'>;

export type TurnEvent =
  | { type: 'turn_started'; chatId: string }
  | { type: 'text_streamed'; chatId: string; text: StreamedText }
  | { type: 'message_changed'; chatId: string; message: Message }
  | { type: 'approval_requested'; chatId: string; messageId: string }
  | { type: 'turn_finished'; chatId: string };

/** What the steps of one running turn share. */
export interface TurnContext extends TurnDependencies {
  chatId: string;
  /** Aborts when the user presses Stop. */
  signal: AbortSignal;
  emit: (event: TurnEvent) => void;
  /** Rejects with `cancelled` when `signal` aborts. */
  waitForDecision: (toolMessageId: string) => Promise<ToolApprovalDecision>;
  /** Calls `listener` when unsaved text must be written now, because the app may be suspended. */
  onCheckpointRequested: (listener: () => void) => Unsubscribe;
}
