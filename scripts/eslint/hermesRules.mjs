// Node and browsers have these APIs but the phone's Hermes engine does not, so a use would pass in
// Jest and the preview and then throw on a phone.
const message = 'Hermes in React Native 0.86 does not provide this API.';

const missingGlobals = [
  'Buffer',
  'crypto',
  'FinalizationRegistry',
  'Iterator',
  'ReadableStream',
  'structuredClone',
  'TextDecoder',
  'WebAssembly',
];

const missingStaticMembers = {
  AbortSignal: ['any', 'timeout'],
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
};

const missingMethods = ['throwIfAborted', 'toSorted'];

export const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...missingGlobals.map(name => ({ name, message })),
    { name: 'fetch', message: 'Send requests through src/http.' },
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(missingStaticMembers).flatMap(([object, properties]) =>
      properties.map(property => ({ object, property, message }))
    ),
    ...missingMethods.map(property => ({ property, message })),
  ],
};
