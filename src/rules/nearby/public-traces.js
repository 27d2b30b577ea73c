/**
 * A public trace is what GET /nearby says of it, plus a `key`, and the `lines` (of [lon, lat]),
 * `bounds` and `pointCount` of the part that has been loaded. The lines of the
 * anonymous trace are only bags of points.
 */
import { distanceM, joinBounds, toPlace } from '../geo.js';
import { thinVertices } from '../track/line.js';

// How far apart the two sides of a page break may be, and still be one line.
const MAX_BREAK_M = 200;
const MAX_BREAK_MS = 60_000;

const OUTLINE_VERTICES = 150;
const TOP_SPEEDS_MPS = { walking: 2.2, running: 3.6, cycling: 8, driving: Infinity };

const sum = (values) => values.reduce((total, value) => total + value, 0);

const boundsOf = (points) => {
  const [lons, lats] = [points.map(({ lon }) => lon), points.map(({ lat }) => lat)];
  return [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
};

/** The traces on one page of GET /nearby. */
export const readTraces = ({ points, traces }) =>
  traces.map(({ segments, ...details }) => {
    const runs = segments.map(({ start, count }) => points.slice(start, start + count));
    return {
      ...details,
      lines: runs.map((run) => run.map(({ lat, lon }) => [lon, lat])),
      bounds: boundsOf(runs.flat()),
      pointCount: sum(runs.map((run) => run.length)),
    };
  });

const gapM = (earlier, later) =>
  distanceM(toPlace(earlier.lines.at(-1).at(-1)), toPlace(later.lines[0][0]));

/** A trackable trace has no id, so only time and place show that a page carries it on. */
const carriesOn = (earlier, later) => {
  const gapMs = Date.parse(later.startedAt) - Date.parse(earlier.endedAt);
  const isSoonAfter = gapMs >= 0 && gapMs <= MAX_BREAK_MS;
  return earlier.id === later.id && isSoonAfter && gapM(earlier, later) <= MAX_BREAK_M;
};

const combine = (earlier, later) => ({
  ...earlier,
  startedAt: later.startedAt < earlier.startedAt ? later.startedAt : earlier.startedAt,
  endedAt: later.endedAt > earlier.endedAt ? later.endedAt : earlier.endedAt,
  lines: [...earlier.lines, ...later.lines],
  bounds: joinBounds(earlier.bounds, later.bounds),
  pointCount: earlier.pointCount + later.pointCount,
});

const weld = (earlier, later) => ({
  ...combine(earlier, later),
  lines: [
    ...earlier.lines.slice(0, -1),
    earlier.lines.at(-1).concat(later.lines[0]),
    ...later.lines.slice(1),
  ],
});

/** The same from one area to the next where it can be, so that a highlight survives a pan. */
const newKey = (trace, takenKeys) => {
  let key = String(trace.id ?? trace.startedAt ?? trace.kind);
  // OSM holds many journeys that were uploaded twice.
  while (takenKeys.has(key)) key += '+';
  return key;
};

/** Adds a page's traces to those of earlier pages, so that each trace is listed once. */
export const mergeTraces = (known, page) => {
  const byKey = new Map(known.map((trace) => [trace.key, trace]));
  page.forEach((trace, index) => {
    const cutShort = index === 0 && known.findLast((earlier) => carriesOn(earlier, trace));
    const namesake = byKey.get(String(trace.id ?? trace.kind));
    if (cutShort) byKey.set(cutShort.key, weld(cutShort, trace));
    else if (namesake) byKey.set(namesake.key, combine(namesake, trace));
    else {
      const key = newKey(trace, byKey);
      byKey.set(key, { ...trace, key });
    }
  });
  return [...byKey.values()];
};

/** A trace's lines in a few vertices. Anonymous points become lines of no length, which are dots. */
export const outlineOf = ({ kind, lines, pointCount }) => {
  if (kind === 'anonymous') {
    return thinVertices(lines.flat(), OUTLINE_VERTICES).map((point) => [point, point]);
  }
  const vertexCount = (line) => 1 + Math.ceil((OUTLINE_VERTICES * line.length) / pointCount);
  return thinVertices(lines, OUTLINE_VERTICES).map((line) => thinVertices(line, vertexCount(line)));
};

/** What a trace's speed is usual for, if it has one. It is all that a trackable trace tells. */
export const paceOf = ({ speedMps }) =>
  Object.keys(TOP_SPEEDS_MPS).find((pace) => speedMps > 0 && speedMps <= TOP_SPEEDS_MPS[pace]);
