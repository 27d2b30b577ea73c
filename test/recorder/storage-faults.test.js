import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFileDatabase } from '../../dev/node/sqlite-file.js';
import { secondsOf, segmentSizes, startJourney, walk } from '../helpers/journey.js';

test('a full disk is reported, and once it frees no point is missing', async (context) => {
  const database = createFileDatabase();
  context.after(database.closeAsync);
  const journey = await startJourney({ database });
  const { recorder } = journey.services;
  database.disk.freeBytes = 100_000;
  await journey.live(walk(1, 600));
  assert.equal(recorder.readLive().problem, 'storageFull');
  assert.ok(journey.state().trace.pointCount < 300);
  await assert.rejects(recorder.stop(), { code: 'storage.full' });
  assert.equal(journey.state().status, 'paused');

  database.disk.freeBytes = Infinity;
  const { points } = await journey.finish();
  assert.deepEqual(secondsOf(points), secondsOf(walk(1, 600)));
  assert.deepEqual(segmentSizes(points), [600]);
});

test('a database that will not open is reported and kept', async () => {
  const journey = await startJourney();
  await journey.live(walk(1, 3));
  journey.phone.beforeSql = () => Promise.reject(new Error('file is not a database'));
  await assert.rejects(journey.relaunch(), { code: 'storage.cannotOpen' });
  journey.phone.beforeSql = null;
  await journey.phone.runtime.start();
  assert.equal(journey.state().trace.pointCount, 3);
});

test('a database from a newer release is reported and left alone', async () => {
  const journey = await startJourney();
  await journey.phone.database.execAsync('PRAGMA user_version = 99');
  await assert.rejects(journey.relaunch(), { code: 'storage.tooNew' });
  assert.deepEqual(await journey.phone.database.getAllAsync('SELECT state FROM traces'), [
    { state: 'recording' },
  ]);
});

test('the connection is durable, enforces its keys and overwrites what it deletes', async () => {
  const { database } = (await startJourney()).phone;
  const read = async (name) => (await database.getAllAsync(`PRAGMA ${name}`))[0][name];
  assert.deepEqual(
    await Promise.all(['synchronous', 'foreign_keys', 'secure_delete'].map(read)),
    [2, 1, 1],
  );
});

test('a batch of fixes is one transaction', async () => {
  const journey = await startJourney();
  const statements = [];
  journey.phone.beforeSql = (text) => statements.push(text);
  await journey.deliverAtS(600, walk(1, 600));
  assert.deepEqual(
    statements.filter((text) => /^(BEGIN|COMMIT)/.test(text)),
    ['BEGIN IMMEDIATE', 'COMMIT'],
  );
  assert.equal(journey.state().trace.pointCount, 600);
});
