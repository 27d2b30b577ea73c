import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { strFromU8, unzipSync } from 'fflate';
import { addMarkerHere, photoBytes, voiceBytes } from '../helpers/survey.js';
import { importContent } from '../helpers/gpx-files.js';
import { ORIGIN, placeAt, startJourney, walk } from '../helpers/journey.js';
import { backUp, createTestApp, storeTrace } from '../helpers/test-app.js';

const OWN_PRESET = {
  id: randomUUID(),
  name: 'Books <&>',
  icon: 'star',
  tags: { amenity: 'public_bookcase' },
};

const createSurvey = async () => {
  const app = await createTestApp();
  const { markers } = app.services;
  const trace = await storeTrace(app.services, walk(0, 100));
  const markerIds = [
    await markers.add(trace.id, ORIGIN, {
      photo: photoBytes(1),
      audio: voiceBytes(),
      ownPreset: OWN_PRESET,
    }),
    await markers.add(trace.id, placeAt(500), {
      photo: photoBytes(2),
      preset: 'shop',
      value: 'bakery',
      houseNumber: '7',
    }),
  ];
  return Object.assign(app, { trace, markerIds });
};

/** Every marker with its files' bytes, having checked that the disk holds those files and no more. */
const markersOn = async (phone) => {
  await settle();
  const { traces, markers } = phone.services;
  const all = (await Promise.all((await traces.list()).map(({ id }) => markers.list(id)))).flat();
  const names = all.flatMap(({ photo, audio }) => [photo, audio]).filter(Boolean);
  assert.deepEqual([...phone.attachments.keys()].sort(), names.sort());
  const bytesOf = (name) => phone.attachments.get(name) ?? null;
  return all.map((marker) => ({
    ...marker,
    photo: bytesOf(marker.photo),
    audio: bytesOf(marker.audio),
  }));
};

const ERASURES = {
  'a marker': [
    1,
    ({ services, trace, markerIds }) => services.markers.remove(trace.id, markerIds[0]),
  ],
  'a trace': [0, ({ services, trace }) => services.traces.remove(trace.id)],
  'under a zone': [1, ({ services }) => services.zoneCleanup.erase({ ...ORIGIN, radiusM: 50 })],
};

for (const [what, [leftCount, erase]] of Object.entries(ERASURES)) {
  test(`erasing ${what} deletes the files`, async () => {
    const survey = await createSurvey();
    await erase(survey);
    assert.equal((await markersOn(survey.phone)).length, leftCount);
    assert.equal(survey.phone.attachments.size, leftCount);
  });
}

test('a zone that takes a whole trace counts all the markers that go with it', async () => {
  const { services } = await createTestApp();
  await storeTrace(services, walk(0, 5), { markers: [ORIGIN, placeAt(300)] });
  assert.equal((await services.zoneCleanup.survey({ ...ORIGIN, radiusM: 50 })).markerCount, 2);
});

describe('a kill at any statement leaves no orphan and no dangling link', async () => {
  const backup = await backUp(await createSurvey());
  const JOBS = {
    adding: ({ services, trace }) =>
      services.markers.add(trace.id, ORIGIN, { photo: photoBytes(3), audio: voiceBytes() }),
    restoring: ({ services }) => importContent(services, backup),
    'erasing a marker': ERASURES['a marker'][1],
    'erasing a trace': ERASURES['a trace'][1],
  };
  for (const [name, job] of Object.entries(JOBS)) {
    test(name, async () => {
      let isDone = false;
      let killCount = 0;
      for (; !isDone; killCount += 1) {
        const survey = await createSurvey();
        const { phone } = survey;
        let statementsLeft = killCount;
        const killed = new Promise((resolve) => {
          phone.beforeSql = () => statementsLeft-- === 0 && phone.kill().then(() => resolve(false));
        });
        isDone = await Promise.race([killed, job(survey).then(() => settle(true))]);
        phone.beforeSql = null;
        await phone.relaunch();
        await markersOn(phone);
      }
      assert.ok(killCount > 5);
    });
  }
});

test('a full disk refuses the photo, and costs neither points nor other markers', async () => {
  const journey = await startJourney();
  await journey.live(walk(0, 10));
  await addMarkerHere(journey.services, { photo: photoBytes(1) });
  journey.phone.broken.add('attachments');
  await assert.rejects(addMarkerHere(journey.services, { photo: photoBytes(2) }), {
    code: 'markers.errors.notSaved.photo',
  });
  await journey.live(walk(11, 20));
  const { trace } = await journey.finish();
  assert.deepEqual([trace.pointCount, trace.segmentCount], [21, 1]);
  assert.deepEqual(
    (await markersOn(journey.phone)).map(({ photo }) => photo),
    [photoBytes(1)],
  );
});

test('neither an upload nor the published file names or holds an attachment', async () => {
  const { services, phone, trace } = await createSurvey();
  await services.exporter.share(trace);
  assert.doesNotMatch(strFromU8(phone.sharedFiles[0].bytes), /link|jpg|wav/);
  const upload = await services.exporter.writeForUpload(trace);
  assert.doesNotMatch(await readFile(upload.path, 'utf8'), /wpt|jpg|wav/);
});

describe('a backup', () => {
  test('carries every field and file to another phone', async () => {
    const [survey, other] = [await createSurvey(), await createTestApp()];
    const { missingFileCount } = await importContent(other.services, await backUp(survey));
    assert.equal(missingFileCount, 0);
    assert.deepEqual(await markersOn(other.phone), await markersOn(survey.phone));
  });

  test('with a damaged photo restores the rest, and counts what is missing', async () => {
    const [backup, other] = [await backUp(await createSurvey()), await createTestApp()];
    backup[backup.indexOf(photoBytes(2)) + 1500] = 0;
    assert.equal((await importContent(other.services, backup)).missingFileCount, 1);
    assert.deepEqual(
      (await markersOn(other.phone)).map(({ photo }) => photo),
      [photoBytes(1), null],
    );
  });

  test('is the only file whose markers can name attachments', async () => {
    const [survey, other] = [await createSurvey(), await createTestApp()];
    const [gpx] = Object.values(unzipSync(await backUp(survey)));
    await importContent(other.services, strFromU8(gpx).replace(/<metadata>.*<\/metadata>/, ''));
    assert.equal((await markersOn(other.phone)).length, 2);
  });
});
