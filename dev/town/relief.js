import { contours } from 'd3-contour';
import { elevationM, PLAN_REACH_M } from './landscape.js';

const CELL_M = 20;
const CELLS = (2 * PLAN_REACH_M) / CELL_M;

const range = (first, last, stride) =>
  Array.from({ length: (last - first) / stride + 1 }, (_, index) => first + index * stride);
const toPlan = (cell) => cell.map((index) => index * CELL_M - PLAN_REACH_M);

/** For each level, the polygons of the plan where `measure` is at least that level. */
const areasAbove = (levels, measure) => {
  const samples = Array.from({ length: CELLS * CELLS }, (_, index) =>
    measure(toPlan([(index % CELLS) + 0.5, Math.floor(index / CELLS) + 0.5])),
  );
  const trace = contours().size([CELLS, CELLS]).thresholds(levels);
  return trace(samples)
    .filter(({ coordinates }) => coordinates.length > 0)
    .map(({ value, coordinates }) => ({
      level: value,
      polygons: coordinates.map((rings) => rings.map((ring) => ring.map(toPlan))),
    }));
};

export const heightBands = () => areasAbove(range(90, 260, 5), elevationM);

/** Slopes that face away from a light in the north-west, by their gradient in percent. */
export const shadeBands = () =>
  areasAbove(
    range(2, 20, 3),
    ([x, y]) => ((elevationM([x - 1, y + 1]) - elevationM([x, y])) / Math.SQRT2) * 100,
  );
