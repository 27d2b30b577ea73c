import { TOWN_CENTER } from '../../dev/town/town.js';
import { destination, distanceM } from '../../src/rules/geo.js';
import { expect, test } from './support/fixtures.js';
import { button } from './support/traces.js';

const UP_THE_ROAD = destination(TOWN_CENTER, 0, 60);

const field = (page, name) => page.getByRole('textbox', { name });
const savedZones = (phone) => phone.run(({ preferences }) => preferences.state.getState().zones);

const drawnRadiusM = async (phone) => {
  const sources = await phone.map.sources();
  const [lon, lat] = sources['draft-centre'].features[0].geometry.coordinates;
  const [edgeLon, edgeLat] = sources.draft.features[0].geometry.coordinates[0][7];
  return Math.round(distanceM({ lat, lon }, { lat: edgeLat, lon: edgeLon }));
};

const expectDialog = async (phone, text) => {
  await expect(phone.page.getByRole('dialog')).toContainText(text);
  expect(await phone.accessibilityFaults()).toEqual([]);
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
  await button(page, 'Save').click();
  await expect(page.getByText('Use at most 40 characters.')).toBeVisible();
  await expect(page.getByText(/Enter a number from 50 to 2,?000.m/)).toBeVisible();
  expect(await phone.accessibilityFaults()).toEqual([]);

  await field(page, 'Name').fill('Home');
  await button(page, 'Save').click();
  await expect(page.getByTestId('toast')).toContainText('Correct the radius');
  await field(page, 'Radius').fill('500');
  await expect.poll(() => drawnRadiusM(phone)).toBe(500);
  await button(page, 'Back').click();
  await expectDialog(phone, 'Discard this zone?');
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await button(page, 'Zones').click();
  expect(distanceM((await savedZones(phone))[0], UP_THE_ROAD)).toBeLessThan(5);
  await phone.run(({ preferences }) => preferences.changeSettings({ units: 'imperial' }));
  await button(page, /Home 1,640.ft radius/).click();
  await field(page, 'Radius').fill('328');
  await page.getByRole('switch', { name: /Publishing circle/ }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('No publishing circle')).toBeVisible();
  expect(await phone.accessibilityFaults()).toEqual([]);

  await button(page, /^Home/).click();
  await field(page, 'Name').fill('Second thoughts');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(page, 'Delete Home').click();
  expect(await savedZones(phone)).toMatchObject([
    { name: 'Home', radiusM: 100, hasPublishingCircle: false },
  ]);
  await expectDialog(phone, 'Delete “Home”?');
  await button(page, 'Delete').click();
  await expect(page.getByText('No exclusion zones yet')).toBeVisible();
});

test('a zone at the current location offers to erase what it covers', async ({ phone, page }) => {
  const trace = await phone.seedTrace({ name: 'From home', uploadState: 'uploaded', remoteId: 7 });
  const storedCount = () =>
    phone.run(async ({ traces }, id) => (await traces.get(id)).storedPointCount, trace.id);

  await button(page, 'Zones').click();
  await button(page, 'Add zone at my location').click();
  await expect(page.getByText('Tap the map to move the zone')).toBeVisible();
  await button(page, 'Save').click();
  await expectDialog(phone, /1 uploaded trace crosses this zone.*From home/);
  await button(page, 'Keep').click();
  expect(await savedZones(phone)).toMatchObject([{ name: 'Zone 1', radiusM: 200 }]);
  expect(distanceM((await savedZones(phone))[0], TOWN_CENTER)).toBeLessThan(10);
  expect(await storedCount()).toBe(trace.storedPointCount);

  await button(page, /^Zone 1/).click();
  await field(page, 'Radius').fill('250');
  await button(page, 'Save').click();
  const [, count] = (await page.getByText(/It covers/).textContent()).match(/(\d+) points/);
  await button(page, 'Erase').click();
  await expect(button(page, /^Zone 1/)).toBeVisible();
  expect(await storedCount()).toBe(trace.storedPointCount - Number(count));
});

test('without location a zone is placed by hand, and damaged zones are not shown as none', async ({
  phone,
  page,
}) => {
  await phone.set({ permission: 'denied', promptAnswer: 'denied' });
  await button(page, 'Zones').click();
  await button(page, 'Add zone at my location').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('toast')).toHaveText('Tap the map to place the zone');
  await phone.map.panTo({ center: [UP_THE_ROAD.lon, UP_THE_ROAD.lat], zoom: 15 });
  await button(page, 'Move to the middle of the map').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Zone 1/)).toBeVisible();
  expect(distanceM((await savedZones(phone))[0], UP_THE_ROAD)).toBeLessThan(5);

  await phone.run(async ({ sync, auth, adapters }) => {
    await sync.syncNow();
    await adapters.keyValue.setItem(`treadline.preferences.${auth.state.getState().ownerId}`, '{');
  });
  await phone.kill();
  await button(page, 'Zones').click();
  await expect(page.getByText(/could not be read/)).toBeVisible();
  await button(page, 'Use the server’s copy').click();
  await expectDialog(phone, 'never synced will be missing');
  await button(page, 'Restore').click();
  await expect(button(page, /^Zone 1/)).toBeVisible();
});
