import { z } from 'zod';

import type { JsonObject } from '../../core';
import { jsonObjectSchema, makeLenient } from '../responseSchemas';

const reasoningFieldSchema = z.enum(['reasoning_content', 'reasoning', 'content']);

/** What a server needs back with an assistant message that called tools. */
export const replyMetadataSchema = z.object({
  /** The field in which the reasoning arrived. Strict servers reject it in any other. */
  reasoningField: makeLenient(reasoningFieldSchema),
  reasoningDetails: makeLenient(z.array(jsonObjectSchema)),
  /** The `extra_content` of each tool call, in call order. */
  extraContents: makeLenient(z.array(jsonObjectSchema.nullable())),
});

export type ReasoningField = z.infer<typeof reasoningFieldSchema>;
export type ReplyMetadata = z.infer<typeof replyMetadataSchema>;

const TEXT_FIELDS_BY_TYPE = new Map<unknown, string>([
  ['reasoning.text', 'text'],
  ['reasoning.summary', 'summary'],
]);

/** Joins consecutive text fragments into one entry of `details`. Encrypted entries stay apart. */
export function appendReasoningDetail(details: JsonObject[], fragment: JsonObject): void {
  const lastDetail = details[details.length - 1];
  const textField = TEXT_FIELDS_BY_TYPE.get(fragment.type);
  const isSameEntry = lastDetail?.type === fragment.type && lastDetail?.index === fragment.index;
  if (!lastDetail || !textField || !isSameEntry) {
    details.push(fragment);
    return;
  }
  lastDetail[textField] = getDetailText(lastDetail) + getDetailText(fragment);
  if (fragment.signature) lastDetail.signature = fragment.signature;
}

export function getDetailText(detail: JsonObject): string {
  const text = detail.text ?? detail.summary;
  return typeof text === 'string' ? text : '';
}
