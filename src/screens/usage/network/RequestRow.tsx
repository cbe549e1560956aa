import { useTranslation } from 'react-i18next';

import { Badge, ListItem } from '../../../components';
import { getHost, isSuccessStatus } from '../../../http';
import { useFormatters } from '../../../i18n';
import { joinCaption } from '../../../text';
import type { Tone } from '../../../theme';
import type { LoggedRequest } from '../../../usage';

export function RequestRow({ request }: { request: LoggedRequest }) {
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
        <Badge label={status?.toString() ?? t('noResponse')} tone={getStatusTone(request)} />
      }
    />
  );
}

function getStatusTone({ isFailed, status }: LoggedRequest): Tone {
  if (isFailed) return 'error';
  return status !== null && isSuccessStatus(status) ? 'success' : 'neutral';
}
