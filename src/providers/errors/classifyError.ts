import {
  AppError,
  isJsonObject,
  type ErrorValues,
  type ProviderErrorCode,
  type RequestPurpose,
} from '../../core';
import type { HttpHeaders } from '../../platform';
import { parseErrorBody, type ErrorBody } from './parseErrorBody';

const MAX_MATCHED_LENGTH = 2000;

const REGION = /unsupported_country|location is not supported|in your (region|country)/i;
const NO_CREDIT =
  /insufficient.(quota|balance|credit|funds)|credit.balance|balance is insufficient|exceeded_current_quota|余额不足|^(1113|30001)$/im;
const BLOCKED = /content.(filter|policy|exists risk)|moderation_blocked|was flagged|safety system/i;
const INVALID_KEY = /API_KEY_INVALID|(incorrect|invalid).api.key/i;
const RATE_LIMIT = /^(429|RESOURCE_EXHAUSTED|rate_limit\w*)$/m;
const CONTEXT_LENGTH =
  /context.(length|size|window)|(prompt|input) is too long|model token limit|input token count|^1261$/im;
const INPUT_SIZE = /batch.size|too (large|long|many)|at most \d+|less than \d+|exceed|maximum/i;
const NO_TOOLS =
  /not support (tools|function)|support tool use|(tools?|function calling) (is|are) not/i;
const NO_VISION = /image.(input|url).{0,40}(not|only) support|support (image|vision)|`image_url`/i;
const NO_EMBEDDINGS = /not support embeddings/i;
const UNKNOWN_MODEL =
  /model.{0,200}(not.found|not exist)|(invalid|unknown|not a valid|no such).model/i;
const UNKNOWN_ENDPOINT = /unexpected endpoint/i;
const OVERLOAD = /overloaded|^(50[023]|UNAVAILABLE)$/im;

export interface ErrorResponse {
  /** 200 for an error inside a successful response. */
  status: number;
  headers: HttpHeaders;
  text: string;
}

/** The error's detail is the provider's own message, which can still contain a secret. */
export function classifyError(response: ErrorResponse, purpose: RequestPurpose): AppError {
  const { status, headers, text } = response;
  const body = parseErrorBody(text);
  const code = getErrorCode(status, body, purpose);
  const detail = body.message || `response has status ${status} and an empty body`;
  const retryAfterSeconds = status >= 400 ? getRetryAfterSeconds(headers, body) : null;
  if (retryAfterSeconds === null) return new AppError(code, detail, { status });
  const values: ErrorValues = { status, retryAfterSeconds };
  return new AppError(code === 'rate_limited' ? 'rate_limited_with_delay' : code, detail, values);
}

/** A cause that the body names comes before the status, which providers use inconsistently. */
function getErrorCode(status: number, body: ErrorBody, purpose: RequestPurpose): ProviderErrorCode {
  const text = [...body.codes, body.message.slice(0, MAX_MATCHED_LENGTH)].join('\n');
  const isTooLong = status === 413 || CONTEXT_LENGTH.test(text);

  if (REGION.test(text)) return 'region_unsupported';
  if (status === 402 || NO_CREDIT.test(text)) return 'no_credit';
  if (BLOCKED.test(text)) return 'content_blocked';
  if (status === 401 || status === 403 || INVALID_KEY.test(text)) return 'key_rejected';
  if (status === 429 || RATE_LIMIT.test(text)) return 'rate_limited';
  if (purpose === 'embedding' && (isTooLong || INPUT_SIZE.test(text))) return 'input_too_large';
  if (purpose === 'chat' && isTooLong) return 'context_too_long';
  if (purpose === 'chat' && NO_TOOLS.test(text)) return 'tools_unsupported';
  if (purpose === 'chat' && NO_VISION.test(text)) return 'vision_unsupported';
  if (NO_EMBEDDINGS.test(text)) return 'embeddings_unsupported';
  if (purpose !== 'model_list' && UNKNOWN_MODEL.test(text)) return 'model_unknown';
  if (status === 404 || status === 405 || UNKNOWN_ENDPOINT.test(text)) return 'endpoint_not_found';
  if (status >= 500 || OVERLOAD.test(text)) return 'provider_overloaded';
  return status >= 400 ? 'request_rejected' : 'reply_failed';
}

function getRetryAfterSeconds(headers: HttpHeaders, { retryDelay }: ErrorBody): number | null {
  const retryAfter = headers['retry-after'];
  const delaysInSeconds = [
    Number(headers['retry-after-ms']) / 1000,
    Number(retryAfter),
    (Date.parse(retryAfter ?? '') - Date.now()) / 1000,
    parseFloat(retryDelay ?? ''),
  ];
  const seconds = delaysInSeconds.find(Number.isFinite) ?? 0;
  return seconds > 0 ? Math.ceil(seconds) : null;
}

/** Throws when `body`, which came with a success status, is an error object. */
export function throwIfErrorBody(body: unknown, purpose: RequestPurpose): void {
  if (!isJsonObject(body) || !body.error) return;
  throw classifyError({ status: 200, headers: {}, text: JSON.stringify(body) }, purpose);
}
