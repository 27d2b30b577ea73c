import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFileDatabase } from '../../dev/node/sqlite-file.js';
import {
  RELEASED,
  assertHoldsTraces,
  createReleasedPhone,
  readReleasedFile,
} from '../helpers/released-stores.js';
import { readAllPoints } from '../helpers/test-app.js';

const { traces: RELEASED_TRACES } = RELEASED.alice;

const backgroundWork = () => new Promise(setImmediate);

const countOldRows = async ({ database }) =>
  (await database.getAllAsync('SELECT 1 FROM old_points UNION ALL SELECT 1 FROM old_blocks'))
    .length;

const assertFinishesWhole = async (phone) => {
  const services = await phone.relaunch();
  await backgroundWork();
  assert.equal(await countOldRows(phone), 0);
  await assertHoldsTraces(services, RELEASED_TRACES);
  assert.deepEqual(phone.errorReports, []);
  await phone.kill();
  await phone.database.closeAsync();
};

test('the first launch does not wait for the library to be packed, and any trace opens meanwhile', async () => {
  const phone = await createReleasedPhone();
  const { traces } = await phone.relaunch();
  const listed = await traces.list();
  assert.ok((await countOldRows(phone)) > 0);
  for (const trace of listed) {
    assert.equal((await readAllPoints(phone.services, trace)).length, trace.storedPointCount);
  }
  await assertFinishesWhole(phone);
});

/** Launches with a fault at one write, and resolves to whether the migration had that many. */
const launchWithFault = async (phone, { kind, step }) => {
  let stepCount = 0;
  await new Promise((resolve) => {
    phone.beforeSql = async (text) => {
      if (!/^COMMIT|VACUUM$/.test(text) || ++stepCount !== step) return;
      if (kind === 'failure') throw new Error('disk I/O error');
      await phone.kill().then(resolve);
    };
    phone.relaunch().then(resolve, resolve);
  });
  await backgroundWork();
  phone.beforeSql = null;
  return stepCount >= step;
};

test('a kill or a failure at any write of the migration loses nothing', async () => {
  let step = 0;
  for (let hadFault = true; hadFault;) {
    step += 1;
    for (const kind of ['kill', 'failure']) {
      const phone = await createReleasedPhone();
      hadFault = await launchWithFault(phone, { kind, step });
      await assert.doesNotReject(assertFinishesWhole(phone), `${kind} at step ${step}`);
    }
  }
  assert.ok(step > 15);
});

test('nor does a disk that fills at any moment of it', async () => {
  for (let freeBytes = 0; freeBytes < 1_200_000; freeBytes += 100_000) {
    const database = createFileDatabase(readReleasedFile('traces.sqlite'));
    const phone = await createReleasedPhone({ database });
    database.disk.freeBytes = freeBytes;
    await phone.relaunch().catch((error) => assert.equal(error.code, 'storage.full'));
    await backgroundWork();
    database.disk.freeBytes = Infinity;
    await assert.doesNotReject(assertFinishesWhole(phone), `${freeBytes} bytes free`);
  }
});

test('a trace that had lost points keeps the rest, is named, and holds up no other', async () => {
  const phone = await createReleasedPhone();
  await phone.database.execAsync('DELETE FROM points WHERE seq = 4390');
  const services = await phone.relaunch();
  await backgroundWork();
  const damaged = RELEASED_TRACES.find(({ fields }) => fields.name === 'Valley ride');
  await assert.rejects(readAllPoints(services, await services.traces.get(damaged.fields.id)), {
    code: 'storage.traceDamaged',
    details: { name: 'Valley ride' },
  });
  assert.equal(await countOldRows(phone), 4400 - 4096);
  await services.traces.remove(damaged.fields.id);
  assert.equal(await countOldRows(phone), 0);
  await assertHoldsTraces(
    services,
    RELEASED_TRACES.filter((trace) => trace !== damaged),
  );
});
