import { createHash, randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import { createGzip } from 'node:zlib';
import { MAX_UPLOAD_BYTES } from '../../config/limits.js';
import { ApiError } from '../../utils/api-error.js';
import { createGpxCheck } from './gpx-check.js';

const USUAL_GZIPPED_BYTES = 256_000;

export const fileTooLarge = () =>
  new ApiError('too_large', `file: must be at most ${MAX_UPLOAD_BYTES / 1e6} MB`, {
    field: 'file',
  });

let lastTurn = Promise.resolve();

/** All uploads together get one chunk per turn of the event loop, so other requests keep moving. */
const waitForTurn = () => (lastTurn = lastTurn.then(nextLoopTurn));

const checkAndHash = (hash) =>
  async function* (chunks) {
    const gpxCheck = createGpxCheck();
    let sizeBytes = 0;
    for await (const chunk of chunks) {
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_UPLOAD_BYTES) throw fileTooLarge();
      await waitForTurn();
      gpxCheck.write(chunk);
      hash.update(chunk);
      yield chunk;
    }
    gpxCheck.end();
  };

const reportNoRoom = (cause) => {
  const message = 'The server cannot write to its temporary folder. Try again later.';
  throw new ApiError('storage_unavailable', message, { cause });
};

/** It loses its name before anything is written, so no journey outlasts even a killed process. */
const openNamelessFile = async () => {
  const path = join(tmpdir(), `treadline-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600).catch(reportNoRoom);
  await unlink(path);
  return file;
};

const writeAll = async (file, chunks) => {
  for await (const chunk of chunks) await file.writeFile(chunk).catch(reportNoRoom);
};

/** Rejects unless the temporary folder has room for an upload of a usual size. */
export const checkSpoolRoom = async () => {
  const file = await openNamelessFile();
  await writeAll(file, [Buffer.alloc(USUAL_GZIPPED_BYTES)]).finally(() => file.close());
};

/** A temporary file for one upload. */
export const openSpool = async () => {
  const file = await openNamelessFile();

  return {
    /** Checks, hashes and gzips a GPX file in one pass, while it arrives. */
    fill: async (stream) => {
      const hash = createHash('sha256');
      await pipeline(stream, checkAndHash(hash), createGzip(), (chunks) => writeAll(file, chunks));
      const { size } = await file.stat();
      return {
        sha256: hash.digest('hex'),
        gzipped: { sizeBytes: size, read: () => file.createReadStream({ start: 0 }) },
      };
    },

    close: () => file.close(),
  };
};
