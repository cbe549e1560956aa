import { z } from 'zod';

import {
  toErrorInfo,
  tryParseJson,
  type ErrorCode,
  type ErrorInfo,
  type ErrorValues,
} from '../../core';

const MAX_DISPLAY_NAME_LENGTH = 200;

/** A form library passes on only an issue's message, so the message carries the whole error. */
export function encodeFieldError(code: ErrorCode, values?: ErrorValues): string {
  return JSON.stringify({ code, detail: '', values } satisfies ErrorInfo);
}

/** Reads the message of an issue that a schema in this directory reported. */
export function decodeFieldError(message: string): ErrorInfo {
  return toErrorInfo(tryParseJson(message) ?? message);
}

/** A text field whose value `parseText` cleans, or rejects with an `AppError`. */
export function createTextFieldSchema(parseText: (text: string) => string) {
  return z.string().transform((text, context) => {
    try {
      return parseText(text);
    } catch (error) {
      const { code, values } = toErrorInfo(error);
      context.addIssue(encodeFieldError(code, values));
      return z.NEVER;
    }
  });
}

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, encodeFieldError('display_name_required'))
  .max(MAX_DISPLAY_NAME_LENGTH, encodeFieldError('display_name_too_long'));
