import axe from 'axe-core';

// Text that is fading in has too little contrast, and a modal gets its role only after its fade.
const isAtRest = () => {
  const topModal = [...document.querySelectorAll('[aria-modal]')].at(-1);
  const isEnding = ({ playState, effect }) =>
    playState === 'running' && effect.getComputedTiming().endTime !== Infinity;
  return !document.getAnimations().some(isEnding) && (!topModal || topModal.hasAttribute('role'));
};

// axe-core asks for only 24 points. The simulator's panel, which is for a mouse, is held to that.
const findSmallTargets = () => {
  const minSidePx = window.treadline ? 44 : 24;
  const roles = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch'];
  const selector = ['input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join();
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility())
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSidePx)
    .map(
      (control) =>
        `small target, ${control.offsetWidth}×${control.offsetHeight}: ${control.ariaLabel ?? control.textContent}`,
    );
};

const runAxe = () => {
  const isDaylight = window.treadline?.services.display.state.getState().theme === 'daylight';
  const rules = { 'color-contrast-enhanced': { enabled: isDaylight } };
  return window.axe.run({ resultTypes: ['violations'], iframes: false, rules });
};

/** One line for each serious or critical fault that axe-core finds, and each small target. */
export const findAccessibilityFaults = async (page) => {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  await page.waitForFunction(isAtRest);
  const { violations } = await page.evaluate(runAxe);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`))
    .concat(await page.evaluate(findSmallTargets));
};
