import { topicsOfTrace } from '../../rules/topics.js';
import { lineOfPoints, toCoordinates } from '../../rules/track/line.js';
import { wholeRange } from '../../rules/track/ranges.js';
import { selectPoints } from '../storage/point-table.js';
import { refreshOverview } from '../storage/trace-storage.js';
import { selectTrace, updateTrace } from '../storage/trace-table.js';
import { appendToTrack } from '../storage/track-table.js';

// The map is handed the short tail at each fix, and the rest of the line only when it settles.
// The tail is the longer of the two, so the line has no hole while the rest is being read.
const POINTS_PER_SETTLING = 128;
const TAIL_LENGTH = 144;

const selectTail = (sql, trace) =>
  selectPoints(sql, trace.trackKey, {
    ...wholeRange(trace),
    fromSeq: Math.max(0, trace.storedPointCount - TAIL_LENGTH),
  });

/** Opens a trace for recording. What it reports is always what is committed. */
export const openTraceWriter = async (storage, openedTrace) => {
  let trace = openedTrace;
  let tail = await storage.read((sql) => selectTail(sql, trace));

  const write = async (sql, points, changes) => {
    // Fixes that arrive after Stop must not change what has been uploaded.
    const isClosed =
      trace.state === 'finished' && (await selectTrace(sql, trace))?.uploadState !== 'local';
    if (isClosed) return { saved: trace, stored: [] };
    const stored = await appendToTrack(sql, trace.trackKey, points, (point) => point.startsSegment);
    const saved = await updateTrace(sql, trace, changes);
    return {
      saved: saved.state === 'finished' ? await refreshOverview(sql, saved) : saved,
      stored,
    };
  };

  return {
    trace: () => trace,
    lastPoints: (count) => tail.slice(-count),
    line: () => ({
      tail: toCoordinates(lineOfPoints(tail).vertices),
      settledSeq: trace.storedPointCount - (trace.storedPointCount % POINTS_PER_SETTLING) - 1,
    }),
    /** Stores points and changes to the trace in one transaction. */
    save: async (points, changes) => {
      const { saved, stored } = await storage.write((sql) => write(sql, points, changes));
      trace = saved;
      tail = tail.concat(stored).slice(-TAIL_LENGTH);
      if (trace.state === 'finished') storage.announceChange(topicsOfTrace(trace.id));
    },
    reload: () =>
      storage.read(async (sql) => {
        const current = await selectTrace(sql, trace);
        if (current) [trace, tail] = [current, await selectTail(sql, current)];
      }),
  };
};
