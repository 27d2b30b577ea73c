import { button, tap } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { openList, storedTrace, tapInMenu, traceRows } from './support/traces.js';
import { doubleTap } from './support/unhurried-taps.js';

test('a double tap neither uploads a trace nor dismisses a question', async ({ phone, page }) => {
  const seeds = Array.from({ length: 9 }, (_, seed) => ({
    seed,
    lengthM: 200,
    description: 'Lane',
  }));
  const traces = await openList(phone, ...seeds);
  const upload = button(page, 'Upload');
  const isUploadUncovered = () => upload.waitFor();

  await traceRows(page).last().scrollIntoViewIfNeeded();
  await doubleTap(traceRows(page).last().getByText('Not uploaded'), isUploadUncovered);

  await tapInMenu(page, 'Trim');
  await tap(page, 'End: a little earlier');
  await doubleTap(button(page, 'Save'), isUploadUncovered);

  const question = page.getByRole('dialog');
  await doubleTap(button(page, 'More actions'), () => question.waitFor());
  await doubleTap(button(page, 'Delete'), () => button(page, 'Cancel').waitFor());
  await tap(question, 'Cancel');

  for (const trace of traces) expect((await storedTrace(phone, trace)).uploadState).toBe('local');
});
