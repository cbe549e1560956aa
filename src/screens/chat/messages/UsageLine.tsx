import { useTranslation } from 'react-i18next';

import { Text } from '../../../components';
import { sumBy, type Message } from '../../../core';
import { useFormatters } from '../../../i18n';
import { joinCaption } from '../../../text';
import { useMessageList } from '../list/messageListContext';

/** The tokens, cost and time of all the requests of one reply. */
export function UsageLine({ messages }: { messages: Message[] }) {
  const { t } = useTranslation('chat');
  const { formatCost, formatDuration, formatNumber } = useFormatters();
  const { characterId } = useMessageList();
  if (messages.every(({ tokensOut }) => tokensOut === null)) return null;

  function sumField(field: 'tokensIn' | 'tokensOut' | 'costUsd' | 'durationMs') {
    return sumBy(messages, message => message[field] ?? 0);
  }

  const estimateMark = messages.some(message => message.isUsageEstimated) ? '~' : '';
  const parts = [
    // The header of a character's reply names the character instead of the model.
    characterId !== null && messages[0]?.modelName,
    t('reply.usage', {
      tokensIn: estimateMark + formatNumber(sumField('tokensIn')),
      tokensOut: estimateMark + formatNumber(sumField('tokensOut')),
    }),
    messages.some(({ costUsd }) => costUsd !== null) && formatCost(sumField('costUsd')),
    formatDuration(sumField('durationMs')),
  ];
  return (
    <Text variant="caption" color="textTertiary">
      {joinCaption(parts)}
    </Text>
  );
}
