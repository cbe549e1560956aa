import type { ErrorInfo } from './appError';
import type { ImageBatchRequest } from './image';
import type { JsonObject } from './json';
import type { ModelParameters } from './provider';
import type { ToolRun } from './tool';

export type ChatErrorCode =
  | 'model_missing'
  | 'message_too_long'
  | 'too_many_images'
  | 'reply_in_progress'
  | 'reply_interrupted'
  | 'reply_empty';

/** An absent parameter uses the model's default. `systemPrompt` is added to the model's. */
export type ChatOverrides = Partial<ModelParameters> & { systemPrompt?: string };

export interface Chat {
  id: string;
  folderId: string | null;
  title: string;
  /** Can name a deleted model, which the chat shows as "Model missing". */
  modelId: string | null;
  characterId: string | null;
  overrides: ChatOverrides;
  searchOn: boolean;
  ragOn: boolean;
  toolsOn: boolean;
  /** The last message of the branch that the chat shows. `null` until the first message. */
  activeLeafId: string | null;
  /** The oldest message of the latest request, or `null` when that request had the whole branch. */
  oldestSentMessageId: string | null;
  draftText: string;
  isPinned: boolean;
  /** `null` until the user sends a message. */
  lastMessageAt: number | null;
  createdAt: number;
  updatedAt: number;
}

export type MessageRole = 'system' | 'user' | 'assistant' | 'tool';

export type MessageState = 'pending' | 'streaming' | 'done' | 'error' | 'cancelled';

export type FinishReason = 'stop' | 'length' | 'tool_calls' | 'content_filter';

export interface ToolCall {
  id: string;
  /** The provider-safe alias under which the tool was offered to the model. */
  name: string;
  /** The arguments as the model wrote them, which can be invalid JSON. */
  argumentsJson: string;
}

export interface WebCitation {
  kind: 'web';
  url: string;
  title: string;
}

/** Stores its own `text`, so that it outlives its document. */
export interface DocumentCitation {
  kind: 'document';
  documentId: string;
  documentName: string;
  pageNumber: number | null;
  chunkOrdinal: number;
  /** Cosine similarity to the query, or `null` for a keyword match or a sampled chunk. */
  similarity: number | null;
  text: string;
}

export type Citation = WebCitation | DocumentCitation;

/** A query that the provider searched for, and the address of its results page. */
export interface SearchSuggestion {
  query: string;
  url: string;
}

export interface Message {
  id: string;
  chatId: string;
  parentId: string | null;
  role: MessageRole;
  content: string;
  reasoning: string;
  /** File paths relative to the data directory. */
  images: string[];
  /** Set on a prompt that was sent in image mode, and on each reply to it. */
  imageRequest: ImageBatchRequest | null;
  toolCalls: ToolCall[];
  /** For a tool message: the call that it answers. `content` is the result that the model gets. */
  toolCallId: string | null;
  toolRun: ToolRun | null;
  /** The marker `[n]` in `content` refers to `citations[n - 1]`. Documents precede web pages. */
  citations: Citation[];
  /** `null` when no knowledge base was searched for this reply. */
  searchedDocumentCount: number | null;
  searchSuggestions: SearchSuggestion[];
  /** Request fields, such as `temperature`, whose user-set values the provider refused. */
  rejectedParameters: string[];
  /** Opaque values, such as thought signatures, that the provider needs back in later requests. */
  providerMetadata: JsonObject | null;
  state: MessageState;
  error: ErrorInfo | null;
  finishReason: FinishReason | null;
  modelId: string | null;
  modelName: string | null;
  tokensIn: number | null;
  tokensOut: number | null;
  isUsageEstimated: boolean;
  costUsd: number | null;
  durationMs: number | null;
  reasoningDurationMs: number | null;
  createdAt: number;
  updatedAt: number;
}
