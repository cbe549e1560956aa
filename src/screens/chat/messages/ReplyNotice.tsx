import Info from 'lucide-react-native/icons/info';
import Scissors from 'lucide-react-native/icons/scissors';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { retryReply } from '../../../chat';
import { Banner, ErrorBanner, Footnote } from '../../../components';
import type { ErrorInfo, Message } from '../../../core';
import { useTranslateError } from '../../../i18n';
import { useDescribeBatchError } from '../../images/imageTexts';
import { useStartTurn } from '../turnHooks';
import { useEditProviderAction } from './useEditProviderAction';

interface ReplyNoticeProps {
  message: Message;
  onContinue?: () => void;
  onSwitchModel: () => void;
}

/** Says why a reply is not what the user asked for, and offers the next step. */
export function ReplyNotice({ message, onContinue, onSwitchModel }: ReplyNoticeProps) {
  const { t } = useTranslation('chat');
  if (message.error)
    return <ReplyError message={message} error={message.error} onSwitchModel={onSwitchModel} />;
  if (message.finishReason === 'length') {
    return (
      <Banner
        silent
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
        silent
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

function ReplyError({ message, error, onSwitchModel }: ReplyNoticeProps & { error: ErrorInfo }) {
  const { t } = useTranslation('chat');
  const startTurn = useStartTurn(message.chatId);
  const translateError = useTranslateError();
  const describeBatchError = useDescribeBatchError();
  const nextStep = useEditProviderAction(error, message.modelId) ?? {
    label: t('switchModel'),
    onPress: onSwitchModel,
  };

  function describeError() {
    const { content, images, imageRequest } = message;
    if (imageRequest) return describeBatchError(error, imageRequest, images.length);
    const { description } = translateError(error);
    return content ? t('reply.partialTextSaved', { description }) : description;
  }

  return (
    <ErrorBanner
      silent
      error={error}
      icon={error.code === 'connection_lost' ? WifiOff : undefined}
      description={describeError()}
      onRetry={() => startTurn(turn => retryReply(turn, message.id))}
      actions={[nextStep]}
    />
  );
}
