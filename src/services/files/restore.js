import { createRestoring } from '../../rules/gpx/restoring.js';

const RESULT_OF_OUTCOME = {
  same: { duplicateCount: 1 },
  kept: { duplicateCount: 1, keptCount: 1 },
  updated: { updatedCount: 1 },
};

/**
 * Gives a function that stores one opened file of a backup as one trace, whole or not at all. It
 * resolves to that file's part of an ImportResult.
 */
export const createRestore = ({ ownerId, preferences, traces, restoreOver, backupAttachments }) => {
  const findCopy = async ({ id, contentHash }) =>
    (await traces.get(id)) || (contentHash && traces.findByContentHash(contentHash));

  return async ({ source, found, pages }, pace) => {
    const copy = await findCopy(found.backup.trace);
    if (copy) return RESULT_OF_OUTCOME[await restoreOver(copy, found.backup, pages)];
    const { zones } = await preferences.load();
    const restoring = createRestoring(found, { zones, ownerId });
    const draft = traces.beginImport();
    try {
      for await (const page of pages) {
        const kept = restoring.admit(page);
        if (kept.length > 0) await draft.append(kept);
      }
      const fields = restoring.finish();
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
