/**
 * A public trace is what GET /nearby says of it, plus a `key`, and the `lines` (of [lon, lat]),
 * `lengthM` and `pointCount` of the part that has been loaded. The lines of the anonymous trace
 * are only bags of points, and it has no length.
 */
import { distanceM, wrapLon } from '../geo.js';

// How far apart the two sides of a page break may be, and still be one line.
const MAX_BREAK_M = 200;
const MAX_BREAK_MS = 60_000;

const lengthOf = (points) => {
  let lengthM = 0;
  for (let index = 1; index < points.length; index += 1) {
    lengthM += distanceM(points[index - 1], points[index]);
  }
  return lengthM;
};

const sum = (values) => values.reduce((total, value) => total + value, 0);

/** The traces on one page of GET /nearby. */
export const readTraces = ({ points, traces }) =>
  traces.map(({ segments, ...details }) => {
    const runs = segments.map(({ start, count }) => points.slice(start, start + count));
    return {
      ...details,
      lines: runs.map((run) => run.map(({ lat, lon }) => [lon, lat])),
      lengthM: details.kind === 'anonymous' ? 0 : sum(runs.map(lengthOf)),
      pointCount: sum(runs.map((run) => run.length)),
    };
  });

const toPlace = ([lon, lat]) => ({ lat, lon });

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
  lengthM: earlier.lengthM + later.lengthM,
  pointCount: earlier.pointCount + later.pointCount,
});

const weld = (earlier, later) => ({
  ...combine(earlier, later),
  lines: [
    ...earlier.lines.slice(0, -1),
    earlier.lines.at(-1).concat(later.lines[0]),
    ...later.lines.slice(1),
  ],
  lengthM: earlier.lengthM + gapM(earlier, later) + later.lengthM,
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

/** The traces with a point in view: in OSM's order, newest upload first, then the anonymous. */
export const tracesInView = (traces, [west, south, east, north]) => {
  const [middle, reach] = [(west + east) / 2, (east - west) / 2];
  const isInView = (point) =>
    point[1] >= south && point[1] <= north && Math.abs(wrapLon(point[0] - middle)) <= reach;
  return traces
    .filter(({ lines }) => lines.some((line) => line.some(isInView)))
    .sort((a, b) => (a.kind === 'anonymous') - (b.kind === 'anonymous'));
};
