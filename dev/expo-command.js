// How to run Expo on the browser entry. Each function resolves to the arguments of `spawn`.
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { PATHS } from './browser/paths.js';
import { fillPublicFolder, PUBLIC_FOLDER } from './public-folder.js';

const { resolve } = createRequire(import.meta.url);

const EXPO_SETTINGS = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // No announcement on the local network.
  EXPO_UNSTABLE_HEADLESS: '1',
};

const expo = async (...args) => {
  await fillPublicFolder();
  return {
    command: process.execPath,
    args: [resolve('expo/bin/cli'), ...args],
    options: { cwd: import.meta.dirname, env: { ...process.env, ...EXPO_SETTINGS } },
  };
};

export const prepareExpoStart = async ({ port, backendUrl, osmUrl }) => {
  const command = await expo('start', '--web', '--localhost', '--port', String(port));
  await writeFile(path.join(PUBLIC_FOLDER, PATHS.servers), JSON.stringify({ backendUrl, osmUrl }));
  return command;
};

/** Whatever serves the export must answer `PATHS.servers` itself. */
export const prepareExpoExport = ({ outputFolder }) =>
  expo('export', '--platform', 'web', '--output-dir', outputFolder);
