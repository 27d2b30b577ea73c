import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { MAX_JSON_BYTES, MAX_OPEN_UPLOADS_PER_USER } from '../../backend/src/config/limits.js';
import { clientNetwork } from '../../backend/src/utils/client-address.js';
import {
  assertRefused,
  eventually,
  openRequest,
  openUpload,
  setUpBackend,
} from '../helpers/backend-fixture.js';

const { addBackend, alice, bob, osm, sql, visitor } = await setUpBackend();

const repeat = (length, send) => Promise.all(Array.from({ length }, (_, index) => send(index)));
const countWithStatus = (replies, status) => replies.filter((it) => it.status === status).length;

const signInFrom = (backend, addresses) =>
  visitor.at(backend).send('POST', '/auth/callback', { headers: { 'X-Forwarded-For': addresses } });

beforeEach(() => sql('DELETE FROM rate_limits'));

test("a user's request rate is counted across backends, and holds nobody else up", async () => {
  const backends = await repeat(2, () => addBackend({ REQUESTS_PER_MINUTE: '100' }));
  const replies = await repeat(130, (index) => alice.at(backends[index % 2]).get('/sync'));

  assert.equal(countWithStatus(replies, 200), 100);
  const refusal = await alice.at(backends[0]).upload();
  assertRefused(refusal, 429, 'rate_limited');
  assert.ok(refusal.body.retryAfterS >= 1 && refusal.body.retryAfterS <= 60);
  assert.equal((await bob.at(backends[0]).get('/sync')).status, 200);
});

test('the count starts afresh when its minute is over', async () => {
  const [first, second] = await repeat(2, () => addBackend({ REQUESTS_PER_MINUTE: '1' }));
  await alice.at(first).get('/sync');
  await sql('UPDATE rate_limits SET expire = $1', [Date.now() + 1000]);

  await eventually(async () => (await alice.at(second).get('/sync')).status === 200);
  assertRefused(await alice.at(second).get('/sync'), 429, 'rate_limited');
});

test('by default, sign-ins are counted by the address that the proxy saw, less its port', async () => {
  const backend = await addBackend({ SIGN_INS_PER_MINUTE: '2' });
  const replies = await repeat(5, (index) =>
    signInFrom(backend, `192.0.2.${index}, 203.0.113.1:${4000 + index}`),
  );

  assert.equal(countWithStatus(replies, 429), 3);
  assert.equal((await signInFrom(backend, '203.0.113.2')).status, 400);
  assert.doesNotMatch(JSON.stringify(await sql('SELECT * FROM rate_limits')), /203\.0\.113/);
});

test('with no load balancer, a forwarded address is not believed', async () => {
  const backend = await addBackend({ SIGN_INS_PER_MINUTE: '2', TRUSTED_PROXY_HOPS: '0' });
  const replies = await repeat(5, (index) => signInFrom(backend, `192.0.2.${index}`));
  assert.equal(countWithStatus(replies, 429), 3);
});

test('a client cannot choose the network under which it is counted', () => {
  const cases = [
    ['::ffff:10.0.0.2', '[2001:db8:0:1::7]:443', undefined, '2001:db8::'],
    ['::1', '2001:db8:0:ff::9', undefined, '2001:db8::'],
    ['100.64.0.2', '::ffff:203.0.113.1', undefined, '203.0.113.1'],
    ['10.0.0.2', undefined, undefined, '10.0.0.2'],
    ['10.0.0.2', 'unknown', undefined, '10.0.0.2'],
    ['198.51.100.1', '203.0.113.1', undefined, '198.51.100.1'],
    ['198.51.100.1', '192.0.2.1, 203.0.113.1, 10.0.0.3', 2, '203.0.113.1'],
  ];
  for (const [remoteAddress, forwarded, hops, network] of cases) {
    const request = { socket: { remoteAddress }, headers: { 'x-forwarded-for': forwarded } };
    assert.equal(clientNetwork(request, hops), network);
  }
});

test('an oversized JSON body is refused before it arrives, and also when compressed', async () => {
  const json = { 'Content-Type': 'application/json' };
  const announced = { ...json, 'Content-Length': MAX_JSON_BYTES + 1 };
  const { outgoing, reply } = openRequest(alice, 'PUT', '/sync', announced);
  assertRefused(await reply, 413, 'too_large', 'body');
  outgoing.destroy();

  const body = gzipSync(' '.repeat(MAX_JSON_BYTES + 1));
  const headers = { ...json, 'Content-Encoding': 'gzip' };
  assertRefused(await alice.send('PUT', '/sync', { body, headers }), 413, 'too_large', 'body');
});

test('a user can hold only so many uploads open, and abandoned ones stop counting', async () => {
  const uploads = Array.from({ length: MAX_OPEN_UPLOADS_PER_USER + 1 }, () => openUpload(alice));
  assertRefused(await Promise.race(uploads.map(({ reply }) => reply)), 429, 'rate_limited');
  assert.equal((await bob.upload()).status, 200);

  for (const { outgoing } of uploads) outgoing.destroy();
  await eventually(async () => (await alice.upload()).status === 200);
  assert.equal(osm.uploads.length, 2);
});

test('a slow OSM holds no database connection, so sync goes on', async () => {
  const client = alice.at(await addBackend({ DATABASE_POOL_SIZE: '1' }));
  const [uploads, downloads] = ['upload', 'trackpoints'].map((name) => osm.fault(name, 'hold'));
  const stuck = Promise.all([
    repeat(15, () => client.upload({ traceId: randomUUID() })),
    repeat(15, (index) => client.get(`/nearby?bbox=${index},0,${index}.1,0.1`)),
  ]);
  await Promise.all([uploads.held(15), downloads.held(2)]);

  assert.equal((await client.putSync({ settings: { units: 'imperial' } })).status, 200);
  assert.equal((await client.get('/sync')).body.settings.units, 'imperial');

  osm.clearFaults();
  assert.equal(countWithStatus((await stuck).flat(), 200), 30);
});
