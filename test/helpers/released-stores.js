import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createNodePhone } from '../../dev/node/phone.js';
import { createMemoryDatabase } from '../../dev/node/sqlite.js';
import { readAllPoints } from './test-app.js';

export const readReleasedFile = (name) =>
  readFileSync(new URL(`../released/stores/${name}`, import.meta.url));

/** What the release itself read from its stores, for `alice` and for `bob`. */
export const RELEASED = JSON.parse(readReleasedFile('contents.json'));

/** A phone, not yet launched, that holds what the release left on it. */
export const createReleasedPhone = async (condition) => {
  const { nowMs, asyncStorage, keychain } = JSON.parse(readReleasedFile('phone.json'));
  return createNodePhone({
    nowMs,
    isOffline: true,
    database: await createMemoryDatabase(readReleasedFile('traces.sqlite')),
    values: new Map(Object.entries(asyncStorage)),
    secrets: new Map(Object.entries(keychain)),
    ...condition,
  });
};

/** Sums differ in their last digits with the order in which they were added up. */
const rounded = (value) =>
  Number.isFinite(value) && !Number.isInteger(value) ? Number(value.toPrecision(11)) : value;

/** Today's objects may have gained fields, so only those that the release knew are compared. */
export const assertHasFields = (actual, expected) => {
  const pick = (object) =>
    Object.fromEntries(Object.keys(expected).map((name) => [name, rounded(object[name])]));
  assert.deepEqual(pick(actual), pick(expected));
};

export const assertEachHasFields = (actual, expected) => {
  assert.equal(actual.length, expected.length);
  actual.forEach((item, index) => assertHasFields(item, expected[index]));
};

/** A released trace's fields, under the names and in the shapes that they have today. */
const inTodaysTerms = ({ averageSpeedMs, topSpeedMs, ...fields }) => ({
  ...fields,
  averageSpeedMps: averageSpeedMs,
  topSpeedMps: topSpeedMs,
});

const hashOfPoints = (points) => {
  const rows = points.map(({ seq, segment, timeMs, lat, lon, ele, accuracyM, speedMs }) =>
    [seq, segment, timeMs].concat([lat, lon, ele, accuracyM, speedMs]),
  );
  return createHash('sha256').update(JSON.stringify(rows)).digest('hex');
};

/** Checks the signed-in owner's whole library: each trace's fields, points and markers. */
export const assertHoldsTraces = async (services, released) => {
  const traces = await services.traces.list({ withActive: true });
  assertEachHasFields(
    traces,
    released.map(({ fields }) => inTodaysTerms(fields)),
  );
  for (const [index, trace] of traces.entries()) {
    const { pointsSha256, markers } = released[index];
    assert.equal(hashOfPoints(await readAllPoints(services, trace)), pointsSha256, trace.name);
    assertEachHasFields(await services.markers.list(trace.id), markers);
  }
};
