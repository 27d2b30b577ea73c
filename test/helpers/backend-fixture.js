import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, afterEach } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import { startBackend } from '../../backend/src/start.js';
import { createBackendClient, gpxOf } from './backend-client.js';
import { spawnBackend } from './backend-process.js';
import { startServers } from './servers.js';

const PATIENCE_MS = 60_000;
const POLL_EVERY_MS = 20;

export const eventually = async (check) => {
  const deadlineMs = Date.now() + PATIENCE_MS;
  while (!(await check())) {
    assert.ok(Date.now() < deadlineMs, `This never came true: ${check}`);
    await delay(POLL_EVERY_MS);
  }
};

export const assertRefused = (reply, status, code, field) => {
  const { message, ...body } = reply.body;
  assert.deepEqual([reply.status, body.code, body.field], [status, code, field]);
  assert.ok(message.length > 0);
};

export const newZone = (fields) => ({
  id: randomUUID(),
  name: 'Home',
  lat: 47.123456,
  lon: 8.654321,
  radiusM: 200,
  ...fields,
});

/** Even gzipped it is more than the sockets can buffer, so it stalls when OSM stops reading. */
export const bulkyGpx = () => {
  const note = () => `<desc>${randomBytes(100_000).toString('base64')}</desc>`;
  return gpxOf().replace('<trkseg>', `${Array.from({ length: 160 }, note).join('')}<trkseg>`);
};

/** Starts a request whose body the test writes to `outgoing`, and need never finish. */
export const openRequest = (client, method, path, headers) => {
  const options = { method, headers: { ...client.headers, ...headers } };
  const outgoing = request(`${client.url}${path}`, options).on('error', () => {});
  const reply = once(outgoing, 'response').then(
    async ([incoming]) => ({ status: incoming.statusCode, body: await json(incoming) }),
    () => null,
  );
  outgoing.flushHeaders();
  return { outgoing, reply };
};

/** Starts an upload and stops at the start of the file's content. */
export const openUpload = (client, headers) => {
  const type = { 'Content-Type': 'multipart/form-data; boundary=edge' };
  const upload = openRequest(client, 'POST', '/traces', { ...type, ...headers });
  upload.outgoing.write(
    '--edge\r\nContent-Disposition: form-data; name="file"; filename="walk.gpx"\r\n\r\n',
  );
  return upload;
};

/**
 * Servers for one test file, with alice and bob signed in. After each test the stand-in OSM is
 * reset, and the further backends that the test added are closed.
 */
export const setUpBackend = async (overrides) => {
  const servers = await startServers({
    env: { LOG_LEVEL: 'error', DATABASE_POOL_SIZE: '4', SHUTDOWN_GRACE_MS: '0', ...overrides },
  });
  const database = new pg.Client(servers.databaseUrl);
  await database.connect();
  const added = [];

  afterEach(async () => {
    servers.osm.clearFaults();
    await Promise.all(added.splice(0).map((backend) => backend.close()));
    servers.osm.reset();
  });
  after(async () => {
    await database.end();
    await servers.close();
  });

  const addWith = (start) => async (env) => {
    const backend = await start({ ...servers.env, ...env });
    added.push(backend);
    return backend;
  };
  const signIn = async (login) =>
    createBackendClient(servers.backendUrl, await servers.signIn(login));

  return {
    ...servers,
    signIn,
    visitor: createBackendClient(servers.backendUrl),
    alice: await signIn('alice'),
    bob: await signIn('bob'),
    sql: async (statement, values) => (await database.query(statement, values)).rows,
    addBackend: addWith(startBackend),
    addProcess: addWith(spawnBackend),
  };
};
