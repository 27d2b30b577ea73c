import { createWalker, launchApp } from './native/app.js';
import { findNativeViews } from './native/map.js';
import { createPhone } from './native/phone.js';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xda, 1, 2, 3);

let phone;
let app;
let disk;
const walk = createWalker();

const takeSteps = (count) => app.act(async () => phone.gps.deliver(await walk(count)));

const storedFile = (column) => {
  const [[name]] = phone.storage.rows(`SELECT ${column} FROM markers WHERE ${column} NOT NULL`);
  return new disk.File(disk.Paths.document, 'attachments', name);
};

beforeAll(async () => {
  phone = await createPhone();
  jest.useFakeTimers();
  app = await launchApp(phone);
  disk = require('expo-file-system');
  for (const name of ['Sign in with map account', 'Record', 'Continue', 'Got it'])
    await app.tap(name);
  await takeSteps(5);
});

afterAll(() => app.screen.unmount());

// One visit, in order: each step starts where the one before it ended.
test('a photo moves from the camera’s cache into the app’s own folder', async () => {
  const leftApp = jest.fn();
  require('../../src/device/app-state.js').appState.subscribe(leftApp);
  await app.tap('Photo');
  expect(leftApp).not.toHaveBeenCalled();

  const cached = new disk.File(disk.Paths.cache, 'Camera', 'shot.jpg');
  cached.create({ intermediates: true });
  cached.write(JPEG);
  const camera = app.root.findByType(require('expo-camera').CameraView);
  // The test renderer mounts no native view to take the picture.
  jest.spyOn(camera.instance, 'takePictureAsync').mockResolvedValue({ uri: cached.uri });
  await app.act(async () => camera.props.onCameraReady());
  await app.tap('Take photo');

  expect([...(await storedFile('photo').bytes())]).toEqual([...JPEG]);
  expect(cached.exists).toBe(false);
});

test('a voice note is saved when the phone is pocketed, and can then be heard', async () => {
  await takeSteps(1);
  await app.tap('Voice');
  await app.act(async () => phone.media.hearSecond());
  await app.act(async () => phone.setAppState('background'));
  await app.settle();
  expect(phone.media.stream).toBeNull();
  expect(await storedFile('audio').bytes()).toHaveLength(44 + 32_000);

  await app.act(async () => phone.setAppState('active'));
  await app.settle();
  await app.tap('Play voice note');
  const player = phone.media.audiblePlayer;
  await app.act(async () => player.emit('playbackStatusUpdate', { didJustFinish: true }));
  expect(player.isReleased).toBe(true);
});

test('the map is handed every picture that its markers name, and no text', async () => {
  await takeSteps(1);
  for (const name of ['Number', '1', '2', 'Left 12']) await app.tap(name);
  const [{ props }] = findNativeViews(app.root, 'Images');
  const labels = findNativeViews(app.root, 'GeoJSONSource').find(
    (view) => view.props.id === 'marker-labels',
  );
  const named = JSON.parse(labels.props.data).features.map(({ properties }) => properties.image);
  expect(named.length).toBeGreaterThanOrEqual(4);
  expect(Object.keys(props.images).sort()).toEqual(named.sort());
  expect(JSON.stringify(findNativeViews(labels, 'Layer')[0].props.reactStyle)).not.toMatch(/text/);
});
