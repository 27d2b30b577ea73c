/** Finds controls by what a user reads. `scope` is a page, or a part of one such as a dialog. */
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const radio = (scope, name) => scope.getByRole('radio', { name });

/** Text on the screen in front. Those under it stay in the page, hidden. */
export const shown = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

/** Waits while the button is busy, since it would ignore the tap. */
export const tap = (scope, name) => {
  const target = button(scope, name);
  return target.and(target.page().locator(':not([aria-busy=true])')).click();
};

/** Leaves the Map for another screen. While a trace is under way, the way there is in a menu. */
export const goTo = async (page, name) => {
  await button(page, name).or(button(page, 'Menu')).waitFor();
  if (await button(page, 'Menu').isVisible()) await tap(page, 'Menu');
  await tap(page, name);
};
