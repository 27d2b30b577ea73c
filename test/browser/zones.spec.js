import { TOWN_CENTER } from '../../dev/town/town.js';
import { destination, distanceM } from '../../src/rules/geo.js';
import { button, field, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const UP_THE_ROAD = destination(TOWN_CENTER, 0, 60);

const savedZones = (phone) => phone.run(({ preferences }) => preferences.state.getState().zones);

const drawnRadiusM = async (phone) => {
  const [[lon, lat]] = await phone.map.drawn('draft-centre');
  const [[ring]] = await phone.map.drawn('draft');
  const [edgeLon, edgeLat] = ring[7];
  return Math.round(distanceM({ lat, lon }, { lat: edgeLat, lon: edgeLon }));
};

const expectDialog = async (phone, text) => {
  await expect(phone.page.getByRole('dialog')).toContainText(text);
  await expectAccessible(phone);
};

test.use({ phoneOptions: { controls: { permission: 'always' } } });
test.beforeEach(({ phone }) => phone.signIn());

test('a zone is added by a long press, edited in the user’s units, and deleted', async ({
  phone,
  page,
}) => {
  await expect.poll(async () => (await phone.map.view())?.zoom).toBeGreaterThan(15);
  await phone.map.longPress(UP_THE_ROAD);
  await field(page, 'Name').fill('x'.repeat(41));
  await field(page, 'Radius').fill('49');
  await tap(page, 'Save');
  await expect(page.getByText('Use at most 40 characters.')).toBeVisible();
  await expect(page.getByText(/Enter a number from 50 to 2,?000.m/)).toBeVisible();
  await expectAccessible(phone);

  await field(page, 'Name').fill('Home');
  await tap(page, 'Save');
  await expect(page.getByTestId('toast')).toContainText('Correct the radius');
  await field(page, 'Radius').fill('500');
  await expect.poll(() => drawnRadiusM(phone)).toBe(500);
  await tap(page, 'Back');
  await expectDialog(phone, 'Discard this zone?');
  await tap(page, 'Keep editing');
  await tap(page, 'Save');

  await tap(page, 'Zones');
  expect(distanceM((await savedZones(phone))[0], UP_THE_ROAD)).toBeLessThan(5);
  await phone.run(({ preferences }) => preferences.changeSettings({ units: 'imperial' }));
  await tap(page, /Home 1,640.ft radius/);
  await tap(page, 'Radius: less');
  await page.getByRole('switch', { name: /Extra margin/ }).click();
  await tap(page, 'Save');
  await expect(page.getByText('No extra margin')).toBeVisible();
  await expectAccessible(phone);

  await tap(page, /^Home/);
  await field(page, 'Name').fill('Second thoughts');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await tap(page, 'Delete Home');
  expect(await savedZones(phone)).toMatchObject([
    { name: 'Home', radiusM: 490, hasPublishingCircle: false },
  ]);
  await expectDialog(phone, 'Delete “Home”?');
  await tap(page, 'Delete');
  await expect(page.getByText('No exclusion zones yet')).toBeVisible();
  await expectAccessible(phone);
});

test('a zone at the current location offers to erase what it covers', async ({ phone, page }) => {
  const trace = await phone.seedTrace({ name: 'From home', uploadState: 'uploaded', remoteId: 7 });
  const storedCount = () =>
    phone.run(async ({ traces }, id) => (await traces.get(id)).storedPointCount, trace.id);

  await tap(page, 'Zones');
  await tap(page, 'Add zone at my location');
  await expect(page.getByText('Tap the map to move the zone')).toBeVisible();
  await tap(page, 'Save');
  await expectDialog(phone, /1 uploaded trace crosses this zone.*From home/);
  await tap(page, 'Keep');
  expect(await savedZones(phone)).toMatchObject([{ name: 'Zone 1', radiusM: 200 }]);
  expect(distanceM((await savedZones(phone))[0], TOWN_CENTER)).toBeLessThan(10);
  expect(await storedCount()).toBe(trace.storedPointCount);

  await tap(page, /^Zone 1/);
  await field(page, 'Radius').fill('250');
  await tap(page, 'Save');
  const [, count] = (await page.getByText(/It covers/).textContent()).match(/(\d+) points/);
  await tap(page, 'Erase');
  await expect(button(page, /^Zone 1/)).toBeVisible();
  expect(await storedCount()).toBe(trace.storedPointCount - Number(count));
});

test('without location a zone is placed by hand, and damaged zones are not shown as none', async ({
  phone,
  page,
}) => {
  await phone.set({ permission: 'denied', promptAnswer: 'denied' });
  await tap(page, 'Zones');
  await tap(page, 'Add zone at my location');
  await tap(page, 'Save');
  await expect(page.getByTestId('toast')).toHaveText('Tap the map to place the zone');
  await phone.map.panTo({ center: [UP_THE_ROAD.lon, UP_THE_ROAD.lat], zoom: 15 });
  await tap(page, 'Move to the middle of the map');
  await tap(page, 'Save');
  await expect(button(page, /^Zone 1/)).toBeVisible();
  expect(distanceM((await savedZones(phone))[0], UP_THE_ROAD)).toBeLessThan(5);

  await phone.run(async ({ sync, auth, adapters }) => {
    await sync.syncNow();
    await adapters.keyValue.setItem(`treadline.preferences.${auth.state.getState().ownerId}`, '{');
  });
  await phone.kill();
  await tap(page, 'Zones');
  await expect(page.getByText(/could not be read/)).toBeVisible();
  await expectAccessible(phone);
  await tap(page, 'Use the server’s copy');
  await expectDialog(phone, 'never synced will be missing');
  await tap(page, 'Restore');
  await expect(button(page, /^Zone 1/)).toBeVisible();
});
