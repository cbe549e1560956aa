import { useAppSelector, useServices } from '../../../state/hooks';
import { selectAwaitingMessageIds } from '../../../state/turnsSlice';
import { ToolApprovalCard } from '../../tools/ToolApprovalCard';
import { ToolCallRow } from '../../tools/ToolCallRow';
import { useDecisionLock, type DecisionLock } from '../../tools/useDecisionLock';
import { useMessageList } from '../list/messageListContext';
import { AnchoredActivityCard } from './AnchoredActivityCard';
import { useMessage } from './messageHooks';

/** The decided calls of one round as rows of a card, then a card per call that awaits approval. */
export function ToolRound({ messageIds, round }: { messageIds: string[]; round: number }) {
  const { chatId } = useMessageList();
  const awaitingIds = useAppSelector(state => selectAwaitingMessageIds(state, chatId));
  const lock = useDecisionLock();
  const decidedIds = messageIds.filter(id => !awaitingIds.includes(id));
  return (
    <>
      {decidedIds[0] !== undefined && (
        <AnchoredActivityCard messageId={decidedIds[0]}>
          {decidedIds.map(id => (
            <DecidedCall key={id} messageId={id} />
          ))}
        </AnchoredActivityCard>
      )}
      {messageIds
        .filter(id => awaitingIds.includes(id))
        .map(id => (
          <AwaitingCall key={id} messageId={id} round={round} lock={lock} />
        ))}
    </>
  );
}

function DecidedCall({ messageId }: { messageId: string }) {
  const message = useMessage(messageId);
  return message?.toolRun && <ToolCallRow run={message.toolRun} imagePaths={message.images} />;
}

interface AwaitingCallProps {
  messageId: string;
  round: number;
  lock: DecisionLock;
}

function AwaitingCall({ messageId, round, lock }: AwaitingCallProps) {
  const { chatTurns } = useServices();
  const toolRun = useMessage(messageId)?.toolRun;
  if (!toolRun) return null;
  return (
    <ToolApprovalCard
      run={toolRun}
      round={round}
      lock={lock}
      onDecide={decision => chatTurns.decideToolCall(messageId, decision)}
    />
  );
}
