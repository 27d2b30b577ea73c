import { repairWeekRollover } from '../../src/rules/recording/clean-fixes.js';

/** New times this far back are a clock that was set back, not a late batch. */
const SET_BACK_MS = 30 * 60_000;
const NOMINAL_INTERVAL_MS = 1000;

/**
 * Works out when Record is tapped and how long the phone waits for each delivery. Time passes as
 * the fixes' times rise, except for a lone fix that those after it show to be dated in the future.
 */
export const scheduleDeliveries = (deliveries, startMs) => {
  const presentMs =
    startMs ??
    deliveries.flat().reduce((latestMs, fix) => Math.max(latestMs, fix.timeMs), -Infinity);
  const timeline = deliveries.flatMap((fixes, delivery) =>
    fixes
      .map((fix) => ({ delivery, timeMs: repairWeekRollover(fix.timeMs, presentMs) }))
      .sort((a, b) => a.timeMs - b.timeMs),
  );
  const waitsMs = deliveries.map(() => 0);
  const seenMs = new Set();
  let recordAtMs = startMs;
  let reachedMs = null;

  timeline.forEach(({ delivery, timeMs }, index) => {
    const following = timeline.slice(index + 1, index + 3);
    const isOvertaken = (next) => next.timeMs < timeMs && next.timeMs > (reachedMs ?? -Infinity);
    if (seenMs.has(timeMs) || (following.length > 0 && following.every(isOvertaken))) return;
    seenMs.add(timeMs);
    recordAtMs ??= timeMs;
    reachedMs ??= timeMs;
    if (reachedMs - timeMs > SET_BACK_MS) reachedMs = timeMs - NOMINAL_INTERVAL_MS;
    // After a cached fix from before Record, only the time since Record passes.
    if (reachedMs < recordAtMs && recordAtMs <= timeMs) reachedMs = recordAtMs;
    waitsMs[delivery] += Math.max(0, timeMs - reachedMs);
    reachedMs = Math.max(reachedMs, timeMs);
  });
  return { recordAtMs, waitsMs };
};
