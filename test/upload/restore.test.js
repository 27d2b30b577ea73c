import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadStatusOf } from '../../src/rules/receipts.js';
import { KEEP_ON_PHONE } from '../../src/rules/upload-holds.js';
import { gpxOf, importContent } from '../helpers/gpx-files.js';
import { ORIGIN } from '../helpers/journey.js';
import { backUp, createTestApp } from '../helpers/test-app.js';
import { WALK, loseReplies, setUpUploadRig } from '../helpers/upload-rig.js';

const TRIM = { fromSeq: 20, toSeq: 250 };
/** Covers the first 34 points. */
const HOME = { ...ORIGIN, radiusM: 200 };

const rig = setUpUploadRig();

/** The second phone has an older backup of the trace that the first then edits. */
const setUp = async () => {
  const first = await rig.phoneWithTrace();
  const second = await createTestApp({ servers: rig.servers });
  const { id } = first.trace;
  const older = await backUp(first);
  second.phone.isOffline = true;
  await importContent(second.services, older);
  await first.services.traces.update(id, { description: 'Newer', visibility: 'identifiable' });
  await first.services.traces.setTrim(id, [TRIM]);
  const restore = async (bytes) => ({
    ...(await importContent(second.services, bytes ?? (await backUp(first)))),
    trace: await second.services.traces.get(id),
  });
  return { first, second, older, restore };
};

test('a newer backup brings its receipt, words and trim, and an older one undoes none', async () => {
  const { first, older, restore } = await setUp();
  const uploaded = await first.upload();

  const { trace, updatedCount } = await restore();
  assert.deepEqual([trace, updatedCount], [{ ...uploaded, trackKey: trace.trackKey }, 1]);
  assert.equal(trace.receipts[0].details.visibility, 'identifiable');

  const again = await restore(older);
  assert.deepEqual([again.trace, again.keptCount], [trace, 1]);
});

test('receipt and trim move to where their points are after an erasure on this phone', async () => {
  const { first, second, restore } = await setUp();
  await first.upload();
  await second.services.zoneCleanup.erase(HOME);

  const { trim, receipts } = (await restore()).trace;
  const moved = { fromSeq: 0, toSeq: TRIM.toSeq - 34 };
  assert.deepEqual([trim, receipts[0].ranges, receipts[0].pointCount], [moved, [moved], 231]);
});

test('a backup that has lost points cannot say which of this phone’s went', async () => {
  const { first, restore } = await setUp();
  await first.upload();
  await first.services.zoneCleanup.erase(HOME);

  const { trace, keptCount } = await restore();
  assert.deepEqual([trace.receipts[0].ranges, trace.description, keptCount], [null, 'Newer', 1]);
});

test('an unanswered upload is unanswered on the phone that restores it', async () => {
  const { first, restore } = await setUp();
  loseReplies(first.phone);
  const { receipts } = await first.upload();

  const { trace } = await restore();
  assert.deepEqual([uploadStatusOf(trace), trace.receipts], ['unanswered', receipts]);
});

/** Edits are dated to the millisecond, and these tests can make two in one. */
const editLater = ({ services }, id, changes) =>
  services.traces.update(id, { ...changes, editedAtMs: Date.now() + 1000 });

test('a backup that was edited later uncovers nothing, and lifts no hold', async () => {
  const { first, second, restore } = await setUp();
  const { id } = first.trace;
  await second.services.traces.setTrim(id, [
    { fromSeq: 0, toSeq: 99 },
    { fromSeq: 151, toSeq: 200 },
  ]);
  await second.services.library.setHold([{ id }], KEEP_ON_PHONE);
  await editLater(first, id, { name: 'Renamed' });

  const { trace, keptCount } = await restore();
  const trim = { fromSeq: TRIM.fromSeq, toSeq: 200, leftOut: [{ fromSeq: 100, toSeq: 150 }] };
  assert.deepEqual(
    [trace.name, trace.trim, trace.uploadHold, keptCount],
    ['Renamed', trim, KEEP_ON_PHONE, 1],
  );
});

test('a hold comes with a backup that differs in nothing else', async () => {
  const { first, restore } = await setUp();
  await restore();
  await editLater(first, first.trace.id, { uploadHold: KEEP_ON_PHONE });

  assert.deepEqual((await restore()).trace.uploadHold, KEEP_ON_PHONE);
});

test('a file’s own name does not become the user’s by way of a backup', async () => {
  const [first, second] = [await createTestApp(), await createTestApp()];
  const { traces } = await importContent(first.services, gpxOf(WALK, { name: 'From home 07:42' }));
  await importContent(second.services, gpxOf(WALK));
  await first.services.traces.setTrim(traces[0].id, [TRIM]);
  await importContent(second.services, await backUp(first));

  const [trace] = await second.services.traces.list();
  await second.services.exporter.share(trace);
  assert.equal(trace.name, 'From home 07:42');
  assert.doesNotMatch(`${second.phone.sharedFiles[0].bytes}`, /From home/);
});

test('an upload still crosses an erased zone once a backup has confirmed it', async () => {
  const { first, second, restore } = await setUp();
  const repair = loseReplies(first.phone);
  await first.upload();
  await restore();
  const home = await second.services.preferences.saveZone({ name: 'Home', ...HOME });
  await second.services.zoneCleanup.erase(home);
  repair();
  await first.upload();

  const { trace } = await restore();
  assert.deepEqual((await second.services.zoneCleanup.survey(home)).uploadedTraces, [trace]);
});

test('so does one from before receipts, once a look-up has', async () => {
  const app = await rig.phoneWithTrace();
  const { preferences, zoneCleanup, traces, onlineTraces } = app.services;
  loseReplies(app.phone);
  await app.upload();
  await traces.update(app.trace.id, { receipts: [] });
  const home = await preferences.saveZone({ name: 'Home', ...HOME });
  await zoneCleanup.erase(home);
  await onlineTraces.refresh();

  const { uploadedTraces } = await zoneCleanup.survey(home);
  assert.deepEqual(uploadedTraces.map(uploadStatusOf), ['uploaded']);
});
