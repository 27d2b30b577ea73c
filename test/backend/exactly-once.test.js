import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { assertRefused, bulkyGpx, eventually, setUpBackend } from '../helpers/backend-fixture.js';

const { addBackend, alice, osm, sql } = await setUpBackend();

let traceId;
beforeEach(() => {
  traceId = randomUUID();
});

const upload = (client = alice) => client.upload({ traceId });

const assertOneTrace = (reply) => {
  assert.deepEqual(
    [reply.body.remoteId],
    osm.uploads.map(({ id }) => id),
  );
};

const letTimePass = (interval) =>
  sql('UPDATE uploads SET delivered_at = delivered_at - $1::interval', [interval]);

test('a double tap makes one trace, and both taps get its id', async () => {
  (await Promise.all([upload(), upload()])).forEach(assertOneTrace);
});

test('the upload goes on when the phone stops listening, and a retry gets the id', async () => {
  const fault = osm.fault('list', 'hold');
  const phone = new AbortController();
  const lost = assert.rejects(alice.upload({ traceId }, { signal: phone.signal }));
  await fault.held();
  phone.abort();
  await lost;
  fault.release();

  await eventually(() => osm.uploads.length === 1);
  assertOneTrace(await upload());
});

test("with the backend's own record gone, the trace is found by its name", async () => {
  await upload();
  await sql('DELETE FROM uploads');
  assertOneTrace(await upload());
});

test('nothing is sent while the traces at OSM cannot be listed', async () => {
  osm.fault('list', 'status', { status: 500, times: 1 });
  osm.fault('list', 'status', { status: 200, message: '{}', times: 1 });
  osm.fault('list', 'cutReply', { times: 1 });
  for (let tries = 0; tries < 3; tries += 1) assertRefused(await upload(), 502, 'osm_unreachable');

  assert.equal(osm.count('upload'), 0);
  assertOneTrace(await upload());
});

for (const kind of ['loseReply', 'cutReply']) {
  test(`the id is looked up when OSM's reply goes missing (${kind})`, async () => {
    osm.fault('upload', kind);
    assertOneTrace(await upload());
  });
}

test('the id is looked up when OSM takes the file and stays silent', async () => {
  osm.fault('upload', 'holdReply');
  assertOneTrace(await upload(alice.at(await addBackend({ OSM_UPLOAD_TIMEOUT_MS: '1500' }))));
});

const UNCLEAR_ANSWERS = {
  'a dropped connection': {},
  'a 500': { status: 500 },
  'a 503 from the CDN': { status: 503 },
  'a 200 that holds no id': { status: 200 },
};
for (const [answer, options] of Object.entries(UNCLEAR_ANSWERS)) {
  test(`after ${answer}, a file that OSM is still working on is not sent again`, async () => {
    const fault = osm.fault('upload', 'listLater', options);
    for (const reply of [await upload(), await upload()]) {
      assertRefused(reply, 409, 'outcome_unknown');
      assert.match(reply.body.message, /10 min/);
    }
    fault.release();
    assertOneTrace(await upload());
  });
}

test('a file that never turns up is sent again after ten minutes, and no sooner', async () => {
  osm.fault('upload', 'status', { status: 500, times: 1 });
  assert.equal((await upload()).body.retryAfterS, 600);

  await letTimePass('9 minutes');
  const early = await upload();
  assertRefused(early, 409, 'outcome_unknown');
  assert.ok(early.body.retryAfterS <= 60);
  assert.equal(early.headers.get('Retry-After'), `${early.body.retryAfterS}`);
  assert.equal(osm.count('upload'), 1);

  await letTimePass('1 minute');
  assertOneTrace(await upload());
});

const REFUSALS = [
  [400, 400, 'osm_rejected'],
  [401, 401, 'unauthorized'],
  [403, 403, 'osm_forbidden'],
  [408, 504, 'osm_timeout'],
  [413, 413, 'too_large'],
  [429, 429, 'osm_rate_limited'],
  [503, 503, 'osm_unavailable'],
  [509, 429, 'osm_rate_limited'],
];
for (const [osmStatus, status, code] of REFUSALS) {
  test(`OSM's ${osmStatus} becomes ${code} and allows an immediate retry`, async () => {
    osm.fault('upload', 'status', { status: osmStatus, times: 1 });
    assertRefused(await upload(), status, code);
    assertOneTrace(await upload());
  });
}

test('a connection cut before OSM had the whole file allows an immediate retry', async () => {
  osm.fault('upload', 'cutRequest', { times: 1 });
  assertRefused(await alice.upload({ traceId, gpx: bulkyGpx() }), 502, 'osm_unreachable');
  assertOneTrace(await upload());
});

test('a time-out before OSM had the whole file allows an immediate retry', async () => {
  const impatient = alice.at(await addBackend({ OSM_UPLOAD_TIMEOUT_MS: '500' }));
  const fault = osm.fault('upload', 'hold');
  assertRefused(await impatient.upload({ traceId, gpx: bulkyGpx() }), 504, 'osm_timeout');
  fault.release();
  assertOneTrace(await upload());
});

test('an attempt that stalls and loses its turn cannot complete a second copy', async () => {
  const fault = osm.fault('list', 'holdReply', { times: 1 });
  const stalled = upload();
  await fault.held();
  await sql('DELETE FROM tickets');

  const overtaking = await upload();
  fault.release();

  assertRefused(await stalled, 409, 'upload_in_progress');
  assertOneTrace(overtaking);
  assertOneTrace(await upload());
});
