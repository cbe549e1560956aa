import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { version } from '../../../package.json';
import {
  Footnote,
  ListGroup,
  ListItem,
  RootAppBar,
  Screen,
  ScreenScrollView,
  Section,
} from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { useListProvidersQuery } from '../../state/providersApi';
import { useListToolServersQuery } from '../../state/toolsApi';
import { BackupRows } from '../backup/BackupRows';
import { EraseDataRow } from '../backup/EraseDataRow';
import { NetworkActivityRow } from '../usage/network/NetworkActivityRow';
import { UsageRow } from '../usage/UsageRow';
import { ConnectionsRow } from './ConnectionsRow';
import { DefaultModelRow } from './DefaultModelRow';
import { LanguageRow } from './LanguageRow';
import { RoleplayRow } from './RoleplayRow';
import { ThemeRow } from './ThemeRow';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'navigation']);
  const navigation = useAppNavigation();
  const { data: providers = [] } = useListProvidersQuery();
  const { data: toolServers = [] } = useListToolServersQuery();

  return (
    <Screen>
      <RootAppBar title={t('navigation:Settings')} />
      <ScreenScrollView>
        <Section title={t('sections.connections')}>
          <ListGroup>
            <ConnectionsRow
              icon={KeyRound}
              title={t('providers')}
              connections={providers}
              onPress={() => navigation.navigate('Providers')}
            />
            <ConnectionsRow
              icon={Wrench}
              title={t('toolServers')}
              connections={toolServers}
              onPress={() => navigation.navigate('ToolServers')}
            />
            <DefaultModelRow />
          </ListGroup>
        </Section>
        <Section title={t('sections.appearance')}>
          <ListGroup>
            <LanguageRow />
            <ThemeRow />
            <RoleplayRow />
          </ListGroup>
        </Section>
        <Section title={t('sections.privacy')}>
          <ListGroup>
            <NetworkActivityRow />
            <UsageRow />
            <BackupRows />
          </ListGroup>
          <Footnote>{t('systemBackupNote')}</Footnote>
        </Section>
        <ListGroup>
          <ListItem
            icon={Info}
            title={t('about.title')}
            chevron
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
        <EraseDataRow />
        <Footnote centered>{t('footer', { version })}</Footnote>
      </ScreenScrollView>
    </Screen>
  );
}
