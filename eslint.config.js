import { readFileSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const UI = ['src/screens', 'src/components', 'src/navigation', 'src/context', 'App.js'];
const SHIPPED = ['src', 'backend', 'contract', 'plugins', 'App.js', 'index.js'];
const PHONE_ONLY_MODULES = [
  '@maplibre/*',
  '@react-native-firebase/*',
  '@react-native-async-storage/*',
  'expo-*',
  '!expo-status-bar',
];

const forbid = (target, from, message) => ({ target, from, message });

const IMPORT_DIRECTIONS = [
  forbid(SHIPPED, ['dev', 'test', 'bench'], 'Nothing that ships imports dev tooling.'),
  forbid(
    [...UI, 'src/stores', 'src/services', 'src/rules', 'src/config'],
    'src/device',
    'Only an entry imports device adapters.',
  ),
  forbid(['src/stores', 'src/services', 'src/rules'], UI, 'Only the UI imports the UI.'),
  forbid(['src/components', 'src/context'], 'src/screens', 'Shared pieces import no screen.'),
  forbid('src/screens/map', 'src/screens/settings', 'What both use belongs in src/components.'),
  forbid('src/screens/settings', 'src/screens/map', 'What both use belongs in src/components.'),
  forbid(['src/services', 'src/rules'], 'src/stores', 'Stores sit above services and rules.'),
  forbid('src/rules', 'src/services', 'Rules are pure.'),
  forbid(['contract', 'backend'], 'src', 'The app and the backend share only contract/.'),
  forbid(['contract', 'src'], 'backend', 'The app and the backend share only contract/.'),
];

const NO_STAND_IN_SWITCH = 'An entry hands stand-ins in; shipped code never picks one.';

// React Native's entry is written in Flow, which `import/named` cannot read. Each export is a getter.
const REACT_NATIVE_ENTRY = readFileSync(new URL(import.meta.resolve('react-native')), 'utf8');
const REACT_NATIVE_EXPORTS = REACT_NATIVE_ENTRY.match(/(?<=^ {2}get )\w+/gm).join('|');

const SHIPPED_SYNTAX = [
  {
    selector: `ImportDeclaration[source.value="react-native"] > ImportSpecifier[imported.name!=/^(${REACT_NATIVE_EXPORTS})$/]`,
    message: 'react-native does not export this name.',
  },
  { selector: 'Identifier[name="__DEV__"]', message: NO_STAND_IN_SWITCH },
  { selector: 'BinaryExpression > Literal[value="web"]', message: NO_STAND_IN_SWITCH },
  { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Visible text goes through i18next.' },
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
    message: 'Colours belong in src/config/theme.js.',
  },
];

// Tests run on V8, and the app on Hermes. These lists follow the source of Hermes 250829098.0.17
// and of what React Native 0.86 and Expo 57 add to it, so check them again after an upgrade.
const NOT_ON_PHONES = 'A phone lacks this, or part of it.';

const words = (text) => text.trim().split(/\s+/);

// Blob and TextDecoder are left out: one cannot hold bytes, and the other reads only UTF-8.
const WEB_GLOBALS_ON_PHONES = words(`
  AbortController AbortSignal DOMException FormData Headers Request Response TextEncoder URL
  URLSearchParams WebSocket XMLHttpRequest atob btoa cancelAnimationFrame cancelIdleCallback
  clearInterval clearTimeout console fetch performance queueMicrotask requestAnimationFrame
  requestIdleCallback setInterval setTimeout structuredClone
`);

const MISSING_GLOBALS = [
  ...Object.keys(globals.browser).filter((name) => !WEB_GLOBALS_ON_PHONES.includes(name)),
  ...words('Atomics FinalizationRegistry Float16Array Iterator SharedArrayBuffer'),
].map((name) => ({ name, message: NOT_ON_PHONES }));

const MISSING_PROPERTIES = [
  ...words(`
    Array.fromAsync JSON.rawJSON Map.groupBy Math.f16round Math.sumPrecise Object.groupBy
    RegExp.escape Symbol.asyncDispose Symbol.dispose Uint8Array.fromBase64 Uint8Array.fromHex
    signal.reason formatRange formatToParts getOrInsert getOrInsertComputed throwIfAborted toBase64
    toHex toSorted transferToFixedLength
  `).map((name) => {
    const [property, object] = name.split('.').reverse();
    return { property, ...(object && { object }) };
  }),
  { object: 'Intl', allowProperties: words('Collator DateTimeFormat NumberFormat') },
].map((entry) => ({ ...entry, message: NOT_ON_PHONES }));

const ITERATOR =
  'CallExpression[callee.property.name=/^(entries|keys|matchAll|values)$/][callee.object.name!="Object"]';

const MISSING_SYNTAX = [
  {
    selector: `MemberExpression[property.name!="next"] > ${ITERATOR}.object`,
    message: "A phone's iterators have no methods but next(). Spread this one into an array.",
  },
  { selector: 'Literal[regex.flags=/v/]', message: NOT_ON_PHONES },
];

export default [
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'dev/public/', 'test-results/'] },
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/ignore': ['node_modules[\\\\/]react-native[\\\\/]'] },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      // A phone-only library never loads in a browser or in Node, so only lint sees a wrong name.
      'import/default': 'error',
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_DIRECTIONS }],
    },
  },
  {
    files: ['backend/**', 'bench/**', 'dev/**', 'plugins/**', 'test/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['src/**', 'contract/**', 'App.js', 'index.js'],
    ignores: ['src/config/theme.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...MISSING_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
      'no-restricted-syntax': ['error', ...SHIPPED_SYNTAX, ...MISSING_SYNTAX],
    },
  },
  {
    files: ['src/**', 'App.js'],
    ignores: ['src/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: PHONE_ONLY_MODULES }] },
  },
  {
    files: ['src/services/**', 'src/rules/**', 'contract/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...PHONE_ONLY_MODULES, 'expo', 'react', 'react-*', 'node:*'] },
      ],
    },
  },
];
