import { useTranslation } from 'react-i18next';

import { ListGroup, SwitchRow } from '../../components';
import { sumBy, type KnowledgeBase, type KnowledgeDocument } from '../../core';
import { joinCaption } from '../../text';
import { useEditedValue } from './useEditedValue';
import { useSaveSettings } from './useSaveSettings';

interface EnabledSwitchProps {
  knowledgeBase: KnowledgeBase;
  readyDocuments: readonly KnowledgeDocument[];
}

export function EnabledSwitch({ knowledgeBase, readyDocuments }: EnabledSwitchProps) {
  const { t } = useTranslation('knowledge');
  const saveSettings = useSaveSettings(knowledgeBase.folderId);
  // The native switch moves back unless `value` changes in the render that follows the press.
  const [isEnabled, setIsEnabled] = useEditedValue(knowledgeBase.enabled);

  function handleValueChange(enabled: boolean) {
    setIsEnabled(enabled);
    void saveSettings({ enabled }, () => setIsEnabled(!enabled));
  }

  function getSubtitle() {
    if (!knowledgeBase.enabled) return t('documents.off');
    if (readyDocuments.length === 0) return t('documents.noneReady');
    const totalChunkCount = sumBy(readyDocuments, ({ chunkCount }) => chunkCount ?? 0);
    return joinCaption([
      t('documents.readyCount', { count: readyDocuments.length }),
      t('passageCount', { count: totalChunkCount }),
    ]);
  }

  return (
    <ListGroup>
      <SwitchRow
        title={t('documents.enabled')}
        subtitle={getSubtitle()}
        numberOfLines={2}
        value={isEnabled}
        onValueChange={handleValueChange}
      />
    </ListGroup>
  );
}
