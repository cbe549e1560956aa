import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { IndexingProgress } from '../core';
import type { IndexingEvent } from '../knowledge';

const initialState: Record<string, IndexingProgress> = {};

/** The progress of each running document, by document id. */
export const indexingSlice = createSlice({
  name: 'indexing',
  initialState,
  reducers: {
    updateIndexingProgress(state, { payload }: PayloadAction<IndexingEvent>) {
      if (payload.progress) state[payload.documentId] = payload.progress;
      else delete state[payload.documentId];
    },
  },
});

export const { updateIndexingProgress } = indexingSlice.actions;
