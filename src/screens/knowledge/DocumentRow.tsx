import FileX from 'lucide-react-native/icons/file-x';
import Files from 'lucide-react-native/icons/files';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  IconButton,
  IconTile,
  ListItem,
  ProgressBar,
  Text,
  useSnackbar,
} from '../../components';
import type { ErrorInfo, KnowledgeDocument } from '../../core';
import { useTranslateError } from '../../i18n';
import { deleteDocument, PDF_MIME, type SkippedFile } from '../../knowledge';
import { useAppSelector, useServices } from '../../state/hooks';
import { createStyles } from '../../theme';
import { useDescribeDocument } from './useDescribeDocument';
import { getDocumentIcon } from './documentIcon';

interface DocumentRowProps {
  document: KnowledgeDocument;
  onOpen: (documentId: string) => void;
}

/** Memoised, because the whole list renders again whenever one document changes its state. */
export const DocumentRow = memo(function DocumentRow(props: DocumentRowProps) {
  const { state, error } = props.document;
  if (error) return <FailedDocumentRow {...props} error={error} />;
  if (state === 'chunking' || state === 'embedding') return <RunningDocumentRow {...props} />;
  return <IdleDocumentRow {...props} />;
});

function IdleDocumentRow({ document, onOpen }: DocumentRowProps) {
  const { t } = useTranslation('knowledge');
  const describeDocument = useDescribeDocument();
  const emptyPageCount = document.emptyPageNumbers.length;
  return (
    <ListItem
      leading={<IconTile icon={getDocumentIcon(document)} tone="neutral" />}
      title={document.name}
      subtitle={describeDocument(document)}
      trailing={
        document.state === 'ready' ? (
          <Badge label={t('documents.ready')} tone="success" />
        ) : (
          <Badge label={t('documents.queued')} />
        )
      }
      onPress={() => onOpen(document.id)}
    >
      {emptyPageCount > 0 && (
        <Text variant="footnote" color="warning">
          {t('documents.emptyPageCount', { count: emptyPageCount })}
        </Text>
      )}
    </ListItem>
  );
}

function RunningDocumentRow({ document, onOpen }: DocumentRowProps) {
  const { t } = useTranslation('knowledge');
  const styles = useStyles();
  const describeDocument = useDescribeDocument();
  const progress = useAppSelector(state => state.indexing[document.id]);
  const fraction = progress && progress.completedCount / progress.totalCount;

  function renderSubtitle() {
    if (!progress) return describeDocument(document);
    const { step, completedCount, totalCount, retryCause } = progress;
    if (!retryCause) return t(`documents.steps.${step}`, { completedCount, totalCount });
    return <ErrorCaption error={retryCause} tone="warning" hint={t('documents.retrying')} />;
  }

  return (
    <ListItem
      leading={<IconTile icon={getDocumentIcon(document)} tone="accent" />}
      title={document.name}
      titleAccessory={
        fraction !== undefined && (
          <Text variant="footnote" color="accent" tabular style={styles.percentage}>
            {Math.floor(fraction * 100)}%
          </Text>
        )
      }
      subtitle={renderSubtitle()}
      onPress={() => onOpen(document.id)}
    >
      <View style={styles.progress}>
        <ProgressBar label={document.name} progress={fraction} />
      </View>
    </ListItem>
  );
}

function FailedDocumentRow({ document, error, onOpen }: DocumentRowProps & { error: ErrorInfo }) {
  const { t } = useTranslation('knowledge');
  const services = useServices();
  const { showError } = useSnackbar();
  // Removing a file that gave no text loses nothing, so it needs no confirmation.
  const isDisposable = document.sectionCount === null && !document.isPasted;
  const isScan = error.code === 'no_text_found' && document.mime === PDF_MIME;
  const hint = t(isScan ? 'documents.hints.scan' : 'documents.hints.details');
  return (
    <ListItem
      leading={<IconTile icon={FileX} tone="error" />}
      title={document.name}
      subtitle={<ErrorCaption error={error} tone="error" hint={hint} />}
      numberOfLines={2}
      chevron={!isDisposable}
      control={
        isDisposable && (
          <RemoveButton
            label={t('documents.removeNamed', { name: document.name })}
            onPress={() => deleteDocument(services, document.id).catch(showError)}
          />
        )
      }
      onPress={() => onOpen(document.id)}
    />
  );
}

export function SkippedFileRow({ file, onDismiss }: { file: SkippedFile; onDismiss: () => void }) {
  const { t } = useTranslation('knowledge');
  const translateError = useTranslateError();
  const { showSnackbar } = useSnackbar();
  const isDuplicate = file.error.code === 'document_duplicate';
  const tone = isDuplicate ? 'warning' : 'error';
  const hint = t(isDuplicate ? 'documents.hints.duplicate' : 'documents.hints.skipped');
  return (
    <ListItem
      leading={<IconTile icon={isDuplicate ? Files : FileX} tone={tone} />}
      title={file.name}
      subtitle={<ErrorCaption error={file.error} tone={tone} hint={hint} />}
      numberOfLines={2}
      control={
        <RemoveButton
          label={t('documents.dismissNamed', { name: file.name })}
          onPress={onDismiss}
        />
      }
      onPress={() => showSnackbar({ ...translateError(file.error), tone })}
    />
  );
}

function RemoveButton({ label, onPress }: { label: string; onPress: () => void }) {
  return <IconButton icon={X} size={18} color="textTertiary" label={label} onPress={onPress} />;
}

interface ErrorCaptionProps {
  error: ErrorInfo;
  tone: 'warning' | 'error';
  hint: string;
}

function ErrorCaption({ error, tone, hint }: ErrorCaptionProps) {
  const translateError = useTranslateError();
  return (
    <>
      <Text variant="footnote" font="medium" color={tone}>
        {translateError(error).title}
      </Text>
      {` · ${hint}`}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  percentage: { marginLeft: 'auto' },
  progress: { paddingTop: 6, paddingBottom: spacing.space4 },
}));
