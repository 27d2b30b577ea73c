import { button, field, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { openList, receiveShared, tapInMenu, traceRows } from './support/traces.js';

const CANAL = {
  seed: 1,
  name: 'Canal',
  description: 'Towpath',
  uploadState: 'uploaded',
  remoteId: 7,
};
const AVILA = { seed: 2, name: 'Ávila walls', tags: ['city wall'] };
const QUARRY = {
  seed: 3,
  name: 'Quarry',
  description: 'Tracks',
  uploadState: 'failed',
  lastError: 'No connection',
};

test('the list starts empty, shows the newest first, and can be searched and filtered', async ({
  phone,
  page,
}) => {
  await openList(phone);
  await expect(shown(page, 'No traces yet; tap Record on the map')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Import/ })).toBeVisible();
  await expectAccessible(phone);
  await tap(page, 'Open the map');
  await expect(button(page, 'Record')).toBeVisible();

  for (const seed of [AVILA, CANAL, QUARRY]) await phone.seedTrace(seed);
  await tap(page, 'Traces');
  await expect(traceRows(page)).toHaveText([
    /Quarry.*Failed.*No connection/,
    /Ávila walls.*May 3, 2026.*1\.5\d km · \d\d min.*Not uploaded/,
    /Canal.*Uploaded/,
  ]);
  await expect(traceRows(page).first().locator('path')).toHaveAttribute('d', /^M[\d. L-]{30,}$/);
  await expectAccessible(phone);

  const search = page.getByRole('searchbox');
  for (const [word, name] of [
    ['avila', /Ávila/],
    ['TOWPATH', /Canal/],
    ['city', /Ávila/],
  ]) {
    await search.fill(word);
    await expect(traceRows(page)).toHaveText([name]);
  }
  await search.fill('%');
  await expect(shown(page, 'No traces match')).toBeVisible();
  await expect(search).toBeFocused();

  await tap(page, 'Clear search');
  await page.getByRole('checkbox', { name: 'Not uploaded' }).click();
  await expect(traceRows(page)).toHaveText([/Quarry/, /Ávila/]);

  await test.step('going back ends a selection before it leaves the list', async () => {
    await tap(page, 'Select');
    await expect(traceRows(page).first()).not.toBeChecked();
    await tap(page, 'Back');
    await expect(traceRows(page).first()).toBeVisible();
    await tap(page, 'Back');
    await expect(button(page, 'Record')).toBeVisible();
  });
});

test('a long list loads as it is scrolled', async ({ phone, page }) => {
  const walks = Array.from({ length: 45 }, (_, seed) => ({
    seed,
    name: `Walk ${seed}`,
    lengthM: 60,
  }));
  await openList(phone, ...walks);
  await expect(traceRows(page).first()).toContainText('Walk 44');
  await expect(shown(page, 'Walk 0')).toBeHidden();

  await traceRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(shown(page, 'Walk 0')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test('several traces upload at once, and one failure does not stop the rest', async ({
  phone,
  page,
  servers,
}) => {
  await openList(phone, CANAL, AVILA, QUARRY, { seed: 4, name: 'Orchard', visibility: 'private' });
  await tap(page, 'Select');
  await expect(traceRows(page)).toHaveText([/Orchard/, /Quarry/, /Ávila/, /Canal/]);
  await expect(button(page, 'Upload')).toBeDisabled();
  await tap(page, 'Select all');
  await expect(button(page, 'Hide the ends')).toBeInViewport();
  await expectAccessible(phone);

  await tap(page, 'Upload 3 traces');
  await expect(page.getByRole('dialog')).toContainText('2 selected traces have no description');
  await expectAccessible(phone);
  await field(page, 'Description').fill('Weekend survey');
  await tap(page, 'Save and upload');

  await expect(shown(page, '1 trace was not uploaded')).toBeVisible();
  await expect(shown(page, /^Orchard: OpenStreetMap has retired this visibility/)).toBeVisible();
  await expect(traceRows(page)).toHaveText([/Not uploaded/, /Uploaded/, /Uploaded/, /Uploaded/]);
  expect(servers.osm.uploads.map(({ description }) => description)).toEqual([
    'Tracks',
    'Weekend survey',
  ]);
  await expectAccessible(phone);

  await traceRows(page).first().click();
  await tapInMenu(page, 'Delete');
  await tap(page.getByRole('dialog'), 'Delete');
  await expect(traceRows(page)).toHaveCount(3);
  await expect(shown(page, '1 trace was not uploaded')).toBeHidden();
});

test('a month is found, selected, tagged, shared, kept and deleted', async ({ phone, page }) => {
  const recorded = { seed: 35, name: 'Trace 2026-06-05' };
  const described = { seed: 34, name: 'Trace 2026-06-04', description: 'Mill lane stiles' };
  await openList(phone, CANAL, AVILA, recorded, described);
  const headings = page.getByRole('heading', { level: 2 });
  await expect(headings).toHaveText([
    /^June 2026\s*2 traces · 3\.\d\d km$/,
    /^May 2026\s*2 traces/,
  ]);
  await expect(traceRows(page)).toHaveText([/^Friday 10:00 AM/, /^Mill lane/, /^Ávila/, /^Canal/]);
  await phone.screenshot('list');

  await page.getByRole('searchbox').fill('may');
  await expect(traceRows(page)).toHaveCount(2);
  await tap(page, 'Select');
  await tap(page, 'Select all');
  await expect(shown(page, '2 selected')).toBeVisible();
  await phone.screenshot('list-selection');
  expect((await receiveShared(page, 'Share')).name).toBe('treadline-traces.zip');

  await tap(page, 'Tags');
  await expect(page.getByRole('dialog')).toContainText('1 selected trace was already sent');
  await field(page, 'Tags').fill('foot');
  await phone.screenshot('list-tags');
  await expectAccessible(phone);
  await tap(page, 'Save');
  await tap(page, 'Visibility');
  await page.getByRole('radio', { name: /Identifiable/ }).click();
  await tap(page, 'Keep on phone');
  await expect(traceRows(page).first()).toContainText('Kept on phone');
  await expect(button(page, 'Upload')).toBeDisabled();
  expect(await phone.run(({ traces }) => traces.list({ search: 'foot' }))).toMatchObject([
    { name: AVILA.name, tags: ['foot'], visibility: 'identifiable' },
  ]);

  await tap(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('1 that was sent stays online.');
  await phone.screenshot('list-delete');
  await expectAccessible(phone);
  await tap(page.getByRole('dialog'), 'Delete');
  await tap(page, 'Clear search');
  await expect(headings).toHaveText([/^June 2026/]);
});
