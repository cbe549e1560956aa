import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView, Section } from '../../components';
import type { KnowledgeDocument } from '../../core';
import { useFindDocumentSectionQuery } from '../../state/knowledgeApi';
import { createStyles } from '../../theme';
import { Pager } from './Pager';
import { PassageCard } from './PassageCard';
import { ViewPageButton } from './ViewPageButton';

interface DocumentPreviewProps {
  document: KnowledgeDocument;
  sectionCount: number;
}

/** Shows the extracted text one section at a time. */
export function DocumentPreview({ document, sectionCount }: DocumentPreviewProps) {
  const { t } = useTranslation('knowledge');
  const styles = useStyles();
  const [ordinal, setOrdinal] = useState(0);
  const sectionQuery = useFindDocumentSectionQuery({ documentId: document.id, ordinal });
  const pageNumber = sectionQuery.data?.pageNumber ?? null;
  const pagerLabel =
    pageNumber === null
      ? t('preview.part', { number: ordinal + 1, total: sectionCount })
      : t('preview.page', { pageNumber });

  return (
    <Section title={t('preview.heading')}>
      {(pageNumber !== null || sectionCount > 1) && (
        <View style={styles.controls}>
          {pageNumber !== null && (
            <ViewPageButton document={document} pageNumber={pageNumber} compact />
          )}
          <Pager
            label={pagerLabel}
            index={ordinal}
            count={sectionCount}
            onChangeIndex={setOrdinal}
          />
        </View>
      )}
      <QueryView query={sectionQuery} inline>
        {section => section && <PassageCard text={section.text} />}
      </QueryView>
    </Section>
  );
}

const useStyles = createStyles(() => ({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
}));
