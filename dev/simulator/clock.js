// Even with time stopped, a sleep has to end.
const STOPPED_SLEEP_RATE = 50;

/** The phone's clock: it runs at any rate, can jump ahead, and never goes back. */
export const createClock = ({ bootMs = Date.now(), lastMs = 0 } = {}) => {
  let anchor = { phoneMs: Math.max(Date.now(), lastMs + 1), realMs: performance.now() };
  let rate = 0;
  let limitMs = Infinity;

  const runningMs = () => Math.floor(anchor.phoneMs + (performance.now() - anchor.realMs) * rate);
  const nowMs = () => Math.max(anchor.phoneMs, Math.min(runningMs(), limitMs));

  const advanceTo = (timeMs) => {
    anchor = { phoneMs: Math.max(nowMs(), timeMs), realMs: performance.now() };
  };

  const setRate = (nextRate) => {
    if (nextRate === rate) return;
    advanceTo(nowMs());
    rate = nextRate;
  };

  /** The clock shows at most this much more, until the next call lets it catch up. */
  const runFor = (durationMs) => {
    limitMs = runningMs() + durationMs;
  };

  const sleep = async (durationMs) => {
    const wakeMs = nowMs() + durationMs;
    await new Promise((resolve) => setTimeout(resolve, durationMs / (rate || STOPPED_SLEEP_RATE)));
    advanceTo(wakeMs);
  };

  return {
    nowMs,
    uptimeMs: () => nowMs() - bootMs,
    sleep,
    advanceTo,
    setRate,
    runFor,
    save: () => ({ bootMs, lastMs: nowMs() }),
  };
};
