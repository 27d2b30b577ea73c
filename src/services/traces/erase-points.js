import { receiptsAfterErasure } from '../../rules/receipts.js';
import { topicsOfErasure } from '../../rules/topics.js';
import { rangeLength } from '../../rules/track/ranges.js';
import { trimAfterErasure } from '../../rules/track/trim.js';
import { refreshOverview } from '../storage/trace-storage.js';
import { selectTrace, updateTrace } from '../storage/trace-table.js';
import { eraseFromTrack } from '../storage/track-erasure.js';
import { deleteTrackRow, selectTrack } from '../storage/track-table.js';

/** A recording's fixes wait for each transaction, and on a full disk its log must fit the reserve. */
const POINTS_PER_STEP = 32_768;

/** What lies before, between and after ranges, up to `pointCount`. Some of it may be empty. */
const rangesAround = (ranges, pointCount) =>
  [{ toSeq: -1 }, ...ranges].map(({ toSeq }, index) => ({
    fromSeq: toSeq + 1,
    toSeq: (ranges[index]?.fromSeq ?? pointCount) - 1,
  }));

/** The gaps for each transaction, the last first, so that those still to go keep their numbers. */
const stepsToLeave = (surviving, pointCount) => {
  const steps = [];
  for (const gap of rangesAround(surviving, pointCount)) {
    // An empty gap is a line that crosses a zone between two points. A trace's ends have none.
    if (gap.toSeq < 0 || gap.fromSeq === pointCount) continue;
    let { fromSeq } = gap;
    do {
      const step = Math.floor(fromSeq / POINTS_PER_STEP);
      const toSeq = Math.min(gap.toSeq, (step + 1) * POINTS_PER_STEP - 1);
      (steps[step] ??= []).push({ fromSeq, toSeq });
      fromSeq = toSeq + 1;
    } while (fromSeq <= gap.toSeq);
  }
  return steps.filter(Boolean).reverse();
};

/** The times of what is left of a trace. */
const timesLeft = (trace, summary, gaps) => {
  const hasLostStart = summary && gaps[0].fromSeq === 0;
  const hasLostEnd = trace.endedAt !== null && gaps.at(-1).toSeq === trace.storedPointCount - 1;
  return {
    startedAt: hasLostStart ? summary.first.timeMs : trace.startedAt,
    endedAt: hasLostEnd ? summary.last.timeMs : trace.endedAt,
    durationMs: Math.min(trace.recordedDurationS * 1000, summary?.spanMs ?? 0),
    recordedUntilMs: trace.recordedUntilMs,
  };
};

const eraseGaps = async (sql, reference, gaps) => {
  const trace = await selectTrace(sql, reference);
  if (!trace) return null;
  // This throws if the points have been numbered afresh since the gaps were found.
  const oldTrack = await selectTrack(sql, reference.trackKey);
  const track = await eraseFromTrack(sql, oldTrack, gaps);
  const surviving = rangesAround(gaps, trace.storedPointCount).filter(
    (one) => rangeLength(one) > 0,
  );
  const saved = await updateTrace(sql, trace, {
    ...timesLeft(trace, track.summary, gaps),
    trackKey: track.key,
    trim: trace.trim && trimAfterErasure(trace.trim, surviving),
    receipts: receiptsAfterErasure(trace.receipts, surviving),
  });
  await deleteTrackRow(sql, oldTrack.key);
  return refreshOverview(sql, saved);
};

/**
 * Erases all of a trace's points but the `surviving` ranges, each of which starts a segment. Every
 * transaction leaves a whole trace, so a kill costs nothing but the rest of the job.
 */
export const erasePointsOutside = async (storage, trace, surviving, onProgress) => {
  const steps = stepsToLeave(surviving, trace.storedPointCount);
  let current = trace;
  for (const [index, gaps] of steps.entries()) {
    const before = current;
    current = await storage.remove(topicsOfErasure(trace.id), (sql) =>
      eraseGaps(sql, before, gaps),
    );
    if (!current) return;
    onProgress?.((index + 1) / steps.length);
  }
};
