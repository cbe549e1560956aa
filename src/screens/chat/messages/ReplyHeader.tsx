import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, MonogramTile, Text } from '../../../components';
import type { Message } from '../../../core';
import { useFormatters } from '../../../i18n';
import { createStyles } from '../../../theme';
import { CharacterAvatar } from '../../characters/CharacterAvatar';
import { useCharacter } from './messageHooks';

export function ReplyHeader({ message, isStopped }: { message: Message; isStopped: boolean }) {
  const { t } = useTranslation('chat');
  const { formatRecentTime } = useFormatters();
  const styles = useStyles();
  const character = useCharacter();
  const name = character?.name ?? message.modelName ?? t('inspector.roles.assistant');
  return (
    <View style={styles.header}>
      <View style={styles.author}>
        {character ? (
          <CharacterAvatar character={character} size={20} />
        ) : (
          <MonogramTile name={name} size={20} />
        )}
        <Text
          variant="footnote"
          font="semiBold"
          color="textSecondary"
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </Text>
        <Text variant="caption" color="textTertiary">
          {formatRecentTime(message.createdAt)}
        </Text>
      </View>
      {isStopped && <Badge label={t('reply.stopped')} icon={CircleStop} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.space8,
  },
  author: {
    maxWidth: '100%',
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.space8,
  },
  name: { flexShrink: 1 },
}));
