import type { Model, Provider } from '../../core';
import { formatContextLimit, groupModels, searchModels, type ModelFilter } from './modelList';

const providers = [
  { id: 'hosted', kind: 'hosted_gemini' },
  { id: 'desktop', kind: 'local_runner' },
] as Provider[];

const models = [
  { providerId: 'desktop', displayName: 'Gemma 3', remoteId: 'gemma3:12b', caps: ['vision'] },
  {
    providerId: 'hosted',
    displayName: 'Flash',
    remoteId: 'gemini-flash',
    caps: ['vision', 'tools'],
  },
  {
    providerId: 'desktop',
    displayName: 'Qwen3',
    remoteId: 'qwen3:14b',
    caps: ['tools'],
    isFavorite: true,
  },
] as Model[];

function listSectionNames(filters: ModelFilter[]): string[][] {
  return groupModels(models, providers, filters).map(section =>
    section.map(entry => entry.model.displayName)
  );
}

test.each([
  ['GEM', ['Gemma 3', 'Flash']],
  [' 14b  qwen ', ['Qwen3']],
  ['ｑｗｅｎ３', ['Qwen3']],
  ['.*', []],
])('searching for %j finds %j', (query, expectedNames) => {
  expect(searchModels(models, query).map(model => model.displayName)).toEqual(expectedNames);
});

test('lists favourites first, then the other models in provider order', () => {
  expect(listSectionNames([])).toEqual([['Qwen3'], ['Flash'], ['Gemma 3']]);
});

test('keeps only the models that match every filter', () => {
  expect(listSectionNames(['vision', 'local'])).toEqual([['Gemma 3']]);
});

test.each([
  [512, '512'],
  [8192, '8K'],
  [128_000, '128K'],
  [131_072, '128K'],
  [1_047_576, '1M'],
  [1_048_576, '1M'],
  [1_500_000, '1.5M'],
])('formats a context limit of %d as %s', (tokenCount, expected) => {
  expect(formatContextLimit(tokenCount)).toBe(expected);
});
