import { unzipSync } from 'fflate';
import { distanceM } from '../../src/rules/geo.js';
import { exifr } from '../helpers/survey.js';
import { button, field, radio, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { mapScreen } from './support/map-screen.js';
import { receiveShared } from './support/traces.js';

const storedMarkers = (phone) =>
  phone.run(({ markers, recorder }) => markers.list(recorder.state.getState().trace.id));

const captureStatus = (page) => page.getByTestId('capture-status');

const tapEach = async (page, names) => {
  for (const name of names) await tap(page, name);
};

/** Checks that these taps and no others store one more marker like `expected`, and gives it. */
const noteWith = async (phone, taps, expected) => {
  const earlierCount = (await storedMarkers(phone)).length;
  const added = async () => (await storedMarkers(phone)).slice(earlierCount);
  const { place } = await phone.read();
  await tap(phone.page, taps[0]);
  await phone.walk(25);
  await tapEach(phone.page, taps.slice(1));
  await expect.poll(added).toMatchObject([expected]);
  const [marker] = await added();
  expect(distanceM(marker, place), 'metres from the first tap').toBeCloseTo(
    marker.side ? 10 : 0,
    0,
  );
  return marker;
};

const holdNextMarker = ({ markers }) => {
  const { add } = markers;
  const released = new Promise((resolve) => (window.releaseMarker = resolve));
  markers.add = (...values) => released.then(() => add(...values));
};

const startWalking = async (phone) => {
  await phone.signIn();
  await mapScreen(phone).recordFirstTrace();
  await phone.walk(30);
};

test('the dock takes at most 22% of the screen, and a tap enlarges its figures', async ({
  phone,
  page,
}) => {
  const { figure } = mapScreen(phone);
  const areaOf = async (name) => {
    const { width, height } = await button(page, name).boundingBox();
    return width * height;
  };
  await startWalking(phone);
  const dock = page.getByTestId('dock');
  await expect(dock.getByTestId(/^figure-/)).toHaveCount(6);
  await expect(figure('points')).toBeInViewport({ ratio: 1 });
  expect((await dock.boundingBox()).height).toBeLessThanOrEqual(0.22 * 844);
  const captureAreas = await Promise.all(['Marker', 'Number', 'Photo', 'Voice'].map(areaOf));
  const otherAreas = await Promise.all(['Pause', 'Stop', 'Menu'].map(areaOf));
  expect(Math.min(...captureAreas)).toBeGreaterThan(1.5 * Math.max(...otherAreas));
  await expectAccessible(phone);
  await phone.screenshot('dock');

  await tap(page, 'Large figures');
  await expect(figure('ascent')).toHaveAccessibleName(/^Ascent: \d+ m$/);
  expect((await figure('speed').boundingBox()).height).toBeGreaterThan(80);
  await phone.screenshot('handlebar');
  await tap(page, 'Large figures');
  await expect(figure('ascent')).toBeHidden();
});

test.describe('with a camera and a microphone', () => {
  test.use({ phoneOptions: { permissions: ['camera', 'microphone'] } });

  test('each kind of note takes its few taps, and all reach the editor', async ({
    phone,
    page,
  }) => {
    await startWalking(phone);
    await noteWith(phone, ['Marker', 'Post box'], { preset: 'postBox' });
    await expect(captureStatus(page)).toHaveText('Marker saved: Post box');
    await noteWith(phone, ['Marker', 'Surface', 'Gravel'], { value: 'gravel' });

    await noteWith(phone, ['Number', '1', '2', 'Left 12'], { houseNumber: '12', side: 'left' });
    await noteWith(phone, ['7', 'Letters', 'A', 'Right 7A'], { houseNumber: '7A', side: 'right' });
    await noteWith(phone, ['Left 14'], { houseNumber: '14' });
    await noteWith(phone, ['Right 9'], { houseNumber: '9' });
    await tap(page, 'Undo');

    await phone.run(holdNextMarker);
    await tapEach(page, ['5', 'Right 5', '3']);
    await page.evaluate(() => window.releaseMarker());
    await expect(button(page, 'Right 3')).not.toHaveAttribute('aria-busy', 'true');
    await expect(captureStatus(page), 'a key pressed during the save').toHaveText('3');
    await tap(page, 'Backspace');
    await expect(captureStatus(page)).toHaveText('5 saved on the right');
    await tap(page, 'Undo');
    await expect(captureStatus(page)).toHaveText('14 saved on the left');
    await expectAccessible(phone);
    await phone.screenshot('house-numbers');

    const photo = await noteWith(phone, ['Photo', 'Take photo'], { photo: expect.any(String) });
    await noteWith(phone, ['Voice', 'Save voice note'], { audio: expect.any(String) });
    const nearPhoto = (await storedMarkers(phone)).filter((one) => distanceM(one, photo) < 60);
    await tap(page, 'Play voice note');
    await expect(button(page, 'Play voice note')).toBeVisible();
    await tap(page, 'Voice');
    await expect(page.getByRole('meter')).not.toHaveAttribute('aria-valuenow', '0');
    await expectAccessible(phone);
    await tapEach(page, ['Discard', 'Stop', 'Stop and save', 'Share']);

    await phone.run(
      ({ preferences }, { lat, lon }) =>
        preferences.saveZone({ name: 'Home', lat, lon, radiusM: 60, hasPublishingCircle: false }),
      photo,
    );
    const leftOut = new RegExp(`^Leaves out \\d+ points and ${nearPhoto.length} markers.$`);
    await expect(page.getByText(leftOut)).toBeVisible();
    await expectAccessible(phone);
    await phone.screenshot('share');
    const files = unzipSync((await receiveShared(page, /^For my editor.*private places/)).bytes);
    const [jpeg, wav, gpx] = Object.values(files).map((bytes) => Buffer.from(bytes));
    const { latitude: lat, longitude: lon } = await exifr.gps(jpeg);
    expect(distanceM(photo, { lat, lon })).toBeLessThan(0.1);
    expect(wav.length).toBeGreaterThan(16_000);
    expect(gpx.toString().match(/<wpt/g)).toHaveLength(7);
    expect(gpx.toString().match(/<trkseg/g)).toHaveLength(1);
  });
});

test('markers are added while paused or by a long press, told apart, and moved', async ({
  phone,
  page,
}) => {
  await startWalking(phone);
  await tap(page, 'Photo');
  await expect(page.getByRole('dialog', { name: 'Camera access is denied' })).toBeVisible();
  await tapEach(page, ['Cancel', 'Pause']);
  await phone.stand(2);
  await tapEach(page, ['Marker', 'Search presets']);
  await field(page, 'Search presets').fill('BAKE');
  await tap(page, 'Shop: Bakery');
  await expect(captureStatus(page)).toHaveText('Marker saved: Shop: Bakery');
  await expect(page.getByRole('dialog')).toBeHidden();
  const [shop] = await storedMarkers(phone);

  await phone.map.longPress(shop);
  await expect(button(page, 'Zone here')).toBeVisible();
  await tapEach(page, ['Marker here', 'What is here']);
  await expect(page.getByRole('dialog').getByRole('button').nth(1)).toHaveText('Shop');
  await expectAccessible(phone);
  await tap(page, 'Steps');
  await field(page, 'Note').fill('Locked <at night>\nNo ramp');
  await expectAccessible(phone);
  await tap(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();

  await phone.map.press(shop);
  await expect(button(page, /^Shop: Bakery/)).toBeVisible();
  await tapEach(page, [/^Steps/, 'Move']);
  await expect.poll(() => phone.map.drawn('track')).toHaveLength(1);
  const elsewhere = { lat: shop.lat + 0.001, lon: shop.lon };
  await phone.map.panTo({ center: [elsewhere.lon, elsewhere.lat] });
  await tap(page, 'Move here');
  await expect
    .poll(async () => distanceM((await storedMarkers(phone))[1], elsewhere))
    .toBeLessThan(1);

  await phone.run(
    ({ zoneCleanup }, { lat, lon }) => zoneCleanup.erase({ lat, lon, radiusM: 50 }),
    shop,
  );
  await expect(button(page, 'Resume')).toBeVisible();
  await expect(captureStatus(page)).toBeHidden();
  expect(await storedMarkers(phone)).toMatchObject([{ note: 'Locked <at night>\nNo ramp' }]);

  await tapEach(page, ['Menu', 'Settings', 'Sign out']);
  const question = page.getByRole('dialog', { name: 'Sign out?' });
  await expect(question).toContainText('It keeps its markers');
  await tap(question, 'Sign out');
  await phone.signIn();

  await tap(page, 'Stop');
  await expect(page.getByRole('dialog')).toContainText('erases its marker');
  const files = unzipSync((await receiveShared(page, 'Export markers')).bytes);
  expect(Buffer.from(Object.values(files)[1]).toString()).toContain('k="highway" v="steps"');
  await tapEach(page, ['Keep recording', 'Stop', 'Stop and erase']);
  await expect(mapScreen(phone).toast).toHaveText('Trace discarded: it had fewer than 2 points.');
});

test('a user’s own presets are ordered, synced and offered', async ({ phone, page, newPhone }) => {
  const addPreset = async (name, tags) => {
    await field(page, 'Name').fill(name);
    await field(page, 'OpenStreetMap tags').fill(tags);
    await tap(page, 'Save');
  };
  await phone.signIn();
  await tapEach(page, ['Settings', /^Your presets/, 'Add preset']);
  await addPreset('Bookcase', 'public_bookcase');
  await expect(shown(page, /as key=value/).first()).toBeVisible();
  await expectAccessible(phone);
  await addPreset('Bookcase', 'amenity = public_bookcase');
  await tap(page, 'Add preset');
  await radio(page, 'Tree').last().click();
  await addPreset('Oak', 'natural=tree\ngenus=Quercus');
  await tap(page, 'Move Oak up');
  await expect(button(page, 'Move Oak up')).toBeDisabled();
  await phone.run(({ sync }) => sync.syncNow());

  const other = await newPhone();
  await startWalking(other);
  await tap(other.page, 'Marker');
  await expect(other.page.getByRole('group', { name: 'What is here' })).toContainText(
    'OakBookcaseGate',
  );
  await expectAccessible(other);
  await other.screenshot('presets');
  await tap(other.page, 'Oak');
  const ownPreset = { icon: 'tree', tags: { natural: 'tree', genus: 'Quercus' } };
  await expect.poll(() => storedMarkers(other)).toMatchObject([{ ownPreset }]);
});
