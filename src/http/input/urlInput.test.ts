import fc from 'fast-check';

import { parseBaseUrlInput, parseUrlInput } from './urlInput';

test.each([
  ['api.example.com/v1', 'https://api.example.com/v1'],
  ['192.168.1.20:11434', 'http://192.168.1.20:11434'],
  ['localhost:1234/v1/', 'http://localhost:1234/v1'],
  ['[::1]:8080', 'http://[::1]:8080'],
  [' \u200BHTTPS://API.Example.com:443/V1//\n', 'https://api.example.com/V1'],
  ['"https://example.com/v1"', 'https://example.com/v1'],
  ['“https://example.com/v1”', 'https://example.com/v1'],
  ['ｈｔｔｐ：／／１９２。１６８。１。２０：８０８０', 'http://192.168.1.20:8080'],
  ['https//example.com', 'https://example.com'],
  ['https:/example.com/#docs', 'https://example.com'],
  ['ada:p@ss@example.com/v1/?key=abc', 'https://ada:p%40ss@example.com/v1?key=abc'],
])('reads the base URL %j as %s', (input, expected) => {
  expect(parseBaseUrlInput(input)).toBe(expected);
});

test('keeps the trailing slash of an endpoint URL', () => {
  expect(parseUrlInput('example.com/mcp/')).toBe('https://example.com/mcp/');
});

test.each([
  ['  ', 'url_required'],
  ['https://', 'url_invalid'],
  ['npx -y some.server', 'url_invalid'],
  ['example.com:99999', 'url_invalid'],
  ['https://https://example.com', 'url_invalid'],
  ['https://ada:100%@example.com', 'url_invalid'],
  ['sk-pasted-into-the-wrong-field', 'url_invalid'],
  ['ws://example.com', 'url_scheme_unsupported'],
  ['https://例子.测试', 'url_host_not_ascii'],
  ['https://%E4%BE%8B.com', 'url_host_not_ascii'],
])('rejects %j with %s', (input, code) => {
  expect(() => parseUrlInput(input)).toThrow(expect.objectContaining({ code }));
});

test('leaves a URL that it has normalized unchanged', () => {
  const urls = fc.webUrl({ withQueryParameters: true, authoritySettings: { withPort: true } });
  fc.assert(
    fc.property(urls.map(parseUrlInput), url => {
      expect(parseUrlInput(url)).toBe(url);
    })
  );
});
