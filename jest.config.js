/** Packages that need React Native's Babel preset: for Flow, or for worklets. */
const babelPackages = ['react-native[^/]*', '@react-native[^/]*', '@dr.pogodin'];

/** Packages that need only JSX, TypeScript and ES modules converted. esbuild is far faster at that. */
const esbuildPackages = [
  '@react-navigation',
  '@reduxjs/toolkit',
  '@exodus/bytes',
  'image-dimensions',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
  'unpdf',
  'markdown-it[^/]*',
  'get-east-asian-width',
  // refractor and its dependencies
  'refractor',
  'hast[^/]*',
  'property-information',
  '(comma|space)-separated-tokens',
  'parse-entities',
  'character-[^/]*',
  'decode-named-character-reference',
  'is-(alphabetical|alphanumerical|decimal|hexadecimal)',
];

const sharedOptions = {
  transform: {
    [`/node_modules/(${esbuildPackages.join('|')})/.+\\.(m?js|tsx?)$`]:
      '<rootDir>/test/setup/esbuildTransformer.js',
    '^.+\\.(m?js|tsx?)$': 'babel-jest',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${[...babelPackages, ...esbuildPackages].join('|')})/)`,
  ],
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
};

/** Tests that import React Native, whose mocks take longer to load than most logic tests to run. */
const reactNativeTests = ['**/*.test.tsx', '<rootDir>/{src,test}/native/**/*.test.ts'];

module.exports = {
  // With a cold cache, the first test of a worker also waits for Babel.
  testTimeout: 120_000,
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      // Resolves the same package exports as Metro.
      testEnvironmentOptions: { customExportConditions: ['react-native', 'node'] },
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/(src|test)/native/'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/common.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: reactNativeTests,
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/common.ts', '<rootDir>/test/setup/reactNative.ts'],
    },
  ],
};
