import axe from 'axe-core';

// Text that is fading in has too little contrast, and a modal gets its role only after its fade.
const isAtRest = () => {
  const topModal = [...document.querySelectorAll('[aria-modal]')].at(-1);
  const isEnding = ({ playState, effect }) =>
    playState === 'running' && effect.getComputedTiming().endTime !== Infinity;
  return !document.getAnimations().some(isEnding) && (!topModal || topModal.hasAttribute('role'));
};

/** One line for each serious or critical fault that axe-core finds in what a page shows. */
export const findAccessibilityFaults = async (page) => {
  await page.evaluate(axe.source);
  await page.waitForFunction(isAtRest);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'], iframes: false }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
};
