import Activity from 'lucide-react-native/icons/activity';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppBar,
  Banner,
  EmptyState,
  Footnote,
  ListGroup,
  QueryStatus,
  QueryView,
  Screen,
  ScreenScrollView,
  Section,
} from '../../../components';
import { sumBy } from '../../../core';
import type { ScreenProps } from '../../../navigation/routes';
import { useListContactedHostsQuery, useListRequestsQuery } from '../../../state/usageApi';
import type { ContactedHost, Period } from '../../../usage';
import { PeriodControl } from '../PeriodControl';
import { usePeriodQueryOptions } from '../usePeriodQueryOptions';
import { ClearLogButton } from './ClearLogButton';
import { HostRow } from './HostRow';
import { ImageHostSection } from './ImageHostSection';
import { RequestRow } from './RequestRow';

const periods: Period[] = ['today', 'week', 'month'];
const LATEST_REQUEST_COUNT = 5;

export function NetworkActivityScreen({ navigation }: ScreenProps<'NetworkActivity'>) {
  const { t } = useTranslation('usage');
  const query = useListRequestsQuery({ limit: LATEST_REQUEST_COUNT });
  const openRequestLog = () => navigation.navigate('RequestLog', {});

  return (
    <Screen>
      <AppBar title={t('network.title')}>{!!query.data?.length && <ClearLogButton />}</AppBar>
      <QueryView query={query}>
        {requests => (
          <ScreenScrollView>
            {requests.length > 0 ? (
              <>
                <HostOverview />
                <Section
                  title={t('network.latestRequests')}
                  action={{ label: t('network.seeAll'), onPress: openRequestLog }}
                >
                  <ListGroup>
                    {requests.map(request => (
                      <RequestRow key={request.rowNumber} request={request} />
                    ))}
                  </ListGroup>
                  <Footnote>{t('network.retentionNote')}</Footnote>
                </Section>
              </>
            ) : (
              <EmptyState
                icon={ShieldCheck}
                title={t('network.empty.title')}
                description={t('network.empty.description')}
              />
            )}
            <ImageHostSection />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

function HostOverview() {
  const { t } = useTranslation('usage');
  const [period, setPeriod] = useState<Period>('week');
  const query = useListContactedHostsQuery(period, usePeriodQueryOptions());
  const hosts = query.data;
  if (!hosts) return <QueryStatus query={query} inline />;

  const requestCount = sumBy(hosts, host => host.requestCount);
  return (
    <>
      <HostBanner hosts={hosts} />
      <PeriodControl periods={periods} value={period} onChange={setPeriod} />
      <Section title={t('network.hosts')} detail={t('requestCount', { count: requestCount })}>
        <ListGroup>
          {hosts.map(host => (
            <HostRow key={host.origin} contactedHost={host} />
          ))}
          {hosts.length === 0 && (
            <EmptyState compact icon={Activity} title={t('network.emptyPeriod')} />
          )}
        </ListGroup>
      </Section>
    </>
  );
}

function HostBanner({ hosts }: { hosts: ContactedHost[] }) {
  const { t } = useTranslation('usage', { keyPrefix: 'network.banner' });
  const unconfiguredCount = hosts.filter(host => host.configurations.length === 0).length;
  if (unconfiguredCount > 0) {
    return (
      <Banner
        tone="warning"
        title={t('unconfigured', { count: unconfiguredCount })}
        description={t('unconfiguredDescription')}
      />
    );
  }
  return (
    <Banner
      tone="success"
      icon={ShieldCheck}
      title={hosts.length > 0 ? t('configured', { count: hosts.length }) : t('noHosts')}
      description={t('description')}
    />
  );
}
