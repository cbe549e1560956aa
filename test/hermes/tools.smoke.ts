import { resolveToolCall } from '../../src/tools/resolveToolCall';
import { assertEqual, test } from './harness';

function getRunStatus(argumentsJson: string) {
  const inputSchema = {
    properties: { code: { $ref: '#/$defs/code' } },
    $defs: { code: { type: 'string', pattern: '^[A-Z]{3}$' } },
  };
  const tool = {
    definition: { name: 'find_airport', description: '', inputSchema },
    toolName: 'find_airport',
    target: { toolId: 'tool-1', serverName: 'Flights', host: 'example.com' },
  };
  return resolveToolCall([tool], { id: 'call-1', name: 'find_airport', argumentsJson }).status;
}

test('accepts tool arguments that match the schema', () => {
  assertEqual(getRunStatus('{"code":"OPO"}'), 'awaiting_approval');
});

test('rejects tool arguments that violate a referenced pattern', () => {
  assertEqual(getRunStatus('{"code":"Porto"}'), 'failed');
});
