import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { assertRefused, setUpBackend } from '../helpers/backend-fixture.js';

const { alice, bob, osm, sql } = await setUpBackend();

const traceId = '0f8fad5b-d9cb-469f-a165-70867728950e';
const fileName = '0f8fad5bd9cb469fa16570867728950e.gpx';
const receiptId = randomUUID();
const HELD = { description: 'From my house', tags: ['lane'], visibility: 'identifiable' };

const uploadFirst = () => alice.upload({ traceId, receiptId, ...HELD, tags: 'lane' });
const uploadReworded = async () => (await alice.upload({ traceId, receiptId: randomUUID() })).body;
const list = async (client = alice) => (await client.get('/traces')).body;

const assertHolds = (reply, expected) => assert.deepEqual(reply, { ...reply, ...expected });

beforeEach(() => sql('DELETE FROM uploads'));

test('a repeated upload answers with what OSM holds, and names the request that sent it', async () => {
  const { body } = await uploadFirst();
  const first = { ...HELD, remoteId: osm.uploads[0].id, status: 'processing', receiptId };
  assert.deepEqual(body, { ...first, wasAlreadyThere: false });
  assertHolds(await uploadReworded(), { ...first, wasAlreadyThere: true });

  await sql('DELETE FROM uploads');
  assertHolds(await uploadReworded(), { ...first, wasAlreadyThere: true, receiptId: null });
});

test('a known upload keeps its id, and gains no details, while OSM cannot tell them', async () => {
  const { remoteId } = (await uploadFirst()).body;
  const known = { remoteId, wasAlreadyThere: true, receiptId };
  osm.fault('trace', 'status', { status: 503, times: 1 });
  assert.deepEqual(await uploadReworded(), known);

  osm.deleteTrace(remoteId);
  assert.deepEqual(await uploadReworded(), { ...known, status: 'gone' });
});

test("the list gives a user's own traces in one call to OSM", async () => {
  const { remoteId } = (await uploadFirst()).body;
  assertHolds((await list()).traces[0], { status: 'processing', firstPoint: null });
  await osm.finishImports();

  const callCount = osm.count();
  const { traces, unlisted } = await list();
  assert.equal(osm.count(), callCount + 1);
  const uploadedAt = `${new Date(osm.uploads[0].uploadedAtMs).toISOString().slice(0, 19)}Z`;
  const firstPoint = { lat: 54.4609, lon: -3.0886 };
  assert.deepEqual(traces, [
    { ...HELD, remoteId, fileName, status: 'published', firstPoint, uploadedAt, receiptId },
  ]);
  assert.deepEqual(unlisted, []);
  assert.deepEqual(await list(bob), { traces: [], unlisted: [] });
});

test('an upload whose import failed is gone', async () => {
  osm.fault('upload', 'failImport');
  const { remoteId } = (await uploadFirst()).body;
  await osm.finishImports();
  assert.deepEqual(await list(), {
    traces: [],
    unlisted: [{ fileName, remoteId, receiptId, status: 'gone' }],
  });
});

test('an upload may arrive while it is under way, and for ten minutes after no clear answer', async () => {
  const mayArrive = [{ fileName, status: 'mayArrive' }];
  const lookUp = osm.fault('list', 'hold', { times: 1 });
  osm.fault('upload', 'status', { status: 500 });
  const upload = uploadFirst();
  await lookUp.held();
  assert.deepEqual((await list()).unlisted, mayArrive);

  lookUp.release();
  assert.doesNotMatch((await upload).body.message, /(took|got) the file/);
  assert.deepEqual((await list()).unlisted, mayArrive);

  await sql("UPDATE uploads SET delivered_at = delivered_at - interval '10 minutes'");
  assert.deepEqual((await list()).unlisted, []);
  assert.equal(osm.count('upload'), 1);
});

test('an upload that ends while the list is on its way is not called gone', async () => {
  const slowList = osm.fault('list', 'holdReply', { times: 1 });
  const listing = list();
  await slowList.held();
  await uploadFirst();
  slowList.release();
  assert.deepEqual((await listing).unlisted, [{ fileName, status: 'mayArrive' }]);
});

test('a list that cannot be read is an error, never an empty list', async () => {
  osm.fault('list', 'status', { status: 403, message: 'Read your message.' });
  const reply = await alice.get('/traces');
  assertRefused(reply, 403, 'osm_forbidden');
  assert.equal(reply.body.message, 'Read your message.');
});

test('the wait after a 429 is the one that OSM asks for, and none is made up', async () => {
  for (const retryAfterS of [7200, undefined]) {
    osm.fault('upload', 'status', { status: 429, retryAfterS, times: 1 });
    assert.equal((await uploadFirst()).body.retryAfterS, retryAfterS);
  }
});
