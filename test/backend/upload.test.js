import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { MAX_TRACE_POINTS } from '@treadline/contract/track.js';
import { MAX_UPLOAD_BYTES } from '../../backend/src/config/limits.js';
import { gpxOf, gpxWithPoints, uploadForm } from '../helpers/backend-client.js';
import { assertRefused, openUpload, setUpBackend } from '../helpers/backend-fixture.js';

const { alice, bob, osm, sql } = await setUpBackend();

const pointOf = (attributes, time = '2026-05-01T08:00:00Z') =>
  `<trkpt ${attributes}><time>${time}</time></trkpt>`;

const BAD_POSITIONS = [
  'lat="91" lon="2"',
  'lat="1,5" lon="2"',
  'lat="1"',
  'lat="1e-7" lon="2"',
  'lat="0x10" lon="2"',
];

beforeEach(() => sql('DELETE FROM uploads'));

test('OSM gets the file gzipped, named after the trace id, with tidy details', async () => {
  const { body } = await alice.upload({
    traceId: '0F8FAD5B-D9CB-469F-A165-70867728950E',
    description: ' Peña "Alta" & <back>\nagain 🥾 ',
    tags: ' a, ,b,a ',
    visibility: 'identifiable',
  });

  const [{ id, login, name, description, tags, visibility, isGzipped, text }] = osm.uploads;
  assert.equal(body.remoteId, id);
  assert.deepEqual(
    { login, name, description, tags, visibility, isGzipped, gpx: text() },
    {
      login: 'alice',
      name: '0f8fad5bd9cb469fa16570867728950e.gpx',
      description: 'Peña "Alta" & <back> again 🥾',
      tags: ['a', 'b'],
      visibility: 'identifiable',
      isGzipped: true,
      gpx: gpxOf(),
    },
  );
  assert.match(osm.requests('upload')[0].headers['user-agent'], /^Treadline\/\d/);
});

test('a lone tag of two words stays one tag', async () => {
  await alice.upload({ tags: 'Lake District' });
  assert.deepEqual(osm.uploads[0].tags, ['Lake District']);
});

test("without a trace id, the file's content is the key, for each user apart", async () => {
  const replies = [
    await alice.upload({ tags: null }),
    await alice.upload({ description: 'Reworded' }),
    await alice.upload({ gpx: gpxWithPoints(3) }),
    await bob.upload(),
  ];
  const [first, second, third] = osm.uploads.map(({ id }) => id);
  assert.equal(osm.uploads.length, 3);
  assert.deepEqual(
    replies.map(({ body }) => body.remoteId),
    [first, first, second, third],
  );
});

test('a bad field is named, and nothing reaches OSM', async () => {
  const cases = [
    ['description', { description: ' ' }],
    ['description', { description: null }],
    ['description', { description: 'x'.repeat(256) }],
    ['description', { description: 'x'.repeat(200_000) }],
    ['tags', { tags: 'st. ives' }],
    ['tags[0]', { 'tags[0]': 'walk' }],
    ['visibility', { visibility: 'private' }],
    ['visibility', { visibility: null }],
    ['traceId', { traceId: '../walk' }],
    ['file', { gpx: null }],
    ['file', { gpx: null, file: gpxOf() }],
    ['track', { gpx: null, track: new Blob([gpxOf()]) }],
  ];
  for (const [field, fields] of cases) {
    assertRefused(await alice.upload(fields), 400, 'invalid_field', field);
  }
  const body = uploadForm();
  body.append('description', 'Twice');
  assertRefused(await alice.send('POST', '/traces', { body }), 400, 'invalid_field', 'description');
  assertRefused(await alice.send('POST', '/traces', { json: {} }), 400, 'invalid_field', 'file');

  const cutOff = openUpload(alice);
  cutOff.outgoing.end(gpxOf());
  assertRefused(await cutOff.reply, 400, 'invalid_field', 'body');
  assert.equal(osm.count(), 0);
});

test('a file that OSM could not import is refused first, with the cause', async () => {
  const cases = [
    [/not complete/, ''],
    [/not complete/, 'lat,lon\n1,2'],
    [/not complete/, gpxOf().slice(0, -10)],
    [/uncompressed/, gzipSync(gpxOf())],
    [/not complete/, '<!DOCTYPE gpx [<!ENTITY own "text">]><gpx>&own;</gpx>'],
    [/root element/, '<kml></kml>'],
    [/no track point with a time/, gpxOf('<trkpt lat="1" lon="2"/><time>2026</time>')],
    ...BAD_POSITIONS.map((position) => [/decimal lat and lon/, gpxOf(pointOf(position))]),
    [/unreadable time/, gpxOf(pointOf('lat="1" lon="2"', 'noon'))],
    [/nested/, `<gpx>${'<a>'.repeat(100)}`],
    [/too long/, `<gpx><!--${'x'.repeat(2_100_000)}`],
  ];
  for (const [cause, gpx] of cases) {
    const reply = await alice.upload({ gpx });
    assertRefused(reply, 400, 'not_gpx', 'file');
    assert.match(reply.body.message, cause);
  }
  assert.equal(osm.count(), 0);
});

test('points that OSM skips do not cost a file its good ones', async () => {
  const points = [...BAD_POSITIONS, 'lat="+.5" lon="2."'].map((position) => pointOf(position));
  assert.equal((await alice.upload({ gpx: gpxOf(points.join('')) })).status, 200);
  await osm.finishImports();
  assert.deepEqual(
    osm.uploads[0].points.map(({ lat, lon }) => [lat, lon]),
    [[0.5, 2]],
  );
});

test('a file as other programs save it goes through byte for byte', async () => {
  const point = pointOf(`lon=' -3.5' lat='0'`, '\r\n<![CDATA[2026-05-01T10:00:00.25+02:00]]> ');
  const gpx = `\ufeff${gpxOf(`<trkpt lat="1" lon="2"/>\r\n${point}<x:y xmlns:x="urn:x"/>`)}\r\n`;
  assert.equal((await alice.upload({ gpx })).status, 200);
  assert.equal(osm.uploads[0].text(), gpx);
});

test('a file that is too large, or is not GPX, is refused before the rest arrives', async () => {
  const oversized = openUpload(alice, { 'Content-Length': 2 * MAX_UPLOAD_BYTES });
  const wrongKind = openUpload(alice);
  wrongKind.outgoing.write(`<html>${' '.repeat(100)}`);

  assertRefused(await oversized.reply, 413, 'too_large', 'file');
  assertRefused(await wrongKind.reply, 400, 'not_gpx', 'file');
  for (const { outgoing } of [oversized, wrongKind]) outgoing.destroy();
});

test('a million points fit, and one more does not', async () => {
  const gpx = gpxWithPoints(MAX_TRACE_POINTS);
  assert.equal((await alice.upload({ gpx })).status, 200);
  assert.ok(osm.uploads[0].text() === gpx);

  const tooLong = await alice.upload({ gpx: gpxWithPoints(MAX_TRACE_POINTS + 1) });
  assertRefused(tooLong, 413, 'too_large', 'file');
});

test('a trace is processing, then published, then gone', async () => {
  const { remoteId } = (await alice.upload()).body;
  const readStatus = async () => (await alice.get(`/traces/${remoteId}`)).body.status;

  assert.equal(await readStatus(), 'processing');
  await osm.finishImports();
  assert.equal(await readStatus(), 'published');
  assertRefused(await bob.get(`/traces/${remoteId}`), 403, 'osm_forbidden');
  osm.deleteTrace(remoteId);
  assert.equal(await readStatus(), 'gone');
});

test('a failed status call is not "gone", and a bad id is named', async () => {
  osm.fault('trace', 'status', { status: 503 });
  assertRefused(await alice.get('/traces/7'), 503, 'osm_unavailable');
  for (const id of ['0', 'abc', '1.5', '1%2Fdata', '9'.repeat(30)]) {
    assertRefused(await alice.get(`/traces/${id}`), 400, 'invalid_field', 'remoteId');
  }
  assertRefused(await alice.get('/traces/%zz'), 400, 'invalid_field', 'path');
});
