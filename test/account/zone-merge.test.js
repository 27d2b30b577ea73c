import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { syncChangesSchema } from '@treadline/contract/sync-schema.js';
import { EMPTY_SYNC_DOCUMENT, mergeChanges, toSyncReply } from '@treadline/contract/sync.js';

const NOW_MS = Date.parse('2026-06-01T12:00:00Z');
const HOME = {
  id: randomUUID(),
  name: 'Home',
  lat: 51.5007,
  lon: -0.1246,
  radiusM: 200,
  hasPublishingCircle: false,
};

const minute = (count) => new Date(NOW_MS + (count - 60) * 60_000).toISOString();

const createServer = () => {
  const server = { document: EMPTY_SYNC_DOCUMENT };
  server.zone = () => toSyncReply(server.document, 'secret').zones[0];
  server.put = (body) => {
    server.document = mergeChanges(server.document, syncChangesSchema.parse(body), NOW_MS);
  };
  return server;
};

/** Sends what release 1.0.0 does: the whole zone, and the time of the copy that it last got. */
const createPhone = (server) => {
  const deviceId = randomUUID();
  let [zone, replaces, serial] = [HOME, undefined, 0];
  return {
    read: () => {
      const { updatedAt, fieldTimes: _unknown, ...fields } = server.zone();
      [zone, replaces] = [fields, updatedAt];
    },
    send: (patch, atMinute) => {
      zone = { ...zone, ...patch };
      serial += 1;
      const origin = { deviceId, edits: { [zone.id]: { serial, replaces } } };
      server.put({ zones: [zone], updatedAt: minute(atMinute), origin });
    },
  };
};

const twoPhones = () => {
  const server = createServer();
  const [first, second] = [createPhone(server), createPhone(server)];
  first.send({}, 0);
  first.read();
  second.read();
  return { server, first, second };
};

const assertHolds = (server, fields) =>
  assert.deepEqual(server.zone(), { ...server.zone(), ...fields });

describe('a phone that sends whole zones', () => {
  const STRONGER = { lat: 51.6, lon: -0.2, radiusM: 800, hasPublishingCircle: true };

  test('renames without undoing what it had not heard of, also when its reply is lost', () => {
    const { server, first, second } = twoPhones();
    first.send(STRONGER, 1);
    second.send({ name: 'Flat' }, 2);
    second.send({ name: 'House' }, 3);
    assertHolds(server, { ...STRONGER, name: 'House' });
  });

  test('does not undo an older edit that arrived after its last sync', () => {
    const { server, first, second } = twoPhones();
    second.send({ name: 'Flat' }, 2);
    second.read();
    first.send({ radiusM: 800 }, 1);
    assertHolds(server, { name: 'Flat', radiusM: 800 });
    second.send({ name: 'House' }, 3);
    assertHolds(server, { name: 'House', radiusM: 800 });
  });

  for (const isFirstToArrive of [true, false]) {
    test(`does not repeat a resize that ${isFirstToArrive ? 'was replaced' : 'lost'}`, () => {
      const { server, first, second } = twoPhones();
      if (isFirstToArrive) second.send({ radiusM: 300 }, 1);
      first.send({ radiusM: 800 }, 2);
      if (!isFirstToArrive) second.send({ radiusM: 300 }, 1);
      second.send({ name: 'Flat' }, 3);
      assertHolds(server, { name: 'Flat', radiusM: 800 });
    });
  }

  test('still shrinks and moves a zone when its user does, the centre as one', () => {
    const { server, first, second } = twoPhones();
    first.send({ lat: 51.6, radiusM: 800 }, 1);
    second.send({ lon: -0.2, radiusM: 100 }, 2);
    assertHolds(server, { lat: HOME.lat, lon: -0.2, radiusM: 100 });
    assert.ok(!JSON.stringify(server.document).includes('51.6'));
  });

  test('can only hide more once it is too far behind to tell', () => {
    const { server, first, second } = twoPhones();
    for (let step = 1; step <= 10; step += 1) first.send({ lat: step, radiusM: 790 + step }, step);
    second.send({ name: 'Flat' }, 11);
    assertHolds(server, { name: 'Flat', lat: 10, radiusM: 800 });
    second.send({ radiusM: 900 }, 12);
    assertHolds(server, { lat: 10, radiusM: 900 });
  });

  test('does not make an old copy new by sending it to an erased server', () => {
    const { server, first, second } = twoPhones();
    first.send({ radiusM: 800 }, 1);
    first.read();
    for (const phones of [
      [first, second],
      [second, first],
    ]) {
      server.document = EMPTY_SYNC_DOCUMENT;
      phones.forEach((phone, index) => phone.send({}, 10 + index));
      assertHolds(server, { radiusM: 800 });
    }
  });
});
