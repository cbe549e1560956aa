import { useTranslation } from 'react-i18next';

import { Banner, BottomSheet, DeleteRow, IconTile } from '../../components';
import type { KnowledgeDocument } from '../../core';
import { deleteDocument, formatPageRanges } from '../../knowledge';
import { useServices } from '../../state/hooks';
import { useDescribeDocument } from './useDescribeDocument';
import { DocumentError } from './DocumentError';
import { getDocumentIcon } from './documentIcon';
import { DocumentPreview } from './DocumentPreview';

interface DocumentSheetProps {
  /** The sheet is closed while this is `undefined`. */
  document: KnowledgeDocument | undefined;
  onClose: () => void;
}

export function DocumentSheet({ document, onClose }: DocumentSheetProps) {
  const { t } = useTranslation('knowledge');
  const services = useServices();
  const describeDocument = useDescribeDocument();
  return (
    <BottomSheet
      visible={!!document}
      title={document?.name ?? ''}
      subtitle={document && describeDocument(document)}
      leading={document && <IconTile icon={getDocumentIcon(document)} tone="accent" />}
      fullHeight={(document?.sectionCount ?? 0) > 1}
      footer={
        document && (
          <DeleteRow
            label={t('documents.remove')}
            title={t('documents.removeTitle', { name: document.name })}
            message={t('documents.removeMessage')}
            onDelete={() => deleteDocument(services, document.id)}
          />
        )
      }
      onClose={onClose}
    >
      {document && <DocumentDetails document={document} />}
    </BottomSheet>
  );
}

function DocumentDetails({ document }: { document: KnowledgeDocument }) {
  const { id, error, emptyPageNumbers, sectionCount } = document;
  const { t } = useTranslation('knowledge');
  const count = emptyPageNumbers.length;
  return (
    <>
      {error && <DocumentError documentId={id} error={error} />}
      {!error && sectionCount === null && (
        <Banner
          tone="accent"
          title={t(document.state === 'queued' ? 'documents.queued' : 'documents.steps.extracting')}
        />
      )}
      {count > 0 && (
        <Banner
          tone="warning"
          title={t('documents.emptyPageCount', { count })}
          description={t('documents.emptyPages', {
            count,
            pageNumbers: formatPageRanges(emptyPageNumbers),
          })}
        />
      )}
      {sectionCount !== null && (
        <DocumentPreview key={id} document={document} sectionCount={sectionCount} />
      )}
    </>
  );
}
