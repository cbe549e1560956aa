const foundation = ['core', 'platform'];
const infrastructure = [...foundation, 'database', 'http', 'imageFiles', 'text'];
const chatInputs = ['knowledge', 'images', 'tools', 'characters', 'providers'];
const independentFeatures = ['settings', 'usage', 'search', 'markdown'];

/** For each feature directory, the other features that it may import. */
const featureImports = {
  settings: [],
  usage: [],
  search: [],
  markdown: [],
  providers: [],
  knowledge: ['providers', ...independentFeatures],
  images: ['providers', ...independentFeatures],
  tools: ['providers', ...independentFeatures],
  characters: ['providers', ...independentFeatures],
  chat: [...chatInputs, ...independentFeatures],
  folders: ['chat', ...chatInputs, ...independentFeatures],
  backup: ['folders', 'chat', ...chatInputs, ...independentFeatures],
};
const features = Object.keys(featureImports);

/** For each directory of src, everything else in src that it may import. */
const allowedImports = {
  core: [],
  platform: ['core'],
  database: foundation,
  http: foundation,
  imageFiles: foundation,
  text: foundation,
  native: [...foundation, 'http'],
  ...Object.fromEntries(
    features.map(feature => [feature, [...infrastructure, ...featureImports[feature]]])
  ),
  i18n: foundation,
  theme: ['core', 'i18n'],
  components: ['core', 'text', 'markdown', 'theme', 'i18n'],
  state: [...infrastructure, ...features, 'services.ts'],
  screens: [
    ...infrastructure,
    ...features,
    'components',
    'theme',
    'i18n',
    'state',
    'navigation/routes.ts',
  ],
  navigation: ['core', 'components', 'theme', 'i18n', 'state', 'screens'],
};

const zones = [
  ...Object.entries(allowedImports).map(([directory, allowedPaths]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedPaths].map(path => `./${path}`),
  })),
  { target: ['./src/App.tsx', './src/services.ts'], from: './src/native' },
  { target: './src', from: ['./dev', './test', './bench', './scripts'] },
];

const deviceLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-camera-roll/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-pdf-light',
    'react-native-permissions',
    'react-native-share',
    'react-native-zip-archive',
  ],
  message: 'Only src/native imports a device library. Use the Platform interface.',
};
const httpLibraries = {
  group: ['axios', 'react-native-sse'],
  message: 'Only src/http imports an HTTP library.',
};
const uiLibraries = {
  group: ['react', 'react-*', '!react-native-sse', '@react-*/*', '@reduxjs/*'],
  message: 'This directory is plain TypeScript: no React, React Native or Redux.',
};

function restrictPackages(directories, patterns) {
  return {
    files: directories.map(directory => `${directory}/**`),
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

// For `no-restricted-imports`, the last matching entry replaces the earlier ones.
export const importBoundaryConfigs = [
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import-x/no-restricted-paths': ['error', { zones }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  restrictPackages(['src'], [deviceLibraries, httpLibraries]),
  restrictPackages(
    [...infrastructure, ...features].map(directory => `src/${directory}`),
    [deviceLibraries, httpLibraries, uiLibraries]
  ),
  restrictPackages(['src/http'], [deviceLibraries, uiLibraries]),
  restrictPackages(['src/native'], [httpLibraries]),
];
