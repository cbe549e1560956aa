import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, LARGE_FONT_SCALE } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { IsInOverlayContext } from '../overlays/Overlay';
import { Icon } from '../primitives/Icon';
import { TextInput, type TextInputProps } from './TextInput';
import { useFocusState } from './useFocusState';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Also the accessible name. */
  placeholder: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isInOverlay = useContext(IsInOverlayContext);
  const { isFocused, focusHandlers } = useFocusState(inputProps);
  return (
    <View
      style={[styles.field, isInOverlay && styles.inOverlay, isFocused && styles.focused, style]}
    >
      <Icon icon={Search} size={18} color="textTertiary" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={styles.input}
        {...inputProps}
        {...focusHandlers}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          label={t('clearSearch')}
          size={18}
          color="textTertiary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.space8,
    paddingLeft: spacing.space12,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inOverlay: { backgroundColor: colors.background },
  focused: { borderColor: colors.accent },
  input: { flex: 1, minHeight: sizes.touchTarget },
}));
