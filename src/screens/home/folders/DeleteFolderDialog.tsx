import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListGroup, QueryStatus, RadioRow, useSnackbar } from '../../../components';
import type { Folder } from '../../../core';
import type { ChatDisposition, FolderContents } from '../../../folders';
import { useCountFolderContentsQuery, useDeleteFolderMutation } from '../../../state/homeApi';

const chatDispositions: ChatDisposition[] = ['unfile', 'delete'];

export function DeleteFolderDialog({ folder, onClose }: { folder: Folder; onClose: () => void }) {
  const { t } = useTranslation('home', { keyPrefix: 'deleteFolder' });
  const { showError } = useSnackbar();
  const query = useCountFolderContentsQuery(folder.id);
  const [deleteFolder, { isLoading }] = useDeleteFolderMutation();
  const [chatDisposition, setChatDisposition] = useState<ChatDisposition>('unfile');
  const contents = query.data;

  function describeContents({ subfolderCount, documentCount, chatCount }: FolderContents) {
    const sentences = [
      subfolderCount > 0 && t('subfolders', { count: subfolderCount }),
      documentCount > 0 && t('documents', { count: documentCount }),
      chatCount > 0 && t('chats', { count: chatCount }),
    ];
    return sentences.filter(Boolean).join(t('sentenceSeparator')) || t('empty');
  }

  return (
    <ConfirmDialog
      visible={!query.isLoading}
      title={t('title', { name: folder.name })}
      message={contents && describeContents(contents)}
      confirmLabel={t('action')}
      destructive
      confirmDisabled={!contents}
      loading={isLoading}
      onConfirm={() =>
        deleteFolder({ id: folder.id, chatDisposition }).unwrap().then(onClose, showError)
      }
      onClose={onClose}
    >
      {!contents && <QueryStatus query={query} inline />}
      {!!contents?.chatCount && (
        <ListGroup>
          {chatDispositions.map(option => (
            <RadioRow
              key={option}
              title={t(option)}
              selected={option === chatDisposition}
              onPress={() => setChatDisposition(option)}
            />
          ))}
        </ListGroup>
      )}
    </ConfirmDialog>
  );
}
