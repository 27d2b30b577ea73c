import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { assertRefused, bulkyGpx, eventually, setUpBackend } from '../helpers/backend-fixture.js';

const { addProcess, alice, bob, osm, sql } = await setUpBackend();

/** Resolves to `balance(count, send)`, which spreads calls over two new processes. */
const addLoadBalancer = async () => {
  const backends = await Promise.all([addProcess(), addProcess()]);
  return (length, send) =>
    Promise.all(Array.from({ length }, (_, index) => send(backends[index % 2], index)));
};

const killDuring = async (fault, fields, env) => {
  const backend = await addProcess(env);
  const cutOff = assert.rejects(alice.at(backend).upload(fields));
  await fault.held();
  await backend.stop('SIGKILL');
  await cutOff;
};

const letPlacesLapse = () => sql("UPDATE tickets SET expires_at = now() + interval '0.3 seconds'");
const idsAtOsm = () => osm.uploads.map(({ id }) => id);

test('20 parallel uploads of one trace through two processes make one trace', async () => {
  const balance = await addLoadBalancer();
  const traceId = randomUUID();
  const fault = osm.fault('upload', 'hold');
  const uploads = balance(20, (backend) => alice.at(backend).upload({ traceId }));
  await eventually(async () => (await sql('SELECT 1 FROM tickets')).length === 20);
  fault.release();

  for (const { body } of await uploads) assert.deepEqual([body.remoteId], idsAtOsm());
  assert.equal(osm.count('upload'), 1);
});

test('killed while sending: a retry goes through, and no file stays on the disk', async (t) => {
  const TMPDIR = await mkdtemp(join(tmpdir(), 'treadline-spool-'));
  t.after(() => rm(TMPDIR, { recursive: true }));
  const traceId = randomUUID();
  const fault = osm.fault('upload', 'hold');
  await killDuring(fault, { traceId, gpx: bulkyGpx() }, { TMPDIR });
  fault.release();
  await letPlacesLapse();

  const { body } = await alice.upload({ traceId });
  assert.deepEqual([body.remoteId], idsAtOsm());
  assert.deepEqual(await readdir(TMPDIR), []);
});

test("killed while waiting for OSM's reply: a retry finds the trace", async () => {
  const traceId = randomUUID();
  await killDuring(osm.fault('upload', 'holdReply'), { traceId });
  await letPlacesLapse();

  const { body } = await alice.upload({ traceId });
  assert.deepEqual([body.remoteId], idsAtOsm());
});

test('killed before OSM lists the file: a retry waits for it', async () => {
  const traceId = randomUUID();
  const listing = osm.fault('upload', 'listLater');
  osm.fault('list', 'slow', { delayMs: 0, times: 1 });
  await killDuring(osm.fault('list', 'hold', { times: 1 }), { traceId });
  await letPlacesLapse();

  assertRefused(await alice.upload({ traceId }), 409, 'outcome_unknown');
  listing.release();
  const { body } = await alice.upload({ traceId });
  assert.deepEqual([body.remoteId], idsAtOsm());
});

test('100 requests for one area through two processes cost one call to OSM', async () => {
  const balance = await addLoadBalancer();
  osm.addPublicTrace({ points: [{ lat: 5.05, lon: 5.05, timeMs: 0 }] });
  const fault = osm.fault('trackpoints', 'hold');
  const replies = balance(100, (backend, index) =>
    (index < 50 ? alice : bob).at(backend).get('/nearby?bbox=5,5,5.1,5.1'),
  );
  const countWaiting = async () =>
    (await sql("SELECT 1 FROM tickets WHERE queue LIKE 'nearby %'")).length;
  await eventually(async () => (await countWaiting()) === 2);
  fault.release();

  for (const { body } of await replies) assert.deepEqual(body.points, [{ lat: 5.05, lon: 5.05 }]);
  assert.equal(osm.count('trackpoints'), 1);
});

test('two processes together keep to two download connections', async () => {
  const balance = await addLoadBalancer();
  const fault = osm.fault('trackpoints', 'hold');
  osm.fault('trackpoints', 'slow', { delayMs: 30 });
  const replies = balance(24, (backend, index) =>
    alice.at(backend).get(`/nearby?bbox=${index},6,${index}.1,6.1`),
  );
  await fault.held(2);
  await eventually(async () => (await sql("SELECT 1 FROM tickets WHERE queue = 'downloads'"))[3]);
  fault.release();

  for (const { status } of await replies) assert.equal(status, 200);
  assert.equal(osm.count('trackpoints'), 24);
  assert.equal(osm.peakConcurrency('trackpoints'), 2);
});
