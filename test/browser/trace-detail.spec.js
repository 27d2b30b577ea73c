import { distanceM } from '../../src/rules/geo.js';
import { seededPoints } from '../helpers/seeded-points.js';
import { button, field, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { townPoints } from './support/town-trace.js';
import {
  chart,
  onlyUpload,
  openDetail,
  sharedGpx,
  storedTrace,
  tapInMenu,
  timesOf,
  traceRows,
} from './support/traces.js';

const figure = (page, text) => page.getByRole('group', { name: text, exact: true });

const metresFrom =
  (place) =>
  ([lon, lat]) =>
    distanceM(place, { lat, lon });

test('on a small phone the form is in sight, the map opens full screen, and edits outlive a kill', async ({
  newPhone,
}) => {
  const phone = await newPhone({ viewport: { width: 320, height: 568 } });
  const { page } = phone;
  const points = townPoints({});
  const earlier = { seed: 0, name: 'Earlier', description: 'Park paths', tags: ['Lake District'] };
  await openDetail(phone, { points, name: 'Llanfair'.repeat(9) }, earlier);
  const buttons = ['Share', 'More actions', 'Hide the ends', 'Park paths', /^Visibility/, 'Upload'];
  for (const control of [
    field(page, 'Description'),
    ...buttons.map((name) => button(page, name)),
  ]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }

  await tap(page, 'Full-screen map');
  const map = page.getByLabel('Map of the trace').filter({ visible: true });
  await expect(chart(page)).toBeInViewport({ ratio: 1 });
  await expect(map).toBeInViewport({ ratio: 1 });
  expect((await map.boundingBox()).height).toBeGreaterThan(568 * 0.7);
  const { x, y, width, height } = await chart(page).boundingBox();
  const dotFromM = async (place) =>
    (await phone.map.drawn('chart-dot')).map(metresFrom(place))[0] ?? Infinity;

  await page.mouse.click(x + width / 2, y + height - 20);
  await expect(chart(page)).toHaveAttribute('aria-valuetext', /^\d+ m at 0\.7\d km$/);
  await page.mouse.down();
  await page.mouse.move(1, y + height - 20, { steps: 5 });
  await expect.poll(() => dotFromM(points[0])).toBeLessThan(1);
  await page.mouse.move(x + width, y + height - 20, { steps: 5 });
  await page.mouse.up();
  await expect.poll(() => dotFromM(points.at(-1))).toBeLessThan(1);
  await expectAccessible(phone);
  await tap(page, 'Back');

  await tapInMenu(page, 'Rename');
  await field(page, 'Name').fill(' ');
  await tap(page, 'Save');
  await expect(shown(page, 'Enter a name.')).toBeVisible();
  await expectAccessible(phone);
  await field(page, 'Name').fill('Mill <Lane> & weir');
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Mill <Lane> & weir' })).toBeVisible();
  // A dialog holds the focus until it has faded out.
  await expect(field(page, 'Name')).toBeHidden();

  await field(page, 'Description').fill('Not to be lost');
  await expect(button(page, 'Park paths')).toBeHidden();
  await field(page, 'Description').clear();
  await tap(page, 'Park paths');
  await field(page, 'Tags').pressSequentially(' a, ,b,a ');
  await expect(field(page, 'Tags')).toHaveValue(' a, ,b,a ');
  await tap(page, 'Lake District');
  await phone.run(({ traces }) => traces.list());

  await phone.kill();
  await tap(page, 'Traces');
  await traceRows(page).filter({ hasText: 'Mill <Lane> & weir' }).click();
  await expect(field(page, 'Description')).toHaveValue('Park paths');
  await expect(field(page, 'Tags')).toHaveValue('a, b, Lake District');
});

test('a long trace keeps its peak and its detail, and one with no elevation its statistics', async ({
  phone,
  page,
}) => {
  const points = [...seededPoints(20_000)];
  const detour = Object.assign(points[12_345], { ele: 2500, lat: points[12_345].lat + 0.0001 });
  const flat = townPoints({}).map((point) => ({ ...point, ele: null }));
  await openDetail(phone, { points }, { name: 'No heights', points: flat });
  const trackPositions = async () => (await phone.map.drawn('track')).flat(2);
  await expect(chart(page)).toHaveAccessibleName(/highest 2,500 m/);
  await expect.poll(() => trackPositions()).not.toEqual([]);
  expect((await trackPositions()).length).toBeLessThan(points.length / 4);
  const overview = await phone.map.view();

  await phone.map.panTo({ center: [detour.lon, detour.lat], zoom: 19 });
  await expect
    .poll(async () => Math.min(...(await trackPositions()).map(metresFrom(detour))))
    .toBeLessThan(0.2);

  await tap(page, 'Show the whole trace');
  await expect.poll(async () => (await phone.map.view()).zoom).toBeCloseTo(overview.zoom, 1);

  await tap(page, 'Back');
  await traceRows(page).filter({ hasText: 'No heights' }).click();
  await expect(shown(page, 'This trace has no elevation data.')).toBeVisible();
  await expect(figure(page, /^Distance: 1\.5\d km$/)).toBeVisible();
  await expect(figure(page, 'Top speed: 5.0 km/h')).toBeVisible();
  await phone.run(({ preferences }) => preferences.changeSettings({ units: 'imperial' }));
  await expect(figure(page, 'Top speed: 3.1 mph')).toBeVisible();
});

test('a trim shows as it is made, cuts what is sent, and can be undone', async ({
  phone,
  page,
  servers,
}) => {
  const points = townPoints({});
  const trace = await openDetail(phone, { points, description: 'Towpath' });
  const wholeCount = figure(page, `Points: ${points.length}`);

  await tapInMenu(page, 'Trim');
  await page.getByRole('slider', { name: 'Start' }).click({ position: { x: 80, y: 22 } });
  await button(page, 'End: a little earlier').dblclick();
  await expect.poll(() => phone.map.drawn('trimmed')).not.toEqual([]);
  await expect(wholeCount).toBeHidden();
  expect((await storedTrace(phone, trace)).trim).toBeNull();
  await expectAccessible(phone);
  await tap(page, 'Back');
  await expect(page.getByRole('dialog')).toContainText('This trim is not saved');
  await expectAccessible(phone);
  await tap(page, 'Keep editing');
  await tap(page, 'Save');

  await expect(shown(page, /points are trimmed off/)).toBeVisible();
  const { fromSeq } = (await storedTrace(phone, trace)).trim;
  const kept = points.slice(fromSeq, -2);
  expect(fromSeq).toBeGreaterThan(points.length / 10);
  await expect(figure(page, `Points: ${kept.length}`)).toBeVisible();
  expect((await sharedGpx(page)).match(/<trkpt/g)).toHaveLength(kept.length);
  await tap(page, 'Upload');
  expect(timesOf((await onlyUpload(page, servers.osm)).points)).toEqual(timesOf(kept));

  await tap(page, /^Trim .* trimmed off/);
  await tap(page, 'Reset');
  await tap(page, 'Save');
  await expect(button(page, 'Share')).toBeVisible();
  await expect(wholeCount).toBeVisible();
});

test('markers are edited from the map or the list, and go into a shared file', async ({
  phone,
  page,
}) => {
  const points = townPoints({});
  const gate = { ...points[30], preset: 'gate', note: '' };
  const bench = { ...points[100], preset: 'bench', note: '' };
  await openDetail(phone, { points, markers: [gate, bench] });
  await expect.poll(() => phone.map.drawn('markers')).toHaveLength(2);
  await phone.map.settle();

  await phone.map.press(gate);
  await field(page, 'Note').fill('Locked');
  await tap(page, 'Done');
  await expect(page.getByRole('button', { name: /^Gate.*Locked/ })).toBeVisible();

  await page.getByRole('button', { name: /^Bench/ }).click();
  await tap(page.getByRole('dialog'), 'Delete');
  await tap(page, 'Delete marker');
  await expect.poll(() => phone.map.drawn('markers')).toHaveLength(1);
  await expectAccessible(phone);

  const gpx = await sharedGpx(page);
  expect(gpx.match(/<wpt/g)).toHaveLength(1);
  expect(gpx).toContain('Locked');
});
