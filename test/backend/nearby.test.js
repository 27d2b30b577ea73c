import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { assertRefused, eventually, setUpBackend } from '../helpers/backend-fixture.js';

const { addBackend, alice, bob, osm, osmUrl, sql } = await setUpBackend();

const AREA = '/nearby?bbox=10,20,10.1,20.1';

const walk = (length, lon) =>
  Array.from({ length }, (_, index) => ({ lat: 20.02 + index / 1e5, lon, timeMs: index * 1000 }));

const { id } = osm.addPublicTrace({ points: walk(2, 10.05), login: 'a b', description: 'R&D' });

beforeEach(() => sql('TRUNCATE nearby_pages, download_pauses'));

test('an area gives its points and their traces, gzipped or not', async () => {
  for (const encoding of ['gzip', 'identity']) {
    const { body, headers } = await alice.get(AREA, { headers: { 'Accept-Encoding': encoding } });
    assert.equal(headers.get('Content-Encoding') ?? 'identity', encoding);
    assert.deepEqual(body, {
      points: [
        { lat: 20.02, lon: 10.05 },
        { lat: 20.02001, lon: 10.05 },
      ],
      hasMore: false,
      traces: [
        {
          kind: 'identifiable',
          id,
          name: 'survey.gpx',
          description: 'R&D',
          user: 'a b',
          url: `${osmUrl}/user/a%20b/traces/${id}`,
          startedAt: '1970-01-01T00:00:00.000Z',
          endedAt: '1970-01-01T00:00:01.000Z',
          speedMps: 1.1,
          segments: [{ start: 0, count: 2 }],
        },
      ],
    });
  }
});

test('OSM is not told who is looking', async () => {
  await alice.get(AREA);
  assert.equal(osm.requests('trackpoints')[0].headers.authorization, undefined);
});

test('nor does the key of a cached page tell where', async () => {
  await alice.get(AREA);
  const [{ key }] = await sql('SELECT key FROM nearby_pages');
  assert.match(key, /^[\da-f]{64}$/);
});

test('a full page says that there is more', async () => {
  osm.addPublicTrace({ points: walk(5_010, 11.05) });
  const read = async (page) => {
    const { body } = await alice.get(`/nearby?bbox=11,20,11.1,20.1&page=${page}`);
    return [body.points.length, body.hasMore];
  };
  assert.deepEqual(await read(0), [5_000, true]);
  assert.deepEqual(await read(1), [10, false]);
  assert.deepEqual(await read(2), [0, false]);
});

test('one box, however it is written, is fetched once in ten minutes', async () => {
  const age = (interval) =>
    sql('UPDATE nearby_pages SET expires_at = expires_at - $1::interval', [interval]);
  await alice.get(AREA);
  await age('9 minutes');
  assert.equal((await bob.get('/nearby?page=0&bbox=10.000, 20,10.10,20.1')).status, 200);
  assert.equal(osm.count('trackpoints'), 1);

  await age('1 minute');
  await alice.get(AREA);
  assert.equal(osm.count('trackpoints'), 2);
});

test('a bad box or page is named, not repeated, and never reaches OSM', async () => {
  const boxes = ['', '7,7,7.1', '7,7,7.1,7.1,7', '7,,7.1,0.1', '0x7,7,7.1,7.1', '7.1,7,7,7.1'];
  for (const bbox of [...boxes, '7,7,7.26,7.1', '7,7,7.1,7.26', '180,7,180.1,7.1', '7&bbox=7']) {
    const reply = await alice.get(`/nearby?bbox=${bbox}`);
    assertRefused(reply, 400, 'invalid_field', 'bbox');
    assert.doesNotMatch(reply.body.message, /7/);
  }
  assertRefused(await alice.get('/nearby'), 400, 'invalid_field', 'bbox');
  for (const page of ['-1', '1.5', 'two', '', '1000']) {
    assertRefused(await alice.get(`${AREA}&page=${page}`), 400, 'invalid_field', 'page');
  }
  assert.equal(osm.count(), 0);
});

test('boxes right at the limits are served', async () => {
  for (const bbox of ['0.3,0.3,0.55,0.55', '179.75,89.75,180,90', '-1e-7,-90,0.1,-89.9']) {
    assert.equal((await alice.get(`/nearby?bbox=${bbox}`)).status, 200, bbox);
  }
});

test('a failure is reported, is not cached, and never signs the user out', async () => {
  const cases = [
    ['status', { status: 401 }, 502, 'osm_unreachable'],
    ['status', { status: 200, message: '<html></html>' }, 502, 'osm_unreachable'],
    ['cutReply', {}, 502, 'osm_unreachable'],
  ];
  for (const [kind, options, status, code] of cases) {
    osm.fault('trackpoints', kind, { ...options, times: 1 });
    assertRefused(await alice.get(AREA), status, code);
  }
  assert.equal((await alice.get(AREA)).body.points.length, 2);
});

test('a silent OSM times out, which frees its download connection and pauses downloads', async () => {
  const impatient = alice.at(await addBackend({ OSM_TIMEOUT_MS: '200' }));
  osm.fault('trackpoints', 'hold');
  assertRefused(await impatient.get(AREA), 504, 'osm_timeout');
  assert.deepEqual(await sql('SELECT * FROM tickets'), []);
  assertRefused(await bob.get(AREA), 429, 'osm_rate_limited');
});

test("OSM's 503 pauses downloads too", async () => {
  osm.fault('trackpoints', 'status', { status: 503, times: 1 });
  assertRefused(await alice.get(AREA), 503, 'osm_unavailable');
  assertRefused(await bob.get(AREA), 429, 'osm_rate_limited');
  assert.equal(osm.count('trackpoints'), 1);
});

test('one user who queues 100 pages does not keep another waiting', async () => {
  const holdNext = (times) => osm.fault('trackpoints', 'hold', { times });
  const isBobsPage = ({ query }) => query.page === '99';
  let fault = holdNext(2);
  const queued = Array.from({ length: 100 }, (_, page) => alice.get(`${AREA}&page=${page}`));
  await fault.held(2);
  const bobs = bob.get(`${AREA}&page=99`);

  await eventually(async () => {
    const earlier = fault;
    fault = holdNext(2);
    earlier.release();
    await fault.held(2);
    return osm.requests('trackpoints').some(isBobsPage);
  });
  const turn = osm.count('trackpoints');
  osm.fault('trackpoints', 'status', { status: 503 });
  fault.release();
  await Promise.all(queued);

  assert.equal((await bobs).status, 200);
  assert.ok(turn < 50, `Bob's page was download ${turn}`);
});

test('two users who wait for one page leave the other connection free', async () => {
  const fault = osm.fault('trackpoints', 'hold', { times: 1 });
  const waiting = Promise.all([alice.get(AREA), bob.get(AREA)]);
  await fault.held();
  for (const page of [1, 2]) assert.equal((await bob.get(`${AREA}&page=${page}`)).status, 200);
  fault.release();

  for (const { body } of await waiting) assert.equal(body.points.length, 2);
  assert.equal(osm.count('trackpoints'), 3);
});

test("every backend waits out OSM's 429, and still serves what is cached", async () => {
  const elsewhere = bob.at(await addBackend());
  await alice.get(AREA);
  osm.fault('trackpoints', 'status', { status: 429, retryAfterS: 90, times: 1 });
  assert.equal((await alice.get(`${AREA}&page=1`)).body.retryAfterS, 90);

  assertRefused(await elsewhere.get(`${AREA}&page=2`), 429, 'osm_rate_limited');
  assert.equal((await elsewhere.get(AREA)).status, 200);
  assert.equal(osm.count('trackpoints'), 2);

  await sql('UPDATE download_pauses SET expires_at = now()');
  assert.equal((await elsewhere.get(`${AREA}&page=2`)).status, 200);
});
