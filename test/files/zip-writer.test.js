import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { MAX_ARCHIVE_ENTRIES } from '../../src/rules/gpx/limits.js';
import { findEntryOffset, readZipEntries } from '../../src/services/files/zip-directory.js';
import { createZipWriter } from '../../src/services/files/zip-writer.js';
import { photoBytes } from '../helpers/survey.js';

const noPause = () => {};

test('another library reads the packed text and the stored files', async () => {
  const pieces = [];
  const zip = createZipWriter((bytes) => pieces.push(bytes), noPause);
  const text = 'Camino del Río 🚲\n'.repeat(5000);
  await zip.addEntry('río.gpx', (write) => write(text).then(() => write('end')));
  await zip.addFile('photos/1.jpg', photoBytes(7, 300_000));
  await zip.end();

  const files = unzipSync(Buffer.concat(pieces));
  assert.deepEqual(Object.keys(files), ['río.gpx', 'photos/1.jpg']);
  assert.equal(strFromU8(files['río.gpx']), `${text}end`);
  assert.deepEqual(files['photos/1.jpg'], photoBytes(7, 300_000));
});

test('an entry beyond the first 4 GB is found again', async () => {
  const pieces = [];
  let sizeBytes = 0;
  const zip = createZipWriter((bytes) => {
    if (bytes instanceof Uint8Array) pieces.push({ at: sizeBytes, bytes });
    sizeBytes += bytes.length;
  }, noPause);
  const hollowGigabyte = { length: 2 ** 30, subarray: () => new Uint8Array(0) };
  for (const name of 'abcde') await zip.addFile(name, hollowGigabyte);
  await zip.addFile('last', Uint8Array.of(1, 2, 3));
  await zip.end();

  const read = async (offset, length) => {
    const stretch = new Uint8Array(length);
    for (const { at, bytes } of pieces) {
      bytes.forEach((byte, index) => (stretch[at + index - offset] = byte));
    }
    return stretch;
  };
  const entries = [];
  for await (const entry of readZipEntries({ sizeBytes, read })) entries.push(entry);
  assert.equal(entries.length, 6);
  const offset = await findEntryOffset({ sizeBytes, read }, entries[5]);
  assert.deepEqual(await read(offset, 3), Uint8Array.of(1, 2, 3));
});

test('more entries than a restore would take are refused', async () => {
  const zip = createZipWriter(() => {}, noPause);
  const empty = new Uint8Array(0);
  for (let count = 0; count < MAX_ARCHIVE_ENTRIES; count += 1) await zip.addFile('a', empty);
  await assert.rejects(zip.addFile('a', empty), { code: 'markers.errors.tooManyFiles' });
});
