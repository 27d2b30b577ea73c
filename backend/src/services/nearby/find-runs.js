import { SIGNAL_GAP } from '@treadline/contract/track.js';

const METRES_PER_DEGREE = 111_195;

/** A shorter line misleads nobody, whatever happened between its ends. */
const MIN_BREAK_M = 20;
const MAX_STEP_M = 1_000;
/** A point this many of its usual steps from the edge, or this near it, may be the last inside. */
const EDGE_REACH = { steps: 3, minM: 50 };
const UNUSUAL_FACTOR = 2;

/** Flat geometry, which is close enough within a box of a quarter of a degree. */
const createRuler = ([left, bottom, right, top]) => {
  const lonScale = Math.cos((((bottom + top) / 2) * Math.PI) / 180);
  return {
    step: (from, to) => ({
      distanceM: METRES_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lon - from.lon) * lonScale),
      durationMs: to.timeMs - from.timeMs,
    }),
    toEdgeM: ({ lat, lon }) =>
      METRES_PER_DEGREE *
      Math.min(lat - bottom, top - lat, (lon - left) * lonScale, (right - lon) * lonScale),
  };
};

const isSignalGap = ({ distanceM, durationMs }) =>
  distanceM > MAX_STEP_M ||
  (distanceM > SIGNAL_GAP.distanceM && durationMs > SIGNAL_GAP.durationMs);

const isUnusual = (step, neighbours) =>
  neighbours.length === 0 ||
  neighbours.some(
    (usual) =>
      step.distanceM > UNUSUAL_FACTOR * usual.distanceM ||
      step.durationMs >= UNUSUAL_FACTOR * usual.durationMs,
  );

const edgeReachM = (neighbours) =>
  Math.max(EDGE_REACH.minM, ...neighbours.map(({ distanceM }) => EDGE_REACH.steps * distanceM));

/**
 * Splits a segment's points into the runs that may be drawn as lines. OpenStreetMap leaves out
 * the points beyond the box without marking the place, so a trip outside has to be inferred:
 * both ends of a step are by the edge, and it is longer, in space or time, than those beside it.
 * @returns {{ start: number, count: number }[]}
 */
export const findRuns = (points, bbox) => {
  const ruler = createRuler(bbox);
  const stepsTo = points.map((point, index) => index > 0 && ruler.step(points[index - 1], point));

  const startsRun = (index) => {
    const step = stepsTo[index];
    if (!step || isSignalGap(step)) return true;
    if (step.distanceM < MIN_BREAK_M) return false;
    const neighbours = [stepsTo[index - 1], stepsTo[index + 1]].filter(
      (other) => other && !isSignalGap(other),
    );
    const fromEdgeM = Math.max(ruler.toEdgeM(points[index - 1]), ruler.toEdgeM(points[index]));
    return fromEdgeM <= edgeReachM(neighbours) && isUnusual(step, neighbours);
  };

  const runs = [];
  for (const index of points.keys()) {
    if (startsRun(index)) runs.push({ start: index, count: 0 });
    runs.at(-1).count += 1;
  }
  return runs;
};

/** The speed at which half of the distance was covered, so rests and gaps do not lower it. */
export const findUsualSpeedMps = (segments, bbox) => {
  const ruler = createRuler(bbox);
  const steps = segments
    .flatMap((points) => points.slice(1).map((point, index) => ruler.step(points[index], point)))
    .filter((step) => step.durationMs > 0 && !isSignalGap(step))
    .map(({ distanceM, durationMs }) => ({ distanceM, speedMps: (1000 * distanceM) / durationMs }))
    .sort((a, b) => a.speedMps - b.speedMps);
  let remainingM = steps.reduce((totalM, { distanceM }) => totalM + distanceM, 0) / 2;
  const middle = steps.find(({ distanceM }) => (remainingM -= distanceM) <= 0);
  return middle && Number(middle.speedMps.toFixed(1));
};
