import { gzipSync } from 'node:zlib';
import { distanceM } from '../../src/rules/geo.js';
import { gpxOf, readGpx, zipOf } from '../helpers/gpx-files.js';
import { fixAt, ORIGIN, walk } from '../helpers/journey.js';
import { seededPoints } from '../helpers/seeded-points.js';
import { tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { receiveShared } from './support/traces.js';

const HOME = { name: 'Home', ...ORIGIN, radiusM: 100 };
const WALK_FROM_HOME = walk(0, 200, { segment: 0 });
const MARKERS = [
  fixAt(0, 0, { note: 'Front door' }),
  fixAt(150, 900, { preset: 'gate', note: 'Locked' }),
];

const addHome = (phone) =>
  phone.run(async ({ preferences, sync }, zone) => {
    await preferences.saveZone(zone);
    await sync.syncNow();
  }, HOME);

const pick = async (page, buttonName, name, content) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, buttonName)]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
};

/** Runs in the page. Holds a long job from when it shows progress until `window.resumeJob()`. */
const holdJobOnceBegun = ({ adapters: { clock } }) => {
  const { nextTurn } = clock;
  const resumed = new Promise((resolve) => (window.resumeJob = resolve));
  const hasBegun = () => document.querySelector('[aria-valuenow]:not([aria-valuenow="0"])');
  clock.nextTurn = () => nextTurn().then(() => hasBegun() && resumed);
};

test('an import says what it added, left out or refused', async ({ phone, page }) => {
  await phone.signIn();
  await addHome(phone);
  await tap(page, 'Traces');
  const dialog = page.getByRole('dialog');
  const text = gpxOf(WALK_FROM_HOME, { name: 'Ridge path' }).replace(/<time>.*?<\/time>/, '');

  await pick(page, 'Import GPX', 'ridge.gpx', text.slice(0, 200));
  await expect(dialog).toContainText('This file is cut off');
  await phone.screenshot('import-refused');
  await expectAccessible(phone);
  await tap(page, 'Close');
  await expect(page.getByText('No traces yet; tap Record on the map')).toBeVisible();

  await pick(page, 'Import GPX', 'walks.zip', zipOf({ 'RIDGE.GPX': text, 'notes.gpx': 'Hello' }));
  await expect(dialog).toContainText('“Ridge path” is now in your traces, with 184 points.');
  await expect(dialog).toContainText(/Points in your exclusion zones\s*16/);
  await expect(dialog).toContainText(/Points with no time\s*1/);
  await expect(dialog).toContainText(/1 file was not imported\s*notes.gpx/);
  await phone.screenshot('import-result');
  await expectAccessible(phone);
  await tap(page, 'Close');

  await pick(page, 'Import GPX', 'ridge.gpx.gz', gzipSync(text));
  await expect(dialog).toContainText('Already imported');
  await tap(page, 'Close');
  await expect(page.getByText('Ridge path')).toHaveCount(1);
});

test('a long import shows progress, and Cancel stores nothing', async ({ phone, page }) => {
  await phone.signIn();
  await tap(page, 'Traces');
  await phone.run(holdJobOnceBegun);
  await pick(
    page,
    'Import GPX',
    'long.gpx.gz',
    gzipSync(gpxOf(seededPoints(50_000)), { level: 1 }),
  );
  const bar = page.getByRole('progressbar', { name: 'Reading points' });
  await expect(bar).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await expectAccessible(phone);
  await tap(page, 'Cancel');
  await page.evaluate(() => window.resumeJob());
  await expect(page.getByRole('dialog')).toContainText('Nothing was added.');
  expect(await phone.run(({ traces }) => traces.list())).toEqual([]);
});

test('Share gives the trace and its markers, cut by a newer zone', async ({ phone, page }) => {
  await phone.signIn();
  await phone.seedTrace({ name: 'Hill & dale 🥾', points: WALK_FROM_HOME, markers: MARKERS });
  await addHome(phone);
  await phone.set({ isOffline: true });
  await tap(page, 'Traces');
  await page.getByText('Hill & dale').click();

  await tap(page, 'Share');
  const { name, bytes } = await receiveShared(page, /^As published.* and 1 marker\.$/);
  const { trackName, points, waypoints } = readGpx(bytes.toString());
  expect([name, trackName]).toEqual(['Hill-dale.gpx', 'Hill & dale 🥾']);
  expect(waypoints).toMatchObject([{ name: 'Gate', description: 'Locked' }]);
  expect(distanceM(HOME, points[0])).toBeGreaterThan(HOME.radiusM);
  expect(points.at(-1).timeMs).toBe(WALK_FROM_HOME.at(-1).timeMs);
});

test('Export all, then Restore on a new phone, brings everything', async ({
  phone,
  page,
  newPhone,
}) => {
  const readTraces = ({ traces, markers }) =>
    traces.list().then((all) =>
      Promise.all(
        all.map(async (trace) => ({
          ...trace,
          trackKey: 0,
          markers: await markers.list(trace.id),
        })),
      ),
    );
  await phone.signIn();
  await phone.seedTrace({ seed: 2, uploadState: 'uploaded', remoteId: 4711 });
  await phone.seedTrace({
    points: WALK_FROM_HOME,
    markers: MARKERS,
    description: 'Gates, stiles',
    tags: ['Lake District'],
    trim: { fromSeq: 5, toSeq: 180 },
  });
  await addHome(phone);
  await tap(page, 'Settings');
  const warning = page.getByText('Keep this backup private');
  await expect(warning).toBeHidden();
  await tap(page, 'Export all');
  await expect(warning).toBeVisible();
  const { name, bytes } = await receiveShared(page, 'Export');
  expect(name).toMatch(/^treadline-backup-\d{4}-\d\d-\d\d\.zip$/);
  await page.getByText('The backup holds 2 traces').scrollIntoViewIfNeeded();
  await phone.screenshot('backup');
  await expectAccessible(phone);

  const second = await newPhone({ locale: 'es-ES', viewport: { width: 320, height: 568 } });
  await second.signIn();
  await second.run(({ sync }) => sync.syncNow());
  await tap(second.page, 'Ajustes');
  await tap(second.page, 'Exportar todo');
  await tap(second.page, 'Exportar');
  await second.page.getByText('Aún no hay trazas que copiar').scrollIntoViewIfNeeded();
  await second.screenshot('backup-empty-small-es');
  await pick(second.page, 'Restaurar', name, bytes);
  await expect(second.page.getByRole('dialog')).toContainText('Se importaron 2 trazas');
  await second.screenshot('restore-small-es');
  // A restore asks OpenStreetMap about the uploads that it brought.
  for (const each of [phone, second]) await each.run(({ onlineTraces }) => onlineTraces.refresh());
  expect(await second.run(readTraces)).toEqual(await phone.run(readTraces));
});
