import { isAccurateEnough } from './acceptance.js';
import { speedBetweenMps } from './motion-filter.js';

/** Fixes are asked for every second, and come every five in the background. */
export const FIX_LIFETIME_MS = 12_000;

export const isGranted = (access) => ['whileUsing', 'always'].includes(access?.permission);

/** The fix's own speed, or else that between the last two points until the user slows down. */
export const displayedSpeedMps = ({ fix, isResting, extendsLine }, [previous, last]) => {
  if (fix.speedMs !== null) return fix.speedMs;
  if (isResting) return 0;
  if (!extendsLine || !last || previous.segment !== last.segment) return null;
  const hasSlowed = fix.timeMs - last.timeMs > 2 * (last.timeMs - previous.timeMs);
  return hasSlowed ? speedBetweenMps(last, fix) : speedBetweenMps(previous, last);
};

/** What in the phone's settings keeps a recording from getting any usable fix, or null. */
export const accessProblem = (access) => {
  if (!access.isEnabled) return 'locationOff';
  if (!isGranted(access)) return 'permissionWithdrawn';
  return access.isPrecise ? null : 'approximateOnly';
};

/** Why the GPS gives a recording nothing to store, or null. `fix` is null once it is stale. */
export const signalProblem = (fix, settings) => {
  if (fix && isAccurateEnough(fix, settings)) return null;
  return fix?.accuracyM ? 'lowAccuracy' : 'waitingForGps';
};
