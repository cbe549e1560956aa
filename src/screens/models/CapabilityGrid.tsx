import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '../../components';
import { toggleItem, type ModelCapability } from '../../core';
import { createStyles } from '../../theme';
import { capabilityIcons } from './CapabilityIcons';

/** Fits the longest label, so a narrow screen or large text gives fewer columns. */
const MIN_CHIP_WIDTH = 108;

interface CapabilityGridProps {
  options: ModelCapability[];
  value: ModelCapability[];
  onChange: (value: ModelCapability[]) => void;
}

export function CapabilityGrid({ options, value, onChange }: CapabilityGridProps) {
  const { t } = useTranslation('models');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {options.map(capability => (
        <Chip
          key={capability}
          label={t(`capabilities.${capability}`)}
          icon={capabilityIcons[capability]}
          large
          selected={value.includes(capability)}
          onPress={() => onChange(toggleItem(value, capability))}
          style={{ flexGrow: 1, flexBasis: MIN_CHIP_WIDTH * fontScale }}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.space8,
    rowGap: spacing.space4,
  },
}));
