import { z } from 'zod';

import { AppError } from '../core';

/** A response field that can be absent or null. A value of another type reads as absent. */
export function makeLenient<Output>(schema: z.ZodType<Output>) {
  return schema.nullish().catch(undefined);
}

export const lenientString = makeLenient(z.string());
export const lenientNumber = makeLenient(z.number());
export const lenientBoolean = makeLenient(z.boolean());
export const lenientStrings = makeLenient(z.array(z.string()));
export const jsonObjectSchema = z.record(z.string(), z.unknown());

/** `z.array(z.number())` allocates a result per element, which is slow for thousands of them. */
export const vectorSchema = z
  .custom<number[]>(
    value => Array.isArray(value) && value.length > 0 && value.every(Number.isFinite)
  )
  .transform(values => new Float32Array(values));

export function parseResponse<Output>(schema: z.ZodType<Output>, body: unknown): Output {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new AppError('provider_response_invalid', z.prettifyError(result.error));
}
