import { button, tap } from './controls.js';

/** The Map screen's controls, in English. */
export const mapScreen = ({ page }) => ({
  status: page.getByTestId('recording-status'),
  dashboard: page.getByRole('region', { name: 'Dashboard' }),
  toast: page.getByTestId('toast'),
  figure: (name) => page.getByTestId(`figure-${name}`),
  recordFirstTrace: async () => {
    await tap(page, 'Record');
    await button(page, 'Continue').or(button(page, 'Got it')).waitFor();
    if (await button(page, 'Continue').isVisible()) await tap(page, 'Continue');
    await tap(page, 'Got it');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  },
});
