import { createTestModel } from '../../../test/support/openTestProvider';
import { decodeFieldError } from './fieldSchemas';
import {
  createModelSettingsForm,
  modelSettingsSchema,
  type ModelSettingsForm,
} from './modelSettingsForm';

function parseForm(fields: Partial<ModelSettingsForm>) {
  return modelSettingsSchema.safeParse({
    ...createModelSettingsForm(createTestModel()),
    ...fields,
  });
}

test.each([
  { temperature: 0, topP: 0, maxTokens: 1 },
  { temperature: 2, topP: 1, maxTokens: 200_000, contextLimit: 200_001 },
  { temperature: null, topP: null, maxTokens: null },
])('accepts %j', fields => {
  expect(parseForm(fields).data).toMatchObject(fields);
});

test.each([
  ['temperature', 2.1, { code: 'parameter_out_of_range', values: { min: 0, max: 2 } }],
  ['topP', NaN, { code: 'parameter_out_of_range', values: { min: 0, max: 1 } }],
  ['maxTokens', 0, { code: 'parameter_out_of_range', values: { min: 1, max: 200_000 } }],
  ['maxTokens', 1.5, { code: 'parameter_not_integer' }],
  ['maxTokens', 32_768, { code: 'max_tokens_exceed_context' }],
  ['contextLimit', null, { code: 'parameter_out_of_range' }],
  ['inputPricePerMillionTokens', -1, { code: 'price_invalid' }],
  ['extraBody', '[1]', { code: 'extra_body_invalid' }],
  ['extraBody', '{top_k: 1', { code: 'extra_body_invalid' }],
])('rejects the %s %p', (field, value, expected) => {
  const issues = parseForm({ [field]: value }).error?.issues;

  expect(issues?.map(issue => [issue.path, decodeFieldError(issue.message)])).toMatchObject([
    [[field], expected],
  ]);
});

test('stores blank texts as null', () => {
  expect(parseForm({ systemPrompt: ' ', extraBody: '\n' }).data).toMatchObject({
    systemPrompt: null,
    extraBody: null,
  });
});

test('reads an extra body typed with curly quotes', () => {
  expect(parseForm({ extraBody: '{“top_k”: 40}' }).data?.extraBody).toEqual({ top_k: 40 });
});
