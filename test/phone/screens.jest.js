import { createWalker, launchApp } from './native/app.js';
import { nativeLocation } from './native/location.js';
import { findNativeViews } from './native/map.js';
import { createPhone } from './native/phone.js';

const GPX_FILE = `<gpx version="1.1"><trk><name>Peña walk</name><trkseg>
  <trkpt lat="40.1" lon="-3.1"><ele>600</ele><time>2024-05-01T10:00:00Z</time></trkpt>
  <trkpt lat="40.101" lon="-3.1"><ele>610</ele><time>2024-05-01T10:01:00Z</time></trkpt>
</trkseg></trk></gpx>`;

let phone;
let app;
let complaints;

/** What a browser forgives and a phone does not. */
const expectFitForPhone = () => {
  const { StyleSheet } = require('react-native');
  const known =
    require('react-native/Libraries/Components/View/ReactNativeStyleAttributes').default;
  const views = app.root.findAll(({ type }) => typeof type === 'string');
  const styleNames = views.flatMap(({ props }) =>
    Object.keys(StyleSheet.flatten(props.style) ?? {}),
  );
  const textHolders = views.filter(({ children }) =>
    children.some((child) => typeof child === 'string'),
  );

  expect(styleNames.filter((name) => !(name in known))).toEqual([]);
  expect(textHolders.map(({ type }) => type).filter((type) => type !== 'Text')).toEqual([]);
  // iOS presents one modal at a time.
  expect(views.filter(({ type }) => type === 'Modal').length).toBeLessThanOrEqual(1);
  expect(complaints.splice(0)).toEqual([]);
};

const expectShown = (text) => {
  expect(app.screen.getAllByText(text)).not.toHaveLength(0);
  expectFitForPhone();
};

const open = async (control, text) => {
  await app.tap(control);
  expectShown(text);
};

beforeAll(async () => {
  phone = await createPhone();
  jest.useFakeTimers();
  complaints = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
  }
  app = await launchApp(phone);
});

afterAll(() => app.screen.unmount());

// One visit, in order: each step starts where the one before it ended.
describe('the whole app, through the phone entry', () => {
  test('Sign-in leads to the Map, with the real providers', async () => {
    expectShown(/drain the battery/);
    await open('Sign in with map account', '© OpenStreetMap contributors');
    expect(findNativeViews(app.root, 'MapView')[0].props.mapStyle).toContain(
      'tile.openstreetmap.org',
    );
    expect(phone.map.headers['User-Agent']).toMatch(/^Treadline\/1\.2\.3 /);

    await open('Map style', /Not available in this version/);
    await app.tap(/OpenTopoMap/, 'radio');
    expectShown(/© OpenTopoMap/);
  });

  test('a recording is drawn and followed, and takes a marker', async () => {
    await open('Record', 'Location and privacy');
    await open('Continue', 'Recording uses battery');
    await app.tap('Got it');
    await app.act(async () => phone.gps.deliver(await createWalker()(5)));

    const drawn = findNativeViews(app.root, 'GeoJSONSource').map(({ props }) => props.data);
    expect(drawn).toContainEqual(expect.stringMatching(/LineString.*\[-0\.12,51\.5003\]/));
    expect(phone.map.cameraStops.at(-1).center).toEqual([-0.12, expect.closeTo(51.5003, 6)]);

    await open('Marker', 'Marker saved');
    expect(phone.modules.ExpoHaptics.impactAsync).toHaveBeenCalledTimes(1);
    await open('Note', 'Done');
    await open('Move', 'Move marker');
    await app.tap('Back');
    await open('Large figures', 'Ascent');
  });

  test('Stop leads to Trace Detail, with Trim, Rename and Delete', async () => {
    await open('Stop', 'Stop recording?');
    await open('Stop and save', 'Statistics');
    await app.settle();
    expect(phone.gps.tasks.size).toBe(0);

    await open('Upload', 'Description required');
    for (const [action, title, wayOut] of [
      ['Trim', 'Trim trace', 'Back'],
      ['Rename', 'Rename trace', 'Cancel'],
      ['Delete', 'Delete this trace?', 'Cancel'],
    ]) {
      await open('More actions', 'Keep on phone');
      await open(action, title);
      await app.tap(wayOut);
    }
    await open('Full-screen map', /^Trace \d{4}/);
    await app.tap('Back');
  });

  test('Trace Detail pins only what leaves room for large text and the keyboard', async () => {
    const { DeviceEventEmitter, Dimensions } = require('react-native');
    const original = Dimensions.get('window');
    const keyboard = { endCoordinates: { screenX: 0, screenY: 308, width: 320, height: 260 } };
    const layoutWith = async (size, keyboardEvent) => {
      await app.act(async () => {
        Dimensions.set({ window: { ...original, ...size } });
        DeviceEventEmitter.emit(keyboardEvent, keyboard);
      });
      let holder = app.screen.getByLabelText('Description');
      while (holder && holder.type !== 'RCTScrollView') holder = holder.parent;
      const upload = app.screen.queryByRole('button', { name: 'Upload' });
      return [holder ? 'form scrolls' : 'form pinned', upload ? 'Upload' : 'no Upload'].join(', ');
    };
    const usual = { height: 844, fontScale: 1 };
    const largeText = { height: 844, fontScale: 2 };
    const small = { height: 568, fontScale: 1 };

    expect(await layoutWith(usual, 'keyboardDidShow')).toBe('form pinned, Upload');
    expect(await layoutWith(largeText, 'keyboardDidHide')).toBe('form scrolls, Upload');
    expect(await layoutWith(small, 'keyboardDidShow')).toBe('form scrolls, no Upload');
    await layoutWith(original, 'keyboardDidHide');
    await app.tap('Back');
  });

  test('the Traces list imports a picked file', async () => {
    const { File, Paths } = require('expo-file-system');
    const copy = new File(Paths.cache, 'picked.gpx');
    copy.write(GPX_FILE);
    const picked = { canceled: false, assets: [{ uri: copy.uri, name: 'walk.gpx' }] };
    phone.modules.ExpoDocumentPicker.getDocumentAsync.mockResolvedValue(picked);

    await open('Traces', 'Not uploaded');
    await open(/Import/, /Peña walk.*2 points/);
    expect(copy.exists).toBe(false);
    await app.tap('Close');
    await app.tap('Back');
  });

  test('Nearby says that there is no connection', async () => {
    await open('Nearby', 'Nearby traces');
    await app.settle();
    expectShown(/No connection/);
    await app.tap('Back');
  });

  test('a zone is added where the user stands', async () => {
    await open('Zones', 'Your zones have not arrived');
    await app.act(async () => phone.gps.moveDot(nativeLocation()));
    await open('Add zone at my location', 'Tap the map to move the zone');
    await open('Save', /Erase what this zone covers/);
    await open('Keep', 'Zone 1');
    await app.tap('Back');
  });

  test('Settings leads to About, and signs out', async () => {
    await open('Settings', 'Recording method');
    await open(/About/, 'Version 1.2.3');
    await app.tap('Back');
    await open('Sign out', 'Sign out?');
    await open('Sign out', 'Sign in with map account');
    expect(phone.storage.keychain.size).toBe(0);
  });
});
