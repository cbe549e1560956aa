import { Pressable, StyleSheet, View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';

import { createStyles } from '../../theme';
import { useHaptics } from '../primitives/haptics';
import { ListItem, type RowContentProps } from './ListItem';

interface SwitchProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** The platform's switch is smaller than a touch target, so the area around it toggles it too. */
export function Switch({ value, onValueChange, disabled, accessibilityLabel }: SwitchProps) {
  const styles = useStyles();
  const haptics = useHaptics();

  function handleValueChange(nextValue: boolean) {
    haptics.playFeedback('selection');
    onValueChange(nextValue);
  }

  return (
    <View style={styles.switchTarget}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => handleValueChange(!value)}
        style={StyleSheet.absoluteFill}
      />
      <PaperSwitch
        aria-label={accessibilityLabel}
        value={value}
        disabled={disabled}
        onValueChange={handleValueChange}
      />
    </View>
  );
}

interface SwitchRowProps extends SwitchProps, Omit<RowContentProps, 'value'> {
  title: string;
}

export function SwitchRow({
  value,
  onValueChange,
  disabled,
  title,
  accessibilityLabel = title,
  ...contentProps
}: SwitchRowProps) {
  return (
    <ListItem
      title={title}
      numberOfLines={2}
      control={
        <Switch
          value={value}
          onValueChange={onValueChange}
          disabled={disabled}
          accessibilityLabel={accessibilityLabel}
        />
      }
      {...contentProps}
    />
  );
}

interface RadioRowProps extends RowContentProps {
  selected: boolean;
  onPress: () => void;
}

export function RadioRow({ selected, onPress, ...itemProps }: RadioRowProps) {
  const styles = useStyles();
  const haptics = useHaptics();

  function handlePress() {
    haptics.playFeedback('selection');
    onPress();
  }

  return (
    <ListItem
      role="radio"
      aria-checked={selected}
      onPress={handlePress}
      numberOfLines={0}
      leading={<View style={[styles.radio, selected && styles.selectedRadio]} />}
      {...itemProps}
    />
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  switchTarget: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.space12,
  },
  radio: {
    width: 20,
    height: 20,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  selectedRadio: { borderWidth: 6, borderColor: colors.accent },
}));
