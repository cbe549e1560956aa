import { createStyles } from '../../theme';
import { SkeletonBlock } from '../feedback/Skeleton';
import { InlineBox } from './InlineBox';

const DOT_SIZE = 10;
const GAP = 5;

export function StreamingDot() {
  const styles = useStyles();
  return (
    <InlineBox width={GAP + DOT_SIZE} height={DOT_SIZE} depth={0}>
      <SkeletonBlock style={styles.dot} />
    </InlineBox>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: GAP,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
