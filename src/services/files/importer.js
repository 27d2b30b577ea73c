import { Mutex } from 'async-mutex';
import { findGpxSources } from './gpx-sources.js';

/** A full disk or a sign-out would fail every file that follows, too. */
const isFaultOfFile = (error) => /^files\.import\./.test(error?.code);

/** Brings GPX files, plain or packed, and backups into the owner's traces. */
export const createImporter = ({ phoneFiles, gpxToTrace, startPacing }) => {
  // One at a time, or two imports of one file would each find no copy of it.
  const queue = new Mutex();

  const importAll = async (file, { onProgress, signal } = {}) => {
    const paceAll = startPacing({ onProgress, signal });
    const sources = await findGpxSources(file, paceAll);
    const totalBytes = sources.reduce((sum, source) => sum + source.packedBytes, 0) || 1;
    const result = { traces: [], duplicateCount: 0, untimedCount: 0, inZoneCount: 0, failures: [] };
    let doneBytes = 0;

    for (const source of sources) {
      const pace = (fraction) => paceAll((doneBytes + fraction * source.packedBytes) / totalBytes);
      try {
        const stored = await gpxToTrace(source, pace);
        if (stored) {
          result.traces.push(stored.trace);
          result.untimedCount += stored.untimedCount;
          result.inZoneCount += stored.inZoneCount;
        } else result.duplicateCount += 1;
      } catch (error) {
        if (!isFaultOfFile(error)) throw error;
        result.failures.push({ name: source.name, error });
      }
      await pace(1);
      doneBytes += source.packedBytes;
    }
    if (result.failures.length === sources.length) throw result.failures[0].error;
    onProgress?.(1);
    return result;
  };

  /**
   * Resolves to `{ traces, duplicateCount, untimedCount, inZoneCount, failures }`. A bad file in a
   * zip does not stop the rest, and is among the `failures` as `{ name, error }`. If every file is
   * bad, it rejects with the first one's error.
   */
  const importFile = (file, pacing) => queue.runExclusive(() => importAll(file, pacing));

  /** Resolves to null if the user picks nothing. Progress starts once they have picked. */
  const pickAndImport = ({ onProgress, signal } = {}) =>
    phoneFiles.withPicked((file) => {
      onProgress?.(0);
      return importFile(file, { onProgress, signal });
    });

  return { importFile, pickAndImport };
};
