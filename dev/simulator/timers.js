/** An app's repeating timers on a simulated clock. Call `runDue` when time has passed. */
export const createTimers = ({ nowMs, areFrozen }) => {
  const timers = new Set();

  const every = (intervalMs, onTick) => {
    const timer = { intervalMs, onTick, dueMs: nowMs() + intervalMs };
    timers.add(timer);
    return () => timers.delete(timer);
  };

  const runDue = async () => {
    for (const timer of timers) {
      if (areFrozen() || timer.dueMs > nowMs()) continue;
      timer.dueMs = nowMs() + timer.intervalMs;
      await timer.onTick();
    }
  };

  return { every, runDue };
};
