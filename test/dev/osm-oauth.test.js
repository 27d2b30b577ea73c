import assert from 'node:assert/strict';
import { test } from 'node:test';
import { authorizeAt } from '../helpers/authorize.js';
import { startOsmWithClient } from '../helpers/osm-client.js';

const { osm, call } = await startOsmWithClient();
const { osm: confidential } = await startOsmWithClient({ clientSecret: 'hush' });

const REQUEST = {
  response_type: 'code',
  client_id: 'treadline-dev',
  redirect_uri: 'treadline://auth',
  scope: 'read_prefs write_gpx',
  state: 'a b',
};

const post = (url, fields, headers) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields), headers, redirect: 'manual' });

const openLogin = (changes) =>
  fetch(`${osm.url}/oauth2/authorize?${new URLSearchParams({ ...REQUEST, ...changes })}`, {
    redirect: 'manual',
  });

const tokenFields = async (login = 'alice', server = osm) => {
  const { code, codeVerifier, redirectUri } = await authorizeAt(server.url, login);
  return {
    grant_type: 'authorization_code',
    client_id: 'treadline-dev',
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  };
};

const exchange = async (fields, { server = osm, headers } = {}) => {
  const reply = await post(`${server.url}/oauth2/token`, fields, headers);
  return { status: reply.status, ...(await reply.json()) };
};

test('the login page offers both logins and Deny, and leaves the opener reachable', async () => {
  const reply = await openLogin({ state: '"><script>' });
  const page = await reply.text();
  for (const text of ['Continue as alice', 'Continue as bob', 'Deny'])
    assert.ok(page.includes(text));
  assert.doesNotMatch(page, /<script>/);
  assert.equal(reply.headers.get('Cross-Origin-Opener-Policy'), null);
});

test('approval and denial both return to the app with its state', async () => {
  const answer = async (choice) => {
    const reply = await post(`${osm.url}/oauth2/authorize`, { ...REQUEST, ...choice });
    return reply.headers.get('Location');
  };
  assert.match(await answer({ login_hint: 'bob' }), /^treadline:\/\/auth\?code=.+&state=a\+b$/);
  assert.match(await answer({ deny: 'yes' }), /\?error=access_denied&.+&state=a\+b$/);
});

test('any loopback port is accepted', async () => {
  const reply = await openLogin({ redirect_uri: 'http://127.0.0.1:5/auth', login_hint: 'alice' });
  assert.match(reply.headers.get('Location'), /^http:\/\/127\.0\.0\.1:5\/auth\?code=/);
});

for (const change of [
  { client_id: 'other' },
  { redirect_uri: 'http://localhost:8081/auth' },
  { redirect_uri: 'http://127.0.0.1:8081/' },
  { redirect_uri: 'treadline://auth#here' },
  { response_type: 'token' },
  { scope: '' },
  { scope: 'read_prefs write_api' },
  { code_challenge: 'abc' },
]) {
  test(`${JSON.stringify(change)} gets an error page and no redirect`, async () => {
    const reply = await openLogin({ ...change, login_hint: 'alice' });
    assert.equal(reply.status, 400);
    assert.equal(reply.headers.get('Location'), null);
  });
}

for (const [change, status, error] of [
  [{ code_verifier: '' }, 400, 'invalid_request'],
  [{ redirect_uri: '' }, 400, 'invalid_request'],
  [{ code_verifier: 'wrong' }, 400, 'invalid_grant'],
  [{ redirect_uri: 'treadline://auth' }, 400, 'invalid_grant'],
  [{ code: 'wrong' }, 400, 'invalid_grant'],
  [{ grant_type: 'password' }, 400, 'unsupported_grant_type'],
  [{ client_id: 'other' }, 401, 'invalid_client'],
  [{ client_secret: 'wrong' }, 401, 'invalid_client'],
]) {
  test(`an exchange with ${JSON.stringify(change)} gets ${error}`, async () => {
    const reply = await exchange({ ...(await tokenFields()), ...change });
    assert.deepEqual([reply.status, reply.error], [status, error]);
  });
}

test('a verifier with no earlier challenge fails', async () => {
  const location = (await openLogin({ login_hint: 'alice' })).headers.get('Location');
  const code = new URL(location).searchParams.get('code');
  const fields = { ...(await tokenFields()), code, redirect_uri: REQUEST.redirect_uri };
  assert.equal((await exchange(fields)).error, 'invalid_grant');
  assert.equal((await exchange({ ...fields, code_verifier: '' })).scope, REQUEST.scope);
});

test('the token endpoint takes only forms', async () => {
  const reply = await fetch(`${osm.url}/oauth2/token`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(await tokenFields()),
  });
  assert.equal(reply.status, 415);
});

test('a code works once, and for ten minutes', async (t) => {
  const [used, old] = [await tokenFields(), await tokenFields()];
  assert.equal((await exchange(used)).token_type, 'Bearer');
  assert.equal((await exchange(used)).error, 'invalid_grant');
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 600_001 });
  assert.equal((await exchange(old)).error, 'invalid_grant');
});

test("a user's sign-ins share one token until it is revoked", async () => {
  const signIn = async (login) => (await exchange(await tokenFields(login))).access_token;
  const revoke = (fields) => post(`${osm.url}/oauth2/revoke`, fields);
  const token = await signIn('alice');
  assert.equal(await signIn('alice'), token);
  assert.notEqual(await signIn('bob'), token);

  assert.equal((await revoke({ token, client_id: 'other' })).status, 403);
  const { user } = await (await call('/user/details.json', { token })).json();
  assert.deepEqual([user.id, user.display_name], [1001, 'alice']);

  assert.equal((await revoke({ token, client_id: 'treadline-dev' })).status, 200);
  assert.notEqual(await signIn('alice'), token);
  assert.equal((await call('/user/details.json', { token })).status, 401);
});

test('a confidential client needs its secret, in the form or as HTTP Basic', async () => {
  const statusWith = async (change, headers) => {
    const fields = { ...(await tokenFields('alice', confidential)), ...change };
    return (await exchange(fields, { server: confidential, headers })).status;
  };
  assert.equal(await statusWith({}), 401);
  assert.equal(await statusWith({ client_secret: 'hush' }), 200);
  assert.equal(await statusWith({}, { Authorization: `Basic ${btoa('treadline-dev:hush')}` }), 200);
});
