import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startOsmWithClient } from '../helpers/osm-client.js';

const { osm, call, upload, listTraces } = await startOsmWithClient();

const trackpoints = () => call('/trackpoints?bbox=0,0,0.1,0.1');

const control = (path, body) =>
  fetch(`${osm.url}/control${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });

test('a status fault strikes only its endpoint, as many times as asked, and takes nothing', async () => {
  osm.fault('upload', 'status', { status: 429, message: 'Más tarde', retryAfterS: 7, times: 1 });
  assert.equal((await trackpoints()).status, 200);

  const refused = await upload();
  assert.equal(refused.status, 429);
  assert.equal(refused.headers.get('Retry-After'), '7');
  assert.equal(await refused.text(), 'Más tarde');
  assert.equal(osm.uploads.length, 0);
  assert.equal((await upload()).status, 200);
  assert.equal(osm.count('upload'), 2);
});

test('a fault on all endpoints lasts until it is cleared', async () => {
  osm.fault('all', 'status', { status: 503 });
  assert.equal((await trackpoints()).status, 503);
  assert.equal((await fetch(`${osm.url}/oauth2/token`, { method: 'POST' })).status, 503);
  osm.clearFaults();
  assert.equal((await trackpoints()).status, 200);
});

test('held requests wait for their release, and show in the peak concurrency', async () => {
  await (await trackpoints()).text();
  await (await trackpoints()).text();
  assert.equal(osm.peakConcurrency('trackpoints'), 1);

  const fault = osm.fault('all', 'hold');
  const replies = [trackpoints(), trackpoints(), upload()];
  await fault.held(3);
  assert.equal(osm.uploads.length, 0);
  fault.release();

  for (const reply of await Promise.all(replies)) assert.equal(reply.status, 200);
  assert.equal(osm.peakConcurrency('trackpoints'), 2);
  assert.equal(osm.peakConcurrency(), 3);
});

test('a slow endpoint answers without being released', async () => {
  const fault = osm.fault('trackpoints', 'slow', { delayMs: 20 });
  assert.equal((await trackpoints()).status, 200);
  assert.equal(fault.heldCount, 1);
});

test('a held reply comes after the trace is listed', async () => {
  const fault = osm.fault('upload', 'holdReply');
  const reply = upload();
  await fault.held();
  const [{ id }] = await listTraces();
  fault.release();
  assert.equal(await (await reply).text(), String(id));
});

test('a lost reply, or a gateway error in its place, leaves the trace at OSM', async () => {
  osm.fault('upload', 'loseReply', { times: 1 });
  osm.fault('upload', 'loseReply', { status: 503 });
  await assert.rejects(upload());
  const { status, headers } = await upload();
  assert.deepEqual([status, headers.get('Error')], [503, null]);
  assert.equal((await listTraces()).length, 2);
});

test('an upload can be taken, yet listed only later', async () => {
  const fault = osm.fault('upload', 'listLater');
  await assert.rejects(upload());
  assert.equal(osm.uploads.length, 1);
  assert.deepEqual(await listTraces(), []);
  fault.release();
  assert.equal((await listTraces()).length, 1);
});

test('a request cut in mid-body stores nothing', async () => {
  osm.fault('upload', 'cutRequest');
  await assert.rejects(upload({ content: Buffer.alloc(1_000_000) }));
  assert.equal(osm.uploads.length, 0);
});

test('a reply cut in mid-body starts as a success', async () => {
  osm.fault('trackpoints', 'cutReply');
  const reply = await trackpoints();
  assert.equal(reply.status, 200);
  await assert.rejects(reply.text());
});

test('an import can be made to fail, after the upload succeeded', async () => {
  osm.fault('upload', 'failImport');
  const id = await (await upload()).text();
  assert.equal((await call(`/gpx/${id}.json`)).status, 200);
  await osm.finishImports();
  assert.equal((await call(`/gpx/${id}.json`)).status, 404);
});

test('a misspelt fault or endpoint is an error, not a silent no-op', () => {
  assert.throws(() => osm.fault('uplaod', 'hold'), /endpoint/);
  assert.throws(() => osm.fault('upload', 'hold', { time: 1 }), /time/);
  assert.throws(() => osm.fault('list', 'failImport'), /only for the upload/);
  assert.throws(() => osm.count('uplaod'), /no endpoint/);
});

test('faults, tokens, imports and counts can be reached over HTTP', async () => {
  const added = await control('/faults', { endpoint: 'upload', kind: 'status', status: 500 });
  const [fault] = (await added.json()).faults;
  assert.equal((await upload()).status, 500);
  await control(`/faults/${fault.id}/release`);
  assert.equal((await upload()).status, 200);
  await control('/imports/finish');

  const token = osm.issueToken('alice');
  await control('/tokens/alice/revoke');
  assert.equal((await upload({ token })).status, 401);

  const { uploads, traffic } = await (await fetch(`${osm.url}/control`)).json();
  assert.deepEqual(traffic.upload, { count: 3, peakConcurrency: 1 });
  assert.deepEqual([uploads.length, uploads[0].status, uploads[0].pointCount], [1, 'imported', 1]);
  assert.equal((await control('/faults', { endpoint: 'upload' })).status, 400);
});
