import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from '../../components';
import { PassageList, type CitationListProps } from './PassageList';

interface RetrievalRowProps extends CitationListProps {
  documentCount: number;
}

/** A reply's document search, as a row of its `ActivityCard`. */
export function RetrievalRow({ documentCount, citations, onOpenSource }: RetrievalRowProps) {
  const { t } = useTranslation('knowledge');
  const hasMatches = citations.length > 0;
  return (
    <ActivityRow
      icon={BookOpen}
      title={t('retrieval.searched', { count: documentCount })}
      detail={hasMatches ? t('passageCount', { count: citations.length }) : t('retrieval.noMatch')}
    >
      {hasMatches && <PassageList citations={citations} onOpenSource={onOpenSource} />}
    </ActivityRow>
  );
}
