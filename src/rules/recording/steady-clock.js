const NOTICEABLE_LEAP_MS = 5000;
// No phone sleeps this long with so little time awake, so such a leap was the clock being set.
const SET_FORWARD = { minLeapMs: 15 * 60_000, maxAwakeMs: 15_000 };

/**
 * A clock for durations, which setting the phone's clock does not move. Uptime alone will not do,
 * since it stands still while the phone sleeps.
 */
export const createSteadyClock = (clock) => {
  let wallMs = clock.nowMs();
  let uptimeMs = clock.uptimeMs();
  let steadyMs = wallMs;
  let leapCount = 0;

  const nowMs = () => {
    const wallStepMs = clock.nowMs() - wallMs;
    const awakeMs = clock.uptimeMs() - uptimeMs;
    const leapMs = wallStepMs - awakeMs;
    const wasSet =
      leapMs < -NOTICEABLE_LEAP_MS ||
      (leapMs > SET_FORWARD.minLeapMs && awakeMs < SET_FORWARD.maxAwakeMs);
    if (Math.abs(leapMs) > NOTICEABLE_LEAP_MS) leapCount += 1;
    wallMs += wallStepMs;
    uptimeMs += awakeMs;
    steadyMs += wasSet ? awakeMs : wallStepMs;
    return steadyMs;
  };

  return { nowMs, leapCount: () => leapCount };
};
