// A stream here is an async generator of `{ bytes, fraction }`: a piece small enough to parse in a
// few milliseconds, and how much of the source lies behind it. The last piece of a gzip file that
// ends too soon has `isCutOff`.
import CRC32 from 'crc-32';
import { FlateErrorCode, Gunzip, Inflate } from 'fflate';
import { AppError } from '../../rules/app-error.js';
import { MAX_GPX_BYTES, MAX_PACKING_RATIO } from '../../rules/gpx/limits.js';

const READ_BYTES = 256 * 1024;
const PIECE_BYTES = 8 * 1024;
const RATIO_FREE_BYTES = 128 * 1024;
const GZIP_TRAILER_BYTES = 8;

export const damaged = (cause) => new AppError('files.import.damagedArchive', {}, { cause });

export const assertUnpackable = (sizeBytes, packedBytes) => {
  if (sizeBytes > packedBytes * MAX_PACKING_RATIO + RATIO_FREE_BYTES) {
    throw new AppError('files.import.packedTooTightly', { limit: MAX_PACKING_RATIO });
  }
  if (sizeBytes > MAX_GPX_BYTES) {
    throw new AppError('files.import.tooLarge', { limit: MAX_GPX_BYTES / 1e9 });
  }
};

/** fflate checks no CRC as it unpacks. */
const createChecksum = () => {
  let crc = 0;
  let sizeBytes = 0;
  return {
    add: (bytes) => {
      crc = CRC32.buf(bytes, crc);
      sizeBytes += bytes.length;
    },
    assertMatches: (expected) => {
      if (crc >>> 0 !== expected.crc || sizeBytes !== expected.sizeBytes) throw damaged();
    },
  };
};

export async function* readBytes(file, offsetBytes, lengthBytes) {
  for (let doneBytes = 0; doneBytes < lengthBytes;) {
    const wantedBytes = Math.min(READ_BYTES, lengthBytes - doneBytes);
    const block = await file.read(offsetBytes + doneBytes, wantedBytes);
    if (block.length === 0) throw new AppError('files.import.cutOff');
    for (let at = 0; at < block.length; at += PIECE_BYTES) {
      const bytes = block.subarray(at, at + PIECE_BYTES);
      doneBytes += bytes.length;
      yield { bytes, fraction: doneBytes / lengthBytes };
    }
  }
}

/** Holds an archive to the limits by what comes out of it, whatever sizes it claims. */
async function* unpack(stream, packedBytes, createDecoder) {
  const output = [];
  const decoder = createDecoder((bytes) => output.push(bytes));
  let takenBytes = 0;
  let givenBytes = 0;

  function* decode(bytes, fraction, isLast) {
    try {
      decoder.push(bytes, isLast);
    } catch (cause) {
      throw damaged(cause);
    }
    takenBytes += bytes.length;
    for (const block of output.splice(0)) {
      givenBytes += block.length;
      assertUnpackable(givenBytes, Math.min(takenBytes, packedBytes));
      for (let at = 0; at < block.length; at += PIECE_BYTES) {
        yield { bytes: block.subarray(at, at + PIECE_BYTES), fraction };
      }
    }
    // The decoder hoards input that it can make nothing of.
    if (takenBytes > givenBytes * 2 + RATIO_FREE_BYTES) throw damaged();
  }

  for await (const { bytes, fraction } of stream) yield* decode(bytes, fraction, false);
  yield* decode(new Uint8Array(0), 1, true);
}

export const inflate = (stream, packedBytes) =>
  unpack(stream, packedBytes, (onBytes) => new Inflate(onBytes));

/** Passes a stream on, and fails it unless it has the given size and CRC-32. */
export async function* verify(stream, expected) {
  const checksum = createChecksum();
  for await (const piece of stream) {
    checksum.add(piece.bytes);
    yield piece;
  }
  checksum.assertMatches(expected);
}

export async function* gunzip(stream, packedBytes) {
  let checksum = createChecksum();
  let trailer = new Uint8Array(GZIP_TRAILER_BYTES);

  const createDecoder = (onBytes) => {
    const decoder = new Gunzip((bytes) => {
      checksum.add(bytes);
      onBytes(bytes);
    });
    // A gzip file may be several joined together; the trailer at its end covers the last.
    decoder.onmember = () => (checksum = createChecksum());
    return {
      push: (bytes, isLast) => {
        const latest = [...trailer, ...bytes.subarray(-GZIP_TRAILER_BYTES)];
        trailer = new Uint8Array(latest.slice(-GZIP_TRAILER_BYTES));
        decoder.push(bytes, isLast);
      },
    };
  };

  try {
    yield* unpack(stream, packedBytes, createDecoder);
  } catch (error) {
    if (error.cause?.code !== FlateErrorCode.UnexpectedEOF) throw error;
    // What came before the cut is as good as in a plain file.
    yield { bytes: new Uint8Array(0), fraction: 1, isCutOff: true };
    return;
  }
  const fields = new DataView(trailer.buffer);
  checksum.assertMatches({ crc: fields.getUint32(0, true), sizeBytes: fields.getUint32(4, true) });
}
