import { allStoredPoints } from '../helpers/stored-points.js';
import { createWalker, launchApp, loadEntry } from './native/app.js';
import { createPhone } from './native/phone.js';

let phone;
let walk;

const storedSegments = async () =>
  (await allStoredPoints(phone.storage)).map((point) => point.segment);
const traceStates = () => phone.storage.rows('SELECT state FROM traces').flat();

const startRecording = async () => {
  const app = await launchApp(phone);
  await app.tap('Sign in with map account');
  await app.tap('Record');
  expect(phone.gps.dialogs).toEqual([]);
  await app.tap('Continue');
  expect(phone.gps.dialogs).toEqual(['foreground', 'background', 'notifications']);
  return app;
};

/** As on Android after a swipe: the screens are gone, and the process and its task live on. */
const recordWithNoScreens = async () => {
  (await startRecording()).screen.unmount();
  phone.setAppState('background');
};

beforeEach(async () => {
  jest.useRealTimers();
  phone = await createPhone();
  walk = createWalker();
  jest.useFakeTimers();
});

test('with no screens and the phone locked, a batch is stored before its task ends', async () => {
  await recordWithNoScreens();
  phone.storage.isLocked = true;
  const locations = await walk(2);

  await phone.gps.deliver(locations);

  const fields = { lon: -0.12, ele: expect.closeTo(20, 0), accuracyM: 5, speedMs: 1.4 };
  expect(await allStoredPoints(phone.storage)).toMatchObject([
    { ...fields, timeMs: locations[0].timestamp, lat: 51.50006 },
    { ...fields, timeMs: locations[1].timestamp, lat: 51.50012 },
  ]);
  expect(traceStates()).toEqual(['recording']);
  expect(phone.storage.openedDatabases).toHaveLength(1);

  const batch = await walk(4);
  await Promise.all([
    phone.gps.deliver(batch.slice(0, 3).reverse()),
    phone.gps.deliverError(),
    phone.gps.deliver(batch.slice(1)),
  ]);
  expect(await storedSegments()).toEqual([0, 0, 0, 0, 0, 0]);
});

test('after a kill, a delivery pauses the trace and stops the GPS; Resume carries on', async () => {
  await recordWithNoScreens();
  await phone.gps.deliver(await walk(3));

  loadEntry(phone, { state: 'background' });
  await phone.gps.deliver(await walk(2));

  expect(await storedSegments()).toEqual([0, 0, 0]);
  expect(traceStates()).toEqual(['paused']);
  expect(phone.gps.tasks.size).toBe(0);
  jest.advanceTimersByTime(1000);
  expect(phone.notifications.shown()).toMatchObject([
    { content: { title: 'Recording has stopped' } },
  ]);

  const { screen, tap, act } = await launchApp(phone);
  expect(screen.getByText('Recording was interrupted')).toBeTruthy();
  expect(phone.notifications.shown()).toEqual([]);
  await tap('Resume');
  await act(async () => phone.gps.deliver(await walk(2)));
  expect(await storedSegments()).toEqual([0, 0, 0, 1, 1]);
  screen.unmount();
});

test('with "while using" access the screen stays on, and the GPS stops in the background', async () => {
  phone.gps.answers.background = 'denied';
  const { screen, act, settle } = await startRecording();
  await act(async () => phone.gps.deliver(await walk(2)));
  expect(phone.modules.ExpoKeepAwake.activate).toHaveBeenCalledWith('recording');

  act(() => phone.setAppState('background'));
  await settle();
  await act(async () => phone.gps.deliver(await walk(2)));
  await act(() => jest.advanceTimersByTimeAsync(150_000));
  expect([phone.gps.tasks.size, phone.gps.watches.size]).toEqual([0, 0]);

  act(() => phone.setAppState('active'));
  await settle();
  await act(async () => phone.gps.deliver(await walk(2)));
  expect(await storedSegments()).toEqual([0, 0, 1, 1]);
  screen.unmount();
});
