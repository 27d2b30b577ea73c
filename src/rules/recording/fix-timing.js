const TOLERANCE_MS = 2000;
/** Deliveries that must keep pace with the clock before their times are believed over it. */
const DELIVERIES_TO_BELIEVE = 3;
/** A backlog can keep pace by chance for a while, so times a little in the past need more. */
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
 * A fix whose time makes no sense is held. If a sound one follows, it was a stray (cached, late or
 * dated in the future) and is dropped. If instead such fixes keep coming, in step with the clock,
 * it is the clocks that differ: the difference is adopted and the held fixes are let in.
 */
export const createFixTiming = ({ periods, steadyClock, wallOffsetMs, settledUntilMs }) => {
  const isNew = createRepeatFilter();
  /** The receiver's time less the steady clock's. */
  let offsetMs = wallOffsetMs;
  /** When a fix last arrived just as the offset said it would. A leap of the clock voids that. */
  let proof = null;
  /** Added to the receiver's time once that has gone back, so that stored times still rise. */
  let shiftMs = 0;
  let last = { timeMs: settledUntilMs(), takenAtMs: null };
  let held = [];
  let pace = { arrivedAtMs: 0, newestMs: 0, deliveryCount: 0 };

  /** While the receiver's times run on unbroken, it is they that measure the duration. */
  const followReceiver = (aheadMs) => {
    offsetMs += aheadMs;
    periods.correct(proof?.period, aheadMs);
  };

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
    if (lagMs() <= TOLERANCE_MS || proof?.leapCount !== steadyClock.leapCount()) return true;
    // With the offset proven, lateness is a slow delivery, unless it goes on and on.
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
      const sound = fixes.findLast((fix) => fix.period);
      held = sound ? [] : held.slice(-MAX_HELD_FIXES).concat(fixes);
      notePace(sound ? sound.timeMs - shiftMs : fixes[fixes.length - 1].timeMs, arrivedAtMs);
      const letIn = doClocksDiffer() ? adoptReceiverClock() : [];
      if (isPrompt()) proof = { period: last.period, leapCount: steadyClock.leapCount() };
      return fixes.concat(letIn);
    },
    /** At a Pause or Stop no more proof will come, and several fixes are not all strays. */
    release: () => {
      const isUnproven = last.takenAtMs === null && held.length >= DELIVERIES_TO_BELIEVE;
      const canBeLate = lagMs() >= 0 && !periods.precedesAll(pace.newestMs - offsetMs);
      return isUnproven && !canBeLate ? adoptReceiverClock() : [];
    },
  };
};
