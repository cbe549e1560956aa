import { skipToken } from '@reduxjs/toolkit/query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, BottomSheet, Button, IconButton, IconTile } from '../../components';
import type { DocumentCitation } from '../../core';
import { findSupportingSentence } from '../../knowledge';
import { useServices } from '../../state/hooks';
import { useFindDocumentQuery, useListFolderNamesQuery } from '../../state/knowledgeApi';
import { joinCaption } from '../../text';
import { createStyles, useIsNarrowWindow } from '../../theme';
import { Pager } from './Pager';
import { PassageCard } from './PassageCard';
import { ScoreBadge } from './ScoreBadge';
import { ViewPageButton } from './ViewPageButton';

interface SourceSheetProps {
  citations: readonly DocumentCitation[];
  /** The citation to show. The sheet is closed while this is `null`. */
  index: number | null;
  /** The sentence with the most words in common with this text is highlighted. */
  replyText: string;
  onChangeIndex: (index: number) => void;
  onClose: () => void;
}

/** The exact passage that was sent to the model. */
export function SourceSheet(props: SourceSheetProps) {
  // Every cited reply has a sheet. Until it opens, it must not subscribe to the store.
  const [hasOpened, setHasOpened] = useState(false);
  if (props.index !== null && !hasOpened) setHasOpened(true);
  return hasOpened && <OpenedSourceSheet {...props} />;
}

function OpenedSourceSheet({
  citations,
  index,
  replyText,
  onChangeIndex,
  onClose,
}: SourceSheetProps) {
  const { t } = useTranslation('knowledge');
  const styles = useStyles();
  const citation = index === null ? undefined : citations[index];
  const { currentData: document } = useFindDocumentQuery(citation?.documentId ?? skipToken);
  const { currentData: folderNames } = useListFolderNamesQuery(document?.folderId ?? skipToken);

  function describeLocation({ pageNumber, chunkOrdinal }: DocumentCitation) {
    const total = document?.chunkCount ?? 0;
    return joinCaption([
      folderNames?.at(-1),
      pageNumber !== null && t('page', { pageNumber }),
      chunkOrdinal < total && t('source.position', { number: chunkOrdinal + 1, total }),
    ]);
  }

  const footer = citation && index !== null && (
    <>
      {document && citation.pageNumber !== null && (
        <ViewPageButton document={document} pageNumber={citation.pageNumber} />
      )}
      <View style={styles.row}>
        <CopyPassageButton key={index} text={citation.text} />
        <Pager
          label={t('source.pager', { number: index + 1, total: citations.length })}
          index={index}
          count={citations.length}
          onChangeIndex={onChangeIndex}
        />
      </View>
    </>
  );

  return (
    <BottomSheet
      visible={!!citation}
      title={citation?.documentName ?? ''}
      subtitle={citation && describeLocation(citation)}
      leading={<IconTile icon={FileText} tone="accent" />}
      footer={footer}
      onClose={onClose}
    >
      {citation && (
        <>
          <View style={styles.row}>
            {citation.similarity !== null && <ScoreBadge similarity={citation.similarity} />}
            {document === null ? (
              <Badge label={t('source.removed')} tone="warning" />
            ) : (
              <Badge label={t('source.stored')} icon={Smartphone} />
            )}
          </View>
          <PassageCard
            text={citation.text}
            highlightedText={findSupportingSentence(citation.text, replyText)}
          />
        </>
      )}
    </BottomSheet>
  );
}

function CopyPassageButton({ text }: { text: string }) {
  const { t } = useTranslation(['knowledge', 'common']);
  const { clipboard } = useServices();
  const isNarrowWindow = useIsNarrowWindow();
  const [isCopied, setIsCopied] = useState(false);

  function copyPassage() {
    clipboard.setText(text);
    setIsCopied(true);
  }

  const action = {
    label: t(isCopied ? 'common:copied' : 'source.copy'),
    icon: isCopied ? Check : Copy,
    onPress: copyPassage,
  };
  return isNarrowWindow ? <IconButton {...action} /> : <Button {...action} variant="outlined" />;
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.space8 },
}));
