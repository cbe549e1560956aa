import fc from 'fast-check';

import type { JsonObject } from '../core';
import { formatToolResult } from './formatToolResult';
import { resolveToolCall } from './resolveToolCall';

const eventSchema = {
  type: 'object',
  properties: {
    minutes: { $ref: '#/$defs/minutes' },
    start: { type: 'string', format: 'date-time' },
  },
  required: ['minutes'],
  $defs: { minutes: { type: 'integer' } },
};

function resolveCall(argumentsJson: string, inputSchema: JsonObject = eventSchema) {
  const tool = {
    definition: { name: 'alias', description: '', inputSchema },
    toolName: 'calendar.create',
    target: { toolId: 'tool-1', serverName: 'Calendar', host: 'calendar.example.com' },
  };
  return resolveToolCall([tool], { id: 'call-1', name: 'alias', argumentsJson });
}

test('resolves a valid call to a run that awaits approval', () => {
  expect(resolveCall('{"minutes":60}')).toMatchObject({
    status: 'awaiting_approval',
    toolName: 'calendar.create',
    target: { toolId: 'tool-1' },
    argumentsJson: '{\n  "minutes": 60\n}',
  });
});

test('tells the model that a tool is unknown', () => {
  const run = resolveToolCall([], { id: 'call-1', name: 'guess', argumentsJson: '{}' });

  expect(formatToolResult(run)).toBe('Error: there is no tool named guess');
});

test.each(['{"minutes":', '[60]', 'null', '{}', '{"minutes":"sixty"}'])(
  'fails the arguments %s',
  argumentsJson => {
    expect(resolveCall(argumentsJson)).toMatchObject({
      status: 'failed',
      error: { code: 'tool_arguments_invalid' },
    });
  }
);

test('tells the model which argument is invalid', () => {
  expect(formatToolResult(resolveCall('{"minutes":"sixty"}'))).toContain(
    '#/minutes: Instance type "string" is invalid. Expected "integer".'
  );
});

test('fails a call whose 64-bit id would reach the server rounded', () => {
  expect(formatToolResult(resolveCall('{"ids":[1234567890123456789]}', {}))).toBe(
    'Error: an integer above 9007199254740991 must be sent as a string'
  );
});

test('reads empty arguments as an empty object', () => {
  expect(resolveCall('', { type: 'object' }).argumentsJson).toBe('{}');
});

test('leaves formats to the server', () => {
  expect(resolveCall('{"minutes":60,"start":"2027-04-30T10:00"}').status).toBe('awaiting_approval');
});

test('leaves a schema with a remote reference to the server', () => {
  expect(resolveCall('{}', { $ref: 'https://example.com/schema.json' }).status).toBe(
    'awaiting_approval'
  );
});

test('shows characters that reorder or hide text as escapes', () => {
  expect(resolveCall('{"file":"a\u202Eb\u{E0041}"}', {}).argumentsJson).toContain(
    String.raw`"a\u202eb\udb40\udc41"`
  );
});

test('preserves the value of any arguments', () => {
  fc.assert(
    fc.property(fc.json({ stringUnit: 'binary' }), valueJson => {
      const argumentsJson = `{"value":${valueJson}}`;
      expect(JSON.parse(resolveCall(argumentsJson, {}).argumentsJson)).toEqual(
        JSON.parse(argumentsJson)
      );
    })
  );
});
