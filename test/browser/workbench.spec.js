import { expect, expectAccessible, test } from './support/fixtures.js';
import { answerLoginPopup } from './support/phone.js';

const lisbonPoint = (second) => `
  <trkpt lat="38.710${second}" lon="-9.14">
    <ele>77</ele><time>2020-01-01T00:00:0${second}Z</time>
  </trkpt>`;
const LISBON_GPX = `<gpx><trk><trkseg>${[0, 1, 2, 3, 4].map(lisbonPoint).join('')}</trkseg></trk></gpx>`;

const openWorkbench = async (page, { appUrl }) => {
  await page.goto(appUrl);
  const app = page.frameLocator('iframe');
  await answerLoginPopup(app.getByRole('button', { name: 'Sign in with' }), 'Continue as alice');
  const record = app.getByRole('button', { name: 'Record', exact: true });
  await expect(record).toBeVisible();
  return { app, record, panel: page.getByRole('complementary', { name: 'Simulator' }) };
};

const choose = (panel, group, name) =>
  panel.getByRole('group', { name: group }).getByRole('radio', { name, exact: true }).check();

const play = (panel, name, text) =>
  panel
    .getByLabel('Play a GPX file')
    .setInputFiles({ name, mimeType: 'application/gpx+xml', buffer: Buffer.from(text) });

test.describe('in a wide window', () => {
  test.use({ phoneOptions: { viewport: { width: 1100, height: 900 }, controls: { speedUp: 5 } } });

  test('Record sets the walker off, and the panel steers the phone', async ({
    phone,
    page,
    servers,
  }) => {
    const { app, record, panel } = await openWorkbench(page, servers);
    expect(await page.locator('iframe').boundingBox()).toMatchObject({ width: 390, height: 844 });
    await expectAccessible(phone);
    await expect(panel.getByRole('link', { name: 'Stand-in OSM' })).toHaveAttribute(
      'href',
      servers.osmUrl,
    );

    await record.click();
    await app.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('button', { name: 'Allow all the time' }).click();
    await app.getByRole('button', { name: 'Got it' }).click();
    await expect(app.getByTestId('figure-points')).toHaveAccessibleName(/: ([3-9]|\d\d+)$/);

    await choose(panel, 'Pace', 'Cycle');
    await expect(app.getByTestId('figure-speed')).toHaveAccessibleName('Speed: 19.8 km/h');
    await choose(panel, 'Pace', 'Stand');
    await choose(panel, 'GPS accuracy', '40 m');
    await expect(app.getByText('40 m now')).toBeVisible();
    await panel.getByRole('switch', { name: 'Precise location' }).uncheck();
    await expect(app.getByText('Allow precise location')).toBeVisible();
    await panel.getByRole('switch', { name: 'Location services' }).uncheck();
    await expect(app.getByText('Switch it on')).toBeVisible();

    await panel.getByRole('switch', { name: 'App in background' }).check();
    await expect(page.getByRole('region', { name: 'Notification' })).toContainText('your location');
    await page.getByRole('button', { name: 'Return to Treadline' }).click();

    await panel.getByRole('switch', { name: 'Offline' }).check();
    await panel.getByRole('button', { name: 'Kill and reopen app' }).click();
    await app.getByRole('button', { name: '1 more notice' }).click();
    await expect(app.getByText('Recording was interrupted')).toBeVisible();
    await app.getByRole('button', { name: 'Close', exact: true }).click();
    await app.getByRole('button', { name: 'Menu' }).click();
    await app.getByRole('button', { name: 'Settings', exact: true }).click();
    await expect(app.getByText('No connection')).toBeVisible();
  });

  test('the panel plays a GPX file, and says why it cannot play another', async ({
    page,
    servers,
  }) => {
    const { app, record, panel } = await openWorkbench(page, servers);
    await play(panel, 'empty.gpx', '<gpx/>');
    await expect(panel.getByRole('alert')).toHaveText(
      'empty.gpx is not a whole GPX file with timed track points.',
    );

    await choose(panel, 'Location permission', 'Always');
    await play(panel, 'lisbon.gpx', LISBON_GPX);
    await record.click();
    await app.getByRole('button', { name: 'Got it' }).click();
    await expect(app.getByTestId('figure-points')).toHaveAccessibleName('Points: 5');
    await expect(app.getByTestId('figure-elevation')).toHaveAccessibleName('Elevation: 77 m');
  });
});

test('in a narrow window the panel folds away, and never covers the app', async ({
  page,
  servers,
}) => {
  const { record, panel } = await openWorkbench(page, servers);
  const offline = panel.getByRole('switch', { name: 'Offline' });
  const expectApart = async () => {
    const [above, below] = [await panel.boundingBox(), await page.locator('iframe').boundingBox()];
    expect(above.y + above.height).toBeCloseTo(below.y);
    expect(below.width).toBe(390);
    await expect(record).toBeInViewport({ ratio: 1 });
  };

  await expect(offline).toBeHidden();
  await expectApart();
  await panel.getByRole('button', { name: 'Show controls' }).click();
  await expect(offline).toBeVisible();
  await expectApart();
});
