import { skipToken } from '@reduxjs/toolkit/query';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { listGreetings } from '../../characters';
import { BottomSheet, Icon, QueryStatus, QueryView, Section, Text } from '../../components';
import type { Character } from '../../core';
import {
  useGetCharacterQuery,
  useListCharactersQuery,
  useListRecentCharactersQuery,
} from '../../state/charactersApi';
import { useServices } from '../../state/hooks';
import { createStyles, useFontScale } from '../../theme';
import { CharacterAvatar } from './CharacterAvatar';
import { CharacterList } from './CharacterList';
import { formatPreview } from './formatPreview';
import { useUserName } from './useUserName';

const RECENT_CHARACTER_COUNT = 12;
const AVATAR_SIZE = 56;
const OPTION_WIDTH = 72;

interface CharacterStripProps {
  characterId: string | null;
  onChange: (characterId: string | null) => void;
}

/** The character section of the new chat sheet. It renders nothing while there are no characters. */
export function CharacterStrip({ characterId, onChange }: CharacterStripProps) {
  const { t } = useTranslation(['characters', 'common']);
  const styles = useStyles();
  const recentQuery = useListRecentCharactersQuery(RECENT_CHARACTER_COUNT);
  const { currentData: selectedCharacter } = useGetCharacterQuery(characterId ?? skipToken);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  // The choice from the full list comes first, where it is visible without scrolling.
  const [pickedId, setPickedId] = useState<string | null>(null);
  const { currentData: pickedCharacter } = useGetCharacterQuery(pickedId ?? skipToken);

  if (recentQuery.error) return <QueryStatus query={recentQuery} inline />;
  if (!recentQuery.data?.length) return null;
  const characters = pickedCharacter
    ? [pickedCharacter, ...recentQuery.data.filter(({ id }) => id !== pickedId)]
    : recentQuery.data;

  function pickCharacter(id: string) {
    setIsPickerVisible(false);
    setPickedId(id);
    onChange(id);
  }

  return (
    <Section
      title={t('strip.title')}
      action={{ label: t('strip.seeAll'), onPress: () => setIsPickerVisible(true) }}
    >
      <ScrollView
        key={pickedId}
        horizontal
        role="radiogroup"
        aria-label={t('strip.choose')}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.options}
      >
        <CharacterOption
          label={t('common:none')}
          selected={characterId === null}
          onPress={() => onChange(null)}
        >
          <View style={styles.noneCircle}>
            <Icon icon={Ban} size={22} color="textTertiary" />
          </View>
        </CharacterOption>
        {characters.map(character => (
          <CharacterOption
            key={character.id}
            label={character.nickname || character.name}
            selected={character.id === characterId}
            onPress={() => onChange(character.id)}
          >
            <CharacterAvatar character={character} size={AVATAR_SIZE} />
          </CharacterOption>
        ))}
      </ScrollView>
      {selectedCharacter && <GreetingPreview character={selectedCharacter} />}
      <BottomSheet
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('strip.choose')}
        fullHeight
        scrollable={false}
      >
        <CharacterPicker onPick={pickCharacter} />
      </BottomSheet>
    </Section>
  );
}

interface CharacterOptionProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function CharacterOption({ label, selected, onPress, children }: CharacterOptionProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const width = OPTION_WIDTH * useFontScale();

  function handlePress() {
    haptics.playFeedback('selection');
    onPress();
  }

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={handlePress}
      style={({ pressed }) => [styles.option, { width }, pressed && styles.pressed]}
    >
      <View style={[styles.ring, selected && styles.selectedRing]}>{children}</View>
      <Text
        variant="caption"
        font={selected ? 'semiBold' : undefined}
        color={selected ? 'accent' : 'textSecondary'}
        numberOfLines={1}
        align="center"
        style={styles.optionLabel}
      >
        {label}
      </Text>
    </Pressable>
  );
}

function GreetingPreview({ character }: { character: Character }) {
  const { t } = useTranslation('characters');
  const styles = useStyles();
  const userName = useUserName();
  const [greeting] = listGreetings(character);
  if (!greeting) return null;

  return (
    <View style={styles.preview}>
      <Text variant="caption" color="textTertiary" numberOfLines={1}>
        {t('strip.opensWith', { name: character.name })}
      </Text>
      <Text variant="bodySmall" color="textSecondary" numberOfLines={3}>
        {formatPreview(greeting, character, userName)}
      </Text>
    </View>
  );
}

function CharacterPicker({ onPick }: { onPick: (characterId: string) => void }) {
  const charactersQuery = useListCharactersQuery();
  return (
    <QueryView query={charactersQuery}>
      {characters => <CharacterList characters={characters} isInSheet onPress={onPick} />}
    </QueryView>
  );
}

const useStyles = createStyles(({ colors, opacity, radius, spacing }) => ({
  strip: { marginHorizontal: -spacing.space16 },
  options: { gap: spacing.space4, paddingHorizontal: spacing.space12 },
  option: { minWidth: OPTION_WIDTH, alignItems: 'center', gap: spacing.space4 },
  optionLabel: { alignSelf: 'stretch' },
  pressed: { opacity: opacity.pressed },
  ring: { padding: spacing.space4, borderRadius: radius.full },
  selectedRing: { padding: 2, borderWidth: 2, borderColor: colors.accent },
  noneCircle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
  preview: {
    gap: spacing.space4,
    paddingHorizontal: spacing.rowPadding,
    paddingVertical: spacing.space12,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
}));
