import {
  appendUrlPath,
  classifyHost,
  isPublicCleartextUrl,
  listUrlSecrets,
  removeUrlSecrets,
} from './url';

test.each([
  ['localhost:11434', 'loopback'],
  ['127.0.0.1', 'loopback'],
  ['0.0.0.0:8080', 'loopback'],
  ['[::1]:8080', 'loopback'],
  ['192.168.1.20', 'private'],
  ['[::ffff:10.0.0.1]', 'private'],
  ['[fd7a:115c:a1e0::1]', 'private'],
  ['100.101.102.103', 'private'],
  ['studio.local.', 'private'],
  ['studio.tail1234.ts.net', 'private'],
  ['studio:1234', 'private'],
  ['172.32.0.1', 'public'],
  ['192.168.1.20.example.com', 'public'],
  ['localhost.example.com', 'public'],
])('classifies %s as %s', (host, scope) => {
  expect(classifyHost(`http://${host}/v1`)).toBe(scope);
});

test.each([
  ['http://example.com', true],
  ['https://example.com', false],
  ['http://192.168.1.20', false],
])('isPublicCleartextUrl(%s) is %s', (url, expected) => {
  expect(isPublicCleartextUrl(url)).toBe(expected);
});

test('removes the user info and the query string', () => {
  expect(removeUrlSecrets('https://ada:pass@example.com:8443/v1?key=abc')).toBe(
    'https://example.com:8443/v1'
  );
});

test('lists the decoded user info and query values as secrets', () => {
  expect(listUrlSecrets('https://ada:p%40ss@example.com/v1?key=a%2Bb')).toEqual([
    'ada',
    'p@ss',
    'a+b',
  ]);
});

test('appends a path before the query string of the base URL', () => {
  expect(appendUrlPath('https://example.com/v1/?key=abc', '/models?page=2')).toBe(
    'https://example.com/v1/models?key=abc&page=2'
  );
});
