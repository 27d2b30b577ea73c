import { METRES_PER_DEGREE, boundsOverlap, metresPerDegreeEast } from '../geo.js';

/** Half a drawn line's width: an error or a gap of this size does not show. */
export const UNSEEN_PX = 2;
/** Passes along one street differ by this much through GPS error alone. */
const MIN_CELL_M = 4;
/** A longer leg is simply drawn, which costs less than asking whether it need be. */
const MAX_CELLS_PER_LEG = 512;
/** Cell numbers repeat only this many cells away, which is further than any sketch reaches. */
const CELL_MASK = 2 ** 15 - 1;

export const boundsOfLeg = ([fromLon, fromLat], [toLon, toLat]) => [
  Math.min(fromLon, toLon),
  Math.min(fromLat, toLat),
  Math.max(fromLon, toLon),
  Math.max(fromLat, toLat),
];

/**
 * Turns any amount of track into few enough lines for a map, at one scale. The first
 * `exactVertexCount` vertices are all drawn. After that the sketch is crowded, and takes only the
 * legs that cover new ground within `bounds`: its size then follows the ground, not the laps.
 */
export const createSketch = ({ lat, pixelM, bounds, exactVertexCount }) => {
  const metresEast = metresPerDegreeEast(lat);
  const cellM = Math.max(MIN_CELL_M, UNSEEN_PX * pixelM);
  const coveredCells = new Set();
  // Few sketches get crowded, so the cells under these are worked out only then.
  const exactLegs = [];
  let isCrowded = false;

  const gapM = (from, to) =>
    Math.sqrt(((to[0] - from[0]) * metresEast) ** 2 + ((to[1] - from[1]) * METRES_PER_DEGREE) ** 2);

  const cellAt = (lon, atLat) =>
    (Math.floor((lon * metresEast) / cellM) & CELL_MASK) * (CELL_MASK + 1) +
    (Math.floor((atLat * METRES_PER_DEGREE) / cellM) & CELL_MASK);

  /** Marks the cells under a leg, and says whether any was new. */
  const cover = (from, to) => {
    const stepCount = Math.ceil(gapM(from, to) / cellM) || 1;
    if (stepCount > MAX_CELLS_PER_LEG) return true;
    const countBefore = coveredCells.size;
    const lonStep = (to[0] - from[0]) / stepCount;
    const latStep = (to[1] - from[1]) / stepCount;
    for (let step = 0; step <= stepCount; step += 1) {
      coveredCells.add(cellAt(from[0] + step * lonStep, from[1] + step * latStep));
    }
    return coveredCells.size > countBefore;
  };

  const admit = (from, to) => {
    if (isCrowded)
      return (!bounds || boundsOverlap(bounds, boundsOfLeg(from, to))) && cover(from, to);
    isCrowded = exactLegs.push([from, to]) >= exactVertexCount;
    if (isCrowded) exactLegs.splice(0).forEach((leg) => cover(...leg));
    return true;
  };

  const staysInCoveredCell = (from, to) => {
    const cell = cellAt(to[0], to[1]);
    return cell === cellAt(from[0], from[1]) && coveredCells.has(cell);
  };

  /** MapLibre leaves out a line that is much shorter than a pixel. */
  const toVisibleLine = (vertices) => {
    const line = vertices.map((vertex) => [vertex[0], vertex[1]]);
    const [start] = line;
    const isSpeck = line.every((vertex) => gapM(start, vertex) < pixelM);
    return isSpeck ? [start, [start[0] + pixelM / metresEast, start[1]]] : line;
  };

  /** A pen for one run of `[lon, lat, segment]`, which may come in any number of parts. */
  const startPen = () => {
    const lines = [];
    let line = null;
    let previous = null;
    let segment;

    const addVertex = (vertex) => {
      const isJoined =
        previous && (vertex[2] === segment || gapM(previous, vertex) < UNSEEN_PX * pixelM);
      segment = vertex[2];
      if (isJoined && isCrowded && staysInCoveredCell(previous, vertex)) return;
      if (!isJoined || !admit(previous, vertex)) line = null;
      else if (line) line.push(vertex);
      else lines.push((line = [previous, vertex]));
      previous = vertex;
    };

    return {
      add: (vertices) => vertices.forEach(addVertex),
      /** What this pen drew, as lines of `[lon, lat]`. */
      finish: () => lines.map(toVisibleLine),
    };
  };

  return { startPen, isCrowded: () => isCrowded };
};
