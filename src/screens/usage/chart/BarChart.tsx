import { View } from 'react-native';

import { Text } from '../../../components';
import { createStyles, useTheme } from '../../../theme';
import type { ChartBar } from './chartData';

const PLOT_HEIGHT = 132;
const LABEL_HEIGHT = 14;
const LABEL_WIDTH = 56;
const MAX_LABEL_COUNT = 7;
const MIN_SEGMENT_HEIGHT = 2;

interface LabelledBar extends ChartBar {
  label: string;
  /** The accessible name. */
  description: string;
}

interface BarChartProps {
  bars: LabelledBar[];
  /** Evenly spaced values, ascending from 0. */
  ticks: number[];
  formatTick: (value: number) => string;
}

export function BarChart({ bars, ticks, formatTick }: BarChartProps) {
  const styles = useStyles();
  const axisMaximum = Math.max(...ticks);
  const labelStep = bars.length > MAX_LABEL_COUNT ? Math.floor(bars.length / 4) : 1;

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.valueAxis}>
        {ticks.map(tick => (
          <AxisLabel key={tick} text={formatTick(tick)} />
        ))}
      </View>
      <View style={styles.plot}>
        <View style={styles.grid}>
          {ticks.map(tick => (
            <View key={tick} style={styles.gridLine} />
          ))}
        </View>
        {bars.map((bar, index) => {
          const indexFromEnd = bars.length - 1 - index;
          return (
            <View
              key={bar.startTime}
              accessible
              role="img"
              aria-label={bar.description}
              style={styles.column}
            >
              <StackedBar segments={bar.segments} axisMaximum={axisMaximum} />
              {indexFromEnd % labelStep === 0 && (
                <View style={styles.barLabel}>
                  <AxisLabel text={bar.label} isCurrent={indexFromEnd === 0} />
                </View>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

function StackedBar({
  segments,
  axisMaximum,
}: Pick<ChartBar, 'segments'> & { axisMaximum: number }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {segments.map(({ color, value }) => (
        <View key={color} style={[styles.segment, { height: (value / axisMaximum) * PLOT_HEIGHT }]}>
          <View style={[styles.segmentFill, { backgroundColor: colors[color] }]} />
        </View>
      ))}
    </View>
  );
}

/** The plot has a fixed size, so its labels do not scale. The model list gives the same figures. */
function AxisLabel({ text, isCurrent }: { text: string; isCurrent?: boolean }) {
  return (
    <Text
      variant="tabLabel"
      font={isCurrent ? 'semiBold' : 'regular'}
      color={isCurrent ? 'textPrimary' : 'textTertiary'}
      allowFontScaling={false}
    >
      {text}
    </Text>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  chart: { flexDirection: 'row', gap: 6 },
  valueAxis: {
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { flex: 1, flexDirection: 'row', marginTop: LABEL_HEIGHT / 2, paddingRight: 6 },
  grid: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: PLOT_HEIGHT + 1,
    justifyContent: 'space-between',
  },
  gridLine: { height: 1, backgroundColor: colors.border },
  column: { flex: 1, alignItems: 'center', gap: spacing.space8 },
  bar: { width: '72%', maxWidth: 24, height: PLOT_HEIGHT, flexDirection: 'column-reverse' },
  segment: { minHeight: MIN_SEGMENT_HEIGHT, paddingBottom: 1 },
  segmentFill: { flex: 1, borderRadius: 2 },
  barLabel: { width: LABEL_WIDTH, alignItems: 'center' },
}));
