import { getOverridesForModel } from './chatOverrides';

const smallModel = { id: 'small', contextLimit: 8192, maxTokens: null };

test.each([{ contextLimit: 100_000 }, { maxTokens: 8192 }])(
  'drops %j for a model with a smaller context',
  limits => {
    const chat = { modelId: 'large', overrides: { ...limits, temperature: 0.3 } };

    expect(getOverridesForModel(chat, smallModel)).toEqual({ temperature: 0.3 });
  }
);

test('keeps limits that fit the other model', () => {
  const chat = { modelId: 'large', overrides: { maxTokens: 500 } };

  expect(getOverridesForModel(chat, smallModel)).toEqual({ maxTokens: 500 });
});

test("keeps a raised context limit for the chat's own model", () => {
  const chat = { modelId: 'small', overrides: { contextLimit: 16_384 } };

  expect(getOverridesForModel(chat, smallModel)).toEqual({ contextLimit: 16_384 });
});
