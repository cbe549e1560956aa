/** Packages that publish JSX, Flow or ES modules, which Jest cannot load untransformed. */
const transformedPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@exodus/bytes',
  '@mdit',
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

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}'],
  transform: { '^.+\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  testTimeout: 60_000,
};
