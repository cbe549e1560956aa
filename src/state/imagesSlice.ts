import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ImageBatchRequest } from '../core';
import type { ActiveBatch, OriginRequest } from '../images';

/** Shared by the Images tab and every chat. `modelId` is `null` until the user chooses a model. */
export type ImageOptions = Pick<ImageBatchRequest, 'shape' | 'count'> & { modelId: string | null };

interface ImagesState {
  /** The text in the composer of the Images tab. */
  prompt: string;
  options: ImageOptions;
  activeBatch: ActiveBatch | null;
  originRequests: OriginRequest[];
}

const initialState: ImagesState = {
  prompt: '',
  options: { modelId: null, shape: 'square', count: 1 },
  activeBatch: null,
  originRequests: [],
};

export const imagesSlice = createSlice({
  name: 'images',
  initialState,
  reducers: {
    setImagePrompt(state, { payload }: PayloadAction<string>) {
      state.prompt = payload;
    },
    changeImageOptions(state, { payload }: PayloadAction<Partial<ImageOptions>>) {
      state.options = { ...state.options, ...payload };
    },
    setActiveBatch(state, { payload }: PayloadAction<ActiveBatch | null>) {
      state.activeBatch = payload;
    },
    setOriginRequests(state, { payload }: PayloadAction<OriginRequest[]>) {
      state.originRequests = payload;
    },
  },
  selectors: {
    selectImagePrompt: state => state.prompt,
    selectImageOptions: state => state.options,
    selectActiveBatch: state => state.activeBatch,
    selectRequestedOrigin: (state, batchId: string) =>
      state.originRequests.find(request => request.batchId === batchId)?.origin,
  },
});

export const { changeImageOptions, setActiveBatch, setImagePrompt, setOriginRequests } =
  imagesSlice.actions;
export const { selectActiveBatch, selectImageOptions, selectImagePrompt, selectRequestedOrigin } =
  imagesSlice.selectors;
