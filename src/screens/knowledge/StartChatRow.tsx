import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListItem } from '../../components';
import { NewChatSheet } from '../home/newChat/NewChatSheet';

export function StartChatRow({ folderId }: { folderId: string }) {
  const { t } = useTranslation('knowledge');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListGroup>
        <ListItem
          icon={MessageSquare}
          title={t('documents.startChat')}
          chevron
          onPress={() => setIsSheetVisible(true)}
        />
      </ListGroup>
      <NewChatSheet
        visible={isSheetVisible}
        initialFolderId={folderId}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
