import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/test-app.js';

const DEFAULTS = { theme: 'charcoal', keepsScreenOn: false, isLoaded: true };

const choicesOf = (phone) => phone.services.display.state.getState();

test('the theme and "Keep screen on" outlast signing out and a relaunch', async () => {
  const { phone, services } = await createTestApp();
  assert.deepEqual(choicesOf(phone), DEFAULTS);
  await services.display.choose('theme', 'daylight');
  await services.display.choose('keepsScreenOn', true);
  await services.auth.signOut();
  await phone.relaunch();
  assert.deepEqual(choicesOf(phone), { theme: 'daylight', keepsScreenOn: true, isLoaded: true });
});

test('a theme that this version does not know gives the default', async () => {
  const { phone, services } = await createTestApp();
  await services.display.choose('theme', 'moonlight');
  await phone.relaunch();
  assert.deepEqual(choicesOf(phone), DEFAULTS);
});

test('a choice that cannot be saved changes nothing', async () => {
  const { phone, services } = await createTestApp();
  phone.broken.add('writing');
  await assert.rejects(services.display.choose('theme', 'daylight'), {
    code: 'settings.saveFailed',
  });
  assert.deepEqual(choicesOf(phone), DEFAULTS);
});

test('a start that cannot read the choices has a theme to say so in, and finds them on Retry', async () => {
  const { phone, services } = await createTestApp();
  await services.display.choose('theme', 'daylight');
  const runtime = await phone.launch();
  phone.broken.add('reading');
  await assert.rejects(phone.services.display.start(), { code: 'storage.failed' });
  assert.deepEqual(choicesOf(phone), DEFAULTS);

  phone.broken.clear();
  await runtime.start();
  assert.equal(choicesOf(phone).theme, 'daylight');
});

test('"Keep screen on" holds only while recording, and follows a change at once', async () => {
  const { phone, services } = await createTestApp();
  const { display, recorder } = services;
  const isAwakeAfter = async (step) => {
    await step;
    await new Promise(setImmediate);
    return Boolean(phone.isKeptAwake);
  };
  assert.equal(await isAwakeAfter(display.choose('keepsScreenOn', true)), false);
  assert.equal(await isAwakeAfter(recorder.record()), true);
  assert.equal(await isAwakeAfter(display.choose('keepsScreenOn', false)), false);
  assert.equal(await isAwakeAfter(display.choose('keepsScreenOn', true)), true);
  assert.equal(await isAwakeAfter(recorder.stop()), false);
  assert.equal(await isAwakeAfter(display.choose('theme', 'daylight')), false);
});
