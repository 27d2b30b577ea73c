import { expect, test } from './support/fixtures.js';
import { mapScreen } from './support/map-screen.js';

const PROVIDER_STYLE = { version: 8, name: 'provider', sources: {}, layers: [] };

// The real catalogue, with no keys. The test answers for every provider, so nothing leaves.
test.use({ phoneOptions: { controls: { hasRealMaps: true } } });

test('a style that fails, is late or lacks its key gives way to a plain map', async ({
  phone,
  page,
}) => {
  const { tap, drawn, recordFirstTrace } = mapScreen(phone);
  let answer = (route) => route.abort();
  await page.context().route(
    ({ hostname }) => hostname !== '127.0.0.1',
    (route) => answer(route),
  );

  const expectPlainMap = async (reason) => {
    await expect(page.getByText(reason)).toBeVisible();
    await expect.poll(phone.map.styleId).toBe('plain');
    await expect.poll(() => drawn('track-tail')).toHaveLength(1);
    expect(await drawn('position')).toHaveLength(1);
  };

  await phone.signIn();
  await recordFirstTrace();
  await phone.walk(50);
  await expect.poll(() => drawn('track-tail')).toHaveLength(1);
  await page.getByRole('link', { name: '© OpenStreetMap contributors' }).click();
  expect((await phone.read()).events).toEqual([
    { type: 'openUrl', value: 'https://www.openstreetmap.org/copyright' },
  ]);

  await tap('Map style');
  await expect(page.getByRole('radio')).toHaveCount(7);
  await expect(page.getByRole('radio', { name: /OSM Raster/ })).toBeChecked();
  await expect(page.getByRole('radio', { name: /Transport.*no key/ })).toBeDisabled();
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.screenshot('map-style-sheet');
  await page.getByRole('radio', { name: /Carto Vector/ }).click();
  await expectPlainMap('Carto Vector did not load');
  await phone.screenshot('map-plain');

  answer = () => {};
  await tap('Load it again');
  await expect(page.getByText('did not load')).toBeHidden();
  await expectPlainMap('Carto Vector did not load');

  answer = (route) => route.fulfill({ json: PROVIDER_STYLE });
  await tap('Load it again');
  await expect.poll(phone.map.styleId).toBe('provider');
  await page.getByRole('link', { name: '© OpenStreetMap contributors · © CARTO' }).click();
  await page.getByRole('link', { name: '© CARTO', exact: true }).click();
  expect((await phone.read()).events.at(-1).value).toBe('https://carto.com/attributions');
  await tap('Close');

  // Another device, whose build has the key, may choose this style.
  await phone.run(({ preferences }) => preferences.changeSettings({ mapStyle: 'topoRaster' }));
  await expectPlainMap('This build has no key for Topo Raster');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.screenshot('map-missing-key');
});
