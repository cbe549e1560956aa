import { createRedactor } from './redaction';

test.each([
  ['Bearer sk-secret', 'Invalid key sk-secret.', 'Invalid key [redacted].'],
  ['a+b/c', 'GET /v1?key=a%2Bb%2Fc', 'GET /v1?key=[redacted]'],
  ['sk-secret-wxyz', 'Your key sk-se****wxyz is invalid', 'Your key [redacted] is invalid'],
  ['wrong-key', 'Your api key: ****-key is invalid', 'Your api key: [redacted] is invalid'],
  ['2', 'Retry in 20 s', 'Retry in 20 s'],
])('with the secret %j, turns %j into %j', (secret, text, expected) => {
  expect(createRedactor([secret])(text)).toBe(expected);
});
