import { z } from 'zod';

import { isJsonObject, tryParseJson } from '../../core';
import { lenientString, makeLenient } from '../responseSchemas';

const lenientCode = makeLenient(z.union([z.string(), z.number()]));

const errorSchema = z.object({
  error: lenientString,
  message: z.unknown().optional(),
  detail: z.unknown().optional(),
  param: lenientString,
  code: lenientCode,
  type: lenientCode,
  status: lenientCode,
  metadata: makeLenient(z.object({ raw: lenientString })),
  details: makeLenient(z.array(z.object({ reason: lenientString, retryDelay: lenientString }))),
});

export interface ErrorBody {
  /** The provider's own message. It names the rejected parameter when the body does. */
  message: string;
  /** Every machine-readable code in the body. */
  codes: string[];
  /** A duration such as `34.4s`. */
  retryDelay: string | null;
}

export function parseErrorBody(text: string): ErrorBody {
  const [body] = [tryParseJson(text)].flat();
  if (!isJsonObject(body)) {
    return { message: typeof body === 'string' ? body : text.trim(), codes: [], retryDelay: null };
  }
  const error = errorSchema.parse(isJsonObject(body.error) ? body.error : body);
  const details = error.details ?? [];
  const codes = [error.code, error.type, error.status, ...details.map(detail => detail.reason)];
  return {
    message: formatMessage(error) ?? text,
    codes: codes.filter(Boolean).map(String),
    retryDelay: details.find(detail => detail.retryDelay)?.retryDelay ?? null,
  };
}

function formatMessage(error: z.infer<typeof errorSchema>): string | null {
  const value = error.message ?? error.error ?? error.detail;
  if (!value) return null;
  const message = typeof value === 'string' ? value : JSON.stringify(value);
  const parameter = error.param && !message.includes(error.param) ? error.param : null;
  return [parameter, message, error.metadata?.raw].filter(Boolean).join(': ');
}
