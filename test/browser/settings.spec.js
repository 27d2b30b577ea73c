import { expect, test } from './support/fixtures.js';
import { button } from './support/traces.js';

const radio = (page, name) => page.getByRole('radio', { name });

const readServer = async (servers) => {
  const headers = { Authorization: `Bearer ${(await servers.signIn('alice')).accessToken}` };
  return (await fetch(`${servers.backendUrl}/sync`, { headers })).json();
};

const type = async (field, text) => {
  await field.fill(text);
  await field.blur();
};

test('acceptance check 10: Settings sync', async ({ newPhone, servers }) => {
  const [first, second] = [await newPhone(), await newPhone()];
  await second.signIn();
  await expect.poll(second.map.styleId).toBe('osmRaster');

  await first.signIn();
  await button(first.page, 'Map style').click();
  await radio(first.page, /OpenTopoMap/).click();
  await expect.poll(async () => (await readServer(servers)).settings.mapStyle).toBe('openTopo');

  await second.kill();
  await expect.poll(second.map.styleId).toBe('openTopo');
});

test('every setting is kept within its limits, in the user’s units, and synced', async ({
  phone,
  page,
  servers,
}) => {
  await phone.signIn();
  await button(page, 'Settings').click();
  const field = (name) => page.getByRole('textbox', { name });

  await type(field('Distance between points'), '101');
  await expect(page.getByText(/Enter a number from 1 to 100.m/)).toBeVisible();
  expect(await phone.accessibilityFaults()).toEqual([]);
  await type(field('Distance between points'), '10,2');
  await radio(page, /Imperial/).click();
  await expect(field('Distance between points')).toHaveValue('33');
  await type(field('Accuracy filter'), '66');
  await radio(page, 'Time').click();
  await type(field('Time between points'), '60');
  await page.getByRole('switch', { name: /Public points/ }).click();
  await button(page, /Default visibility/).click();
  await expect(radio(page, /Identifiable/)).toBeVisible();
  expect(await phone.accessibilityFaults()).toEqual([]);
  await radio(page, /Identifiable/).click();

  await expect
    .poll(async () => (await readServer(servers)).settings)
    .toMatchObject({
      units: 'imperial',
      recordMode: 'time',
      distanceM: 10,
      intervalS: 60,
      maxAccuracyM: 20,
      showNearby: true,
      defaultVisibility: 'identifiable',
    });

  await radio(page, 'Español').click();
  await button(page, /Acerca de/).click();
  await expect(page.getByText(/No está afiliada a la Fundación OpenStreetMap/)).toBeVisible();
  expect(await phone.accessibilityFaults()).toEqual([]);
});

test('offline, the app launches, keeps a change and says why it is not synced', async ({
  phone,
  page,
  servers,
}) => {
  await phone.signIn();
  await button(page, 'Settings').click();
  const status = page.getByTestId('sync-status');
  await expect(status).toContainText('Last synced');
  await phone.set({ isOffline: true });
  await radio(page, /Imperial/).click();
  await expect(status).toContainText('No connection');

  await phone.kill();
  await button(page, 'Settings').click();
  await expect(radio(page, /Imperial/)).toBeChecked();
  await expect(status).toContainText(/Not synced.*No connection.*1 change is waiting.*Last synced/);

  await phone.set({ isOffline: false });
  await button(page, 'Sync now').click();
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

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(dialog).toContainText('stops the trace that you are recording');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await button(dialog, 'Sign out').click();

  await phone.signIn();
  expect(await serverZones()).toHaveLength(1);
  await button(page, 'Settings').click();
  await button(page, 'Delete my server data').click();
  await expect(dialog).toContainText('signs you out on every device');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await button(dialog, 'Delete').click();

  await phone.signIn();
  await button(page, 'Zones').click();
  await expect(page.getByText(/only on this phone/)).toBeVisible();
  expect(await serverZones()).toEqual([]);
  expect(await phone.run(({ traces }) => traces.list())).toHaveLength(1);
  await button(page, 'Sync them again').click();
  await expect.poll(serverZones).toHaveLength(1);
});
