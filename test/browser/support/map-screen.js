/** The Map screen's controls, in English. */
export const mapScreen = ({ page, map }) => {
  const button = (name) => page.getByRole('button', { name, exact: true });
  // A busy button ignores taps.
  const tap = (name) => button(name).and(page.locator(':not([aria-busy=true])')).click();
  return {
    button,
    tap,
    status: page.getByTestId('recording-status'),
    dashboard: page.getByRole('region', { name: 'Dashboard' }),
    toast: page.getByTestId('toast'),
    figure: (name) => page.getByTestId(`figure-${name}`),
    /** The coordinates of each feature in one of the map's sources. */
    drawn: async (sourceId) =>
      (await map.sources())[sourceId]?.features.map(({ geometry }) => geometry.coordinates) ?? [],
    recordFirstTrace: async () => {
      await tap('Record');
      await tap('Got it');
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
    },
  };
};
