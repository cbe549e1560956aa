import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, IconButton, ListGroup, ListItem, type RowPosition } from '../../components';
import type { CharacterSummary } from '../../core';
import { createStyles } from '../../theme';
import { CharacterAvatar } from './CharacterAvatar';
import { formatPreview } from './formatPreview';
import { useUserName } from './useUserName';

const MAX_VISIBLE_TAG_COUNT = 2;

export interface CharacterRowHandlers {
  onPress: (characterId: string) => void;
  onLongPress?: (character: CharacterSummary) => void;
  onStartChat?: (characterId: string) => void;
}

interface CharacterRowProps extends CharacterRowHandlers, RowPosition {
  character: CharacterSummary;
}

export const CharacterRow = memo(function CharacterRow({
  character,
  onPress,
  onLongPress,
  onStartChat,
  ...position
}: CharacterRowProps) {
  const { t } = useTranslation('characters');
  const styles = useStyles();
  const userName = useUserName();
  const { id, name, excerpt, tags } = character;
  const hiddenTagCount = tags.length - MAX_VISIBLE_TAG_COUNT;

  return (
    <ListGroup {...position}>
      <ListItem
        accessibilityLabel={name}
        title={name}
        subtitle={formatPreview(excerpt, character, userName)}
        leading={
          <View style={styles.avatar}>
            <CharacterAvatar character={character} size={56} />
          </View>
        }
        onPress={() => onPress(id)}
        onLongPress={onLongPress && (() => onLongPress(character))}
        control={
          onStartChat && (
            <IconButton
              icon={MessageSquarePlus}
              label={t('list.startChatWith', { name })}
              variant="tonal"
              onPress={() => onStartChat(id)}
              style={styles.chatButton}
            />
          )
        }
      >
        {tags.length > 0 && (
          <View style={styles.tags}>
            {tags.slice(0, MAX_VISIBLE_TAG_COUNT).map(tag => (
              <Badge key={tag} label={tag} />
            ))}
            {hiddenTagCount > 0 && <Badge label={`+${hiddenTagCount}`} />}
          </View>
        )}
      </ListItem>
    </ListGroup>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  avatar: { paddingVertical: 10 },
  chatButton: { marginRight: spacing.space8 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.space4, marginTop: spacing.space4 },
}));
