import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../../../components';
import { PersonaSheet } from '../PersonaSheet';
import { useUserName } from '../useUserName';

export function PersonaRow() {
  const { t } = useTranslation('characters');
  const userName = useUserName();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListItem
        title={t('editor.persona')}
        value={userName}
        chevron
        onPress={() => setIsSheetVisible(true)}
      />
      <PersonaSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
