import { lightFormat } from 'date-fns/lightFormat';
import { AppError } from '../../rules/app-error.js';
import { createBackupExtension } from '../../rules/gpx/backup-format.js';
import { gpxFileName } from '../../rules/gpx/file-name.js';
import { POINTS_PER_ATTACHMENT } from '../../rules/survey/attachments.js';
import { wholeRange } from '../../rules/track/ranges.js';
import { pageThrough } from '../traces/page-through.js';
import { ZIP_MIME_TYPE, createZipWriter } from './zip-writer.js';

/** A full disk or a cancellation would fail every trace that follows, too. */
const isFaultOfTrace = (error) =>
  !(error instanceof AppError) || ['storage.traceDamaged', 'storage.failed'].includes(error.code);

/** Shares every finished trace, uncut, as one zip of GPX files. The importer restores it. */
export const createBackup = ({
  traces,
  markers,
  backupAttachments,
  phoneFiles,
  traceToGpx,
  startPacing,
  reportError,
}) => {
  const readContents = async (trace) => ({
    ranges: [wholeRange(trace)],
    name: trace.name,
    description: trace.description,
    markers: await markers.list(trace.id),
    extension: createBackupExtension(trace, trace.ownerId),
  });

  /** Resolves to `{ traceCount, unreadableTraces }` once the share sheet has closed. */
  const exportAll = async ({ onProgress, signal } = {}) => {
    const pace = startPacing({ onProgress, signal });
    let totalPoints = 0;
    for await (const trace of pageThrough(traces.list)) {
      totalPoints += trace.storedPointCount;
      await pace(0);
    }
    if (totalPoints === 0) throw new AppError('files.backup.nothing');
    totalPoints += POINTS_PER_ATTACHMENT * (await markers.countAttachments());

    const unreadableTraces = [];
    let traceCount = 0;
    let writtenPoints = 0;

    /** Resolves to the markers that it wrote. */
    const writeGpx = async (zip, trace) => {
      try {
        const contents = await readContents(trace);
        const earlierPoints = writtenPoints;
        // Traces may share a name; the number keeps their files apart.
        await zip.addEntry(gpxFileName(`${traceCount + 1} ${trace.name}`), (write) =>
          traceToGpx(trace, contents, (text, pointCount) => {
            writtenPoints = earlierPoints + pointCount;
            return write(text);
          }),
        );
        traceCount += 1;
        return contents.markers;
      } catch (error) {
        if (error.code === 'storage.traceChanged') {
          const current = await traces.get(trace.id);
          return current ? writeGpx(zip, current) : [];
        }
        if (!isFaultOfTrace(error)) throw error;
        reportError(error);
        unreadableTraces.push(trace);
        return [];
      }
    };

    const writeTrace = async (zip, trace) =>
      backupAttachments.addTo(zip, await writeGpx(zip, trace), () => {
        writtenPoints += POINTS_PER_ATTACHMENT;
      });

    const name = `treadline-backup-${lightFormat(Date.now(), 'yyyy-MM-dd')}.zip`;
    const file = await phoneFiles.write(name, async (append) => {
      const zip = createZipWriter(append, () => pace(Math.min(1, writtenPoints / totalPoints)));
      for await (const trace of pageThrough(traces.list)) await writeTrace(zip, trace);
      if (traceCount === 0) throw new AppError('files.backup.noneReadable');
      await zip.end();
    });
    onProgress?.(1);
    await phoneFiles.share(file, ZIP_MIME_TYPE);
    return { traceCount, unreadableTraces };
  };

  return { exportAll };
};
