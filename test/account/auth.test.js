import assert from 'node:assert/strict';
import { after, before, describe, mock, test } from 'node:test';
import { holdNextReply, launchPhone, offline } from '../helpers/launch-phone.js';
import { startServers } from '../helpers/servers.js';

let servers;
before(async () => {
  servers = await startServers();
});
after(() => servers.close());

const SIGNED_OUT = { status: 'signedOut', account: null, ownerId: null, erasure: null };

const statusOf = (device) => device.services.auth.state.getState().status;
const callWith = async (token, method, path) => {
  const headers = { Authorization: `Bearer ${token}` };
  return (await fetch(`${servers.backendUrl}${path}`, { method, headers })).status;
};
const revoke = async (device) =>
  callWith(await device.services.auth.getToken(), 'POST', '/auth/signout');

describe('signing in', () => {
  test('keeps both tokens in secure storage only, and tags crash reports', async () => {
    const device = await launchPhone(servers, 'alice');
    const { account, ownerId } = device.services.auth.state.getState();
    assert.deepEqual([account.displayName, ownerId], ['alice', account.userId]);
    assert.equal(device.crashUserId, account.userId);
    assert.equal(await callWith(await device.services.auth.getToken(), 'GET', '/sync'), 200);
    assert.equal(device.secrets.size, 2);
    const plainText = [...device.values.values(), JSON.stringify(account)].join();
    for (const token of device.secrets.values()) assert.ok(!plainText.includes(token));
  });

  test('opens one login page for two taps', async () => {
    const device = await launchPhone(servers);
    device.authorize = mock.fn(() => servers.authorize('alice'));
    await Promise.all([device.services.auth.signIn(), device.services.auth.signIn()]);
    assert.equal(device.authorize.mock.callCount(), 1);
  });

  const wrongVerifier = async () => ({
    ...(await servers.authorize('alice')),
    codeVerifier: 'x'.repeat(43),
  });
  const FAILURES = {
    'auth.cancelled': { authorize: () => ({ type: 'cancelled' }) },
    'auth.denied': { authorize: () => ({ type: 'denied' }) },
    'auth.failed': { authorize: () => ({ type: 'failed' }) },
    'auth.refused': { authorize: wrongVerifier },
    'network.offline': { fetch: offline },
    'network.garbled': { fetch: async () => Response.json({ welcome: true }) },
    'auth.keychainFailed': { broken: new Set(['keychain']) },
    'settings.saveFailed': { broken: new Set(['writing']) },
  };
  for (const [code, fault] of Object.entries(FAILURES)) {
    test(`leaves the user signed out after ${code}`, async () => {
      const device = await launchPhone(servers);
      Object.assign(device, { authorize: () => servers.authorize('alice') }, fault);
      await assert.rejects(device.services.auth.signIn(), { code });
      assert.deepEqual(device.services.auth.state.getState(), SIGNED_OUT);
      assert.equal(await device.services.auth.getToken(), null);
    });
  }
});

describe('launching', () => {
  test('works offline, and without waiting for a slow backend', async () => {
    const device = await launchPhone(servers, 'alice');
    const held = holdNextReply(device);
    assert.equal((await device.relaunch()).auth.state.getState().status, 'signedIn');
    (await held)();
    device.fetch = offline;
    await device.relaunch();
    await assert.rejects(device.services.sync.syncNow(), { code: 'network.offline' });
    assert.equal(statusOf(device), 'signedIn');
  });

  test('with a locked keychain signs nobody out', async () => {
    const device = await launchPhone(servers, 'alice');
    device.broken.add('keychain');
    await device.relaunch();
    await assert.rejects(device.services.sync.syncNow(), { code: 'auth.keychainFailed' });
    device.broken.clear();
    await device.services.sync.syncNow();
    assert.equal(statusOf(device), 'signedIn');
  });

  test('with unreadable storage fails, keeps the tokens and can be tried again', async () => {
    const device = await launchPhone(servers, 'alice');
    device.broken.add('reading');
    await assert.rejects(device.relaunch(), { code: 'auth.unreadable' });
    device.broken.clear();
    await device.runtime.start();
    await device.services.sync.syncNow();
    assert.equal(statusOf(device), 'signedIn');
  });

  test('with a damaged account record asks for a new sign-in', async () => {
    const device = await launchPhone(servers, 'alice');
    device.values.set('treadline.account', '{');
    assert.equal((await device.relaunch()).auth.state.getState().status, 'signedOut');
  });

  test('after a reinstall drops the tokens that the keychain kept', async () => {
    const device = await launchPhone(servers, 'alice');
    device.values.clear();
    await device.relaunch();
    assert.deepEqual([statusOf(device), device.secrets.size], ['signedOut', 0]);
  });
});

describe('a rejected token', () => {
  test('leads to Sign-in but keeps the owner, also after a restart', async () => {
    const device = await launchPhone(servers, 'alice');
    const expected = { ...SIGNED_OUT, ownerId: device.services.auth.state.getState().ownerId };
    const { services } = device;
    await revoke(device);
    await assert.rejects(device.services.sync.syncNow(), { code: 'network.unauthorized' });
    assert.equal(device.services, services);
    assert.equal(device.secrets.size, 0);
    assert.deepEqual(device.services.auth.state.getState(), expected);
    assert.deepEqual((await device.relaunch()).auth.state.getState(), expected);
    assert.equal(device.services.preferences.state.getState().isLoaded, true);
  });

  test('does not end a newer session', async () => {
    const device = await launchPhone(servers, 'alice');
    await revoke(device);
    const held = holdNextReply(device);
    const stale = device.services.backend.request('GET', '/sync');
    const release = await held;
    await device.signIn('alice');
    release();
    await assert.rejects(stale, { code: 'network.unauthorized' });
    await device.services.sync.syncNow();
    assert.equal(statusOf(device), 'signedIn');
  });

  test('is the only refusal that leads to Sign-in', async () => {
    const device = await launchPhone(servers, 'alice');
    for (const status of [400, 403, 429, 500, 503]) {
      device.fetch = async () => new Response('', { status });
      await assert.rejects(device.services.sync.syncNow(), { code: 'network.refused' });
    }
    assert.equal(statusOf(device), 'signedIn');
  });
});

describe('signing out', () => {
  test('ends this session only', async () => {
    const device = await launchPhone(servers, 'alice');
    const other = await launchPhone(servers, 'alice');
    const token = await device.services.auth.getToken();
    await device.services.auth.signOut();
    assert.deepEqual([device.secrets.size, device.crashUserId], [0, null]);
    assert.equal(await callWith(token, 'GET', '/sync'), 401);
    assert.equal(await callWith(await other.services.auth.getToken(), 'GET', '/sync'), 200);
  });

  test('works offline and with a locked keychain', async () => {
    const device = await launchPhone(servers, 'alice');
    device.fetch = offline;
    device.broken.add('keychain');
    await device.services.auth.signOut();
    device.broken.clear();
    assert.deepEqual((await device.relaunch()).auth.state.getState(), SIGNED_OUT);
    assert.equal(device.secrets.size, 0);
  });

  test("a call made for one user is not sent with the next user's tokens", async () => {
    const device = await launchPhone(servers, 'alice');
    const { backend } = device.services;
    await device.services.auth.signOut();
    await device.signIn('bob');
    device.fetch = mock.fn();
    const call = backend.request('GET', '/sync');
    await assert.rejects(call, { code: 'network.cancelled' });
    assert.deepEqual([device.fetch.mock.callCount(), statusOf(device)], [0, 'signedIn']);
  });
});
