import path from 'node:path';
import { tap } from '../../test/browser/support/controls.js';

const USUAL_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const SETTLE_MS = 300;
const BROKEN_TEXT = /NaN|undefined|\{\{|\w\.\.(?!\.)/;

/** The last look is the one in which a leg finds its controls. */
const LOOKS = {
  daylight: { theme: 'daylight', code: 'en', size: USUAL_PHONE },
  'spanish-small': { theme: 'daylight', code: 'es', size: SMALL_PHONE },
  charcoal: { theme: 'charcoal', code: 'en', size: USUAL_PHONE },
};

const scrollAllTo = (share) => {
  for (const view of document.querySelectorAll('div')) {
    if (getComputedStyle(view).overflowY !== 'auto') continue;
    view.scrollTop = share * (view.scrollHeight - view.clientHeight);
  }
};

/** What a leg of the tour walks with: `taps(...names)`, and `look(name)` at each stop. */
export const createGuide = ({ phone, legName, folder, report }) => {
  const { page } = phone;
  let stopCount = 0;

  const wear = async ({ size, ...choices }) => {
    await page.setViewportSize(size);
    await phone.run(
      ({ display, language }, { theme, code }) =>
        Promise.all([display.choose('theme', theme), language.choose(code)]),
      choices,
    );
    // What a map shows is read only once it has come to rest.
    await phone.map.settle();
    await page.waitForTimeout(SETTLE_MS);
  };

  return {
    taps: async (...names) => {
      for (const name of names) await tap(page, name);
    },
    /** `scrolled` runs from 0 to 1. `prepare` is for what does not last, such as a toast. */
    look: async (name, { scrolled, prepare } = {}) => {
      stopCount += 1;
      const fileName = `${legName}-${String(stopCount).padStart(2, '0')}-${name}`;
      for (const [lookName, look] of Object.entries(LOOKS)) {
        await wear(look);
        await prepare?.();
        if (scrolled !== undefined) await page.evaluate(scrollAllTo, scrolled);
        await phone.screenshot(fileName, path.join(folder, lookName));
        const brokenTexts = await page.getByText(BROKEN_TEXT).allTextContents();
        const faults = [...brokenTexts, ...(await phone.accessibilityFaults())];
        faults.forEach((fault) => report(`${lookName}/${fileName}: ${fault}`));
      }
    },
    /** Taps the button with this i18next key, and waits for the toast that it raises. */
    toastBy: (key) => async () => {
      await tap(page, await phone.run(({ language }, text) => language.i18n.t(text), key));
      await page.getByTestId('toast').waitFor();
      await page.waitForTimeout(SETTLE_MS);
    },
  };
};
