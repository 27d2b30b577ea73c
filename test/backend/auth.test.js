import assert from 'node:assert/strict';
import { test } from 'node:test';
import jwt from 'jsonwebtoken';
import { createBackendClient } from '../helpers/backend-client.js';
import { assertRefused, setUpBackend } from '../helpers/backend-fixture.js';

const { addBackend, alice, authorize, backendUrl, bob, env, osm, signIn, sql, visitor } =
  await setUpBackend({ OSM_CLIENT_SECRET: 'a secret & more' });

const callBack = (json, client = visitor) => client.send('POST', '/auth/callback', { json });
const clientWith = (account) => createBackendClient(backendUrl, { ...alice.account, ...account });

test('a code and its verifier give the account and both tokens', async () => {
  const { code, codeVerifier } = await authorize('bob');
  const { accessToken, osmToken, userId, displayName } = (await callBack({ code, codeVerifier }))
    .body;

  assert.deepEqual([userId, displayName], [1002, 'bob']);
  assert.equal(osmToken, osm.issueToken('bob'));
  assert.equal((await clientWith({ accessToken }).get('/sync')).status, 200);
  assert.match(osm.requests('token')[0].headers['user-agent'], /^Treadline\/\d/);
});

test('neither token is stored', async () => {
  const stored = JSON.stringify(await sql('SELECT * FROM sessions'));
  assert.ok(stored.includes(`${alice.account.userId}`));
  assert.ok(!stored.includes(alice.account.osmToken));
  assert.ok(!stored.includes(alice.account.accessToken));
});

test('a wrong verifier, or a code used twice, is a 401', async () => {
  const grant = await authorize('alice');
  assertRefused(await callBack({ ...grant, codeVerifier: 'x'.repeat(43) }), 401, 'unauthorized');
  assert.equal((await callBack(grant)).status, 200);
  assertRefused(await callBack(grant), 401, 'unauthorized');
});

test('bad sign-in input names its field and never reaches OSM', async () => {
  const good = { code: 'a', codeVerifier: 'b' };
  const cases = [
    ['code', { ...good, code: '' }],
    ['code', { ...good, code: 7 }],
    ['codeVerifier', { code: 'a' }],
    ['redirectUri', { ...good, redirectUri: 'other://auth' }],
    ['body', []],
    ['body', undefined],
  ];
  for (const [field, json] of cases) {
    assertRefused(await callBack(json), 400, 'invalid_field', field);
  }
  assert.equal(osm.count('token'), 0);
});

test("a blocked user gets OSM's reason, and a silent OSM is a time-out", async () => {
  osm.fault('user', 'status', { status: 403, message: 'You are blocked.' });
  const blocked = await callBack(await authorize('alice'));
  assertRefused(blocked, 403, 'osm_forbidden');
  assert.equal(blocked.body.message, 'You are blocked.');

  const impatient = visitor.at(await addBackend({ OSM_TIMEOUT_MS: '200' }));
  osm.fault('token', 'hold');
  assertRefused(await callBack(await authorize('alice'), impatient), 504, 'osm_timeout');
});

test('every other route needs a live session', async () => {
  const { sid } = jwt.decode(alice.account.accessToken);
  const expired = await signIn('alice');
  const expiredId = jwt.decode(expired.account.accessToken).sid;
  await sql('UPDATE sessions SET expires_at = now() WHERE id = $1', [expiredId]);
  const badTokens = [
    'nonsense',
    alice.account.osmToken,
    jwt.sign({ sid }, 'another secret'),
    jwt.sign({ sid }, null, { algorithm: 'none' }),
    jwt.sign({ sid }, env.JWT_SECRET, { expiresIn: -1 }),
  ];
  const clients = [
    visitor,
    expired,
    ...badTokens.map((accessToken) => clientWith({ accessToken })),
  ];
  const routes = [
    ['POST', '/auth/signout'],
    ['DELETE', '/account'],
    ['GET', '/sync'],
    ['PUT', '/sync'],
    ['POST', '/traces'],
    ['GET', '/traces/1'],
    ['GET', '/nearby?bbox=0,0,0.1,0.1'],
  ];
  for (const client of clients) {
    for (const route of routes) assertRefused(await client.send(...route), 401, 'unauthorized');
  }
});

test("a call that acts at OSM needs the session's own OSM token", async () => {
  for (const osmToken of [null, bob.account.osmToken]) {
    const client = clientWith({ osmToken });
    assertRefused(await client.upload(), 401, 'unauthorized', 'X-OSM-Token');
    assertRefused(await client.get('/traces/1'), 401, 'unauthorized', 'X-OSM-Token');
  }
  assert.equal(osm.count(), 0);
});

test("sign-out revokes that session and leaves the user's other device working", async () => {
  const tablet = await signIn('alice');
  assert.equal((await tablet.send('POST', '/auth/signout')).status, 200);

  assertRefused(await tablet.get('/sync'), 401, 'unauthorized');
  assert.equal((await alice.upload()).status, 200);
});
