import { MAX_TRACE_POINTS } from '@treadline/contract/track.js';
import { AppError } from '../../rules/app-error.js';
import { createIntake } from '../../rules/gpx/intake.js';
import { createPointCounter } from '../../rules/gpx/point-counter.js';
import { createGpxReader } from '../../rules/gpx/reader.js';
import { readText } from './gpx-sources.js';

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

/** Yields a source's timed points in pages; the last may be empty. */
async function* readPages(source, reader, pace) {
  const { found } = reader;
  const pending = [];
  let isCounted = false;
  for await (const { text, fraction } of readText(source)) {
    pending.push(...reader.write(text));
    await pace(fraction);
    // Points vary in length, so a file that is heading anywhere near the limit gets counted.
    if (!isCounted && !found.backup && found.pointCount > 0.8 * MAX_TRACE_POINTS * fraction) {
      await assertWithinLimit(source, () => pace(fraction));
      isCounted = true;
    }
    if (pending.length >= POINTS_PER_PAGE) {
      yield pending.splice(0, POINTS_PER_PAGE);
      await pace(fraction);
    }
  }
  reader.end();
  yield pending;
}

/**
 * Gives a function that stores one GPX file as one trace, whole or not at all. It resolves to
 * `{ trace, untimedCount, inZoneCount }`, or to null if the phone already has the trace.
 */
export const createGpxToTrace = ({ ownerId, language, preferences, traces }) => {
  const findCopy = async ({ id, contentHash }) =>
    (id && (await traces.get(id))) || (contentHash && traces.findByContentHash(contentHash));

  /** The phone's copy stays as it is, but learns of an upload made elsewhere. */
  const learnOfUpload = async (copy, { remoteId, remoteStatus }, source, pace) => {
    if (copy.remoteId !== null || remoteId === null) return;
    // An archive's checksum is known only at its end.
    for await (const { fraction } of source.readBytes()) await pace(fraction);
    const uploaded = { uploadState: 'uploaded', remoteId, remoteStatus, lastError: null };
    await traces.update(copy.id, uploaded);
  };

  /** An upload that was under way at backup time is not under way here. Retry is safe. */
  const withSettledUpload = (fields) =>
    fields.uploadState === 'uploading'
      ? {
          ...fields,
          uploadState: 'failed',
          lastError: language.i18n.t('upload.errors.interrupted'),
        }
      : fields;

  const store = async (source, draft, pace) => {
    const { zones } = await preferences.load();
    const reader = createGpxReader();
    const { found } = reader;
    let intake = null;
    for await (const page of readPages(source, reader, pace)) {
      const copy = !intake && found.backup && (await findCopy(found.backup.trace));
      if (copy) {
        await learnOfUpload(copy, found.backup.trace, source, pace);
        return null;
      }
      intake ??= createIntake(found, { zones, ownerId, fileName: source.name });
      const kept = intake.admit(page);
      if (kept.length > 0) await draft.append(kept);
    }
    const fields = intake.finish();
    if (await findCopy(fields)) return null;
    const trace = await draft.commit(withSettledUpload(fields));
    const { pointCount, untimedCount } = found;
    return { trace, untimedCount, inZoneCount: pointCount - untimedCount - trace.storedPointCount };
  };

  return async (source, pace) => {
    const draft = traces.beginImport();
    let stored = null;
    try {
      stored = await store(source, draft, pace);
      return stored;
    } finally {
      if (!stored) await draft.abort();
    }
  };
};
