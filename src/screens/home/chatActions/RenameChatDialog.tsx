import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { suggestTitle, type CountedChatSummary } from '../../../chat';
import { Button, ErrorBanner, Footnote, TextPromptDialog } from '../../../components';
import { useUpdateChatMutation } from '../../../state/chatApi';
import { useServices } from '../../../state/hooks';

const MAX_TITLE_LENGTH = 200;

interface RenameChatDialogProps {
  chat: CountedChatSummary;
  onClose: () => void;
}

export function RenameChatDialog({ chat, onClose }: RenameChatDialogProps) {
  const { t } = useTranslation('home');
  const [updateChat] = useUpdateChatMutation();
  const canSuggest = chat.modelName !== null && chat.messageCount > 0;
  return (
    <TextPromptDialog
      visible
      title={t('chat.renameTitle')}
      label={t('chat.title')}
      initialValue={chat.title}
      maxLength={MAX_TITLE_LENGTH}
      renderAccessory={setText =>
        canSuggest && <TitleSuggestion chat={chat} onSuggested={setText} />
      }
      onSubmit={title => updateChat({ chatId: chat.id, changes: { title } }).unwrap()}
      onClose={onClose}
    />
  );
}

interface TitleSuggestionProps {
  chat: CountedChatSummary;
  onSuggested: (title: string) => void;
}

function TitleSuggestion({ chat, onSuggested }: TitleSuggestionProps) {
  const { t } = useTranslation('home');
  const services = useServices();
  const [runningRequest, setRunningRequest] = useState<AbortController | null>(null);
  const [error, setError] = useState<unknown>(null);
  useEffect(() => () => runningRequest?.abort(), [runningRequest]);

  async function requestTitle() {
    const request = new AbortController();
    setRunningRequest(request);
    setError(null);
    await suggestTitle(services, chat.id, request.signal).then(onSuggested, setError);
    setRunningRequest(null);
  }

  return (
    <>
      <Button
        label={t('chat.suggestTitle')}
        icon={Sparkles}
        variant="tonal"
        loading={runningRequest !== null}
        onPress={requestTitle}
      />
      {error ? (
        <ErrorBanner error={error} />
      ) : (
        <Footnote centered>{t('chat.suggestionNote', { modelName: chat.modelName })}</Footnote>
      )}
    </>
  );
}
