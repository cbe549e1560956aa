import { z } from 'zod';

import {
  isJsonObject,
  modelCapabilities,
  tryParseJson,
  type JsonObject,
  type Model,
  type ModelParameters,
} from '../../core';
import { displayNameSchema, encodeFieldError } from './fieldSchemas';

export const parameterRanges = {
  temperature: { min: 0, max: 2 },
  topP: { min: 0, max: 1 },
  maxTokens: { min: 1, max: 200_000 },
  contextLimit: { min: 64, max: 100_000_000 },
};

/** The common levels. A model that lacks one rejects it, and the request is repeated without it. */
export const reasoningEfforts = [
  'none',
  'minimal',
  'low',
  'medium',
  'high',
  'xhigh',
  'max',
] as const;

function createRangeSchema(range: { min: number; max: number }) {
  const message = encodeFieldError('parameter_out_of_range', range);
  return z.number(message).min(range.min, message).max(range.max, message);
}

const integerMessage = encodeFieldError('parameter_not_integer');

const parameterFields = {
  temperature: createRangeSchema(parameterRanges.temperature).nullable(),
  topP: createRangeSchema(parameterRanges.topP).nullable(),
  maxTokens: createRangeSchema(parameterRanges.maxTokens).int(integerMessage).nullable(),
  contextLimit: createRangeSchema(parameterRanges.contextLimit).int(integerMessage),
  reasoningEffort: z.string().nullable(),
};

function checkReplyFitsContext(
  { maxTokens, contextLimit }: ModelParameters,
  context: z.RefinementCtx
): void {
  if (maxTokens === null || maxTokens < contextLimit) return;
  const message = encodeFieldError('max_tokens_exceed_context');
  context.addIssue({ code: 'custom', path: ['maxTokens'], message });
}

/** Validates the parameters of a model, or of a chat after its overrides are applied. */
export const modelParametersSchema = z.object(parameterFields).superRefine(checkReplyFitsContext);

const priceMessage = encodeFieldError('price_invalid');
const priceSchema = z.number(priceMessage).nonnegative(priceMessage).nullable();

const extraBodySchema = z
  .string()
  .trim()
  .transform((text, context): JsonObject | null => {
    if (text === '') return null;
    // Phone keyboards replace straight quotes with curly ones.
    const extraBody = tryParseJson(text) ?? tryParseJson(text.replace(/[“”]/g, '"'));
    if (isJsonObject(extraBody)) return extraBody;
    context.addIssue(encodeFieldError('extra_body_invalid'));
    return z.NEVER;
  });

export const modelSettingsSchema = z
  .object({
    ...parameterFields,
    displayName: displayNameSchema,
    caps: z
      .array(z.enum(modelCapabilities))
      .transform(caps => modelCapabilities.filter(capability => caps.includes(capability))),
    systemPrompt: z.string().transform(text => text.trim() || null),
    extraBody: extraBodySchema,
    inputPricePerMillionTokens: priceSchema,
    outputPricePerMillionTokens: priceSchema,
  })
  .superRefine(checkReplyFitsContext);

export type ModelSettingsForm = z.input<typeof modelSettingsSchema>;
export type ModelSettings = z.output<typeof modelSettingsSchema>;

export function createModelSettingsForm(model: Model): ModelSettingsForm {
  const { id, providerId, remoteId, isFavorite, updatedAt, ...settings } = model;
  return {
    ...settings,
    systemPrompt: model.systemPrompt ?? '',
    extraBody: model.extraBody ? JSON.stringify(model.extraBody, null, 2) : '',
  };
}
