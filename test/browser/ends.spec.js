import { distanceM } from '../../src/rules/geo.js';
import { shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { townPoints } from './support/town-trace.js';
import { onlyUpload, openDetail, storedTrace, tapInMenu, timesOf } from './support/traces.js';

const EXPOSED_ENDS = 'This trace’s start and end will be published.';
const points = townPoints({ seed: 9, lengthM: 3200 });

test('hidden ends and a left-out stretch stay out of the upload', async ({
  phone,
  page,
  servers,
}) => {
  const trace = await openDetail(phone, { points, description: 'Errand' });
  await expect(shown(page, EXPOSED_ENDS)).toBeInViewport();

  await tap(page, 'Hide the ends');
  await expect(page.getByRole('dialog')).toContainText(
    /[2-4]\d\d m off the start\s+[2-4]\d\d m off the end/,
  );
  expect((await storedTrace(phone, trace)).trim).toBeNull();
  await expectAccessible(phone);
  await phone.screenshot('hide-ends');
  await tap(page, 'Trim this trace');
  await tap(page, 'Undo');
  await expect(shown(page, EXPOSED_ENDS)).toBeVisible();
  await tap(page, 'Hide the ends');
  await tap(page, 'Trim this trace');
  await expect(shown(page, 'The ends are hidden.')).toBeVisible();

  await tapInMenu(page, 'Trim');
  await tap(page, 'Leave out a stretch');
  await tap(page, 'Leave out until: a little later');
  await expect.poll(async () => (await phone.map.drawn('track')).flat().length).toBe(2);
  await expectAccessible(phone);
  await phone.screenshot('leave-out');
  await tap(page, 'Save');

  await tap(page, 'Upload');
  const upload = await onlyUpload(page, servers.osm);
  const { fromSeq, toSeq, leftOut } = (await storedTrace(phone, trace)).trim;
  const kept = [
    ...points.slice(fromSeq, leftOut[0].fromSeq),
    ...points.slice(leftOut[0].toSeq + 1, toSeq + 1),
  ];
  expect(timesOf(upload.points)).toEqual(timesOf(kept));
});

test('Upload asks about each place where three traces start or end', async ({
  phone,
  page,
  servers,
}) => {
  const others = ['Monday', 'Tuesday'].map((name) => ({ name, points }));
  await openDetail(phone, { points, description: 'Commute' }, ...others);
  const question = page.getByRole('dialog');

  await tap(page, 'Upload');
  await expect(question).toContainText('starts where 2 of your other traces');
  await expectAccessible(phone);
  await phone.screenshot('frequent-place');
  await tap(question, 'Publish it');
  await tap(question.filter({ hasText: 'ends where' }), 'Cancel');
  expect(servers.osm.uploads).toEqual([]);

  await tap(page, 'Upload');
  await tap(question.filter({ hasText: 'ends where' }), 'Hide it and upload');
  const upload = await onlyUpload(page, servers.osm);
  const nearestM = (end) => Math.min(...upload.points.map((point) => distanceM(point, end)));
  expect(nearestM(points[0])).toBeLessThan(1);
  expect(nearestM(points.at(-1))).toBeGreaterThan(200);
});

test('the first recording offers to hide the place where it starts', async ({ phone, page }) => {
  await phone.signIn();
  await tap(page, 'Record');
  await tap(page, 'Continue');
  await page.getByRole('dialog', { name: 'Recording uses battery' }).waitFor();
  await phone.stand(3);
  await phone.screenshot('battery-note');
  await tap(page, 'Hide this place');
  await expect(page.getByTestId('toast')).toContainText('Exclusion zone added');
  await phone.stand(10);
  await expect(page.getByTestId('recording-status')).toHaveText('Paused: exclusion zone');
});
