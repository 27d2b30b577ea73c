import { TOWN_CENTER } from '../../dev/town/town.js';
import { createBackendClient } from '../helpers/backend-client.js';
import { button, field, goTo, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { townPoints } from './support/town-trace.js';
import { traceRows } from './support/traces.js';

const zoneAt = ({ lat, lon }, fields) => ({
  id: crypto.randomUUID(),
  name: 'Home',
  lat,
  lon,
  radiusM: 100,
  hasPublishingCircle: false,
  ...fields,
});

const otherDevice = async (servers) =>
  createBackendClient(servers.backendUrl, await servers.signIn('alice'));

const sync = (phone) => phone.run((services) => services.sync.syncInBackground());

const expectOnScreen = async (phone, text, screenshotName) => {
  await expect(shown(phone.page, text).first()).toBeVisible();
  await phone.screenshot(screenshotName);
};

test.use({ phoneOptions: { controls: { permission: 'always' } } });

test('a zone from another device: what it covers, a stale editor, and an upload that it stops', async ({
  phone,
  page,
  servers,
}) => {
  const other = await otherDevice(servers);
  const points = townPoints({ lengthM: 2500 });
  const home = zoneAt(points[0]);
  await phone.signIn();
  const { id } = await phone.seedTrace({ points, name: 'Monday', description: 'Lane' });
  await phone.run(({ uploader }, traceId) => uploader.upload(traceId), id);
  await other.putSync({ zones: [home] });
  await sync(phone);

  await goTo(page, 'Zones');
  await tap(page, /^Home/);
  await expectOnScreen(phone, /inside the zone: \d+ points/, 'zone-contents');
  await expectAccessible(phone);
  for (const answer of ['Keep', 'Erase']) {
    await tap(page, 'Erase');
    await tap(page.getByRole('dialog'), answer);
  }
  await expect(button(page, 'Erase')).toHaveCount(0);
  await expect(shown(page, '1 uploaded trace crosses this zone')).toBeVisible();

  // The zone grows under the open editor, and then the session ends.
  await field(page, 'Name').fill('Flat');
  await other.putSync({ zones: [{ ...home, radiusM: 250 }] });
  await sync(phone);
  await phone.run(({ backend }) => backend.request('POST', '/auth/signout'));
  await sync(phone);
  await expect(shown(page, 'Your session has ended')).toBeVisible();
  await phone.kill();
  await phone.signIn();
  await expect(field(page, 'Name')).toHaveValue('Flat');
  await tap(page, 'Save');
  await tap(page.getByRole('dialog'), 'Keep');
  await sync(phone);
  expect((await other.get('/sync')).body.zones).toMatchObject([{ name: 'Flat', radiusM: 250 }]);

  await phone.seedTrace({ points, name: 'Tuesday', description: 'Lane' });
  await tap(page, 'Traces');
  await traceRows(page).filter({ hasText: 'Tuesday' }).click();
  await other.putSync({ deletedZones: [home] });
  await tap(page, 'Upload');
  await expectOnScreen(
    phone,
    /changed “Flat”, so \d+ more points would be public/,
    'zone-hides-less',
  );
  expect(servers.osm.uploads).toHaveLength(1);
});

test('a new phone says what it does not know: its zones, the limit, a deletion', async ({
  phone,
  page,
  servers,
}) => {
  const other = await otherDevice(servers);
  const farZones = Array.from({ length: 199 }, () => zoneAt({ lat: 1, lon: 1 }));
  await other.putSync({ zones: [zoneAt(TOWN_CENTER, { radiusM: 50 }), ...farZones] });
  await page.route('**/sync', (route) => route.abort());
  await phone.signIn();
  await phone.run(({ recorder }) => recorder.record());
  await phone.walk(150);
  await expectOnScreen(phone, 'Your zones have not arrived', 'zones-due-map');
  await goTo(page, 'Zones');
  await expectOnScreen(phone, 'Your zones have not arrived', 'zones-due-list');
  await expect(shown(page, 'No exclusion zones yet')).toBeHidden();

  await phone.run(
    ({ preferences }, zone) => preferences.saveZone(zone),
    zoneAt({ lat: 2, lon: 2 }),
  );
  await sync(phone);
  await page.unroute('**/sync');
  await tap(page, 'Sync now');
  await expect(shown(page, /at most 200. Delete 1 zone to sync them/)).toBeVisible();
  await tap(page, '1 more notice');
  await expectOnScreen(phone, /Your zones have arrived.*erased: \d+ points/, 'zones-arrived');
  await tap(page, 'Close');

  await tap(page, 'Back');
  await goTo(page, 'Settings');
  await expect(page.getByTestId('sync-status')).toContainText('Partly synced');
  await page.route('**/account', async (route) => {
    await route.fetch();
    await phone.set({ isOffline: true });
    await route.abort();
  });
  await tap(page, 'Delete my server data');
  await tap(page.getByRole('dialog'), 'Delete');
  await expectOnScreen(phone, /not known whether your server data was deleted/, 'erasure-unknown');
  await phone.set({ isOffline: false });
  await phone.kill();
  await expectOnScreen(phone, 'Your data was deleted from the server.', 'erasure-done');
});
