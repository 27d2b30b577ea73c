import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { PATHS } from './browser/paths.js';
import { writeTownTiles } from './town/tiles.js';

const { resolve } = createRequire(import.meta.url);

export const MAPLIBRE_FOLDER = path.dirname(resolve('maplibre-gl/dist/maplibre-gl.mjs'));

/** Expo serves this folder as it is. All of it is generated, and git ignores it. */
export const PUBLIC_FOLDER = path.join(import.meta.dirname, 'public');

export const fillPublicFolder = async () => {
  await writeTownTiles(path.join(PUBLIC_FOLDER, PATHS.town));
  await cp(path.join(MAPLIBRE_FOLDER, PATHS.mapWorker), path.join(PUBLIC_FOLDER, PATHS.mapWorker));
};
