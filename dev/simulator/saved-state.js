export const SAVED_STATE_KEY = 'treadline.simulator.v1';

/** What the panel sets, and a restart of the app keeps. */
export const DEFAULT_CONTROLS = {
  paceMps: 1.4,
  /** How fast the phone's clock runs during a walk. At 0, only commands move it. */
  speedUp: 10,
  gpsQuality: 'openSky',
  speedStyle: 'android',
  /** What fixes claim, whatever their error. With null they claim what the quality deserves. */
  accuracyM: null,
  permission: 'undetermined',
  isPrecise: true,
  isEnabled: true,
  isOffline: false,
  hasRealMaps: false,
  /** Without them the app runs in the background alone, as after a swipe or a wake-up. */
  hasScreens: true,
};

export const loadSavedState = (storage) => JSON.parse(storage.getItem(SAVED_STATE_KEY)) ?? {};

export const saveState = (storage, { state, clock, carrier, alerts }) => {
  const controls = Object.fromEntries(
    Object.keys(DEFAULT_CONTROLS).map((key) => [key, state[key]]),
  );
  storage.setItem(
    SAVED_STATE_KEY,
    JSON.stringify({
      controls,
      clock: clock.save(),
      walker: carrier.save(),
      alerts: alerts.save(),
    }),
  );
};
