import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import pg from 'pg';
import { startMetro } from '../../dev/launcher/metro.js';
import { isListening } from '../../dev/launcher/ports.js';
import { localDatabaseUrl } from '../../dev/launcher/postgres.js';
import { authorizeAt } from '../helpers/authorize.js';
import { createTestDatabase } from '../helpers/test-database.js';

const ROOT = new URL('../../', import.meta.url);
const DEV = [process.execPath, 'dev/launcher/start.js'];
const SERVERS_ONLY = [...DEV, '--servers-only'];

const database = await createTestDatabase();
after(database.drop);

const occupyPort = async () => {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { port: server.address().port, free: () => once(server.close(), 'close') };
};

// Below the ports that the system hands out, so that no other test is given one in the meantime.
let nextPort = randomInt(20_000, 30_000);

const findFreePorts = async (count) => {
  const ports = [];
  for (; ports.length < count; nextPort += 1) {
    if (!(await isListening(nextPort))) ports.push(nextPort);
  }
  return ports;
};

const launch = async (t, [command, ...args], settings = {}) => {
  const [APP_PORT, BACKEND_PORT, OSM_PORT] = await findFreePorts(3);
  const ports = { APP_PORT, BACKEND_PORT, OSM_PORT };
  const env = { ...process.env, DATABASE_URL: database.url, ...ports, ...settings };
  const child = spawn(command, args, { cwd: ROOT, env });
  t.after(() => child.kill());

  let output = '';
  // 'close' waits for every process that shares the pipes, and not only for the one we started.
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  const ready = new Promise((resolve) => {
    const keep = (chunk) => (output += chunk).includes('Ctrl-C') && resolve();
    child.stdout.on('data', keep);
    child.stderr.on('data', keep);
  });
  await Promise.race([ready, ended]);
  const [backendUrl, osmUrl] = [BACKEND_PORT, OSM_PORT].map((port) => `http://127.0.0.1:${port}`);
  const listening = () => Promise.all(Object.values(ports).map(isListening));
  return { child, ended, backendUrl, osmUrl, listening };
};

const assertRefuses = async (t, settings, line) => {
  const { exitCode, output } = await (await launch(t, DEV, settings)).ended;
  assert.equal(exitCode, 1);
  assert.match(output, /^.+\n$/, 'says one line');
  assert.match(output, line);
  assert.doesNotMatch(output, /hunter2/);
};

describe('the launcher', { timeout: 240_000 }, () => {
  for (const [how, command, signal] of [
    ['Ctrl-C', SERVERS_ONLY, 'SIGINT'],
    ['a SIGTERM to npm', ['npm', 'run', 'dev:servers'], 'SIGTERM'],
  ]) {
    test(`prints where the two servers are, and ${how} ends them`, async (t) => {
      const { child, ended, backendUrl, osmUrl, listening } = await launch(t, command);
      assert.deepEqual(await listening(), [false, true, true]);
      assert.equal((await fetch(`${backendUrl}/health`)).status, 200);
      child.kill(signal);
      const { output } = await ended;
      assert.ok(output.includes(backendUrl) && output.includes(osmUrl));
      assert.deepEqual(await listening(), [false, false, false]);
    });
  }

  test('keeps a developer signed in across a restart', async (t) => {
    const first = await launch(t, SERVERS_ONLY);
    const { type, ...grant } = await authorizeAt(first.osmUrl, 'alice', 'treadline://auth');
    const signIn = await fetch(`${first.backendUrl}/auth/callback`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(grant),
    });
    const { accessToken, osmToken } = await signIn.json();
    first.child.kill();
    assert.equal((await first.ended).exitCode, 0);

    const second = await launch(t, SERVERS_ONLY);
    const headers = { Authorization: `Bearer ${accessToken}`, 'X-OSM-Token': osmToken };
    assert.equal((await fetch(`${second.backendUrl}/traces/999`, { headers })).status, 200);
  });

  for (const setting of ['APP_PORT', 'BACKEND_PORT', 'OSM_PORT']) {
    test(`says what to do when the ${setting} is taken`, async (t) => {
      const { port, free } = await occupyPort();
      t.after(free);
      await assertRefuses(t, { [setting]: port }, RegExp(`^Port ${port},.* is taken.* ${setting}`));
    });
  }

  test('says what to do when PostgreSQL is unreachable, with or without DATABASE_URL', async (t) => {
    const [port] = await findFreePorts(1);
    const line = RegExp(`^Cannot reach PostgreSQL at 127.0.0.1:${port} .* Start it, or set`);
    await assertRefuses(t, { DATABASE_URL: `postgresql://me:hunter2@127.0.0.1:${port}/x` }, line);
    await assertRefuses(t, { DATABASE_URL: '', PGHOST: '', PGPORT: port }, line);
  });

  test('says what to do when DATABASE_URL is misshapen, or names no database', async (t) => {
    await assertRefuses(t, { DATABASE_URL: 'me:hunter2@127.0.0.1' }, /Write it as postgresql:/);
    const missing = database.url.replace('treadline_test_', 'treadline_missing_');
    await assertRefuses(t, { DATABASE_URL: missing }, /"createdb treadline_missing_\w+"/);
  });
});

// A script plays Metro, because the real one would rewrite the files of a running `npm run dev`.
describe('the bundler', () => {
  const startScript = async (script) => {
    const [port] = await findFreePorts(1);
    const command = { command: process.execPath, args: ['-e', script, port], options: { env: {} } };
    return { ...startMetro(command, port), port };
  };

  test('answers on 127.0.0.1 once ready, and is ended even if it ignores SIGTERM', async () => {
    const metro = await startScript(`
      process.on('SIGTERM', () => {});
      http
        .createServer((request, response) => response.end('<script src="/index.bundle">'))
        .listen(process.argv[1], 'localhost');`);
    await metro.whenReady();
    assert.equal(await isListening(metro.port), true);
    await metro.close();
    assert.equal(await isListening(metro.port), false);
  });

  test('has its last words shown if it dies while starting', async () => {
    const metro = await startScript('throw new Error("No watchers left")');
    await assert.rejects(metro.whenReady(), /No watchers left.*did not start/s);
  });
});

test('the local server is reached as the current user, by its socket where there is one', async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'treadline-socket-'));
  t.after(() => rm(folder, { recursive: true }));
  const target = () => {
    const { host, user } = new pg.Client(localDatabaseUrl('treadline_dev', {}, ['/none', folder]));
    return [host, user];
  };
  assert.deepEqual(target(), ['127.0.0.1', userInfo().username]);
  await writeFile(path.join(folder, '.s.PGSQL.5432'), '');
  assert.deepEqual(target(), [folder, userInfo().username]);
});
