import { legsOf } from '../../dev/town/plane.js';
import { distanceM } from '../../src/rules/geo.js';
import { field, tap } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { mapScreen } from './support/map-screen.js';
import { onlyUpload } from './support/traces.js';

test.use({ phoneOptions: { controls: { gpsQuality: 'town', speedStyle: 'android' } } });

test('a walk in town with a rest indoors is uploaded with no knot and no stray', async ({
  phone,
  page,
  servers,
}) => {
  const { status, recordFirstTrace } = mapScreen(phone);
  const pointCount = () => phone.run(({ recorder }) => recorder.state.getState().trace.pointCount);
  await phone.signIn();
  await recordFirstTrace();
  await phone.walk(200);
  await phone.stand(60);
  await expect(status).toContainText('Standing still');
  await phone.screenshot('standing-still');

  const countAtRest = await pointCount();
  await phone.set({ gpsQuality: 'indoors' });
  await phone.stand(1800);
  expect(await pointCount()).toBe(countAtRest);

  await phone.set({ gpsQuality: 'town' });
  await phone.walk(200);
  await expect(status).toHaveText('Recording');
  await tap(page, 'Stop');
  await tap(page, 'Stop and save');
  await field(page, 'Description').fill('High Street');
  await tap(page, 'Upload');

  const { points } = await onlyUpload(page, servers.osm);
  const lengthM = legsOf(points).reduce((sumM, leg) => sumM + distanceM(...leg), 0);
  expect(Math.abs(lengthM - 400)).toBeLessThan(60);
});
