import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { drawTown } from './features.js';
import { TOWN_SOURCE } from './map-layers.js';
import { DEEPEST_TILE_ZOOM, tileName } from './map-styles.js';

const TILE_FORMAT = { version: 2, extent: 8192 };

/** Cuts the town into vector tiles, so that a map reads only the part that it shows. */
export const writeTownTiles = async (folder) => {
  const { extent } = TILE_FORMAT;
  const index = new GeoJSONVT(drawTown(), { maxZoom: DEEPEST_TILE_ZOOM, extent, buffer: 256 });

  const writeFrom = async (z, x, y) => {
    const tile = z <= DEEPEST_TILE_ZOOM && index.getTile(z, x, y);
    if (!tile || tile.features.length === 0) return;
    await writeFile(
      path.join(folder, tileName(z, x, y)),
      fromGeojsonVt({ [TOWN_SOURCE]: tile }, TILE_FORMAT),
    );
    for (const quarter of [0, 1, 2, 3]) {
      await writeFrom(z + 1, 2 * x + (quarter % 2), 2 * y + Math.floor(quarter / 2));
    }
  };

  await mkdir(folder, { recursive: true });
  await writeFrom(0, 0, 0);
};
