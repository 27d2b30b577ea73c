import { subtractRanges } from './range-sets.js';

/** A line needs two points: a shorter trace is discarded, and a shorter trim refused. */
export const MIN_TRACE_POINTS = 2;

export const wholeRange = (trace) => ({ fromSeq: 0, toSeq: trace.storedPointCount - 1 });

/** From the first point that the trim keeps to the last, with any stretches that it leaves out. */
export const keptRange = (trace) => {
  const { fromSeq, toSeq } = trace.trim ?? wholeRange(trace);
  return { fromSeq, toSeq };
};

export const keptRanges = (trace) => subtractRanges([keptRange(trace)], trace.trim?.leftOut ?? []);

export const rangeLength = ({ fromSeq, toSeq }) => toSeq - fromSeq + 1;

export const totalLength = (ranges) => ranges.reduce((sum, range) => sum + rangeLength(range), 0);

/** What lies around and between ranges, taking in their end points so that drawn lines meet. */
export const gapsBetween = (ranges, outer) =>
  [outer.fromSeq, ...ranges.map(({ toSeq }) => toSeq)]
    .map((fromSeq, index) => ({ fromSeq, toSeq: ranges[index]?.fromSeq ?? outer.toSeq }))
    .filter(({ fromSeq, toSeq }) => fromSeq < toSeq);
