import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, QueryStatus, useSnackbar, type OverlayProps } from '../../components';
import { useFormatters } from '../../i18n';
import { useUpdateChatMutation } from '../../state/chatApi';
import { useGetChatSummaryQuery } from '../../state/homeApi';
import { joinCaption } from '../../text';
import { ChatActionRows, type ChatActionStep } from './chatActions/ChatActionRows';
import { ExportOptions } from './chatActions/ExportOptions';
import { RenameChatDialog } from './chatActions/RenameChatDialog';
import { ChatAvatar } from './ChatAvatar';
import { FolderPickerSheet } from './folders/FolderPickerSheet';

interface ChatActionsSheetProps extends OverlayProps {
  /** Can be `null` while the sheet is closed. */
  chatId: string | null;
  onDeleted?: () => void;
}

/** The actions of one chat. An action with a second step replaces the sheet until it ends. */
export function ChatActionsSheet({ chatId, visible, onClose, onDeleted }: ChatActionsSheetProps) {
  const { t } = useTranslation(['home', 'errors']);
  const { formatCost } = useFormatters();
  const { showError } = useSnackbar();
  const query = useGetChatSummaryQuery(visible && chatId ? chatId : skipToken);
  const [updateChat] = useUpdateChatMutation();
  const [step, setStep] = useState<ChatActionStep | null>(null);
  const chat = query.currentData;

  function finishStep() {
    setStep(null);
    onClose();
  }

  function moveChat(folderId: string | null) {
    if (chatId) updateChat({ chatId, changes: { folderId } }).unwrap().catch(showError);
  }

  const header = chat && {
    title: chat.title || t('newChat'),
    subtitle: joinCaption([
      chat.modelName ?? t('errors:model_missing.title'),
      t('messageCount', { count: chat.messageCount }),
      chat.costUsd > 0 && formatCost(chat.costUsd),
    ]),
    leading: <ChatAvatar chat={chat} />,
  };
  const isLoaded = chat !== undefined || query.isError;

  return (
    <>
      <BottomSheet
        visible={visible && isLoaded && step === null}
        title={t('chat.actions')}
        onClose={onClose}
        {...header}
      >
        {chat ? (
          <ChatActionRows chat={chat} onStep={setStep} onClose={onClose} onDeleted={onDeleted} />
        ) : (
          <QueryStatus query={query} inline />
        )}
      </BottomSheet>
      {chat && step === 'rename' && <RenameChatDialog chat={chat} onClose={finishStep} />}
      <FolderPickerSheet
        visible={step === 'move'}
        title={t('moveToFolder')}
        rootLabel={t('unfiled')}
        selectedFolderId={chat?.folderId ?? null}
        onSelect={moveChat}
        onClose={finishStep}
      />
      <BottomSheet visible={step === 'export'} title={t('export.title')} onClose={finishStep}>
        {chat && <ExportOptions chatId={chat.id} onFinished={finishStep} />}
      </BottomSheet>
    </>
  );
}
