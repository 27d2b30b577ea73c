import { button, field, radio, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { mapScreen } from './support/map-screen.js';
import { townPoints } from './support/town-trace.js';
import { onlyUpload, openDetail, storedTrace, tapInMenu, traceRows } from './support/traces.js';

test('acceptance check 7: Upload blocked', async ({ phone, page, servers }) => {
  const trace = await openDetail(phone, { visibility: 'private' });
  await expect(field(page, 'Description')).toBeInViewport({ ratio: 1 });
  await expect(shown(page, 'Description required')).toBeHidden();

  await tap(page, 'Upload');

  await expect(shown(page, 'Description required')).toBeInViewport();
  await expect(field(page, 'Description')).toBeFocused();
  expect((await storedTrace(phone, trace)).uploadState).toBe('local');
  expect(servers.osm.count('upload')).toBe(0);
  await expectAccessible(phone);

  await test.step('a refused tag or a retired visibility sends nothing, and asks', async () => {
    await field(page, 'Description').fill('Fell path');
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
  });

  await test.step('a rejected token leads to Sign-in, and the draft is kept', async () => {
    phone.allowConsole(/401/);
    servers.osm.revokeTokens('alice');
    await tap(page, 'Upload');
    await phone.signIn();
    await tap(page, 'Traces');
    await traceRows(page).click();
    await tap(page, 'Retry');
    expect(await onlyUpload(page, servers.osm)).toMatchObject({
      description: 'Fell path',
      tags: ['Lake District'],
      visibility: 'identifiable',
    });
  });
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

test('acceptance check 11: Delete', async ({ phone, page, servers: { osm, osmUrl } }) => {
  await openDetail(
    phone,
    { description: 'Towpath' },
    { seed: 2, name: 'Another walk', description: 'Lane' },
  );
  const dialog = page.getByRole('dialog');

  await test.step('an upload shows progress, then processing and published', async () => {
    const slowReply = osm.fault('upload', 'holdReply');
    await tap(page, 'Upload');
    await slowReply.held(1);
    await expect(
      page.getByRole('progressbar', { name: 'Waiting for OpenStreetMap' }),
    ).toBeVisible();
    await expectAccessible(phone);
    await tap(page, 'More actions');
    await expect(button(dialog, 'Delete')).toBeDisabled();
    await tap(dialog, 'Close');

    slowReply.release();
    const [{ id }] = osm.uploads;
    await expect(shown(page, `Uploaded as trace ${id}`)).toBeVisible();
    await onlyUpload(page, osm);
    await page.getByRole('link', { name: `Published as trace ${id}` }).click();
    expect((await phone.read()).events.at(-1)).toMatchObject({
      type: 'openUrl',
      value: `${osmUrl}/traces/mine`,
    });
    await expectAccessible(phone);
  });

  await tapInMenu(page, 'Delete');
  await expect(dialog).toContainText('online copy');
  await expect(dialog).toContainText('Uploaded copies must be removed on the OpenStreetMap site');
  await expectAccessible(phone);
  await tap(dialog, 'Delete');
  await expect(traceRows(page)).toHaveText([/Another walk/]);
  expect(osm.uploads[0].status).toBe('imported');

  await test.step('a trace that is deleted on the site says so, and is not sent again', async () => {
    await traceRows(page).click();
    await tap(page, 'Upload');
    await expect(shown(page, /^Uploaded as trace/)).toBeVisible();
    await osm.finishImports();
    const { id } = osm.uploads.at(-1);
    await expect(shown(page, `Published as trace ${id}`)).toBeVisible();
    osm.deleteTrace(id);
    await tap(page, 'Back');
    await traceRows(page).click();
    await expect(shown(page, `Trace ${id} is no longer on OpenStreetMap`)).toBeVisible();
    await expect(button(page, 'Upload')).toBeHidden();
  });
});

test('a trace that is kept on the phone, or that a zone hides whole, says so in one banner', async ({
  phone,
  page,
  servers,
}) => {
  const points = townPoints({ lengthM: 300 });
  await openDetail(phone, { points, description: 'Round the block' });
  await tap(page, 'More actions');
  await page.getByRole('switch', { name: /^Keep on phone/ }).click();
  await tap(page, 'Close');
  await expect(shown(page, /^You keep this trace on the phone/)).toBeInViewport();
  await tap(page, 'Allow upload');

  const zone = { name: 'Home', lat: points[0].lat, lon: points[0].lon, radiusM: 500 };
  await phone.run(({ preferences }, home) => preferences.saveZone(home), zone);
  await expect(shown(page, 'The whole trace is hidden')).toBeInViewport();

  await tap(page, 'Upload');
  await expect(shown(page, /^Nothing is left to publish.*“Home”/)).toBeInViewport();
  await expect(shown(page, 'The whole trace is hidden')).toBeHidden();
  expect(servers.osm.count('upload')).toBe(0);

  await tap(page, '1 more notice');
  await tap(page, 'Edit the zone');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(field(page, 'Name')).toHaveValue('Home');
});
