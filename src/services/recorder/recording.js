import { createAcceptance, isAccurateEnough } from '../../rules/recording/acceptance.js';
import { createFixTiming } from '../../rules/recording/fix-timing.js';
import {
  FIX_LIFETIME_MS,
  displayedSpeedMps,
  signalProblem,
} from '../../rules/recording/live-reading.js';
import { createPeriods } from '../../rules/recording/periods.js';
import { createReorderBuffer } from '../../rules/recording/reorder-buffer.js';
import { isInside } from '../../rules/zones.js';
import { createRecordingHealth } from './recording-health.js';
import { openTraceWriter } from './trace-writer.js';

/** In a rest or a zone no point is due. This bounds how wrong the time of a kill can be. */
const PROGRESS_SAVE_INTERVAL_MS = 60_000;
/** After a failed write only this many points are tried, so that a long outage stays cheap. */
const POINTS_PER_RETRY = 256;

/**
 * One trace being recorded by this process: the way from a delivery of fixes to the database.
 * Whatever cannot be checked or written yet waits in memory for the next `save`.
 */
export const openRecording = async ({ storage, preferences, clock, steadyClock }, trace) => {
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
  const health = createRecordingHealth({ clock, steadyClock }, trace.losses);
  const { losses } = health;
  /** Only Record and Resume set this, so an active trace without it has outlived its process. */
  let isRunning = false;
  let written = { atMs: steadyClock.nowMs(), losses: trace.losses, ended: trace.losses };
  let unchecked = [];
  let latest = null;
  let settings = null;
  let { recordedUntilMs } = trace;

  const durationMs = () => writer.earlierDurationMs() + periods.durationMs(steadyClock.nowMs());

  const queueFixes = (fixes, arrivedAtMs) => {
    for (const fix of fixes) {
      // One with no period is never stored, but it still ends the segment if it lies in a zone.
      if (!fix.period) unchecked.push(fix);
      else reorder.add(fix, arrivedAtMs);
      if (fix.period && !(latest?.timeMs > fix.timeMs)) latest = fix;
    }
    unchecked = unchecked.concat(reorder.take(periods.isOpen() ? arrivedAtMs : Infinity));
  };

  const judge = (fix, rules) => {
    acceptance.offer([fix], rules);
    if (!fix.period) return;
    const isInZone = periods.isInZone() && rules.zones.some((zone) => isInside(zone, fix));
    if (isInZone || isAccurateEnough(fix, settings)) losses.noteUsable(fix, acceptance.isResting());
    else losses.notePoor(fix);
  };

  const checkFixes = async () => {
    const current = await preferences.load().catch((error) => {
      health.noteFailure(error);
      if (unchecked.length > 0 || acceptance.unsavedPoints().length > 0) throw error;
    });
    if (!current) return;
    settings = current.settings;
    acceptance.offer([], current);
    for (const fix of unchecked) judge(fix, current);
    unchecked = [];
    if (!periods.isOpen()) acceptance.release();
  };

  const writePoints = async (changes) => {
    do {
      const unsaved = acceptance.unsavedPoints();
      const points = health.fault() ? unsaved.slice(0, POINTS_PER_RETRY) : unsaved;
      await writer.save(points, points.length === unsaved.length ? changes : {});
      acceptance.markSaved(points.length);
      health.noteSaved();
    } while (acceptance.unsavedPoints().length > 0);
  };

  const needsWrite = (changes, nowMs) =>
    health.fault() !== null ||
    acceptance.unsavedPoints().length > 0 ||
    Object.entries(changes).some(([field, value]) => writer.trace()[field] !== value) ||
    losses.ended() !== written.ended ||
    (isRunning && nowMs - written.atMs >= PROGRESS_SAVE_INTERVAL_MS);

  const save = async (describe) => {
    await checkFixes();
    const changes = describe();
    const atMs = steadyClock.nowMs();
    if (!needsWrite(changes, atMs)) return;
    if (isRunning) recordedUntilMs = Math.round(clock.nowMs());
    // With the loss under way, so that a kill cannot hide it.
    const next = { atMs, losses: losses.listUntil(atMs), ended: losses.ended() };
    await writePoints({
      ...changes,
      ...(next.losses !== written.losses && { losses: next.losses }),
      recordedUntilMs,
      durationMs: Math.round(durationMs()),
    });
    written = next;
  };

  const stopListening = (atMs) => {
    periods.end(atMs);
    queueFixes(timing.release(), atMs);
  };

  const ifFresh = (fix) =>
    fix && periods.isOpen() && steadyClock.nowMs() - fix.takenAtMs < FIX_LIFETIME_MS ? fix : null;
  const freshFix = () => ifFresh(latest);

  const isAtRest = () => periods.isInZone() || losses.isAtRest();
  const readSignal = () =>
    periods.isOpen() ? signalProblem(settings && freshFix(), settings) : null;
  const trouble = () => (isRunning ? health.trouble(isAtRest() ? null : readSignal()) : null);

  const readStall = () => {
    if (health.blocker()) return 'notRecording';
    return isRunning && (health.fault() || trouble()) ? 'notSaving' : null;
  };

  return {
    writer,
    freshFix,
    isAtRest,
    trouble,
    isRunning: () => isRunning,
    isInZone: periods.isInZone,
    blocker: health.blocker,
    blockedForMs: () => steadyClock.nowMs() - health.blocker().sinceMs,
    recordedUntilMs: () => recordedUntilMs,
    lossesUntil: losses.listUntil,
    dismissLosses: () => losses.dismiss(steadyClock.nowMs()),
    /** It takes no fix until `setBlocker` has found nothing in the way. */
    run: (atMs) => {
      isRunning = true;
      losses.begin(atMs);
    },
    setBlocker: (cause, atMs) => {
      health.setBlocker(cause, atMs);
      if (cause) stopListening(atMs);
      else periods.begin(atMs);
    },
    halt: (atMs) => {
      isRunning = false;
      recordedUntilMs = Math.round(clock.nowMs());
      losses.end(atMs);
      health.setBlocker(null, atMs);
      stopListening(atMs);
    },
    receive: (fixes, arrivedAtMs) => queueFixes(timing.admit(fixes, arrivedAtMs), arrivedAtMs),
    /** `describe` gives the trace's changes once the fixes are judged, since they can pause it. */
    save: (describe = () => ({})) =>
      save(describe).catch((error) => {
        health.noteFailure(error);
        throw error;
      }),
    readLive: () => {
      const fix = settings && freshFix();
      const motion = acceptance.readMotion();
      const isMotionKnown = ifFresh(motion.fix) !== null;
      return {
        durationS: Math.round(durationMs() / 1000),
        speedMps: isMotionKnown ? displayedSpeedMps(motion, writer.lastPoints(2)) : null,
        isResting: isMotionKnown && motion.isResting,
        ele: fix?.ele ?? null,
        accuracyM: fix?.accuracyM ?? null,
        problem: health.blocker()?.cause ?? health.fault() ?? readSignal(),
        stall: readStall(),
      };
    },
  };
};
