import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components';
import { useFormatters } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useGetUsageReportQuery } from '../../state/usageApi';
import type { UsageTotals } from '../../usage';
import { useFormatTokens } from './useFormatTokens';
import { usePeriodQueryOptions } from './usePeriodQueryOptions';

export function UsageRow() {
  const { t } = useTranslation('usage');
  const { formatCost } = useFormatters();
  const formatTokens = useFormatTokens();
  const navigation = useAppNavigation();
  const { data: report } = useGetUsageReportQuery('week', usePeriodQueryOptions());

  function describeWeek(totals: UsageTotals): string {
    return totals.costUsd
      ? t('weekCost', { cost: formatCost(totals.costUsd) })
      : t('weekTokens', { tokens: formatTokens(totals) });
  }

  return (
    <ListItem
      icon={ChartColumn}
      title={t('title')}
      value={report?.models.length ? describeWeek(report.totals) : undefined}
      chevron
      onPress={() => navigation.navigate('Usage')}
    />
  );
}
