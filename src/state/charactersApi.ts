import {
  createCharacter,
  deleteCharacter,
  duplicateCharacter,
  findCharacterSummary,
  getCharacter,
  listCharacters,
  listRecentCharacters,
  updateCharacter,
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
    createCharacter: build.mutation<string, CharacterDraft>({
      queryFn: createQueryFn((services, draft) => createCharacter(services, draft)),
      invalidatesTags: ['Character'],
    }),
    updateCharacter: build.mutation<void, { characterId: string; draft: CharacterDraft }>({
      queryFn: createQueryFn((services, { characterId, draft }) =>
        updateCharacter(services, characterId, draft)
      ),
      invalidatesTags: ['Character', 'ChatList'],
    }),
    duplicateCharacter: build.mutation<string, { characterId: string; name: string }>({
      queryFn: createQueryFn((services, { characterId, name }) =>
        duplicateCharacter(services, characterId, name)
      ),
      invalidatesTags: ['Character'],
    }),
    deleteCharacter: build.mutation<void, string>({
      queryFn: createQueryFn(deleteCharacter),
      invalidatesTags: ['Character', 'ChatList', 'Chat', 'Message'],
    }),
  }),
});

export const {
  useCreateCharacterMutation,
  useDeleteCharacterMutation,
  useDuplicateCharacterMutation,
  useGetCharacterQuery,
  useGetCharacterSummaryQuery,
  useListCharactersQuery,
  useListRecentCharactersQuery,
  useUpdateCharacterMutation,
} = charactersApi;
