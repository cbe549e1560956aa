import type { ErrorInfo } from './appError';
import type { ConnectionStatus } from './http';
import type { JsonObject } from './json';

type CallErrorCode =
  | 'key_rejected'
  | 'rate_limited'
  /** `rate_limited` with the provider's delay in `values.retryAfterSeconds`. */
  | 'rate_limited_with_delay'
  | 'no_credit'
  | 'region_unsupported'
  | 'context_too_long'
  | 'input_too_large'
  | 'model_unknown'
  | 'tools_unsupported'
  | 'vision_unsupported'
  | 'embeddings_unsupported'
  | 'image_generation_unsupported'
  | 'endpoint_not_found'
  | 'provider_overloaded'
  | 'content_blocked'
  | 'no_image_returned'
  | 'request_rejected'
  | 'reply_failed'
  | 'provider_response_invalid';

type FormErrorCode =
  | 'display_name_required'
  | 'display_name_too_long'
  | 'key_required'
  | 'header_name_duplicate'
  | 'parameter_out_of_range'
  | 'parameter_not_integer'
  | 'max_tokens_exceed_context'
  | 'price_invalid'
  | 'extra_body_invalid';

export type ProviderErrorCode = CallErrorCode | FormErrorCode;

export type ProviderKind =
  'hosted_gemini' | 'hosted_deepseek' | 'hosted_hf' | 'local_runner' | 'compatible';

export type RunnerType = 'ollama' | 'lm_studio' | 'llama_cpp' | 'other';

export interface ProviderHeader {
  name: string;
  /** The keystore alias of the header's value. */
  valueRef: string;
}

export interface Provider {
  id: string;
  kind: ProviderKind;
  runnerType: RunnerType | null;
  name: string;
  /** The base URL without its user info and query string, which are secrets. */
  baseUrl: string;
  /** The keystore alias of the complete base URL, when it has user info or a query string. */
  urlRef: string | null;
  /** The keystore alias of the API key. */
  keyRef: string | null;
  headers: ProviderHeader[];
  status: ConnectionStatus;
  lastError: ErrorInfo | null;
  createdAt: number;
  updatedAt: number;
}

export const modelCapabilities = [
  'chat',
  'vision',
  'tools',
  'search',
  'image',
  'embedding',
] as const;

export type ModelCapability = (typeof modelCapabilities)[number];

/** A `null` parameter is not sent, which leaves the choice to the provider. */
export interface ModelParameters {
  temperature: number | null;
  topP: number | null;
  maxTokens: number | null;
  contextLimit: number;
  reasoningEffort: string | null;
}

export interface Model extends ModelParameters {
  id: string;
  providerId: string;
  remoteId: string;
  displayName: string;
  caps: ModelCapability[];
  systemPrompt: string | null;
  extraBody: JsonObject | null;
  inputPricePerMillionTokens: number | null;
  outputPricePerMillionTokens: number | null;
  isFavorite: boolean;
  updatedAt: number;
}
