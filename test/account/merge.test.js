import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { DEFAULT_SETTINGS } from '@treadline/contract/settings.js';
import { MAX_DELETED_ZONES } from '@treadline/contract/sync-items.js';
import { syncChangesSchema } from '@treadline/contract/sync-schema.js';
import {
  EMPTY_SYNC_DOCUMENT,
  countExcessZones,
  mergeChanges,
  toSyncReply,
} from '@treadline/contract/sync.js';
import { mapFields, MAX_ZONES, ZONE_FIELDS } from '@treadline/contract/zone.js';

const NOW_MS = Date.parse('2026-06-01T12:00:00Z');
const HOME = { id: randomUUID(), name: 'Home', lat: 51.5, lon: -0.12, radiusM: 200 };

const minute = (offset) => new Date(NOW_MS + offset * 60_000).toISOString();
const merge = (...requests) =>
  requests.reduce(
    (document, body) => mergeChanges(document, syncChangesSchema.parse(body), NOW_MS),
    EMPTY_SYNC_DOCUMENT,
  );
const replyAfter = (...requests) => toSyncReply(merge(...requests), 'secret');
const setDistance = (distanceM, updatedAt, rest) => ({
  settings: { distanceM },
  updatedAt,
  ...rest,
});
const from = (deviceId, edit) => ({ origin: { deviceId, edits: { distanceM: edit } } });

describe('the newest change wins', () => {
  test('a new account has the defaults, older than any edit', () => {
    const { settings, zones, updatedAt } = replyAfter();
    assert.deepEqual(settings, { ...DEFAULT_SETTINGS, updatedAt });
    assert.deepEqual([settings.distanceM, settings.intervalS, settings.maxAccuracyM], [5, 2, 30]);
    assert.deepEqual([zones, Date.parse(updatedAt)], [[], 0]);
  });

  test('whichever arrives first, and whatever its time offset', () => {
    const older = setDistance(10, '2026-06-01T13:00:00+02:00');
    const newer = setDistance(20, minute(-5));
    assert.equal(replyAfter(older, newer).settings.distanceM, 20);
    assert.equal(replyAfter(newer, older).settings.distanceM, 20);
  });

  test('per setting, leaving other settings and the zones alone', () => {
    const { settings, zones, updatedAt } = replyAfter(
      { settings: { mapStyle: 'openTopo' }, zones: [HOME], updatedAt: minute(-1) },
      { settings: { units: 'imperial' }, zones: [], updatedAt: minute(-9) },
    );
    assert.deepEqual([settings.mapStyle, settings.units], ['openTopo', 'imperial']);
    const fieldTimes = mapFields(ZONE_FIELDS, () => updatedAt);
    assert.deepEqual(zones, [
      { ...HOME, hasPublishingCircle: true, createdAt: updatedAt, updatedAt, fieldTimes },
    ]);
    assert.equal(updatedAt, minute(-1));
  });

  test("a change's own time counts before the request's", () => {
    const late = setDistance(10, minute(0), { settingTimes: { distanceM: minute(-9) } });
    assert.equal(replyAfter(setDistance(20, minute(-5)), late).settings.distanceM, 20);
  });

  test('a deletion beats an older edit, and loses to a newer one', () => {
    const deletion = { deletedZones: [{ id: HOME.id.toUpperCase() }], updatedAt: minute(-5) };
    const stale = replyAfter(deletion, { zones: [HOME], updatedAt: minute(-9) });
    assert.deepEqual(stale.zones, []);
    assert.deepEqual(stale.deletedZones, [{ id: HOME.id, updatedAt: minute(-5) }]);
    assert.equal(replyAfter({ zones: [HOME], updatedAt: minute(-1) }, deletion).zones.length, 1);
  });

  test('a client may edit a whole reply and send it back', () => {
    const first = { zones: [HOME], updatedAt: minute(-5) };
    const echo = replyAfter(first);
    echo.zones[0].radiusM = 300;
    echo.settings.units = 'imperial';
    const { settings, zones } = replyAfter(first, { ...echo, updatedAt: minute(0) });
    assert.deepEqual([zones[0].radiusM, settings.units], [300, 'imperial']);
  });
});

describe('wrong clocks and lost replies', () => {
  test('sentAt moves an edit onto the server’s clock', () => {
    for (const skew of [-600, 600]) {
      const reply = replyAfter(setDistance(10, minute(skew - 3), { sentAt: minute(skew) }));
      assert.equal(reply.settingTimes.distanceM, minute(-3));
    }
  });

  test('an edit dated in the future blocks no later one', () => {
    const reply = replyAfter(setDistance(10, '2099-01-01T00:00:00Z'), setDistance(20, minute(0)));
    assert.equal(reply.settings.distanceM, 20);
  });

  test('an edit outranks the value that it replaced, but not one that it never saw', () => {
    const slow = (replaces) =>
      setDistance(20, minute(-60), from(randomUUID(), { serial: 1, replaces }));
    const stored = setDistance(10, minute(-5));
    assert.equal(replyAfter(stored, slow(minute(-5))).settings.distanceM, 20);
    assert.equal(replyAfter(stored, slow(minute(-90))).settings.distanceM, 10);
  });

  test("a device's edits keep their order when its clock is set back between them", () => {
    const phone = randomUUID();
    const first = setDistance(10, minute(-1), from(phone, { serial: 1 }));
    const second = setDistance(20, minute(-60), from(phone, { serial: 2 }));
    assert.equal(replyAfter(first, second).settings.distanceM, 20);
    assert.equal(replyAfter(second, first).settings.distanceM, 20);
  });

  test('an edit that is sent again does not undo what followed it', () => {
    const origin = from(randomUUID(), { serial: 1 });
    const reply = replyAfter(
      setDistance(10, minute(-9), origin),
      setDistance(20, minute(-5)),
      setDistance(10, minute(0), origin),
    );
    assert.equal(reply.settings.distanceM, 20);
  });
});

describe('limits', () => {
  const many = (length) => Array.from({ length }, () => ({ ...HOME, id: randomUUID() }));

  test('only live zones are counted', () => {
    const excess = (changes) => countExcessZones(merge({ ...changes, updatedAt: minute(0) }));
    assert.equal(excess({ zones: many(MAX_ZONES), deletedZones: many(5) }), 0);
    assert.equal(excess({ zones: many(MAX_ZONES + 2) }), 2);
  });

  test('past its 5,000th zone, an account forgets its oldest deletions', () => {
    const { zones, deletedZones } = replyAfter(
      { zones: [HOME], deletedZones: many(300), updatedAt: minute(-9) },
      { deletedZones: many(MAX_DELETED_ZONES), updatedAt: minute(-1) },
    );
    assert.deepEqual([zones.length, deletedZones.length], [1, MAX_DELETED_ZONES]);
    assert.ok(deletedZones.every(({ updatedAt }) => updatedAt === minute(-1)));
  });

  const faultyField = (changes) =>
    syncChangesSchema.safeParse({ updatedAt: minute(0), ...changes }).error?.issues[0].path.at(-1);

  const RANGES = [
    ['distanceM', 1, 100, (value) => ({ settings: value })],
    ['intervalS', 1, 60, (value) => ({ settings: value })],
    ['maxAccuracyM', 5, 100, (value) => ({ settings: value })],
    ['radiusM', 50, 2000, (value) => ({ zones: [{ ...HOME, ...value }] })],
    ['lat', -90, 90, (value) => ({ zones: [{ ...HOME, ...value }] })],
    ['lon', -180, 180, (value) => ({ zones: [{ ...HOME, ...value }] })],
  ];
  for (const [field, min, max, wrap] of RANGES) {
    test(`${field} runs from ${min} to ${max}`, () => {
      const faults = [min - 1, min, max, max + 1, null].map((value) =>
        faultyField(wrap({ [field]: value })),
      );
      assert.deepEqual(faults, [field, undefined, undefined, field, field]);
    });
  }

  test('a name has at most 40 characters, an emoji counting as one', () => {
    const named = (name) => faultyField({ zones: [{ ...HOME, name }] });
    assert.deepEqual([named('🏠'.repeat(40)), named('a'.repeat(41))], [undefined, 'name']);
  });

  test('unknown values, unknown settings and vague times are refused', () => {
    assert.equal(faultyField({ settings: { mapStyle: 'satellite' } }), 'mapStyle');
    assert.equal(faultyField({ settings: { unit: 'imperial' } }), 'settings');
    assert.equal(faultyField({ zones: [{ ...HOME, id: '__proto__' }] }), 'id');
    assert.equal(faultyField({ updatedAt: '2026-06-01 12:00' }), 'updatedAt');
  });
});
