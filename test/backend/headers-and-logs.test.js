import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gpxOf } from '../helpers/backend-client.js';
import { assertRefused, newZone, setUpBackend } from '../helpers/backend-fixture.js';

const APP_ORIGIN = 'https://app.test';
const { addProcess, alice, authorize, osm, visitor } = await setUpBackend({
  CORS_ORIGINS: APP_ORIGIN,
});

test('every reply, an error too, has the security headers and may not be cached', async () => {
  const missing = await visitor.get('/nowhere');
  assertRefused(missing, 404, 'not_found');
  for (const { headers } of [missing, await alice.get('/sync')]) {
    assert.equal(headers.get('Cache-Control'), 'no-store');
    assert.equal(headers.get('X-Content-Type-Options'), 'nosniff');
    assert.match(headers.get('Strict-Transport-Security'), /max-age=\d+/);
    assert.match(headers.get('Content-Security-Policy'), /default-src 'none'/);
    assert.equal(headers.get('X-Powered-By'), null);
  }
});

test('only listed origins may call from a browser', async () => {
  const preflight = async (origin) => {
    const headers = { Origin: origin, 'Access-Control-Request-Headers': 'x-osm-token' };
    return (await visitor.send('OPTIONS', '/traces', { headers })).headers;
  };
  const listed = await preflight(APP_ORIGIN);
  assert.equal(listed.get('Access-Control-Allow-Origin'), APP_ORIGIN);
  assert.equal(listed.get('Access-Control-Allow-Headers'), 'x-osm-token');
  assert.equal((await preflight('https://other.test')).get('Access-Control-Allow-Origin'), null);
});

test('the log holds no coordinate, box or token, whatever goes wrong', async () => {
  const backend = await addProcess({ SHUTDOWN_GRACE_MS: '10000' });
  const client = alice.at(backend);
  const grant = await authorize('alice');
  const area = '/nearby?bbox=8.654321,47.123456,8.7,47.2';

  await client.send('POST', '/auth/callback', { json: grant });
  await client.putSync({ zones: [newZone()] });
  await client.send('PUT', '/sync', { json: {}, body: '{"lat": 47.123456,' });
  await client.upload({ gpx: gpxOf().slice(0, -30) });
  await client.get(`/47.123456?token=${alice.account.accessToken}`);
  await client.get('/traces/47.123456');
  osm.fault('trackpoints', 'status', { status: 200, message: '<gpx></at47.123456>', times: 1 });
  osm.fault('trackpoints', 'loseReply', { times: 1 });
  for (let tries = 0; tries < 3; tries += 1) await client.get(area);
  osm.fault('list', 'status', { status: 200, message: 'at 47.123456', times: 1 });
  for (let tries = 0; tries < 2; tries += 1) await client.upload();
  await backend.stop('SIGTERM');

  const log = backend.output();
  assert.match(log, /GET \/nearby 200 \d+ ms/);
  assert.match(log, /"kind":"SyntaxError"/);
  const { accessToken, osmToken } = alice.account;
  const places = ['47.1234', '8.6543', '54.4609', '12.3456'];
  for (const secret of [...places, accessToken, osmToken, grant.code, grant.codeVerifier]) {
    assert.ok(!log.includes(secret), secret);
  }
});
