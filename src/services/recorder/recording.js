import { createAcceptance, isAccurateEnough } from '../../rules/recording/acceptance.js';
import { createFixTiming } from '../../rules/recording/fix-timing.js';
import {
  FIX_LIFETIME_MS,
  displayedSpeedMps,
  gpsProblem,
} from '../../rules/recording/live-reading.js';
import { createPeriods } from '../../rules/recording/periods.js';
import { createReorderBuffer } from '../../rules/recording/reorder-buffer.js';
import { openTraceWriter } from './trace-writer.js';

/** During a rest no point is due; this bounds how much duration a kill can cost. */
const DURATION_SAVE_INTERVAL_MS = 10_000;
/** After a failed write only this many points are tried, so that a long outage stays cheap. */
const POINTS_PER_RETRY = 256;
const FAULT_OF_ERROR = {
  'zones.unreadable': 'zonesUnreadable',
  'storage.full': 'storageFull',
  'storage.failed': 'storageFailed',
};

/**
 * One trace being recorded by this process: the way from a delivery of fixes to the database.
 * Whatever cannot be checked or written yet waits in memory for the next `save`.
 */
export const openRecording = async (
  { storage, preferences, clock, steadyClock, onSilence },
  trace,
) => {
  const writer = await openTraceWriter(storage, trace);
  const [lastStored = null] = writer.lastPoints(1);
  const periods = createPeriods();
  const acceptance = createAcceptance({ periods, lastStored });
  const reorder = createReorderBuffer(lastStored?.timeMs ?? -Infinity);
  const timing = createFixTiming({
    periods,
    steadyClock,
    wallOffsetMs: clock.nowMs() - steadyClock.nowMs(),
    settledUntilMs: reorder.settledUntilMs,
  });
  let unchecked = [];
  let latest = null;
  let lastInOrder = null;
  let settings = null;
  let fault = null;
  let { recordedUntilMs } = trace;

  const durationMs = () => writer.earlierDurationMs() + periods.durationMs(steadyClock.nowMs());

  const queueFixes = (fixes, arrivedAtMs) => {
    for (const fix of fixes) {
      // One with no period is never stored, but it still ends the segment if it lies in a zone.
      if (!fix.period) unchecked.push(fix);
      else reorder.add(fix, arrivedAtMs);
      if (fix.period && !(latest?.timeMs > fix.timeMs)) latest = fix;
    }
    for (const fix of reorder.take(periods.isOpen() ? arrivedAtMs : Infinity)) {
      if (lastInOrder?.period === fix.period)
        onSilence({ fromMs: lastInOrder.takenAtMs, toMs: fix.takenAtMs });
      lastInOrder = fix;
      unchecked.push(fix);
    }
  };

  const checkFixes = async () => {
    const current = await preferences.load().catch((error) => {
      fault = 'zonesUnreadable';
      if (unchecked.length > 0 || acceptance.unsavedPoints().length > 0) throw error;
    });
    if (!current) return;
    settings = current.settings;
    acceptance.offer(unchecked, current);
    unchecked = [];
    if (!periods.isOpen()) acceptance.release();
  };

  const writePoints = async (changes) => {
    do {
      const unsaved = acceptance.unsavedPoints();
      const points = fault ? unsaved.slice(0, POINTS_PER_RETRY) : unsaved;
      await writer.save(points, points.length === unsaved.length ? changes : {});
      acceptance.markSaved(points.length);
      fault = null;
    } while (acceptance.unsavedPoints().length > 0);
  };

  const needsWrite = (changes) =>
    fault !== null ||
    acceptance.unsavedPoints().length > 0 ||
    Object.entries(changes).some(([field, value]) => writer.trace()[field] !== value) ||
    Math.abs(durationMs() - writer.trace().recordedDurationS * 1000) >= DURATION_SAVE_INTERVAL_MS;

  const save = async (describe) => {
    await checkFixes();
    const changes = describe();
    if (!needsWrite(changes)) return;
    if (periods.isOpen()) recordedUntilMs = Math.round(clock.nowMs());
    await writePoints({ ...changes, recordedUntilMs, durationMs: Math.round(durationMs()) });
  };

  const ifFresh = (fix) =>
    fix && periods.isOpen() && steadyClock.nowMs() - fix.takenAtMs < FIX_LIFETIME_MS ? fix : null;
  const freshFix = () => ifFresh(latest);

  return {
    writer,
    freshFix,
    isListening: periods.isOpen,
    isInZone: periods.isInZone,
    recordedUntilMs: () => recordedUntilMs,
    startListening: periods.begin,
    stopListening: (atMs) => {
      if (periods.isOpen()) recordedUntilMs = Math.round(clock.nowMs());
      periods.end(atMs);
      queueFixes(timing.release(), atMs);
    },
    receive: (fixes, arrivedAtMs) => queueFixes(timing.admit(fixes, arrivedAtMs), arrivedAtMs),
    /** `describe` gives the trace's changes once the fixes are judged, since they can pause it. */
    save: (describe) =>
      save(describe).catch((error) => {
        fault = FAULT_OF_ERROR[error.code] ?? 'appFault';
        throw error;
      }),
    /** Where the user is now, if the GPS is good enough to say. */
    trustedFix: () =>
      ifFresh(acceptance.lastTrustedFix()) ??
      (settings && latest && isAccurateEnough(latest, settings) ? freshFix() : null),
    readLive: (access) => {
      const fix = settings && freshFix();
      const motion = acceptance.readMotion();
      const isMotionKnown = ifFresh(motion.fix) !== null;
      return {
        durationS: Math.round(durationMs() / 1000),
        speedMps: isMotionKnown ? displayedSpeedMps(motion, writer.lastPoints(2)) : null,
        isResting: isMotionKnown && motion.isResting,
        ele: fix?.ele ?? null,
        accuracyM: fix?.accuracyM ?? null,
        problem: fault ?? (periods.isOpen() ? gpsProblem({ access, fix, settings }) : null),
      };
    },
  };
};
