import { button, field, radio, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { mapScreen } from './support/map-screen.js';
import { townPoints } from './support/town-trace.js';
import { onlyUpload, openDetail, storedTrace, traceRows } from './support/traces.js';

test('acceptance check 7: Upload blocked', async ({ phone, page, servers }) => {
  const trace = await openDetail(phone);
  await expect(shown(page, 'Description required')).toBeHidden();

  await tap(page, 'Upload');

  await expect(shown(page, 'Description required')).toBeInViewport();
  await expect(field(page, 'Description')).toBeFocused();
  expect((await storedTrace(phone, trace)).uploadState).toBe('local');
  expect(servers.osm.count('upload')).toBe(0);
  await expectAccessible(phone);
});

test('acceptance check 8: Offline upload', async ({ phone, page, servers }) => {
  await phone.signIn();
  await mapScreen(phone).recordFirstTrace();
  await phone.walk(200);
  await tap(page, 'Stop');
  await tap(page, 'Stop and save');
  await expect.poll(() => phone.map.drawn('track')).not.toEqual([]);
  await field(page, 'Description').fill('High Street');

  await phone.set({ isOffline: true });
  await tap(page, 'Upload');
  await expect(shown(page, 'Failed')).toBeVisible();
  await expect(shown(page, 'No connection')).toBeInViewport();
  await expectAccessible(phone);

  await phone.set({ isOffline: false });
  await button(page, 'Retry').dblclick();
  const upload = await onlyUpload(page, servers.osm);

  const { trace, points } = await phone.run(async ({ traces }) => {
    const [newest] = await traces.list();
    return { trace: newest, points: (await traces.readPages(newest).next()).value };
  });
  const essentials = ({ lat, lon, timeMs }) => ({ lat, lon, timeMs });
  expect(trace).toMatchObject({ uploadState: 'uploaded', remoteId: upload.id });
  expect(points.length).toBeGreaterThan(20);
  expect(upload.points.map(essentials)).toEqual(points.map(essentials));
  expect(await upload.text()).toMatch(/<gpx [^>]*version="1\.1"/);
  expect(await upload.text()).toContain('xmlns="http://www.topografix.com/GPX/1/1"');
});

test('a refused tag or a retired visibility sends nothing, and asks', async ({
  phone,
  page,
  servers,
}) => {
  await openDetail(phone, { description: 'Fell path', visibility: 'private' });
  await field(page, 'Tags').fill('St. Ives');
  await expect(shown(page, 'OpenStreetMap does not allow “.” in a tag.')).toBeVisible();
  await tap(page, 'Upload');
  await expect(field(page, 'Tags')).toBeFocused();

  await field(page, 'Tags').fill('Lake District');
  await tap(page, 'Upload');
  await expect(page.getByRole('dialog')).toContainText('Choose Trackable or Identifiable');
  await expect(radio(page, /^Private/)).toBeChecked();
  await expectAccessible(phone);
  await radio(page, /^Identifiable/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(servers.osm.count('upload')).toBe(0);

  await tap(page, 'Upload');
  const { tags, visibility } = await onlyUpload(page, servers.osm);
  expect([tags, visibility]).toEqual([['Lake District'], 'identifiable']);
});

test('an upload shows progress, then processing, published and gone', async ({
  phone,
  page,
  servers,
}) => {
  const { osm } = servers;
  await openDetail(phone, { description: 'Towpath' });
  const slowReply = osm.fault('upload', 'holdReply');
  await tap(page, 'Upload');
  await slowReply.held(1);
  await expect(page.getByRole('progressbar', { name: 'Waiting for OpenStreetMap' })).toBeVisible();
  await expect(button(page, 'Delete')).toBeDisabled();
  await expectAccessible(phone);

  slowReply.release();
  const [{ id }] = osm.uploads;
  await expect(shown(page, `Uploaded as trace ${id}`)).toBeVisible();

  await osm.finishImports();
  await page.getByRole('link', { name: `Published as trace ${id}` }).click();
  expect((await phone.read()).events.at(-1)).toMatchObject({
    type: 'openUrl',
    value: `${servers.osmUrl}/traces/mine`,
  });
  await expectAccessible(phone);

  osm.deleteTrace(id);
  await tap(page, 'Back');
  await traceRows(page).click();
  await expect(shown(page, `Trace ${id} is no longer on OpenStreetMap`)).toBeVisible();
  await expect(button(page, 'Upload')).toBeHidden();
});

test('a trace that a zone hides whole says so, and names the zone', async ({
  phone,
  page,
  servers,
}) => {
  const points = townPoints({ lengthM: 300 });
  await openDetail(phone, { points, description: 'Round the block' });
  const zone = { name: 'Home', lat: points[0].lat, lon: points[0].lon, radiusM: 500 };
  await phone.run(({ preferences }, home) => preferences.saveZone(home), zone);
  await expect(shown(page, 'The whole trace is hidden')).toBeVisible();

  await tap(page, 'Upload');
  await expect(shown(page, /^Nothing is left to publish.*“Home”/)).toBeInViewport();
  expect(servers.osm.count('upload')).toBe(0);

  await tap(page, 'Edit the zone');
  await expect(field(page, 'Name')).toHaveValue('Home');
});

test('a rejected token leads to Sign-in, and the draft is kept', async ({
  phone,
  page,
  servers,
}) => {
  phone.allowConsole(/401/);
  await openDetail(phone);
  await field(page, 'Description').fill('Typed before the token ran out');
  servers.osm.revokeTokens('alice');
  await tap(page, 'Upload');

  await phone.signIn();
  await tap(page, 'Traces');
  await traceRows(page).click();
  await tap(page, 'Retry');
  expect((await onlyUpload(page, servers.osm)).description).toBe('Typed before the token ran out');
});
