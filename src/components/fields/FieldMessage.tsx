import { createStyles } from '../../theme';
import { useVoiceOverAnnouncement } from '../feedback/useVoiceOverAnnouncement';
import { Text } from '../primitives/Text';

/** The line below a field: its error, or else its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  const styles = useStyles();
  useVoiceOverAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      accessibilityLiveRegion={error ? 'polite' : 'none'}
      variant="caption"
      color={error ? 'error' : 'textTertiary'}
      style={styles.message}
    >
      {error || hint}
    </Text>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  message: { marginTop: -spacing.space4, paddingHorizontal: spacing.rowPadding, paddingBottom: 10 },
}));
