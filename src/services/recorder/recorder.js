import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { cleanFixes } from '../../rules/recording/clean-fixes.js';
import { createSteadyClock } from '../../rules/recording/steady-clock.js';
import { selectActiveTrace } from '../storage/trace-table.js';
import { finishRecording, isTooShort, wouldLoseMarkers } from './finish-recording.js';
import { openRecording } from './recording.js';

const IDLE = { status: 'idle', trace: null, tail: [], settledSeq: -1, notice: null, losses: [] };
const NO_READING = {
  durationS: 0,
  speedMps: null,
  isResting: false,
  ele: null,
  accuracyM: null,
  problem: null,
  stall: null,
};
/** A fix taken before Stop can arrive after it. */
const LATE_FIX_WINDOW_MS = 5 * 60_000;
const FIX_INTERVAL_MS = 1000;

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
  listening,
  alerts,
  insertNewTrace,
}) => {
  const state = createStore(() => IDLE);
  const queue = new Mutex();
  const steadyClock = createSteadyClock(clock);
  let isRestored = false;
  let recording = null;
  let justStopped = null;
  let stopping = null;
  let notice = null;
  /** A loss that is still under way is told of as far as it went unseen. */
  let returnedAtMs = -Infinity;

  const isRunning = () => recording?.isRunning() ?? false;

  const status = () => {
    if (!isRunning()) return 'paused';
    return recording.isInZone() ? 'autoPaused' : 'recording';
  };

  const publish = () => {
    if (!recording) return state.setState(IDLE);
    const { writer } = recording;
    const losses = recording.lossesUntil(returnedAtMs);
    state.setState({ status: status(), trace: writer.trace(), ...writer.line(), notice, losses });
  };

  const phase = () => {
    if (!recording || stopping || signal.aborted) return 'idle';
    if (isRunning()) return 'running';
    return notice ? 'killed' : 'paused';
  };

  const updateAlerts = () =>
    isRestored &&
    alerts.follow({
      phase: phase(),
      nowMs: steadyClock.nowMs(),
      trouble: recording?.trouble(),
      isAtRest: recording?.isAtRest(),
    });

  /** A failure shows on the dashboard, and the next save tries again. */
  const save = () =>
    recording
      ?.save(() => ({ state: status(), killedAtMs: notice?.stoppedAtMs ?? null }))
      .catch(reportError);

  const open = (trace) => openRecording({ storage, preferences, clock, steadyClock }, trace);

  const restore = async () => {
    await listening.release();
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
    const turn = queue.runExclusive(async () => {
      try {
        if (!isRestored) await restore();
        return await work(atMs);
      } finally {
        publish();
      }
    });
    // Outside the queue, so that no fix waits for a notification.
    return turn.finally(updateAlerts);
  };

  const releaseGps = () => !isRunning() && listening.release();

  const halt = (atMs) => {
    recording.halt(atMs);
    listening.end(() => queue.runExclusive(releaseGps));
    return save();
  };

  const check = (isForeground) =>
    enqueue(async (atMs) => {
      if (isForeground) returnedAtMs = atMs;
      if (!isRunning()) return;
      // Access can be taken away with no event, and then silence is the only sign.
      if (isForeground || !recording.freshFix()) await position.refreshAccess();
      await listening.follow(recording, atMs, isForeground).finally(save);
    }).catch(reportError);

  const stopFollowing = [
    appState.subscribe(check),
    position.state.subscribe(
      ({ access }, previous) => isRunning() && access !== previous.access && check(),
    ),
    listening.close,
    updateAlerts,
  ];
  signal.addEventListener('abort', () => stopFollowing.forEach((stop) => stop()));

  const run = async ({ mayCreate }) => {
    await position.requireRecordingAccess();
    await alerts.prepare();
    await enqueue(async (atMs) => {
      if (isRunning() || stopping || (!recording && !mayCreate)) return;
      if (!recording) {
        // Should opening fail after the insert, the next turn finds the trace as a paused one.
        isRestored = false;
        recording = await open(await insertNewTrace());
        isRestored = true;
      }
      notice = null;
      recording.run(atMs);
      listening.begin(() => check());
      await listening.follow(recording, atMs).catch(async (error) => {
        await halt(atMs);
        throw error;
      });
      await save();
    });
  };

  const finish = async (atMs, sparesMarkers) => {
    if (!recording || (sparesMarkers && (await wouldLoseMarkers(storage, recording)))) {
      return { trace: null, isDiscarded: false };
    }
    const trace = await finishRecording(storage, recording);
    justStopped = trace && { recording, untilMs: atMs + LATE_FIX_WINDOW_MS };
    recording = null;
    return { trace, isDiscarded: !trace };
  };

  const pause = () => enqueue((atMs) => isRunning() && halt(atMs));

  /** With `sparesMarkers`, a trace that is too short to keep stays paused if it has markers. */
  const stop = ({ sparesMarkers = false } = {}) => {
    stopping ??= pause()
      // The fix that makes it long enough may be on its way.
      .then(() => recording && isTooShort(recording) && listening.handover())
      .then(() => enqueue((atMs) => finish(atMs, sparesMarkers)))
      .finally(() => (stopping = null));
    return stopping;
  };

  /** That fixes come at all suggests that the user has mended things, just before the first. */
  const retryBlocked = async (fixCount, arrivedAtMs) => {
    await position.refreshAccess();
    const firstAtMs = arrivedAtMs - fixCount * FIX_INTERVAL_MS;
    await listening.follow(recording, Math.max(firstAtMs, recording.blocker().sinceMs));
  };

  const takeFixes = async (fixes, arrivedAtMs) => {
    // Fixes come in order, so once the next trace has one, none is due for the last.
    if (arrivedAtMs > justStopped?.untilMs || recording?.freshFix()) justStopped = null;
    justStopped?.recording.receive(fixes, arrivedAtMs);
    await justStopped?.recording.save().catch(reportError);
    if (recording?.blocker()) await retryBlocked(fixes.length, arrivedAtMs).catch(reportError);
    recording?.receive(fixes, arrivedAtMs);
    await save();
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
      if (fixes.length === 0) await position.refreshAccess();
      const cleaned = cleanFixes(fixes, clock.nowMs());
      await enqueue((arrivedAtMs) => takeFixes(cleaned, arrivedAtMs));
    },
    readLive: () => {
      // Location can be switched off and on without leaving the app.
      if (isRunning() && !recording.freshFix()) position.refreshAccess();
      return recording?.readLive() ?? NO_READING;
    },
    dismissNotice: () =>
      enqueue(() => {
        notice = null;
        return save();
      }),
    dismissLosses: () =>
      enqueue(() => {
        recording?.dismissLosses();
        return save();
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
