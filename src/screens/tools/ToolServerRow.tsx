import { useTranslation } from 'react-i18next';

import { ListItem, MonogramTile, StatusIndicator } from '../../components';
import { useTranslateError } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useIsConnecting } from '../../state/toolsApi';
import type { ToolServerSummary } from '../../tools';

export function ToolServerRow({ server }: { server: ToolServerSummary }) {
  const { t } = useTranslation('tools');
  const translateError = useTranslateError();
  const navigation = useAppNavigation();
  const isConnecting = useIsConnecting(server.id);

  function getStatusLabel(): string {
    if (isConnecting) return t('status.connecting');
    if (server.status === 'error') return translateError(server.lastError).title;
    if (server.status === 'untested') return t('status.untested');
    const { toolCount, enabledToolCount } = server;
    return enabledToolCount < toolCount
      ? t('toolList.enabledCount', { enabledToolCount, toolCount })
      : t('toolCount', { count: toolCount });
  }

  return (
    <ListItem
      leading={<MonogramTile name={server.name} />}
      title={server.name}
      subtitle={server.host}
      trailing={
        <StatusIndicator
          status={isConnecting ? 'pending' : server.status}
          label={getStatusLabel()}
        />
      }
      chevron
      onPress={() => navigation.navigate('ToolServerEditor', { serverId: server.id })}
    />
  );
}
