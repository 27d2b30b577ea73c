import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../rules/app-error.js';
import { isOnEarth } from '../../rules/geo.js';
import { FIX_LIFETIME_MS, isGranted } from '../../rules/recording/live-reading.js';

const LOCATE_TIMEOUT_MS = 20_000;
const ASKED_FOR_ALWAYS_KEY = 'treadline.askedForAlways.v1';
const UNKNOWN_ACCESS = { permission: 'undetermined', isPrecise: true, isEnabled: true };

/** Location access, and where the user is. Nothing here is recorded. */
export const createPosition = ({ location, appState, clock, keyValue }) => {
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
  const requestAccess = async (wanted) => adopt(await location.requestAccess(wanted));

  const requireGranted = (access) => {
    if (!isGranted(access)) throw new AppError('recorder.permissionDenied');
    return access;
  };

  /** A user who was offered "always" and chose "while using" is not asked again. */
  const willAskForAlways = async () => {
    const { permission } = await refreshAccess();
    if (permission !== 'whileUsing') return permission === 'undetermined';
    return !(await keyValue.getItem(ASKED_FOR_ALWAYS_KEY).catch(() => null));
  };

  const requireRecordingAccess = async () => {
    if (!(await willAskForAlways())) return requireGranted(state.getState().access);
    const access = requireGranted(await requestAccess('always'));
    // If this is lost, the question is merely asked once more.
    await keyValue.setItem(ASKED_FOR_ALWAYS_KEY, 'true').catch(() => {});
    return access;
  };

  /** Android cannot tell a dismissed question from a final refusal, so it gets another try. */
  const openSettings = async () => {
    const { permission, isEnabled } = state.getState().access;
    if (!isEnabled) return location.openSettings('location');
    if (permission === 'denied' && isGranted(await requestAccess('whileUsing'))) return;
    await location.openSettings('app');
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
    willAskForAlways,
    requireRecordingAccess,
    openSettings,
    hasBatterySettings: location.hasBatterySettings,
    openBatterySettings: () => location.openSettings('battery'),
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
      const access = await requestAccess('whileUsing');
      if (!access.isEnabled) throw new AppError('recorder.locationOff');
      requireGranted(access);
      return Math.abs(clock.nowMs() - shownAtMs) < FIX_LIFETIME_MS
        ? state.getState().fix
        : nextFix();
    },
  };
};
