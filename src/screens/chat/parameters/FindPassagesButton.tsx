import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RetrievedChunks } from '../../../chat';
import { Button, Footnote, useSnackbar } from '../../../components';
import { retrieveChunks } from '../../../knowledge';
import { useServices } from '../../../state/hooks';
import { useGetRetrievalStatusQuery } from '../../../state/knowledgeApi';

interface FindPassagesButtonProps {
  folderId: string | null;
  question: string;
  previousQuestion: string | undefined;
  retrieval: RetrievedChunks | null;
  onRetrieved: (retrieval: RetrievedChunks | null) => void;
}

/** Retrieval can send the draft to an embedding provider, so the preview waits to be asked. */
export function FindPassagesButton({
  retrieval,
  onRetrieved,
  ...request
}: FindPassagesButtonProps) {
  const { t } = useTranslation('chat');
  const services = useServices();
  const { showError } = useSnackbar();
  const status = useGetRetrievalStatusQuery(request.folderId).data;
  const [isSearching, setIsSearching] = useState(false);
  if (status?.availability !== 'available') return null;
  if (retrieval)
    return (
      retrieval.citations.length === 0 && (
        <Footnote icon={BookOpen}>{t('inspector.noPassages')}</Footnote>
      )
    );
  if (!request.question)
    return <Footnote icon={BookOpen}>{t('inspector.passagesNeedDraft')}</Footnote>;

  async function findPassages() {
    setIsSearching(true);
    await retrieveChunks(services, request).then(onRetrieved, showError);
    setIsSearching(false);
  }

  return (
    <>
      <Button
        label={t('inspector.findPassages')}
        icon={BookOpen}
        variant="tonal"
        loading={isSearching}
        onPress={findPassages}
      />
      {status.embeddingProvider && (
        <Footnote>
          {t('inspector.findPassagesNote', { provider: status.embeddingProvider.name })}
        </Footnote>
      )}
    </>
  );
}
