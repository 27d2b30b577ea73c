import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { prepareExpoExport } from '../../../dev/expo-command.js';

const ROOT = path.join(import.meta.dirname, '../../..');
const KEPT_EXPORT = path.join(ROOT, 'dev/dist');
const SOURCE_FOLDERS = ['assets', 'contract', 'dev', 'src'];
const SOURCE_FILES = ['App.js', 'package-lock.json'];
const GENERATED = /^(dist|public|node_modules|\.expo)\b/;

const changedMs = (...parts) => statSync(path.join(...parts), { throwIfNoEntry: false })?.mtimeMs;

const isKeptExportCurrent = () => {
  const exportedMs = changedMs(KEPT_EXPORT, 'index.html') ?? 0;
  const sources = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true })
      .filter((name) => !GENERATED.test(name))
      .map((name) => path.join(folder, name)),
  );
  return [...SOURCE_FILES, ...sources].every((name) => changedMs(ROOT, name) < exportedMs);
};

const exportTo = async (outputFolder) => {
  const { command, args, options } = await prepareExpoExport({ outputFolder });
  await promisify(execFile)(command, args, options);
  return outputFolder;
};

/**
 * Makes a production build of the browser entry, and resolves to its folder. With REUSE_EXPORT set,
 * the build is kept, and made again only after a source file has changed.
 */
export const exportApp = async () => {
  if (process.env.REUSE_EXPORT) return isKeptExportCurrent() ? KEPT_EXPORT : exportTo(KEPT_EXPORT);
  const folder = mkdtempSync(path.join(tmpdir(), 'treadline-export-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  return exportTo(folder);
};
