import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../rules/app-error.js';
import { isOnEarth } from '../../rules/geo.js';
import { FIX_LIFETIME_MS, isGranted } from '../../rules/recording/live-reading.js';

const LOCATE_TIMEOUT_MS = 20_000;
const UNKNOWN_ACCESS = { permission: 'undetermined', isPrecise: true, isEnabled: true };

/** Location access, and where the user is. Nothing here is recorded. */
export const createPosition = ({ location, appState, clock }) => {
  const state = createStore(() => ({ access: UNKNOWN_ACCESS, fix: null }));
  const watchQueue = new Mutex();
  let stopWatching = null;
  let isStarted = false;
  let isFedByRecorder = false;
  let shownAtMs = -Infinity;

  const show = (fix) => {
    if (!isOnEarth(fix)) return;
    shownAtMs = clock.nowMs();
    state.setState({ fix });
  };

  const updateWatch = () =>
    watchQueue.runExclusive(async () => {
      const { access } = state.getState();
      const isWanted = isStarted && !isFedByRecorder && appState.isForeground();
      if (isWanted && isGranted(access) && access.isEnabled) {
        // Access can go between the check and the call. The dot then waits for the next check.
        stopWatching ??= await location.watchPosition(show).catch(() => null);
      } else {
        stopWatching?.();
        stopWatching = null;
      }
    });

  const adopt = async (access) => {
    if (!shallow(access, state.getState().access)) state.setState({ access });
    await updateWatch();
    return access;
  };

  const refreshAccess = () => location.getAccess().then(adopt, () => state.getState().access);
  const requestAccess = async () => adopt(await location.requestAccess());

  /** Asks only if access is missing, so a user who chose "while using" is not asked again. */
  const requireAccess = async () => {
    const current = await refreshAccess();
    const access = isGranted(current) ? current : await requestAccess();
    if (!isGranted(access)) throw new AppError('recorder.permissionDenied');
    return access;
  };

  const nextFix = () =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        unsubscribe();
        reject(new AppError('recorder.noPosition'));
      }, LOCATE_TIMEOUT_MS);
      const unsubscribe = state.subscribe(({ fix }, previous) => {
        if (fix === previous.fix) return;
        clearTimeout(timer);
        unsubscribe();
        resolve(fix);
      });
    });

  return {
    state,
    show,
    refreshAccess,
    requestAccess,
    requireAccess,
    openSettings: () => location.openSettings(),
    start: async () => {
      // Access can be changed in the phone's settings at any time.
      appState.subscribe((isForeground) => (isForeground ? refreshAccess() : updateWatch()));
      isStarted = true;
      await refreshAccess();
    },
    setFedByRecorder: (isFed) => {
      isFedByRecorder = isFed;
      return updateWatch();
    },
    locate: async () => {
      if (!(await requireAccess()).isEnabled) throw new AppError('recorder.locationOff');
      return Math.abs(clock.nowMs() - shownAtMs) < FIX_LIFETIME_MS
        ? state.getState().fix
        : nextFix();
    },
  };
};
