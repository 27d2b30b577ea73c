import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { PROJECT_ROOT, runExpoTool } from '../helpers/expo-cli.js';

const TASK_CONSUMER =
  'node_modules/expo-location/android/src/main/java/expo/modules/location/taskConsumers/LocationTaskConsumer.kt';

test('Android builds expo-location from source in which a future-dated fix blocks no other', async () => {
  const source = await readFile(join(PROJECT_ROOT, TASK_CONSUMER), 'utf8');
  assert.deepEqual(source.match(/\S+(?= sLastTimestamp\))/g), ['!=', '!=']);
  assert.match(source, /abs\(newestLocation\.time - oldestLocation\.time\)/);

  const command = ['expo-modules-autolinking', 'resolve', '--json', '-p', 'android'];
  const { configuration } = JSON.parse(await runExpoTool(command, { cwd: PROJECT_ROOT }));
  assert.deepEqual(configuration.buildFromSource, ['expo-location']);
});
