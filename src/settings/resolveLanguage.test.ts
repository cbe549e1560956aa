import { resolveLanguage } from './resolveLanguage';

test.each([
  [[{ languageCode: 'zh', countryCode: 'CN' }], 'zh-Hans'],
  [[{ languageCode: 'zh', scriptCode: 'Hans', countryCode: 'HK' }], 'zh-Hans'],
  [[{ languageCode: 'zh', countryCode: 'TW' }], 'en'],
  [[{ languageCode: 'fr' }, { languageCode: 'zh' }], 'zh-Hans'],
  [[{ languageCode: 'en' }, { languageCode: 'zh' }], 'en'],
])('the system locales %j give %s', (locales, expected) => {
  expect(resolveLanguage('system', locales)).toBe(expected);
});

test('a chosen language overrides the system', () => {
  expect(resolveLanguage('en', [{ languageCode: 'zh' }])).toBe('en');
});
