import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup, SegmentedControl, Text } from '../../../components';
import { useFormatters } from '../../../i18n';
import { createStyles } from '../../../theme';
import type { UsageReport } from '../../../usage';
import { useFormatTokens } from '../useFormatTokens';
import { BarChart } from './BarChart';
import {
  chartMetrics,
  createAxisTicks,
  createBars,
  getMetricValue,
  type ChartBar,
  type ChartMetric,
} from './chartData';

export function UsageChart({ report }: { report: UsageReport }) {
  const { t } = useTranslation('usage');
  const { formatCompactNumber, formatCost, formatDate, formatMonth, formatWeekday } =
    useFormatters();
  const formatTokens = useFormatTokens();
  const styles = useStyles();
  const [selectedMetric, setSelectedMetric] = useState<ChartMetric>('tokens');

  const hasCost = !!report.totals.costUsd;
  const metric = hasCost ? selectedMetric : 'tokens';
  const isMonthly = report.period === 'year';
  const bars = createBars(report, metric);
  const maxValue = Math.max(...bars.map(bar => getMetricValue(bar.totals, metric)));

  function getAxisLabel(bar: ChartBar): string {
    if (isMonthly) return formatMonth(bar.startTime);
    if (bar === bars.at(-1)) return t('periods.today');
    if (report.period === 'week') return formatWeekday(bar.startTime);
    // With the date itself as `now`, the year is left out.
    return formatDate(bar.startTime, bar.startTime);
  }

  function describeBar({ startTime, totals }: ChartBar): string {
    const amount =
      metric === 'cost'
        ? formatCost(totals.costUsd ?? 0)
        : t('tokenCount', { tokens: formatTokens(totals) });
    return t('bar', { date: isMonthly ? formatMonth(startTime) : formatDate(startTime), amount });
  }

  return (
    <ListGroup style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" font="medium">
          {t(isMonthly ? 'byMonth' : 'byDay')}
        </Text>
        {hasCost && (
          <SegmentedControl
            label={t('metric')}
            options={chartMetrics.map(value => ({ value, label: t(`metrics.${value}`) }))}
            value={metric}
            onChange={setSelectedMetric}
          />
        )}
      </View>
      <BarChart
        bars={bars.map(bar => ({
          ...bar,
          label: getAxisLabel(bar),
          description: describeBar(bar),
        }))}
        ticks={createAxisTicks(maxValue, metric)}
        formatTick={metric === 'cost' ? formatCost : formatCompactNumber}
      />
    </ListGroup>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  card: { padding: spacing.rowPadding, paddingTop: spacing.space8 },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.space4,
  },
}));
