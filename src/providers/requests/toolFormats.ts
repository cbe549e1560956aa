import { isJsonObject, tryParseJson, type JsonObject, type ToolCall } from '../../core';
import type { ChatRequest, RequestMessage, ToolDefinition } from '../chatProvider';

/** Some providers require an object root with `properties`, and reject `$schema`. */
export function normalizeToolSchema({ $schema, ...schema }: JsonObject): JsonObject {
  return { ...schema, type: 'object', properties: schema.properties ?? {} };
}

export function toFunctionTool({ name, description, inputSchema }: ToolDefinition): JsonObject {
  return {
    type: 'function',
    function: { name, description, parameters: normalizeToolSchema(inputSchema) },
  };
}

/** For local runners, which ignore `tool_choice`: a call is prevented by offering no tool. */
export function listCallableTools({ tools, toolChoice }: ChatRequest): ToolDefinition[] {
  return toolChoice === 'none' ? [] : tools;
}

/** Providers reject a history whose arguments are not a JSON object, so those become `{}`. */
export function parseToolArguments({ argumentsJson }: ToolCall): JsonObject {
  const toolArguments = tryParseJson(argumentsJson);
  return isJsonObject(toolArguments) ? toolArguments : {};
}

/** Returns the name of the tool whose call the result at `resultIndex` answers. */
export function findToolName(
  messages: RequestMessage[],
  resultIndex: number,
  toolCallId: string
): string | undefined {
  // Only the nearest assistant message is searched, because some providers reuse call ids.
  for (let index = resultIndex - 1; index >= 0; index--) {
    const message = messages[index];
    if (message?.role === 'assistant') {
      return message.toolCalls.find(toolCall => toolCall.id === toolCallId)?.name;
    }
  }
  return undefined;
}
