/**
 * The spans, on the steady clock, from each Record or Resume to the next Pause or Stop. Fixes can
 * arrive minutes late, so each is judged by the period in which it was taken.
 */
export const createPeriods = () => {
  const periods = [];
  let open = null;

  const periodAt = (atMs) => periods.findLast(({ fromMs, toMs }) => atMs >= fromMs && atMs <= toMs);

  const recordedMs = (period, nowMs) => {
    const untilMs = period.zoneSinceMs ?? Math.min(period.toMs, nowMs);
    return Math.max(0, untilMs - period.fromMs - period.uncountedMs);
  };

  return {
    periodAt,
    isOpen: () => open !== null,
    isInZone: () => open !== null && open.zoneSinceMs !== null,
    precedesAll: (atMs) => periods.length > 0 && atMs < periods[0].fromMs,
    durationMs: (nowMs) => periods.reduce((sumMs, period) => sumMs + recordedMs(period, nowMs), 0),
    begin: (atMs) => {
      if (open) return;
      open = { fromMs: atMs, toMs: Infinity, zoneSinceMs: null, uncountedMs: 0 };
      periods.push(open);
    },
    end: (atMs) => {
      if (open) open.toMs = atMs;
      open = null;
    },
    /** Adds time that the steady clock missed, or takes back time that never passed. */
    correct: (period, missedMs) => {
      if (period === open && open?.zoneSinceMs === null) open.uncountedMs -= missedMs;
    },
    noteZone: ({ period, takenAtMs }, isInside) => {
      if (isInside) {
        period.zoneSinceMs ??= takenAtMs;
      } else if (period.zoneSinceMs !== null) {
        period.uncountedMs += takenAtMs - period.zoneSinceMs;
        period.zoneSinceMs = null;
      }
    },
  };
};
