// Which parts of the map a check asks for. The grid is the same for everyone, and the choice rests
// on published points alone, never on a zone: leaving out a zone's cells would point to it.
import { bearingRad, circleBounds, destination, distanceM } from '../geo.js';

export const MAX_CELLS_PER_CHECK = 60;

const CELLS_PER_DEGREE = 100;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
const LAST_ROW = 180 * CELLS_PER_DEGREE - 1;
/** A reply holds a way only if one of its nodes is in the cell, so the cells reach past the trace. */
const PADDING_M = 200;
const STEP_M = 30;
const STRAIGHTNESS = 0.95;
/** Even a road across a plain seldom has its nodes further apart than this. */
const MAX_NODE_SPACING_M = 2000;

const indexOf = (degrees) => Math.floor(degrees * CELLS_PER_DEGREE);

const boundsOfCell = (column, row) =>
  [column, row, column + 1, row + 1].map(
    (index, side) => (index - indexOf(side % 2 === 0 ? 180 : 90)) / CELLS_PER_DEGREE,
  );

const cellsAround = ({ lat, lon }) => {
  const [west, south, east, north] = circleBounds({ lat, lon, radiusM: PADDING_M });
  const cells = [];
  for (let row = indexOf(south + 90); row <= Math.min(LAST_ROW, indexOf(north + 90)); row += 1) {
    for (let column = indexOf(west + 180); column <= indexOf(east + 180); column += 1) {
      cells.push(row * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT));
    }
  }
  return cells;
};

/** A segment with no bend may lie wholly between two nodes, which are then further along its line. */
const placesBeyond = ({ first, last, lengthM }) => {
  const chordM = distanceM(first, last);
  if (lengthM === 0 || chordM < STRAIGHTNESS * lengthM) return [];
  const length = Math.ceil((MAX_NODE_SPACING_M - chordM) / 2 / PADDING_M);
  const past = (from, to) =>
    Array.from({ length }, (_, index) =>
      destination(from, bearingRad(from, to), chordM + (index + 1) * PADDING_M),
    );
  return [...past(first, last), ...past(last, first)];
};

export const quartersOf = ([west, south, east, north]) => {
  const [lon, lat] = [(west + east) / 2, (south + north) / 2];
  return [
    [west, south, lon, lat],
    [lon, south, east, lat],
    [west, lat, lon, north],
    [lon, lat, east, north],
  ];
};

/**
 * Lists the cells that a trace needs, in order, as `{ bounds, fromSeq }`: without a cell, nothing
 * can be said from its `fromSeq` on. It stops reading `pages` once it has more than a check takes.
 */
export const listCells = async (pages) => {
  const firstNeededAt = new Map();
  let segment = null;
  let nextSeq = null;

  const need = (place, seq) => {
    for (const cell of cellsAround(place)) {
      if (!firstNeededAt.has(cell)) firstNeededAt.set(cell, seq);
    }
  };

  const endSegment = () => {
    if (segment) placesBeyond(segment).forEach((place) => need(place, segment.first.seq));
  };

  const addPoint = (point) => {
    if (point.seq !== nextSeq || point.segment !== segment.first.segment) {
      endSegment();
      segment = { first: point, last: point, lengthM: 0 };
      need(point, point.seq);
    }
    nextSeq = point.seq + 1;
    const legM = distanceM(segment.last, point);
    if (legM < STEP_M) return;
    segment.last = point;
    segment.lengthM += legM;
    need(point, point.seq);
  };

  for await (const points of pages) {
    points.forEach(addPoint);
    if (firstNeededAt.size > MAX_CELLS_PER_CHECK) break;
  }
  endSegment();
  return [...firstNeededAt]
    .sort(([, a], [, b]) => a - b)
    .map(([cell, fromSeq]) => ({
      bounds: boundsOfCell(cell % COLUMN_COUNT, Math.floor(cell / COLUMN_COUNT)),
      fromSeq,
    }));
};
