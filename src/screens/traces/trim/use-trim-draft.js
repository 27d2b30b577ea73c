import { useState } from 'react';
import { mergeRanges, subtractRanges } from '../../../rules/track/range-sets.js';
import {
  MIN_TRACE_POINTS,
  keptRange,
  rangeLength,
  totalLength,
  wholeRange,
} from '../../../rules/track/ranges.js';
import { trimKeeping } from '../../../rules/track/trim.js';

const keptBy = ([ends, ...stretches]) => subtractRanges([ends], mergeRanges(stretches));

/** The middle tenth of the longest range, so that a new stretch is there to be seen and moved. */
const middleOf = (ranges) => {
  const longest = ranges.reduce((a, b) => (rangeLength(b) > rangeLength(a) ? b : a));
  const seqAt = (fraction) => longest.fromSeq + Math.floor(fraction * rangeLength(longest));
  return { fromSeq: seqAt(0.45), toSeq: seqAt(0.55) };
};

/**
 * A trim as it is being edited. Its `parts` are ranges: first the ends, then each stretch to leave
 * out. The sliders move the one at `index`. A change that would leave no line is not made.
 */
export const useTrimDraft = (trace) => {
  const [{ parts, index }, setDraft] = useState({
    parts: [keptRange(trace), ...(trace.trim?.leftOut ?? [])],
    index: 0,
  });
  const change = (describe) =>
    setDraft((now) => {
      const next = { ...now, ...describe(now) };
      return totalLength(keptBy(next.parts)) >= MIN_TRACE_POINTS ? next : now;
    });
  const ranges = keptBy(parts);

  return {
    parts,
    index,
    ranges,
    trim: trimKeeping(ranges, trace.storedPointCount),
    select: (chosen) => change(() => ({ index: chosen })),
    move: (moved) =>
      change((now) => ({
        parts: now.parts.map((part, at) => (at === now.index ? moved(part) : part)),
      })),
    addStretch: () =>
      change((now) => ({
        parts: [...now.parts, middleOf(keptBy(now.parts))],
        index: now.parts.length,
      })),
    removeStretch: () =>
      change((now) => ({
        parts: now.parts.filter((_, at) => at === 0 || at !== now.index),
        index: 0,
      })),
    reset: () => change(() => ({ parts: [wholeRange(trace)], index: 0 })),
  };
};
