import type { RequestPurpose } from '../../core';
import { classifyError } from './classifyError';

function classifyJson(status: number, error: unknown, purpose: RequestPurpose = 'chat') {
  return classifyError({ status, headers: {}, text: JSON.stringify({ error }) }, purpose);
}

test.each([
  [401, {}, 'key_rejected'],
  [403, { message: 'Forbidden' }, 'key_rejected'],
  [400, { message: 'Not valid', details: [{ reason: 'API_KEY_INVALID' }] }, 'key_rejected'],
  [400, 'Incorrect API key provided.', 'key_rejected'],
  [403, { code: 'unsupported_country_region_territory' }, 'region_unsupported'],
  [400, { message: 'User location is not supported for the API use.' }, 'region_unsupported'],
  [402, {}, 'no_credit'],
  [429, { code: 'insufficient_quota' }, 'no_credit'],
  [429, { code: '1113', message: 'Recharge' }, 'no_credit'],
  [403, { message: 'Your input was flagged' }, 'content_blocked'],
  [429, {}, 'rate_limited'],
  [
    429,
    { message: 'You exceeded your current quota', status: 'RESOURCE_EXHAUSTED' },
    'rate_limited',
  ],
  [400, { code: 'context_length_exceeded' }, 'context_too_long'],
  [400, { message: 'The maximum context length is 8192. Reduce max_tokens.' }, 'context_too_long'],
  [400, 'tiny does not support tools', 'tools_unsupported'],
  [500, { message: 'image input is not supported' }, 'vision_unsupported'],
  [404, "model 'x' not found", 'model_unknown'],
  [400, { message: 'x is not a valid model ID' }, 'model_unknown'],
  [404, 'Not Found', 'endpoint_not_found'],
  [503, {}, 'provider_overloaded'],
  [422, { message: 'Unknown field' }, 'request_rejected'],
])('status %i with the error %j is %s', (status, error, code) => {
  expect(classifyJson(status, error).code).toBe(code);
});

test.each([
  [400, 'batch size must not be larger than 10', 'input_too_large'],
  [413, 'Rejected', 'input_too_large'],
  [500, 'input (900 tokens) is too large to process', 'input_too_large'],
  [429, 'Too many requests', 'rate_limited'],
  [501, 'This server does not support embeddings', 'embeddings_unsupported'],
])('status %i with the embedding error %j is %s', (status, error, code) => {
  expect(classifyJson(status, error, 'embedding').code).toBe(code);
});

test.each([
  ['{"error":{"message":"No"}}', 'No'],
  ['{"error":"No"}', 'No'],
  ['{"message":"No"}', 'No'],
  ['{"detail":"No"}', 'No'],
  ['[{"error":{"message":"No"}}]', 'No'],
  ['"No"', 'No'],
  ['No\n', 'No'],
  ['{"message":{"loc":["store"]}}', '{"loc":["store"]}'],
  ['{"error":{"message":"No","param":"top_p"}}', 'top_p: No'],
  ['{"error":{"message":"No","metadata":{"raw":"Upstream"}}}', 'No: Upstream'],
  ['', 'response has status 400 and an empty body'],
])('the detail of the body %j is %j', (text, detail) => {
  expect(classifyError({ status: 400, headers: {}, text }, 'chat').message).toBe(detail);
});

describe('the delay of a rate limit', () => {
  beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-01T00:00:00Z') }));
  afterEach(() => jest.useRealTimers());

  test.each<[Record<string, string>, string]>([
    [{ 'retry-after': '35' }, ''],
    [{ 'retry-after-ms': '34400', 'retry-after': '60' }, ''],
    [{ 'retry-after': 'Fri, 01 Jan 2027 00:00:35 GMT' }, ''],
    [{}, '{"error":{"details":[{"retryDelay":"34.4s"}]}}'],
  ])('is read from %j %s', (headers, text) => {
    expect(classifyError({ status: 429, headers, text }, 'chat')).toMatchObject({
      code: 'rate_limited_with_delay',
      values: { retryAfterSeconds: 35 },
    });
  });
});
