import { summaryOfPieces } from '../../rules/track/blocks.js';
import { joinProfiles, thinProfile } from '../../rules/track/profile.js';
import { uniteRanges } from '../../rules/track/range-sets.js';
import { keptRanges, totalLength, wholeRange } from '../../rules/track/ranges.js';
import { figuresOf } from '../../rules/track/summary.js';
import { selectPoint } from '../storage/point-table.js';
import { selectPieces } from '../storage/track-table.js';
import { withoutFragments } from './fragments.js';
import { createLineReader } from './line-reader.js';

const CHART_BUCKETS = 160;

/** What the screens draw of a trace. It reads block summaries first, and points only if it must. */
export const createReview = ({ storage, startPacing }) => {
  const readPieces = async (trace, ranges, parts) => {
    const pieces = [];
    for (const range of ranges) {
      pieces.push(
        ...(await storage.read((sql) => selectPieces(sql, trace.trackKey, range, parts))),
      );
    }
    return pieces;
  };

  const readFigures = async (trace, ...ranges) => {
    const summary = summaryOfPieces(await readPieces(trace, ranges));
    const isTrimmed = totalLength(ranges) < trace.storedPointCount;
    const figures = figuresOf(summary, { recordedDurationS: trace.recordedDurationS, isTrimmed });
    return { ...figures, ends: summary && [summary.first, summary.last] };
  };

  return {
    readLine: createLineReader({ storage, startPacing }),
    /** Each part that the trim keeps or leaves out is read alone, so that it has its own extremes. */
    readProfile: async (trace) => {
      const parts = uniteRanges(keptRanges(trace), [wholeRange(trace)]);
      const samples = joinProfiles(await readPieces(trace, parts, ['profile']));
      return parts
        .map(({ fromSeq, toSeq }) => samples.filter(([, , seq]) => seq >= fromSeq && seq <= toSeq))
        .flatMap((part) => thinProfile(part, Math.ceil(CHART_BUCKETS / parts.length)))
        .map(([distanceM, ele, seq]) => ({ seq, distanceM, ele }));
    },
    readFigures,
    /** The figures that the trace would have once its trim was saved. */
    readKeptFigures: async (trace) =>
      readFigures(
        trace,
        ...(await storage.read((sql) => withoutFragments(sql, trace, keptRanges(trace)))),
      ),
    readPoint: (trace, seq) => storage.read((sql) => selectPoint(sql, trace.trackKey, seq)),
  };
};
