import { useState } from 'react';

import { isUnfinished } from '../../../chat';
import { LinkDialog, Markdown } from '../../../components/markdown';
import type { Message } from '../../../core';
import { useAppSelector, useServices } from '../../../state/hooks';
import { selectStreamedText } from '../../../state/turnsSlice';
import { DocumentCitationChips } from '../../knowledge/DocumentCitationChips';
import { SourceSheet } from '../../knowledge/SourceSheet';
import { useMessageList } from '../list/messageListContext';
import { useDisplayText, useMessage } from './messageHooks';
import { ReplyActivity } from './ReplyActivity';
import { ReplyImages } from './ReplyImages';
import { WebSourceChips } from './WebSourceChips';

/** The only component that subscribes to streamed text, so a delta renders nothing outside it. */
export function ReplyBody({ messageId, isFirstStep }: { messageId: string; isFirstStep: boolean }) {
  const { chatId } = useMessageList();
  const message = useMessage(messageId);
  const streamedText = useAppSelector(state => selectStreamedText(state, chatId, messageId));
  if (message?.imageRequest)
    return <ReplyImages message={message} request={message.imageRequest} />;
  return (
    message && <ReplyContent message={{ ...message, ...streamedText }} isFirstStep={isFirstStep} />
  );
}

function ReplyContent({ message, isFirstStep }: { message: Message; isFirstStep: boolean }) {
  const { clipboard } = useServices();
  const text = useDisplayText(message);
  const [sourceIndex, setSourceIndex] = useState<number | null>(null);
  const [linkUrl, setLinkUrl] = useState<string | null>(null);
  const isStreaming = isUnfinished(message);
  const documentCitations = message.citations.filter(citation => citation.kind === 'document');

  function openCitation(index: number) {
    const citation = message.citations[index];
    if (citation?.kind === 'web') setLinkUrl(citation.url);
    else setSourceIndex(index);
  }

  return (
    <>
      <ReplyActivity message={message} showsRetrieval={isFirstStep} onOpenCitation={openCitation} />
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
      <WebSourceChips message={message} onOpenLink={setLinkUrl} />
      {documentCitations.length > 0 && (
        <SourceSheet
          citations={documentCitations}
          index={sourceIndex}
          replyText={text}
          onChangeIndex={setSourceIndex}
          onClose={() => setSourceIndex(null)}
        />
      )}
      <LinkDialog url={linkUrl} onClose={() => setLinkUrl(null)} />
    </>
  );
}
