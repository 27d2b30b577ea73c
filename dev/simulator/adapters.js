import { isGranted } from '../../src/rules/recording/live-reading.js';
import { createCompass } from './compass.js';

const until = (state, isReached) =>
  new Promise((resolve) => {
    const check = () => isReached(state.getState()) && resolve(unsubscribe());
    const unsubscribe = state.subscribe(check);
    check();
  });

const createLocation = ({ state, gps }) => {
  const getAccess = async () => {
    const { permission, isPrecise, isEnabled } = state.getState();
    return { permission, isPrecise, isEnabled };
  };

  const requestAccess = async (wanted) => {
    const { permission, promptAnswer } = state.getState();
    if (permission === 'undetermined' || (permission === 'whileUsing' && wanted === 'always')) {
      state.setState({ prompt: wanted });
      const answer = promptAnswer === 'always' ? wanted : promptAnswer;
      if (answer) state.setState({ permission: answer, prompt: null });
      await until(state, ({ prompt }) => !prompt);
    }
    return getAccess();
  };

  const startUpdates = async ({ notificationTitle: title, notificationBody: body }) => {
    if (!isGranted(state.getState())) throw new Error('Not authorized to use location services');
    if (state.getState().isBackground) throw new Error('Cannot start from the background');
    if (!state.getState().isWalking) gps.skipToNow();
    state.setState({ notification: { title, body }, isWalking: true });
  };

  // When the app gives up the GPS because it left the screen, its owner walks on.
  const stopUpdates = async () =>
    state.setState(({ isWalking, isBackground }) => ({
      notification: null,
      isWalking: isWalking && isBackground,
    }));

  return {
    getAccess,
    requestAccess,
    startUpdates,
    stopUpdates,
    watchPosition: async (onFix) => gps.watch(onFix),
    openSettings: async () => state.setState({ isBackground: true, isInSettings: true }),
    hasBatterySettings: true,
  };
};

/** The adapters that the simulator stands in for. */
export const createSimulatedAdapters = ({ state, clock, gps, timers, alerts }) => {
  const note = (type, value) =>
    state.setState(({ events }) => ({ events: [...events, { type, value }] }));

  const requireConnection = () => {
    if (state.getState().isOffline) throw new TypeError('Network request failed');
  };

  return {
    alerts: alerts.adapter,
    // As on Android, no timer fires in the background.
    clock: {
      nowMs: clock.nowMs,
      uptimeMs: clock.uptimeMs,
      ticksInBackground: false,
      sleep: (ms) => clock.sleep(ms).then(() => until(state, ({ isBackground }) => !isBackground)),
      every: timers.every,
      nextTurn: () => new Promise((resolve) => setTimeout(resolve)),
    },
    compass: createCompass(gps),
    location: createLocation({ state, gps }),
    appState: {
      isForeground: () => !state.getState().isBackground,
      subscribe: (listener) =>
        state.subscribe(({ isBackground }, before) => {
          if (isBackground !== before.isBackground) listener(!isBackground);
        }),
    },
    fetch: async (url, init) => {
      requireConnection();
      const response = await fetch(url, init);
      requireConnection();
      return response;
    },
    keepAwake: { set: (isKeptAwake) => state.setState({ isKeptAwake }) },
    haptics: { tick: () => note('haptic') },
    crashReports: {
      setUserId: (crashUserId) => state.setState({ crashUserId }),
      recordError: ({ kind, stack }) => console.error(`Unexpected ${kind}\n${stack}`),
    },
    openUrl: async (url) => note('openUrl', url),
  };
};
