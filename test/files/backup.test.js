import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { createServerlessAccounts } from '../../dev/node/serverless-account.js';
import { PRESET_IDS } from '../../src/rules/survey/presets.js';
import { roundDegrees } from '../../src/rules/track/stored-points.js';
import { gpxOf, importContent, SAMPLE_GPX, zipOf } from '../helpers/gpx-files.js';
import { fixAt, ORIGIN, secondsOf, startJourney, walk } from '../helpers/journey.js';
import { seededPoints } from '../helpers/seeded-points.js';
import { addMarkerHere } from '../helpers/survey.js';
import { backUp, createTestApp, readAllPoints, storeTrace } from '../helpers/test-app.js';

const WALK = walk(0, 200, { segment: 0 });
const HOME = { name: 'Home', ...ORIGIN, radiusM: 100 };
const UPLOADED = { uploadState: 'uploaded', remoteId: 12_345_678_901, remoteStatus: 'published' };

const textsIn = (zip) => Object.values(unzipSync(zip)).map((bytes) => strFromU8(bytes));

/** Every field that storage gives, so that one added later fails here until a backup holds it. */
const everythingOn = async ({ services }) =>
  Promise.all(
    (await services.traces.list({ limit: 1000 })).map(async (trace) => ({
      ...trace,
      trackKey: 'particular to one phone',
      recordedUntilMs: 'used only while recording',
      // Sums are worked out afresh, and their last digits depend on the size of the pages.
      distanceM: trace.distanceM.toPrecision(9),
      averageSpeedMps: trace.averageSpeedMps?.toPrecision(9),
      points: await readAllPoints(services, trace),
      markers: await services.markers.list(trace.id),
    })),
  );

const between = (min, max) => fc.double({ min, max, noNaN: true });
const decimal = (limit) =>
  fc.oneof(
    fc.integer({ min: -1e9, max: 1e9 }).map((value) => (value / 1e9) * limit),
    between(-limit, limit),
    fc.constantFrom(-limit, limit),
  );
const oddText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(' ', '&', '<', ']]>', '"', '\\', ',', '\r', '\n', '\t', '\x01', '\uffff', '🥾'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  ),
});
const timeMs = fc.integer({ min: 0, max: 4e12 });
const place = { lat: decimal(90), lon: decimal(180), ele: fc.option(decimal(9000)) };
const anyPoint = fc.record({
  ...place,
  // Else a leap of exactly half the globe may count as eastward before rounding, westward after.
  lon: place.lon.map(roundDegrees),
  timeMs,
  accuracyM: fc.option(between(0, 100)),
  speedMs: fc.option(between(0, 300)),
  segment: fc.nat(1),
});
const anyMarker = fc.record({
  ...place,
  timeMs: fc.option(timeMs),
  preset: fc.option(fc.constantFrom(...PRESET_IDS)),
  note: oddText,
});
const anyUpload = fc.oneof(
  fc.constant({}),
  fc.record({ uploadState: fc.constant('failed'), lastError: oddText }),
  fc.record({
    uploadState: fc.constant('uploaded'),
    remoteId: fc.integer({ min: 1, max: Number.MAX_SAFE_INTEGER }),
    remoteStatus: fc.constantFrom('processing', 'published', 'gone'),
  }),
);
const anyTrace = fc.record({
  points: fc.array(anyPoint, { minLength: 6, maxLength: 30 }),
  upload: anyUpload,
  fields: fc.record({
    name: oddText,
    importedName: fc.option(oddText),
    description: oddText,
    tags: fc.array(oddText, { maxLength: 3 }),
    visibility: fc.constantFrom('private', 'public', 'trackable', 'identifiable'),
    startedAt: timeMs,
    endedAt: timeMs,
    recordedDurationS: fc.nat(1e6),
    trim: fc.option(fc.record({ fromSeq: fc.nat(2), toSeq: fc.integer({ min: 3, max: 5 }) })),
    markers: fc.array(anyMarker, { maxLength: 4 }),
  }),
});

test('backup and restore lose nothing', async () => {
  const losesNothing = async (traces) => {
    const [oldPhone, newPhone] = await Promise.all([createTestApp(), createTestApp()]);
    for (const [index, { points, upload, fields }] of traces.entries()) {
      const contentHash = index % 2 === 0 ? `hash ${index}` : null;
      await storeTrace(oldPhone.services, points, { ...fields, ...upload, contentHash });
    }
    await importContent(newPhone.services, await backUp(oldPhone));
    assert.deepEqual(await everythingOn(newPhone), await everythingOn(oldPhone));
  };
  const anyTraces = fc.array(anyTrace, { minLength: 1, maxLength: 5 });
  await fc.assert(fc.asyncProperty(anyTraces, losesNothing), {
    seed: 6,
    numRuns: 50,
    endOnFailure: true,
  });
});

test('a real recording, and an import whose times run backwards, come back the same', async () => {
  const [oldPhone, newPhone] = await Promise.all([startJourney(), createTestApp()]);
  const { recorder } = oldPhone.services;
  await oldPhone.live(walk(0, 20));
  await addMarkerHere(oldPhone.services);
  await recorder.pause();
  oldPhone.waitUntilS(99);
  await recorder.resume();
  await oldPhone.live(walk(100, 120));
  await oldPhone.finish();
  await importContent(oldPhone.services, gpxOf(walk(9000, 9040).toReversed()));

  assert.equal((await importContent(newPhone.services, await backUp(oldPhone))).traces.length, 2);
  assert.deepEqual(await everythingOn(newPhone), await everythingOn(oldPhone));
});

test('many traces of one name, and a long one, all come back, once', async () => {
  const [oldPhone, newPhone] = await Promise.all([createTestApp(), createTestApp()]);
  for (let count = 0; count < 120; count += 1)
    await storeTrace(oldPhone.services, WALK.slice(0, 2));
  await storeTrace(oldPhone.services, seededPoints(5000));
  const zip = await backUp(oldPhone);
  assert.equal(textsIn(zip).length, 121);
  assert.equal(oldPhone.phone.temporaryFiles.size, 0);

  await importContent(newPhone.services, zip);
  assert.equal((await importContent(newPhone.services, zip)).duplicateCount, 121);
  assert.deepEqual(await everythingOn(newPhone), await everythingOn(oldPhone));
});

test("restoring keeps the phone's edits, and a remoteId from either side", async () => {
  const [first, second] = await Promise.all([createTestApp(), createTestApp()]);
  const { id } = await storeTrace(first.services, WALK);
  const beforeUpload = await backUp(first);
  await importContent(second.services, beforeUpload);
  await second.services.traces.update(id, { name: 'Renamed' });
  await first.services.traces.update(id, UPLOADED);

  await importContent(second.services, await backUp(first));
  await importContent(second.services, beforeUpload);
  const [trace, ...others] = await second.services.traces.list();
  assert.deepEqual([trace, others], [{ ...trace, ...UPLOADED, name: 'Renamed' }, []]);
  assert.equal(await second.services.traces.claimForUpload(id), false);
});

test('a file imported on both phones stays one trace, and learns of its upload', async () => {
  const [first, second] = await Promise.all([createTestApp(), createTestApp()]);
  const { traces } = await importContent(first.services, SAMPLE_GPX);
  await first.services.traces.update(traces[0].id, UPLOADED);
  await importContent(second.services, SAMPLE_GPX);
  await importContent(second.services, await backUp(first));
  assert.deepEqual(
    (await second.services.traces.list()).map((trace) => trace.remoteId),
    [UPLOADED.remoteId],
  );
});

test('a trace that was uploading comes back as failed, ready for Retry', async () => {
  const [oldPhone, newPhone] = await Promise.all([createTestApp(), createTestApp()]);
  const { id } = await storeTrace(oldPhone.services, WALK);
  await oldPhone.services.traces.claimForUpload(id);
  const { traces } = await importContent(newPhone.services, await backUp(oldPhone));
  assert.deepEqual([traces[0].id, traces[0].uploadState], [id, 'failed']);
});

test('points under a newer zone are restored, and still cut from what is published', async () => {
  const servers = createServerlessAccounts();
  const oldPhone = await createTestApp({ servers });
  await storeTrace(oldPhone.services, WALK, { markers: [fixAt(0, 0)] });
  await oldPhone.services.preferences.saveZone(HOME);
  await oldPhone.services.sync.syncNow();
  const newPhone = await createTestApp({ servers });

  const { traces } = await importContent(newPhone.services, await backUp(oldPhone));
  assert.deepEqual(await everythingOn(newPhone), await everythingOn(oldPhone));
  const { ranges, markers } = await newPhone.services.publishing.planShare(traces[0]);
  assert.ok(ranges[0].fromSeq >= 17);
  assert.deepEqual(markers, []);
});

test("another account's backup passes the zone check, and its trim stays in place", async () => {
  const servers = createServerlessAccounts();
  const alice = await createTestApp({ servers });
  const { services } = await createTestApp({ servers, login: 'bob' });
  await services.preferences.saveZone(HOME);
  const fields = { ...UPLOADED, visibility: 'identifiable', trim: { fromSeq: 30, toSeq: 32 } };
  await storeTrace(alice.services, WALK, { ...fields, markers: [fixAt(0, 0)] });

  const {
    traces: [trace],
    inZoneCount,
  } = await importContent(services, await backUp(alice));
  assert.deepEqual(
    [inZoneCount, trace.remoteId, trace.visibility],
    [17, UPLOADED.remoteId, 'trackable'],
  );
  assert.deepEqual(secondsOf(await readAllPoints(services, trace, trace.trim)), [30, 31, 32]);
  assert.deepEqual(await services.markers.list(trace.id), []);
});

test('a file that only looks like a backup does not skip the zone check', async () => {
  const [oldPhone, { services }] = await Promise.all([createTestApp(), createTestApp()]);
  await services.preferences.saveZone(HOME);
  await storeTrace(oldPhone.services, WALK);
  const [text] = textsIn(await backUp(oldPhone));
  const importChanged = (...change) =>
    importContent(services, zipOf({ '1.gpx': text.replace(...change) }), {
      name: 'treadline-backup.zip',
    });

  const damaged = { code: 'files.import.damagedBackup' };
  await assert.rejects(importChanged(/<trkpt.*/, ''), damaged);
  await assert.rejects(importChanged('</gpx>', ''), damaged);
  await assert.rejects(importChanged('{"version"', '\0'), damaged);
  await assert.rejects(importChanged('<ele>500', '<ele>5?0'), damaged);
  await assert.rejects(importChanged('"trackable"', '"secret"'), damaged);
  await assert.rejects(importChanged('accuracyM="5', 'accuracyM="good'), damaged);
  await assert.rejects(importChanged('"version":2', '"version":3'), {
    code: 'files.import.newerBackup',
  });
  assert.deepEqual(await services.traces.list(), []);
  assert.equal((await importChanged(/<metadata>.*/, '')).inZoneCount, 17);
});

test('with no traces, or when cancelled, nothing is shared or left behind', async () => {
  const { services, phone } = await createTestApp();
  await assert.rejects(services.backup.exportAll(), { code: 'files.backup.nothing' });
  await storeTrace(services, WALK);
  const controller = new AbortController();
  phone.beforeSql = () => phone.temporaryFiles.size > 0 && controller.abort();
  await assert.rejects(services.backup.exportAll(controller), { code: 'files.cancelled' });
  assert.deepEqual([phone.sharedFiles, phone.temporaryFiles.size], [[], 0]);
});

test("another account's later backup does not widen the visibility of a copy", async () => {
  const alice = await createTestApp();
  const { id } = await storeTrace(alice.services, walk(0, 100));
  const older = await backUp(alice);
  await alice.services.traces.update(id, { name: 'Later', visibility: 'identifiable' });
  const later = await backUp(alice);

  const bob = await alice.phone.signIn('bob');
  for (const bytes of [older, later]) await importContent(bob, bytes);
  const { name, visibility } = await bob.traces.get(id);
  assert.deepEqual([name, visibility], ['Later', 'trackable']);
});
