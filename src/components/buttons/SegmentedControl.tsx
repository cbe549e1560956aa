import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, LARGE_FONT_SCALE } from '../../theme';
import { useHaptics } from '../primitives/haptics';
import { Text } from '../primitives/Text';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const haptics = useHaptics();

  function selectValue(nextValue: Value) {
    if (nextValue === value) return;
    haptics.playFeedback('selection');
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            {({ pressed }) => (
              <View
                style={[styles.segment, pressed && styles.pressed, isSelected && styles.selected]}
              >
                <Text
                  variant="footnote"
                  font={isSelected ? 'semiBold' : 'medium'}
                  color={isSelected ? 'accent' : 'textSecondary'}
                  align="center"
                  maxFontSizeMultiplier={LARGE_FONT_SCALE}
                >
                  {option.label}
                </Text>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const TRACK_HEIGHT = 36;
const SEGMENT_INSET = 3;

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => {
  const trackInset = (sizes.touchTarget - TRACK_HEIGHT) / 2;
  return {
    group: { flexDirection: 'row', paddingHorizontal: SEGMENT_INSET },
    track: {
      position: 'absolute',
      top: trackInset,
      bottom: trackInset,
      left: 0,
      right: 0,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    target: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: sizes.touchTarget,
      paddingVertical: trackInset + SEGMENT_INSET,
    },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.space12,
      borderRadius: radius.control - 2,
    },
    pressed: { backgroundColor: colors.surfaceVariant },
    selected: { backgroundColor: colors.accentContainer },
  };
});
