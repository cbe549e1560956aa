import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MessageDraft } from '../chat';

type DraftChanges = Partial<MessageDraft> & { isImageMode?: boolean };

/** What each chat's composer has gained since launch, by chat id. */
const initialState: Record<string, DraftChanges> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    changeDraft(drafts, { payload }: PayloadAction<{ chatId: string; changes: DraftChanges }>) {
      drafts[payload.chatId] = { ...drafts[payload.chatId], ...payload.changes };
    },
  },
  selectors: {
    selectDraftChanges: (drafts, chatId: string) => drafts[chatId],
  },
});

export const { changeDraft } = draftsSlice.actions;
export const { selectDraftChanges } = draftsSlice.selectors;
