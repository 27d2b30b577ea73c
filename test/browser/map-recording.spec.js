import { distanceM } from '../../src/rules/geo.js';
import { tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { mapScreen } from './support/map-screen.js';

test.beforeEach(({ phone }) => phone.signIn());

test('Record, Pause, Resume and Stop, with the disclosure and the battery note once', async ({
  phone,
  page,
}) => {
  const { status, toast } = mapScreen(phone);
  await tap(page, 'Record');
  await expect(page.getByRole('dialog')).toContainText('even when the app is closed');
  await expectAccessible(phone);
  await tap(page, 'Not now');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await phone.read()).permission).toBe('undetermined');
  await tap(page, 'Record');
  await tap(page, 'Continue');
  await expect(page.getByRole('dialog', { name: 'battery' })).toContainText(
    'drain the battery heavily',
  );
  await expectAccessible(phone);
  await tap(page, 'Got it');
  await tap(page, 'Stop');
  await tap(page, 'Stop and save');
  await expect(toast).toHaveText('Trace discarded: it had fewer than 2 points.');

  await tap(page, 'Record');
  await expect(status).toHaveText('Recording');
  await phone.walk(40);
  await expect(page.getByRole('dialog')).toBeHidden();
  await tap(page, 'Pause');
  await expect(status).toHaveText('Paused');
  await phone.walk(40);
  await tap(page, 'Resume');
  await expect(status).toHaveText('Recording');
  await phone.walk(40);
  await expect.poll(async () => (await phone.map.drawn('track-tail'))[0]).toHaveLength(2);

  await tap(page, 'Stop');
  await expect(page.getByRole('dialog', { name: 'Stop recording?' })).toBeVisible();
  await expectAccessible(phone);
  await tap(page, 'Cancel');
  await expect(status).toHaveText('Recording');
  await tap(page, 'Stop');
  await tap(page, 'Stop and save');
  await expect(page.getByRole('textbox', { name: /Description/ })).toBeVisible();
});

test('the camera follows the dot until the user pans', async ({ phone, page }) => {
  const { recordFirstTrace } = mapScreen(phone);
  const metresFromUser = async ([lon, lat]) => distanceM((await phone.read()).place, { lat, lon });
  const cameraOffsetM = async () => metresFromUser((await phone.map.view()).center);
  await recordFirstTrace();
  await phone.walk(60);
  await expect.poll(cameraOffsetM).toBeLessThan(1);

  await page.mouse.move(100, 200);
  await page.mouse.down();
  await page.mouse.move(220, 400, { steps: 4 });
  await expect.poll(cameraOffsetM).toBeGreaterThan(50);
  await page.mouse.up();
  await phone.map.settle();
  const { center } = await phone.map.view();
  await phone.walk(60);
  await expect
    .poll(async () => metresFromUser((await phone.map.drawn('position'))[0]))
    .toBeLessThan(1);
  expect((await phone.map.view()).center).toEqual(center);

  await tap(page, 'Centre on me');
  await phone.walk(60);
  await expect.poll(cameraOffsetM).toBeLessThan(1);

  await phone.map.longPress((await phone.read()).place);
  await tap(page, 'Zone here');
  await expect(page.getByRole('slider', { name: /Radius/ })).toBeVisible();
});

test('a fix sends the map little, and nothing in the background', async ({ phone, page }) => {
  const { figure, recordFirstTrace } = mapScreen(phone);
  await recordFirstTrace();
  await phone.set({ paceMps: 6 });
  await phone.walk(1200);
  await expect(figure('distance')).toContainText(/^1\.[12]/);
  await expect.poll(() => phone.map.drawn('track-history')).toHaveLength(1);

  const before = await phone.map.sent();
  for (let step = 0; step < 5; step += 1) await phone.walk(6);
  await phone.map.settle();
  const after = await phone.map.sent();
  expect(after.updates).toBeGreaterThan(before.updates);
  expect((after.bytes - before.bytes) / 5).toBeLessThan(10_000);

  await phone.set({ isBackground: true });
  const snapshot = async () => [await page.locator('body').innerText(), await phone.map.sent()];
  const onLeaving = await snapshot();
  await phone.walk(300);
  expect(await snapshot()).toEqual(onLeaving);
  await phone.set({ isBackground: false });
  await expect(figure('distance')).toContainText(/^1\.[45]/);
});
