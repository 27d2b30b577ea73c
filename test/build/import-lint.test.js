import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ESLint } from 'eslint';

import { PROJECT_ROOT } from '../helpers/expo-cli.js';

const eslint = new ESLint({ cwd: PROJECT_ROOT });

const countErrors = async (library, name) => {
  const source = `import { ${name} } from '${library}';\nexport default ${name};\n`;
  const [result] = await eslint.lintText(source, { filePath: 'src/device/example.js' });
  return result.errorCount;
};

for (const [library, exported, missing] of [
  ['@maplibre/maplibre-react-native', 'Camera', 'MapView'],
  ['@react-native-firebase/crashlytics', 'setUserId', 'setUserName'],
  ['expo-file-system', 'Paths', 'cacheDirectory'],
  ['expo-location', 'watchPositionAsync', 'watchPlaceAsync'],
  ['react-native', 'AppState', 'AsyncStorage'],
  ['react-native-svg', 'Path', 'Triangle'],
]) {
  test(`lint knows that ${library} has ${exported} but no ${missing}`, async () => {
    assert.equal(await countErrors(library, exported), 0);
    assert.equal(await countErrors(library, missing), 1);
  });
}
