import { clamp } from '../clamp.js';
import { intersectRanges, mergeRanges, rangesAfterErasure, subtractRanges } from './range-sets.js';
import { MIN_TRACE_POINTS, keptRanges, totalLength } from './ranges.js';

/**
 * The points of a trace that its owner has chosen to keep. Read it through `keptRanges`.
 *
 * @typedef {object} Trim
 * @property {number} fromSeq
 * @property {number} toSeq
 * @property {{ fromSeq: number, toSeq: number }[]} [leftOut] Stretches between those two, in order.
 */

const MIN_SPAN = MIN_TRACE_POINTS - 1;

/** The trim that keeps just `ranges` of `pointCount` points. It is null if they are all kept. */
export const trimKeeping = (ranges, pointCount) => {
  if (totalLength(ranges) === pointCount) return null;
  const ends = { fromSeq: ranges[0].fromSeq, toSeq: ranges.at(-1).toSeq };
  const leftOut = subtractRanges([ends], ranges);
  return leftOut.length > 0 ? { ...ends, leftOut } : ends;
};

/** A trace's trim, less what another leaves out. If that would leave no line, it stays as it is. */
export const trimmedFurther = (trace, trim) => {
  const kept = intersectRanges(keptRanges(trace), keptRanges({ ...trace, trim }));
  return totalLength(kept) >= MIN_TRACE_POINTS
    ? trimKeeping(kept, trace.storedPointCount)
    : trace.trim;
};

/** Where a trim, which may be null, lies once only the `surviving` ranges are left. */
export const trimAfterErasure = (trim, surviving) => {
  if (!trim) return null;
  const survivorCount = totalLength(surviving);
  const kept = mergeRanges(rangesAfterErasure(keptRanges({ trim }), surviving));
  if (totalLength(kept) >= MIN_TRACE_POINTS) return trimKeeping(kept, survivorCount);

  // Dropping the trim would publish the trimmed ends, so it closes on two points beside the erasure.
  const countBefore = totalLength(subtractRanges(surviving, [{ ...trim, toSeq: Infinity }]));
  const toSeq = clamp(countBefore, MIN_SPAN, survivorCount - 1);
  return trimKeeping([{ fromSeq: toSeq - MIN_SPAN, toSeq }], survivorCount);
};

// An end that meets the other pushes it along, so a slider's thumb always shows where its end is.

export const withStartAt = (range, seq, lastSeq) => {
  const fromSeq = clamp(seq, 0, lastSeq - MIN_SPAN);
  return { fromSeq, toSeq: Math.max(range.toSeq, fromSeq + MIN_SPAN) };
};

export const withEndAt = (range, seq, lastSeq) => {
  const toSeq = clamp(seq, MIN_SPAN, lastSeq);
  return { fromSeq: Math.min(range.fromSeq, toSeq - MIN_SPAN), toSeq };
};
