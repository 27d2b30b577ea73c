import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { gpxOf, startOsmWithClient, timedPoint } from '../helpers/osm-client.js';

const { osm, call, upload, listTraces } = await startOsmWithClient();
const selfImporting = await startOsmWithClient({ importDelayMs: 1 });

const uploadForId = async (fields) => (await upload(fields)).text();

test('an upload answers with its bare id, and a repeat makes a second trace', async () => {
  const reply = await upload();
  assert.match(reply.headers.get('Content-Type'), /^text\/plain/);
  const id = Number(await reply.text());
  await upload();
  assert.deepEqual(
    (await listTraces()).map((trace) => trace.id),
    [id, id + 1],
  );
});

test('each call needs a bearer token with its own scope', async () => {
  const [reader, writer] = ['read_gpx', 'write_gpx'].map((it) => osm.issueToken('alice', [it]));
  assert.equal((await upload({ token: 'unknown' })).status, 401);
  assert.equal((await upload({ token: reader })).status, 403);
  assert.equal((await call('/user/gpx_files.json', { token: writer })).status, 403);
  assert.equal((await call('/user/details.json', { token: writer })).status, 403);
  assert.equal((await fetch(`${osm.apiUrl}/user/gpx_files?access_token=${reader}`)).status, 401);
  assert.equal(osm.uploads.length, 0);
});

test('file names are mangled, and tags split on spaces unless there is a comma', async () => {
  await upload({ name: 'a-b é😀.gpx', tags: 'forest path' });
  await upload({ tags: ' forest path, ,a,a' });
  const [first, second] = await listTraces();
  assert.equal(first.name, 'a_b___.gpx');
  assert.deepEqual(first.tags, ['forest', 'path']);
  assert.deepEqual(second.tags, ['forest path', 'a', 'a']);
});

test('a description is measured in code points', async () => {
  assert.equal((await upload({ description: '😀'.repeat(255) })).status, 200);
});

for (const [fault, fields, reason] of [
  ['a blank description', { description: ' ' }, /description: can't be blank/],
  ['a long description', { description: 'a'.repeat(256) }, /description: is too long/],
  ['a control character', { description: 'a\u0007' }, /description: contains invalid/],
  ['a dot in a tag', { tags: 'fine,St. Ives' }, /tags: is invalid/],
  ['no visibility', { visibility: null }, /visibility: is not included/],
  ['the visibility private', { visibility: 'private' }, /visibility: is not included/],
  ['the visibility public', { visibility: 'public', tags: 'a' }, /\("public"\) tags: is invalid/],
]) {
  test(`an upload with ${fault} is refused in plain text`, async () => {
    const reply = await upload(fields);
    assert.equal(reply.status, 400);
    assert.match(await reply.text(), reason);
    assert.match(reply.headers.get('Error'), reason);
    assert.equal(osm.uploads.length, 0);
  });
}

test('a gzipped file is pending until imported, when only its usable points are kept', async () => {
  const gpx = gpxOf(`<trkpt lat="5" lon="5"/>${timedPoint(91, 0)}${timedPoint(1.123456789, 2)}`);
  const id = await uploadForId({ content: gzipSync(gpx) });
  const show = async () => (await (await call(`/gpx/${id}.json`)).json()).trace;
  assert.deepEqual([(await show()).pending, (await show()).lat], [true, undefined]);

  await osm.finishImports();
  assert.deepEqual([(await show()).pending, (await show()).lat], [false, 1.1234568]);
  assert.equal(osm.uploads[0].points.length, 1);
  assert.equal(await (await call(`/gpx/${id}/data.gpx`)).text(), gpx);
});

test('with an import delay, the import runs by itself', { timeout: 30_000 }, async () => {
  await selfImporting.upload();
  let trace;
  do [trace] = await selfImporting.listTraces();
  while (trace.pending);
  assert.deepEqual([trace.lat, trace.lon], [1, 2]);
});

for (const [fault, content] of Object.entries({
  'no timed point': gpxOf('<trkpt lat="1" lon="2"/>'),
  'prefixed names': gpxOf(timedPoint(1, 2)).replaceAll('trkpt', 'gpx:trkpt'),
  'an unreadable time': gpxOf(timedPoint(1, 2) + timedPoint(1, 2, 'noon')),
  'cut-off XML': gpxOf(timedPoint(1, 2)).slice(0, -3),
  'cut-off gzip': gzipSync(gpxOf(timedPoint(1, 2))).subarray(0, -12),
})) {
  test(`a file with ${fault} is accepted, then vanishes`, async () => {
    const id = await uploadForId({ content });
    assert.equal((await listTraces()).length, 1);
    await osm.finishImports();
    assert.equal((await call(`/gpx/${id}.json`)).status, 404);
    assert.deepEqual(await listTraces(), []);
  });
}

test('others may see an identifiable trace but not a trackable one, and delete neither', async () => {
  const trackable = await uploadForId();
  const identifiable = await uploadForId({ visibility: 'identifiable' });
  const token = osm.issueToken('bob');
  assert.equal((await call(`/gpx/${trackable}`, { token })).status, 403);
  assert.equal((await call(`/gpx/${identifiable}/details`, { token })).status, 200);
  assert.equal((await call(`/gpx/${identifiable}`, { token, method: 'DELETE' })).status, 403);
  assert.deepEqual((await (await call('/user/gpx_files.json', { token })).json()).traces, []);

  assert.equal((await call(`/gpx/${identifiable}`, { method: 'DELETE' })).status, 200);
  assert.equal((await call(`/gpx/${identifiable}`)).status, 404);
});

test('replies are XML unless JSON is asked for', async () => {
  await upload({ description: 'Fish & chips' });
  const list = (Accept) => call('/user/gpx_files', { headers: { Accept } });
  assert.match(await (await list('*/*')).text(), /pending="true".*>\s*<description>Fish &amp; /);
  assert.equal((await (await list('application/json')).json()).version, '0.6');
  assert.equal((await list('text/csv')).status, 406);
});

test("the home page and a trace's page show a description as text", async () => {
  const id = await uploadForId({ description: '<b>Bold</b>' });
  await osm.finishImports();
  for (const path of ['/', `/user/alice/traces/${id}?as=alice`]) {
    assert.match(await (await fetch(osm.url + path)).text(), /&lt;b&gt;Bold&lt;\/b&gt;/);
  }
  assert.equal((await fetch(`${osm.url}/user/alice/traces/999`)).status, 404);
});

test("a trackable trace's page is found only by its owner, through their own list", async () => {
  await upload({ visibility: 'trackable' });
  const path = `/user/alice/traces/${osm.uploads.at(-1).id}`;
  const open = (address) => fetch(`${osm.url}${address}`);
  assert.equal((await open(path)).status, 404);
  assert.match(await (await open('/traces/mine')).text(), /Log in/);
  assert.ok((await (await open('/traces/mine?as=alice')).text()).includes(`${path}?as=alice`));
  assert.equal((await open(`${path}?as=alice`)).status, 200);
});
