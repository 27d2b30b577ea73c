import { Mutex } from 'async-mutex';
import { TROUBLE_MS } from './recording-health.js';

const MINUTE_MS = 60_000;
const PAUSE_REMINDER_MS = 15 * MINUTE_MS;
/** Pushed back once a third of it has passed, so it comes 2 to 3 minutes after a kill. */
const STOPPED_ALERT_MS = 3 * MINUTE_MS;
/**
 * A phone at rest may deliver no fix, and without timers nothing else pushes the alert back. Android
 * makes up for that: it wakes a killed app at the next fix.
 */
const STOPPED_ALERT_AT_REST_MS = 24 * 60 * MINUTE_MS;

/** A signal that comes and goes is one fault. */
const faultOf = ({ cause }) => (cause === 'lowAccuracy' ? 'waitingForGps' : cause);

/**
 * Tells a user who is not looking that nothing is being saved. There are three alerts: `trouble`
 * once for each fault, `stopped` if the app falls silent, and `paused` as a reminder.
 *
 * A situation is `{ phase, nowMs, trouble, isAtRest }`, with `nowMs` on the steady clock. Its phase
 * is `idle`, `running`, `paused` or `killed`.
 */
export const createPocketAlerts = ({ alerts, appState, clock, language, reportError }) => {
  const queue = new Mutex();
  let lastPhase = null;
  let hasBeenOnScreen = false;
  let alertedFault = null;
  let stoppedAlert = null;

  const t = (key) => language.i18n.t(key);

  const schedule = (id, delayMs, body = t(`alerts.${id}.body`)) =>
    alerts.schedule(id, { title: t(`alerts.${id}.title`), body }, delayMs);

  const withdrawFaults = () => {
    alertedFault = null;
    stoppedAlert = null;
    return Promise.all(['trouble', 'stopped'].map((id) => alerts.withdraw(id)));
  };

  const hasStoppedAlertCome = async (nowMs) =>
    stoppedAlert &&
    nowMs - stoppedAlert.setAtMs >= stoppedAlert.delayMs &&
    !(await alerts.isWaiting('stopped'));

  const followTrouble = async ({ trouble, nowMs }) => {
    if (await hasStoppedAlertCome(nowMs)) {
      stoppedAlert = null;
      alertedFault = faultOf(trouble ?? { cause: 'waitingForGps' });
    }
    if (!trouble) return alertedFault && withdrawFaults();
    if (faultOf(trouble) === alertedFault) return;
    const delayMs = trouble.sinceMs + TROUBLE_MS - nowMs;
    await schedule('trouble', delayMs, t(`alerts.trouble.causes.${trouble.cause}`));
    alertedFault = faultOf(trouble);
  };

  const pushBackStoppedAlert = async ({ trouble, isAtRest, nowMs }) => {
    // No fix is expected then, and the user is being told why.
    if (trouble?.isBlocker || trouble?.cause === 'waitingForGps') {
      if (stoppedAlert) await alerts.withdraw('stopped');
      stoppedAlert = null;
      return;
    }
    const delayMs =
      isAtRest && !clock.ticksInBackground ? STOPPED_ALERT_AT_REST_MS : STOPPED_ALERT_MS;
    if (stoppedAlert?.delayMs === delayMs && nowMs - stoppedAlert.setAtMs < delayMs / 3) return;
    await schedule('stopped', delayMs);
    stoppedAlert = { setAtMs: nowMs, delayMs };
  };

  const enterPhase = async (phase) => {
    if (phase === 'killed') return (await alerts.isWaiting('stopped')) && schedule('stopped', 0);
    await withdrawFaults();
    if (phase !== 'paused') await alerts.withdraw('paused');
    // A reminder that an earlier process set keeps its time.
    else if (lastPhase) await schedule('paused', PAUSE_REMINDER_MS);
  };

  const follow = async (situation) => {
    hasBeenOnScreen ||= appState.isForeground();
    const phase = situation.phase === 'killed' && hasBeenOnScreen ? 'paused' : situation.phase;
    if (phase !== lastPhase) await enterPhase(phase);
    lastPhase = phase;
    if (phase !== 'running') return;
    await followTrouble(situation);
    await pushBackStoppedAlert(situation);
  };

  // A recording goes on without its alerts.
  return {
    prepare: () => alerts.prepare({ channelName: t('alerts.channel') }).catch(reportError),
    /** Call it whenever the situation may have changed. */
    follow: (situation) => queue.runExclusive(() => follow(situation)).catch(reportError),
  };
};
