import { distanceM, joinBounds } from '../geo.js';
import { unwrappedLon } from '../track/stored-points.js';

/**
 * @typedef {object} Stretch Part of a trace that follows no mapped way.
 * @property {number} fromSeq
 * @property {number} toSeq
 * @property {number} lengthM
 * @property {number[]} bounds
 * @property {{ lat: number, lon: number }} middle
 * @property {{ fromSeq: number, toSeq: number }} withLeadIn Reaches the ways that it joins.
 */

/** Points closer together than this tell nothing more, and their jitter would add length. */
const STEP_M = 10;
/** Ways are traced from imagery that may be offset, and a pavement lies beside its road's line. */
const MAP_ERROR_M = 10;
/** A receiver's stated accuracy holds for only two fixes in three. */
const ACCURACY_FACTOR = 1.5;
const ASSUMED_ACCURACY_M = 10;
/** Under trees and beside walls, receivers claim better than this and do not achieve it. */
const BEST_BELIEVED_ACCURACY_M = 6;
const MIN_CLEAR_STEPS = 3;
/** In clearances. A stretch that never gets far from a way must be longer to be believed. */
const [FAR, MIN_LENGTH_IF_FAR, MIN_LENGTH_IF_NEAR] = [1.35, 2, 6];
/** Whoever gains less ground than this is resting, however far the fixes drift meanwhile. */
const MIN_PROGRESS_MPS = 0.15;
const MAX_DRIFT_SPAN_M = 150;
const USUAL_DRIFT_SPAN_M = 50;
const LEAD_IN_M = 40;

/** A point further than this from every way is clearly off the map. */
const clearanceOf = ({ accuracyM }) =>
  MAP_ERROR_M +
  ACCURACY_FACTOR * Math.max(accuracyM ?? ASSUMED_ACCURACY_M, BEST_BELIEVED_ACCURACY_M);

const boundsOf = (steps) =>
  steps
    .map(({ point }) => [unwrappedLon(point), point.lat, unwrappedLon(point), point.lat])
    .reduce(joinBounds);

const spanOf = (steps) => {
  const [west, south, east, north] = boundsOf(steps);
  return distanceM({ lat: south, lon: west }, { lat: north, lon: east });
};

const isRest = (from, to, gainedM) =>
  gainedM < MAX_DRIFT_SPAN_M &&
  gainedM < (MIN_PROGRESS_MPS * (to.point.timeMs - from.point.timeMs)) / 1000;

const lengthWithoutRestsM = (steps) => {
  let lengthM = 0;
  let [from] = steps;
  for (const to of steps) {
    const gainedM = distanceM(from.point, to.point);
    if (gainedM < USUAL_DRIFT_SPAN_M && to !== steps.at(-1)) continue;
    lengthM += isRest(from, to, gainedM) ? gainedM : to.alongM - from.alongM;
    from = to;
  }
  return lengthM;
};

/** A wandering or a rest is clear of the map only briefly, or only in one spot. */
const isConvincing = (steps) => {
  const clear = steps.filter(({ isClear }) => isClear);
  if (clear.length < MIN_CLEAR_STEPS) return false;
  const clearM = clear.reduce((sumM, { clearLegM }) => sumM + clearLegM, 0);
  const clearanceM = clear.reduce((sumM, { point }) => sumM + clearanceOf(point), 0) / clear.length;
  const spanM = spanOf(clear);
  const minLength = clear.some(({ isFar }) => isFar) ? MIN_LENGTH_IF_FAR : MIN_LENGTH_IF_NEAR;
  return (
    Math.min(clearM, spanM) >= minLength * clearanceM && !isRest(clear[0], clear.at(-1), spanM)
  );
};

const toStretch = (steps, leadInSeq) => {
  const [first, last] = [steps[0], steps.at(-1)];
  const { lat, lon } = steps[Math.floor(steps.length / 2)].point;
  return {
    fromSeq: first.point.seq,
    toSeq: last.point.seq,
    lengthM: Math.round(lengthWithoutRestsM(steps)),
    bounds: boundsOf(steps),
    middle: { lat, lon },
    withLeadIn: { fromSeq: leadInSeq, toSeq: last.point.seq },
  };
};

/**
 * Finds the stretches in one range of a trace, whose pages it is given in order. A stretch runs
 * for as long as the trace keeps half its clearance from the map, and counts only if a good part
 * of it keeps the whole. Only points are judged, since a line between sparse ones cuts corners.
 * @param {Function} distanceToMapM From `indexWays`.
 */
export const createStretchFinder = (distanceToMapM) => {
  const stretches = [];
  let previous = null;
  let approach = [];
  let offMap = [];
  let leadInSeq = null;
  let leadOutEndM = -Infinity;

  const endStretch = () => {
    if (isConvincing(offMap)) {
      stretches.push(toStretch(offMap, leadInSeq));
      leadOutEndM = previous.alongM + LEAD_IN_M;
    }
    offMap = [];
  };

  const endSegment = () => {
    endStretch();
    previous = null;
    approach = [];
    leadOutEndM = -Infinity;
  };

  const addStep = (point, legM) => {
    const clearanceM = clearanceOf(point);
    const awayM = distanceToMapM(point, FAR * clearanceM);
    const alongM = (previous?.alongM ?? 0) + legM;
    const step = {
      point,
      alongM,
      isClear: awayM >= clearanceM,
      isFar: awayM >= FAR * clearanceM,
      clearLegM: previous?.isClear ? legM : 0,
    };
    approach.push(step);
    while (approach[1]?.alongM <= alongM - LEAD_IN_M) approach.shift();

    if (awayM >= clearanceM / 2) {
      if (offMap.length === 0) leadInSeq = approach[0].point.seq;
      offMap.push(step);
    } else if (offMap.length > 0) {
      endStretch();
    }
    if (previous?.alongM < leadOutEndM) stretches.at(-1).withLeadIn.toSeq = point.seq;
    previous = step;
  };

  return {
    add: (points) => {
      for (const point of points) {
        if (previous && previous.point.segment !== point.segment) endSegment();
        const legM = previous ? distanceM(previous.point, point) : 0;
        if (!previous || legM >= STEP_M) addStep(point, legM);
      }
    },
    /** @returns {Stretch[]} */
    finish: () => {
      endSegment();
      return stretches;
    },
  };
};
