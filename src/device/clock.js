// The two clocks are read one after the other, so they never agree exactly.
const READING_ERROR_MS = 100;

/**
 * `performance.now()` stands still while the phone sleeps (CLOCK_MONOTONIC on Android,
 * mach_absolute_time on iOS), and a pocketed phone sleeps between fixes. So whatever the wall clock
 * gains on it counts as uptime too. Setting the clock back changes nothing; setting it forward
 * cannot be told from sleep.
 */
export const createClock = () => {
  let wallLeadMs = Date.now() - performance.now();
  let sleptMs = 0;

  const uptimeMs = () => {
    const awakeMs = performance.now();
    const gainMs = Date.now() - awakeMs - wallLeadMs;
    if (Math.abs(gainMs) > READING_ERROR_MS) {
      wallLeadMs += gainMs;
      sleptMs += Math.max(gainMs, 0);
    }
    return awakeMs + sleptMs;
  };

  return {
    nowMs: () => Date.now(),
    uptimeMs,
    sleep: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
  };
};
