import assert from 'node:assert/strict';
import { test } from 'node:test';
import { traceIdAt } from '../../src/components/map/own-traces-overlay.js';
import { circleBounds, destination, distanceM } from '../../src/rules/geo.js';
import { TOPICS } from '../../src/rules/topics.js';
import { tilesInView } from '../../src/rules/track/tiles.js';
import { metresPerPixel } from '../../src/rules/track/view.js';
import { EAST_RAD, ORIGIN, placeAt } from '../helpers/journey.js';
import { furthestFromLinesM, pointsAlong } from '../helpers/map-data.js';
import { seededPoints } from '../helpers/seeded-points.js';
import { createTestApp, storeTrace } from '../helpers/test-app.js';
import { townLaps } from '../helpers/town-laps.js';

const VIEW_RADIUS_PX = 300;

const look = async ({ ownTraces }, centre, zoom) => {
  const pixelM = metresPerPixel(centre.lat, zoom);
  const radiusM = VIEW_RADIUS_PX * pixelM;
  await ownTraces.catchUp();
  const parts = await ownTraces.readTiles(
    tilesInView({ bounds: circleBounds({ ...centre, radiusM }), zoom }),
  );
  const lines = parts.flatMap((part) => JSON.parse(part.linesJson));
  const worstErrorM = (points) =>
    furthestFromLinesM(
      points.filter((point) => distanceM(centre, point) < radiusM),
      [-360, 0, 360].flatMap((turn) =>
        lines.map((line) => line.map(([lon, lat]) => [lon + turn, lat])),
      ),
    );
  return { parts, lines, pixelM, worstErrorM, traceIdAt: (tap) => traceIdAt(parts, tap, zoom) };
};

test('a trace is drawn where it went at every zoom, even across 180°', async () => {
  const { services } = await createTestApp();
  const crossing = pointsAlong('0,0 2000,0').map((point, seq) => ({
    ...point,
    ...destination({ lat: -16.8, lon: 179.99 }, EAST_RAD, 5 * seq),
  }));
  for (const points of [[...seededPoints(5000, 3)], crossing]) {
    const { id } = await storeTrace(services, points);
    const middle = points[points.length >> 1];
    for (const zoom of [2, 6, 9, 12.5, 13, 18]) {
      const view = await look(services, middle, zoom);
      assert.ok(view.worstErrorM(points) < Math.max(3, 3 * view.pixelM), `zoom ${zoom}`);
      assert.equal(view.traceIdAt(middle), id);
    }
  }
});

test('a tap opens the nearest trace under the thumb, and the newest of equals', async () => {
  const { services } = await createTestApp();
  await storeTrace(services, pointsAlong('0,0 300,0'));
  const again = await storeTrace(services, pointsAlong('0,0 300,0'));
  const beside = await storeTrace(services, pointsAlong('0,20 300,20'));
  const view = await look(services, ORIGIN, 16);
  assert.deepEqual(
    [5, 15, 60].map((northM) => view.traceIdAt(placeAt(northM, 100))),
    [again.id, beside.id, null],
  );
});

test('a hundredth commute adds nothing, and deleting the first ones leaves no hole', async () => {
  const { services } = await createTestApp();
  const points = [...townLaps(400)];
  const stored = [];
  const vertexCountAfter = async (count) => {
    while (stored.length < count) stored.push(await storeTrace(services, points));
    return (await look(services, points[0], 18)).lines.flat().length;
  };
  assert.equal(await vertexCountAfter(90), await vertexCountAfter(100));

  for (const { id } of stored.slice(0, -1)) await services.traces.remove(id);
  const view = await look(services, points[0], 14);
  assert.ok(view.worstErrorM(points) < 3);
  assert.ok(view.parts.every(({ traceId }) => traceId === stored.at(-1).id));
});

test('what is trimmed, erased or another account’s is not drawn', async () => {
  const { services, phone } = await createTestApp();
  const { id } = await storeTrace(services, pointsAlong('0,0 1000,0'));
  const drawnAt = async (...eastsM) => {
    const view = await look(phone.services, placeAt(0, 500), 15);
    return eastsM.map((eastM) => view.traceIdAt(placeAt(0, eastM)) === id);
  };
  assert.deepEqual(await drawnAt(50, 500, 900), [true, true, true]);
  await services.traces.setTrim(id, [{ fromSeq: 30, toSeq: 200 }]);
  assert.deepEqual(await drawnAt(50, 500, 900), [false, true, true]);

  const zone = await services.preferences.saveZone({
    name: 'Home',
    ...placeAt(0, 500),
    radiusM: 100,
  });
  await services.zoneCleanup.erase(zone);
  assert.deepEqual(await phone.database.getAllAsync('SELECT * FROM track_tiles'), []);
  assert.deepEqual(await drawnAt(50, 500, 900), [false, false, true]);

  await services.auth.signOut();
  await phone.signIn('bob');
  assert.deepEqual(await drawnAt(900), [false]);
});

test('the map is told of an erasure or a deletion at once, before any trace is tiled again', async () => {
  const { services, phone } = await createTestApp();
  const { id } = await storeTrace(services, pointsAlong('0,0 1000,0'));
  let redrawCount = 0;
  phone.runtime.changes.subscribe(({ topics }) => {
    if (topics.includes(TOPICS.tiles)) redrawCount += 1;
  });

  await services.zoneCleanup.erase({ ...ORIGIN, radiusM: 100 });
  await services.traces.remove(id);
  assert.equal(redrawCount, 2);
});
