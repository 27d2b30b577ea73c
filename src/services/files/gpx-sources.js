import { AppError } from '../../rules/app-error.js';
import { assertUnpackable, damaged, gunzip, inflate, readBytes, verify } from './byte-streams.js';
import { findEntryOffset, readZipEntries } from './zip-directory.js';

/**
 * @typedef {object} GpxSource One file that should be GPX, on its own or in a zip.
 * @property {string} name
 * @property {number} packedBytes
 * @property {boolean} hasChecksum Whether reading to its end proves that it is intact.
 * @property {AppError} [refusal] Why it is not to be read at all.
 * @property {() => AsyncGenerator} readBytes A stream of its unpacked bytes.
 * @property {(path: string) => Promise<?Uint8Array>} readFile Another file of the same zip, such
 *   as a photo, by its path from this one's folder. Null if there is none.
 */

const GZIP_SIGNATURE = [0x1f, 0x8b];
const ZIP_SIGNATURE = [0x50, 0x4b];
const ZIP_METHODS = { 0: (stream) => stream, 8: inflate };
const GPX_PATH = /\.gpx(\.gz)?$/i;
const GZIP_PATH = /\.gz$/i;
// Folders, and what systems add to them: macOS has a "._name.gpx" of attributes for each file.
const SYSTEM_PATH = /(^|[/\\])(__MACOSX[/\\].*|\.[^/\\]*|Thumbs\.db|desktop\.ini|)$/;
/** These go with a track, and nobody expects a trace of them. */
const COMPANION_PATH = /\.(jpe?g|png|gif|webp|heic|wav|mp3|m4a|3gpp?|mp4|mov|osm)$/i;
const MAX_COMPANION_BYTES = 40_000_000;

const nameOf = (path) => path.split(/[/\\]/).pop();

const wholeFileSource = (file, isGzip) => ({
  name: file.name,
  packedBytes: file.sizeBytes,
  hasChecksum: isGzip,
  async *readBytes() {
    assertUnpackable(file.sizeBytes, file.sizeBytes);
    const stream = readBytes(file, 0, file.sizeBytes);
    yield* isGzip ? gunzip(stream, file.sizeBytes) : stream;
  },
  readFile: async () => null,
});

async function* readEntry(file, entry) {
  const { method, isEncrypted, sizeBytes, packedBytes } = entry;
  if (isEncrypted) throw new AppError('files.import.encrypted');
  if (!ZIP_METHODS[method]) throw new AppError('files.import.unknownPacking');
  assertUnpackable(sizeBytes, packedBytes);
  const packed = readBytes(file, await findEntryOffset(file, entry), packedBytes);
  yield* verify(ZIP_METHODS[method](packed, packedBytes), entry);
}

const readWholeEntry = async (file, entry) => {
  if (entry.sizeBytes > MAX_COMPANION_BYTES) {
    throw new AppError('files.import.attachmentTooLarge', { limit: MAX_COMPANION_BYTES / 1e6 });
  }
  const whole = new Uint8Array(entry.sizeBytes);
  let at = 0;
  for await (const { bytes } of readEntry(file, entry)) {
    if (at + bytes.length > whole.length) throw damaged();
    whole.set(bytes, at);
    at += bytes.length;
  }
  return whole;
};

const zipEntrySource = (file, entry, entryOfPath) => ({
  name: nameOf(entry.path),
  packedBytes: entry.packedBytes,
  hasChecksum: true,
  refusal: GPX_PATH.test(entry.path) ? undefined : new AppError('files.import.notGpx'),
  async *readBytes() {
    const stream = readEntry(file, entry);
    yield* GZIP_PATH.test(entry.path) ? gunzip(stream, entry.packedBytes) : stream;
  },
  readFile: async (path) => {
    const other = entryOfPath.get(entry.path.slice(0, -nameOf(entry.path).length) + path);
    return other ? readWholeEntry(file, other) : null;
  },
});

/**
 * The files to import from a picked one. Its first bytes say how it is packed, not its name.
 *
 * @returns {Promise<GpxSource[]>}
 */
export const findGpxSources = async (file, pause) => {
  if (file.sizeBytes === 0) throw new AppError('files.import.empty');
  const head = await file.read(0, Math.min(file.sizeBytes, ZIP_SIGNATURE.length));
  const startsWith = (signature) => signature.every((byte, index) => head[index] === byte);
  if (!startsWith(ZIP_SIGNATURE)) return [wholeFileSource(file, startsWith(GZIP_SIGNATURE))];

  const sources = [];
  const entryOfPath = new Map();
  for await (const entry of readZipEntries(file)) {
    entryOfPath.set(entry.path, entry);
    if (!SYSTEM_PATH.test(entry.path) && !COMPANION_PATH.test(entry.path)) {
      sources.push(zipEntrySource(file, entry, entryOfPath));
    }
    await pause();
  }
  if (sources.length === 0) throw new AppError('files.import.noGpxInArchive');
  return sources;
};
