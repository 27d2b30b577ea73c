import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { cleanFixes } from '../../rules/recording/clean-fixes.js';
import { isBackgroundGap } from '../../rules/recording/live-reading.js';
import { createSteadyClock } from '../../rules/recording/steady-clock.js';
import { MIN_TRACE_POINTS } from '../../rules/track/ranges.js';
import { selectActiveTrace } from '../storage/trace-table.js';
import { openRecording } from './recording.js';

const IDLE = { status: 'idle', trace: null, tail: [], settledSeq: -1, notice: null };
const NO_READING = {
  durationS: 0,
  speedMps: null,
  isResting: false,
  ele: null,
  accuracyM: null,
  problem: null,
};
/** Android hands fixes over as jobs, which may run minutes after Stop. */
const LATE_FIX_WINDOW_MS = 5 * 60_000;
/** Stopping the location task drops the fixes that it has yet to hand over. */
const HANDOVER_MS = 1500;

/**
 * The recording states. Taps, fixes and changes of access all wait in one queue, each stamped with
 * the time at which it happened rather than the time of its turn.
 */
export const createRecorder = ({
  ownerId,
  signal,
  storage,
  preferences,
  position,
  appState,
  clock,
  reportError,
  gps,
  insertNewTrace,
  insertMarkerHere,
}) => {
  const state = createStore(() => IDLE);
  const queue = new Mutex();
  const steadyClock = createSteadyClock(clock);
  let isRestored = false;
  let recording = null;
  /** Only Record and Resume set this, so an active trace without it has outlived its process. */
  let isRunning = false;
  let justStopped = null;
  let stopping = null;
  let handover = null;
  let notice = null;
  let absence = { fromMs: Infinity, toMs: Infinity };

  const status = () => {
    if (!isRunning) return 'paused';
    return recording.isInZone() ? 'autoPaused' : 'recording';
  };

  const publish = () => {
    const writer = recording?.writer;
    state.setState(
      writer ? { status: status(), trace: writer.trace(), ...writer.line(), notice } : IDLE,
    );
  };

  /** A failure shows on the dashboard, and the next save tries again. */
  const save = () =>
    recording
      .save(() => ({ state: status(), killedAtMs: notice?.stoppedAtMs ?? null }))
      .catch(reportError);

  const onSilence = (silence) => {
    if (!isBackgroundGap(silence, absence)) return;
    notice = { kind: 'backgroundGap', gapS: Math.round((silence.toMs - silence.fromMs) / 1000) };
  };

  const open = (trace) =>
    openRecording({ storage, preferences, clock, steadyClock, onSilence }, trace);

  const restore = async () => {
    await gps.turnOff();
    const trace = await storage.read((sql) => selectActiveTrace(sql, ownerId));
    recording = trace && (await open(trace));
    isRestored = true;
    if (!trace) return;
    const stoppedAtMs = trace.state === 'paused' ? trace.killedAtMs : trace.recordedUntilMs;
    notice = stoppedAtMs === null ? null : { kind: 'killed', stoppedAtMs };
    await save();
  };

  const enqueue = (work) => {
    const atMs = steadyClock.nowMs();
    return queue.runExclusive(async () => {
      try {
        if (!isRestored) await restore();
        return await work(atMs);
      } finally {
        publish();
      }
    });
  };

  /** The user allowed "while using" only, so the GPS stops although the system would let it run. */
  const mayListen = (isForeground = appState.isForeground()) =>
    isForeground || position.state.getState().access.permission === 'always';

  const setListening = async (isListening, atMs) => {
    if (isListening) recording.startListening(atMs);
    else recording.stopListening(atMs);
    await (isListening ? gps.turnOn() : gps.turnOff());
  };

  const releaseGps = () => !handover && !recording?.isListening() && gps.turnOff();

  const halt = async (atMs) => {
    isRunning = false;
    recording.stopListening(atMs);
    const waiting = clock.sleep(HANDOVER_MS).then(() => {
      if (handover !== waiting) return undefined;
      handover = null;
      return queue.runExclusive(releaseGps);
    });
    handover = waiting;
    await save();
  };

  const startRunning = async (atMs) => {
    isRunning = true;
    try {
      await setListening(mayListen(), atMs);
    } catch (error) {
      await halt(atMs);
      throw error;
    }
    await save();
  };

  // If the GPS will not start again, the dashboard says that it is waiting for it.
  const followConditions = (isForeground) =>
    isRunning &&
    enqueue((atMs) => isRunning && setListening(mayListen(isForeground), atMs)).catch(reportError);

  const stopFollowingAppState = appState.subscribe((isForeground) => {
    const nowMs = steadyClock.nowMs();
    absence = isForeground ? { ...absence, toMs: nowMs } : { fromMs: nowMs, toMs: Infinity };
    return followConditions(isForeground);
  });
  const stopFollowingAccess = position.state.subscribe(
    ({ access }, previous) => access !== previous.access && followConditions(),
  );

  signal.addEventListener('abort', () => {
    stopFollowingAppState();
    stopFollowingAccess();
    // The GPS is the next account's from now on, so it cannot wait for a handover.
    handover = null;
    gps.turnOff();
  });

  const run = async ({ mayCreate }) => {
    await position.requireAccess();
    await enqueue(async (atMs) => {
      if (isRunning || stopping || (!recording && !mayCreate)) return;
      if (!recording) {
        // Should opening fail after the insert, the next turn finds the trace as a paused one.
        isRestored = false;
        recording = await open(await insertNewTrace());
        isRestored = true;
      }
      notice = null;
      await startRunning(atMs);
    });
  };

  const isTooShort = () => recording.writer.trace().storedPointCount < MIN_TRACE_POINTS;

  const finish = async (atMs) => {
    if (!recording) return { trace: null, isDiscarded: false };
    await recording.save(() => ({}));
    const isDiscarded = isTooShort();
    if (isDiscarded) await storage.eraseTrace(recording.writer.trace());
    else
      await recording.save(() => ({
        state: 'finished',
        endedAt: recording.recordedUntilMs(),
        killedAtMs: null,
      }));
    const trace = isDiscarded ? null : recording.writer.trace();
    justStopped = trace && { recording, untilMs: atMs + LATE_FIX_WINDOW_MS };
    recording = null;
    return { trace, isDiscarded };
  };

  const pause = () => enqueue((atMs) => isRunning && halt(atMs));

  const stop = () => {
    stopping ??= pause()
      // The fix that makes it long enough may be on its way.
      .then(() => recording && isTooShort() && handover)
      .then(() => enqueue(finish))
      .finally(() => (stopping = null));
    return stopping;
  };

  const takeFixes = async (fixes, arrivedAtMs) => {
    // Fixes come in order, so once the next trace has one, none is due for the last.
    if (arrivedAtMs > justStopped?.untilMs || recording?.freshFix()) justStopped = null;
    justStopped?.recording.receive(fixes, arrivedAtMs);
    await justStopped?.recording.save(() => ({})).catch(reportError);
    recording?.receive(fixes, arrivedAtMs);
    if (recording) await save();
    await releaseGps();
    if (recording?.freshFix()) position.show(recording.freshFix());
  };

  return {
    state,
    start: () => enqueue(() => {}),
    record: () => run({ mayCreate: true }),
    resume: () => run({ mayCreate: false }),
    pause,
    stop,
    /** An empty delivery stands for an error event, which may mean that access has changed. */
    receiveFixes: async (fixes) => {
      const cleaned = cleanFixes(fixes, clock.nowMs());
      await enqueue((arrivedAtMs) => takeFixes(cleaned, arrivedAtMs));
      if (fixes.length === 0) await position.refreshAccess();
    },
    readLive: () => {
      // Location can be switched off without leaving the app, and silence is the only sign.
      if (recording?.isListening() && !recording.freshFix()) position.refreshAccess();
      return recording?.readLive(position.state.getState().access) ?? NO_READING;
    },
    dropMarker: () => enqueue(() => insertMarkerHere(recording)),
    dismissNotice: () =>
      enqueue(() => {
        notice = null;
        return recording && save();
      }),
    /** Runs work that rewrites a trace, with no fix being added to it meanwhile. */
    holdFixesFor: (trace, work) => {
      const held = [recording, justStopped?.recording].find(
        (one) => one?.writer.trace().id === trace.id,
      );
      return held ? enqueue(() => work().finally(held.writer.reload)) : work();
    },
  };
};
