import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useTranslateError } from '../../i18n';
import { useServices } from '../../state/hooks';
import { useTurnEvents } from './turnHooks';

/** Announces a finished reply, a failed one and an approval request, once each. */
export function useTurnFeedback(chatId: string): void {
  const { t } = useTranslation('chat');
  const translateError = useTranslateError();
  const { haptics } = useServices();

  useTurnEvents(chatId, event => {
    if (event.type === 'approval_requested') {
      haptics.playFeedback('warning');
      AccessibilityInfo.announceForAccessibility(t('composer.awaitingApproval'));
    }
    if (event.type !== 'message_changed') return;
    const { error, finishReason, toolCalls } = event.message;
    if (error) {
      AccessibilityInfo.announceForAccessibility(translateError(error).title);
    } else if (finishReason && toolCalls.length === 0) {
      AccessibilityInfo.announceForAccessibility(t('reply.finished'));
    }
  });
}
