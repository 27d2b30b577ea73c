// fflate's own writer has no ZIP64, so past 4 GB, which a few thousand photos reach, it would write
// a damaged file.
import CRC32 from 'crc-32';
import { Deflate, strToU8 } from 'fflate';
import { AppError } from '../../rules/app-error.js';
import { MAX_ARCHIVE_ENTRIES } from '../../rules/gpx/limits.js';
import { SEE_ZIP64, SIGNATURES, ZIP64_FIELD_ID } from './zip-format.js';

export const ZIP_MIME_TYPE = 'application/zip';

const DEFLATE_BYTES = 16 * 1024;
const CHECKSUM_BYTES = 128 * 1024;
// On GPX this takes half the time of the default level, for a file 4% larger. Left to choose
// `mem`, fflate would set up a table of 2 MB for every trace.
const DEFLATE_OPTIONS = { level: 1, mem: 4 };

const VERSIONS = { plain: 20, zip64: 45 };
const METHODS = { stored: 0, deflated: 8 };
const FLAGS = { sizesFollow: 0x8, utf8: 0x800 };

const littleEndian = (width) => (value) =>
  Array.from({ length: width }, (_, index) => Math.floor(value / 256 ** index) % 256);
const [u16, u32, u64] = [2, 4, 8].map(littleEndian);

const dosTime = (date) => [
  u16((date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)),
  u16(((date.getFullYear() - 1980) << 9) | ((date.getMonth() + 1) << 5) | date.getDate()),
];

const sizeFields = ({ crc, packedBytes, sizeBytes }) =>
  [crc >>> 0, packedBytes, sizeBytes].map(u32);

const isFar = (offsetBytes) => offsetBytes >= SEE_ZIP64;

/** What an entry's own header and its line in the directory have in common. */
const entryFields = (entry) => [
  u16(isFar(entry.offsetBytes) ? VERSIONS.zip64 : VERSIONS.plain),
  u16(FLAGS.utf8 | (entry.method === METHODS.deflated ? FLAGS.sizesFollow : 0)),
  u16(entry.method),
  dosTime(entry.writtenAt),
  sizeFields(entry),
  u16(entry.name.length),
];

const directoryLine = (entry) => {
  const { offsetBytes, name } = entry;
  const extra = isFar(offsetBytes) ? [u16(ZIP64_FIELD_ID), u16(8), u64(offsetBytes)].flat() : [];
  const commentDiskAndAttributes = [u16(0), u16(0), u16(0), u32(0)];
  return [
    [u32(SIGNATURES.entry), u16(VERSIONS.zip64), entryFields(entry), u16(extra.length)],
    [commentDiskAndAttributes, u32(Math.min(offsetBytes, SEE_ZIP64)), [...name], extra],
  ];
};

const endRecords = (count, fromBytes, toBytes) => {
  const zip64 = [
    [u32(SIGNATURES.zip64End), u64(44), u16(VERSIONS.zip64), u16(VERSIONS.zip64), u32(0), u32(0)],
    [u64(count), u64(count), u64(toBytes - fromBytes), u64(fromBytes)],
    [u32(SIGNATURES.zip64Locator), u32(0), u64(toBytes), u32(1)],
  ];
  return [
    isFar(fromBytes) ? zip64 : [],
    [u32(SIGNATURES.end), u16(0), u16(0), u16(count), u16(count), u32(toBytes - fromBytes)],
    [u32(Math.min(fromBytes, SEE_ZIP64)), u16(0)],
  ];
};

/** Writes a zip through `append`, one entry after another, holding only the piece in hand. */
export const createZipWriter = (append, pause) => {
  const writtenAt = new Date();
  const entries = [];
  let offsetBytes = 0;

  const write = async (bytes) => {
    offsetBytes += bytes.length;
    await append(bytes);
    await pause();
  };
  const writeFields = (fields) => write(Uint8Array.from(fields.flat(Infinity)));

  const beginEntry = async (path, { method, crc = 0, sizeBytes = 0 }) => {
    const name = strToU8(path);
    const entry = { name, method, crc, sizeBytes, packedBytes: sizeBytes, offsetBytes, writtenAt };
    // A backup with more could not be restored.
    if (entries.push(entry) > MAX_ARCHIVE_ENTRIES) {
      throw new AppError('markers.errors.tooManyFiles', { limit: MAX_ARCHIVE_ENTRIES });
    }
    await writeFields([u32(SIGNATURES.localHeader), entryFields(entry), u16(0), [...name]]);
    return entry;
  };

  /** Packs the text that `fill` writes, a piece at a time. If it fails, the entry is not listed. */
  const addEntry = async (path, fill) => {
    const entry = await beginEntry(path, { method: METHODS.deflated });
    const output = [];
    const deflate = new Deflate(DEFLATE_OPTIONS, (packed) => output.push(packed));
    const pack = async (bytes, isLast) => {
      entry.crc = CRC32.buf(bytes, entry.crc);
      entry.sizeBytes += bytes.length;
      deflate.push(bytes, isLast);
      for (const packed of output.splice(0)) {
        entry.packedBytes += packed.length;
        await write(packed);
      }
    };
    const packText = async (text) => {
      const bytes = strToU8(text);
      for (let at = 0; at < bytes.length; at += DEFLATE_BYTES) {
        await pack(bytes.subarray(at, at + DEFLATE_BYTES), false);
      }
    };
    try {
      await fill(packText);
    } catch (error) {
      entries.pop();
      throw error;
    } finally {
      // Even so, it is closed: some programs read a zip from its start, not by its directory.
      await pack(new Uint8Array(0), true);
      await writeFields([u32(SIGNATURES.sizes), sizeFields(entry)]);
    }
  };

  /** Stores bytes as they are, for a file that packing would hardly shrink. */
  const addFile = async (path, bytes) => {
    let crc = 0;
    for (let at = 0; at < bytes.length; at += CHECKSUM_BYTES) {
      crc = CRC32.buf(bytes.subarray(at, at + CHECKSUM_BYTES), crc);
      await pause();
    }
    await beginEntry(path, { method: METHODS.stored, crc, sizeBytes: bytes.length });
    await write(bytes);
  };

  const end = async () => {
    const directoryOffsetBytes = offsetBytes;
    for (const entry of entries) await writeFields(directoryLine(entry));
    await writeFields(endRecords(entries.length, directoryOffsetBytes, offsetBytes));
  };

  return { addEntry, addFile, end };
};
