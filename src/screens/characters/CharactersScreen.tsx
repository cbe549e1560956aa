import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  EmptyState,
  IconButton,
  QueryView,
  RootAppBar,
  Screen,
  ScreenScrollView,
} from '../../components';
import type { CharacterSummary } from '../../core';
import { useAppNavigation } from '../../navigation/routes';
import { useListCharactersQuery } from '../../state/charactersApi';
import { useIsNarrowWindow } from '../../theme';
import { ModelPickerSheet } from '../models/ModelPickerSheet';
import { CharacterActions } from './CharacterActions';
import { CharacterAvatar } from './CharacterAvatar';
import { CharacterList } from './CharacterList';
import { ImportProgressBar } from './import/ImportProgressBar';
import { ImportReportSheet } from './import/ImportReportSheet';
import { useCardImport } from './import/useCardImport';
import { useStartChat } from './useStartChat';

export function CharactersScreen() {
  const { t } = useTranslation('characters');
  const navigation = useAppNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const charactersQuery = useListCharactersQuery();
  const [selectedCharacter, setSelectedCharacter] = useState<CharacterSummary | null>(null);
  const { startChat, modelPickerProps } = useStartChat();
  const openEditor = useCallback(
    (characterId?: string) => navigation.navigate('CharacterEditor', { characterId }),
    [navigation]
  );
  const { importCards, progress, reportProps } = useCardImport(openEditor);

  const closeActions = () => setSelectedCharacter(null);
  const hasCharacters = !!charactersQuery.data?.length;
  const importButtonProps = {
    label: t('importCard'),
    icon: Download,
    disabled: progress !== null,
    onPress: importCards,
  };

  return (
    <Screen>
      <RootAppBar title={t('title')}>
        {hasCharacters &&
          (isNarrowWindow ? (
            <IconButton variant="tonal" {...importButtonProps} />
          ) : (
            <Button variant="tonal" compact {...importButtonProps} />
          ))}
        <IconButton icon={Plus} label={t('newCharacter')} onPress={openEditor} />
      </RootAppBar>
      {progress && <ImportProgressBar {...progress} />}
      <QueryView query={charactersQuery}>
        {characters =>
          hasCharacters ? (
            <CharacterList
              characters={characters}
              onPress={openEditor}
              onLongPress={setSelectedCharacter}
              onStartChat={startChat}
            />
          ) : (
            <ScreenScrollView>
              <EmptyState
                icon={UsersRound}
                title={t('list.emptyTitle')}
                description={t('list.emptyDescription')}
                action={importButtonProps}
                secondaryAction={{ label: t('list.create'), onPress: openEditor }}
              />
            </ScreenScrollView>
          )
        }
      </QueryView>
      <BottomSheet
        visible={selectedCharacter !== null}
        onClose={closeActions}
        title={selectedCharacter?.name ?? ''}
        leading={selectedCharacter && <CharacterAvatar character={selectedCharacter} />}
      >
        {selectedCharacter && (
          <CharacterActions
            character={selectedCharacter}
            onFinished={closeActions}
            onDeleted={closeActions}
          />
        )}
      </BottomSheet>
      <ImportReportSheet {...reportProps} />
      <ModelPickerSheet {...modelPickerProps} />
    </Screen>
  );
}
