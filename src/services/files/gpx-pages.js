import { MAX_TRACE_POINTS } from '@treadline/contract/track.js';
import { AppError } from '../../rules/app-error.js';
import { createPointCounter } from '../../rules/gpx/point-counter.js';
import { createGpxReader } from '../../rules/gpx/reader.js';
import { damaged } from './byte-streams.js';
import { readText } from './gpx-text.js';

const POINTS_PER_PAGE = 1024;

/** Refuses a file that is over the limit without parsing and storing a million points first. */
const assertWithinLimit = async (source, pause) => {
  const count = createPointCounter();
  for await (const { text } of readText(source)) {
    if (count(text) > MAX_TRACE_POINTS) {
      throw new AppError('files.import.tooManyPoints', { limit: MAX_TRACE_POINTS });
    }
    await pause();
  }
};

async function* readPages(source, reader, pace) {
  const { found } = reader;
  let pending = [];
  let isCounted = false;
  let isPackingCutOff = false;
  for await (const { text, fraction, isCutOff } of readText(source)) {
    isPackingCutOff = isCutOff;
    pending = pending.concat(reader.write(text));
    await pace(fraction);
    // Points vary in length, so a file that is heading anywhere near the limit gets counted.
    if (!isCounted && !found.backup && found.pointCount > 0.8 * MAX_TRACE_POINTS * fraction) {
      await assertWithinLimit(source, () => pace(fraction));
      isCounted = true;
    }
    while (pending.length >= POINTS_PER_PAGE) {
      yield pending.splice(0, POINTS_PER_PAGE);
      await pace(fraction);
    }
  }
  pending = pending.concat(reader.end());
  // Whole text from a gzip that never reached its checksum may have been altered.
  if (isPackingCutOff && !found.isCutOff) throw damaged();
  if (found.hasLostLetters) {
    // They may have been lost before the file was saved. A strict reading tells.
    const pieces = readText(source, { fatal: true });
    while (!(await pieces.next()).done) await pace(1);
  }
  yield pending;
}

/**
 * Starts to read a GPX file. `found` then tells whether it is from a backup, and is whole once
 * `pages` has yielded all of its points.
 */
export const openGpx = async (source, pace) => {
  const reader = createGpxReader();
  const laterPages = readPages(source, reader, pace);
  const { value: firstPage } = await laterPages.next();
  async function* allPages() {
    yield firstPage;
    yield* laterPages;
  }
  return { source, found: reader.found, pages: allPages() };
};
