import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BottomSheet,
  Button,
  EmptyState,
  ErrorBanner,
  MaxFontScaleContext,
  SearchField,
  Section,
  Skeleton,
  type OverlayProps,
} from '../../components';
import type { DocumentCitation, KnowledgeBase } from '../../core';
import { runTrialSearch, type TrialSearchResult } from '../../knowledge';
import { useServices } from '../../state/hooks';
import { createStyles, LARGE_FONT_SCALE } from '../../theme';
import { PassageList } from './PassageList';
import { SourceSheet } from './SourceSheet';

interface TrialSearchProps {
  knowledgeBase: KnowledgeBase;
}

/** "Try a search": shows the passages and scores that a question gets with the current settings. */
export function TrialSearchSheet({
  knowledgeBase,
  ...overlayProps
}: TrialSearchProps & OverlayProps) {
  const { t } = useTranslation('knowledge');
  return (
    <BottomSheet
      {...overlayProps}
      title={t('search.title')}
      subtitle={t('search.description')}
      fullHeight
    >
      <TrialSearchForm knowledgeBase={knowledgeBase} />
    </BottomSheet>
  );
}

function TrialSearchForm({ knowledgeBase }: TrialSearchProps) {
  const { t } = useTranslation('knowledge');
  const styles = useStyles();
  const [text, setText] = useState('');
  const [submission, setSubmission] = useState({ question: '', key: 0 });
  const submitQuestion = () => setSubmission({ question: text.trim(), key: submission.key + 1 });

  return (
    <>
      <View style={styles.form}>
        <SearchField
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitQuestion}
          style={styles.field}
        />
        <MaxFontScaleContext value={LARGE_FONT_SCALE}>
          <Button
            label={t('search.submit')}
            variant="tonal"
            disabled={text.trim() === ''}
            onPress={submitQuestion}
          />
        </MaxFontScaleContext>
      </View>
      {submission.question !== '' && (
        <TrialSearchResults
          key={submission.key}
          knowledgeBase={knowledgeBase}
          question={submission.question}
          onRetry={submitQuestion}
        />
      )}
    </>
  );
}

interface TrialSearchResultsProps extends TrialSearchProps {
  question: string;
  onRetry: () => void;
}

function TrialSearchResults({ knowledgeBase, question, onRetry }: TrialSearchResultsProps) {
  const { folderId, searchMode, minScore } = knowledgeBase;
  const { t } = useTranslation('knowledge');
  const services = useServices();
  const [result, setResult] = useState<TrialSearchResult>();
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    const controller = new AbortController();
    runTrialSearch(services, { folderId, question, signal: controller.signal }).then(
      setResult,
      setError
    );
    return () => controller.abort();
  }, [services, folderId, question]);

  if (error) return <ErrorBanner error={error} onRetry={onRetry} />;
  if (!result) return <Skeleton />;
  return (
    <>
      {result.citations.length === 0 && (
        <EmptyState
          compact
          icon={SearchX}
          title={t('retrieval.noMatch')}
          description={t(
            searchMode === 'keyword' ? 'search.noKeywordMatchHint' : 'search.noMatchHint'
          )}
        />
      )}
      <PassageSection title={t('search.sent')} citations={result.citations} question={question} />
      <PassageSection
        title={t('search.belowMinimum', { minScore: minScore.toFixed(2) })}
        citations={result.belowMinScore}
        question={question}
      />
    </>
  );
}

interface PassageSectionProps {
  title: string;
  citations: DocumentCitation[];
  question: string;
}

function PassageSection({ title, citations, question }: PassageSectionProps) {
  const { t } = useTranslation('knowledge');
  const [sourceIndex, setSourceIndex] = useState<number | null>(null);
  if (citations.length === 0) return null;
  return (
    <Section title={title} detail={t('passageCount', { count: citations.length })}>
      <PassageList citations={citations} onOpenSource={setSourceIndex} />
      <SourceSheet
        citations={citations}
        index={sourceIndex}
        replyText={question}
        onChangeIndex={setSourceIndex}
        onClose={() => setSourceIndex(null)}
      />
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  form: { flexDirection: 'row', alignItems: 'center', gap: spacing.space8 },
  field: { flex: 1 },
}));
