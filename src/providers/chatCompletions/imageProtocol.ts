import { z } from 'zod';

import { AppError } from '../../core';
import type { ImageProtocol } from '../adapter';
import type { ImageResult } from '../chatProvider';
import { mergeExtraBody } from '../requests/extraBody';
import { lenientString, makeLenient } from '../responseSchemas';

const DATA_URL_PREFIX = /^data:[^,]*;base64,/;

const imageSchema = z.object({ b64_json: lenientString, url: lenientString });
const responseSchema = z.object({
  data: makeLenient(z.array(imageSchema)),
  images: makeLenient(z.array(imageSchema)),
});

export const imageProtocol: ImageProtocol = {
  buildOptionalFields: ({ size }) => ({ size: `${size.width}x${size.height}` }),

  async generateImages(client, { model, prompt }, optionalFields) {
    const body = mergeExtraBody(
      { model: model.remoteId, prompt, ...optionalFields },
      model.extraBody
    );
    const { data, images } = await client.requestJson(
      { path: '/images/generations', purpose: 'image_generation', body },
      responseSchema
    );
    const results = (data ?? images ?? []).flatMap(toImageResults);
    if (results.length === 0) throw new AppError('no_image_returned', 'response has no image');
    return results;
  },
};

function toImageResults({ b64_json: base64, url }: z.infer<typeof imageSchema>): ImageResult[] {
  const value = base64 || url;
  if (!value) return [];
  if (!base64 && !DATA_URL_PREFIX.test(value)) return [{ type: 'url', url: value }];
  return [{ type: 'base64', base64: value.replace(DATA_URL_PREFIX, '') }];
}
