import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { createStyles } from '../../theme';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

const CONFIRMATION_DURATION_MS = 2_000;
/** Extends the touch target from the 36-high header over the padding of the code below it. */
const TOUCH_OVERLAP = 13;

export function CopyCodeButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation(['markdown', 'common']);
  const styles = useStyles();
  const [isCopied, setIsCopied] = useState(false);
  const color = isCopied ? 'success' : 'textSecondary';

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  function handlePress() {
    onPress();
    setIsCopied(true);
  }

  return (
    <Pressable
      role="button"
      aria-label={isCopied ? t('common:copied') : t('code.copy')}
      onPress={handlePress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon icon={isCopied ? Check : Copy} size={15} color={color} />
      <Text variant="footnote" font="medium" color={color}>
        {isCopied ? t('common:copied') : t('common:copy')}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ opacity, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: -TOUCH_OVERLAP,
    paddingBottom: TOUCH_OVERLAP,
    paddingHorizontal: spacing.space12,
  },
  pressed: { opacity: opacity.pressed },
}));
