import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { markersAt } from '../../src/components/map/markers-at.js';
import { markersOverlay } from '../../src/components/map/markers-overlay.js';
import {
  dotOverlay,
  endsOverlay,
  joinTracks,
  trackOverlay,
  zonesOverlay,
} from '../../src/components/map/overlays.js';
import { distanceM } from '../../src/rules/geo.js';
import { PRESET_IDS } from '../../src/rules/survey/presets.js';
import { ORIGIN, fixAt, placeAt, startJourney } from '../helpers/journey.js';

const LINE = [
  [11, 48],
  [11.001, 48],
];

const featuresOf = ({ sources }) =>
  Object.values(sources).flatMap((json) => JSON.parse(json).features);
const ringOf = (zone) => featuresOf(zonesOverlay([zone]))[0].geometry.coordinates[0];
const between = (min, max) => fc.double({ min, max, noNaN: true });

test('a zone is a closed ring of true size anywhere, and never jumps at 180°', () => {
  const zones = fc.record({
    lat: fc.oneof(between(-89.9, 89.9), between(85, 89.9)),
    lon: fc.oneof(between(-180, 180), between(179.999, 180), between(-180, -179.999)),
    radiusM: fc.integer({ min: 50, max: 2200 }),
  });
  const property = fc.property(zones, (zone) => {
    const ring = ringOf(zone);
    assert.deepEqual(ring.at(-1), ring[0]);
    for (const [lon, lat] of ring) {
      assert.ok(Math.abs(distanceM(zone, { lat, lon }) - zone.radiusM) < 0.01);
      assert.ok(Math.abs(lon - zone.lon) < 20);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a zone over a pole covers every longitude, up to the pole', () => {
  for (const poleLat of [90, -90]) {
    const ring = ringOf({ lat: poleLat * 0.9999, lon: 30, radiusM: 2000 });
    const [[firstLon], [secondLon]] = ring.filter(([, lat]) => lat === poleLat);
    assert.equal(Math.round(Math.abs(firstLon - secondLon)), 360);
    assert.deepEqual(ring.at(-1), ring[0]);
  }
});

test('segments stay apart, and a lone point makes no invalid line', () => {
  const [{ geometry }] = featuresOf(trackOverlay([LINE, [[12, 48]], LINE]));
  assert.deepEqual(geometry, { type: 'MultiLineString', coordinates: [LINE, LINE] });
});

test('an overlay with nothing to show keeps its layers', () => {
  const pairs = [
    [trackOverlay([]), trackOverlay([LINE])],
    [zonesOverlay([]), zonesOverlay([{ ...ORIGIN, radiusM: 50 }])],
    [markersOverlay([], 16), markersOverlay([ORIGIN], 16)],
    [endsOverlay(), endsOverlay(ORIGIN, ORIGIN)],
    [dotOverlay(null), dotOverlay(ORIGIN)],
  ];
  for (const [empty, full] of pairs) {
    assert.deepEqual(featuresOf(empty), []);
    assert.notDeepEqual(featuresOf(full), []);
    assert.deepEqual(empty.layers, full.layers);
  }
});

test('joined tracks draw every casing under every line', () => {
  const { layers } = joinTracks(trackOverlay([], { id: 'a' }), trackOverlay([], { id: 'b' }));
  assert.deepEqual(
    layers.map(({ id }) => id),
    ['a-casing', 'b-casing', 'a-line', 'b-line'],
  );
});

test('the tail and dot that a fix hands to the map stay under 10 kB', async () => {
  const journey = await startJourney();
  let largestBytes = 0;
  for (let timeS = 1; timeS <= 300; timeS += 1) {
    const fix = fixAt(timeS, timeS * 6, { eastM: (timeS % 2) * 5 });
    await journey.live([fix]);
    const { track } = trackOverlay(journey.state().tail).sources;
    largestBytes = Math.max(largestBytes, track.length + dotOverlay(fix).sources.position.length);
  }
  assert.equal(journey.state().trace.pointCount, 300);
  assert.ok(largestBytes > 1000 && largestBytes < 10_000, `${largestBytes} bytes`);
});

test('a tap finds the markers within a thumb’s width at that zoom', () => {
  const markers = [
    { id: 'far', ...placeAt(15) },
    { id: 'near', ...placeAt(10) },
  ];
  assert.deepEqual(markersAt(markers, ORIGIN, 16), markers.toReversed());
  assert.deepEqual(markersAt(markers, ORIGIN, 18), []);
  assert.equal(
    markersAt([{ id: 'east', lat: 0, lon: -179.99999 }], { lat: 0, lon: 180 }, 16)[0].id,
    'east',
  );
});

test('a marker shows its icon or its whole number where there is room, newest first', () => {
  const markers = [
    { ...placeAt(0), preset: 'gate' },
    { ...placeAt(10), houseNumber: '1 a' },
    { ...placeAt(100), houseNumber: '3 bis' },
    { ...placeAt(200), ownPreset: { icon: 'fromTheFuture' } },
  ];
  const labelsAt = (zoom) =>
    JSON.parse(markersOverlay(markers, zoom).sources['marker-labels'])
      .features.map(({ properties }) => `${properties.image}@${properties.left}`)
      .join(' ');
  const roomy = 'star@-14 house@-14 plateLeft@-15 character49@-10 character65@0 plateRight@10';
  assert.equal(labelsAt(16), roomy);
  assert.equal(labelsAt(18), `${roomy} gate@-14`);
});

test('every picture that a marker can name is bundled', () => {
  const kinds = [
    ...PRESET_IDS.map((preset) => ({ preset })),
    ...['0123456789', 'ABCDEFGH-/', '3 bis'].map((houseNumber) => ({ houseNumber })),
    ...[{}, { note: 'a' }, { photo: 'a' }, { audio: 'a' }, { ownPreset: { icon: 'star' } }],
  ];
  const { imageNames } = markersOverlay(
    kinds.map((kind, index) => ({ ...kind, ...placeAt(100 * index) })),
    18,
  );
  const isBundled = (name) =>
    existsSync(new URL(`../../assets/markers/${name}.png`, import.meta.url));
  assert.ok(imageNames.length > kinds.length);
  assert.deepEqual(imageNames.filter(isBundled), imageNames);
});
