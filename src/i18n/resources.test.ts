import { resources } from './resources';

function flattenTexts(value: unknown, path: string): [string, string][] {
  if (typeof value === 'string') return [[path, value]];
  return Object.entries(value as object).flatMap(([key, child]) =>
    flattenTexts(child, `${path}.${key}`)
  );
}

function listPlaceholders(texts: unknown): string[] {
  const placeholders = flattenTexts(texts, '')
    // An English singular can leave its count out.
    .filter(([path]) => !path.endsWith('_one'))
    .flatMap(([path, text]) =>
      [...text.matchAll(/{{(\w+)/g)].map(([, name]) => `${path}: ${name}`)
    );
  return [...new Set(placeholders)].sort();
}

test('each Chinese text interpolates the same values as its English text', () => {
  expect(listPlaceholders(resources['zh-Hans'])).toEqual(listPlaceholders(resources.en));
});
