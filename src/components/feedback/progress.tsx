import { View } from 'react-native';
import { ActivityIndicator, ProgressBar as PaperProgressBar } from 'react-native-paper';

import { createStyles, useTheme, type ColorName } from '../../theme';

/** Decorative: the text beside it says what is in progress. */
export function Spinner({ size = 18, color = 'accent' }: { size?: number; color?: ColorName }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={colors[color]} />
    </View>
  );
}

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. Without it, the bar is indeterminate. */
  progress?: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <PaperProgressBar
        aria-label={label}
        progress={progress}
        indeterminate={progress === undefined}
        style={styles.track}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  track: { height: 4, borderRadius: radius.full, backgroundColor: colors.borderStrong },
}));
