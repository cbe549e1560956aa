import { View } from 'react-native';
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

export function Switch({ onValueChange, accessibilityLabel, ...switchProps }: SwitchProps) {
  const styles = useStyles();
  const haptics = useHaptics();

  function handleValueChange(value: boolean) {
    haptics.playFeedback('selection');
    onValueChange(value);
  }

  return (
    <PaperSwitch
      aria-label={accessibilityLabel}
      onValueChange={handleValueChange}
      style={styles.switch}
      {...switchProps}
    />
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

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  switch: { marginHorizontal: spacing.space12 },
  radio: {
    width: 20,
    height: 20,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  selectedRadio: { borderWidth: 6, borderColor: colors.accent },
}));
