import { field, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { lockStorage } from './support/locked-storage.js';
import { mapScreen } from './support/map-screen.js';

test.use({ phoneOptions: { viewport: { width: 320, height: 568 } } });
test.beforeEach(({ phone }) => phone.signIn());

test('a screen that crashes offers a way back, and recording goes on', async ({ phone, page }) => {
  const { status, figure, recordFirstTrace } = mapScreen(phone);
  await recordFirstTrace();
  await phone.walk(50);

  phone.allowConsole(/Cannot read properties of null|^Unexpected TypeError/);
  const crashReport = page.waitForEvent('console', (line) =>
    /^Unexpected TypeError/.test(line.text()),
  );
  await phone.run(({ preferences }) => preferences.state.setState({ zones: null }));
  await expect(page.getByText('Recording is still going')).toBeVisible();
  await crashReport;
  await expectAccessible(phone);
  await phone.screenshot('crash');
  await phone.walk(50);

  await phone.run(({ preferences }) => preferences.state.setState({ zones: [] }));
  await tap(page, 'Back to the map');
  await expect(status).toHaveText('Recording');
  await expect(figure('distance')).toContainText('0.10 km');
});

test('a failed start says that the data is kept, and Retry finds it', async ({ phone, page }) => {
  await phone.seedTrace({ name: 'Kept walk', lengthM: 100 });
  await page.addInitScript(lockStorage);
  await phone.kill();
  await expect(page.getByText('Nothing has been deleted.')).toBeVisible();
  await expectAccessible(phone);
  await phone.screenshot('failed-start');

  await page.evaluate(() => window.mendStorage());
  await tap(page, 'Retry');
  await tap(page, 'Traces');
  await expect(page.getByText('Kept walk')).toBeVisible();
});

test('a field and its error stay in view when a keyboard takes the room', async ({
  phone,
  page,
}) => {
  await tap(page, 'Settings');
  const input = field(page, 'Accuracy filter');
  await input.focus();
  await page.setViewportSize({ width: 320, height: 300 });
  await expect(input).toBeInViewport({ ratio: 1 });
  await page.keyboard.type('1,500');
  await expect(page.getByText('could be thousands or a decimal')).toBeInViewport({ ratio: 1 });
  await expect(input).toBeInViewport({ ratio: 1 });
  await phone.screenshot('field-above-keyboard');
});
