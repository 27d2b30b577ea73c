import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFileDatabase } from '../../dev/node/sqlite-file.js';
import { isInside } from '../../src/rules/zones.js';
import { fixAt, placeAt, startJourney, walk } from '../helpers/journey.js';
import {
  RELEASED,
  assertHoldsTraces,
  createReleasedPhone,
  readReleasedFile,
} from '../helpers/released-stores.js';
import { seededPoints } from '../helpers/seeded-points.js';
import { createTestApp, readAllPoints, storeTrace } from '../helpers/test-app.js';

const openFile = (context, fileBytes) => {
  const database = createFileDatabase(fileBytes);
  context.after(database.closeAsync);
  return database;
};

const backgroundWork = () => new Promise(setImmediate);

test('a delivery is one sync of one page, in three statements', async (context) => {
  const database = openFile(context);
  const journey = await startJourney({ database });
  let statementCount = 0;
  journey.phone.beforeSql = () => (statementCount += 1);
  Object.assign(database.disk, { writtenBytes: 0, syncCount: 0 });
  await journey.live(walk(1, 50));
  const deliveryCount = database.disk.syncCount;
  assert.ok(deliveryCount > 40 && deliveryCount <= 50);
  assert.equal(statementCount, 3 * deliveryCount);
  assert.ok(database.disk.writtenBytes < 5000 * deliveryCount);
});

test('a rest syncs once a minute, and a kill costs less than a minute of it', async (context) => {
  const database = openFile(context);
  const journey = await startJourney({ database });
  const rest = (fromS, length) =>
    journey.live(Array.from({ length }, (_, index) => fixAt(fromS + index, 60, { speedMs: 0 })));
  await journey.live(walk(1, 10));
  await rest(11, 120);
  database.disk.syncCount = 0;
  await rest(131, 600);
  assert.ok(database.disk.syncCount <= 10);
  await journey.relaunch();
  assert.ok(journey.state().trace.durationS > 730 - 60);
});

test('on a disk that an import has filled, Delete works and gives the room back', async (context) => {
  const database = openFile(context);
  const { disk } = database;
  const { services } = await createTestApp({ database });
  const stored = [];
  for (const seed of [1, 2]) stored.push(await storeTrace(services, seededPoints(20_000, seed)));
  const kept = await storeTrace(services, seededPoints(500));
  disk.freeBytes = 50_000;
  await assert.rejects(storeTrace(services, seededPoints(1e6)), { code: 'storage.full' });
  for (const trace of stored) {
    disk.freeBytes = 0;
    await services.traces.remove(trace.id);
    assert.ok(disk.freeBytes > 200_000 && disk.reservedBytes > 0);
  }
  assert.deepEqual(await services.traces.list(), [kept]);
  assert.equal((await readAllPoints(services, kept)).length, 500);
});

test('a zone can be erased on a full disk', async (context) => {
  const database = openFile(context);
  const { services } = await createTestApp({ database });
  const { id } = await storeTrace(services, walk(0, 600));
  database.disk.freeBytes = 0;
  await services.zoneCleanup.erase({ ...placeAt(0), radiusM: 99 });
  assert.equal((await services.traces.get(id)).pointCount, 601 - 17);
});

for (const isPacked of [true, false]) {
  const when = isPacked ? 'after' : 'before';
  test(`Delete shrinks the file of 1.0.0 on a disk that fills ${when} it is packed`, async (context) => {
    const database = openFile(context, readReleasedFile('traces.sqlite'));
    const phone = await createReleasedPhone({ database });
    if (!isPacked)
      phone.beforeSql = (text) =>
        text.includes('IS NULL ORDER') && Promise.reject(new Error('disk is full'));
    const services = await phone.relaunch();
    await backgroundWork();
    const countPages = async () => (await database.getAllAsync('PRAGMA page_count'))[0].page_count;
    const pageCount = await countPages();
    database.disk.freeBytes = 0;
    const long = RELEASED.alice.traces.find(({ fields }) => fields.name === 'Valley ride');
    await services.traces.remove(long.fields.id);
    assert.ok((await countPages()) < pageCount - 5 && database.disk.freeBytes > 0);
    await assertHoldsTraces(
      services,
      RELEASED.alice.traces.filter((trace) => trace !== long),
    );
  });
}

/** Pieces of every form in which points are stored: packs, block parts, and JSON. */
const storedForms = async (database, points) => {
  const rows = await database.getAllAsync(
    `SELECT points AS bytes FROM packs UNION SELECT tail FROM tracks WHERE length(tail) > 99
     UNION SELECT line FROM blocks UNION SELECT summary FROM blocks`,
  );
  return [
    ...rows.map(({ bytes }) => Buffer.from(bytes.subarray(0, 64)).toString('latin1')),
    ...points.map(({ lat }) => `${lat}`).filter((text) => text.split('.')[1].length === 7),
  ];
};

test('nothing of erased points or a deleted trace stays in the file or its log', async (context) => {
  const database = openFile(context);
  const { services } = await createTestApp({ database });
  const stored = [];
  for (let seed = 1; seed <= 4; seed += 1) {
    const points = [...seededPoints(150 + ((seed * 997) % 2500), seed)];
    stored.push({ points, trace: await storeTrace(services, points) });
  }
  for (const [index, { points, trace }] of stored.entries()) {
    const zone = { ...points[0], radiusM: index % 3 === 0 ? Infinity : 150 };
    const before = await storedForms(database, points);
    if (zone.radiusM === Infinity) await services.traces.remove(trace.id);
    else await services.zoneCleanup.erase(zone);
    const after = new Set(
      await storedForms(
        database,
        points.filter((point) => !isInside(zone, point)),
      ),
    );
    const onDisk = database.disk.readAll().toString('latin1');
    const erased = before.filter((form) => !after.has(form));
    assert.ok(erased.length > 0 && onDisk.includes([...after][0]));
    assert.deepEqual(
      erased.filter((form) => onDisk.includes(form)),
      [],
      `trace ${index}`,
    );
  }
});

test('nor does a stale copy in the spare room of a page, once the app has been left', async (context) => {
  const database = openFile(context);
  const { phone, services } = await createTestApp({ database });
  const points = [...seededPoints(50)];
  const isOnDisk = () => database.disk.readAll().includes(`${points[0].lat}`);
  const { id } = await storeTrace(services, points);
  const kept = await storeTrace(services, walk(0, 600));
  // SQLite leaves such a copy once in a few hundred deletions. This makes it leave one now.
  await database.execAsync(`
    PRAGMA secure_delete = OFF;
    CREATE TABLE moved AS SELECT * FROM tracks LIMIT 1;
    DELETE FROM moved;
    PRAGMA secure_delete = ON`);
  await services.traces.remove(id);
  assert.equal(isOnDisk(), true);

  await phone.setForeground(false);
  assert.equal(isOnDisk(), false);
  assert.deepEqual(await services.traces.list(), [kept]);
  database.disk.writtenBytes = 0;
  await phone.setForeground(false);
  assert.equal(database.disk.writtenBytes, 0);
});

test('pocketing the phone after a deletion rebuilds nothing until the recording is over', async (context) => {
  const database = openFile(context);
  const journey = await startJourney({ database });
  const { phone, services } = journey;
  await storeTrace(services, seededPoints(5000));
  await journey.live(walk(1, 10));
  await services.traces.remove((await storeTrace(services, seededPoints(50))).id);
  const writtenOnLeaving = async () => {
    await phone.setForeground(true);
    database.disk.writtenBytes = 0;
    await phone.setForeground(false);
    return database.disk.writtenBytes;
  };

  assert.equal(await writtenOnLeaving(), 0);
  await journey.finish();
  assert.ok((await writtenOnLeaving()) > 50_000);
});
