import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { getLinkDestination } from '../../markdown';
import { createStyles } from '../../theme';
import { useSnackbar } from '../feedback/Snackbar';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { Text } from '../primitives/Text';

interface LinkDialogProps {
  /** The dialog is hidden unless this is an http, https or mailto URL. */
  url: string | null;
  onClose: () => void;
}

/** Shows where a link leads, and opens it in another app once the user confirms. */
export function LinkDialog({ url, onClose }: LinkDialogProps) {
  const { t } = useTranslation('markdown');
  const styles = useStyles();
  const { showSnackbar } = useSnackbar();
  const destination = url === null ? null : getLinkDestination(url);
  if (!destination) return null;

  const openDestination = () => {
    onClose();
    Linking.openURL(destination.url).catch(() =>
      showSnackbar({ title: t('link.failed'), tone: 'error' })
    );
  };

  return (
    <ConfirmDialog
      visible
      title={destination.isEmail ? t('link.emailTitle') : t('link.webTitle')}
      confirmLabel={t('link.open')}
      onConfirm={openDestination}
      onClose={onClose}
    >
      <View style={styles.destination}>
        <Text font="semiBold">{destination.name}</Text>
        <Text variant="code" color="textSecondary" selectable>
          {destination.url}
        </Text>
      </View>
    </ConfirmDialog>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  destination: {
    gap: spacing.space4,
    padding: spacing.space12,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
