import { MAX_NEARBY_SPAN_DEG, SPAN_ROUNDING_DEG } from '@treadline/contract/nearby.js';
import { clamp } from '../clamp.js';
import { wrapLon } from '../geo.js';

// The grid is worked out in whole cells, so that equal boxes are equal to the last digit.
const CELLS_PER_DEGREE = 100;
const MAX_SPAN_CELLS = MAX_NEARBY_SPAN_DEG * CELLS_PER_DEGREE;
const POLE_CELLS = 90 * CELLS_PER_DEGREE;
const ANTIMERIDIAN_CELLS = 180 * CELLS_PER_DEGREE;

const toDegrees = (cells) => cells / CELLS_PER_DEGREE;

const measureAxis = (fromDeg, toDeg) => ({
  middle: ((fromDeg + toDeg) / 2) * CELLS_PER_DEGREE,
  span: (toDeg - fromDeg - SPAN_ROUNDING_DEG) * CELLS_PER_DEGREE,
});

/** Wider views move in longer steps, so that a pan costs about as many calls at any zoom. */
const chooseStep = (span) => [1, 2].find((step) => span <= 3 * step) ?? 4;

/**
 * The widest views get the widest box, never several: a trackable trace has no id, so its parts in
 * two boxes could not be put together again. Above 0.24° this can miss up to 0.005° at one edge.
 */
const snapWidestAxis = ({ middle, span }) => {
  const step = Math.max(1, Math.floor(MAX_SPAN_CELLS - span));
  const from = Math.round((middle - MAX_SPAN_CELLS / 2) / step) * step;
  return [from, from + MAX_SPAN_CELLS];
};

/**
 * The centre is snapped, not the edges. Rounding edges outwards would give a close-up view away:
 * a box two cells wide would place the user within metres of the line between them.
 */
const snapAxis = ({ middle, span }, step) => {
  const centre = Math.round(middle / step) * step;
  const reach = Math.ceil((span + step) / 2 / step) * step;
  if (2 * reach > MAX_SPAN_CELLS) return snapWidestAxis({ middle, span });
  return [centre - reach, centre + reach];
};

const splitAt = ([from, to], cut) =>
  from < cut && cut < to
    ? [
        [from, cut],
        [cut, to],
      ]
    : [[from, to]];

const splitAtAntimeridian = (range) =>
  splitAt(range, Math.sign(range[0]) * ANTIMERIDIAN_CELLS).map(([from, to]) => {
    const laps = Math.round((from + to) / (4 * ANTIMERIDIAN_CELLS));
    return [from, to].map((edge) => edge - laps * 2 * ANTIMERIDIAN_CELLS);
  });

/**
 * The piece of a fixed grid that covers a map view, or null if the view is over 0.25° either way.
 * It tells the server the view's centre to 0.01°, about a kilometre, and no better.
 * @returns {{ key: string, bounds: number[], boxes: number[][] } | null} `boxes` are what to ask
 *   for: the bounds themselves, unless they cross 180°.
 */
export const areaForView = ([west, south, east, north]) => {
  const across = measureAxis(wrapLon(west), wrapLon(west) + (east - west));
  const up = measureAxis(south, north);
  const span = Math.max(across.span, up.span);
  if (!(span <= MAX_SPAN_CELLS)) return null;

  const step = chooseStep(span);
  const lons = snapAxis(across, step);
  const lats = snapAxis(up, step).map((edge) => clamp(edge, -POLE_CELLS, POLE_CELLS));
  const toBounds = ([left, right], [bottom, top]) => [left, bottom, right, top].map(toDegrees);
  const boxes = splitAtAntimeridian(lons).map((columns) => toBounds(columns, lats));
  return { key: boxes.join(' '), bounds: toBounds(lons, lats), boxes };
};

/** The area that zooming all the way in on a view leads to. */
export const closestAreaTo = ([west, south, east, north]) => {
  const centre = [(west + east) / 2, (south + north) / 2];
  return areaForView([...centre, ...centre]);
};

export const boundsContain = (outer, inner) => {
  const offset = wrapLon(inner[0] - outer[0]);
  return (
    outer[1] <= inner[1] &&
    inner[3] <= outer[3] &&
    offset >= 0 &&
    offset + (inner[2] - inner[0]) <= outer[2] - outer[0]
  );
};
