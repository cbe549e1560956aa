import Plug from 'lucide-react-native/icons/plug';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ErrorBanner } from '../../components';
import { useServices } from '../../state/hooks';
import { useIsConnecting } from '../../state/toolsApi';
import type { ToolServerSummary } from '../../tools';

interface ConnectionPanelProps {
  /** `undefined` until the address and auth header in the form are saved. */
  server: ToolServerSummary | undefined;
  onConnect: () => void;
}

export function ConnectionPanel({ server, onConnect }: ConnectionPanelProps) {
  const { t } = useTranslation(['tools', 'common']);
  const { toolConnections } = useServices();
  const isConnecting = useIsConnecting(server?.id);

  if (server && isConnecting) {
    return (
      <Banner
        tone="accent"
        loading
        title={t('status.connecting')}
        description={t('editor.contacting', { host: server.host })}
        trailingAction={{
          label: t('common:cancel'),
          onPress: () => toolConnections.disconnectServer(server.id),
        }}
      />
    );
  }
  if (server?.status === 'ok') {
    return (
      <Banner
        tone="success"
        title={t('status.connected')}
        description={t('editor.found', { count: server.toolCount })}
        trailingAction={{ label: t('editor.reconnect'), onPress: onConnect }}
      />
    );
  }
  if (server?.status === 'error') {
    return <ErrorBanner icon={Unplug} error={server.lastError} onRetry={onConnect} />;
  }
  return <Button label={t('editor.connect')} icon={Plug} onPress={onConnect} />;
}
