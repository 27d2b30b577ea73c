import { TOWN_CENTER } from '../../dev/town/town.js';
import { distanceM } from '../../src/rules/geo.js';
import { field, goTo, radio, tap } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { mapScreen } from './support/map-screen.js';

const expectFigure = (phone, name, label) =>
  expect(mapScreen(phone).figure(name)).toHaveAccessibleName(label);

const inSettings = async ({ page }, change) => {
  await goTo(page, 'Settings');
  await change();
  await tap(page, 'Back');
};

const typeSetting = async (phone, { label, name, value }) => {
  const { page, run } = phone;
  await inSettings(phone, () => field(page, label).fill(String(value)));
  await expect
    .poll(() => run(({ preferences }) => preferences.state.getState().settings))
    .toMatchObject({ [name]: value });
};

/** The active trace's rows in SQLite. */
const storedPoints = (phone) =>
  phone.run(async ({ recorder, traces }) => {
    const pages = await Array.fromAsync(traces.readPages(recorder.state.getState().trace));
    return pages.flat();
  });

const segmentsOf = (points) => [...new Set(points.map(({ segment }) => segment))];

test.beforeEach(({ phone }) => phone.signIn());

test('acceptance check 2: Distance mode', async ({ phone }) => {
  await typeSetting(phone, { label: 'Distance between points', name: 'distanceM', value: 10 });
  await mapScreen(phone).recordFirstTrace();
  await phone.walk(100);

  await expectFigure(phone, 'points', 'Points: 10');
  await expectFigure(phone, 'distance', 'Distance: 0.10 km');
  const points = await storedPoints(phone);
  const stepsM = points.slice(1).map((point, index) => distanceM(points[index], point));
  expect(Math.min(...stepsM)).toBeGreaterThanOrEqual(10);
});

test('acceptance check 3: Imperial units', async ({ phone, page }) => {
  await mapScreen(phone).recordFirstTrace();
  await phone.walk(490);
  await expectFigure(phone, 'distance', /^Distance: 0\.4[89] km$/);
  const storedBefore = await storedPoints(phone);

  await inSettings(phone, () => radio(page, 'Imperial').click());

  const elevationFt = Math.round((await phone.read()).place.ele * 3.28084);
  await expectFigure(phone, 'distance', 'Distance: 0.30 mi');
  await expectFigure(phone, 'speed', 'Speed: 3.1 mph');
  await expectFigure(phone, 'accuracy', 'Accuracy: 16 ft');
  await expectFigure(phone, 'elevation', `Elevation: ${elevationFt} ft`);
  expect(await storedPoints(phone)).toEqual(storedBefore);
});

test('acceptance check 4: Exclusion zone', async ({ phone, page }) => {
  const { status, recordFirstTrace } = mapScreen(phone);
  await goTo(page, 'Zones');
  await tap(page, 'Add zone at my location');
  await expect(page.getByText('Tap the map to move the zone')).toBeVisible();
  await field(page, 'Radius').fill('200');
  await tap(page, 'Save');
  await expect(page.getByText('200 m radius')).toBeVisible();
  await tap(page, 'Back');

  await recordFirstTrace();
  await phone.walk(150);
  await expect(status).toContainText('Paused: exclusion zone');
  expect(await phone.map.drawn('zones')).toHaveLength(1);
  expect(await storedPoints(phone)).toEqual([]);

  await phone.walk(250);
  await expect(status).toContainText('Recording');
  const [firstSegment, ...others] = segmentsOf(await storedPoints(phone));
  expect(others).toEqual([]);

  // Only a second exit can show that leaving a zone starts a segment.
  await phone.loseSignal(30);
  await phone.moveTo(TOWN_CENTER);
  await phone.walk(400);
  const points = await storedPoints(phone);
  expect(segmentsOf(points)).toEqual([firstSegment, firstSegment + 1]);
  expect(Math.min(...points.map((point) => distanceM(point, TOWN_CENTER)))).toBeGreaterThan(200);
});

test('acceptance check 5: Background recording', async ({ phone }) => {
  await mapScreen(phone).recordFirstTrace();
  await phone.walk(28);
  await phone.set({ isBackground: true });
  const leftAtMs = (await phone.read()).nowMs;

  await phone.walk(420);
  const { nowMs, notification } = await phone.read();
  expect(nowMs - leftAtMs).toBeGreaterThanOrEqual(5 * 60_000);
  expect(notification.title).toBe('Treadline is using your location');
  await phone.set({ isBackground: false });

  const points = await storedPoints(phone);
  const waitsMs = points.slice(1).map(({ timeMs }, index) => timeMs - points[index].timeMs);
  expect(Math.max(...waitsMs, nowMs - points.at(-1).timeMs)).toBeLessThan(10_000);
  expect(segmentsOf(points)).toHaveLength(1);
  await expectFigure(phone, 'points', `Points: ${points.length}`);
  await expectFigure(phone, 'distance', /^Distance: 0\.4[45] km$/);
});

test('acceptance check 6: Accuracy filter', async ({ phone, page }) => {
  await typeSetting(phone, { label: 'Accuracy filter', name: 'maxAccuracyM', value: 10 });
  await mapScreen(phone).recordFirstTrace();

  // The default filter would drop 40 m as well, but not 15 m.
  for (const accuracyM of [40, 15]) {
    await phone.set({ accuracyM });
    await phone.walk(30);
    await expect(page.getByText(`${accuracyM} m now; points need 10 m or better.`)).toBeVisible();
    expect(await storedPoints(phone)).toEqual([]);
  }

  await phone.set({ accuracyM: 10 });
  await phone.walk(28);
  await expectFigure(phone, 'points', 'Points: 6');
});

test('a killed app reopens its trace as paused, with every point', async ({ phone, page }) => {
  const { status, recordFirstTrace } = mapScreen(phone);
  await recordFirstTrace();
  await phone.walk(100);
  const beforeKill = await storedPoints(phone);

  await phone.kill();
  await expect(page.getByText('Recording was interrupted')).toBeVisible();
  await expect(status).toContainText('Paused');
  expect(await storedPoints(phone)).toEqual(beforeKill);

  await tap(page, 'Resume');
  await expect(status).toContainText('Recording');
  await phone.walk(100);
  const points = await storedPoints(phone);
  expect(points.slice(0, beforeKill.length)).toEqual(beforeKill);
  expect(segmentsOf(points)).toEqual([0, 1]);
});

test('with "while using" access, only the foreground is recorded', async ({ phone, page }) => {
  await phone.set({ promptAnswer: 'whileUsing' });
  await mapScreen(phone).recordFirstTrace();
  await expect(page.getByText('Background recording will stop')).toBeVisible();
  await phone.walk(50);
  const inForeground = await storedPoints(phone);
  expect((await phone.read()).isKeptAwake).toBe(true);

  await phone.set({ isBackground: true });
  await phone.walk(400);
  expect((await phone.read()).notification).toBeNull();
  expect(await storedPoints(phone)).toEqual(inForeground);

  await phone.set({ isBackground: false });
  await expect.poll(() => phone.read()).not.toMatchObject({ notification: null });
  await phone.walk(50);
  expect(segmentsOf(await storedPoints(phone))).toEqual([0, 1]);
});
