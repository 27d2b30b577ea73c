import { createAcceptance } from '../../rules/recording/acceptance.js';
import { createFixTiming } from '../../rules/recording/fix-timing.js';
import {
  FIX_LIFETIME_MS,
  displayedSpeedMs,
  gpsProblem,
} from '../../rules/recording/live-reading.js';
import { createPeriods } from '../../rules/recording/periods.js';
import { openTraceWriter } from './trace-writer.js';

/** During a rest no point is due; this bounds how much duration a kill can cost. */
const DURATION_SAVE_INTERVAL_MS = 10_000;
/** After a failed write only this many points are tried, so that a long outage stays cheap. */
const POINTS_PER_RETRY = 256;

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
  const timing = createFixTiming({
    periods,
    steadyClock,
    wallOffsetMs: clock.nowMs() - steadyClock.nowMs(),
    lastStoredMs: lastStored?.timeMs ?? -Infinity,
  });
  let unchecked = [];
  let latest = null;
  let settings = null;
  let fault = null;
  let { recordedUntilMs } = trace;

  const durationMs = () => trace.recordedDurationS * 1000 + periods.durationMs(steadyClock.nowMs());

  const queueFixes = (fixes, arrivedAtMs) => {
    for (const fix of fixes) {
      unchecked.push(fix);
      if (!fix.period) continue;
      if (latest?.fix.period === fix.period)
        onSilence({ fromMs: latest.fix.takenAtMs, toMs: fix.takenAtMs });
      latest = { fix, arrivedAtMs };
    }
  };

  const checkFixes = async () => {
    try {
      const current = await preferences.load(trace.ownerId);
      settings = current.settings;
      acceptance.offer(unchecked, current);
      unchecked = [];
      if (!periods.isOpen()) acceptance.release();
    } catch (error) {
      fault = 'zonesUnreadable';
      if (unchecked.length > 0 || acceptance.unsavedPoints().length > 0) throw error;
    }
  };

  const writePoints = async (changes) => {
    try {
      do {
        const unsaved = acceptance.unsavedPoints();
        const points = fault ? unsaved.slice(0, POINTS_PER_RETRY) : unsaved;
        await writer.save(points, points.length === unsaved.length ? changes : {});
        acceptance.markSaved(points.length);
        fault = null;
      } while (acceptance.unsavedPoints().length > 0);
    } catch (error) {
      fault = error.code === 'storage.full' ? 'storageFull' : 'storageFailed';
      throw error;
    }
  };

  const needsWrite = (changes) =>
    fault !== null ||
    acceptance.unsavedPoints().length > 0 ||
    Object.entries(changes).some(([field, value]) => writer.trace()[field] !== value) ||
    Math.abs(durationMs() - writer.trace().recordedDurationS * 1000) >= DURATION_SAVE_INTERVAL_MS;

  const freshFix = () =>
    latest && periods.isOpen() && steadyClock.nowMs() - latest.arrivedAtMs < FIX_LIFETIME_MS
      ? latest.fix
      : null;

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
    save: async (describe) => {
      await checkFixes();
      const changes = describe();
      if (!needsWrite(changes)) return;
      if (periods.isOpen()) recordedUntilMs = Math.round(clock.nowMs());
      await writePoints({ ...changes, recordedUntilMs, durationMs: Math.round(durationMs()) });
    },
    /** Where the user is now, if the GPS is good enough to say. */
    soundFix: () => {
      const [fresh, sound] = [freshFix(), acceptance.lastSoundFix()];
      return fresh && sound && fresh.timeMs - sound.timeMs < FIX_LIFETIME_MS ? sound : null;
    },
    readLive: (access) => {
      const fix = settings && freshFix();
      return {
        durationS: Math.round(durationMs() / 1000),
        speedMs: fix && displayedSpeedMs(fix, writer.lastPoints(2)),
        ele: fix?.ele ?? null,
        accuracyM: fix?.accuracyM ?? null,
        problem: fault ?? (periods.isOpen() ? gpsProblem({ access, fix, settings }) : null),
      };
    },
  };
};
