import { measureToLine } from '../../rules/track/nearest-leg.js';
import { subtractRanges } from '../../rules/track/range-sets.js';
import { keptRanges, wholeRange } from '../../rules/track/ranges.js';
import { circlesWithin } from '../../rules/zones.js';
import { selectPoint } from '../storage/point-table.js';
import { visitStretches } from './visit-stretches.js';

/** Further than this from a line, a marker has nothing to do with it. */
const REACH_M = 500;
const WAYSIDE_M = 30;
const GPS_ERROR_M = 10;

/** Each marker's distance to the line through `ranges`, which is Infinity beyond REACH_M. */
const measureDistances = async (storage, trace, ranges, markers) => {
  // Each circle shrinks to the nearest leg so far, and so rules out more and more blocks.
  const circles = markers.map(({ lat, lon }) => ({ lat, lon, radiusM: REACH_M }));
  for (const range of ranges) {
    let nearby = [];
    let lastSeq = null;
    // Each stretch begins with the last point of the one before, so that the leg between counts.
    let stretch = [];
    const takePoint = (point) => {
      stretch.push(point);
      if (point.seq < lastSeq) return;
      const distanceToLineM = measureToLine(stretch);
      for (const circle of nearby) circle.radiusM = distanceToLineM(circle, circle.radiusM);
      stretch = [point];
    };
    const takeWhole = ({ bounds, last }) => {
      nearby = circlesWithin(circles, bounds);
      lastSeq = last.seq;
      if (nearby.length === 0) stretch = [last];
      return nearby.length === 0;
    };
    await visitStretches(storage, trace, range, { takeWhole, takePoint });
  }
  return new Map(
    circles.map(({ radiusM }, index) => [markers[index], radiusM < REACH_M ? radiusM : Infinity]),
  );
};

/** From when to when each kept range ran. An end that is not trimmed runs to the trace's own. */
const readKeptTimes = (storage, trace) =>
  storage.read(async (sql) => {
    const timeAt = async (seq) => (await selectPoint(sql, trace.trackKey, seq)).timeMs;
    const times = [];
    for (const { fromSeq, toSeq } of keptRanges(trace)) {
      times.push({
        fromMs: fromSeq > 0 ? await timeAt(fromSeq) : trace.startedAt,
        toMs: toSeq < wholeRange(trace).toSeq ? await timeAt(toSeq) : trace.endedAt,
      });
    }
    return times;
  });

const isDuring = ({ timeMs }, { fromMs, toMs }) =>
  timeMs !== null && timeMs >= fromMs && timeMs <= toMs;

/**
 * Leaves out each marker whose time or place would give a trimmed part away. Imported waypoints
 * often have no time, or that of another day, so for them the place alone decides.
 */
export const markersAlongKeptPart = async (storage, trace, markers) => {
  if (!trace.trim || markers.length === 0) return markers;
  const keptTimes = await readKeptTimes(storage, trace);
  const hasKeptTime = (marker) => keptTimes.some((time) => isDuring(marker, time));
  const journey = { fromMs: trace.startedAt, toMs: trace.endedAt };
  const candidates = markers.filter((marker) => hasKeptTime(marker) || !isDuring(marker, journey));

  const kept = keptRanges(trace);
  const trimmed = subtractRanges([wholeRange(trace)], kept);
  const toTrimmed = await measureDistances(storage, trace, trimmed, candidates);
  const doubtful = candidates.filter(
    (marker) => !hasKeptTime(marker) || toTrimmed.get(marker) < Infinity,
  );
  const toKept = await measureDistances(storage, trace, kept, doubtful);

  const isAlongKept = (keptM, trimmedM) =>
    2 * keptM < trimmedM || keptM <= Math.min(WAYSIDE_M, trimmedM + GPS_ERROR_M);
  return candidates.filter(
    (marker) => !toKept.has(marker) || isAlongKept(toKept.get(marker), toTrimmed.get(marker)),
  );
};
