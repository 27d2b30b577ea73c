import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { BUILD_SETTINGS, createTemporaryFolder, exportPhoneBundles } from '../helpers/expo-cli.js';

const SHIPPED = /^\/(index\.js|App\.js|src\/|contract\/|assets\/)/;
const DEV_LIBRARY =
  /\/node_modules\/(@treadline\/(dev|backend)|sql\.js|maplibre-gl|react-native-web|react-dom)\//;

test('the phone bundles', async (t) => {
  const bundles = await exportPhoneBundles(await createTemporaryFolder(t));

  for (const { platform, path: bundlePath } of bundles) {
    const code = await readFile(bundlePath, 'utf8');
    const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    const ownFiles = sources.filter(
      (path) => path.startsWith('/') && !path.includes('/node_modules/'),
    );

    await t.test(`${platform} holds the app and its phone adapters`, () => {
      for (const path of [
        '/index.js',
        '/App.js',
        '/src/device/location.js',
        '/src/device/map/MapView.js',
      ]) {
        assert.ok(ownFiles.includes(path), path);
      }
    });

    await t.test(`${platform} holds nothing of dev/, test/ or the backend`, () => {
      assert.deepEqual(
        ownFiles.filter((path) => !SHIPPED.test(path)),
        [],
      );
      assert.deepEqual(
        sources.filter((path) => DEV_LIBRARY.test(path)),
        [],
      );
    });

    await t.test(`${platform} has the build's settings, and not the dev client id`, () => {
      for (const value of Object.values(BUILD_SETTINGS)) assert.ok(code.includes(value), value);
      assert.ok(!code.includes('treadline-dev'));
    });
  }
});
