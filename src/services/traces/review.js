import { boundsOverlap } from '../../rules/geo.js';
import { POINT_LEVEL, summaryOfPieces } from '../../rules/track/blocks.js';
import { thinVertices, toCoordinates } from '../../rules/track/line.js';
import { joinProfiles, thinProfile } from '../../rules/track/profile.js';
import { rangeLength, wholeRange } from '../../rules/track/ranges.js';
import { figuresOf } from '../../rules/track/summary.js';
import { metresPerPixel } from '../../rules/track/view.js';
import { selectPoints } from '../storage/point-table.js';
import { selectPieces, selectSubpieces } from '../storage/track-table.js';

/** Half the drawn line's width, so the true track never shows beside it. */
const MAX_ERROR_PX = 2;
/** Only many laps of one place reach this, and they are drawn on top of each other. */
const MAX_VISIBLE_VERTICES = 12_000;
const OFF_SCREEN_VERTICES_PER_PIECE = 16;
const CHART_SHARES = 160;

const isVisible = (piece, view) => !view || boundsOverlap(piece.summary.bounds, view.bounds);

const nextToRefine = (pieces, view) => {
  const visible = pieces.filter((piece) => isVisible(piece, view));
  const vertexCount = visible.reduce((count, { line }) => count + line.vertices.length, 0);
  if (vertexCount > MAX_VISIBLE_VERTICES) return undefined;
  const maxErrorM = MAX_ERROR_PX * metresPerPixel(view);
  return visible
    .filter(({ level, line }) => level > POINT_LEVEL && line.errorM > maxErrorM)
    .sort((a, b) => b.line.errorM - a.line.errorM)[0];
};

const verticesToDraw = (piece, view) =>
  isVisible(piece, view)
    ? piece.line.vertices
    : thinVertices(piece.line.vertices, OFF_SCREEN_VERTICES_PER_PIECE);

/** What the screens draw of a trace. It reads block summaries first, and points only if it must. */
export const createReview = ({ storage }) => {
  const readPieces = (trace, range, parts) =>
    storage.read((sql) => selectPieces(sql, trace.trackKey, range, { parts }));

  const readLine = async (trace, ranges, view) => {
    let piecesByRange = [];
    for (const range of ranges) piecesByRange.push(await readPieces(trace, range, ['line']));
    while (view) {
      const coarse = nextToRefine(piecesByRange.flat(), view);
      if (!coarse) break;
      const finer = await storage.read((sql) =>
        selectSubpieces(sql, trace.trackKey, coarse, ['line']),
      );
      piecesByRange = piecesByRange.map((pieces) =>
        pieces.flatMap((piece) => (piece === coarse ? finer : piece)),
      );
    }
    return piecesByRange.flatMap((pieces) =>
      toCoordinates(pieces.flatMap((piece) => verticesToDraw(piece, view))),
    );
  };

  return {
    readLine,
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
      return figuresOf(summary, { recordedDurationS: trace.recordedDurationS, isTrimmed });
    },
    readPoint: async (trace, seq) => {
      const range = { fromSeq: seq, toSeq: seq };
      return (await storage.read((sql) => selectPoints(sql, trace.trackKey, range)))[0];
    },
  };
};
