import { skipToken } from '@reduxjs/toolkit/query';
import Info from 'lucide-react-native/icons/info';
import Scissors from 'lucide-react-native/icons/scissors';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { retryReply } from '../../../chat';
import { Banner, ErrorBanner, Footnote } from '../../../components';
import type { ErrorCode, ErrorInfo, Message } from '../../../core';
import { useTranslateError } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/routes';
import { useFindModelQuery } from '../../../state/providersApi';
import { useMessageList } from '../list/messageListContext';
import { useStartTurn } from '../turnHooks';

const keyErrorCodes: ErrorCode[] = ['key_rejected', 'key_missing'];

/** Says why a reply is not what the user asked for, and offers the next step. */
export function ReplyNotice({
  message,
  onContinue,
}: {
  message: Message;
  onContinue?: () => void;
}) {
  const { t } = useTranslation('chat');
  if (message.error) return <ReplyError message={message} error={message.error} />;
  if (message.finishReason === 'length') {
    return (
      <Banner
        tone="warning"
        icon={Scissors}
        title={t('reply.length.title')}
        description={t('reply.length.description')}
        actions={
          onContinue && [{ label: t('actions.continue'), variant: 'filled', onPress: onContinue }]
        }
      />
    );
  }
  if (message.finishReason === 'content_filter') {
    return (
      <Banner
        tone="warning"
        title={t('reply.contentFilter.title')}
        description={t('reply.contentFilter.description')}
      />
    );
  }
  if (message.rejectedParameters.length === 0) return null;
  return (
    <Footnote icon={Info}>
      {t('reply.rejectedParameters', { names: message.rejectedParameters.join(', ') })}
    </Footnote>
  );
}

function ReplyError({ message, error }: { message: Message; error: ErrorInfo }) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { openModelPicker } = useMessageList();
  const startTurn = useStartTurn(message.chatId);
  const { description } = useTranslateError()(error);
  const providerId = useFindModelQuery(message.modelId ?? skipToken).data?.provider.id;

  const nextStep =
    providerId && keyErrorCodes.includes(error.code)
      ? {
          label: t('editProvider'),
          onPress: () => navigation.navigate('ProviderEditor', { providerId }),
        }
      : { label: t('switchModel'), onPress: openModelPicker };
  return (
    <ErrorBanner
      error={error}
      icon={error.code === 'connection_lost' ? WifiOff : undefined}
      description={message.content ? t('reply.partialTextSaved', { description }) : description}
      onRetry={() => startTurn(turn => retryReply(turn, message.id))}
      actions={[nextStep]}
    />
  );
}
