import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { test } from 'node:test';
import pg from 'pg';
import { assertRefused, eventually, newZone, setUpBackend } from '../helpers/backend-fixture.js';

const { addProcess, alice, databaseUrl, osm, sql } = await setUpBackend();

/** A relay to the throwaway database. To the backend, cutting it looks like a restart. */
const startRelay = async (t) => {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = [];
  let isCut = false;

  const server = createServer((socket) => {
    sockets.push(socket);
    if (isCut) socket.destroy();
    else pipeline(socket, connect(target), socket, () => {});
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close());

  const login = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    env: { DATABASE_URL: `postgresql://${login}@127.0.0.1:${server.address().port}/${database}` },
    cut: () => {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    mend: () => {
      isCut = false;
    },
  };
};

const connectThroughRelay = async (t) => {
  const relay = await startRelay(t);
  return { relay, client: alice.at(await addProcess(relay.env)) };
};

test('with no database at start, one line says so', async (t) => {
  const relay = await startRelay(t);
  relay.cut();
  await assert.rejects(addProcess(relay.env), {
    message: /^Exit code 1: .*PostgreSQL cannot be reached at DATABASE_URL.*\n$/,
  });
});

test('an outage is a 503, never a sign-out, and the backend recovers by itself', async (t) => {
  const { relay, client } = await connectThroughRelay(t);
  const { body } = await client.putSync({ zones: [newZone()] });

  relay.cut();
  for (const path of ['/health', '/sync', '/nearby?bbox=0,0,0.1,0.1']) {
    assertRefused(await client.get(path), 503, 'database_unavailable');
  }

  relay.mend();
  assert.equal((await client.get('/health')).status, 200);
  assert.deepEqual((await client.get('/sync')).body, body);
});

test('a connection ended in mid-transaction fails only that request', async () => {
  const client = alice.at(await addProcess());
  const endBlockedConnection = () =>
    sql(`SELECT pg_terminate_backend(pid) FROM pg_locks
         WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`);

  await sql('BEGIN');
  await sql('SELECT 1 FROM users FOR UPDATE');
  const blocked = client.putSync({ settings: { units: 'imperial' } });
  await eventually(async () => (await endBlockedConnection()).length > 0);
  assertRefused(await blocked, 503, 'database_unavailable');
  await sql('ROLLBACK');

  const { settings } = (await client.putSync({ settings: { distanceM: 9 } })).body;
  assert.deepEqual([settings.units, settings.distanceM], ['metric', 9]);
});

test('an upload whose delivery cannot be recorded is not completed', async (t) => {
  const { relay, client } = await connectThroughRelay(t);
  const traceId = randomUUID();
  const fault = osm.fault('list', 'hold');
  const upload = client.upload({ traceId });
  await fault.held();
  relay.cut();
  fault.release();

  assertRefused(await upload, 503, 'database_unavailable');
  relay.mend();
  await sql('UPDATE tickets SET expires_at = now()');
  assert.equal((await client.upload({ traceId })).status, 200);
  assert.equal(osm.uploads.length, 1);
});

test('an id that OSM has given reaches the phone even during an outage', async (t) => {
  const { relay, client } = await connectThroughRelay(t);
  const fault = osm.fault('upload', 'holdReply');
  const upload = client.upload({ traceId: randomUUID() });
  await fault.held();
  relay.cut();
  fault.release();

  assert.equal((await upload).body.remoteId, osm.uploads[0].id);
});
