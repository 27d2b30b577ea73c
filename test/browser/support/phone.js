import path from 'node:path';
import { PATHS } from '../../../dev/browser/paths.js';
import { SAVED_STATE_KEY } from '../../../dev/simulator/saved-state.js';
import { findAccessibilityFaults } from './accessibility.js';
import { skipMapPainting } from './blank-maps.js';
import { watchConsole } from './console-problems.js';
import { createMapHandle } from './map-handle.js';
import { townPoints } from './town-trace.js';
import { paceTaps } from './unhurried-taps.js';

const SCREENSHOT_FOLDER = path.join(import.meta.dirname, '../../../test-results/screenshots');
const SIMULATOR_COMMANDS = [
  'read',
  'set',
  'walk',
  'stand',
  'loseSignal',
  'moveTo',
  'deliver',
  'playGpx',
];

/** Taps `button` on Sign-in, then `choice` on the stand-in's login page, which has no cookie. */
export const answerLoginPopup = async (button, choice) => {
  await button.page().context().clearCookies();
  const [popup] = await Promise.all([button.page().waitForEvent('popup'), button.click()]);
  const [logOut, answer] = ['Log out', choice].map((name) => popup.getByRole('button', { name }));
  await logOut.or(answer).waitFor();
  if (await logOut.isVisible()) await logOut.click();
  await Promise.all([popup.waitForEvent('close'), answer.click()]);
};

const createHandle = (page, { hasBlankMaps }) => {
  const whenStarted = () => page.waitForFunction(() => Boolean(window.treadline));

  const runOn = async (part, work, argument) => {
    const target = await page.evaluateHandle((name) => window.treadline[name], part);
    return target.evaluate(work, argument).finally(() => target.dispose());
  };

  /** Calls `work(services, argument)` inside the page. */
  const run = (work, argument) => runOn('services', work, argument);

  const command =
    (name) =>
    (...values) =>
      runOn('simulator', (simulator, call) => simulator[call.name](...call.values), {
        name,
        values,
      });

  const signIn = async (login = 'alice') => {
    const status = (wanted) => window.treadline.services.auth.state.getState().status === wanted;
    await page.waitForFunction(status, 'signedOut');
    const name = await run(({ language }) => language.i18n.t('auth.signIn'));
    await answerLoginPopup(page.getByRole('button', { name }), `Continue as ${login}`);
    await page.waitForFunction(status, 'signedIn');
  };

  /** Stores a finished trace: `points`, or else a walk through town. The rest are its fields. */
  const seedTrace = ({ seed, lengthM, startMs, points, ...fields } = {}) =>
    run(
      async ({ traces }, trace) => {
        const draft = traces.beginImport();
        await draft.append(JSON.parse(trace.points));
        return draft.commit({ name: 'Town walk', markers: [], ...trace.fields });
      },
      { points: JSON.stringify(points ?? townPoints({ seed, lengthM, startMs })), fields },
    );

  const map = createMapHandle(page, { hasBlankMaps });

  const screenshot = async (name, folder = SCREENSHOT_FOLDER) => {
    await map.settle();
    return page.screenshot({ path: path.join(folder, `${name}.png`), animations: 'disabled' });
  };

  /** Ends the app's process and launches it again. */
  const kill = async () => {
    await page.reload();
    await whenStarted();
  };

  return {
    ...Object.fromEntries(SIMULATOR_COMMANDS.map((name) => [name, command(name)])),
    page,
    map,
    whenStarted,
    run,
    signIn,
    seedTrace,
    kill,
    screenshot,
    accessibilityFaults: () => findAccessibilityFaults(page),
  };
};

/**
 * A fresh install on a simulated phone with an exact GPS and a stopped clock: time passes and
 * fixes arrive only by command. `controls` presets the simulator, and `hasBlankMaps` leaves maps
 * unpainted; other options go to the browser context.
 */
export const openPhone = async (
  browser,
  { appUrl },
  { controls, hasBlankMaps, ...contextOptions } = {},
) => {
  const value = JSON.stringify({
    controls: { speedUp: 0, gpsQuality: 'exact', speedStyle: 'ios', ...controls },
  });
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/London',
    // The map's camera jumps in place of gliding, which spares many frames.
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  const problems = watchConsole(context);
  const page = await context.newPage();
  await page.addInitScript(
    (saved) => localStorage.setItem(saved.key, localStorage.getItem(saved.key) ?? saved.value),
    { key: SAVED_STATE_KEY, value },
  );
  await page.addInitScript(paceTaps);
  if (hasBlankMaps) await page.addInitScript(skipMapPainting);
  const phone = createHandle(page, { hasBlankMaps });
  await page.goto(appUrl + PATHS.phone);
  await phone.whenStarted().catch((cause) => {
    throw new Error(`The app did not start.\n${problems.consoleProblems().join('\n')}`, { cause });
  });
  return { ...phone, ...problems, close: () => context.close() };
};
