import { button, goTo, radio, shown, tap } from './support/controls.js';
import { findCoveredByToast } from './support/covered-controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { mapScreen } from './support/map-screen.js';

const CREAM = 'rgb(255, 243, 229)';

const watchGrounds = () => {
  window.grounds = new Set();
  new MutationObserver(() => {
    const app = document.querySelector('[data-testid=app]');
    if (app) window.grounds.add(getComputedStyle(app).backgroundColor);
  }).observe(document, { subtree: true, childList: true, attributes: true });
};

test('Daylight keeps a contrast of 7, and holds from the first frame of the next launch', async ({
  phone,
  page,
}) => {
  await phone.signIn();
  await mapScreen(phone).recordFirstTrace();
  await phone.walk(100);
  await goTo(page, 'Settings');
  await radio(page, 'Daylight').click();
  await page.getByRole('switch', { name: /^Keep screen on/ }).click();
  await expect.poll(async () => (await phone.read()).isKeptAwake).toBe(true);
  await expectAccessible(phone);
  for (const name of ['Back', 'Pause']) await tap(page, name);
  await expect(button(page, 'Resume')).toBeVisible();
  await expectAccessible(phone);
  for (const name of ['Stop', 'Stop and save', 'Upload']) await tap(page, name);
  await expect(shown(page, 'Description required')).toBeVisible();
  await expectAccessible(phone);

  await phone.run(({ auth }) => auth.signOut());
  await page.addInitScript(watchGrounds);
  await phone.kill();
  await expect(button(page, 'Sign in with map account')).toBeVisible();
  expect(await page.evaluate(() => [...window.grounds])).toEqual([CREAM]);
  await expectAccessible(phone);
});

test('on a small phone, banners and toasts leave every control in sight', async ({ newPhone }) => {
  const phone = await newPhone({ viewport: { width: 320, height: 568 } });
  const { page } = phone;
  const { toast } = mapScreen(phone);
  await phone.signIn();
  await phone.run(({ recorder }) => recorder.record());
  await phone.walk(30);
  await phone.kill();
  await phone.set({ isPrecise: false });
  await page.getByRole('switch', { name: 'Show nearby traces' }).click();
  await phone.map.panTo({ zoom: 7 });
  await expect(page.getByTestId('notices')).toContainText(
    /Approximate location only.*1 more notice/,
  );

  await tap(page, 'Marker');
  await expect(toast).toBeInViewport({ ratio: 1 });
  expect(await findCoveredByToast(page)).toEqual([]);
  const controls = await page.locator('button, [role=switch], [role=link]').all();
  for (const part of [shown(page, 'Zoom in to load traces'), ...controls]) {
    await expect(part).toBeInViewport({ ratio: 0.95 });
  }

  await tap(page, '1 more notice');
  const sheet = page.getByRole('dialog', { name: 'Notices' });
  await expect(sheet).toContainText(/Approximate.*was interrupted/);
  await expect(sheet.getByTestId('toast')).toBeHidden();
  await expectAccessible(phone);
});
