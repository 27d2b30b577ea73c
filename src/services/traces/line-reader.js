import { boundsOverlap } from '../../rules/geo.js';
import { POINT_LEVEL, coverRange, runInside } from '../../rules/track/blocks.js';
import { thinVertices } from '../../rules/track/line.js';
import { UNSEEN_PX, createSketch } from '../../rules/track/sketch.js';
import { metresPerPixel } from '../../rules/track/view.js';
import { selectPieces } from '../storage/track-table.js';

/** Only many laps of one place, or very many segments, put more than this in one view. */
const EXACT_VERTICES = 12_000;
/** So many passes make a band as wide as their GPS error, which hides an error of this size. */
const CROWDED_ERROR_M = 8;
const OFF_SCREEN_VERTICES_PER_PIECE = 16;
const OVERVIEW_SCALE = { lat: 0, pixelM: 0, exactVertexCount: Infinity };
/** A camera that follows the user asks for much the same runs again and again. */
const REMEMBERED_RUNS = 32;

const scaleOf = ({ bounds, zoom }) => {
  const lat = (Math.max(-90, bounds[1]) + Math.min(90, bounds[3])) / 2;
  return { lat, pixelM: metresPerPixel(lat, zoom), bounds, exactVertexCount: EXACT_VERTICES };
};

/** A track key never stands for other points, so nothing that this remembers goes stale. */
const createRunReader = (storage) => {
  const recentRuns = new Map();
  return async (trackKey, run) => {
    const key = [trackKey, run.level, run.fromSeq, run.toSeq].join();
    const pieces =
      recentRuns.get(key) ??
      (await storage.read((sql) => selectPieces(sql, trackKey, run, ['line'])));
    recentRuns.delete(key);
    recentRuns.set(key, pieces);
    if (recentRuns.size > REMEMBERED_RUNS) recentRuns.delete(recentRuns.keys().next().value);
    return pieces;
  };
};

/**
 * Reads ranges of a trace as lines, in as much detail as a map view can show. With no view it
 * gives the overview that the largest blocks hold.
 */
export const createLineReader = ({ storage, startPacing }) => {
  const readRun = createRunReader(storage);
  return async ({ trackKey }, ranges, view, { signal } = {}) => {
    const scale = view ? scaleOf(view) : OVERVIEW_SCALE;
    const sketch = createSketch(scale);
    const pace = startPacing({ signal });

    const isTooCoarse = ({ level, line }) =>
      level > POINT_LEVEL &&
      line.errorM > Math.max(UNSEEN_PX * scale.pixelM, sketch.isCrowded() ? CROWDED_ERROR_M : 0);

    const draw = async (pen, pieces) => {
      await pace();
      for (const piece of pieces) {
        if (view && !boundsOverlap(piece.summary.bounds, view.bounds)) {
          pen.add(thinVertices(piece.line.vertices, OFF_SCREEN_VERTICES_PER_PIECE));
        } else if (view && isTooCoarse(piece)) {
          await draw(pen, await readRun(trackKey, runInside(piece)));
        } else {
          pen.add(piece.line.vertices);
        }
      }
    };

    const linesByRange = [];
    for (const range of ranges) {
      const pen = sketch.startPen();
      for (const run of coverRange(range)) await draw(pen, await readRun(trackKey, run));
      linesByRange.push(pen.finish());
    }
    return linesByRange.flat();
  };
};
