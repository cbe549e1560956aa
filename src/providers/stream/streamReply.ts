import { AppError, hasErrorCode, tryParseJson, type JsonObject, type Model } from '../../core';
import { parseJsonBody } from '../../http';
import type { ChatProtocol } from '../adapter';
import type { ChatStreamEvent } from '../chatProvider';
import { throwIfErrorBody } from '../errors/classifyError';
import type { ProviderClient } from '../requests/providerClient';
import { createReplyReader, END_MARKER, type FinishEvent } from './replyReader';

interface ReplyRequest {
  protocol: ChatProtocol;
  model: Model;
  body: JsonObject;
  onEvent: (event: ChatStreamEvent) => void;
}

/** Sends one chat request. Emits every event but the last, which it returns. */
export async function streamReply(
  client: ProviderClient,
  { protocol, model, body, onEvent }: ReplyRequest
): Promise<FinishEvent> {
  const reader = createReplyReader(protocol.createReplyParser(), model.id, onEvent);
  let connectionError = new AppError('connection_lost', 'stream ended without a finish reason');
  try {
    const response = await client.requestStream(
      { path: protocol.getPath(model.remoteId), purpose: 'chat', body },
      protocol.streamFormat,
      (event, closeStream) => {
        const data = event.data.trim();
        reader.readData(data);
        if (data === END_MARKER) closeStream();
      }
    );
    if (response.isStreamed) throwIfTrailingError(response.text);
    else reader.readBody(parseJsonBody(response));
  } catch (error) {
    // A connection that drops after the finish reason has still delivered the whole reply.
    if (!hasErrorCode(error, 'connection_lost')) throw error;
    connectionError = error;
  }
  const finishEvent = reader.finishReading();
  if (!finishEvent) throw connectionError;
  return finishEvent;
}

/** Gemini can end a stream with a JSON error that is not framed as an event. */
function throwIfTrailingError(streamText: string): void {
  const startIndex = streamText.lastIndexOf('\n{') + 1;
  throwIfErrorBody(tryParseJson(streamText.slice(startIndex)), 'chat');
}
