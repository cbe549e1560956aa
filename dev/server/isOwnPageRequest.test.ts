import { isOwnPageRequest } from './isOwnPageRequest';

const host = '127.0.0.1:5173';

test.each([
  ['a socket handshake', { host, origin: 'http://127.0.0.1:5173' }],
  ['an image request', { host, 'sec-fetch-site': 'same-origin' }],
  ['a request to localhost', { host: 'localhost:5173', origin: 'http://localhost:5173' }],
])('accepts %s from the preview page', (_description, headers) => {
  expect(isOwnPageRequest(headers)).toBe(true);
});

test.each([
  ['another website', { host, origin: 'https://example.com', 'sec-fetch-site': 'cross-site' }],
  ['another local port', { host, origin: 'http://127.0.0.1:3000', 'sec-fetch-site': 'same-site' }],
  ['a rebound DNS name', { host: 'example.com:5173', 'sec-fetch-site': 'same-origin' }],
  ['the address bar', { host, 'sec-fetch-site': 'none' }],
])('rejects a request from %s', (_description, headers) => {
  expect(isOwnPageRequest(headers)).toBe(false);
});
