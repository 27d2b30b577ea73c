import { destination, distanceM } from '../../src/rules/geo.js';
import { createRandom } from '../seeded-random.js';
import { routeThroughTown } from '../town/town.js';

const WALKING_MS = 1.4;
const CYCLING_MS = 4.5;
const DRIVING_MS = 9;
const FIRST_SEED = 700;
const FIRST_START_MS = Date.parse('2025-03-08T09:20:00Z');
const DAY_MS = 86_400_000;

/** The oldest traces at OSM have points with no time. */
const UNTIMED_COUNT = 2;

// Oldest first.
const JOURNEYS = [
  ['trackable', 'Old town', 20_000, WALKING_MS],
  ['trackable', 'Every street by bicycle', 28_000, CYCLING_MS],
  ['trackable', 'Deliveries', 16_000, DRIVING_MS],
  ['identifiable', 'Bus line 4, both directions', 11_000, DRIVING_MS],
  ['identifiable', 'Street lamps & benches', 3400, WALKING_MS],
  ['trackable', 'Evening ride', 9000, CYCLING_MS],
  [
    'identifiable',
    'House numbers, entrances and dropped kerbs, checked against the new aerial imagery',
    4200,
    WALKING_MS,
  ],
  ['identifiable', 'Aceras y pasos de peatones', 2600, WALKING_MS],
  ['trackable', 'Lunch walk', 2100, WALKING_MS],
  ['identifiable', 'Cycle lanes and one-way streets', 7500, CYCLING_MS],
  ['identifiable', 'Shops in the town centre', 1800, WALKING_MS],
];

/** A receiver's error drifts slowly, so traces of one street run side by side. */
const recordRoute = (route, { startMs, speedMps, random }) => {
  let timeMs = startMs;
  let driftRad = random() * 2 * Math.PI;
  return route.map((place, index) => {
    if (index > 0) timeMs += (distanceM(route[index - 1], place) / speedMps) * 1000;
    driftRad += (random() - 0.5) * 0.6;
    return { ...destination(place, driftRad, 2 + random() * 2), timeMs };
  });
};

/** Other mappers' traces along the demo town's streets: three pages of /trackpoints. */
export const demoTraces = () =>
  JOURNEYS.map(([visibility, description, lengthM, speedMps], index) => {
    const seed = FIRST_SEED + index;
    const startMs = FIRST_START_MS + index * 41 * DAY_MS;
    return {
      login: `demo_mapper_${(index % 4) + 1}`,
      name: `survey_${index + 1}.gpx`,
      description,
      visibility,
      uploadedAtMs: startMs + DAY_MS,
      points: recordRoute(routeThroughTown(seed, lengthM), {
        startMs,
        speedMps,
        random: createRandom(seed),
      }).map((point) => (index < UNTIMED_COUNT ? { ...point, timeMs: undefined } : point)),
    };
  });
