import { DEFAULT_SETTINGS } from '@treadline/contract/settings.js';
import { createReceiver } from '../../dev/simulator/receiver.js';
import { destination } from '../../src/rules/geo.js';
import { createAcceptance } from '../../src/rules/recording/acceptance.js';
import { cleanFixes } from '../../src/rules/recording/clean-fixes.js';
import { createPeriods } from '../../src/rules/recording/periods.js';
import { NO_CLIMB } from '../../src/rules/track/climb.js';
import { toStoredPoints } from '../../src/rules/track/stored-points.js';
import { summarize } from '../../src/rules/track/summary.js';
import { ORIGIN, START_MS } from './journey.js';

export const rest = (seconds, conditions) => ({ seconds, speedMps: 0, ...conditions });

/** `turnRad` is turned evenly along the way, and `riseM` climbed. */
export const go = (lengthM, speedMps, conditions) => ({
  seconds: Math.round(lengthM / speedMps),
  speedMps,
  ...conditions,
});

/**
 * What the simulator's receiver makes of some stages, from `rest` and `go`. Each fix also has its
 * `truth`. A stage may set its own `headingRad`, `gpsQuality`, `speedStyle` and `everyS`.
 */
export const noisyJourney = (stages, { seed = 1, origin = ORIGIN, ...shared } = {}) => {
  const receive = createReceiver(seed);
  const fixes = [];
  let truth = { lat: origin.lat, lon: origin.lon, ele: 500 };
  let headingRad = 0;
  let timeS = 0;
  for (const stage of stages) {
    const conditions = { gpsQuality: 'openSky', speedStyle: 'android', ...shared, ...stage };
    const { seconds, speedMps, everyS = 1, turnRad = 0, riseM = 0 } = conditions;
    headingRad = stage.headingRad ?? headingRad;
    for (let second = 0; second < seconds; second += 1) {
      headingRad += turnRad / seconds;
      truth = { ...destination(truth, headingRad, speedMps), ele: truth.ele + riseM / seconds };
      const fix = receive({ ...truth, speedMs: speedMps }, conditions);
      if (timeS % everyS === 0) fixes.push({ ...fix, truth, timeMs: START_MS + 1000 * timeS });
      timeS += 1;
    }
  }
  return fixes;
};

/** The points that the recorder's rules make of fixes, without the cost of services and storage. */
export const accept = (fixes, { settings, zones = [] } = {}) => {
  const periods = createPeriods();
  periods.begin(START_MS);
  const period = periods.periodAt(START_MS);
  const acceptance = createAcceptance({ periods, lastStored: null });
  acceptance.offer(
    cleanFixes(fixes, START_MS).map((fix) => ({ ...fix, period, takenAtMs: fix.timeMs })),
    { settings: { ...DEFAULT_SETTINGS, ...settings }, zones },
  );
  acceptance.release();
  const { stored: points } = toStoredPoints(acceptance.unsavedPoints(), {
    last: null,
    climb: NO_CLIMB,
    startsSegment: (point) => point.startsSegment,
  });
  return { points, summary: summarize(points) };
};
