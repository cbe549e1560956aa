import { useTranslation } from 'react-i18next';

import type { OverlayProps } from '../../components';
import type { KnowledgeBase } from '../../core';
import { ModelPickerSheet } from '../models/ModelPickerSheet';
import { useSaveSettings } from './useSaveSettings';

interface EmbeddingModelSheetProps extends OverlayProps {
  knowledgeBase: KnowledgeBase;
}

export function EmbeddingModelSheet({ knowledgeBase, ...overlayProps }: EmbeddingModelSheetProps) {
  const { t } = useTranslation('knowledge');
  const saveSettings = useSaveSettings(knowledgeBase.folderId);
  return (
    <ModelPickerSheet
      {...overlayProps}
      title={t('settings.embeddingModel')}
      capability="embedding"
      selectedModelId={knowledgeBase.embedModelId}
      onSelect={model => saveSettings({ embedModelId: model.id })}
    />
  );
}
