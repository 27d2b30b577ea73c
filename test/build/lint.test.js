import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ESLint } from 'eslint';

import { PROJECT_ROOT } from '../helpers/expo-cli.js';

const eslint = new ESLint({ cwd: PROJECT_ROOT });

const countErrors = async (source) => {
  const [result] = await eslint.lintText(source, { filePath: 'src/device/example.js' });
  return result.errorCount;
};

const importing = (library, name) =>
  `import { ${name} } from '${library}';\nexport default ${name};\n`;

const evaluating = (expression) => `export default (value) => ${expression};\n`;

for (const [library, exported, missing] of [
  ['@maplibre/maplibre-react-native', 'Camera', 'MapView'],
  ['@react-native-firebase/crashlytics', 'setUserId', 'setUserName'],
  ['expo-file-system', 'Paths', 'cacheDirectory'],
  ['expo-location', 'watchPositionAsync', 'watchPlaceAsync'],
  ['react-native', 'AppState', 'AsyncStorage'],
  ['react-native-svg', 'Path', 'Triangle'],
]) {
  test(`lint knows that ${library} has ${exported} but no ${missing}`, async () => {
    assert.equal(await countErrors(importing(library, exported)), 0);
    assert.equal(await countErrors(importing(library, missing)), 1);
  });
}

for (const [present, missing] of [
  ['value.toReversed()', 'value.toSorted()'],
  ['Object.fromEntries(value)', 'Object.groupBy(value, String)'],
  ['Object.keys(value).map(String)', 'value.keys().map(String)'],
  ['value.values().next()', 'value.values().toArray()'],
  ['value.signal.aborted', 'value.signal?.throwIfAborted()'],
  ['new Intl.NumberFormat(value)', 'new Intl.ListFormat(value)'],
  ['new TextEncoder().encode(value)', 'new TextDecoder(value)'],
  ['atob(value)', 'crypto.getRandomValues(value)'],
  ['/a/u.test(value)', '/a/v.test(value)'],
]) {
  test(`lint knows that a phone runs ${present} but not ${missing}`, async () => {
    assert.equal(await countErrors(evaluating(present)), 0);
    assert.equal(await countErrors(evaluating(missing)), 1);
  });
}
