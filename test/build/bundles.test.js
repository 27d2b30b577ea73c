import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';

import { BUILD_SETTINGS, createTemporaryFolder, runExpoTool } from '../helpers/expo-cli.js';

const SHIPPED = /^\/(index\.js|App\.js|src\/|contract\/|assets\/)/;
const DEV_LIBRARY =
  /\/node_modules\/(@treadline\/(dev|backend)|sql\.js|maplibre-gl|react-native-web|react-dom)\//;

const readOutput = async (outputFolder, platform) => {
  const folder = join(outputFolder, '_expo/static/js', platform);
  const bundle = (await readdir(folder)).find((name) => name.endsWith('.js'));
  return {
    code: await readFile(join(folder, bundle), 'utf8'),
    sources: JSON.parse(await readFile(join(folder, `${bundle}.map`), 'utf8')).sources,
  };
};

test('the phone bundles', async (t) => {
  const folder = await createTemporaryFolder(t);
  await runExpoTool([
    'expo',
    'export',
    '--source-maps',
    '--no-bytecode',
    '--no-minify',
    '--output-dir',
    folder,
  ]);

  for (const platform of ['android', 'ios']) {
    const { code, sources } = await readOutput(folder, platform);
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
