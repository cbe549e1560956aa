import { Validator } from '@cfworker/json-schema';

import {
  createId,
  isJsonObject,
  tryParseJson,
  type JsonObject,
  type ToolCall,
  type ToolErrorCode,
  type ToolRun,
} from '../core';
import { hasRoundedInteger } from './jsonText';
import type { OfferedTool } from './offeredTools';

const MAX_VIOLATION_COUNT = 10;
/** Characters that are invisible or reorder text, with which arguments could look like others. */
const DECEPTIVE_CHARACTERS =
  /[\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069]|\uDB40[\uDC00-\uDC7F]/g;

/** Returns a run that awaits approval, or a failed one for an unknown tool or invalid arguments. */
export function resolveToolCall(offeredTools: readonly OfferedTool[], toolCall: ToolCall): ToolRun {
  const tool = offeredTools.find(({ definition }) => definition.name === toolCall.name);
  const run: ToolRun = {
    id: createId(),
    status: 'awaiting_approval',
    toolName: tool?.toolName ?? toolCall.name,
    target: tool?.target ?? null,
    argumentsJson: toolCall.argumentsJson,
    items: [],
    isTruncated: false,
    error: null,
    durationMs: null,
  };
  if (!tool) return failRun(run, 'tool_unavailable', `there is no tool named ${toolCall.name}`);

  const toolArguments = tryParseJson(toolCall.argumentsJson.trim() || '{}');
  if (!isJsonObject(toolArguments)) {
    return failRun(run, 'tool_arguments_invalid', 'the arguments are not a valid JSON object');
  }
  if (hasRoundedInteger(toolArguments)) {
    const detail = `an integer above ${Number.MAX_SAFE_INTEGER} must be sent as a string`;
    return failRun(run, 'tool_arguments_invalid', detail);
  }
  const violations = findSchemaViolations(tool.definition.inputSchema, toolArguments);
  if (violations.length > 0) {
    const detail = ['the arguments do not match the input schema', ...violations].join('\n');
    return failRun(run, 'tool_arguments_invalid', detail);
  }
  return { ...run, argumentsJson: formatArguments(toolArguments) };
}

function failRun(run: ToolRun, code: ToolErrorCode, detail: string): ToolRun {
  return { ...run, status: 'failed', error: { code, detail } };
}

function findSchemaViolations(inputSchema: JsonObject, toolArguments: JsonObject): string[] {
  try {
    // Servers accept more than a format's definition, such as a date-time without an offset.
    const validator = new Validator(inputSchema, { shortCircuit: false, formatAssertions: false });
    const { errors } = validator.validate(toolArguments);
    return errors
      .slice(0, MAX_VIOLATION_COUNT)
      .map(({ instanceLocation, error }) => `${instanceLocation}: ${error}`);
  } catch {
    // The schema has a remote `$ref` or a pattern in another dialect. Only the server can apply it.
    return [];
  }
}

function formatArguments(toolArguments: JsonObject): string {
  return JSON.stringify(toolArguments, null, 2).replace(DECEPTIVE_CHARACTERS, match =>
    match.replace(/[^]/g, codeUnit => `\\u${codeUnit.charCodeAt(0).toString(16)}`)
  );
}
