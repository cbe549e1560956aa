import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon } from '../../../components';
import { createStyles } from '../../../theme';
import { Thumbnail } from '../../images/Thumbnail';

interface AttachmentStripProps {
  imagePaths: string[];
  onChange: (imagePaths: string[]) => void;
}

export function AttachmentStrip({ imagePaths, onChange }: AttachmentStripProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  if (imagePaths.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
    >
      {imagePaths.map((path, index) => (
        <Pressable
          key={path}
          role="button"
          aria-label={t('composer.removePhoto', { number: index + 1 })}
          onPress={() => onChange(imagePaths.toSpliced(index, 1))}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <Thumbnail path={path} style={styles.thumbnail} />
          <View style={styles.removeMark}>
            <Icon icon={X} size={12} color="background" />
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, opacity, radius, spacing }) => ({
  strip: {
    gap: spacing.space12,
    paddingTop: spacing.rowPadding,
    paddingHorizontal: spacing.rowPadding,
  },
  thumbnail: { width: 56, height: 56 },
  pressed: { opacity: opacity.pressed },
  removeMark: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: 3,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
}));
