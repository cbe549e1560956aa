import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  AppBar,
  Button,
  DeleteRow,
  DiscardDialog,
  Screen,
  useDiscardGuard,
} from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../state/hooks';
import { useDeleteToolServerMutation, useListToolServersQuery } from '../../state/toolsApi';
import { AddressConfirmation } from '../providers/AddressConfirmation';
import { ConnectionPanel } from './ConnectionPanel';
import { ToolList } from './ToolList';
import { ToolServerFields } from './ToolServerFields';
import { useToolServerForm, type SavedToolServerForm } from './useToolServerForm';

/** Connecting saves the form first, because tools belong to a stored server. */
export function ToolServerEditor({ savedForm }: { savedForm: SavedToolServerForm | null }) {
  const { t } = useTranslation(['tools', 'common']);
  const navigation = useAppNavigation();
  const { haptics, toolConnections } = useServices();
  const { form, serverId, addressQuestion, submitForm } = useToolServerForm(savedForm);
  const { defaultValues, dirtyFields, isDirty } = form.formState;
  const discardGuard = useDiscardGuard(isDirty);
  const [deleteServer] = useDeleteToolServerMutation();

  const server = useListToolServersQuery().data?.find(({ id }) => id === serverId);
  const isEndpointEdited =
    isDirty && !!(dirtyFields.url || dirtyFields.authHeaderName || dirtyFields.authValue);
  const uneditedServer = isEndpointEdited ? undefined : server;

  function closeEditor() {
    discardGuard.allowExit();
    navigation.goBack();
  }

  /** An enabled server is of no use without its tools, so it connects in the background. */
  function finishSaving(saved: SavedToolServerForm) {
    if (saved.values.enabled && uneditedServer?.status !== 'ok')
      void toolConnections.connectServer(saved.serverId);
    closeEditor();
  }

  async function connectServer(saved: SavedToolServerForm) {
    Keyboard.dismiss();
    const error = await toolConnections.connectServer(saved.serverId);
    if (error?.code !== 'cancelled') haptics.playFeedback(error ? 'error' : 'success');
  }

  return (
    <Screen>
      <AppBar
        title={defaultValues?.name || t('editor.newTitle')}
        subtitle={serverId && t('editor.subtitle')}
      >
        <Button label={t('common:save')} variant="text" onPress={() => submitForm(finishSaving)} />
      </AppBar>
      <ToolList
        server={server}
        header={
          <>
            <ToolServerFields form={form} />
            <ConnectionPanel
              server={uneditedServer}
              onConnect={() => submitForm(saved => void connectServer(saved))}
            />
          </>
        }
        footer={
          server && (
            <DeleteRow
              label={t('delete.action')}
              title={t('delete.title', { name: server.name })}
              message={t('delete.message')}
              onDelete={() => deleteServer(server.id).unwrap().then(closeEditor)}
            />
          )
        }
      />
      <AddressConfirmation question={addressQuestion} />
      <DiscardDialog {...discardGuard.dialogProps} />
    </Screen>
  );
}
