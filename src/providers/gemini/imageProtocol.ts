import { AppError } from '../../core';
import type { ImageProtocol } from '../adapter';
import type { ImageRequest, ImageResult } from '../chatProvider';
import { mergeExtraBody } from '../requests/extraBody';
import { getModelName } from './modelIds';
import { convertFinishReason, responseSchema, type Part } from './responseSchema';

const ASPECT_RATIOS = {
  '1:1': 1,
  '2:3': 2 / 3,
  '3:2': 3 / 2,
  '3:4': 3 / 4,
  '4:3': 4 / 3,
  '9:16': 9 / 16,
  '16:9': 16 / 9,
  '21:9': 21 / 9,
};

export const imageProtocol: ImageProtocol = {
  buildOptionalFields: ({ size }) => ({ aspectRatio: findNearestAspectRatio(size) }),

  async generateImages(client, { model, prompt }, imageConfig) {
    const body = {
      contents: [{ role: 'user', parts: [{ text: prompt }] }],
      generationConfig: { responseModalities: ['TEXT', 'IMAGE'], imageConfig },
    };
    const { parts, finishReason, blockReason } = await client.requestJson(
      {
        path: `/${getModelName(model.remoteId)}:generateContent`,
        purpose: 'image_generation',
        body: mergeExtraBody(body, model.extraBody),
      },
      responseSchema
    );
    const results = parts.flatMap(toImageResults);
    if (results.length > 0) return results;

    const isBlocked = blockReason || convertFinishReason(finishReason) === 'content_filter';
    const text = parts.map(part => part.text).join('');
    throw new AppError(
      isBlocked ? 'content_blocked' : 'no_image_returned',
      text || `finish reason is ${blockReason ?? finishReason}`
    );
  },
};

function findNearestAspectRatio({ width, height }: ImageRequest['size']): string {
  const getDistance = ([, ratio]: [string, number]) => Math.abs(ratio - width / height);
  const [name] = Object.entries(ASPECT_RATIOS).reduce((nearest, entry) =>
    getDistance(entry) < getDistance(nearest) ? entry : nearest
  );
  return name;
}

/** An image in a thought part is a draft. */
function toImageResults({ inlineData, thought }: Part): ImageResult[] {
  return inlineData && !thought ? [{ type: 'base64', base64: inlineData.data }] : [];
}
