import { useTranslation } from 'react-i18next';

import { Badge, ListItem } from '../../../components';
import type { RequestLogEntry } from '../../../core';
import { getHost, isSuccessStatus } from '../../../http';
import { useFormatters } from '../../../i18n';
import { joinCaption } from '../../../text';
import type { Tone } from '../../../theme';

export function RequestRow({ request }: { request: RequestLogEntry }) {
  const { origin, purpose, status, durationMs, createdAt } = request;
  const { t } = useTranslation('usage', { keyPrefix: 'network' });
  const { formatDate, formatDuration, formatTime } = useFormatters();
  return (
    <ListItem
      mono
      title={getHost(origin)}
      numberOfLines={0}
      subtitle={joinCaption([
        t(`purposes.${purpose}`),
        `${formatDate(createdAt)} ${formatTime(createdAt)}`,
        formatDuration(durationMs),
      ])}
      trailing={
        <Badge label={status?.toString() ?? t('noResponse')} tone={getStatusTone(status)} />
      }
    />
  );
}

function getStatusTone(status: number | null): Tone {
  if (status === null || status >= 400) return 'error';
  return isSuccessStatus(status) ? 'success' : 'neutral';
}
