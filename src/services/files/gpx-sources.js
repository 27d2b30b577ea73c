import { AppError } from '../../rules/app-error.js';
import { assertUnpackable, gunzip, inflate, readBytes, verify } from './byte-streams.js';
import { findEntryOffset, readZipEntries } from './zip-directory.js';

const GZIP_SIGNATURE = [0x1f, 0x8b];
const ZIP_SIGNATURE = [0x50, 0x4b];
const ZIP_METHODS = { 0: (stream) => stream, 8: inflate };
const GPX_PATH = /\.gpx(\.gz)?$/i;
const GZIP_PATH = /\.gz$/i;
// macOS adds a "._name.gpx" of file attributes for each file that it zips.
const MACOS_PATH = /(^|[/\\])(__MACOSX[/\\]|\._)/;

const wholeFileSource = (file, isGzip) => ({
  name: file.name,
  packedBytes: file.sizeBytes,
  async *readBytes() {
    assertUnpackable(file.sizeBytes, file.sizeBytes);
    const stream = readBytes(file, 0, file.sizeBytes);
    yield* isGzip ? gunzip(stream, file.sizeBytes) : stream;
  },
});

const zipEntrySource = (file, entry) => ({
  name: entry.path.split(/[/\\]/).pop(),
  packedBytes: entry.packedBytes,
  async *readBytes() {
    const { path, method, isEncrypted, sizeBytes, packedBytes } = entry;
    if (isEncrypted) throw new AppError('files.import.encrypted');
    if (!ZIP_METHODS[method]) throw new AppError('files.import.unknownPacking');
    assertUnpackable(sizeBytes, packedBytes);
    const packed = readBytes(file, await findEntryOffset(file, entry), packedBytes);
    const stream = verify(ZIP_METHODS[method](packed, packedBytes), entry);
    yield* GZIP_PATH.test(path) ? gunzip(stream, packedBytes) : stream;
  },
});

/** The GPX files in a picked file. Its first bytes say how it is packed, not its name. */
export const findGpxSources = async (file, pace) => {
  if (file.sizeBytes === 0) throw new AppError('files.import.empty');
  const head = await file.read(0, Math.min(file.sizeBytes, ZIP_SIGNATURE.length));
  const startsWith = (signature) => signature.every((byte, index) => head[index] === byte);
  if (!startsWith(ZIP_SIGNATURE)) return [wholeFileSource(file, startsWith(GZIP_SIGNATURE))];

  const sources = [];
  for await (const entry of readZipEntries(file)) {
    if (GPX_PATH.test(entry.path) && !MACOS_PATH.test(entry.path)) {
      sources.push(zipEntrySource(file, entry));
    }
    await pace(0);
  }
  if (sources.length === 0) throw new AppError('files.import.noGpxInArchive');
  return sources;
};

/** Yields a source's text in pieces, as `{ text, fraction }`. */
export async function* readText(source) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const decode = (bytes) => {
    try {
      return decoder.decode(bytes, { stream: true });
    } catch (cause) {
      throw new AppError('files.import.notUtf8', {}, { cause });
    }
  };
  for await (const { bytes, fraction } of source.readBytes())
    yield { text: decode(bytes), fraction };
}
