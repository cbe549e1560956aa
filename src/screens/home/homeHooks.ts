import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { replaceMacros } from '../../characters';
import { useGetCharacterSummaryQuery } from '../../state/charactersApi';
import { useListFoldersQuery } from '../../state/homeApi';
import { useUserName } from '../characters/useUserName';

export function useChatCharacter(characterId: string | null) {
  return useGetCharacterSummaryQuery(characterId ?? skipToken).currentData;
}

/** Returns a message's `content` with the macros of its chat's character replaced. */
export function useMessageText(characterId: string | null, messageId: string, content: string) {
  const character = useChatCharacter(characterId);
  const userName = useUserName();
  return character ? replaceMacros(content, { character, userName, seed: messageId }) : content;
}

/** Returns "Work / API redesign", or "Unfiled" for `null`. */
export function useFolderPath(folderId: string | null): string | undefined {
  const { t } = useTranslation('home');
  const { data: folders } = useListFoldersQuery();
  return folderId === null ? t('unfiled') : folders?.find(({ id }) => id === folderId)?.path;
}
