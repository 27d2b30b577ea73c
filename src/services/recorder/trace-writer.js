import { topicsOfTrace } from '../../rules/topics.js';
import { lineOfPoints, toCoordinates } from '../../rules/track/line.js';
import { wholeRange } from '../../rules/track/ranges.js';
import { refreshOverview } from '../storage/trace-storage.js';
import { measuredFields, selectTrace, updateTrace } from '../storage/trace-table.js';
import { readPoints } from '../storage/track-reader.js';
import { selectTrack, updateTrack } from '../storage/track-table.js';
import { extendTrack } from '../storage/track-writer.js';

// The map is handed the short tail at each fix, and the rest of the line only when it settles.
// The tail is the longer of the two, so the line has no hole while the rest is being read.
const POINTS_PER_SETTLING = 128;
const TAIL_LENGTH = 144;

const selectEnd = async (sql, trace) => {
  const track = await selectTrack(sql, trace.trackKey);
  const fromSeq = Math.max(0, trace.storedPointCount - TAIL_LENGTH);
  return { trace, track, tail: await readPoints(sql, track, { ...wholeRange(trace), fromSeq }) };
};

const startsSegment = (point) => point.startsSegment;

/** Opens a trace for recording. What it reports is always what is committed. */
export const openTraceWriter = async (storage, openedTrace) => {
  let { trace, track, tail } = await storage.read((sql) => selectEnd(sql, openedTrace));
  let earlierDurationMs = trace.recordedDurationS * 1000;

  /** Nearly every delivery comes this way: one statement, which rewrites one page of the file. */
  const writeProgress = async (sql, points, { durationMs, recordedUntilMs }) => {
    const extended = await extendTrack(sql, track, points, startsSegment);
    await updateTrack(sql, extended.track, { durationMs, recordedUntilMs });
    const measured = measuredFields({ summary: extended.track.summary, durationMs });
    return { ...extended, trace: { ...trace, ...measured, recordedUntilMs } };
  };

  const writeAll = async (sql, points, changes) => {
    const current = await selectTrace(sql, trace);
    // Fixes that arrive after Stop must not change what has been uploaded.
    if (trace.state === 'finished' && current?.uploadState !== 'local') {
      return { trace, track, stored: [] };
    }
    const extended = await extendTrack(sql, track, points, startsSegment);
    await updateTrack(sql, extended.track);
    const saved = await updateTrace(sql, trace, {
      durationMs: current.recordedDurationS * 1000,
      recordedUntilMs: current.recordedUntilMs,
      ...changes,
    });
    const isFinished = saved.state === 'finished';
    return { ...extended, trace: isFinished ? await refreshOverview(sql, saved) : saved };
  };

  const isOnlyProgress = ({ durationMs, recordedUntilMs, ...others }) =>
    trace.state !== 'finished' &&
    durationMs !== undefined &&
    Object.entries(others).every(([field, value]) => trace[field] === value);

  return {
    trace: () => trace,
    /** Its duration before this process began to record it, less what has since been erased. */
    earlierDurationMs: () => earlierDurationMs,
    lastPoints: (count) => tail.slice(-count),
    line: () => ({
      tail: toCoordinates(lineOfPoints(tail).vertices),
      settledSeq: trace.storedPointCount - (trace.storedPointCount % POINTS_PER_SETTLING) - 1,
    }),
    /** Stores points and changes to the trace in one transaction. */
    save: async (points, changes) => {
      const write = isOnlyProgress(changes) ? writeProgress : writeAll;
      const saved = await storage.write((sql) => write(sql, points, changes));
      ({ trace, track } = saved);
      tail = tail.concat(saved.stored).slice(-TAIL_LENGTH);
      if (trace.state === 'finished') storage.announceChange(topicsOfTrace(trace.id));
    },
    reload: () =>
      storage.read(async (sql) => {
        const current = await selectTrace(sql, trace);
        if (!current) return;
        const erasedS = trace.recordedDurationS - current.recordedDurationS;
        ({ trace, track, tail } = await selectEnd(sql, current));
        earlierDurationMs -= erasedS * 1000;
      }),
  };
};
