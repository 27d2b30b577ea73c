import { MIN_TRACE_POINTS } from './ranges.js';

const MIN_SPAN = MIN_TRACE_POINTS - 1;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

// An end that meets the other pushes it along, so a slider's thumb always shows where its end is.

export const withStartAt = (range, seq, lastSeq) => {
  const fromSeq = clamp(seq, 0, lastSeq - MIN_SPAN);
  return { fromSeq, toSeq: Math.max(range.toSeq, fromSeq + MIN_SPAN) };
};

export const withEndAt = (range, seq, lastSeq) => {
  const toSeq = clamp(seq, MIN_SPAN, lastSeq);
  return { fromSeq: Math.min(range.fromSeq, toSeq - MIN_SPAN), toSeq };
};
