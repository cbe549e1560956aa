import type { FinishReason, JsonObject, Model, ToolCall, WebCitation } from '../core';

/** One configured provider. Every call rejects with an `AppError`: `cancelled` after an abort. */
export interface ChatProvider {
  listModels: (options?: CallOptions) => Promise<RemoteModel[]>;
  /** Resolves after the `finish` event. Events sent before a rejection remain valid. */
  streamChat: (request: ChatRequest, options: StreamOptions) => Promise<void>;
  /** Sends one request. Returns a vector per text, in order, not always of unit length. */
  createEmbeddings: (request: EmbeddingRequest, options?: CallOptions) => Promise<EmbeddingResult>;
  /**
   * Sends one request for one image, because several services allow no more. Returns at least one
   * result: a model can add images of its own.
   */
  generateImages: (request: ImageRequest, options?: CallOptions) => Promise<ImageResult[]>;
}

/** Rejects with `not_found` for a deleted provider and `key_missing` for a secret that is absent. */
export type OpenProvider = (providerId: string) => Promise<ChatProvider>;

export interface CallOptions {
  signal?: AbortSignal;
}

interface StreamOptions extends CallOptions {
  onEvent: (event: ChatStreamEvent) => void;
}

/** A model as the provider's list describes it. */
export type RemoteModel = Pick<
  Model,
  | 'remoteId'
  | 'displayName'
  | 'caps'
  | 'contextLimit'
  | 'inputPricePerMillionTokens'
  | 'outputPricePerMillionTokens'
>;

export interface ChatRequest {
  /** The model with the chat's overrides applied. Its own `systemPrompt` is not read. */
  model: Model;
  /** An empty prompt is not sent. */
  systemPrompt: string;
  /** Sent as given: the caller removes empty messages and answers every tool call. */
  messages: RequestMessage[];
  tools: ToolDefinition[];
  /** `none` makes the model answer in text, although `messages` can contain earlier calls. */
  toolChoice: 'auto' | 'none';
  searchOn: boolean;
}

export type RequestMessage = UserMessage | AssistantMessage | ToolResultMessage;

export interface UserMessage {
  role: 'user';
  content: string;
  images: RequestImage[];
}

interface RequestImage {
  mimeType: string;
  base64: string;
}

export interface AssistantMessage {
  role: 'assistant';
  content: string;
  reasoning: string;
  toolCalls: ToolCall[];
  /** The stored value, whichever model wrote it: only the model that wrote it gets it back. */
  providerMetadata: JsonObject | null;
}

interface ToolResultMessage {
  role: 'tool';
  toolCallId: string;
  content: string;
}

export interface ToolDefinition {
  /** Matches `^[A-Za-z_][A-Za-z0-9_-]{0,63}$`. */
  name: string;
  description: string;
  /** The JSON Schema as the tool server gave it. */
  inputSchema: JsonObject;
}

export type ChatStreamEvent =
  | { type: 'content_delta'; text: string }
  | { type: 'reasoning_delta'; text: string }
  /** The content so far was reasoning: the model closed a `<think>` block that it never opened. */
  | { type: 'content_was_reasoning' }
  /** Sent once the call is complete. */
  | { type: 'tool_call'; toolCall: ToolCall }
  /** Sent at most once, after all content. */
  | ({ type: 'search_results' } & SearchResults)
  | { type: 'usage'; usage: ReportedUsage }
  /** The provider refused a value that the user set, so the request was repeated without it. */
  | { type: 'parameter_rejected'; parameter: string }
  | { type: 'finish'; finishReason: FinishReason; providerMetadata: JsonObject | null };

interface SearchResults {
  citations: WebCitation[];
  markers: CitationMarker[];
  suggestions: SearchSuggestion[];
}

export interface CitationMarker {
  /** The string index in the reply's content at which the cited passage ends. */
  contentIndex: number;
  /** An index into the `citations` of the same `SearchResults`. */
  citationIndex: number;
}

/** A query that the provider searched for, and the address of its results page. */
export interface SearchSuggestion {
  query: string;
  url: string;
}

export interface ReportedUsage {
  tokensIn: number;
  /** Includes reasoning tokens. */
  tokensOut: number;
}

export interface EmbeddingRequest {
  model: Model;
  /** No text may be empty. Too many or too long texts reject with `input_too_large`. */
  texts: string[];
  purpose: 'document' | 'query';
}

export interface EmbeddingResult {
  vectors: Float32Array[];
  /** `null` when the provider reports no count. */
  tokensIn: number | null;
}

export interface ImageRequest {
  model: Model;
  prompt: string;
  /** In pixels. A service that takes only an aspect ratio gets the nearest one. */
  size: { width: number; height: number };
}

/** The caller reads the type and dimensions from the bytes, and downloads a `url` itself. */
export type ImageResult =
  | { type: 'base64'; base64: string }
  | { type: 'url'; url: string }
  | { type: 'bytes'; bytes: Uint8Array };
