import {
  emptyToolServerForm,
  isAuthMovingToNewOrigin,
  lacksAuthScheme,
  toolServerFormSchema,
} from './toolServerForm';

test('normalizes the name and the URL', () => {
  const form = { ...emptyToolServerForm, name: ' Notes ', url: '192.168.1.24:8808/mcp' };

  expect(toolServerFormSchema.parse(form)).toEqual({
    name: 'Notes',
    url: 'http://192.168.1.24:8808/mcp',
    authHeaderName: 'Authorization',
    authValue: '',
    enabled: true,
  });
});

test('treats a blank auth header as none', () => {
  const form = {
    name: 'Notes',
    url: 'http://192.168.1.24:8808/mcp',
    authHeaderName: '',
    authValue: ' ',
    enabled: true,
  };

  expect(toolServerFormSchema.parse(form)).toMatchObject({
    authHeaderName: 'Authorization',
    authValue: '',
  });
});

test.each([
  ['Authorization: Bearer token', 'Authorization', 'Bearer token'],
  ['X-API-Key: token', 'X-API-Key', 'token'],
  ['user:password', 'Authorization', 'user:password'],
])(
  'reads the pasted text "%s" as the header %s with the value "%s"',
  (text, authHeaderName, authValue) => {
    const form = { ...emptyToolServerForm, name: 'Notes', url: 'example.com', authValue: text };

    expect(toolServerFormSchema.parse(form)).toMatchObject({ authHeaderName, authValue });
  }
);

test.each([
  [{ url: 'https://other.example.com/mcp' }, true],
  [{ url: 'https://other.example.com/mcp', authValue: 'Bearer new' }, false],
  [{ url: 'https://example.com/sse' }, false],
])('the edit %j moves the saved auth header to a new origin: %s', (change, expected) => {
  const savedForm = {
    ...emptyToolServerForm,
    url: 'https://example.com/mcp',
    authValue: 'Bearer old',
  };

  expect(isAuthMovingToNewOrigin(savedForm, { ...savedForm, ...change })).toBe(expected);
});

test.each([
  ['Authorization', 'token-1234', true],
  ['Authorization', 'Bearer token-1234', false],
  ['X-API-Key', 'token-1234', false],
])('%s: %s lacks a scheme: %s', (name, value, expected) => {
  expect(lacksAuthScheme(name, value)).toBe(expected);
});
