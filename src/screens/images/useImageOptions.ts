import type { ImageBatchRequest } from '../../core';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { useFindImageModelQuery } from '../../state/imagesApi';
import { changeImageOptions, selectImageOptions, type ImageOptions } from '../../state/imagesSlice';

/** `model` is `undefined` while it loads, and `null` when no model generates images. */
export function useImageOptions() {
  const dispatch = useAppDispatch();
  const { modelId, shape, count } = useAppSelector(selectImageOptions);
  const modelQuery = useFindImageModelQuery(modelId);
  const model = modelQuery.data;

  /** Returns `null` when `text` is blank or there is no model. */
  function createRequest(text: string): ImageBatchRequest | null {
    const prompt = text.trim();
    return model && prompt ? { prompt, modelId: model.id, shape, count } : null;
  }

  const changeOptions = (changes: Partial<ImageOptions>) => dispatch(changeImageOptions(changes));
  return { modelQuery, model, shape, count, changeOptions, createRequest };
}
