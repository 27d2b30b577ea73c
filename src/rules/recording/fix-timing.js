/** A fix that arrives within this of its own time is on time. */
const TOLERANCE_MS = 2000;
/** Once this many deliveries in a row are off by the same amount, it is the clocks that differ. */
const DELIVERIES_TO_BELIEVE = 3;
/** Late deliveries look the same for a while, so it takes more if their times are in the past. */
const DELIVERIES_TO_RULE_OUT_BACKLOG = 15;
const LONGEST_BACKLOG_MS = 10 * 60_000;
const MAX_HELD_FIXES = 3600;
const REMEMBERED_FIXES = 3600;
const NOMINAL_INTERVAL_MS = 1000;

const createRepeatFilter = () => {
  let recent = new Set();
  let older = new Set();
  return ({ timeMs, lat, lon, accuracyM }) => {
    const key = `${timeMs},${lat},${lon},${accuracyM}`;
    if (recent.has(key) || older.has(key)) return false;
    if (recent.size >= REMEMBERED_FIXES) [older, recent] = [recent, new Set()];
    recent.add(key);
    return true;
  };
};

/**
 * Works out when each fix was taken, on the steady clock, although the phone's clock and the
 * receiver's may disagree and either may change.
 *
 * A fix dated before Record, before the last stored point or in the future is held. If a rightly
 * dated fix follows, the held one was cached or misdated, and is dropped. If instead every delivery
 * is off by the same amount, one clock is wrong: that amount becomes the new offset between the
 * clocks, and the held fixes are let in.
 */
export const createFixTiming = ({ periods, steadyClock, wallOffsetMs, settledUntilMs }) => {
  const isNew = createRepeatFilter();
  /** The receiver's time less the steady clock's. */
  let offsetMs = wallOffsetMs;
  /**
   * Noted whenever a fix arrives on time, which confirms the offset. The confirmation holds until
   * the phone's clock next leaps, so it records the count of leaps.
   */
  let confirmation = null;
  /** Added to the receiver's time once that has gone back, so that stored times still rise. */
  let shiftMs = 0;
  let last = { timeMs: settledUntilMs(), takenAtMs: null };
  let held = [];
  let pace = { arrivedAtMs: 0, newestMs: 0, deliveryCount: 0 };

  /** The receiver's times ran on evenly while the phone's slipped, so the duration is corrected. */
  const followReceiver = (aheadMs) => {
    offsetMs += aheadMs;
    periods.correct(confirmation?.period, aheadMs);
  };

  /** Gives a fix its `period` and `takenAtMs`, or returns it unchanged if its time does not fit. */
  const place = (fix, arrivedAtMs) => {
    const timeMs = fix.timeMs + shiftMs;
    const aheadMs = fix.timeMs - offsetMs - arrivedAtMs;
    const takenAtMs = arrivedAtMs + Math.min(0, aheadMs);
    const period = periods.periodAt(takenAtMs);
    if (!period || timeMs < settledUntilMs()) return fix;
    if (aheadMs > TOLERANCE_MS) {
      if (timeMs - last.timeMs > TOLERANCE_MS) return fix;
      followReceiver(aheadMs);
    }
    const placed = { ...fix, timeMs, takenAtMs, period };
    if (timeMs >= last.timeMs) last = placed;
    return placed;
  };

  /** Counts the deliveries in a row whose times advanced about as much as the clock did. */
  const notePace = (newestMs, arrivedAtMs) => {
    const waitedMs = arrivedAtMs - pace.arrivedAtMs;
    const isInStep = Math.abs(newestMs - pace.newestMs - waitedMs) < waitedMs / 2;
    pace = { arrivedAtMs, newestMs, deliveryCount: isInStep ? pace.deliveryCount + 1 : 1 };
  };

  const lagMs = () => pace.arrivedAtMs - (pace.newestMs - offsetMs);
  const isPrompt = () => Math.abs(lagMs()) <= TOLERANCE_MS;
  const hasGoneBack = () => pace.newestMs + shiftMs < settledUntilMs();

  const doClocksDiffer = () => {
    if (pace.deliveryCount < DELIVERIES_TO_BELIEVE || (isPrompt() && !hasGoneBack())) return false;
    if (lagMs() <= TOLERANCE_MS || confirmation?.leapCount !== steadyClock.leapCount()) return true;
    // The offset is confirmed, so old times are late deliveries, unless too old or too many.
    return (
      hasGoneBack() &&
      (lagMs() > LONGEST_BACKLOG_MS || pace.deliveryCount >= DELIVERIES_TO_RULE_OUT_BACKLOG)
    );
  };

  const adoptReceiverClock = () => {
    if (held.length === 0) followReceiver(-lagMs());
    else offsetMs -= lagMs();
    const fixes = held.sort((a, b) => a.timeMs - b.timeMs);
    held = [];
    const first = fixes.find((fix) => periods.periodAt(fix.timeMs - offsetMs));
    if (first && hasGoneBack()) {
      const sinceLastMs = first.timeMs - offsetMs - (last.takenAtMs ?? Infinity);
      shiftMs = last.timeMs + Math.round(Math.max(NOMINAL_INTERVAL_MS, sinceLastMs)) - first.timeMs;
    }
    return fixes.map((fix) => place(fix, pace.arrivedAtMs));
  };

  return {
    /** Returns the new fixes. Those taken while recording have a `period` and a `takenAtMs`. */
    admit: (cleanedFixes, arrivedAtMs) => {
      const fixes = cleanedFixes.filter(isNew).map((fix) => place(fix, arrivedAtMs));
      if (fixes.length === 0) return [];
      const newestPlaced = fixes.findLast((fix) => fix.period);
      held = newestPlaced ? [] : held.slice(-MAX_HELD_FIXES).concat(fixes);
      notePace(
        newestPlaced ? newestPlaced.timeMs - shiftMs : fixes[fixes.length - 1].timeMs,
        arrivedAtMs,
      );
      // After Pause or Stop, a new offset could date fixes taken since then into the recording.
      const letIn = periods.isOpen() && doClocksDiffer() ? adoptReceiverClock() : [];
      if (isPrompt()) confirmation = { period: last.period, leapCount: steadyClock.leapCount() };
      return fixes.concat(letIn);
    },
    /**
     * For Pause and Stop. If the recording has had several fixes and none fitted, the clocks must
     * differ, so they are let in without waiting for more deliveries.
     */
    release: () => {
      const hasNoneFitted = last.takenAtMs === null && held.length >= DELIVERIES_TO_BELIEVE;
      const canBeLate = lagMs() >= 0 && !periods.precedesAll(pace.newestMs - offsetMs);
      return hasNoneFitted && !canBeLate ? adoptReceiverClock() : [];
    },
  };
};
