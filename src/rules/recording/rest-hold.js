import { distanceM, wrapLon } from '../geo.js';
import { createStillnessGauge, isSameSpot } from './stillness.js';
import { createTrail, driftRadiusM } from './trail.js';

/** Someone who turns back passes where they just were, and has not stopped. */
const WALKING_FOR_MS = 10_000;
/** This bounds both the memory that held fixes take and what a kill can lose of them. */
const MAX_HOLD_MS = 5 * 60_000;
/** The centre is a mean of about this many fixes, so that it follows a slow drift. */
const CENTRE_FIX_COUNT = 600;
/** A fix this many drift radii from the centre is more likely on its way than drifting. */
const LIKELY_AWAY_RADII = 0.4;
/** An altitude that drifted during a rest takes about this long to recover. */
const ALTITUDE_RECOVERY_MS = 90_000;
const MIN_ALTITUDE_DRIFT_M = 2;

const radiiFrom = (centre, fix) =>
  distanceM(centre, fix) / driftRadiusM(Math.max(centre.accuracyM, fix.accuracyM));

const centreWith = (centre, fix) => {
  const count = Math.min(CENTRE_FIX_COUNT, centre.count + 1);
  return {
    count,
    lat: centre.lat + (fix.lat - centre.lat) / count,
    lon: centre.lon + wrapLon(fix.lon - centre.lon) / count,
    accuracyM: centre.accuracyM + (fix.accuracyM - centre.accuracyM) / count,
  };
};

/** A drifted position can glide straight back at a walking pace, but only a walker curves back. */
const leadsAway = ({ shownBy }, radiiBefore, radii) => {
  if (shownBy === 'distance') return radiiBefore > 1 && radii > 1;
  return shownBy === 'curve' || radii > radiiBefore;
};

/**
 * Makes a rest count as one place, as a receiver's static hold does. While the user moves, fixes
 * pass at once and unchanged. Once the user stops, a fix is held until it shows what it was. If the
 * position comes back or goes no further, it was drift or a stray, and passes with the position of
 * the rest. If the user moves off, it led away, and passes unchanged.
 *
 * @param {(fix: object, isBreak: boolean) => void} pass Is called with every fix, in order.
 */
export const createRestHold = (pass) => {
  const follow = createTrail();
  const gauge = createStillnessGauge();
  const held = [];
  let walkingAtMs = -Infinity;
  /** `place` is where the user stopped, and `centre` is what the fixes have drifted around since. */
  let rest = null;
  let altitudeDrift = { errorM: 0, untilMs: -Infinity };

  const radiiAway = () => (held.length > 0 ? radiiFrom(rest.centre, held.at(-1).fix) : 0);

  const passMoving = ({ fix, isBreak }) => {
    const { errorM, untilMs } = altitudeDrift;
    const isRecovering =
      fix.timeMs < untilMs && errorM > Math.max(MIN_ALTITUDE_DRIFT_M, fix.eleAccuracyM);
    pass(isRecovering ? { ...fix, eleAccuracyM: errorM } : fix, isBreak);
  };

  const passResting = ({ fix }) => {
    if (radiiFrom(rest.centre, fix) <= 1) rest.centre = centreWith(rest.centre, fix);
    pass({ ...rest.place, timeMs: fix.timeMs, speedMs: 0 }, false);
  };

  const stay = () => held.splice(0).forEach(passResting);

  const moveOff = () => {
    const [{ fix }] = held;
    const { place, centre } = rest;
    // The ground did not move during the rest, so a change of altitude is the receiver's error.
    if (fix.ele !== null && place.ele !== null && radiiFrom(centre, fix) <= 1) {
      const errorM = Math.abs(fix.ele - place.ele);
      altitudeDrift = { errorM, untilMs: fix.timeMs + ALTITUDE_RECOVERY_MS };
    }
    rest = null;
    held.splice(0).forEach(passMoving);
  };

  const judge = (reading) => {
    const { fix, travel, hasStopped, hasStayed } = reading;
    if (rest === null) {
      passMoving(reading);
      if (hasStopped && fix.timeMs - walkingAtMs > WALKING_FOR_MS) {
        rest = { place: fix, centre: { ...fix, count: 1 } };
      }
      return;
    }
    const radiiBefore = radiiAway();
    held.push(reading);
    const radii = radiiAway();
    const isFar = radii > 1;
    const hasFallenBack = !isFar && radiiBefore > Math.max(1, 2 * radii);
    const isOverdue = fix.timeMs - held[0].fix.timeMs > MAX_HOLD_MS;

    if (travel && leadsAway(travel, radiiBefore, radii)) moveOff();
    else if (hasFallenBack || isSameSpot(rest.centre, fix) || (hasStayed && !isFar)) stay();
    else if (isOverdue && !isFar) passResting(held.shift());
    else if (isOverdue) {
      // The position leapt and never came back, so the user may now be resting over there.
      rest = null;
      held.splice(0).forEach(judge);
    }
  };

  /** Decides on the held fixes at a Pause or Stop. */
  const release = () => (radiiAway() > LIKELY_AWAY_RADII ? moveOff() : stay());

  return {
    offer: (fix, isBreak) => {
      const travel = follow(fix);
      if (travel && travel.shownBy !== 'distance') walkingAtMs = fix.timeMs;
      judge({ fix, isBreak, travel, ...gauge(fix) });
    },
    release,
    endSegment: () => {
      release();
      rest = null;
    },
    isHolding: () => held.length > 0,
    isResting: () => rest !== null && radiiAway() <= LIKELY_AWAY_RADII,
  };
};
