import { attachedKinds, isFileOfKind } from '../../rules/survey/attachments.js';

const pathOf = (name) => `attachments/${name}`;

/** One damaged photo must not cost its whole trace. */
const readIfIntact = async (source, kind, name) => {
  const bytes = await source.readFile(pathOf(name)).catch((error) => {
    if (error.code !== 'files.import.damagedArchive') throw error;
  });
  return bytes && isFileOfKind(kind, bytes) ? bytes : null;
};

/** Carries markers' photos and voice notes into and out of a backup, one file at a time. */
export const createBackupAttachments = ({ attachments }) => ({
  addTo: async (zip, markers, onFile) => {
    for (const marker of markers) {
      for (const kind of attachedKinds(marker)) {
        const bytes = await attachments.read(kind, marker[kind]);
        onFile();
        if (bytes) await zip.addFile(pathOf(marker[kind]), bytes);
      }
    }
  },

  /**
   * Stores the files of a backup's markers, and has `commit(markers, missingFileCount)` store the
   * markers. The files get new names, since two accounts may restore one backup on a phone.
   */
  restore: ({ source, markers, pause }, commit) =>
    attachments.withNewFiles(async (storeFile) => {
      const restored = markers.map((marker) => ({ ...marker }));
      let missingFileCount = 0;
      for (const marker of restored) {
        for (const kind of attachedKinds(marker)) {
          const bytes = await readIfIntact(source, kind, marker[kind]);
          marker[kind] = bytes && (await storeFile(kind, bytes));
          if (!bytes) missingFileCount += 1;
          await pause();
        }
      }
      return commit(restored, missingFileCount);
    }),
});
