// Reads the central directory at the end of a zip file, which lists its entries and their sizes.
// fflate does so only for an archive held whole in memory. Its streaming reader instead looks for
// signatures in the packed bytes, where a large backup is likely to hold one by chance.
import { strFromU8 } from 'fflate';
import { AppError } from '../../rules/app-error.js';
import { MAX_ARCHIVE_ENTRIES } from '../../rules/gpx/limits.js';
import { damaged } from './byte-streams.js';
import { SEE_ZIP64, SIGNATURES, ZIP64_FIELD_ID } from './zip-format.js';

const END = { signature: SIGNATURES.end, length: 22, maxCommentLength: 0xffff };
const ZIP64_LOCATOR = { signature: SIGNATURES.zip64Locator, length: 20 };
const ZIP64_END = { signature: SIGNATURES.zip64End, length: 56 };
const ENTRY = { signature: SIGNATURES.entry, length: 46 };
const LOCAL_HEADER = { signature: SIGNATURES.localHeader, length: 30 };
const MAX_DIRECTORY_BYTES = MAX_ARCHIVE_ENTRIES * 400;

/** A stretch of the file, read as little-endian numbers. */
const readStretch = async (file, offset, length) => {
  if (offset + length > file.sizeBytes) throw damaged();
  const bytes = await file.read(offset, length);
  const number = (at, width) => {
    if (at < 0 || at + width > bytes.length) throw damaged();
    let value = 0;
    for (let index = at + width - 1; index >= at; index -= 1) value = value * 256 + bytes[index];
    return value;
  };
  return { bytes, number };
};

const readRecord = async (file, offset, { signature, length }) => {
  const { number } = await readStretch(file, offset, length);
  if (number(0, 4) !== signature) throw damaged();
  return number;
};

const locateDirectory = async (file) => {
  const length = Math.min(file.sizeBytes, ZIP64_LOCATOR.length + END.length + END.maxCommentLength);
  const { number } = await readStretch(file, file.sizeBytes - length, length);
  let at = length - END.length;
  while (number(at, 4) !== END.signature) at -= 1;

  const locatorAt = at - ZIP64_LOCATOR.length;
  if (locatorAt < 0 || number(locatorAt, 4) !== ZIP64_LOCATOR.signature) {
    return { count: number(at + 10, 2), length: number(at + 12, 4), offset: number(at + 16, 4) };
  }
  const wide = await readRecord(file, number(locatorAt + 8, 8), ZIP64_END);
  return { count: wide(32, 8), length: wide(40, 8), offset: wide(48, 8) };
};

/** Values too large for their field follow one another in the entry's ZIP64 extra field. */
const widen = (values, number, extraAt) => {
  if (!values.includes(SEE_ZIP64)) return values;
  let fieldAt = extraAt;
  while (number(fieldAt, 2) !== ZIP64_FIELD_ID) fieldAt += 4 + number(fieldAt + 2, 2);
  let taken = 0;
  return values.map((value) =>
    value === SEE_ZIP64 ? number(fieldAt + 4 + 8 * taken++, 8) : value,
  );
};

/** Yields each entry of a zip file. One that is cut off has no directory, and is refused. */
export async function* readZipEntries(file) {
  const { count, length, offset } = await locateDirectory(file);
  if (count > MAX_ARCHIVE_ENTRIES || length > MAX_DIRECTORY_BYTES) {
    throw new AppError('files.import.tooManyFiles', { limit: MAX_ARCHIVE_ENTRIES });
  }
  const { bytes, number } = await readStretch(file, offset, length);
  let unclaimedBytes = file.sizeBytes;
  for (let index = 0, at = 0; index < count; index += 1) {
    if (number(at, 4) !== ENTRY.signature) throw damaged();
    const extraAt = at + ENTRY.length + number(at + 28, 2);
    const fields = [number(at + 24, 4), number(at + 20, 4), number(at + 42, 4)];
    const [sizeBytes, packedBytes, headerOffset] = widen(fields, number, extraAt);
    // Entries that share their bytes would unpack to far more than the file holds.
    unclaimedBytes -= packedBytes;
    if (unclaimedBytes < 0) throw damaged();
    yield {
      path: strFromU8(bytes.subarray(at + ENTRY.length, extraAt)),
      isEncrypted: (number(at + 8, 2) & 1) === 1,
      method: number(at + 10, 2),
      crc: number(at + 16, 4),
      sizeBytes,
      packedBytes,
      headerOffset,
    };
    at = extraAt + number(at + 30, 2) + number(at + 32, 2);
  }
}

/** Where in the file an entry's packed bytes begin. */
export const findEntryOffset = async (file, { headerOffset }) => {
  const number = await readRecord(file, headerOffset, LOCAL_HEADER);
  return headerOffset + LOCAL_HEADER.length + number(26, 2) + number(28, 2);
};
