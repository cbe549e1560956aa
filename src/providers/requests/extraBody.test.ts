import { mergeExtraBody } from './extraBody';

test('merges nested objects by key', () => {
  expect(mergeExtraBody({ options: { num_ctx: 8, seed: 1 } }, { options: { seed: 2 } })).toEqual({
    options: { num_ctx: 8, seed: 2 },
  });
});

test('removes a field that is set to null', () => {
  expect(JSON.stringify(mergeExtraBody({ store: false }, { store: null }))).toBe('{}');
});

test('appends tools', () => {
  expect(mergeExtraBody({ tools: ['a'] }, { tools: ['b'] })).toEqual({ tools: ['a', 'b'] });
});

test('replaces any other array', () => {
  expect(mergeExtraBody({ stop: ['a'] }, { stop: ['b'] })).toEqual({ stop: ['b'] });
});
