/** The names of the controls and banners that lie under the toast, which taps pass through. */
export const findCoveredByToast = (page) =>
  page.getByTestId('toast').evaluate((words) => {
    const STEP_PX = 6;
    const { left, top, right, bottom } = words.parentElement.getBoundingClientRect();
    const covered = new Set();
    for (let x = left + 1; x < right; x += STEP_PX) {
      for (let y = top + 1; y < bottom; y += STEP_PX) {
        const under = document.elementFromPoint(x, y);
        covered.add(under?.closest('button, input, [role=link], [role=switch], [role=status]'));
      }
    }
    return [...covered].filter(Boolean).map((part) => part.ariaLabel ?? part.textContent);
  });
