import { AppError } from '../../rules/app-error.js';
import { HIDDEN_BEYOND_M, exposedEnds, randomHiddenLengthM } from '../../rules/ends.js';
import { distanceM } from '../../rules/geo.js';
import { groupBy } from '../../rules/group-by.js';
import { intersectRanges } from '../../rules/track/range-sets.js';
import { MIN_TRACE_POINTS, keptRanges, totalLength, wholeRange } from '../../rules/track/ranges.js';
import { selectPoints } from '../storage/point-table.js';
import { selectTraceEnds } from '../storage/trace-ends.js';
import { withoutFragments } from './fragments.js';

const POINTS_PER_READ = 256;

/**
 * @typedef {object} EndsTrim
 * @property {import('../storage/trace-table.js').Trace} trace As it was before.
 * @property {{ fromSeq: number, toSeq: number }[] | null} ranges What stays, or null if no line would.
 * @property {{ start?: number, end?: number }} hiddenM The length taken off each exposed end.
 */

/** Hides the ends of traces with a trim, which suits a place that was visited once. */
export const createEnds = ({ ownerId, storage, preferences, traces }) => {
  const findExposed = async (traceIds) =>
    exposedEnds(
      await storage.read((sql) => selectTraceEnds(sql, ownerId, traceIds)),
      await preferences.load(),
    );

  async function* readInwards(trace, side) {
    const lastSeq = wholeRange(trace).toSeq;
    for (let near = 0; near <= lastSeq; near += POINTS_PER_READ) {
      const far = Math.min(lastSeq, near + POINTS_PER_READ - 1);
      const range =
        side === 'start'
          ? { fromSeq: near, toSeq: far }
          : { fromSeq: lastSeq - far, toSeq: lastSeq - near };
      const points = await storage.read((sql) => selectPoints(sql, trace.trackKey, range));
      yield* side === 'start' ? points : [...points].reverse();
    }
  }

  /** The first point to keep. Pacing up and down at the place does not count as leaving it. */
  const findCut = async (trace, { side, place }) => {
    const wantedM = randomHiddenLengthM(Math.random);
    let previous = place;
    let lengthM = 0;
    for await (const point of readInwards(trace, side)) {
      lengthM += distanceM(previous, point);
      previous = point;
      if (lengthM >= wantedM && distanceM(place, point) >= HIDDEN_BEYOND_M)
        return { seq: point.seq, lengthM };
    }
    return null;
  };

  const planOne = async (trace, ends) => {
    const range = wholeRange(trace);
    const hiddenM = {};
    for (const end of ends) {
      const cut = await findCut(trace, end);
      if (!cut) return { trace, ranges: null, hiddenM };
      range[end.side === 'start' ? 'fromSeq' : 'toSeq'] = cut.seq;
      hiddenM[end.side] = cut.lengthM;
    }
    const between = intersectRanges(keptRanges(trace), [range]);
    const ranges = await storage.read((sql) => withoutFragments(sql, trace, between));
    return { trace, ranges: totalLength(ranges) >= MIN_TRACE_POINTS ? ranges : null, hiddenM };
  };

  const trimEach = async (trims, chooseRanges) => {
    for (const trim of trims.filter(({ ranges }) => ranges)) {
      const { id, trackKey } = trim.trace;
      // After an erasure, the same numbers would keep other points.
      if ((await traces.get(id))?.trackKey !== trackKey) throw new AppError('storage.traceChanged');
      await traces.setTrim(id, chooseRanges(trim));
    }
  };

  return {
    findExposed,
    /** @returns {Promise<EndsTrim[]>} One for each trace with an exposed end. Nothing changes yet. */
    planHiding: async (traceIds) => {
      const exposedOf = groupBy(await findExposed(traceIds), ({ traceId }) => traceId);
      const trims = [];
      for (const traceId of traceIds) {
        const ends = exposedOf.get(traceId);
        if (ends) trims.push(await planOne(await traces.get(traceId), ends));
      }
      return trims;
    },
    hide: (trims) => storage.inBulk(() => trimEach(trims, ({ ranges }) => ranges)),
    undoHiding: (trims) => storage.inBulk(() => trimEach(trims, ({ trace }) => keptRanges(trace))),
  };
};
