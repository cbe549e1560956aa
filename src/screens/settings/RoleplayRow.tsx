import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components';
import { PersonaSheet } from '../characters/PersonaSheet';
import { useUserName } from '../characters/useUserName';

export function RoleplayRow() {
  const { t } = useTranslation('settings');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListItem
        icon={UserRound}
        title={t('persona')}
        value={useUserName()}
        chevron
        onPress={() => setIsSheetVisible(true)}
      />
      <PersonaSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
