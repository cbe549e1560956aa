import { useTranslation } from 'react-i18next';
import { Image, Pressable, type ImageStyle, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../../state/hooks';
import { createStyles } from '../../theme';

/** A stored image, decoded at its display size. The control around it gives the accessible name. */
export function Thumbnail({ path, style }: { path: string; style: StyleProp<ImageStyle> }) {
  const styles = useStyles();
  const { fileSystem } = useServices();
  return (
    <Image
      source={{ uri: fileSystem.getFileUri(path) }}
      resizeMethod="resize"
      style={[styles.image, style]}
    />
  );
}

interface ThumbnailButtonProps {
  path: string;
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** Must give the button a size. */
  style: StyleProp<ViewStyle>;
}

export function ThumbnailButton({
  path,
  label,
  onPress,
  onLongPress,
  style,
}: ThumbnailButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const longPressProps = onLongPress && {
    onLongPress,
    accessibilityActions: [{ name: 'longpress', label: t('more') }],
    onAccessibilityAction: onLongPress,
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={onPress}
      {...longPressProps}
    >
      <Thumbnail path={path} style={styles.fill} />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, opacity, radius }) => ({
  image: { borderRadius: radius.card, backgroundColor: colors.surfaceVariant },
  fill: { width: '100%', height: '100%' },
  pressed: { opacity: opacity.pressed },
}));
