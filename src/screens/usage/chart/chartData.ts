import { countTokens, sumUsage, type UsageReport, type UsageTotals } from '../../../usage';

export const chartMetrics = ['tokens', 'cost'] as const;
export type ChartMetric = (typeof chartMetrics)[number];

const OTHER_SERIES_COLOR = 'chart4';
const seriesColors = ['chart2', 'chart1', 'chart3', OTHER_SERIES_COLOR] as const;
type SeriesColor = (typeof seriesColors)[number];

const MAX_STEP_COUNT = 4;
const minimumSteps = { tokens: 1, cost: 0.01 };

export interface ChartBar {
  startTime: number;
  totals: UsageTotals;
  /** From the bottom up. A series without usage has no segment. */
  segments: { color: SeriesColor; value: number }[];
}

/** `modelIndex` is an index of `UsageReport.models`. Models after the third share one series. */
export function getSeriesColor(modelIndex: number): SeriesColor {
  return seriesColors[modelIndex] ?? OTHER_SERIES_COLOR;
}

export function getMetricValue(totals: UsageTotals, metric: ChartMetric): number {
  return metric === 'tokens' ? countTokens(totals) : (totals.costUsd ?? 0);
}

export function createBars(report: UsageReport, metric: ChartMetric): ChartBar[] {
  const colorsByModelId = new Map(
    report.models.map((model, index) => [model.modelId, getSeriesColor(index)])
  );
  return report.intervals.map(({ startTime, models }) => {
    const segments = seriesColors.map(color => {
      const seriesModels = models.filter(model => colorsByModelId.get(model.modelId) === color);
      return { color, value: getMetricValue(sumUsage(seriesModels), metric) };
    });
    return {
      startTime,
      totals: sumUsage(models),
      segments: segments.filter(segment => segment.value > 0),
    };
  });
}

/** Returns round values from 0 up to the first that is at least `maxValue`. */
export function createAxisTicks(maxValue: number, metric: ChartMetric): number[] {
  const exactStep = Math.max(maxValue / MAX_STEP_COUNT, minimumSteps[metric]);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step = magnitude * ([1, 2, 5].find(factor => factor * magnitude >= exactStep) ?? 10);
  const stepCount = Math.max(1, Math.ceil(maxValue / step));
  return Array.from({ length: stepCount + 1 }, (_, index) => index * step);
}
