import { distanceM } from '../geo.js';
import { isInside } from '../zones.js';
import { createTrail, driftRadiusM, reportsWalking } from './trail.js';

/** Strays that claim a good accuracy are hundreds of metres off, so this leaves a wide margin. */
export const STRAY_REACH_M = 3000;
/** Strays come from Wi-Fi and masts. It takes satellites to be this accurate. */
export const SATELLITE_ACCURACY_M = 10;
/** Scattered strays can line up by chance over one drift radius, but not over two. */
const CONFIRMING_RADII = 2;
/** Fixes that stay outside for this long may be believed although they go nowhere. */
const LONG_WAIT_MS = 10 * 60_000;
/** Beyond this the oldest are dropped. They went nowhere, so at most a rest is lost. */
const MAX_HELD_FIXES = 3600;
/** A poor fix in a zone does not outweigh a good one outside that is this recent. */
const RECENT_MS = 60_000;

/** The travel and what led up to it. Held fixes from before a leap were strays. */
const wayOut = (held, { sinceMs, longestStepM }) => {
  const followsLeap = (fix, index) =>
    index > 0 &&
    fix.timeMs <= sinceMs &&
    distanceM(held[index - 1], fix) > longestStepM + driftRadiusM(fix.accuracyM);
  return held.slice(Math.max(0, held.findLastIndex(followsLeap)));
};

/**
 * Lets fixes out of a zone only by a plausible way. Indoors, a phone now and then places itself
 * hundreds of metres off, and such strays would form a ring with the home at its centre. So after a
 * fix in a zone, those outside are held until they show travel, and dropped if they fall back in.
 * Record may be tapped during a run of strays, so first fixes that may be such are held too.
 *
 * @param {(fix: object) => void} pass Is called with each believed fix outside, in order.
 */
export const createZoneExit = (pass) => {
  /** Null while fixes are believed. Its `lastInside` is null if none has been in a zone. */
  let wait = null;
  let zones = [];
  let isFirstFix = true;
  let passedAtMs = -Infinity;

  const isCredible = (fix) =>
    fix.accuracyM <= SATELLITE_ACCURACY_M ||
    zones.every((zone) => distanceM(zone, fix) > zone.radiusM + STRAY_REACH_M);

  const confirms = (fix, { from }) =>
    isCredible(fix) ||
    reportsWalking(fix) ||
    distanceM(from, fix) > CONFIRMING_RADII * driftRadiusM(fix.accuracyM);

  const letOut = (fix) => {
    passedAtMs = fix.timeMs;
    pass(fix);
  };

  const beginWait = (lastInside) => {
    wait = {
      follow: wait?.follow ?? createTrail(),
      lastInside,
      firstCredible: null,
      travel: null,
      held: [],
    };
  };

  const endWait = (believed) => {
    wait = null;
    believed.forEach(letOut);
  };

  const hold = (fix) => {
    const { follow, held, lastInside } = wait;
    const travel = follow(fix);
    if (held.push(fix) > MAX_HELD_FIXES) held.shift();
    const isLongAfter = (earlier) => fix.timeMs - earlier.timeMs > LONG_WAIT_MS;
    if (!lastInside) {
      if (travel || isCredible(fix) || isLongAfter(held[0])) endWait(held);
    } else if (travel || wait.travel) {
      wait.travel ??= { ...travel, from: wayOut(held, travel)[0] };
      if (confirms(fix, wait.travel)) endWait(wayOut(held, wait.travel));
    } else if (isCredible(fix)) {
      wait.firstCredible ??= fix;
      if (isLongAfter(wait.firstCredible)) endWait(held.filter(isCredible));
    }
  };

  /** At a Pause or Stop, travel is believed, and so are first fixes that never fell into a zone. */
  const release = () => {
    if (wait?.travel) endWait(wayOut(wait.held, wait.travel));
    else if (wait?.lastInside === null) endWait(wait.held);
  };

  return {
    /** `isUsable` says that the fix's time and accuracy would have let it be stored. */
    noteInside: (fix, isUsable) => {
      if (!wait && !isUsable && fix.timeMs - passedAtMs < RECENT_MS) return;
      beginWait(fix);
      if (isUsable) wait.follow(fix);
    },
    offer: (fix) => {
      if (isFirstFix && !wait && !isCredible(fix)) beginWait(null);
      isFirstFix = false;
      if (wait) hold(fix);
      else letOut(fix);
    },
    /** Ends a wait whose zone has been deleted or moved. */
    applyZones: (newZones) => {
      zones = newZones;
      const { lastInside, held } = wait ?? {};
      if (lastInside && !zones.some((zone) => isInside(zone, lastInside))) endWait(held);
    },
    release,
    /** After a pause the user may be anywhere. */
    reset: () => {
      release();
      wait = null;
      isFirstFix = true;
    },
  };
};
