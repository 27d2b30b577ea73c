import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { environmentSchema, readConfig } from '../../backend/src/config/environment.js';
import { createBackendClient } from '../helpers/backend-client.js';
import { eventually, newZone, setUpBackend } from '../helpers/backend-fixture.js';
import { createTestDatabase } from '../helpers/servers.js';

const { addBackend, addProcess, alice, bob, env, osm, sql, visitor } = await setUpBackend();

const hasStoppedListening = (backend) =>
  visitor
    .at(backend)
    .get('/health')
    .then(
      () => false,
      () => true,
    );

test('without its secrets the server exits and names each one', async () => {
  await assert.rejects(addProcess({ JWT_SECRET: '', DATA_KEY: ' ' }), {
    message: /^Exit code 1: .*JWT_SECRET is missing; DATA_KEY is missing\..*\n$/,
  });
});

test('a wrong setting is named, and its value is not repeated', () => {
  const names = ['JWT_SECRET', 'DATA_KEY', 'PORT', 'OSM_URL', 'OSM_API_URL', 'CORS_ORIGINS'];
  for (const name of names) {
    assert.throws(
      () => readConfig({ ...env, [name]: 'hush' }),
      ({ message }) => message.startsWith(`${name} must`) && !message.includes('hush'),
    );
  }
});

test('stray spaces, commas and slashes in settings change nothing', () => {
  const config = readConfig({ ...env, CORS_ORIGINS: ' https://a.test/ , https://b.test, ' });
  assert.deepEqual(config.CORS_ORIGINS, ['https://a.test', 'https://b.test']);
});

test('every setting is in the example file and the deployment guide', async () => {
  for (const path of ['../../backend/.env.example', '../../doc/deployment.md']) {
    const text = await readFile(new URL(path, import.meta.url), 'utf8');
    const missing = Object.keys(environmentSchema.shape).filter((name) => !text.includes(name));
    assert.deepEqual(missing, [], path);
  }
});

test('backends that start together on an empty database all come up', async (t) => {
  const database = await createTestDatabase();
  t.after(database.drop);
  const starts = Array.from({ length: 4 }, () => addBackend({ DATABASE_URL: database.url }));
  for (const backend of await Promise.all(starts)) {
    assert.deepEqual((await createBackendClient(backend.url).get('/health')).body, {
      status: 'ok',
    });
    await backend.close();
  }
});

test('it will not start with a key that cannot read the stored zones', async () => {
  await alice.putSync({ zones: [newZone()] });
  await assert.rejects(addBackend({ DATA_KEY: 'ab'.repeat(32) }), /DATA_KEY is not the key/);
});

test('on SIGTERM it takes no more requests, finishes an upload and exits cleanly', async () => {
  const backend = await addProcess({ SHUTDOWN_GRACE_MS: '60000' });
  const fault = osm.fault('upload', 'holdReply');
  const upload = alice.at(backend).upload({ traceId: crypto.randomUUID() });
  await fault.held();

  const exited = backend.stop('SIGTERM');
  await eventually(() => hasStoppedListening(backend));
  fault.release();

  assert.equal((await upload).body.remoteId, osm.uploads[0].id);
  assert.equal(await exited, 0);
});

test('work that outlasts the grace period is cut off and gives up its place', async () => {
  const backend = await addProcess({ SHUTDOWN_GRACE_MS: '100' });
  const fault = osm.fault('upload', 'holdReply');
  const cutOff = assert.rejects(alice.at(backend).upload({ traceId: crypto.randomUUID() }));
  await fault.held();

  assert.equal(await backend.stop('SIGTERM'), 0);
  await cutOff;
  assert.deepEqual(await sql('SELECT * FROM tickets'), []);
});

test('expired rows are deleted from every table that has them, and live ones stay', async () => {
  await alice.upload();
  await alice.get('/nearby?bbox=1,1,1.1,1.1');
  await sql("INSERT INTO tickets (queue, expires_at) VALUES ('abandoned', now())");
  await sql('INSERT INTO download_pauses VALUES (now())');
  await sql("INSERT INTO request_counts VALUES ('from release 1.0.0', 1, now())");
  await sql('INSERT INTO erased_sessions VALUES (gen_random_uuid(), now())');
  const tables = await sql(
    "SELECT table_name AS name FROM information_schema.columns WHERE column_name = 'expires_at'",
  );
  for (const { name } of tables) {
    const sparing = name === 'sessions' ? `WHERE user_id <> ${bob.account.userId}` : '';
    const expiry = name === 'rate_limits' ? 'expire = 0' : 'expires_at = now()';
    const rows = await sql(`UPDATE ${name} SET ${expiry} ${sparing} RETURNING 1`);
    assert.ok(rows.length > 0, name);
  }

  await addBackend();

  const everyRow = tables.map(({ name }) => `SELECT 1 FROM ${name}`).join(' UNION ALL ');
  await eventually(async () => (await sql(everyRow)).length === 1);
  assert.equal((await bob.get('/sync')).status, 200);
});
