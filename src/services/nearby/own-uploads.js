import { toPlace } from '../../rules/geo.js';
import { totalLength, wholeRange } from '../../rules/track/ranges.js';
import { cutByCircles } from '../traces/cut-by-circles.js';

/** Positions keep seven decimals on both sides. Someone who walked alongside is never this close. */
const SAME_POINT_M = 0.02;
/** A trace starts by the phone's clock, and its points have the satellites' times. */
const CLOCK_SLACK_MS = 10 * 60_000;
const CANDIDATE_COUNT = 8;

/** Tells which public traces are the user's own. It asks no server. */
export const createOwnUploads = ({ auth, storage, traces }) => {
  const hasPointAt = async (trace, place) => {
    const circle = { ...place, radiusM: SAME_POINT_M };
    const { ranges } = await cutByCircles(storage, trace, wholeRange(trace), [circle]);
    return totalLength(ranges) < trace.storedPointCount;
  };

  /** A trackable trace names nobody, so its first point is looked for on the phone. */
  const isOnPhone = async ({ startedAt, lines }) => {
    const timeMs = Date.parse(startedAt);
    const after = { startedAt: timeMs + CLOCK_SLACK_MS, id: '' };
    for (const trace of await traces.list({ after, limit: CANDIDATE_COUNT })) {
      const wasUnderWay = trace.endedAt + CLOCK_SLACK_MS >= timeMs;
      if (wasUnderWay && (await hasPointAt(trace, toPlace(lines[0][0])))) return true;
    }
    return false;
  };

  return {
    includes: async (publicTrace) =>
      publicTrace.kind === 'trackable'
        ? isOnPhone(publicTrace)
        : publicTrace.user === (auth.state.getState().account?.displayName ?? null),
  };
};
