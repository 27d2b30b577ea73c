import { createRandom } from '../../dev/seeded-random.js';
import { TOWN_CENTER, wanderFrom } from '../../dev/town/town.js';
import { destination } from '../../src/rules/geo.js';
import { START_MS } from './journey.js';

/** Points 10 m apart along the demo town's streets, with a slowly drifting GPS error. */
export function* townLaps(count, seed = 1) {
  const places = wanderFrom(TOWN_CENTER, seed);
  const random = createRandom(seed);
  let driftRad = random() * 2 * Math.PI;
  for (let seq = 0; seq < count; seq += 1) {
    driftRad += (random() - 0.5) * 0.6;
    const place = destination(places.next().value, driftRad, 2 + random() * 2);
    yield { ...place, segment: 0, timeMs: START_MS + seq * 2000, accuracyM: 5 };
  }
}
