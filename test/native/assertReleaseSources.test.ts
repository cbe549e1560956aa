import { assertReleaseSources } from '../../scripts/native/assertReleaseSources';

const appSourcePaths = ['index.js', 'app.json', 'src/App.tsx', 'node_modules/react/index.js'];

test('accepts the app and its dependencies', () => {
  expect(() => assertReleaseSources(appSourcePaths)).not.toThrow();
});

test.each([
  'dev/testKeys.ts',
  'test/renderApp.tsx',
  'bench/run.ts',
  'src/chat/buildContext.test.ts',
  'node_modules/react-native-web/dist/index.js',
])('rejects a bundle that contains %s', path => {
  expect(() => assertReleaseSources([...appSourcePaths, path])).toThrow(path);
});

test('rejects a source map that does not list the app', () => {
  expect(() => assertReleaseSources([])).toThrow('src/App.tsx');
});
