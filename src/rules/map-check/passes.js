// A trace's check is a list of passes that do not overlap, since one can end early.
import { intersectRanges, subtractRanges } from '../track/range-sets.js';

/**
 * @typedef {object} Pass
 * @property {number} checkedAtMs
 * @property {{ fromSeq: number, toSeq: number }[]} ranges What it compared with the map.
 * @property {import('./stretches.js').Stretch[]} stretches
 */

/** What is left of a stretch that was cut is unchecked again, since it may now be too short to trust. */
const passWithin = (pass, ranges) => {
  const cut = pass.stretches.filter((stretch) => subtractRanges([stretch], ranges).length > 0);
  return {
    ...pass,
    ranges: subtractRanges(intersectRanges(pass.ranges, ranges), cut),
    stretches: pass.stretches.filter((stretch) => !cut.includes(stretch)),
  };
};

const hasRanges = ({ ranges }) => ranges.length > 0;

/** Oldest first. A new pass replaces whatever earlier ones said of its ranges. */
export const withPass = (passes, pass) =>
  [...passes.map((old) => passWithin(old, subtractRanges(old.ranges, pass.ranges))), pass].filter(
    hasRanges,
  );

/** What the passes say of the ranges that would be published now, or null if nothing. */
export const findingsWithin = (allPasses, ranges) => {
  const passes = allPasses.map((pass) => passWithin(pass, ranges)).filter(hasRanges);
  if (passes.length === 0) return null;
  const unchecked = passes.reduce((rest, pass) => subtractRanges(rest, pass.ranges), ranges);
  const fromOldest = { fromSeq: passes[0].ranges[0].fromSeq, toSeq: Infinity };
  return {
    checkedAtMs: passes[0].checkedAtMs,
    stretches: passes.flatMap((pass) => pass.stretches).sort((a, b) => a.fromSeq - b.fromSeq),
    unchecked,
    toCheckNext: unchecked.length > 0 ? unchecked : intersectRanges(ranges, [fromOldest]),
  };
};
