import { boundsOverlap } from '../../rules/geo.js';
import { POINT_LEVEL, coverRange, runInside } from '../../rules/track/blocks.js';
import { thinVertices, toCoordinates } from '../../rules/track/line.js';
import { metresPerPixel } from '../../rules/track/view.js';
import { selectRun } from '../storage/track-table.js';

/** Half the drawn line's width, so the true track never shows beside it. */
const MAX_ERROR_PX = 2;
/** Only many laps of one place reach this, and they are drawn on top of each other. */
const MAX_VISIBLE_VERTICES = 12_000;
const OFF_SCREEN_VERTICES_PER_PIECE = 16;
/** A camera that follows the user asks for much the same runs again and again. */
const REMEMBERED_RUNS = 32;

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

/** Reads ranges of a trace as lines, in as much detail as a map view can show. */
export const createLineReader = (storage) => {
  // Stored points never change and track keys are never reused, so nothing here goes stale.
  const recentRuns = new Map();

  const readRun = async ({ trackKey }, run) => {
    const key = [trackKey, run.level, run.fromSeq, run.toSeq].join();
    const pieces =
      recentRuns.get(key) ?? (await storage.read((sql) => selectRun(sql, trackKey, run, ['line'])));
    recentRuns.delete(key);
    recentRuns.set(key, pieces);
    if (recentRuns.size > REMEMBERED_RUNS) recentRuns.delete(recentRuns.keys().next().value);
    return pieces;
  };

  const readRange = async (trace, range) =>
    (await Promise.all(coverRange(range).map((run) => readRun(trace, run)))).flat();

  return async (trace, ranges, view) => {
    let piecesByRange = [];
    for (const range of ranges) piecesByRange.push(await readRange(trace, range));
    while (view) {
      const coarse = nextToRefine(piecesByRange.flat(), view);
      if (!coarse) break;
      const finer = await readRun(trace, runInside(coarse));
      piecesByRange = piecesByRange.map((pieces) =>
        pieces.flatMap((piece) => (piece === coarse ? finer : piece)),
      );
    }
    return piecesByRange.flatMap((pieces) =>
      toCoordinates(pieces.flatMap((piece) => verticesToDraw(piece, view))),
    );
  };
};
