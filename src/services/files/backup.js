import { lightFormat } from 'date-fns/lightFormat';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { AppError } from '../../rules/app-error.js';
import { createBackupExtension } from '../../rules/gpx/backup-format.js';
import { gpxFileName } from '../../rules/gpx/file-name.js';
import { wholeRange } from '../../rules/track/ranges.js';
import { pageThrough } from '../traces/page-through.js';

const ZIP_MIME_TYPE = 'application/zip';
const DEFLATE_BYTES = 16 * 1024;
// On GPX this takes half the time of the default level, for a file 4% larger. Left to choose
// `mem`, fflate would set up a table of 2 MB for every trace.
const DEFLATE_OPTIONS = { level: 1, mem: 4 };

/** Writes a zip through `append`, one entry after another, holding only the piece in hand. */
const createZipWriter = (append, pause) => {
  const output = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    if (bytes.length > 0) output.push(bytes);
  });
  const flush = async () => {
    for (const bytes of output.splice(0)) await append(bytes);
    await pause();
  };

  const addEntry = async (name, fill) => {
    const entry = new ZipDeflate(name, DEFLATE_OPTIONS);
    zip.add(entry);
    await fill(async (text) => {
      const bytes = strToU8(text);
      for (let at = 0; at < bytes.length; at += DEFLATE_BYTES) {
        entry.push(bytes.subarray(at, at + DEFLATE_BYTES));
        await flush();
      }
    });
    entry.push(new Uint8Array(0), true);
  };

  const end = async () => {
    zip.end();
    await flush();
  };

  return { addEntry, end };
};

/** Shares every finished trace, uncut, as one zip of GPX files. The importer restores it. */
export const createBackup = ({ traces, markers, phoneFiles, traceToGpx, startPacing }) => {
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
