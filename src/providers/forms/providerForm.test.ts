import { getPreset } from '../presets';
import { decodeFieldError } from './fieldSchemas';
import {
  createProviderFormSchema,
  getChatUrl,
  isKeyMovingToNewOrigin,
  type ProviderForm,
} from './providerForm';

const validForm: ProviderForm = {
  name: 'Work',
  baseUrl: 'https://example.com/v1',
  apiKey: 'sk-1234',
  headers: [],
};

function listErrors(presetId: string, fields: Partial<ProviderForm>) {
  const { error } = createProviderFormSchema(getPreset(presetId)).safeParse({
    ...validForm,
    ...fields,
  });
  return (error?.issues ?? []).map(issue => [
    issue.path.join('.'),
    decodeFieldError(issue.message).code,
  ]);
}

test.each([
  ['custom', 'example.com/v1/', 'https://example.com/v1/chat/completions'],
  ['custom', 'https://example.com/v4/chat/completions', 'https://example.com/v4/chat/completions'],
  ['custom', 'https://example.com', 'https://example.com/chat/completions'],
  [
    'custom',
    'https://ada:secret@example.com/v1?key=secret',
    'https://example.com/v1/chat/completions',
  ],
  ['lm_studio', '192.168.1.20:1234', 'http://192.168.1.20:1234/v1/chat/completions'],
  ['ollama', 'studio.local:11434/v1', 'http://studio.local:11434/api/chat'],
  ['ollama', 'http://api', 'http://api/api/chat'],
  [
    'gemini',
    'example.com/v1beta',
    'https://example.com/v1beta/models/{model}:streamGenerateContent?alt=sse',
  ],
  ['custom', 'not a URL', null],
])('%s with the base URL %j calls %s', (presetId, text, expected) => {
  expect(getChatUrl(getPreset(presetId), text)).toBe(expected);
});

test('keeps the query string of a pasted endpoint address', () => {
  const baseUrl = 'https://example.com/v1/chat/completions?version=2';

  const form = createProviderFormSchema(getPreset('custom')).parse({ ...validForm, baseUrl });

  expect(form.baseUrl).toBe('https://example.com/v1?version=2');
});

test.each([
  [{ name: ' ' }, 'name', 'display_name_required'],
  [{ baseUrl: 'ftp://example.com' }, 'baseUrl', 'url_scheme_unsupported'],
  [{ apiKey: '' }, 'apiKey', 'key_required'],
  [{ apiKey: 'sk-12 34' }, 'apiKey', 'key_has_whitespace'],
  [{ headers: [{ name: 'X Team', value: 'a' }] }, 'headers.0.name', 'header_name_invalid'],
  [
    {
      headers: [
        { name: 'X-Team', value: 'a' },
        { name: 'x-team', value: 'b' },
      ],
    },
    'headers.1.name',
    'header_name_duplicate',
  ],
])('reports %j at %s as %s', (fields, path, code) => {
  expect(listErrors('deepseek', fields)).toEqual([[path, code]]);
});

test('requires no key for a local runner', () => {
  expect(listErrors('ollama', { apiKey: '' })).toEqual([]);
});

test.each([
  [{ baseUrl: 'https://example.com/v2' }, false],
  [{ baseUrl: 'https://example.org/v1' }, true],
  [{ baseUrl: 'http://example.com/v1' }, true],
  [{ baseUrl: 'https://example.org/v1', apiKey: 'sk-5678' }, false],
])('the edit %j moves the saved key to a new origin: %s', (fields, expected) => {
  expect(isKeyMovingToNewOrigin(validForm, { ...validForm, ...fields })).toBe(expected);
});
