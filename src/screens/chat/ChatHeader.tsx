import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChatDetails } from '../../chat';
import { ChatAppBar, IconButton } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { ChatActionsSheet } from '../home/ChatActionsSheet';
import { ParametersSheet } from './parameters/ParametersSheet';

interface ChatHeaderProps extends ChatDetails {
  onOpenModelPicker: () => void;
}

export function ChatHeader({ chat, model, onOpenModelPicker }: ChatHeaderProps) {
  const { t } = useTranslation(['chat', 'errors', 'home']);
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'parameters' | 'actions' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ChatAppBar
        title={chat.title || t('newChat')}
        subtitle={model?.displayName ?? t('errors:model_missing.title')}
        warning={!model}
        titleHint={t('chooseModel')}
        onTitlePress={onOpenModelPicker}
      >
        <IconButton
          icon={SlidersHorizontal}
          label={t('parameters.title')}
          disabled={!model}
          onPress={() => setOpenSheet('parameters')}
        />
        <IconButton
          icon={Ellipsis}
          label={t('home:chat.actions')}
          onPress={() => setOpenSheet('actions')}
        />
      </ChatAppBar>
      <ChatActionsSheet
        chatId={chat.id}
        visible={openSheet === 'actions'}
        onClose={closeSheet}
        onDeleted={() => navigation.goBack()}
      />
      {model && (
        <ParametersSheet
          chat={chat}
          model={model}
          visible={openSheet === 'parameters'}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
