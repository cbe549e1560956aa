import type { IncomingHttpHeaders } from 'node:http';

import type { FinishReason, JsonObject } from '../../src/core';
import type { RemoteModel, ReportedUsage, ToolDefinition } from '../../src/providers';

export type RequestType =
  'models' | 'key_check' | 'chat' | 'embeddings' | 'image' | 'image_download';

export interface RecordedRequest {
  type: RequestType;
  /** The path with its query string. */
  url: string;
  headers: IncomingHttpHeaders;
  /** Empty for a GET. */
  body: JsonObject;
}

/** Tests can change these while the server runs. */
export interface FakeProviderSettings {
  apiKey: string;
  models: readonly RemoteModel[];
  chunkDelayMs: number;
  embeddingDimension: number;
  /** More inputs in one request give 400. */
  maxEmbeddingInputCount: number;
  /** A longer input gives 413. */
  maxEmbeddingInputLength: number;
  /** When set, the custom endpoint returns each image as a URL on this fake provider origin. */
  imageOrigin: string | null;
}

/** A chat request in any protocol. */
export interface Conversation {
  modelId: string;
  messages: ConversationMessage[];
  /** The tools that the model may call. */
  tools: ToolDefinition[];
  searchOn: boolean;
  maxTokens: number | undefined;
}

export interface ConversationMessage {
  role: 'system' | 'user' | 'assistant' | 'tool';
  text: string;
  imageCount: number;
}

export interface FakeReply {
  content: string;
  reasoning: string;
  /** A string in `arguments` is sent as it is, so it can be invalid JSON. */
  toolCalls: { name: string; arguments: JsonObject | string }[];
  /** `citedText` is the part of `content` that the source supports. */
  sources: { url: string; title: string; citedText: string }[];
  searchQueries: string[];
  finishReason: Exclude<FinishReason, 'tool_calls'>;
  usage: ReportedUsage;
}

export interface ReplyEncoder {
  contentType: string;
  encodeReasoning: (text: string) => string;
  encodeContent: (text: string) => string;
  /** Encodes everything in `reply` but its reasoning and content. */
  encodeEnd: (reply: FakeReply) => string;
}

export type RouteResult =
  { json: unknown } | { png: Uint8Array } | { conversation: Conversation; encoder: ReplyEncoder };

export interface RouteContext {
  body: JsonObject;
  query: URLSearchParams;
  /** The first group of the route's `path`. */
  pathParameter: string;
  settings: FakeProviderSettings;
}

export interface Route {
  path: RegExp;
  type: RequestType;
  /** `optional` accepts a request without a key, as a local runner does, but not a wrong key. */
  key: 'required' | 'optional' | 'ignored';
  handleRequest: (context: RouteContext) => RouteResult;
}

export interface FakeProtocol {
  routes: Route[];
  /** Defaults to a bearer token. */
  keyHeader?: string;
  formatError: (error: ApiError) => { status: number; json: unknown };
}

export class ApiError extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}
