import { mkdtempSync, openAsBlob, rmSync } from 'node:fs';
import { appendFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

let scratchFolder = null;

const makeFolder = () => {
  if (scratchFolder === null) {
    scratchFolder = mkdtempSync(join(tmpdir(), 'treadline-'));
    process.on('exit', () => rmSync(scratchFolder, { recursive: true, force: true }));
  }
  return mkdtemp(join(scratchFolder, 'file-'));
};

/** What the file picker gives for a Blob. */
export const pickedBlob = (name, blob) => ({
  name,
  sizeBytes: blob.size,
  read: async (offsetBytes, lengthBytes) =>
    new Uint8Array(await blob.slice(offsetBytes, offsetBytes + lengthBytes).arrayBuffer()),
  release: () => {},
});

export const pickedPath = async (path) => pickedBlob(basename(path), await openAsBlob(path));

/** The files adapter on Node. It lists what it holds and has shared on `phone`. */
export const createFiles = (phone, fetch) => ({
  createTemporary: async (name) => {
    const folder = await makeFolder();
    const path = join(folder, name);
    await writeFile(path, '');
    const file = {
      name,
      path,
      append: (piece) => appendFile(path, piece),
      remove: async () => {
        await rm(folder, { recursive: true, force: true });
        phone.temporaryFiles.delete(file);
      },
    };
    phone.temporaryFiles.add(file);
    return file;
  },
  clearTemporary: () => Promise.all([...phone.temporaryFiles].map((file) => file.remove())),
  share: async ({ name, path }, { mimeType }) => {
    phone.sharedFiles.push({ name, path, mimeType, bytes: await readFile(path) });
  },
  pick: async () => phone.filesToPick,
  upload: async (file, url, { fieldName, mimeType, parameters, headers, onProgress, signal }) => {
    const blob = await openAsBlob(file.path, { type: mimeType });
    const body = new FormData();
    for (const [name, value] of Object.entries(parameters)) body.append(name, value);
    body.append(fieldName, blob, file.name);
    // fetch reports no progress, so the whole file counts as handed over at once.
    onProgress({ sentBytes: blob.size, totalBytes: blob.size });
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    return { status: response.status, body: await response.text() };
  },
});
