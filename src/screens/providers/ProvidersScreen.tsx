import CircleStop from 'lucide-react-native/icons/circle-stop';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import {
  AppBar,
  AppBarAddButton,
  EmptyState,
  Footnote,
  ListGroup,
  ListItem,
  MonogramTile,
  QueryView,
  Screen,
  ScreenScrollView,
  Section,
  StatusIndicator,
} from '../../components';
import { useTranslateError } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { getProviderPreset, type ProviderSummary } from '../../providers';
import { useListProvidersQuery } from '../../state/providersApi';
import { NetworkActivityRow } from '../usage/network/NetworkActivityRow';
import { providerGroups } from './providerGroups';
import { useProviderTests } from './useProviderTests';

export function ProvidersScreen({ navigation }: ScreenProps<'Providers'>) {
  const { t } = useTranslation('providers');
  const query = useListProvidersQuery();
  const openPicker = () => navigation.navigate('ProviderPicker');

  return (
    <Screen>
      <AppBar title={t('title')}>
        <AppBarAddButton onPress={openPicker} />
      </AppBar>
      <QueryView query={query}>
        {providers => (
          <ScreenScrollView>
            {providers.length > 0 ? (
              <ProviderList providers={providers} />
            ) : (
              <EmptyState
                icon={KeyRound}
                title={t('firstRun.title')}
                description={t('firstRun.description')}
                action={{ label: t('addProvider'), icon: Plus, onPress: openPicker }}
              />
            )}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

function ProviderList({ providers }: { providers: ProviderSummary[] }) {
  const { t } = useTranslation('providers');
  const { pendingProviderIds, startTests, stopTests } = useProviderTests();
  const sections = providerGroups
    .map(group => ({
      group,
      members: providers.filter(provider => getProviderPreset(provider).group === group),
    }))
    .filter(section => section.members.length > 0);

  return (
    <>
      {sections.map(({ group, members }) => (
        <Section key={group} title={t(`groups.${group}.name`)}>
          <ListGroup>
            {members.map(provider => (
              <ProviderRow
                key={provider.id}
                provider={provider}
                isTesting={pendingProviderIds.includes(provider.id)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      <ListGroup>
        {pendingProviderIds.length > 0 ? (
          <ListItem
            icon={CircleStop}
            tone="accent"
            title={t('list.stopTesting')}
            onPress={stopTests}
          />
        ) : (
          <ListItem
            icon={RefreshCw}
            tone="accent"
            title={t('list.testAll')}
            onPress={() => startTests(providers.map(provider => provider.id))}
          />
        )}
        <NetworkActivityRow />
      </ListGroup>
      <Footnote icon={ShieldCheck}>{t('list.privacyNote')}</Footnote>
    </>
  );
}

function ProviderRow({ provider, isTesting }: { provider: ProviderSummary; isTesting: boolean }) {
  const { t } = useTranslation('providers');
  const translateError = useTranslateError();
  const navigation = useAppNavigation();
  const { id, name, modelCount, lastError } = provider;
  const status = isTesting ? 'pending' : provider.status;
  const statusLabel =
    status === 'error' && lastError ? translateError(lastError).title : t(`status.${status}`);

  return (
    <ListItem
      leading={<MonogramTile name={name} />}
      title={name}
      numberOfLines={2}
      subtitle={modelCount > 0 ? t('list.modelCount', { count: modelCount }) : t('models.empty')}
      trailing={<StatusIndicator status={status} label={statusLabel} />}
      chevron
      onPress={() => navigation.navigate('ProviderEditor', { providerId: id })}
    />
  );
}
