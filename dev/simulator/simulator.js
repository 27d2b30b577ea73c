import { createStore } from 'zustand/vanilla';
import { createSimulatedAdapters } from './adapters.js';
import { createAlertSystem } from './alerts.js';
import { createClock } from './clock.js';
import { createGps } from './gps.js';
import { createGpxPlayer } from './gpx-player.js';
import { DEFAULT_CONTROLS, loadSavedState, saveState } from './saved-state.js';
import { createTimers } from './timers.js';
import { createWalker } from './walker.js';

const TICK_MS = 250;
// A sped-up clock that ran further ahead of the last fix would look like a lost signal.
const LONGEST_LEAD_MS = 5000;
const JUMP_BATCH_S = 180;
const ACCESS_CONTROLS = ['permission', 'isPrecise', 'isEnabled'];

const AT_LAUNCH = {
  /** The reply to the permission prompt; null leaves the prompt open for a person to answer. */
  promptAnswer: 'always',
  /** The access that the open prompt asks for. */
  prompt: null,
  isInSettings: false,
  isWalking: false,
  isKeptAwake: false,
  notification: null,
  alertsOnShow: [],
  areAlertsRefused: false,
  playingName: null,
  crashUserId: null,
  events: [],
};

/** A phone, and someone carrying it. `onFixes` stands where the location task would. */
export const createSimulator = ({ storage, onFixes }) => {
  const saved = loadSavedState(storage);
  const controls = { ...DEFAULT_CONTROLS, ...saved.controls };
  const state = createStore(() => ({
    ...AT_LAUNCH,
    isBackground: !controls.hasScreens,
    ...controls,
  }));
  const clock = createClock(saved.clock);
  let carrier = createWalker(saved.walker);

  const { nowMs } = clock;
  const timers = createTimers({ nowMs, areFrozen: () => state.getState().isBackground });
  const onTray = (alertsOnShow) => state.setState({ alertsOnShow });
  const areRefused = () => state.getState().areAlertsRefused;
  const alerts = createAlertSystem({ nowMs, onTray, areRefused }, saved.alerts);
  const runWhatIsDue = () => timers.runDue().then(alerts.showDue);

  const save = () => saveState(storage, { state: state.getState(), clock, carrier, alerts });

  const deliver = (fixes) => {
    save();
    return onFixes(fixes);
  };

  const gps = createGps({ state, clock, getCarrier: () => carrier, onFixes: deliver });

  const followControls = () => {
    const { isWalking, speedUp } = state.getState();
    clock.setRate(isWalking ? speedUp : Math.min(1, speedUp));
    save();
  };
  state.subscribe(followControls);
  followControls();

  const setBackground = (isBackground) =>
    state.setState(({ notification, hasScreens }) => ({
      isBackground,
      hasScreens: hasScreens || !isBackground,
      isInSettings: false,
      isWalking: notification !== null,
    }));

  const set = ({ isBackground, ...changes }) => {
    const before = state.getState();
    const changesAccess = ACCESS_CONTROLS.some((key) => key in changes);
    // On a phone, access changes in the system's settings, while the app is out of sight.
    if (changesAccess && !before.prompt && !before.isBackground) setBackground(true);
    state.setState(changes);
    const endsInBackground = isBackground ?? before.isBackground;
    if (endsInBackground !== state.getState().isBackground) setBackground(endsInBackground);
  };

  const handTo = (nextCarrier, playingName = null) => {
    carrier = nextCarrier;
    state.setState({ playingName });
    gps.showPresentPlace();
  };

  const jump = async (seconds, paceMps) => {
    gps.skipToNow();
    for (let leftS = seconds; leftS > 0; leftS -= JUMP_BATCH_S) {
      clock.advanceTo(clock.nowMs() + Math.min(leftS, JUMP_BATCH_S) * 1000);
      await gps.catchUp(paceMps);
      await runWhatIsDue();
    }
    await gps.flush();
  };

  const walk = async (lengthM) => {
    const seconds = Math.ceil(lengthM / state.getState().paceMps);
    await jump(1, 0);
    await jump(seconds, lengthM / seconds);
  };

  const loseSignal = (seconds) => {
    clock.advanceTo(clock.nowMs() + seconds * 1000);
    gps.skipToNow();
    return runWhatIsDue();
  };

  // Each tick waits for the last, so a slow computer gets larger batches and never a backlog.
  const tick = async () => {
    const { isWalking, paceMps, speedUp } = state.getState();
    clock.runFor(LONGEST_LEAD_MS);
    try {
      if (speedUp > 0) await gps.catchUp(isWalking ? paceMps : 0).then(runWhatIsDue);
    } finally {
      setTimeout(tick, TICK_MS);
    }
  };

  const start = async () => {
    // Android restores a killed app's location task, whose first event wakes the app.
    if (!controls.hasScreens) await deliver([]).then(runWhatIsDue);
    await tick();
  };

  return {
    state,
    adapters: createSimulatedAdapters({ state, clock, gps, timers, alerts }),
    start,
    save,
    read: () => ({ ...state.getState(), place: carrier.place(), nowMs: clock.nowMs() }),
    set,
    moveTo: (place) => handTo(createWalker({ origin: place })),
    playGpx: (name, gpxText) => handTo(createGpxPlayer(gpxText), name),
    walk,
    stand: (seconds) => jump(seconds, 0),
    loseSignal,
    deliver,
  };
};
