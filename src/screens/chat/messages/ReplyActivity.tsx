import Globe from 'lucide-react-native/icons/globe';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';

import { isUnfinished } from '../../../chat';
import { ActivityRow, ListGroup, ListItem } from '../../../components';
import { CitationMarker, Markdown } from '../../../components/markdown';
import type { Message } from '../../../core';
import { useFormatters } from '../../../i18n';
import { useServices } from '../../../state/hooks';
import { RetrievalRow } from '../../knowledge/RetrievalRow';
import { AnchoredActivityCard } from './AnchoredActivityCard';
import { listWebSources } from './webSources';

interface ReplyActivityProps {
  message: Message;
  /** Every request of a reply carries the same passages, so only the first shows the search. */
  showsRetrieval: boolean;
  onOpenCitation: (index: number) => void;
}

/** What the model did before it answered: document search, reasoning and web search. */
export function ReplyActivity({ message, showsRetrieval, onOpenCitation }: ReplyActivityProps) {
  const { t } = useTranslation('chat');
  const documentCount = showsRetrieval ? message.searchedDocumentCount : null;
  const webSources = listWebSources(message.citations);
  if (documentCount === null && message.reasoning === '' && webSources.length === 0) return null;

  return (
    <AnchoredActivityCard messageId={message.id}>
      {documentCount !== null && (
        <RetrievalRow
          documentCount={documentCount}
          citations={message.citations.filter(citation => citation.kind === 'document')}
          onOpenSource={onOpenCitation}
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
                onPress={() => onOpenCitation(citationNumber - 1)}
              />
            ))}
          </ListGroup>
        </ActivityRow>
      )}
    </AnchoredActivityCard>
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
