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

/**
 * A temporary file for one upload. It loses its name before anything is written, so no journey
 * stays on the disk, not even when the process is killed.
 */
export const openSpool = async () => {
  const path = join(tmpdir(), `treadline-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await unlink(path);

  return {
    /** Checks, hashes and gzips a GPX file in one pass, while it arrives. */
    fill: async (stream) => {
      const hash = createHash('sha256');
      await pipeline(stream, checkAndHash(hash), createGzip(), (chunks) => file.writeFile(chunks));
      const { size } = await file.stat();
      return {
        sha256: hash.digest('hex'),
        gzipped: { sizeBytes: size, read: () => file.createReadStream({ start: 0 }) },
      };
    },

    close: () => file.close(),
  };
};
