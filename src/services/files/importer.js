import { Mutex } from 'async-mutex';
import { AppError } from '../../rules/app-error.js';
import { addToResult, createResult } from '../../rules/import/result.js';
import { openGpx } from './gpx-pages.js';
import { findGpxSources } from './gpx-sources.js';

/** A full disk or a sign-out would fail every file that follows, too. */
const isFaultOfFile = (error) => /^files\.import\./.test(error?.code);

/** Damaged packing unpacks to nonsense, which is noticed long before the checksum is. */
const FAULTS_OF_NONSENSE = /\.(notGpx|malformed|tooDeep|damagedBackup|\w+Encoding)$/;

/** Brings GPX files, plain or packed, and backups into the owner's traces. */
export const createImporter = ({
  phoneFiles,
  importJourneys,
  restore,
  lateZones,
  startPacing,
  onImported,
}) => {
  // One at a time, or two imports of one file would each find no copy of it.
  const queue = new Mutex();

  const importSource = async (source, pace, report) => {
    if (source.refusal) throw source.refusal;
    let doneFraction = 0;
    const paceReading = (fraction) => pace((doneFraction = Math.max(doneFraction, fraction)));
    try {
      const opened = await openGpx(source, paceReading);
      if (opened.found.backup) report(await restore(opened, paceReading));
      else await importJourneys(opened, { pause: () => pace(doneFraction), report });
    } catch (error) {
      if (source.hasChecksum && FAULTS_OF_NONSENSE.test(error.code)) {
        for await (const { fraction } of source.readBytes()) await paceReading(fraction);
      }
      throw error;
    }
  };

  const findSources = async (files, pause) => {
    const sources = [];
    for (const file of files) {
      const inFile = await findGpxSources(file, pause).catch((refusal) => {
        if (!isFaultOfFile(refusal)) throw refusal;
        return [{ name: file.name, packedBytes: 0, refusal }];
      });
      sources.push(inFile);
    }
    return sources.flat();
  };

  const importAll = async (files, { onProgress, signal } = {}) => {
    const paceAll = startPacing({ onProgress, signal });
    const sources = await findSources(files, () => paceAll(0));
    const totalBytes = sources.reduce((sum, source) => sum + source.packedBytes, 0) || 1;
    const result = createResult();
    let hasOutcome = false;
    let doneBytes = 0;
    const report = (part) => {
      hasOutcome = true;
      addToResult(result, part);
    };

    for (const [index, source] of sources.entries()) {
      const pace = (fraction) => paceAll((doneBytes + fraction * source.packedBytes) / totalBytes);
      try {
        await pace(0);
        await importSource(source, pace, report);
      } catch (error) {
        if (isFaultOfFile(error) && sources.length > 1) {
          report({ failures: [{ name: source.name, error }] });
        } else if (error instanceof AppError && hasOutcome) {
          return { ...result, stoppedBy: error, unreadCount: sources.length - index };
        } else throw isFaultOfFile(error) ? Object.assign(error, { fileName: source.name }) : error;
      }
      doneBytes += source.packedBytes;
    }
    onProgress?.(1);
    return result;
  };

  /**
   * One bad file among several does not stop the rest. It rejects only with nothing done: when the
   * one file is refused, with its `fileName` on the error, or when stopped during the first.
   *
   * @returns {Promise<ImportResult>}
   */
  const importFiles = async (files, pacing) => {
    const result = await queue.runExclusive(() =>
      lateZones.applyAfter(() => importAll(files, pacing)),
    );
    onImported();
    return result;
  };

  /** Resolves to null if there are no files. Progress starts once there are. */
  const importLent =
    (withFiles) =>
    (pacing = {}) =>
      withFiles((files) => {
        pacing.onProgress?.(0);
        return importFiles(files, pacing);
      });

  return {
    importFile: (file, pacing) => importFiles([file], pacing),
    pickAndImport: importLent(phoneFiles.withPicked),
    importOpened: importLent(phoneFiles.withOpened),
    watchOpened: phoneFiles.watchOpened,
  };
};
