// Installed on a phone by React Native's InitializeCore and by react-native-get-random-values.
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';

declare function print(...values: unknown[]): void;

function printValues(...values: unknown[]): void {
  const isData = (value: unknown) => typeof value === 'object' && !(value instanceof Error);
  print(...values.map(value => (isData(value) ? JSON.stringify(value) : value)));
}

function getRandomValues(array: Uint8Array): Uint8Array {
  array.set(array.map(() => Math.random() * 256));
  return array;
}

Object.assign(globalThis, {
  global: globalThis,
  window: globalThis,
  self: globalThis,
  navigator: { product: 'ReactNative' },
  process: { env: { NODE_ENV: 'production' } },
  console: {
    debug: printValues,
    log: printValues,
    info: printValues,
    warn: printValues,
    error: printValues,
    assert(condition: unknown, ...values: unknown[]) {
      if (!condition) printValues('Assertion failed:', ...values);
    },
  },
  // The VM has no clock finer than one millisecond.
  performance: { now: () => Date.now() },
  queueMicrotask: (callback: () => void) => void Promise.resolve().then(callback),
  crypto: { getRandomValues },
  AbortController,
  AbortSignal,
  // The URL polyfill reads these from `react-native`, which the bundle leaves external.
  require: () => ({ NativeModules: {}, Platform: {} }),
});
