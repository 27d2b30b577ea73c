import { isGranted } from '../../src/rules/recording/live-reading.js';
import { START_MS, fixAt, startJourney } from './journey.js';

export const MINUTE_S = 60;
export const PACE_MPS = 1.4;
const BATCH_S = 5;
const APPROXIMATE_M = 2000;

/**
 * A journey in which time passes as on a phone: timers run unless they are frozen, alerts come due,
 * and fixes arrive only while the location task runs and the settings allow them.
 */
export const startHike = async ({ access, ...condition } = {}) => {
  const journey = await startJourney({
    access: { permission: 'always', isPrecise: true, isEnabled: true, ...access },
    permissionAnswer: access?.permission ?? 'always',
    ...condition,
  });
  const { phone } = journey;
  let northM = 0;

  const nowS = () => phone.uptimeMs / 1000;

  /** Five seconds. With no `accuracyM` there is no signal. */
  const step = async ({ paceMps = PACE_MPS, accuracyM = 5, errorM = () => 0 } = {}) => {
    const { isEnabled, isPrecise } = phone.access;
    const fixes = Array.from({ length: BATCH_S }, (_, index) =>
      fixAt(nowS() + index + 1, (northM += paceMps) + errorM(), {
        eastM: errorM(),
        accuracyM: isPrecise ? accuracyM : APPROXIMATE_M,
      }),
    );
    await phone.wait(BATCH_S * 1000);
    if (accuracyM && phone.notification && isEnabled && isGranted(phone.access)) {
      await phone.deliverFixes(fixes);
    }
    await phone.wait(0);
    return fixes.at(-1);
  };

  const pass = async (durationS, conditions) => {
    for (let leftS = durationS; leftS > 0; leftS -= BATCH_S) await step(conditions);
  };

  return Object.assign(journey, {
    nowS,
    step,
    walk: pass,
    stand: (durationS, conditions) => pass(durationS, { paceMps: 0, ...conditions }),
    pocket: () => phone.setForeground(false),
    takeOut: () => phone.setForeground(true),
    setAccess: (changes) => Object.assign(phone.access, changes),
    readLive: () => phone.services.recorder.readLive(),
    /** Each alert that has sounded, as its id and the minute in which it did. */
    alerts: () =>
      phone.soundedAlerts.map(({ id, dueMs }) => [id, Math.floor((dueMs - START_MS) / 60_000)]),
    /** Each reported loss, as its cause and its start and length in whole minutes. */
    losses: () =>
      journey
        .state()
        .losses.map(({ cause, fromMs, lengthS }) => [
          cause,
          Math.round((fromMs - START_MS) / 60_000),
          Math.round(lengthS / MINUTE_S),
        ]),
  });
};
