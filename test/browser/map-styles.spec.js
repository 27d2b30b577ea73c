import { radio, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { mapScreen } from './support/map-screen.js';

const PROVIDER_STYLE = { version: 8, name: 'provider', sources: {}, layers: [] };

// The real catalogue, with no keys. The test answers for every provider, so nothing leaves.
test.use({ phoneOptions: { controls: { hasRealMaps: true } } });

test('a style that fails, is late or lacks its key gives way to a plain map', async ({
  phone,
  page,
}) => {
  const { recordFirstTrace } = mapScreen(phone);
  let answer = (route) => route.abort();
  await page.context().route(
    ({ hostname }) => hostname !== '127.0.0.1',
    (route) => answer(route),
  );

  const expectPlainMap = async (reason) => {
    await expect(page.getByText(reason)).toBeVisible();
    await expect.poll(phone.map.styleId).toBe('plain');
    await expect.poll(() => phone.map.drawn('track-tail')).toHaveLength(1);
    expect(await phone.map.drawn('position')).toHaveLength(1);
  };

  await phone.signIn();
  await recordFirstTrace();
  await phone.walk(50);
  await expect.poll(() => phone.map.drawn('track-tail')).toHaveLength(1);
  await expect(page.getByText('The map’s server is out of reach')).toBeVisible();
  await phone.screenshot('map-no-tiles');
  await page.getByRole('link', { name: '© OpenStreetMap contributors' }).click();
  expect((await phone.read()).events).toEqual([
    { type: 'openUrl', value: 'https://www.openstreetmap.org/copyright' },
  ]);

  await tap(page, 'Map style');
  await expect(page.getByRole('radio')).toHaveCount(7);
  await expect(radio(page, /OSM Raster/)).toBeChecked();
  await expect(radio(page, /Transport.*Not available/)).toBeDisabled();
  await expectAccessible(phone);
  await phone.screenshot('map-style-sheet');
  await radio(page, /Carto Vector/).click();
  await expectPlainMap('Carto Vector did not load');
  await phone.screenshot('map-plain');

  answer = () => {};
  await tap(page, 'Load it again');
  await expect(page.getByText('did not load')).toBeHidden();
  await expectPlainMap('Carto Vector did not load');

  answer = (route) => route.fulfill({ json: PROVIDER_STYLE });
  await tap(page, 'Load it again');
  await expect.poll(phone.map.styleId).toBe('provider');

  answer = (route) => route.fulfill({ status: 403 });
  await phone.run(({ preferences }) => preferences.changeSettings({ mapStyle: 'openTopo' }));
  await expect(page.getByText('not sending it (error 403)')).toBeVisible();
  await page.getByRole('link', { name: '© OpenStreetMap contributors · SRTM' }).click();
  await expect(page.getByRole('dialog', { name: 'Map credits' })).toBeVisible();
  await expectAccessible(phone);
  await page.getByRole('link', { name: /^SRTM/ }).click();
  expect((await phone.read()).events.at(-1).value).toBe('https://opentopomap.org/about');
  await tap(page, 'Close');

  // Another device, whose build has the key, may choose this style.
  await phone.run(({ preferences }) => preferences.changeSettings({ mapStyle: 'topoRaster' }));
  await expectPlainMap('Topo Raster is not available');
  await expectAccessible(phone);
  await phone.screenshot('map-missing-key');

  await phone.set({ isOffline: true });
  await tap(page, 'Stop');
  await tap(page.getByRole('dialog'), 'Stop and save');
  await page.getByRole('textbox', { name: 'Description' }).fill('Lanes');
  await tap(page, 'Upload');
  await expect(page.getByTestId('notices').filter({ visible: true })).toHaveText(/No connection/);
  await expect(page.getByText('Topo Raster is not available').last()).toBeVisible();
  await phone.screenshot('trace-missing-key');
});
