import { STATUS_CODES, type IncomingMessage, type ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { z } from 'zod';

import { getErrorMessage, isJsonObject, tryParseJson, type JsonObject } from '../../src/core';
import { composeReply } from './composeReply';
import { chatCompletionsProtocol } from './protocols/chatCompletions';
import { geminiProtocol } from './protocols/gemini';
import { ollamaProtocol } from './protocols/ollama';
import { startReplyStream } from './replyStream';
import type { Script } from './script';
import {
  ApiError,
  type Conversation,
  type FakeProtocol,
  type FakeProviderSettings,
  type ReplyEncoder,
  type Route,
} from './types';

const routes = [chatCompletionsProtocol, geminiProtocol, ollamaProtocol].flatMap(protocol =>
  protocol.routes.map(route => ({ route, protocol }))
);

export interface Exchange {
  request: IncomingMessage;
  response: ServerResponse;
  script: Script;
  settings: FakeProviderSettings;
}

export async function handleRequest(exchange: Exchange): Promise<void> {
  const { request, response } = exchange;
  const url = new URL(`http://localhost${request.url}`);
  const match = routes.find(({ route }) => route.path.test(url.pathname));
  if (!match) {
    response.writeHead(404, { 'content-type': 'text/plain' }).end('404 page not found');
    return;
  }
  try {
    await handleRoute(exchange, url, match.route, match.protocol);
  } catch (error) {
    const { status, json } = match.protocol.formatError(toApiError(error));
    sendJson(response, status, json);
  }
}

async function handleRoute(exchange: Exchange, url: URL, route: Route, protocol: FakeProtocol) {
  const { request, response, script, settings } = exchange;
  const body = await readBody(request);
  const isKeyCheck = route.type === 'chat' && !body.messages && !body.contents;
  const type = isKeyCheck ? 'key_check' : route.type;
  await script.recordRequest({
    type,
    url: url.pathname + url.search,
    headers: request.headers,
    body,
  });

  const scriptedError = script.takeError(type);
  if (scriptedError) {
    const { status, message = STATUS_CODES[status] ?? '', retryAfterSeconds } = scriptedError;
    if (retryAfterSeconds !== undefined) response.setHeader('retry-after', retryAfterSeconds);
    throw new ApiError(status, message);
  }
  checkKey(exchange, route, protocol);

  const pathParameter = route.path.exec(url.pathname)?.[1] ?? '';
  const result = route.handleRequest({ body, query: url.searchParams, pathParameter, settings });
  if ('json' in result) sendJson(response, 200, result.json);
  else if ('png' in result)
    response.writeHead(200, { 'content-type': 'image/png' }).end(result.png);
  else await sendReply(exchange, result.conversation, result.encoder);
}

async function readBody(request: IncomingMessage): Promise<JsonObject> {
  const body = tryParseJson((await readText(request)) || '{}');
  if (!isJsonObject(body)) throw new ApiError(400, 'The body is not a JSON object.');
  return body;
}

function checkKey({ request, settings }: Exchange, route: Route, protocol: FakeProtocol): void {
  const key = protocol.keyHeader
    ? request.headers[protocol.keyHeader]
    : request.headers.authorization?.replace(/^Bearer /, '');
  const isExempt = route.key === 'ignored' || (route.key === 'optional' && !key);
  // The message quotes the key, as some real providers do.
  if (!isExempt && key !== settings.apiKey) {
    throw new ApiError(401, `Incorrect API key provided: ${String(key ?? 'none')}.`);
  }
}

/** In the preview, the messages `/401`, `/429` and `/cut` cause those failures. */
async function sendReply(
  { response, script, settings }: Exchange,
  conversation: Conversation,
  encoder: ReplyEncoder
): Promise<void> {
  const { modelId, messages } = conversation;
  if (!settings.models.some(model => model.remoteId === modelId)) {
    throw new ApiError(404, `The model ${modelId} does not exist.`);
  }
  const command = messages.at(-1)?.text.split('\n').at(-1);
  if (command === '/401') throw new ApiError(401, 'This API key has been revoked.');
  if (command === '/429') throw new ApiError(429, 'Rate limit reached for requests per minute.');

  const { reply, onOpen } = script.takeReply() ?? { reply: composeReply(conversation) };
  const { chunkDelayMs } = settings;
  const stream = await startReplyStream({ response, conversation, encoder, chunkDelayMs }, reply);
  if (onOpen) onOpen(stream);
  else if (command === '/cut') stream.cutConnection();
  else stream.finishReply();
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof z.ZodError) return new ApiError(400, z.prettifyError(error));
  return new ApiError(500, getErrorMessage(error));
}

function sendJson(response: ServerResponse, status: number, json: unknown): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(json));
}
