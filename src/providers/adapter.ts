import {
  modelCapabilities,
  type FinishReason,
  type JsonObject,
  type ModelCapability,
  type ToolCall,
} from '../core';
import type { HttpHeaders } from '../platform';
import type {
  ChatRequest,
  ChatStreamEvent,
  EmbeddingRequest,
  EmbeddingResult,
  ImageRequest,
  ImageResult,
  RemoteModel,
} from './chatProvider';
import type { ProviderClient, StreamFormat } from './requests/providerClient';

/** Everything that differs between kinds of provider. Paths are relative to the base URL. */
export interface ProviderAdapter {
  /** Corrects a base URL that is commonly entered with the wrong path. */
  normalizeBaseUrl?: (baseUrl: string) => string;
  createAuthHeaders: (apiKey: string) => HttpHeaders;
  listModels: (client: ProviderClient) => Promise<RemoteModel[]>;
  /**
   * Builds a chat body without messages, which proves the key and generates nothing. Absent when
   * the model list always requires a valid key.
   */
  buildKeyCheckBody?: (remoteId: string | undefined) => JsonObject;
  /** The context limit of a model whose own is unknown, when it differs from the general default. */
  defaultContextLimit?: number;
  chat: ChatProtocol;
  /** Absent when the service has no search option. */
  search?: { canCombineWithTools: (remoteId: string) => boolean };
  createEmbeddings?: (
    client: ProviderClient,
    request: EmbeddingRequest
  ) => Promise<EmbeddingResult>;
  images?: ImageProtocol;
}

export interface ChatProtocol {
  streamFormat: StreamFormat;
  getPath: (remoteId: string) => string;
  /** The fields that a request works without. An `undefined` value is not sent. */
  buildOptionalFields: (request: ChatRequest) => JsonObject;
  buildBody: (request: ChatRequest, optionalFields: JsonObject) => JsonObject;
  createReplyParser: () => ReplyParser;
}

export interface ImageProtocol {
  buildOptionalFields: (request: ImageRequest) => JsonObject;
  generateImages: (
    client: ProviderClient,
    request: ImageRequest,
    optionalFields: JsonObject
  ) => Promise<ImageResult[]>;
}

/** Parses the JSON chunks of one reply. A response that is not streamed is a single chunk. */
export interface ReplyParser {
  parseChunk: (chunk: unknown) => ChatStreamEvent[];
  finishReply: () => ReplyEnd;
}

export interface ReplyEnd {
  /** The events that had to wait for the end of the reply. */
  events: ChatStreamEvent[];
  /** An `id` is empty when the provider sent none. */
  toolCalls: ToolCall[];
  /** The provider's own finish reason, or `null` when no chunk had one. */
  rawFinishReason: string | null;
  /** `failure` when `rawFinishReason` means that generation failed. */
  finishReason: FinishReason | 'failure';
  metadata: JsonObject | null;
}

export function listCapabilities(adapter: ProviderAdapter): ModelCapability[] {
  const implementations: Record<ModelCapability, unknown> = {
    chat: adapter.chat,
    vision: adapter.chat,
    tools: adapter.chat,
    search: adapter.search,
    image: adapter.images,
    embedding: adapter.createEmbeddings,
  };
  return modelCapabilities.filter(capability => implementations[capability]);
}

export function restrictCapabilities(model: RemoteModel, adapter: ProviderAdapter): RemoteModel {
  const caps = listCapabilities(adapter).filter(capability => model.caps.includes(capability));
  return { ...model, caps };
}

export function createBearerHeaders(apiKey: string): HttpHeaders {
  return { Authorization: `Bearer ${apiKey}` };
}
