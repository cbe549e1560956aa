import Globe from 'lucide-react-native/icons/globe';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';

import { isUnfinished, type BranchEntry, type MessageGroup } from '../../../chat';
import { ActivityRow, ListGroup, ListItem } from '../../../components';
import { CitationMarker, Markdown } from '../../../components/markdown';
import type { Message } from '../../../core';
import { useFormatters } from '../../../i18n';
import { useServices } from '../../../state/hooks';
import { RetrievalRow } from '../../knowledge/RetrievalRow';
import { ToolCallRow } from '../../tools/ToolCallRow';
import { AnchoredActivityCard } from './AnchoredActivityCard';
import { useStreamedMessage } from './messageHooks';
import { useCitationOverlays } from './useCitationOverlays';
import { listWebSources } from './webSources';

/** One card with what the model did between two texts: searches, reasoning and decided tool calls. */
export function ReplyActivity({ entries }: { entries: MessageGroup }) {
  const [firstEntry] = entries;
  const firstMessage = useStreamedMessage(firstEntry.id);
  const hasToolCall = entries.some(({ role }) => role === 'tool');
  if (!hasToolCall && !(firstMessage && hasActivity(firstMessage))) return null;
  return (
    <AnchoredActivityCard messageId={firstEntry.id}>
      {entries.map(entry => (
        <EntryRows key={entry.id} entry={entry} />
      ))}
    </AnchoredActivityCard>
  );
}

function hasActivity({ searchedDocumentCount, reasoning, citations }: Message): boolean {
  return searchedDocumentCount !== null || reasoning !== '' || listWebSources(citations).length > 0;
}

function EntryRows({ entry }: { entry: BranchEntry }) {
  const message = useStreamedMessage(entry.id);
  if (message?.toolRun) return <ToolCallRow run={message.toolRun} imagePaths={message.images} />;
  // Every request of a reply carries the same passages, so only the first shows the search.
  return message && <RequestRows message={message} showsRetrieval={!entry.continuesReply} />;
}

function RequestRows({ message, showsRetrieval }: { message: Message; showsRetrieval: boolean }) {
  const { t } = useTranslation('chat');
  const { documentCitations, openCitation, overlays } = useCitationOverlays(message);
  const documentCount = showsRetrieval ? message.searchedDocumentCount : null;
  const webSources = listWebSources(message.citations);

  return (
    <>
      {documentCount !== null && (
        <RetrievalRow
          documentCount={documentCount}
          citations={documentCitations}
          onOpenSource={openCitation}
        />
      )}
      {message.reasoning !== '' && <ReasoningRow message={message} />}
      {webSources.length > 0 && (
        <ActivityRow
          icon={Globe}
          title={t('reply.searchedWeb')}
          detail={t('reply.sourceCount', { count: webSources.length })}
        >
          <ListGroup>
            {webSources.map(({ citationNumber, title, siteName }) => (
              <ListItem
                key={citationNumber}
                leading={<CitationMarker citationNumber={citationNumber} />}
                title={title || siteName}
                onPress={() => openCitation(citationNumber - 1)}
              />
            ))}
          </ListGroup>
        </ActivityRow>
      )}
      {overlays}
    </>
  );
}

function ReasoningRow({ message }: { message: Message }) {
  const { t } = useTranslation('chat');
  const { formatDuration } = useFormatters();
  const { clipboard } = useServices();
  const isThinking = isUnfinished(message) && message.content === '';
  const duration = formatDuration(message.reasoningDurationMs ?? 0);
  return (
    <ActivityRow
      icon={Lightbulb}
      title={isThinking ? t('reply.thinking') : t('reply.thought', { duration })}
      loading={isThinking}
    >
      <Markdown
        text={message.reasoning}
        isStreaming={isThinking}
        variant="muted"
        onCopyCode={clipboard.setText}
      />
    </ActivityRow>
  );
}
