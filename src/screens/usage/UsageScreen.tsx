import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppBar,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  ScreenScrollView,
  useSnackbar,
} from '../../components';
import { useServices } from '../../state/hooks';
import { useGetUsageReportQuery } from '../../state/usageApi';
import { exportUsage, type Period } from '../../usage';
import { UsageChart } from './chart/UsageChart';
import { ModelUsageSection } from './ModelUsageSection';
import { PeriodControl } from './PeriodControl';
import { TotalCards } from './TotalCards';
import { usePeriodQueryOptions } from './usePeriodQueryOptions';

const periods: Period[] = ['week', 'month', 'year'];

export function UsageScreen() {
  const { t } = useTranslation('usage');
  const [period, setPeriod] = useState<Period>('week');
  const query = useGetUsageReportQuery(period, usePeriodQueryOptions());

  return (
    <Screen>
      <AppBar title={t('title')}>
        {!!query.data?.models.length && <ExportButton period={period} />}
      </AppBar>
      <ScreenScrollView>
        <PeriodControl periods={periods} value={period} onChange={setPeriod} />
        <QueryView query={query} inline>
          {report =>
            report.models.length > 0 ? (
              <>
                <TotalCards report={report} />
                <UsageChart report={report} />
                <ModelUsageSection report={report} />
              </>
            ) : (
              <EmptyState
                icon={ChartColumn}
                title={t('empty.title')}
                description={t('empty.description')}
              />
            )
          }
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}

function ExportButton({ period }: { period: Period }) {
  const { t } = useTranslation('usage');
  const services = useServices();
  const { showError } = useSnackbar();
  const [isExporting, setIsExporting] = useState(false);

  async function exportPeriod() {
    setIsExporting(true);
    try {
      const outcome = await exportUsage(services, period);
      if (outcome === 'shared') services.haptics.playFeedback('success');
    } catch (error) {
      services.haptics.playFeedback('error');
      showError(error);
    }
    setIsExporting(false);
  }

  return (
    <IconButton icon={Share} label={t('export')} disabled={isExporting} onPress={exportPeriod} />
  );
}
