import { rangeLength, wholeRange } from '../../rules/track/ranges.js';
import { selectPoints } from '../storage/point-table.js';

/** Whether a cut has parted the point at one end of a range from the rest of its segment. */
const isFragment = async (sql, trace, range, seq) => {
  const around = {
    fromSeq: Math.max(0, seq - 1),
    toSeq: Math.min(wholeRange(trace).toSeq, seq + 1),
  };
  const points = await selectPoints(sql, trace.trackKey, around);
  const { segment } = points[seq - around.fromSeq];
  const joined = points.filter((point) => point.segment === segment && point.seq !== seq);
  return (
    joined.length > 0 &&
    joined.every((point) => point.seq < range.fromSeq || point.seq > range.toSeq)
  );
};

/** Drops each point that a cut has left as a segment of its own, which would draw no line. */
export const withoutFragments = async (sql, trace, ranges) => {
  if (ranges.some((range) => rangeLength(range) === trace.storedPointCount)) return ranges;
  const kept = [];
  for (const range of ranges) {
    const fromSeq = range.fromSeq + Number(await isFragment(sql, trace, range, range.fromSeq));
    const toSeq = range.toSeq - Number(await isFragment(sql, trace, range, range.toSeq));
    if (fromSeq <= toSeq) kept.push({ fromSeq, toSeq });
  }
  return kept;
};
