import { publishingCircles } from '../../rules/publishing-circle.js';
import { intersectRanges, subtractRanges } from '../../rules/track/range-sets.js';
import { gapsBetween, keptRanges, totalLength } from '../../rules/track/ranges.js';
import { createZoneFinder } from '../../rules/zones.js';
import { selectMarkers } from '../storage/marker-table.js';
import { cutByCircles } from './cut-by-circles.js';
import { findStrays } from './find-strays.js';
import { withoutFragments } from './fragments.js';
import { markersAlongKeptPart } from './kept-markers.js';

/**
 * @typedef {object} PublishingPlan
 * @property {{ fromSeq: number, toSeq: number }[]} ranges The points that may leave, in order.
 * @property {number} pointCount Of those ranges.
 * @property {{ ranges, pointCount, distanceM, zones }} withheld What zones hide inside the trim,
 *   strays included. `distanceM` counts only what the circles cut.
 * @property {import('../storage/marker-table.js').Marker[]} [markers] Those that may be shared.
 * @property {number} [leftOutMarkerCount] These two come only from `planShare`.
 */

/** Decides what may leave the phone: a trace within its trim and outside today's zones. */
export const createPublishing = ({ storage, preferences }) => {
  const readCircles = async () => publishingCircles(await preferences.load());

  const planWith = async (trace, circles) => {
    const kept = keptRanges(trace);
    const cuts = [];
    for (const range of kept) cuts.push(await cutByCircles(storage, trace, range, circles));
    const uncut = cuts.flatMap((cut) => cut.ranges);
    const outside = await storage.read((sql) => withoutFragments(sql, trace, uncut));
    const strays = await findStrays(storage, trace, outside, circles);
    const cutting = new Set([
      ...cuts.flatMap((cut) => [...cut.circles]),
      ...strays.map((stray) => stray.circle),
    ]);
    const ranges = subtractRanges(outside, strays);
    const pointCount = totalLength(ranges);
    const gapsIn = (range) => gapsBetween(intersectRanges(ranges, [range]), range);
    return {
      ranges,
      pointCount,
      withheld: {
        ranges: cutting.size > 0 ? kept.flatMap(gapsIn) : [],
        pointCount: cutting.size > 0 ? totalLength(kept) - pointCount : 0,
        distanceM: cuts.reduce((sumM, cut) => sumM + cut.cutM, 0),
        zones: [...cutting].map((circle) => circle.zone),
      },
    };
  };

  return {
    planWith,
    plan: async (trace) => planWith(trace, await readCircles()),

    planShare: async (trace) => {
      const circles = await readCircles();
      const { zoneAt } = createZoneFinder(circles);
      const all = await storage.read((sql) => selectMarkers(sql, trace));
      const outside = all.filter((marker) => !zoneAt(marker));
      const markers = await markersAlongKeptPart(storage, trace, outside);
      const plan = await planWith(trace, circles);
      return { ...plan, markers, leftOutMarkerCount: all.length - markers.length };
    },
  };
};
