import { TOWN_CENTER } from '../../dev/town/town.js';
import { button, field, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { onlyUpload } from './support/traces.js';

/** Every ride starts and ends at the same place, as a commute does. */
const startRide = async (phone) => {
  await phone.moveTo(TOWN_CENTER);
  await phone.run(({ recorder }) => recorder.record());
  await phone.walk(40);
};

const recordRides = async (phone, count) => {
  for (let ride = 0; ride < count; ride += 1) {
    await startRide(phone);
    await phone.run(({ recorder }) => recorder.stop());
  }
};

test('with default words, Stop to uploaded takes 3 taps, and five rides take 4', async ({
  phone,
  page,
  servers: { osm },
}) => {
  const words = { description: 'Cycle survey', tags: ['bicycle', 'Old Town'] };
  await phone.signIn();
  await tap(page, 'Settings');
  await tap(page, /^Default description and tags None/);
  await field(page, 'Description').fill(' Cycle survey');
  await field(page, 'Tags').fill('St. Ives');
  await expect(button(page, 'Save')).toBeDisabled();
  await expectAccessible(phone);
  await field(page, 'Tags').fill('bicycle, Old Town,');
  await tap(page, 'Save');
  await tap(page, 'Back');

  await startRide(phone);
  for (const name of ['Stop', 'Stop and save', 'Upload']) await tap(page, name);
  expect(await onlyUpload(page, osm)).toMatchObject(words);
  await tap(page, 'Back');

  // The third ride from one place costs one more tap, and no later one does.
  await recordRides(phone, 2);
  for (const name of ['Traces', 'Select', 'Select all', 'Upload 2 traces', 'Publish it'])
    await tap(page, name);
  await expect(shown(page, 'Uploaded')).toHaveCount(3);
  await tap(page, 'Back');

  await recordRides(phone, 5);
  for (const name of ['Traces', 'Select', 'Select all', 'Upload 5 traces']) await tap(page, name);
  await expect(shown(page, 'Uploaded')).toHaveCount(8);
  expect(osm.uploads).toMatchObject(Array(8).fill(words));
});
