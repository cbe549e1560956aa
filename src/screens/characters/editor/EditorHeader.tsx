import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components';
import { createStyles } from '../../../theme';
import { AvatarButton } from './AvatarButton';
import { TagChips } from './TagChips';
import type { CharacterFormProps } from './useCharacterForm';

export function EditorHeader({ control }: CharacterFormProps) {
  const { t } = useTranslation('characters');
  const styles = useStyles();
  const name = useWatch({ control, name: 'name' }).trim();
  const { field: avatarField } = useController({ control, name: 'avatarPath' });
  const { field: tagsField } = useController({ control, name: 'tags' });

  return (
    <View style={styles.header}>
      <AvatarButton
        name={name || '?'}
        avatarPath={avatarField.value}
        onChange={avatarField.onChange}
      />
      <View style={styles.details}>
        <Text variant="title" color={name ? 'textPrimary' : 'textTertiary'} numberOfLines={2}>
          {name || t('editor.unnamed')}
        </Text>
        <TagChips tags={tagsField.value} onChange={tagsField.onChange} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.space16,
    paddingVertical: spacing.space4,
  },
  details: { flex: 1, paddingTop: 2 },
}));
