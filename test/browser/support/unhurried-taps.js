/**
 * Runs in the page. Playwright taps faster than any finger, and a busy machine slower, so the time
 * of each click is set here: a second after the last, or `window.nextTapGapMs` after it.
 */
export const paceTaps = () => {
  let atMs = 0;
  const stamp = (event) => {
    atMs += window.nextTapGapMs ?? 1000;
    window.nextTapGapMs = null;
    Object.defineProperty(event, 'timeStamp', { value: atMs });
  };
  window.addEventListener('click', stamp, { capture: true });
};

/** Taps a control, waits for `hasChanged()`, and taps the same place 200 ms after the first tap. */
export const doubleTap = async (control, hasChanged) => {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await hasChanged();
  await page.evaluate(() => void (window.nextTapGapMs = 200));
  await page.mouse.click(x + width / 2, y + height / 2);
};
