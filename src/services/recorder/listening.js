import { accessProblem } from '../../rules/recording/live-reading.js';

/** Stopping the location task drops the fixes that it has yet to hand over. */
const HANDOVER_MS = 1500;
/**
 * With "while using" access nothing is recorded off screen. The GPS stays on this long all the same,
 * as the user may have left to choose "always", and it cannot be started from there.
 */
const SETTINGS_VISIT_MS = 2 * 60_000;
const CHECK_INTERVAL_MS = 30_000;

/** Keeps the GPS on while a recording may use it, and tells the recording when it cannot. */
export const createListening = ({ gps, position, appState, clock }) => {
  let stopChecking = null;
  let handover = null;

  /** Android freezes timers off screen, so leaving ends the wait. */
  const waitOnScreen = (durationMs) => {
    let stopFollowing;
    const leaving = new Promise((resolve) => {
      stopFollowing = appState.subscribe(resolve);
      if (!appState.isForeground()) resolve();
    });
    return Promise.race([clock.sleep(durationMs), leaving]).finally(stopFollowing);
  };

  const findBlocker = (access, isAllowed) => {
    if (!isAllowed) return accessProblem(access) ?? 'whileUsingOnly';
    return accessProblem(access) ?? (gps.isOn() ? null : 'gpsStopped');
  };

  return {
    /** Silence is no event, so `check` is also called now and then, where timers run. */
    begin: (check) => {
      stopChecking = clock.every(CHECK_INTERVAL_MS, check);
    },
    /** Call it whenever access or the foreground state may have changed. */
    follow: async (recording, atMs, isForeground = appState.isForeground()) => {
      const { access } = position.state.getState();
      const isAllowed = isForeground || access.permission === 'always';
      try {
        if (isAllowed) await gps.turnOn();
      } finally {
        recording.setBlocker(findBlocker(access, isAllowed), atMs);
      }
      if (!isAllowed && recording.blockedForMs() >= SETTINGS_VISIT_MS) await gps.turnOff();
    },
    /** Calls `release` once the last fixes have had their time to arrive. */
    end: (release) => {
      stopChecking();
      const waiting = waitOnScreen(HANDOVER_MS).then(() => {
        if (handover !== waiting) return undefined;
        handover = null;
        return release();
      });
      handover = waiting;
    },
    handover: () => handover,
    release: () => !handover && gps.turnOff(),
    /** The GPS is the next account's from now on, so it cannot wait for a handover. */
    close: () => {
      stopChecking?.();
      handover = null;
      return gps.turnOff();
    },
  };
};
