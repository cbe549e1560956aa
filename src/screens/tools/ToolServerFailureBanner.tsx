import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useTranslateError } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../state/hooks';
import { useIsConnecting } from '../../state/toolsApi';
import type { ToolServerSummary } from '../../tools';

export function ToolServerFailureBanner({ server }: { server: ToolServerSummary }) {
  const { t } = useTranslation(['tools', 'common']);
  const translateError = useTranslateError();
  const navigation = useAppNavigation();
  const { toolConnections } = useServices();
  const isConnecting = useIsConnecting(server.id);

  return (
    <Banner
      tone="error"
      icon={Unplug}
      title={t('list.failure', { name: server.name })}
      description={translateError(server.lastError).description}
      actions={[
        {
          label: t('common:retry'),
          icon: RefreshCw,
          variant: 'filled',
          loading: isConnecting,
          onPress: () => toolConnections.connectServer(server.id),
        },
        {
          label: t('list.edit'),
          onPress: () => navigation.navigate('ToolServerEditor', { serverId: server.id }),
        },
      ]}
    />
  );
}
