import { lightFormat } from 'date-fns/lightFormat';
import { AppError } from '../../rules/app-error.js';
import { createBackupExtension } from '../../rules/gpx/backup-format.js';
import { gpxFileName } from '../../rules/gpx/file-name.js';
import { POINTS_PER_ATTACHMENT } from '../../rules/survey/attachments.js';
import { wholeRange } from '../../rules/track/ranges.js';
import { pageThrough } from '../traces/page-through.js';
import { ZIP_MIME_TYPE, createZipWriter } from './zip-writer.js';

/** Shares every finished trace, uncut, as one zip of GPX files. The importer restores it. */
export const createBackup = ({
  traces,
  markers,
  backupAttachments,
  phoneFiles,
  traceToGpx,
  startPacing,
}) => {
  const readContents = async (trace) => ({
    ranges: [wholeRange(trace)],
    name: trace.name,
    description: trace.description,
    markers: await markers.list(trace.id),
    extension: createBackupExtension(trace, trace.ownerId),
  });

  /** Resolves to `{ traceCount }` once the share sheet has closed. */
  const exportAll = async ({ onProgress, signal } = {}) => {
    const pace = startPacing({ onProgress, signal });
    let totalPoints = 0;
    for await (const trace of pageThrough(traces.list)) {
      totalPoints += trace.storedPointCount;
      await pace(0);
    }
    if (totalPoints === 0) throw new AppError('files.backup.nothing');
    totalPoints += POINTS_PER_ATTACHMENT * (await markers.countAttachments());

    let traceCount = 0;
    let writtenPoints = 0;
    const writeEntry = async (zip, trace) => {
      const contents = await readContents(trace);
      const earlierPoints = writtenPoints;
      traceCount += 1;
      // Traces may share a name; the number keeps their files apart.
      await zip.addEntry(gpxFileName(`${traceCount} ${trace.name}`), (write) =>
        traceToGpx(trace, contents, (text, pointCount) => {
          writtenPoints = earlierPoints + pointCount;
          return write(text);
        }),
      );
      await backupAttachments.addTo(zip, contents.markers, () => {
        writtenPoints += POINTS_PER_ATTACHMENT;
      });
    };

    const name = `treadline-backup-${lightFormat(Date.now(), 'yyyy-MM-dd')}.zip`;
    const file = await phoneFiles.write(name, async (append) => {
      const zip = createZipWriter(append, () => pace(Math.min(1, writtenPoints / totalPoints)));
      for await (const trace of pageThrough(traces.list)) await writeEntry(zip, trace);
      await zip.end();
    });
    onProgress?.(1);
    await phoneFiles.share(file, ZIP_MIME_TYPE);
    return { traceCount };
  };

  return { exportAll };
};
