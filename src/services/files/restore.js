import { createRestoring } from '../../rules/gpx/restoring.js';

/**
 * Gives a function that stores one opened file of a backup as one trace, whole or not at all. It
 * resolves to that file's part of an ImportResult.
 */
export const createRestore = ({ ownerId, language, preferences, traces, backupAttachments }) => {
  const findCopy = async ({ id, contentHash }) =>
    (await traces.get(id)) || (contentHash && traces.findByContentHash(contentHash));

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

  return async ({ source, found, pages }, pace) => {
    const copy = await findCopy(found.backup.trace);
    if (copy) {
      await learnOfUpload(copy, found.backup.trace, source, pace);
      return { duplicateCount: 1 };
    }
    const { zones } = await preferences.load();
    const restoring = createRestoring(found, { zones, ownerId });
    const draft = traces.beginImport();
    try {
      for await (const page of pages) {
        const kept = restoring.admit(page);
        if (kept.length > 0) await draft.append(kept);
      }
      const fields = withSettledUpload(restoring.finish());
      const files = { source, markers: fields.markers, pause: () => pace(1) };
      return await backupAttachments.restore(files, async (markers, missingFileCount) => {
        const trace = await draft.commit({ ...fields, markers });
        const inZoneCount = found.pointCount - trace.storedPointCount;
        return { traces: [trace], inZoneCount, missingFileCount };
      });
    } catch (error) {
      await draft.abort();
      throw error;
    }
  };
};
