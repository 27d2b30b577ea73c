import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { PROJECT_ROOT, runExpoTool } from '../helpers/expo-cli.js';

const ANDROID = 'android/src/main/java/expo/modules/location';

const readSource = (path) =>
  readFile(join(PROJECT_ROOT, 'node_modules/expo-location', path), 'utf8');

const taskConsumer = await readSource(`${ANDROID}/taskConsumers/LocationTaskConsumer.kt`);

test('on Android a future-dated fix blocks no other', () => {
  assert.deepEqual(taskConsumer.match(/\S+(?= sLastTimestamp\))/g), ['!=', '!=']);
  assert.match(taskConsumer, /abs\(newestLocation\.time - oldestLocation\.time\)/);
});

test('on Android fixes reach the app with no job, which the system would ration and store', () => {
  assert.doesNotMatch(taskConsumer, /scheduleJob/);
  assert.equal(taskConsumer.match(/executeTaskWithLocationBundles\(data\)/g).length, 2);
});

test('Android does not bring the notification back after a kill', async () => {
  const service = await readSource(`${ANDROID}/services/LocationTaskService.kt`);
  assert.deepEqual(service.match(/START_\w+/g), ['START_NOT_STICKY']);
});

test('iOS is not asked to relaunch a killed app, which would run the GPS with no JavaScript', async () => {
  const source = await readSource('ios/TaskConsumers/EXLocationTaskConsumer.m');
  assert.deepEqual(source.match(/locationManager start\w+/g), [
    'locationManager startUpdatingLocation',
  ]);
});

for (const platform of ['android', 'apple']) {
  test(`the ${platform} build compiles the patched source, not the prebuilt library`, async () => {
    const command = ['expo-modules-autolinking', 'resolve', '--json', '-p', platform];
    const { configuration } = JSON.parse(await runExpoTool(command));
    assert.ok(configuration.buildFromSource.includes('expo-location'));
  });
}
