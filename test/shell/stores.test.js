import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAppStore } from '../../src/stores/app-store.js';
import { createLiveStore } from '../../src/stores/live-store.js';
import { createToastStore, hostOfToast } from '../../src/stores/toast-store.js';
import { startJourney, walk } from '../helpers/journey.js';

/** Connects a store over a recording app, with the test in charge of the timers. */
const connectStore = async (t, create) => {
  const journey = await startJourney();
  t.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
  const store = create(journey.services);
  const disconnect = store.connect();
  const onUpdate = t.mock.fn();
  store.state.subscribe(onUpdate);
  const read = store.state.getState;
  return { journey, store, read, disconnect, updateCount: () => onUpdate.mock.callCount() };
};

const createToasts = (services) => createToastStore(services.adapters);

test('the app store mirrors the services until it is disconnected', async (t) => {
  const { journey, read, disconnect } = await connectStore(t, createAppStore);
  await journey.live(walk(1, 10));
  await journey.services.preferences.changeSettings({ units: 'imperial' });
  assert.equal(read().recorder.trace.pointCount, 10);
  assert.equal(read().preferences.settings.units, 'imperial');

  disconnect();
  await journey.live(walk(11, 12));
  assert.equal(read().recorder.trace.pointCount, 10);
});

test('the app store stands still in the background, and catches up in one step', async (t) => {
  const { journey, read, updateCount } = await connectStore(t, createAppStore);
  await journey.phone.setForeground(false);
  await journey.live(walk(1, 300));
  assert.equal(updateCount(), 0);

  const returning = journey.phone.setForeground(true);
  assert.equal(updateCount(), 1);
  assert.equal(read().recorder.trace.pointCount, 300);
  await returning;
});

test('live readings go stale by the clock when fixes stop', async (t) => {
  const { journey, read } = await connectStore(t, createLiveStore);
  await journey.live(walk(1, 10));
  assert.deepEqual([read().ele, read().accuracyM, read().problem], [500, 5, null]);

  journey.waitUntilS(40);
  t.mock.timers.tick(1000);
  assert.deepEqual(read(), {
    durationS: 40,
    speedMps: null,
    isResting: false,
    ele: null,
    accuracyM: null,
    problem: 'waitingForGps',
    stall: null,
  });
});

test('live readings are not even taken in the background', async (t) => {
  const { journey, read } = await connectStore(t, createLiveStore);
  await journey.phone.setForeground(false);
  const readLive = t.mock.method(journey.services.recorder, 'readLive');
  await journey.live(walk(1, 60));
  t.mock.timers.tick(60_000);
  assert.equal(readLive.mock.callCount(), 0);

  await journey.phone.setForeground(true);
  assert.equal(read().durationS, 60);
});

test('a paused dashboard is not updated by the ticks', async (t) => {
  const { journey, updateCount } = await connectStore(t, createLiveStore);
  await journey.services.recorder.pause();
  const countAtPause = updateCount();
  journey.waitUntilS(30);
  t.mock.timers.tick(30_000);
  assert.equal(updateCount(), countAtPause);
});

test('a new toast replaces the last, and gets its full time', async (t) => {
  const { store, read } = await connectStore(t, createToasts);
  store.show({ text: 'First' });
  t.mock.timers.tick(3000);
  store.show({ text: 'Second' });
  t.mock.timers.tick(3000);
  assert.equal(read().toast.text, 'Second');
  t.mock.timers.tick(3000);
  assert.equal(read().toast, null);
});

test('a toast raised in the background waits for the user', async (t) => {
  const { journey, store, read, updateCount } = await connectStore(t, createToasts);
  await journey.phone.setForeground(false);
  store.show({ text: 'Uploaded' });
  t.mock.timers.tick(60_000);
  assert.equal(updateCount(), 0);
  await journey.phone.setForeground(true);
  assert.equal(read().toast.text, 'Uploaded');
});

test('a toast stays out of the next dialog, and outlives the one that it came in', async (t) => {
  const { store, read } = await connectStore(t, createToasts);
  const [screen, nextScreen, dialog] = [false, false, true].map((isWindow) => ({ isWindow }));
  const leaveScreen = store.addHost(screen);
  store.show({ text: 'Zone saved' });
  const closeDialog = store.addHost(dialog);
  assert.equal(hostOfToast(read()), screen);

  store.show({ text: 'Trace deleted' });
  leaveScreen();
  store.addHost(nextScreen);
  assert.equal(hostOfToast(read()), dialog);
  closeDialog();
  assert.equal(hostOfToast(read()), nextScreen);
});

test('trying again withdraws the toast of that failure, and no other', async (t) => {
  const { store, read } = await connectStore(t, createToasts);
  const error = new Error('Not saved');
  store.show({ text: 'Not saved', error });
  store.withdraw(new Error('Another failure'));
  assert.equal(read().toast.text, 'Not saved');
  store.withdraw(error);
  assert.equal(read().toast, null);
});
