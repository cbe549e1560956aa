import { useTranslation } from 'react-i18next';

import { Badge, ListItem, type IconComponent } from '../../components';
import type { ConnectionStatus } from '../../core';

interface ConnectionsRowProps {
  icon: IconComponent;
  title: string;
  /** The providers or the tool servers. */
  connections: readonly { status: ConnectionStatus; enabled?: boolean }[];
  onPress: () => void;
}

/** Shows how many enabled connections have an error, or else how many connections there are. */
export function ConnectionsRow({ connections, ...itemProps }: ConnectionsRowProps) {
  const { t } = useTranslation('settings');
  const errorCount = connections.filter(
    ({ status, enabled = true }) => enabled && status === 'error'
  ).length;

  if (errorCount > 0) {
    const badge = <Badge tone="error" label={t('errorCount', { count: errorCount })} />;
    return <ListItem {...itemProps} trailing={badge} chevron />;
  }
  const value = connections.length > 0 ? String(connections.length) : undefined;
  return <ListItem {...itemProps} value={value} chevron />;
}
