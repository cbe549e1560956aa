import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import {
  AppBar,
  AppBarAddButton,
  EmptyState,
  Footnote,
  ListGroup,
  QueryView,
  Screen,
  ScreenScrollView,
  Section,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useListToolServersQuery } from '../../state/toolsApi';
import type { ToolServerSummary } from '../../tools';
import { ToolServerFailureBanner } from './ToolServerFailureBanner';
import { ToolServerRow } from './ToolServerRow';

export function ToolServersScreen({ navigation }: ScreenProps<'ToolServers'>) {
  const { t } = useTranslation('tools');
  const serversQuery = useListToolServersQuery();
  const addServer = () => navigation.navigate('ToolServerEditor', {});

  return (
    <Screen>
      <AppBar title={t('list.title')}>
        <AppBarAddButton onPress={addServer} />
      </AppBar>
      <QueryView query={serversQuery}>
        {servers => (
          <ScreenScrollView>
            <ServerSection
              title={t('list.enabled')}
              servers={servers.filter(server => server.enabled)}
            />
            <ServerSection
              title={t('list.disabled')}
              servers={servers.filter(server => !server.enabled)}
            />
            {servers.length > 0 ? (
              <Footnote icon={ShieldCheck}>{t('list.note')}</Footnote>
            ) : (
              <EmptyState
                icon={Wrench}
                title={t('list.emptyTitle')}
                description={t('list.emptyDescription')}
                action={{ label: t('list.add'), icon: Plus, onPress: addServer }}
              />
            )}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

function ServerSection({ title, servers }: { title: string; servers: ToolServerSummary[] }) {
  if (servers.length === 0) return null;
  const failedServers = servers.filter(server => server.enabled && server.status === 'error');
  return (
    <Section title={title}>
      <ListGroup>
        {servers.map(server => (
          <ToolServerRow key={server.id} server={server} />
        ))}
      </ListGroup>
      {failedServers.map(server => (
        <ToolServerFailureBanner key={server.id} server={server} />
      ))}
    </Section>
  );
}
