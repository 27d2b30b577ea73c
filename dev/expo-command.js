// How to run Expo on the browser entry. Each function resolves to the arguments of `spawn`.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { PATHS } from './browser/paths.js';
import { drawTown } from './town/features.js';

const { resolve } = createRequire(import.meta.url);
const PUBLIC_FOLDER = path.join(import.meta.dirname, 'public');

const EXPO_SETTINGS = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // No announcement on the local network.
  EXPO_UNSTABLE_HEADLESS: '1',
};

const publish = async (urlPath, content) => {
  await mkdir(PUBLIC_FOLDER, { recursive: true });
  await writeFile(path.join(PUBLIC_FOLDER, urlPath), content);
};

const expo = async (...args) => {
  await publish(
    PATHS.mapWorker,
    await readFile(resolve('maplibre-gl/dist/maplibre-gl-worker.mjs')),
  );
  await publish(PATHS.town, JSON.stringify(drawTown()));
  return {
    command: process.execPath,
    args: [resolve('expo/bin/cli'), ...args],
    options: { cwd: import.meta.dirname, env: { ...process.env, ...EXPO_SETTINGS } },
  };
};

export const prepareExpoStart = async ({ port, backendUrl, osmUrl }) => {
  await publish(PATHS.servers, JSON.stringify({ backendUrl, osmUrl }));
  return expo('start', '--web', '--localhost', '--port', String(port));
};

/** Whatever serves the export must answer `PATHS.servers` itself. */
export const prepareExpoExport = ({ outputFolder }) =>
  expo('export', '--platform', 'web', '--output-dir', outputFolder);
