import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import pg from 'pg';
import { startBackend } from '../../backend/src/start.js';
import { backendEnv } from '../../dev/launcher/backend-env.js';
import { pickedBlob } from '../../dev/node/files.js';
import { startOsm } from '../../dev/osm/server.js';
import { wholeRange } from '../../src/rules/track/ranges.js';
import { assertNear } from '../helpers/assert-near.js';
import { authorizeAt } from '../helpers/authorize.js';
import { placeAt } from '../helpers/journey.js';
import {
  RELEASED,
  assertEachHasFields,
  assertHasFields,
  assertHoldsTraces,
  createReleasedPhone,
  readReleasedFile,
} from '../helpers/released-stores.js';
import { createTestApp, readAllPoints } from '../helpers/test-app.js';
import { createTestDatabase } from '../helpers/test-database.js';

const { alice, bob } = RELEASED;

const openReleasedPhone = async (condition) => {
  const phone = await createReleasedPhone(condition);
  return { phone, services: await phone.relaunch() };
};

/** A sync moves the time of an edit onto the server's clock. */
const withoutEditTime = ({ updatedAt, ...fields }) => fields;

const assertHoldsPreferences = (services, released) => {
  const { settings, zones, publishingSecret } = services.preferences.state.getState();
  assertHasFields(settings, withoutEditTime(released.settings));
  assertEachHasFields(zones, released.zones.map(withoutEditTime));
  assert.equal(publishingSecret, released.publishingSecret);
};

describe('a phone that ran 1.0.0', () => {
  test('opens offline with its account, language, settings, zones and traces', async () => {
    const { services } = await openReleasedPhone();
    assert.equal(services.auth.state.getState().account.displayName, 'alice');
    assert.equal(services.language.state.getState().language, 'es');
    assert.equal(await services.preferences.hasSeen('batteryNote'), true);
    assertHoldsPreferences(services, alice);
    await assertHoldsTraces(services, alice.traces);
  });

  test('draws and measures each trace, and publishes the same points', async () => {
    const { services } = await openReleasedPhone();
    for (const { fields, publishedRanges } of alice.traces) {
      const trace = await services.traces.get(fields.id);
      const kept = fields.trim ?? wholeRange(trace);
      const figures = await services.review.readFigures(trace, kept);
      assertNear(figures.distanceM, fields.distanceM, 0.001);
      assert.equal(figures.ascentM, fields.ascentM);
      assert.equal((await services.review.readLine(trace, [kept])).length, fields.segmentCount);
      assert.equal((await services.review.readProfile(trace)).length > 0, fields.ascentM > 0);
      assert.deepEqual((await services.publishing.plan(trace)).ranges, publishedRanges);
    }
  });

  test('goes on with the recording that was under way', async () => {
    const { phone, services } = await openReleasedPhone();
    const earlier = await readAllPoints(services, services.recorder.state.getState().trace);
    await services.recorder.resume();
    for (let second = 0; second < 300; second += 1) {
      phone.passTime(1000);
      const place = placeAt(1960 + second * 7, 3960);
      await services.recorder.receiveFixes([
        { timeMs: phone.nowMs, ...place, ele: 500, accuracyM: 5, speedMs: 7 },
      ]);
    }
    const points = await readAllPoints(services, (await services.recorder.stop()).trace);
    assert.deepEqual(points.slice(0, earlier.length), earlier);
    assert.equal(points.length, earlier.length + 300);
  });
});

describe('a backend on the database of 1.0.0', () => {
  let database, osm, backend, servers;

  before(async () => {
    database = await createTestDatabase();
    const client = new pg.Client(database.url);
    await client.connect();
    await client.query(readReleasedFile('backend.sql').toString());
    await client.end();
    osm = await startOsm();
    osm.issueToken('alice');
    backend = await startBackend({
      ...backendEnv({ port: 0, databaseUrl: database.url, osm }),
      LOG_LEVEL: 'error',
      SHUTDOWN_GRACE_MS: '0',
    });
    const authorize = (login) => authorizeAt(osm.url, login);
    servers = { backendUrl: backend.url, osmUrl: osm.url, authorize };
  });

  after(async () => {
    await osm.close();
    await backend.close();
    await database.drop();
  });

  test('honours its sessions and opens its settings and zones', async () => {
    const headers = { Authorization: `Bearer ${bob.accessToken}` };
    const reply = await (await fetch(`${backend.url}/sync`, { headers })).json();
    assertHasFields(reply.settings, bob.settings);
    assertEachHasFields(reply.zones, bob.onServer.zones);
    assert.equal(reply.publishingSecret, bob.publishingSecret);
  });

  test('takes the edits that a phone had yet to send, and brings back no deleted zone', async () => {
    const { services } = await openReleasedPhone({ servers, isOffline: false });
    await services.sync.syncNow();
    assertHoldsPreferences(services, alice);
    assertHoldsPreferences((await createTestApp({ servers })).services, alice);
  });

  test('makes no second copy of an upload whose reply was lost', async () => {
    const { services } = await openReleasedPhone({ servers, isOffline: false });
    const { fields } = alice.traces.find((trace) => trace.fields.uploadState === 'failed');
    const trace = await services.uploader.upload(fields.id);
    assertHasFields(trace, { uploadState: 'uploaded', remoteId: 5003 });
    assert.equal(osm.uploads.length, 0);
  });

  test('lets the second owner of the phone find his own data', async () => {
    const { phone } = await openReleasedPhone({ servers, isOffline: false });
    const services = await phone.signIn('bob');
    assertHoldsPreferences(services, bob);
    await assertHoldsTraces(services, bob.traces);
  });

  test('lets a new phone restore a backup of 1.0.0', async () => {
    const { services } = await createTestApp({ servers });
    const backup = pickedBlob('backup.zip', new Blob([readReleasedFile('backup.zip')]));
    await services.importer.importFile(backup);
    const backedUp = alice.traces
      .filter(({ fields }) => fields.state === 'finished')
      .map(({ fields: { recordedUntilMs, ...fields }, ...contents }) => ({ fields, ...contents }));
    await assertHoldsTraces(services, backedUp);
  });
});
