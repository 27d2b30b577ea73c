import { distanceM } from '../geo.js';

/**
 * @typedef {object} Loss A stretch of a recording for which there are no points.
 * @property {number} fromMs When it began, by the phone's clock.
 * @property {number} lengthS
 * @property {string} cause What took most of it: `noSignal`, `lowAccuracy` or a blocker.
 */

/** Shorter stretches are everyday: a first fix, an underpass. */
const SHORTEST_LOSS_MS = 90_000;
/** Poor fixes further apart than this are more silence than signal. */
const POOR_FIX_SPAN_MS = 30_000;

// Indoors every fix may fail the accuracy filter, and yet show that the user went nowhere.
const STAY = {
  maxAccuracyM: 70,
  marginM: 20,
  minDurationMs: 90_000,
  /** Fixes that lie elsewhere for less than this are strays. */
  minAbsenceMs: 30_000,
};
const SLOW_WALK_MS_PER_M = 1000;

/**
 * Accounts for the time from Record or Resume to Pause or Stop. What is neither stored, nor in a
 * zone, nor spent in one place is lost. Times are the steady clock's, and fixes come in order.
 */
export const createLosses = ({ earlier, toWallMs }) => {
  let ended = earlier;
  /** The time since the last fix that needs no excuse; null while paused. */
  let stretch = null;
  let stay = null;
  let blocker = null;
  let dismissedUntilMs = -Infinity;

  const begin = (atMs) => {
    stretch = { fromMs: atMs, blamedUntilMs: atMs, msByCause: {} };
  };

  const blamed = (untilMs, cause = blocker ?? 'noSignal') => {
    const { fromMs, blamedUntilMs, msByCause } = stretch;
    const addedMs = Math.max(0, untilMs - blamedUntilMs);
    return {
      fromMs,
      blamedUntilMs: blamedUntilMs + addedMs,
      msByCause: { ...msByCause, [cause]: (msByCause[cause] ?? 0) + addedMs },
    };
  };

  const isStillAtRest = (atMs) => stay?.isRest && atMs - stay.seenAtMs < STAY.minAbsenceMs;

  const listUntil = (untilMs) => {
    const fromMs = Math.max(stretch?.fromMs ?? Infinity, dismissedUntilMs);
    if (untilMs - fromMs <= SHORTEST_LOSS_MS || isStillAtRest(untilMs)) return ended;
    const [[cause]] = Object.entries(blamed(untilMs).msByCause).sort(([, a], [, b]) => b - a);
    const lengthS = Math.round((untilMs - fromMs) / 1000);
    return [...ended, { fromMs: Math.round(toWallMs(fromMs)), lengthS, cause }];
  };

  const startAfresh = (atMs) => {
    if (atMs < stretch.fromMs) return;
    ended = listUntil(atMs);
    begin(atMs);
  };

  /** Poor fixes cannot show the walk into their reach or out of it, so both count as lost. */
  const noteStaying = (atMs, reachM) => {
    const walkMs = reachM * SLOW_WALK_MS_PER_M;
    // A silence may hide a round trip.
    if (atMs - stay.seenAtMs > SHORTEST_LOSS_MS) startAfresh(atMs);
    if (!stay.isRest && atMs - stay.place.takenAtMs >= STAY.minDurationMs) {
      startAfresh(stay.place.takenAtMs + (stay.wasWalkedTo ? walkMs : 0));
      stay.isRest = true;
    }
    stay.seenAtMs = atMs;
    if (!stay.isRest) return;
    begin(Math.max(stretch.fromMs, atMs - walkMs));
    stretch = blamed(atMs, 'lowAccuracy');
  };

  const followStay = (fix) => {
    const { takenAtMs } = fix;
    const accuracyM = fix.accuracyM ?? Infinity;
    const reachM = accuracyM + STAY.marginM;
    if (stay && distanceM(stay.place, fix) <= reachM) {
      if (accuracyM <= STAY.maxAccuracyM) noteStaying(takenAtMs, reachM);
    } else if (!stay || takenAtMs - stay.seenAtMs >= STAY.minAbsenceMs) {
      stay = { place: fix, seenAtMs: takenAtMs, isRest: false, wasWalkedTo: stay !== null };
    }
  };

  return {
    begin: (atMs) => {
      stay = null;
      begin(atMs);
    },
    end: (atMs) => {
      ended = listUntil(atMs);
      stretch = null;
    },
    /** From now on, this is what keeps fixes out; null once nothing does. */
    noteBlocker: (cause, atMs) => {
      // Android tells nobody that location was switched off, so the silence before was that too.
      if (cause === 'locationOff') blocker ??= cause;
      if (stretch) stretch = blamed(atMs);
      blocker = cause;
    },
    /** A fix that is good enough to store, or lies in a zone. */
    noteUsable: (fix, isRest) => {
      if (!stretch) return;
      startAfresh(fix.takenAtMs);
      stay = { place: fix, seenAtMs: fix.takenAtMs, isRest };
    },
    notePoor: (fix) => {
      if (!stretch) return;
      const isAfterSilence = fix.takenAtMs - stretch.blamedUntilMs > POOR_FIX_SPAN_MS;
      stretch = blamed(fix.takenAtMs, isAfterSilence ? 'noSignal' : 'lowAccuracy');
      followStay(fix);
    },
    unsavedSinceMs: () => stretch?.fromMs ?? null,
    /** Whether the user was staying in one place when last seen. */
    isAtRest: () => stay?.isRest ?? false,
    /** The same array for as long as no loss ends. */
    ended: () => ended,
    /** With the loss that is under way, if there is one. */
    listUntil,
    dismiss: (atMs) => {
      ended = [];
      dismissedUntilMs = atMs;
    },
  };
};
