import { TOWN_CENTER } from '../../dev/town/town.js';
import { mapColors } from '../../src/config/theme.js';
import { addSurveys } from '../helpers/busy-town.js';
import { button, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const TOWN = [TOWN_CENTER.lon, TOWN_CENTER.lat];
const WHOLE_TOWN = { center: TOWN, zoom: 13 };
const OPEN_COUNTRY = { center: [TOWN[0] + 1, TOWN[1]], zoom: 14 };

test.use({ phoneOptions: { controls: { permission: 'always' } } });

/** The geometries that layers of one type draw in one colour. */
const drawnIn = async ({ map }, type, color) => {
  const [layers, sources] = [await map.layers(), await map.sources()];
  return layers
    .filter(({ paint }) => paint?.[`${type}-color`] === color)
    .flatMap(({ source }) => sources[source]?.features ?? [])
    .flatMap(({ geometry }) => geometry.coordinates);
};

const greyPointCount = (phone) =>
  expect.poll(async () => (await drawnIn(phone, 'circle', mapColors.publicPoint)).length);

const highlighted = (phone) =>
  expect.poll(async () => ({
    hasLine: (await drawnIn(phone, 'line', mapColors.highlight)).length > 0,
    hasDots: (await drawnIn(phone, 'circle', mapColors.highlight)).length > 0,
  }));

const openNearby = async (phone, view) => {
  await phone.signIn();
  await phone.map.settle();
  await phone.map.panTo(view);
  await tap(phone.page, 'Nearby');
  await expect(
    phone.page.getByRole('heading', { name: 'Nearby traces', exact: true }),
  ).toBeVisible();
};

test('acceptance check 9: Nearby traces', async ({ phone, page, servers }) => {
  const toggle = page.getByRole('switch', { name: 'Show nearby traces' });
  const zoomIn = page.getByText('Zoom in to load traces', { exact: true });
  await phone.signIn();
  await phone.map.settle();
  await phone.map.panTo({ center: TOWN, zoom: 8 });
  await toggle.click();
  await expect(zoomIn).toBeVisible();
  await expectAccessible(phone);
  await greyPointCount(phone).toBe(0);
  expect(servers.osm.count('trackpoints')).toBe(0);

  await phone.map.panTo({ center: TOWN, zoom: 15 });
  await greyPointCount(phone).toBeGreaterThan(5000);
  await expect(zoomIn).toBeHidden();
  for (const { query } of servers.osm.requests('trackpoints')) {
    expect(query.bbox, 'lies on the grid').toMatch(/^(-?\d+(\.\d\d?0*)?(,|$)){4}$/);
  }

  await phone.map.panTo(OPEN_COUNTRY);
  await expect(page.getByText('No public traces here')).toBeVisible();
  await greyPointCount(phone).toBe(0);

  await phone.set({ isOffline: true });
  await phone.map.panTo({ center: TOWN, zoom: 16 });
  await greyPointCount(phone).toBeGreaterThan(5000);

  await phone.kill();
  await expect(page.getByText('Showing traces loaded earlier')).toBeVisible();
  await expect(page.getByText('No connection')).toBeVisible();
  await greyPointCount(phone).toBeGreaterThan(5000);
  await phone.set({ isOffline: false });
  await tap(page, 'Retry');
  await expect(button(page, 'Retry')).toBeHidden();
  await toggle.click();
  await greyPointCount(phone).toBe(0);
});

test('a row highlights its trace and offers its page; anonymous points are never a line', async ({
  phone,
  page,
}) => {
  const row = (name) => page.getByRole('button', { name });
  await openNearby(phone, WHOLE_TOWN);
  await expect(page.getByText(/^All [\d,]+ points loaded$/)).toBeVisible();

  await phone.map.settle();
  await expect(row(/^Walking pace, 5\.\d km\/h/)).toBeAttached();
  const shops = row('Shops in the town centre');
  await expect(shops).toContainText('demo_mapper_3 · Apr 22, 2026');
  await expect(shops).toContainText(/1\.[89]\d km in this view/);
  await shops.click();
  await highlighted(phone).toEqual({ hasLine: true, hasDots: false });
  await expectAccessible(phone);

  await page.getByRole('link', { name: 'View on OpenStreetMap' }).click();
  const { value: url } = (await phone.read()).events.findLast(({ type }) => type === 'openUrl');
  expect(await (await fetch(url)).text()).toContain('Shops in the town centre');

  await expect(async () => {
    await page
      .getByRole('button', { name: /in this view/ })
      .last()
      .scrollIntoViewIfNeeded();
    await expect(row('Old points with no times')).toBeAttached({ timeout: 1000 });
  }).toPass();
  await row('Old points with no times').click();
  await highlighted(phone).toEqual({ hasLine: false, hasDots: true });
  await expect(page.getByRole('link', { name: 'View on OpenStreetMap' })).toBeHidden();
  await row('Old points with no times').click();
  await highlighted(phone).toEqual({ hasLine: false, hasDots: false });
});

test('a partial load says so, and Load more completes it', async ({ phone, page, servers }) => {
  addSurveys(servers.osm, { traceCount: 6, pointsEach: 1000 });
  await openNearby(phone, WHOLE_TOWN);
  await expect(page.getByText(/^Only the newest 1[34],\d{3} points$/)).toBeVisible();
  await expectAccessible(phone);
  expect(servers.osm.count('trackpoints')).toBe(3);

  await phone.set({ isOffline: true });
  await tap(page, 'Load more');
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(page.getByText('Some traces here are missing')).toBeVisible();
  await greyPointCount(phone).toBe(15_000);

  await phone.set({ isOffline: false });
  await tap(page, 'Retry');
  await expect(page.getByText(/^All [\d,]+ points loaded$/)).toBeVisible();
  await greyPointCount(phone).toBeGreaterThan(15_000);
  await expect(button(page, 'Load more')).toBeHidden();
});

test('too wide, loading, failed and empty each say what to do', async ({
  phone,
  page,
  servers,
}) => {
  await openNearby(phone, { center: TOWN, zoom: 8 });
  await expect(page.getByRole('heading', { name: 'Zoom in to load traces' })).toBeVisible();
  await expectAccessible(phone);

  const outage = servers.osm.fault('trackpoints', 'status', { status: 500 });
  await tap(page, 'Zoom in');
  await expect(page.getByText('OpenStreetMap is not answering.')).toBeVisible();
  await expectAccessible(phone);
  outage.release();

  const queue = servers.osm.fault('trackpoints', 'hold');
  await tap(page, 'Retry');
  await expect(page.getByText('Loading nearby traces…')).toBeVisible();
  await expectAccessible(phone);
  queue.release();
  await expect(page.getByText('Cycle lanes and one-way streets')).toBeVisible();

  await phone.map.panTo(OPEN_COUNTRY);
  await expect(page.getByRole('heading', { name: 'No public traces here' })).toBeVisible();
  await expectAccessible(phone);
  await tap(page, 'Centre on me');
  await expect(page.getByText('Cycle lanes and one-way streets')).toBeVisible();
});
