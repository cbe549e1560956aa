import { isUnfinished } from '../../../chat';
import { Markdown } from '../../../components/markdown';
import type { Message } from '../../../core';
import { useServices } from '../../../state/hooks';
import { DocumentCitationChips } from '../../knowledge/DocumentCitationChips';
import { useDisplayText, useStreamedMessage } from './messageHooks';
import { ReplyImages } from './ReplyImages';
import { useCitationOverlays } from './useCitationOverlays';
import { WebSourceChips } from './WebSourceChips';

/** The text or the images of one assistant message. */
export function ReplyBody({ messageId }: { messageId: string }) {
  const message = useStreamedMessage(messageId);
  if (message?.imageRequest)
    return <ReplyImages message={message} request={message.imageRequest} />;
  return message && <ReplyText message={message} />;
}

function ReplyText({ message }: { message: Message }) {
  const { clipboard } = useServices();
  const text = useDisplayText(message);
  const { documentCitations, openCitation, openLink, overlays } = useCitationOverlays(message);
  const isStreaming = isUnfinished(message);

  return (
    <>
      {(text !== '' || (isStreaming && message.reasoning === '')) && (
        <Markdown
          text={text}
          isStreaming={isStreaming}
          citationCount={message.citations.length}
          onCitationPress={citationNumber => openCitation(citationNumber - 1)}
          onCopyCode={clipboard.setText}
        />
      )}
      {!isStreaming && text !== '' && message.toolCalls.length === 0 && (
        <DocumentCitationChips citations={documentCitations} onOpenSource={openCitation} />
      )}
      <WebSourceChips message={message} onOpenLink={openLink} />
      {overlays}
    </>
  );
}
