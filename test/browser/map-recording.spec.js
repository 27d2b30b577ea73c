import { distanceM } from '../../src/rules/geo.js';
import { expect, test } from './support/fixtures.js';
import { mapScreen } from './support/map-screen.js';

test.beforeEach(({ phone }) => phone.signIn());

test('Record, Pause, Resume and Stop, with the battery note once', async ({ phone, page }) => {
  const { tap, status, toast, drawn } = mapScreen(phone);
  await tap('Record');
  await expect(page.getByRole('dialog')).toContainText('drain the battery heavily');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await tap('Got it');
  await tap('Stop');
  await tap('Stop and save');
  await expect(toast).toHaveText('Trace discarded: it had fewer than 2 points.');

  await tap('Record');
  await expect(status).toHaveText('Recording');
  await phone.walk(40);
  await expect(page.getByRole('dialog')).toBeHidden();
  await tap('Pause');
  await expect(status).toHaveText('Paused');
  await phone.walk(40);
  await tap('Resume');
  await expect(status).toHaveText('Recording');
  await phone.walk(40);
  await expect.poll(async () => (await drawn('track-tail'))[0]).toHaveLength(2);

  await tap('Stop');
  await expect(page.getByRole('dialog', { name: 'Stop recording?' })).toBeVisible();
  expect(await phone.accessibilityFaults()).toEqual([]);
  await tap('Cancel');
  await expect(status).toHaveText('Recording');
  await tap('Stop');
  await tap('Stop and save');
  await expect(page.getByRole('textbox', { name: /Description/ })).toBeVisible();
});

test('the camera follows the dot until the user pans', async ({ phone, page }) => {
  const { tap, drawn, recordFirstTrace } = mapScreen(phone);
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
  await expect.poll(async () => metresFromUser((await drawn('position'))[0])).toBeLessThan(1);
  expect((await phone.map.view()).center).toEqual(center);

  await tap('Centre on me');
  await phone.walk(60);
  await expect.poll(cameraOffsetM).toBeLessThan(1);

  await phone.map.longPress((await phone.read()).place);
  await expect(page.getByRole('slider', { name: /Radius/ })).toBeVisible();
});

test('a fix sends the map little, and nothing in the background', async ({ phone, page }) => {
  const { figure, drawn, recordFirstTrace } = mapScreen(phone);
  await recordFirstTrace();
  await phone.set({ paceMs: 6 });
  await phone.walk(1200);
  await expect(figure('distance')).toContainText(/^1\.[12]/);
  await expect.poll(() => drawn('track-history')).toHaveLength(1);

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

test('a marker takes one tap, and can then be named, edited and deleted', async ({
  phone,
  page,
}) => {
  const { tap, toast, drawn, recordFirstTrace } = mapScreen(phone);
  const stored = () =>
    phone.run(({ markers, recorder }) => markers.list(recorder.state.getState().trace.id));
  await recordFirstTrace();
  await phone.walk(30);
  const { place } = await phone.read();
  await tap('Marker');
  await expect(toast).toHaveText('Marker saved');
  await tap('Gate');
  await expect.poll(stored).toMatchObject([{ preset: 'gate', note: '' }]);
  expect(distanceM((await stored())[0], place)).toBeLessThan(1);
  expect((await phone.read()).events).toMatchObject([{ type: 'haptic' }]);

  await phone.walk(60);
  await tap('Marker');
  await expect.poll(() => drawn('markers')).toHaveLength(2);
  expect(await phone.accessibilityFaults()).toEqual([]);
  await tap('Note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Locked <at night>');
  await page.getByRole('radio', { name: 'Steps' }).click();
  expect(await phone.accessibilityFaults()).toEqual([]);
  await tap('Close');
  await expect
    .poll(stored)
    .toMatchObject([{ preset: 'gate' }, { preset: 'steps', note: 'Locked <at night>' }]);

  await phone.map.press(place);
  await expect(page.getByRole('radio', { name: 'Gate' })).toBeChecked();
  await tap('Delete');
  await tap('Delete marker');
  await expect.poll(() => drawn('markers')).toHaveLength(1);

  const here = (await phone.read()).place;
  await phone.run(
    ({ preferences }, { lat, lon }) =>
      preferences.saveZone({ name: 'Home', lat, lon, radiusM: 50 }),
    here,
  );
  await phone.stand(2);
  await tap('Marker');
  await expect(toast).toContainText('inside an exclusion zone');
  expect(await stored()).toMatchObject([{ preset: 'steps' }]);
  expect(await phone.accessibilityFaults()).toEqual([]);
});
