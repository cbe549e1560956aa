import { AppError, hasErrorCode } from '../../core';
import type { ImageProtocol, ProviderAdapter } from '../adapter';
import { mergeExtraBody } from '../requests/extraBody';
import { baseAdapter } from './baseAdapter';
import { createEmbeddings } from './createEmbeddings';

const inferenceImageProtocol: ImageProtocol = {
  buildOptionalFields: ({ size }) => size,

  async generateImages(client, { model, prompt }, parameters) {
    const modelPath = model.remoteId.split('/').map(encodeURIComponent).join('/');
    try {
      const bytes = await client.requestBytes({
        path: `/hf-inference/models/${modelPath}`,
        isOutsideApiPath: true,
        purpose: 'image_generation',
        body: mergeExtraBody({ inputs: prompt, parameters }, model.extraBody),
      });
      return [{ type: 'bytes', bytes }];
    } catch (error) {
      // The model is part of the path, so a plain 404 means that `hf-inference` does not host it.
      if (!hasErrorCode(error, 'endpoint_not_found')) throw error;
      throw new AppError('model_unknown', error.message, error.values);
    }
  },
};

export const huggingFaceAdapter: ProviderAdapter = {
  ...baseAdapter,
  createEmbeddings,
  images: inferenceImageProtocol,
};
