import { useServices } from '../../../state/hooks';
import { ToolApprovalCard } from '../../tools/ToolApprovalCard';
import { usePressLock, type PressLock } from '../../../components/primitives/usePressLock';
import { useMessage } from './messageHooks';

/** A card per call of the current round that awaits approval. */
export function AwaitingCalls({ messageIds, round }: { messageIds: string[]; round: number }) {
  const lock = usePressLock();
  return messageIds.map(id => <AwaitingCall key={id} messageId={id} round={round} lock={lock} />);
}

interface AwaitingCallProps {
  messageId: string;
  round: number;
  lock: PressLock;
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
