import { z } from 'zod';

import { isJsonObject, tryParseJson, type JsonObject, type RequestPurpose } from '../../core';

export const rpcErrorCodes = {
  serverError: -32000,
  headerMismatch: -32020,
  unsupportedVersion: -32022,
  methodNotFound: -32601,
};

export const jsonObjectSchema = z.custom<JsonObject>(isJsonObject);

const messageSchema = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  method: z.string().nullish(),
  params: jsonObjectSchema.nullish(),
  result: jsonObjectSchema.nullish(),
  error: z
    .object({ code: z.number(), message: z.string(), data: z.unknown().optional() })
    .nullish(),
});

/** A request, a notification or a response. */
export type JsonRpcMessage = z.infer<typeof messageSchema>;

export type JsonRpcError = NonNullable<JsonRpcMessage['error']>;

export interface JsonRpcRequest {
  id: number;
  method: string;
  params: JsonObject;
}

// Ids must not repeat within a session, and a session can outlast a launch of the app.
let lastRequestId = Math.floor(Math.random() * 1e9);

export function createRequest(method: string, params: JsonObject): JsonRpcRequest {
  return { id: ++lastRequestId, method, params };
}

/** Returns the fields of an HTTP request that sends `message`. */
export function createPostFields(message: JsonRpcMessage) {
  const purpose: RequestPurpose = message.method === 'tools/call' ? 'tool_call' : 'tool_connection';
  return { method: 'POST' as const, purpose, json: { jsonrpc: '2.0', ...message } };
}

/** Reads one message or a batch, and skips anything else. */
export function parseMessages(text: string): JsonRpcMessage[] {
  return [tryParseJson(text)].flat().flatMap(value => messageSchema.safeParse(value).data ?? []);
}

/** The server numbers its own requests independently, so the id alone does not identify a response. */
export function isResponseTo(request: JsonRpcRequest, message: JsonRpcMessage): boolean {
  return !message.method && message.id === request.id;
}
