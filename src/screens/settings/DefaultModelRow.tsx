import { skipToken } from '@reduxjs/toolkit/query';
import Box from 'lucide-react-native/icons/box';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListItem } from '../../components';
import { useSettings } from '../../state/hooks';
import { useFindModelQuery } from '../../state/providersApi';
import { ModelPickerSheet } from '../models/ModelPickerSheet';
import { useChangeSettings } from './useChangeSettings';

export function DefaultModelRow() {
  const { t } = useTranslation(['settings', 'common']);
  const { defaultModelId } = useSettings();
  const changeSettings = useChangeSettings();
  const { currentData: selection } = useFindModelQuery(defaultModelId ?? skipToken);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isModelDeleted = selection === null;

  return (
    <>
      <ListItem
        icon={Box}
        title={t('defaultModel')}
        value={defaultModelId ? selection?.model.displayName : t('common:notSet')}
        trailing={isModelDeleted && <Badge tone="warning" label={t('modelMissing')} />}
        numberOfLines={2}
        chevron
        onPress={() => setIsPickerVisible(true)}
      />
      <ModelPickerSheet
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('defaultModel')}
        capability="chat"
        selectedModelId={defaultModelId}
        onSelect={model => changeSettings({ defaultModelId: model.id })}
      />
    </>
  );
}
