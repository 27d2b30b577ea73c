import { isGranted } from '../../src/rules/recording/live-reading.js';
import { createReceiver } from './receiver.js';

const RECEIVER_SEED = 1;
const SECOND_MS = 1000;
const BACKGROUND_BATCH_S = 5;
const APPROXIMATE = { accuracyM: 2000, gridDegrees: 0.02 };

const blur = (degrees) => Math.round(degrees / APPROXIMATE.gridDegrees) * APPROXIMATE.gridDegrees;

/** A receiver that takes a fix every second of the phone's clock, as far as access allows. */
export const createGps = ({ state, clock, getCarrier, onFixes }) => {
  const receive = createReceiver(RECEIVER_SEED);
  const watchers = new Set();
  let lastSecondMs = clock.nowMs();
  let waiting = [];

  const toFix = (reading, timeMs) => {
    const { accuracyM, isPrecise, isEnabled, playingName, gpsQuality, speedStyle } =
      state.getState();
    if (!reading || !isEnabled || !isGranted(state.getState())) return null;
    if (isPrecise) {
      // A file's points already have the errors of the receiver that took them.
      const fix = receive(reading, { gpsQuality: playingName ? 'exact' : gpsQuality, speedStyle });
      return { ...fix, timeMs, accuracyM: accuracyM ?? fix.accuracyM };
    }
    const place = { lat: blur(reading.lat), lon: blur(reading.lon), ele: null };
    return { ...place, timeMs, accuracyM: APPROXIMATE.accuracyM, speedMs: null };
  };

  const show = (fix) => {
    if (fix && !state.getState().isBackground) watchers.forEach((onFix) => onFix(fix));
  };

  const showPresentPlace = () =>
    show(toFix({ ...getCarrier().place(), speedMs: 0 }, clock.nowMs()));

  const flush = async () => {
    const batch = waiting;
    waiting = [];
    if (batch.length > 0) await onFixes(batch);
  };

  /** Takes the fixes that have come due. In the background a phone holds them back for a while. */
  const catchUp = async (paceMps) => {
    const fixes = [];
    while (lastSecondMs + SECOND_MS <= clock.nowMs()) {
      lastSecondMs += SECOND_MS;
      const fix = toFix(getCarrier().passSecond(paceMps), lastSecondMs);
      if (fix) fixes.push(fix);
    }
    show(fixes.at(-1));
    const { notification, isBackground } = state.getState();
    if (notification) waiting = waiting.concat(fixes);
    if (!isBackground || waiting.length >= BACKGROUND_BATCH_S) await flush();
  };

  const watch = (onFix) => {
    watchers.add(onFix);
    setTimeout(showPresentPlace);
    return () => watchers.delete(onFix);
  };

  const skipToNow = () => {
    lastSecondMs = clock.nowMs();
  };

  return { catchUp, flush, skipToNow, watch, showPresentPlace };
};
