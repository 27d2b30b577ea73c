import { destination } from '../../src/rules/geo.js';
import { createRandom } from '../seeded-random.js';

/**
 * `wanderM` and `eleWanderM` are standard deviations of the slow error along one axis, and
 * `jitterM` that of the error which is new at each fix. Strays are fixes from a misplaced Wi-Fi
 * access point: hundreds of metres off, yet with the usual accuracy.
 */
const QUALITIES = {
  exact: { accuracyM: 5, eleAccuracyM: null, wanderM: 0, jitterM: 0, eleWanderM: 0 },
  openSky: { accuracyM: 4, eleAccuracyM: 3, wanderM: 2, jitterM: 0.1, eleWanderM: 2 },
  town: {
    accuracyM: 10,
    eleAccuracyM: 8,
    wanderM: 5,
    jitterM: 0.3,
    eleWanderM: 5,
    strays: { everyS: 900, longestS: 3 },
  },
  indoors: {
    accuracyM: 20,
    eleAccuracyM: 16,
    wanderM: 11,
    jitterM: 1,
    eleWanderM: 10,
    strays: { everyS: 600, longestS: 90 },
  },
};

const MIN_SENSED_SPEED_MPS = 0.2;
const SPEED_ERROR_MPS = 0.12;

/** What reaches the app of a measured speed. Android gives 0 both at rest and for unknown. */
const SPEED_STYLES = {
  android: (speedMps) => speedMps || null,
  ios: (speedMps) => speedMps,
  unknown: () => null,
  alwaysZero: () => 0,
};

const WANDER_MEMORY_S = 90;
const WANDER_SMOOTHING_S = 5;
const STRAY_OFFSET_M = { min: 150, max: 600 };

/** A GPS receiver's errors, repeatable by seed. Call what it returns once for each second. */
export const createReceiver = (seed) => {
  const random = createRandom(seed);
  const normal = () => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());

  /** A Gauss-Markov process of variance 1, smoothed as a receiver's own filter would. */
  const createWander = () => {
    const memory = Math.exp(-1 / WANDER_MEMORY_S);
    let raw = normal();
    let smoothed = raw;
    return () => {
      raw = memory * raw + Math.sqrt(1 - memory ** 2) * normal();
      smoothed += (raw - smoothed) / WANDER_SMOOTHING_S;
      return smoothed;
    };
  };
  const [north, east, up, doubt] = Array.from({ length: 4 }, createWander);
  let stray = { leftS: 0 };

  const nextStray = ({ strays }) => {
    if (!strays) return null;
    if (stray.leftS <= 0 && random() < 1 / strays.everyS) {
      const { min, max } = STRAY_OFFSET_M;
      const [headingRad, offsetM] = [2 * Math.PI * random(), min + (max - min) * random()];
      stray = { headingRad, offsetM, leftS: Math.ceil(strays.longestS * random()) };
    }
    stray.leftS -= 1;
    return stray.leftS >= 0 ? stray : null;
  };

  return (truth, { gpsQuality, speedStyle }) => {
    const quality = QUALITIES[gpsQuality];
    const { accuracyM, eleAccuracyM, wanderM, jitterM, eleWanderM } = quality;
    const report = SPEED_STYLES[speedStyle];
    if (wanderM === 0) return { ...truth, accuracyM, eleAccuracyM, speedMs: report(truth.speedMs) };

    const [northM, eastM] = [north, east].map((wander) => wanderM * wander() + jitterM * normal());
    const place = destination(truth, Math.atan2(eastM, northM), Math.hypot(northM, eastM));
    const off = nextStray(quality);
    const speedMps = Math.abs(truth.speedMs + SPEED_ERROR_MPS * normal());
    return {
      ...(off ? destination(place, off.headingRad, off.offsetM) : place),
      ele: truth.ele + eleWanderM * up(),
      accuracyM: Math.round(10 * accuracyM * 1.15 ** doubt()) / 10,
      eleAccuracyM,
      speedMs: report(off ? null : speedMps < MIN_SENSED_SPEED_MPS ? 0 : speedMps),
    };
  };
};
