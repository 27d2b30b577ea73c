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

// Large, and already compiled.
const FILES_TO_LEAVE = ['react-native/Libraries/Renderer/implementations/', 'expo/virtual/streams'];

// Unlike the base preset, those for one platform expect the project to have a Babel config. Told
// the engine, Babel rewrites only what it does for a phone.
const babelOptions = ({ caller }) => ({
  ...babelDefaults,
  caller: { ...caller, engine: 'hermes' },
});

const project = ({ watchPlugins, ...preset }) => ({
  ...preset,
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.jest.js'],
  transform: {
    ...preset.transform,
    [SOURCE_FILES]: ['babel-jest', babelOptions(preset.transform[SOURCE_FILES][1])],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${LIBRARIES_TO_COMPILE.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    `/node_modules/(${FILES_TO_LEAVE.join('|')})`,
  ],
});

export default {
  projects: [iosPreset, androidPreset].map(project),
  maxWorkers: 2,
  testTimeout: 240_000,
};
