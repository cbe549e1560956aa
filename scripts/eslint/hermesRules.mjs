import { createRequire } from 'node:module';

// Node and browsers have these APIs but the phone's Hermes engine does not, so a use would pass in
// Jest and the preview and then throw on a phone.
const message = 'Hermes in React Native 0.86 does not provide this API.';

const missingApis = createRequire(import.meta.url)('../hermes/missingApis.json');
const missingMethods = Object.values(missingApis.methods).flat();

export const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...missingApis.globals.map(name => ({ name, message })),
    { name: 'fetch', message: 'Send requests through src/http.' },
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(missingApis.staticMembers).flatMap(([object, properties]) =>
      properties.map(property => ({ object, property, message }))
    ),
    ...missingMethods.map(property => ({ property, message })),
  ],
};
