import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadStatusOf } from '../../src/rules/receipts.js';
import { importContent } from '../helpers/gpx-files.js';
import { ORIGIN } from '../helpers/journey.js';
import { backUp, createTestApp } from '../helpers/test-app.js';
import { loseReplies, setUpUploadRig } from '../helpers/upload-rig.js';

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
