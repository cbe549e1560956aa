import {
  deleteCharacter,
  duplicateCharacter,
  findCharacterSummary,
  getCharacter,
  listCharacters,
  listRecentCharacters,
  saveCharacter,
  type CharacterDraft,
} from '../characters';
import type { Character, CharacterSummary } from '../core';
import { api, createQueryFn } from './api';

const charactersApi = api.injectEndpoints({
  endpoints: build => ({
    listCharacters: build.query<CharacterSummary[], void>({
      queryFn: createQueryFn(({ database }) => listCharacters(database)),
      providesTags: ['Character'],
    }),
    listRecentCharacters: build.query<CharacterSummary[], number>({
      queryFn: createQueryFn(({ database }, count) => listRecentCharacters(database, count)),
      providesTags: ['Character', 'ChatList'],
    }),
    getCharacterSummary: build.query<CharacterSummary | null, string>({
      queryFn: createQueryFn(({ database }, id) => findCharacterSummary(database, id)),
      providesTags: ['Character'],
    }),
    getCharacter: build.query<Character, string>({
      queryFn: createQueryFn(({ database }, id) => getCharacter(database, id)),
      providesTags: ['Character'],
    }),
    saveCharacter: build.mutation<Character, { characterId: string | null; draft: CharacterDraft }>(
      {
        queryFn: createQueryFn((services, { characterId, draft }) =>
          saveCharacter(services, characterId, draft)
        ),
        invalidatesTags: ['Character', 'ChatList'],
      }
    ),
    duplicateCharacter: build.mutation<string, { characterId: string; name: string }>({
      queryFn: createQueryFn((services, { characterId, name }) =>
        duplicateCharacter(services, characterId, name)
      ),
      invalidatesTags: ['Character'],
    }),
    deleteCharacter: build.mutation<void, { characterId: string; userName: string }>({
      queryFn: createQueryFn((services, { characterId, userName }) =>
        deleteCharacter(services, characterId, userName)
      ),
      invalidatesTags: ['Character', 'ChatList', 'Chat', 'Message'],
    }),
  }),
});

export const {
  useDeleteCharacterMutation,
  useDuplicateCharacterMutation,
  useGetCharacterQuery,
  useGetCharacterSummaryQuery,
  useListCharactersQuery,
  useListRecentCharactersQuery,
  useSaveCharacterMutation,
} = charactersApi;
