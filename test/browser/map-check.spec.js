import { furthestFromLinesM } from '../helpers/map-data.js';
import { button, field, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { mapScreen } from './support/map-screen.js';
import { onlyUpload } from './support/traces.js';

const FOUND = /^2\d\d m of this trace follows no mapped way\.$/;

test('a walk stays on the map, and its unmapped trail is found and uploaded alone', async ({
  phone,
  page,
  servers: { osm },
}) => {
  await phone.signIn();
  await phone.seedTrace({ seed: 4, lengthM: 4000 });
  await mapScreen(phone).recordFirstTrace();
  await phone.walk(950);
  await phone.walk(20);
  await expect.poll(() => phone.map.drawn('own-traces')).toHaveLength(1);
  await expect.poll(() => phone.map.drawn('heading')).toHaveLength(4);
  await expect(shown(page, '50 m')).toBeVisible();
  await phone.screenshot('map-own-traces');
  const [[lon, lat]] = await phone.map.drawn('position');
  await phone.run(({ recorder }) => recorder.stop());
  await expect
    .poll(async () =>
      furthestFromLinesM([{ lat, lon }], (await phone.map.drawn('own-traces')).flat()),
    )
    .toBeLessThan(10);

  await phone.map.press({ lat, lon });
  const hold = osm.fault('map', 'hold');
  expect(osm.count('map')).toBe(0);
  await tap(page, /^Check against the map/);
  await hold.held();
  await phone.screenshot('map-check-running');
  await tap(page, 'Cancel');
  hold.release();
  await tap(page, 'Check against the map');
  await expect(shown(page, FOUND)).toBeVisible();
  await expect.poll(() => phone.map.drawn('unmapped')).toHaveLength(1);
  await expectAccessible(phone);
  await phone.screenshot('map-check');

  const { zoom } = await phone.map.view();
  await tap(page, /m Stretch 1$/);
  await expect.poll(async () => (await phone.map.view()).zoom).toBeGreaterThan(zoom);
  await page.getByRole('link', { name: /OpenStreetMap editor/ }).click();
  expect((await phone.read()).events.at(-1).value).toMatch(
    /\/edit\?editor=id#map=18\/52\.42\d+\/-2\.71/,
  );

  await page.getByRole('switch', { name: /Upload only these stretches/ }).click();
  await expect(button(page, 'Continue to upload')).toBeVisible();
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.run(({ language }) => language.choose('es'));
  await phone.screenshot('map-check-es');
  await phone.run(({ language }) => language.choose('en'));
  await page.setViewportSize({ width: 390, height: 844 });
  await tap(page, 'Continue to upload');
  await phone.screenshot('map-check-detail');
  await field(page, 'Description').fill('Riverside trail');
  await tap(page, 'Upload');
  const { points } = await onlyUpload(page, osm);
  expect(points.length).toBeGreaterThan(45);
  expect(points.length).toBeLessThan(75);

  await tap(page, 'Back');
  await tap(page, 'Map style');
  await page.getByRole('switch', { name: /My traces/ }).click();
  await expect.poll(() => phone.map.drawn('own-traces')).toHaveLength(0);
  await phone.screenshot('map-layers');
});
