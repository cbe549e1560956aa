import { Button as PaperButton } from 'react-native-paper';
import { View } from 'react-native';

import { createStyles, LARGE_FONT_SCALE } from '../../theme';
import { SnackbarAnchor } from '../feedback/SnackbarAnchor';
import { Icon } from '../primitives/Icon';
import type { Action } from './Button';

/** The list under it needs `sizes.floatingButtonInset` of bottom padding. */
export function FloatingActionButton({ label, icon, onPress }: Required<Action>) {
  const styles = useStyles();
  return (
    <SnackbarAnchor style={styles.container}>
      <View style={styles.shadow}>
        <PaperButton
          mode="contained"
          icon={() => <Icon icon={icon} size={18} color="onAccent" />}
          onPress={() => onPress()}
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
          style={styles.button}
          contentStyle={styles.content}
          labelStyle={styles.label}
        >
          {label}
        </PaperButton>
      </View>
    </SnackbarAnchor>
  );
}

const useStyles = createStyles(({ fonts, radius, shadows, sizes, spacing, typography }) => ({
  container: {
    position: 'absolute',
    right: spacing.screenMargin,
    bottom: 0,
    paddingVertical: spacing.space12,
    pointerEvents: 'box-none',
  },
  shadow: { borderRadius: radius.panel, boxShadow: shadows.floating },
  button: { borderRadius: radius.panel },
  content: { minHeight: sizes.button },
  label: { ...typography.body, ...fonts.semiBold, marginRight: spacing.space16 },
}));
