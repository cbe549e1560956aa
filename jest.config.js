/** Packages that publish JSX, Flow or ES modules, which Jest cannot load untransformed. */
const transformedPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@dr.pogodin',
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
    // Babel takes a minute for PDF.js. The Hermes smoke tests cover that transform.
    '/node_modules/unpdf/': '<rootDir>/test/setup/esbuildTransformer.js',
    '^.+\\.(m?js|tsx?)$': 'babel-jest',
  },
  transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')})/)`],
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
};

/** Tests that import React Native, whose mocks take longer to load than most logic tests to run. */
const reactNativeTests = ['**/*.test.tsx', '<rootDir>/{src,test}/native/**/*.test.ts'];

module.exports = {
  testTimeout: 60_000,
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
