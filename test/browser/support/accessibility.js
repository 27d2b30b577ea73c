import axe from 'axe-core';

/** One line for each serious or critical fault that axe-core finds in what a page shows. */
export const findAccessibilityFaults = async (page) => {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(async () => {
    // Text that is still fading in would be measured with too little contrast.
    const ending = document
      .getAnimations()
      .filter(({ effect }) => effect.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled(ending.map(({ finished }) => finished));
    return window.axe.run({ resultTypes: ['violations'], iframes: false });
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
};
