import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles } from '../../theme';
import { Icon } from '../primitives/Icon';

/** A smaller overflow is rounding or padding, and hides no content. */
const MIN_OVERFLOW = 4;

interface OverflowScrollViewProps {
  indicatorPosition: 'top' | 'center';
  children: ReactNode;
}

/**
 * Scrolls horizontally. A table or formula that is cut at a gap looks complete, so a chevron marks
 * hidden content until the user scrolls.
 */
export function OverflowScrollView({ indicatorPosition, children }: OverflowScrollViewProps) {
  const styles = useStyles();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtStart, setIsAtStart] = useState(true);

  return (
    <View>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={width => setContentWidth(width)}
        onScroll={event => setIsAtStart(event.nativeEvent.contentOffset.x <= 0)}
      >
        {children}
      </ScrollView>
      {isAtStart && contentWidth - viewportWidth > MIN_OVERFLOW && (
        <View style={[styles.indicator, styles[indicatorPosition]]}>
          <Icon icon={ChevronRight} size={14} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: 1,
    pointerEvents: 'none',
    backgroundColor: colors.surfaceVariant,
  },
  top: { paddingTop: spacing.space12 },
  center: { justifyContent: 'center', borderRadius: radius.small },
}));
