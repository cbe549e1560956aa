import Clipboard from 'lucide-react-native/icons/clipboard';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, IconTile, ListGroup, ListItem, useSnackbar } from '../../components';
import { addDocuments, type KnowledgeOverview, type SkippedFile } from '../../knowledge';
import { useServices } from '../../state/hooks';
import { DestinationNote } from './DestinationNote';
import { PasteTextSheet } from './PasteTextSheet';

interface AddDocumentsButtonProps {
  overview: KnowledgeOverview;
  onFilesAdded: (skippedFiles: SkippedFile[]) => void;
}

export function AddDocumentsButton({ overview, onFilesAdded }: AddDocumentsButtonProps) {
  const { folderId } = overview.knowledgeBase;
  const { t } = useTranslation('knowledge');
  const services = useServices();
  const { showError } = useSnackbar();
  const [openSheet, setOpenSheet] = useState<'source' | 'paste' | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const closeSheet = () => setOpenSheet(null);

  async function addPickedFiles() {
    closeSheet();
    try {
      const files = await services.documentPicker.pickFiles({ allowsMultiple: true });
      if (files.length === 0) return;
      setIsAdding(true);
      const skippedFiles = await addDocuments(services, folderId, files);
      services.haptics.playFeedback(skippedFiles.length === 0 ? 'success' : 'error');
      onFilesAdded(skippedFiles);
    } catch (error) {
      showError(error);
    } finally {
      setIsAdding(false);
    }
  }

  return (
    <>
      <Button
        label={t('documents.add')}
        icon={Plus}
        loading={isAdding}
        onPress={() => setOpenSheet('source')}
      />
      <BottomSheet visible={openSheet === 'source'} title={t('documents.add')} onClose={closeSheet}>
        <ListGroup>
          <ListItem
            leading={<IconTile icon={FileText} tone="accent" />}
            title={t('documents.chooseFiles')}
            subtitle={t('documents.chooseFilesHint')}
            numberOfLines={2}
            onPress={addPickedFiles}
          />
          <ListItem
            leading={<IconTile icon={Clipboard} tone="accent" />}
            title={t('documents.pasteText')}
            subtitle={t('documents.pasteTextHint')}
            numberOfLines={2}
            onPress={() => setOpenSheet('paste')}
          />
        </ListGroup>
        <DestinationNote overview={overview} />
      </BottomSheet>
      <PasteTextSheet visible={openSheet === 'paste'} folderId={folderId} onClose={closeSheet} />
    </>
  );
}
