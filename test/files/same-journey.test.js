import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gpxOf, importContent } from '../helpers/gpx-files.js';
import { fixAt, ORIGIN, startJourney, walk } from '../helpers/journey.js';
import { allStoredPoints } from '../helpers/stored-points.js';
import { createTestApp } from '../helpers/test-app.js';

const WALK = walk(0, 2999, { eastM: 30 }).map((point) => ({
  ...point,
  timeMs: point.timeMs + 700,
}));
const FIRST_HALF = WALK.slice(0, 1500);

const outcomeOf = ({ traces, completedCount, duplicateCount, shorterCopies }) => ({
  ...(traces.length > 0 && { addedCount: traces.length }),
  ...(completedCount > 0 && { completedCount }),
  ...(duplicateCount > 0 && { duplicateCount }),
  ...(shorterCopies.length > 0 && { shorterCopies }),
});

const phoneWith = async (points, heading) => {
  const { services, phone } = await createTestApp();
  const { traces } = await importContent(services, gpxOf(points, heading));
  const add = async (text) => outcomeOf(await importContent(services, text, { name: 'copy.gpx' }));
  return { services, phone, trace: traces[0], add };
};

const COPIES = {
  renamed: gpxOf(WALK, { name: 'Another name' }),
  'cut at both ends': gpxOf(WALK.slice(1200, 2100)),
  'with a stretch left out': gpxOf(WALK.toSpliced(500, 2000)),
  thinned: gpxOf(WALK.filter((_, index) => index % 37 === 0)),
  'saved with fewer digits': gpxOf(WALK)
    .replace(/(\.\d{5})\d\d"/g, '$1"')
    .replaceAll('.700Z', 'Z'),
};

for (const [kind, text] of Object.entries(COPIES)) {
  test(`a copy that is ${kind} is recognised`, async () => {
    const { phone, add } = await phoneWith(WALK);
    assert.deepEqual(await add(text), { duplicateCount: 1 });
    assert.equal((await allStoredPoints(phone.database)).length, WALK.length);
  });
}

const OTHER_JOURNEYS = {
  "a companion's": walk(0, 2999, { eastM: 34 }),
  'the same way a minute later': WALK.map((point) => ({ ...point, timeMs: point.timeMs + 60_000 })),
  'one that goes on from its last point': [WALK.at(-1), ...walk(3001, 3010, { eastM: 30 })],
};

for (const [kind, points] of Object.entries(OTHER_JOURNEYS)) {
  test(`another journey, ${kind}, is added with a content of its own`, async () => {
    const { services, add } = await phoneWith(WALK);
    assert.deepEqual(await add(gpxOf(points)), { addedCount: 1 });
    const [newer, older] = await services.traces.list();
    assert.notEqual(newer.contentHash, older.contentHash);
  });
}

test('a track that a file holds twice makes one trace', async () => {
  const { services } = await createTestApp();
  const text = gpxOf(FIRST_HALF) + gpxOf(WALK) + gpxOf(WALK);
  const { traces } = await importContent(services, text);
  assert.deepEqual(await services.traces.list(), traces);
  assert.deepEqual(
    traces.map((trace) => trace.pointCount),
    [WALK.length],
  );
});

test("a recording's own shared file, cut by a zone, does not come back as a new trace", async () => {
  const journey = await startJourney();
  await journey.live(walk(0, 200));
  const { trace } = await journey.finish();
  await journey.services.preferences.saveZone({ name: 'Home', ...ORIGIN, radiusM: 100 });
  await journey.services.exporter.share(trace);
  const result = await importContent(journey.services, journey.phone.sharedFiles[0].bytes);
  assert.deepEqual(outcomeOf(result), { duplicateCount: 1 });
});

test("a fuller copy replaces a trace's points, and keeps what the user wrote", async () => {
  const [gate, stile] = [fixAt(10, 60, { name: 'Gate' }), fixAt(2000, 12_000, { name: 'Stile' })];
  const { services, phone, trace, add } = await phoneWith(FIRST_HALF, { waypoints: [gate] });
  const words = { name: 'Mine', description: 'Lanes', tags: ['foot'] };
  await services.traces.update(trace.id, words);

  assert.deepEqual(await add(gpxOf(WALK, { waypoints: [gate, stile] })), { completedCount: 1 });

  const { trace: whole } = await phoneWith(WALK);
  const { pointCount, endedAt, durationS, contentHash, outline } = whole;
  const [completed, ...others] = await services.traces.list();
  assert.deepEqual(
    [completed, others],
    [
      {
        ...completed,
        ...words,
        id: trace.id,
        pointCount,
        endedAt,
        durationS,
        contentHash,
        outline,
      },
      [],
    ],
  );
  assert.deepEqual(
    (await services.markers.list(trace.id)).map(({ note }) => note),
    ['Gate', 'Stile'],
  );
  assert.equal((await allStoredPoints(phone.database)).length, WALK.length);
});

const FIXED = {
  uploaded: (traces, id) => traces.update(id, { uploadState: 'uploaded', remoteId: 7 }),
  'being uploaded': (traces, id) => traces.claimForUpload(id),
  'perhaps online': (traces, id) => traces.update(id, { uploadState: 'failed', unansweredAtMs: 1 }),
  trimmed: (traces, id) => traces.setTrim(id, [{ fromSeq: 100, toSeq: 900 }]),
};

for (const [state, reach] of Object.entries(FIXED)) {
  test(`a trace that is ${state} keeps its points, and the result says so`, async () => {
    const { services, trace, add } = await phoneWith(FIRST_HALF);
    await reach(services.traces, trace.id);
    const before = await services.traces.list();
    assert.deepEqual(await add(gpxOf(WALK)), { duplicateCount: 1, shorterCopies: ['Walk'] });
    assert.deepEqual(await services.traces.list(), before);
  });
}

test('a longer copy that lacks some points replaces nothing', async () => {
  const { add } = await phoneWith(FIRST_HALF);
  assert.deepEqual(await add(gpxOf(WALK.slice(1))), { duplicateCount: 1, shorterCopies: ['Walk'] });
});
