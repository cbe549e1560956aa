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
    addDraftPhotos(drafts, { payload }: PayloadAction<{ chatId: string; imagePaths: string[] }>) {
      const draft = (drafts[payload.chatId] ??= {});
      draft.imagePaths = [...(draft.imagePaths ?? []), ...payload.imagePaths];
    },
    /** Puts a message that could not be sent before whatever has been entered since. */
    restoreDraft(drafts, { payload }: PayloadAction<{ chatId: string } & MessageDraft>) {
      const draft = (drafts[payload.chatId] ??= {});
      draft.text = payload.text + (draft.text ?? '');
      draft.imagePaths = [...payload.imagePaths, ...(draft.imagePaths ?? [])];
    },
  },
  selectors: {
    selectDraftChanges: (drafts, chatId: string) => drafts[chatId],
  },
});

export const { addDraftPhotos, changeDraft, restoreDraft } = draftsSlice.actions;
export const { selectDraftChanges } = draftsSlice.selectors;
