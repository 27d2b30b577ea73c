import { createRandom } from '../../dev/seeded-random.js';
import { destination } from '../../src/rules/geo.js';

const START_MS = Date.parse('2026-05-01T08:00:00Z');
const POINTS_PER_SEGMENT = 20_000;

const rounded = (value, decimals) => Math.round(value * 10 ** decimals) / 10 ** decimals;

/** A winding, hilly journey at one point a second. The same seed gives the same points. */
export function* seededPoints(count, seed = 1) {
  const random = createRandom(seed);
  let place = { lat: random() * 100 - 50, lon: random() * 340 - 170 };
  let headingRad = random() * 2 * Math.PI;
  let speedMs = 3;
  let segment = 0;
  for (let seq = 0; seq < count; seq += 1) {
    headingRad += (random() - 0.5) * (random() < 0.02 ? 3 : 0.2);
    speedMs = Math.min(9, Math.max(1, speedMs + (random() - 0.5) * 0.4));
    place = destination(place, headingRad, speedMs);
    if (seq > 0 && random() < 1 / POINTS_PER_SEGMENT) segment += 1;
    yield {
      seq,
      segment,
      timeMs: START_MS + seq * 1000,
      lat: rounded(place.lat, 7),
      lon: rounded(place.lon, 7),
      ele: rounded(600 + 300 * Math.sin(seq / 7000) + 40 * Math.sin(seq / 310) + random() * 3, 2),
      accuracyM: rounded(3 + random() * 6, 2),
      speedMs: rounded(speedMs, 2),
    };
  }
}
