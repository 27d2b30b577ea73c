import { isAccurateEnough } from './acceptance.js';
import { speedBetweenMps } from './motion-filter.js';

/** Fixes are asked for every second, and come every five in the background. */
export const FIX_LIFETIME_MS = 12_000;

const MIN_BACKGROUND_GAP_MS = 60_000;

export const isGranted = (access) => ['whileUsing', 'always'].includes(access?.permission);

/** The fix's own speed, or else that between the last two points until the user slows down. */
export const displayedSpeedMps = ({ fix, isResting, extendsLine }, [previous, last]) => {
  if (fix.speedMs !== null) return fix.speedMs;
  if (isResting) return 0;
  if (!extendsLine || !last || previous.segment !== last.segment) return null;
  const hasSlowed = fix.timeMs - last.timeMs > 2 * (last.timeMs - previous.timeMs);
  return hasSlowed ? speedBetweenMps(last, fix) : speedBetweenMps(previous, last);
};

/** Why the GPS gives a recording nothing to store, or null. `fix` is null once it is stale. */
export const gpsProblem = ({ access, fix, settings }) => {
  if (!access.isEnabled) return 'locationOff';
  if (!isGranted(access)) return 'permissionWithdrawn';
  if (fix && isAccurateEnough(fix, settings)) return null;
  if (!access.isPrecise) return 'approximateOnly';
  return fix?.accuracyM ? 'lowAccuracy' : 'waitingForGps';
};

/** Silence that began in the background and ended only on return points to battery saving. */
export const isBackgroundGap = (silence, absence) =>
  silence.fromMs > absence.fromMs - FIX_LIFETIME_MS &&
  silence.fromMs < absence.toMs - MIN_BACKGROUND_GAP_MS &&
  silence.toMs > absence.toMs - FIX_LIFETIME_MS;
