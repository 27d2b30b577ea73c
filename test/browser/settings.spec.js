import { button, field, goTo, radio, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const readServer = async (servers) => {
  const headers = { Authorization: `Bearer ${(await servers.signIn('alice')).accessToken}` };
  return (await fetch(`${servers.backendUrl}/sync`, { headers })).json();
};

const type = async (input, text) => {
  await input.fill(text);
  await input.blur();
};

test('acceptance check 10: Settings sync', async ({ newPhone, servers }) => {
  const [first, second] = [await newPhone(), await newPhone()];
  await second.signIn();
  await expect.poll(second.map.styleId).toBe('osmRaster');

  await first.signIn();
  await first.seedTrace({ lengthM: 100 });
  await tap(first.page, 'Map style');
  await radio(first.page, /OpenTopoMap/).click();
  await expect.poll(async () => (await readServer(servers)).settings.mapStyle).toBe('openTopo');

  await second.kill();
  await expect.poll(second.map.styleId).toBe('openTopo');
  expect(await second.run(({ traces }) => traces.list()), 'traces are not synced').toEqual([]);
});

test('every setting is kept within its limits, in the user’s units, and synced', async ({
  phone,
  page,
  servers,
}) => {
  await phone.signIn();
  await goTo(page, 'Settings');

  await type(field(page, 'Distance between points'), '101');
  await expect(page.getByText(/Enter a number from 1 to 100.m/)).toBeVisible();
  await expectAccessible(phone);
  await type(field(page, 'Distance between points'), '10,2');
  await radio(page, /Imperial/).click();
  await expect(shown(page, '33 ft')).toBeVisible();
  await expect(page.getByRole('textbox', { name: /Distance|Accuracy/ })).toHaveCount(0);
  for (const feet of ['95 ft', '92 ft']) {
    await tap(page, 'Accuracy filter: less');
    await expect(shown(page, feet)).toBeVisible();
  }
  await radio(page, 'Time').click();
  await type(field(page, 'Time between points'), '60');
  await expect(shown(page, /^(Map style|Show nearby traces)$/)).toHaveCount(0);
  await tap(page, /Default visibility/);
  await expect(radio(page, /Identifiable/)).toBeVisible();
  await expectAccessible(phone);
  await radio(page, /Identifiable/).click();

  await expect
    .poll(async () => (await readServer(servers)).settings)
    .toMatchObject({
      units: 'imperial',
      recordMode: 'time',
      distanceM: 10,
      intervalS: 60,
      maxAccuracyM: 28,
      defaultVisibility: 'identifiable',
    });

  const storedInterval = () =>
    phone.run(({ preferences }) => preferences.state.getState().settings.intervalS);
  await field(page, 'Time between points').fill('12');
  await phone.set({ isBackground: true });
  await expect.poll(storedInterval, 'a half-typed number, on leaving the app').toBe(12);
  await expect(shown(page, 'Notifications are off')).toBeHidden();
  await phone.set({ areAlertsRefused: true, isBackground: false });
  await expect(shown(page, 'Notifications are off')).toBeVisible();
  await field(page, 'Time between points').fill('15');
  // As on a phone, where going back leaves the field focused.
  await button(page, 'Back').dispatchEvent('click');
  await expect.poll(storedInterval, 'and on leaving the screen').toBe(15);

  await tap(page, 'Settings');
  await radio(page, 'Español').click();
  await tap(page, /Acerca de/);
  await expect(page.getByText(/No está afiliada a la Fundación OpenStreetMap/)).toBeVisible();
  await expectAccessible(phone);
});

test('offline, the app launches, keeps a change and says why it is not synced', async ({
  phone,
  page,
  servers,
}) => {
  await phone.signIn();
  await goTo(page, 'Settings');
  const status = page.getByTestId('sync-status');
  await expect(status).toContainText('Last synced');
  await phone.set({ isOffline: true });
  await radio(page, /Imperial/).click();
  await expect(status).toContainText('No connection');

  await phone.kill();
  await goTo(page, 'Settings');
  await expect(radio(page, /Imperial/)).toBeChecked();
  await expect(status).toContainText(/Not synced.*No connection.*1 change is waiting.*Last synced/);

  await phone.set({ isOffline: false });
  await tap(page, 'Sync now');
  await expect(status).toContainText('Settings and zones synced');
  expect((await readServer(servers)).settings.units).toBe('imperial');
});

test('signing out and deleting server data both keep what is on the phone', async ({
  phone,
  page,
  servers,
}) => {
  const dialog = page.getByRole('dialog');
  const serverZones = async () => (await readServer(servers)).zones;
  await phone.signIn();
  await phone.run(async ({ preferences, recorder }) => {
    await preferences.saveZone({ name: 'Home', lat: 1, lon: 1, radiusM: 200 });
    await recorder.record();
  });
  await phone.walk(50);

  await goTo(page, 'Settings');
  await tap(page, 'Sign out');
  await expect(dialog).toContainText('stops the trace that you are recording');
  await expectAccessible(phone);
  await tap(dialog, 'Sign out');

  await phone.signIn();
  expect(await serverZones()).toHaveLength(1);
  await goTo(page, 'Settings');
  await tap(page, 'Delete my server data');
  await expect(dialog).toContainText('signs you out on every device');
  await expectAccessible(phone);
  await tap(dialog, 'Delete');

  await phone.signIn();
  await goTo(page, 'Zones');
  await expect(page.getByText(/only on this phone/)).toBeVisible();
  await expectAccessible(phone);
  expect(await serverZones()).toEqual([]);
  expect(await phone.run(({ traces }) => traces.list())).toHaveLength(1);
  await tap(page, 'Sync them again');
  await expect.poll(serverZones).toHaveLength(1);
});
