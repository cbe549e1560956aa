import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import {
  EmptyState,
  getRowPosition,
  ListGroup,
  QueryStatus,
  ScreenFooter,
  SectionHeader,
  useListContentStyle,
  useSnackbar,
  type Action,
} from '../../components';
import type { KnowledgeDocument } from '../../core';
import { cancelIndexing, type KnowledgeOverview, type SkippedFile } from '../../knowledge';
import { useServices } from '../../state/hooks';
import { useListDocumentsQuery } from '../../state/knowledgeApi';
import { createStyles } from '../../theme';
import { AddDocumentsButton } from './AddDocumentsButton';
import { DestinationNote } from './DestinationNote';
import { DocumentRow, SkippedFileRow } from './DocumentRow';
import { DocumentSheet } from './DocumentSheet';
import { EnabledSwitch } from './EnabledSwitch';
import { IndexBanner } from './IndexBanner';
import { StartChatRow } from './StartChatRow';

interface DocumentsTabProps {
  overview: KnowledgeOverview;
  onChooseModel: () => void;
  skippedFiles: SkippedFile[];
  onChangeSkippedFiles: (skippedFiles: SkippedFile[]) => void;
}

type Row = KnowledgeDocument | SkippedFile;

interface RowSection {
  key: string;
  title: string;
  action?: Action;
  data: Row[];
}

export function DocumentsTab({
  overview,
  onChooseModel,
  skippedFiles,
  onChangeSkippedFiles,
}: DocumentsTabProps) {
  const { folderId } = overview.knowledgeBase;
  const { t } = useTranslation(['knowledge', 'common']);
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const services = useServices();
  const { showError } = useSnackbar();
  // Indexing refetches often. Without `isFetching`, only changed data renders the list again.
  const documentsQuery = useListDocumentsQuery(folderId, {
    selectFromResult: ({ data, error }) => ({ data, error }),
  });
  const [openDocumentId, setOpenDocumentId] = useState<string | null>(null);
  const documents = documentsQuery.data;
  if (!documents) return <QueryStatus query={documentsQuery} />;

  const readyDocuments = documents.filter(document => document.state === 'ready');
  const otherDocuments = documents.filter(document => document.state !== 'ready');
  const isRebuilding = otherDocuments.some(document => document.awaitsRebuild);
  const cancelAction: Action = {
    label: t('common:cancel'),
    onPress: () => cancelIndexing(services, folderId).catch(showError),
  };
  const sections: RowSection[] = [
    {
      key: 'other',
      title: t(isRebuilding ? 'documents.toRebuild' : 'documents.justAdded'),
      action: overview.status.isIndexing ? cancelAction : undefined,
      data: [...otherDocuments, ...skippedFiles],
    },
    {
      key: 'ready',
      title: t('documents.heading', { count: readyDocuments.length }),
      data: readyDocuments,
    },
  ];

  function renderRow(row: Row) {
    return 'state' in row ? (
      <DocumentRow document={row} onOpen={setOpenDocumentId} />
    ) : (
      <SkippedFileRow
        file={row}
        onDismiss={() => onChangeSkippedFiles(skippedFiles.filter(file => file !== row))}
      />
    );
  }

  return (
    <>
      <SectionList<Row, RowSection>
        sections={sections.filter(section => section.data.length > 0)}
        keyExtractor={row => row.id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <IndexBanner overview={overview} onChooseModel={onChooseModel} />
            <EnabledSwitch knowledgeBase={overview.knowledgeBase} readyDocuments={readyDocuments} />
            <DestinationNote overview={overview} />
            {overview.status.availability === 'available' && <StartChatRow folderId={folderId} />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={BookOpen}
            title={t('documents.emptyTitle')}
            description={t('documents.emptyDescription')}
          />
        }
        renderSectionHeader={({ section }) => (
          <SectionHeader title={section.title} action={section.action} />
        )}
        renderItem={({ item, index, section }) => (
          <ListGroup {...getRowPosition(index, section.data.length)}>{renderRow(item)}</ListGroup>
        )}
      />
      <ScreenFooter>
        <AddDocumentsButton overview={overview} onFilesAdded={onChangeSkippedFiles} />
      </ScreenFooter>
      <DocumentSheet
        document={documents.find(document => document.id === openDocumentId)}
        onClose={() => setOpenDocumentId(null)}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.space12 },
}));
