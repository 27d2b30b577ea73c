import assert from 'node:assert/strict';
import { open } from 'node:fs/promises';
import { test } from 'node:test';
import { assertRefused, setUpBackend } from '../helpers/backend-fixture.js';

const { addProcess, alice, osm, visitor } = await setUpBackend();

const assertUnavailable = async (client) => {
  assertRefused(await client.upload(), 503, 'storage_unavailable');
  assertRefused(await client.get('/health'), 503, 'storage_unavailable');
  assert.equal(osm.count(), 0);
};

test('a full temporary folder fails uploads and the health check alike, until it has room', async (t) => {
  // Filling a real disk takes root, so every write to an open file fails as it would on one.
  const handle = await open(import.meta.filename);
  await handle.close();
  const writing = t.mock.method(Object.getPrototypeOf(handle), 'writeFile', async () => {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
  osm.reset();
  await assertUnavailable(alice);

  writing.mock.restore();
  assert.equal((await visitor.get('/health')).status, 200);
  assert.equal((await alice.upload()).status, 200);
});

test('so does a temporary folder that is missing', async () => {
  await assertUnavailable(alice.at(await addProcess({ TMPDIR: `${import.meta.dirname}/missing` })));
});
