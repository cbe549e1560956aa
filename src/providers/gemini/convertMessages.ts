import type { JsonObject } from '../../core';
import type { AssistantMessage, RequestMessage, UserMessage } from '../chatProvider';
import { findToolName, parseToolArguments } from '../requests/toolFormats';
import { replyMetadataSchema } from './replyMetadata';

/** Google's documented signature for a function call that another model made. */
const FOREIGN_CALL_SIGNATURE = 'skip_thought_signature_validator';

export interface Content {
  role: 'user' | 'model';
  parts: JsonObject[];
}

export function convertMessages(
  messages: RequestMessage[],
  includesServerTools: boolean
): Content[] {
  const contents: Content[] = [];
  messages.forEach((message, index) => {
    if (message.role === 'user') {
      contents.push({ role: 'user', parts: convertUserParts(message) });
    } else if (message.role === 'assistant') {
      contents.push({ role: 'model', parts: convertModelParts(message, includesServerTools) });
    } else {
      // The results of parallel calls must share one content.
      if (messages[index - 1]?.role !== 'tool') contents.push({ role: 'user', parts: [] });
      contents[contents.length - 1]?.parts.push({
        functionResponse: {
          id: message.toolCallId,
          name: findToolName(messages, index, message.toolCallId),
          response: { output: message.content },
        },
      });
    }
  });
  return contents;
}

function convertUserParts({ content, images }: UserMessage): JsonObject[] {
  const imageParts = images.map(({ mimeType, base64 }) => ({
    inlineData: { mimeType, data: base64 },
  }));
  return content ? [...imageParts, { text: content }] : imageParts;
}

function convertModelParts(message: AssistantMessage, includesServerTools: boolean): JsonObject[] {
  const { textSignature, callSignatures, serverToolParts } = replyMetadataSchema.parse(
    message.providerMetadata ?? { callSignatures: [FOREIGN_CALL_SIGNATURE] }
  );
  const textPart = { text: message.content, thoughtSignature: textSignature ?? undefined };
  const callParts = message.toolCalls.map((toolCall, index) => ({
    functionCall: { id: toolCall.id, name: toolCall.name, args: parseToolArguments(toolCall) },
    thoughtSignature: callSignatures[index] ?? undefined,
  }));
  return [
    ...(includesServerTools ? serverToolParts : []),
    ...(message.content ? [textPart] : []),
    ...callParts,
  ];
}
