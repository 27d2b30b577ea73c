const MIN_HOLE_MS = 3000;
const HOLE_FACTOR = 3;
/** Overtaken deliveries follow within moments, since the system runs its waiting jobs together. */
const MAX_WAIT_MS = 5000;

/**
 * Android may deliver a batch before an earlier one. So fixes that leave a hole in time wait a
 * moment for the batch that may fill it.
 */
export const createReorderBuffer = (lastStoredMs) => {
  const waiting = [];
  let last = { timeMs: lastStoredMs, period: null };
  let stepMs = Infinity;

  const leavesHole = (fix) =>
    fix.period === last.period &&
    fix.timeMs - last.timeMs > Math.max(MIN_HOLE_MS, HOLE_FACTOR * stepMs);

  return {
    /** A fix from before this can no longer be fitted in. */
    settledUntilMs: () => last.timeMs,
    add: (fix, arrivedAtMs) => waiting.push({ fix, arrivedAtMs }),
    /** The fixes that need wait no longer, in time order. */
    take: (nowMs) => {
      waiting.sort((a, b) => a.fix.timeMs - b.fix.timeMs);
      let count = 0;
      for (const { fix, arrivedAtMs } of waiting) {
        if (leavesHole(fix) && nowMs - arrivedAtMs < MAX_WAIT_MS) break;
        if (fix.timeMs > last.timeMs) stepMs = fix.timeMs - last.timeMs;
        last = fix;
        count += 1;
      }
      return waiting.splice(0, count).map(({ fix }) => fix);
    },
  };
};
