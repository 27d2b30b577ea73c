import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createNodePhone } from '../../dev/node/phone.js';
import { describeError } from '../../src/rules/app-error.js';
import { distanceM } from '../../src/rules/geo.js';
import { gpxOf, importContent, readGpx } from '../helpers/gpx-files.js';
import { ORIGIN, START_MS, walk } from '../helpers/journey.js';
import { createTestApp, storeTrace } from '../helpers/test-app.js';

/** Steps are about a kilometre and a minute apart. */
const step = (index) => ({ lat: 48 + index / 100, lon: 11, timeMs: START_MS + index * 60_000 });
const STEPS = [0, 1, 2, 3, 4, 5].map((index) => ({ ...step(index), segment: 0 }));
const MARKERS = [
  { ...step(0), note: 'Trimmed away' },
  { ...step(1), preset: 'gate', note: 'Locked & rusty' },
  { ...step(3), note: 'Front door' },
  { ...step(5), note: 'Muddy' },
];
const HEAD = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Treadline" xmlns="http://www.topografix.com/GPX/1/1">
`;
const WAYPOINTS = `<wpt lat="48.0100000" lon="11.0000000"><time>2026-06-01T09:01:00Z</time><name>Gate</name><cmt>barrier=gate</cmt><desc>Locked &amp; rusty</desc><type>gate</type></wpt>
<wpt lat="48.0500000" lon="11.0000000"><time>2026-06-01T09:05:00Z</time><name>Muddy</name></wpt>
`;
const CUT_TRACK = `<trk><name>Hill &amp; dale</name>
<trkseg>
<trkpt lat="48.0100000" lon="11.0000000"><time>2026-06-01T09:01:00Z</time></trkpt>
<trkpt lat="48.0200000" lon="11.0000000"><time>2026-06-01T09:02:00Z</time></trkpt>
</trkseg>
<trkseg>
<trkpt lat="48.0400000" lon="11.0000000"><time>2026-06-01T09:04:00Z</time></trkpt>
<trkpt lat="48.0500000" lon="11.0000000"><time>2026-06-01T09:05:00Z</time></trkpt>
</trkseg>
</trk>
</gpx>
`;

const storeCutTrace = async (services) => {
  const { id } = await storeTrace(services, STEPS, {
    name: 'Hill & dale',
    description: 'From my house',
    tags: ['home'],
    markers: MARKERS,
  });
  await services.preferences.saveZone({ name: 'Home', lat: 48.03, lon: 11, radiusM: 100 });
  return services.traces.setTrim(id, [{ fromSeq: 1, toSeq: 5 }]);
};

const uploadText = async ({ exporter }, trace) =>
  readFile((await exporter.writeForUpload(trace)).path, 'utf8');

test('an upload holds the cut track and nothing else', async () => {
  const { services } = await createTestApp();
  assert.equal(await uploadText(services, await storeCutTrace(services)), HEAD + CUT_TRACK);
});

test('a shared file adds the markers that the cut leaves, and is then removed', async () => {
  const { services, phone } = await createTestApp();
  await services.exporter.share(await storeCutTrace(services));
  const [{ name, mimeType, bytes }] = phone.sharedFiles;
  assert.deepEqual([name, mimeType], ['Hill-dale.gpx', 'application/gpx+xml']);
  assert.equal(bytes.toString(), HEAD + WAYPOINTS + CUT_TRACK);
  assert.equal(phone.temporaryFiles.size, 0);
});

test('presets and notes come back from a shared file, in another language too', async () => {
  const { services, phone } = await createTestApp({ languages: ['es-MX'] });
  await services.exporter.share(await storeTrace(services, STEPS, { markers: MARKERS }));
  const friend = await createTestApp();
  const { traces } = await importContent(friend.services, phone.sharedFiles[0].bytes);
  const words = ({ preset = null, note }) => [preset, note];
  assert.deepEqual(
    (await friend.services.markers.list(traces[0].id)).map(words),
    MARKERS.map(words),
  );
});

test("the date in a file's name is that of its first point, not of a trimmed one", async () => {
  const { services, phone } = await createTestApp();
  const twoDays = [...walk(0, 9), ...walk(86_400, 86_409, { speedMs: 0.01 })];
  const { id } = await storeTrace(services, twoDays, { name: 'Trace 2026-06-01' });
  await services.exporter.share(await services.traces.setTrim(id, [{ fromSeq: 10, toSeq: 19 }]));
  assert.equal(phone.sharedFiles[0].name, 'Trace-2026-06-02.gpx');
  assert.doesNotMatch(phone.sharedFiles[0].bytes.toString(), /2026-06-01/);
});

test("an imported file's name is not published until the user renames the trace", async () => {
  const { services, phone } = await createTestApp();
  const { traces } = await importContent(services, gpxOf(STEPS, { name: 'From home 09:00' }));
  assert.doesNotMatch(await uploadText(services, traces[0]), /From home/);

  await services.exporter.share(traces[0]);
  await services.preferences.saveZone({ name: 'Home', ...ORIGIN, radiusM: 100 });
  await services.exporter.share(traces[0]);
  assert.deepEqual(
    phone.sharedFiles.map(({ name, bytes }) => [name, readGpx(bytes.toString()).trackName]),
    [
      ['From-home-09-00.gpx', 'From home 09:00'],
      ['Trace-2026-06-01.gpx', 'Trace 2026-06-01'],
    ],
  );

  const renamed = await services.traces.update(traces[0].id, { name: 'Ridge' });
  assert.match(await uploadText(services, renamed), /<name>Ridge<\/name>/);
});

test('a trace of many pages is cut by the publishing circle, in one segment', async () => {
  const { services } = await createTestApp();
  const trace = await storeTrace(services, walk(0, 3000, { segment: 0 }));
  await services.preferences.saveZone({ name: 'Home', ...ORIGIN, radiusM: 500 });
  const { points } = readGpx(await uploadText(services, trace));
  assert.equal(points.length, (await services.publishing.plan(trace)).pointCount);
  assert.ok(points.every((point) => point.segment === 0 && distanceM(ORIGIN, point) > 500));
});

test('with nothing left to publish, the message names the zone and its switch', async () => {
  const { services, phone } = await createTestApp();
  const trace = await storeTrace(services, walk(0, 5, { segment: 0 }));
  await services.preferences.saveZone({ name: 'Allotment', ...ORIGIN, radiusM: 100 });
  const error = await services.exporter.writeForUpload(trace).catch((reason) => reason);
  assert.match(describeError(services.language.i18n.t, error), /Allotment.*extra margin/);
  assert.equal(phone.temporaryFiles.size, 0);
});

test('sharing needs one sync on this phone, and works offline from then on', async () => {
  const phone = await createNodePhone();
  const workingFetch = phone.fetch;
  phone.fetch = (url, init) => workingFetch(url.replace('/sync', '/unreachable'), init);
  await (await phone.relaunch()).auth.signIn();
  let { services } = phone;
  const trace = await storeTrace(services, STEPS);
  await assert.rejects(services.exporter.share(trace), { code: 'sync.zonesNeeded' });
  assert.equal(phone.sharedFiles.length, 0);

  phone.fetch = workingFetch;
  await services.exporter.share(trace);
  phone.isOffline = true;
  services = await phone.relaunch();
  await services.exporter.share(trace);
  assert.equal(phone.sharedFiles.length, 2);
});

test('no file is left by a write that fails, or by a kill', async () => {
  const app = await createTestApp();
  const { services, phone } = app;
  const trace = await storeTrace(services, STEPS);
  phone.beforeSql = () => assert.equal(phone.temporaryFiles.size, 0);
  await assert.rejects(services.exporter.writeForUpload(trace), { code: 'storage.failed' });
  assert.equal(phone.temporaryFiles.size, 0);

  phone.beforeSql = null;
  await services.exporter.writeForUpload(trace);
  await phone.runtime.start();
  assert.equal(phone.temporaryFiles.size, 1, 'starting again spares a file that is in use');
  await app.relaunch();
  assert.equal(phone.temporaryFiles.size, 0);
});

test('a share that is given up opens no share sheet and leaves no file', async () => {
  const { services, phone } = await createTestApp();
  const trace = await storeTrace(services, walk(0, 10));
  const sharing = services.exporter.share(trace, { signal: AbortSignal.abort() });
  await assert.rejects(sharing, { code: 'files.cancelled' });
  assert.deepEqual([phone.sharedFiles, phone.temporaryFiles.size], [[], 0]);
});
