import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';

import { createStyles, useTheme } from '../../theme';
import { NumberField, type NumberFieldProps } from './NumberField';

/** A `NumberField` with a slider below it. */
export function SliderField({
  step,
  ...fieldProps
}: NumberFieldProps & { max: number; step: number }) {
  const { label, value, min, max, onChange, onCommit } = fieldProps;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const hasValue = value !== null && !Number.isNaN(value);
  const thumbPosition = hasValue ? Math.min(Math.max(value, min), max) : (min + max) / 2;

  return (
    <NumberField {...fieldProps}>
      <Slider
        accessibilityLabel={t('number.slider', { label })}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={thumbPosition}
        value={thumbPosition}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={position => onChange(roundPosition(position))}
        onSlidingComplete={position => onCommit?.(roundPosition(position))}
        tapToSeek
        thumbSize={20}
        thumbTintColor={hasValue ? colors.accent : colors.outline}
        minimumTrackTintColor={hasValue ? colors.accent : colors.borderStrong}
        maximumTrackTintColor={colors.borderStrong}
        style={styles.slider}
      />
    </NumberField>
  );
}

/** The native slider reports 32-bit floats, such as 0.699999988 for 0.7. */
function roundPosition(position: number): number {
  return Number(position.toFixed(4));
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  slider: {
    height: sizes.touchTarget,
    marginHorizontal: spacing.rowPadding,
    marginTop: -spacing.space12,
  },
}));
