import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components';
import { isEmbedModelMissing, type KnowledgeOverview } from '../../knowledge';

/** Says which provider, if any, receives the text of the documents. */
export function DestinationNote({ overview }: { overview: KnowledgeOverview }) {
  const { t } = useTranslation('knowledge');
  const provider = overview.status.embeddingProvider;
  if (isEmbedModelMissing(overview.knowledgeBase)) return null;
  return (
    <Footnote icon={ShieldCheck}>
      {provider
        ? t('destination.provider', { providerName: provider.name })
        : t('destination.device')}
    </Footnote>
  );
}
