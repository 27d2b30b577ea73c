import { summaryOfPieces } from '../../rules/track/blocks.js';
import { joinProfiles, thinProfile } from '../../rules/track/profile.js';
import { rangeLength, wholeRange } from '../../rules/track/ranges.js';
import { figuresOf } from '../../rules/track/summary.js';
import { selectPoints } from '../storage/point-table.js';
import { selectPieces } from '../storage/track-table.js';
import { createLineReader } from './line-reader.js';

const CHART_SHARES = 160;

/** What the screens draw of a trace. It reads block summaries first, and points only if it must. */
export const createReview = ({ storage, startPacing }) => {
  const readPieces = (trace, range, parts) =>
    storage.read((sql) => selectPieces(sql, trace.trackKey, range, parts));

  return {
    readLine: createLineReader({ storage, startPacing }),
    readProfile: async (trace) => {
      const samples = joinProfiles(await readPieces(trace, wholeRange(trace), ['profile']));
      return thinProfile(samples, CHART_SHARES).map(([distanceM, ele, seq]) => ({
        seq,
        distanceM,
        ele,
      }));
    },
    readFigures: async (trace, range) => {
      const summary = summaryOfPieces(await readPieces(trace, range));
      const isTrimmed = rangeLength(range) < trace.storedPointCount;
      const figures = figuresOf(summary, { recordedDurationS: trace.recordedDurationS, isTrimmed });
      return { ...figures, ends: summary && [summary.first, summary.last] };
    },
    readPoint: async (trace, seq) => {
      const range = { fromSeq: seq, toSeq: seq };
      return (await storage.read((sql) => selectPoints(sql, trace.trackKey, range)))[0];
    },
  };
};
