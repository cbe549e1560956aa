import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Banner, BottomSheet, IconTile, ListGroup, ListItem } from '../../components';
import type { KnowledgeDocument } from '../../core';
import { formatPageRanges } from '../../knowledge';
import { useDescribeDocument } from './captions';
import { DocumentError } from './DocumentError';
import { getDocumentIcon } from './documentIcon';
import { DocumentPreview } from './DocumentPreview';

interface DocumentSheetProps {
  /** The sheet is closed while this is `undefined`. */
  document: KnowledgeDocument | undefined;
  onRemove: (document: KnowledgeDocument) => void;
  onClose: () => void;
}

export function DocumentSheet({ document, onRemove, onClose }: DocumentSheetProps) {
  const { t } = useTranslation('knowledge');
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
          <ListGroup>
            <ListItem
              icon={Trash}
              tone="error"
              title={t('documents.remove')}
              onPress={() => onRemove(document)}
            />
          </ListGroup>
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
