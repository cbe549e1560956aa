import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable, View } from 'react-native';

import { pickAvatar } from '../../../characters';
import { BottomSheet, Icon, ListGroup, ListItem, useSnackbar } from '../../../components';
import { hasErrorCode } from '../../../core';
import { useServices } from '../../../state/hooks';
import { createStyles } from '../../../theme';
import { CharacterAvatar } from '../CharacterAvatar';

interface AvatarButtonProps {
  name: string;
  avatarPath: string | null;
  onChange: (avatarPath: string | null) => void;
}

export function AvatarButton({ name, avatarPath, onChange }: AvatarButtonProps) {
  const { t } = useTranslation('characters');
  const styles = useStyles();
  const services = useServices();
  const { showError } = useSnackbar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function choosePhoto() {
    setIsSheetVisible(false);
    try {
      const path = await pickAvatar(services);
      if (path) onChange(path);
    } catch (error) {
      const settingsAction = {
        label: t('avatar.openSettings'),
        onPress: () => Linking.openSettings(),
      };
      showError(error, hasErrorCode(error, 'permission_denied') ? settingsAction : undefined);
    }
  }

  function removeAvatar() {
    setIsSheetVisible(false);
    onChange(null);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('avatar.change')}
        onPress={avatarPath ? () => setIsSheetVisible(true) : choosePhoto}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <CharacterAvatar character={{ name, avatarPath }} size={72} />
        <View style={styles.badge}>
          <Icon icon={Camera} size={14} color="textPrimary" />
        </View>
      </Pressable>
      <BottomSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('avatar.title')}
      >
        <ListGroup>
          <ListItem icon={ImageIcon} title={t('avatar.choose')} onPress={choosePhoto} />
          <ListItem icon={Trash2} title={t('avatar.remove')} tone="error" onPress={removeAvatar} />
        </ListGroup>
      </BottomSheet>
    </>
  );
}

const useStyles = createStyles(({ colors, opacity, radius, spacing }) => ({
  pressed: { opacity: opacity.pressed },
  badge: {
    position: 'absolute',
    right: -spacing.space4,
    bottom: -spacing.space4,
    padding: 6,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.surfaceVariant,
  },
}));
