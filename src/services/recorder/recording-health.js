import { createLosses } from '../../rules/recording/losses.js';

/**
 * @typedef {object} Trouble Why a running recording saves nothing.
 * @property {string} cause
 * @property {number} sinceMs On the steady clock.
 * @property {boolean} [isBlocker] No fix can be had until the user acts, so the clock is stopped.
 */

/** A problem that lasts this long is worth telling a user who is not looking. */
export const TROUBLE_MS = 2 * 60_000;

const FAULT_OF_ERROR = {
  'zones.unreadable': 'zonesUnreadable',
  'storage.full': 'storageFull',
  'storage.failed': 'storageFailed',
};

/** Knows what keeps one recording from saving points, since when, and what that has cost. */
export const createRecordingHealth = ({ clock, steadyClock }, earlierLosses) => {
  const losses = createLosses({
    earlier: earlierLosses,
    toWallMs: (steadyMs) => steadyMs + clock.nowMs() - steadyClock.nowMs(),
  });
  let blocker = null;
  let unblockedAtMs = -Infinity;
  let fault = null;

  const ifLasting = (trouble) =>
    steadyClock.nowMs() - trouble.sinceMs >= TROUBLE_MS ? trouble : null;

  return {
    losses,
    blocker: () => blocker,
    setBlocker: (cause, atMs) => {
      if (cause === (blocker?.cause ?? null)) return;
      losses.noteBlocker(cause, atMs);
      blocker = cause && { cause, sinceMs: atMs, isBlocker: true };
      if (!cause) unblockedAtMs = atMs;
    },
    /** Why the last save failed, or null. */
    fault: () => fault?.cause ?? null,
    noteFailure: (error) => {
      const sinceMs = fault?.sinceMs ?? steadyClock.nowMs();
      fault = { cause: FAULT_OF_ERROR[error.code] ?? 'appFault', sinceMs };
    },
    noteSaved: () => {
      fault = null;
    },
    /** @returns {Trouble | null} A blocker at once, and anything else once it has lasted. */
    trouble: (signalProblem) => {
      if (blocker) return blocker;
      if (fault) return ifLasting(fault);
      if (!signalProblem) return null;
      const sinceMs = Math.max(losses.unsavedSinceMs(), unblockedAtMs);
      return ifLasting({ cause: signalProblem, sinceMs });
    },
  };
};
