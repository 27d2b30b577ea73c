import { distanceM } from '../geo.js';
import { createZoneFinder } from '../zones.js';
import { createMotionFilter } from './motion-filter.js';
import { createRestHold } from './rest-hold.js';
import { createZoneExit } from './zone-exit.js';

/** Receivers tick a few milliseconds early or late; without this, every other point would slip. */
const INTERVAL_JITTER_MS = 50;

export const isAccurateEnough = ({ accuracyM }, settings) =>
  accuracyM !== null && accuracyM <= settings.maxAccuracyM;

const isClearOf = (zones, fix) =>
  fix.accuracyM !== null &&
  zones.every((zone) => distanceM(zone, fix) > zone.radiusM + fix.accuracyM);

const isDue = (fix, lastKept, { recordMode, distanceM: spacingM, intervalS }) =>
  recordMode === 'time'
    ? fix.timeMs - lastKept.timeMs >= intervalS * 1000 - INTERVAL_JITTER_MS
    : distanceM(lastKept, fix) >= spacingM;

/**
 * Turns timed fixes into the points to store. The stages are the zone check, accuracy, the way out
 * of a zone, motion, rests and spacing; each feeds the next, so they are built last to first.
 * Accepted points wait here, each with `startsSegment`, until they are reported saved.
 */
export const createAcceptance = ({ periods, lastStored }) => {
  let rules = null;
  let unsaved = [];
  let lastKept = lastStored;
  let lastOffered = lastStored ?? { timeMs: -Infinity };
  let lastTrusted = null;
  let lastInZone = null;
  let period = null;
  let mustBreak = true;

  const keepIfDue = (fix, isBreak) => {
    // A held fix may have waited while a zone was made around it.
    const isInZone = rules.finder.zoneAt(fix);
    if (isBreak || isInZone) mustBreak = true;
    if (isInZone || (lastKept && !isDue(fix, lastKept, rules.settings))) return;
    const startsSegment = mustBreak || Boolean(rules.finder.zoneBetween(lastKept, fix));
    unsaved.push({ ...fix, startsSegment });
    lastKept = fix;
    mustBreak = false;
  };

  const rests = createRestHold(keepIfDue);

  const motion = createMotionFilter((fix, isBreak) => {
    lastTrusted = fix;
    rests.offer(fix, isBreak);
  });

  const zoneExit = createZoneExit((fix) => {
    periods.noteZone(fix, false);
    motion.offer(fix);
  });

  const endSegment = (fixInZone) => {
    motion.endSegment(fixInZone);
    rests.endSegment();
  };

  const isUsable = (fix) =>
    Boolean(fix.period) && fix.timeMs > lastOffered.timeMs && isAccurateEnough(fix, rules.settings);

  const judge = (fix) => {
    if (fix.period && fix.period !== period) {
      period = fix.period;
      zoneExit.reset();
      endSegment();
    }
    if (rules.finder.zoneAt(fix)) {
      // However poor its accuracy or odd its time, no line may join across it.
      endSegment(fix.period && fix);
      if (!fix.period) return;
      if (isUsable(fix)) lastInZone = fix;
      zoneExit.noteInside(fix, isUsable(fix));
      periods.noteZone(fix, true);
    } else if (isUsable(fix)) {
      lastOffered = fix;
      zoneExit.offer(fix);
    } else if (fix.period && periods.isInZone() && isClearOf(rules.zones, fix)) {
      periods.noteZone(fix, false);
    }
  };

  /** Points that are waiting for a full disk to free must obey the zones made meanwhile. */
  const applyToUnsaved = ({ zoneAt, zoneBetween }) => {
    unsaved = unsaved
      .map((point, index) =>
        index > 0 && zoneBetween(unsaved[index - 1], point)
          ? { ...point, startsSegment: true }
          : point,
      )
      .filter((point) => !zoneAt(point));
  };

  return {
    offer: (fixes, { settings, zones }) => {
      const finder = zones === rules?.zones ? rules.finder : createZoneFinder(zones);
      const hasNewZones = finder !== rules?.finder;
      rules = { settings, zones, finder };
      if (hasNewZones) {
        applyToUnsaved(finder);
        zoneExit.applyZones(zones);
      }
      fixes.forEach(judge);
    },
    release: () => {
      zoneExit.release();
      motion.release();
      rests.release();
    },
    isResting: rests.isResting,
    /** What the dashboard's speed may rest on. The `fix` is never one that was rejected. */
    readMotion: () => ({
      fix: periods.isInZone() ? lastInZone : lastTrusted,
      isResting: rests.isResting(),
      extendsLine: !periods.isInZone() && !rests.isHolding(),
    }),
    unsavedPoints: () => unsaved,
    markSaved: (count) => {
      unsaved = unsaved.slice(count);
    },
  };
};
