import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';
import basePreset from 'jest-expo/jest-preset.js';

const SOURCE_FILES = '\\.[jt]sx?$';
const [, babelDefaults] = basePreset.transform[SOURCE_FILES];
const LIBRARIES_TO_COMPILE = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@exodus',
  '@maplibre',
  '@noble',
  'flatbush',
  'pbf',
];

const project = ({ watchPlugins, ...preset }) => ({
  ...preset,
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.jest.js'],
  // Unlike the base preset, those for one platform expect the project to have a Babel config.
  transform: {
    ...preset.transform,
    [SOURCE_FILES]: ['babel-jest', { ...babelDefaults, ...preset.transform[SOURCE_FILES][1] }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${LIBRARIES_TO_COMPILE.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

export default { projects: [iosPreset, androidPreset].map(project), testTimeout: 240_000 };
