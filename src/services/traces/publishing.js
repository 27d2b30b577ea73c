import { publishingCircle } from '../../rules/publishing-circle.js';
import { subtractRanges } from '../../rules/track/range-sets.js';
import {
  gapsBetween,
  keptRange,
  rangeLength,
  totalLength,
  wholeRange,
} from '../../rules/track/ranges.js';
import { createZoneFinder } from '../../rules/zones.js';
import { selectMarkers } from '../storage/marker-table.js';
import { selectPoints } from '../storage/point-table.js';
import { cutByCircles } from './cut-by-circles.js';
import { findStrays } from './find-strays.js';

/**
 * @typedef {object} PublishingPlan
 * @property {{ fromSeq: number, toSeq: number }[]} ranges The points that may leave, in order.
 * @property {number} pointCount Of those ranges.
 * @property {import('../storage/marker-table.js').Marker[]} markers Those that may be shared.
 * @property {{ ranges, pointCount, distanceM, zones }} withheld What zones hide inside the trim.
 */

/** Decides what may leave the phone: a trace within its trim and outside today's zones. */
export const createPublishing = ({ storage, preferences, review }) => {
  /** Whether a cut has parted the point at one end of a range from the rest of its segment. */
  const isFragment = async (trace, range, seq) => {
    const around = {
      fromSeq: Math.max(0, seq - 1),
      toSeq: Math.min(wholeRange(trace).toSeq, seq + 1),
    };
    const points = await storage.read((sql) => selectPoints(sql, trace.trackKey, around));
    const { segment } = points[seq - around.fromSeq];
    const joined = points.filter((point) => point.segment === segment && point.seq !== seq);
    return (
      joined.length > 0 &&
      joined.every((point) => point.seq < range.fromSeq || point.seq > range.toSeq)
    );
  };

  const withoutFragments = async (trace, ranges) => {
    if (ranges.some((range) => rangeLength(range) === trace.storedPointCount)) return ranges;
    const kept = [];
    for (const range of ranges) {
      const fromSeq = range.fromSeq + Number(await isFragment(trace, range, range.fromSeq));
      const toSeq = range.toSeq - Number(await isFragment(trace, range, range.toSeq));
      if (fromSeq <= toSeq) kept.push({ fromSeq, toSeq });
    }
    return kept;
  };

  /** A marker dropped on a trimmed end would show where that end was. */
  const readKeptMarkers = async (trace, circles) => {
    const markers = await storage.read((sql) => selectMarkers(sql, trace));
    if (markers.length === 0) return markers;
    const { fromSeq, toSeq } = keptRange(trace);
    const timeAt = async (seq) => (await review.readPoint(trace, seq)).timeMs;
    const fromMs = fromSeq > 0 ? await timeAt(fromSeq) : -Infinity;
    const toMs = toSeq < wholeRange(trace).toSeq ? await timeAt(toSeq) : Infinity;
    const { zoneAt } = createZoneFinder(circles);
    return markers
      .filter((marker) => !zoneAt(marker))
      .filter(({ timeMs }) => timeMs === null || (timeMs >= fromMs && timeMs <= toMs));
  };

  const plan = async (trace) => {
    const { zones, publishingSecret } = await preferences.load();
    const circles = zones.map((zone) => publishingCircle(zone, publishingSecret));
    const kept = keptRange(trace);
    const cut = await cutByCircles(storage, trace, kept, circles);
    const outside = await withoutFragments(trace, cut.ranges);
    const strays = await findStrays(storage, trace, outside, circles);
    for (const { circle } of strays) cut.circles.add(circle);
    const ranges = subtractRanges(outside, strays);
    const pointCount = totalLength(ranges);
    return {
      ranges,
      pointCount,
      markers: await readKeptMarkers(trace, circles),
      withheld: {
        ranges: cut.circles.size > 0 ? gapsBetween(ranges, kept) : [],
        pointCount: cut.circles.size > 0 ? rangeLength(kept) - pointCount : 0,
        distanceM: cut.cutM,
        zones: [...cut.circles].map((circle) => circle.zone),
      },
    };
  };

  return { plan };
};
