import Activity from 'lucide-react-native/icons/activity';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../../../components';
import { useAppNavigation } from '../../../navigation/routes';
import { useListContactedHostsQuery } from '../../../state/usageApi';
import { usePeriodQueryOptions } from '../usePeriodQueryOptions';

export function NetworkActivityRow() {
  const { t } = useTranslation('usage');
  const navigation = useAppNavigation();
  const { data: hosts } = useListContactedHostsQuery('week', usePeriodQueryOptions());
  return (
    <ListItem
      icon={Activity}
      title={t('network.title')}
      value={hosts?.length ? t('network.hostCount', { count: hosts.length }) : undefined}
      chevron
      onPress={() => navigation.navigate('NetworkActivity')}
    />
  );
}
