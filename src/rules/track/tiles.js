// Cuts tracks into tiles at a few scales, so that a map reads only the ground that it shows.
// A tile is square in degrees, and is named "zoom/column/row".
import { simplifyWithin } from './line.js';
import { metresPerPixel, tileWidthDeg } from './view.js';

/** Finest first. Each serves from one zoom level below its own. These are part of the stored format. */
const TILE_ZOOMS = [14, 11, 8, 5, 2];
/** A leg belongs to the tile that it starts in, so longer ones are cut into steps of this size. */
const MAX_STEP_TILES = 0.25;
/** At a scale where one leg spans more than this, it says nothing of where anyone went. */
const MAX_LEG_TILES = 8;

const indexOf = (degrees, zoom) => Math.floor(degrees / tileWidthDeg(zoom));

const tileName = (zoom, column, row) => [zoom, column & (2 ** zoom - 1), row].join('/');

/** The latitude and pixel size at which a tile's lines are drawn. */
export const scaleOfTile = (name) => {
  const [zoom, , row] = name.split('/').map(Number);
  const lat = (row + 0.5) * tileWidthDeg(zoom);
  return { lat, pixelM: metresPerPixel(lat, zoom) };
};

export const tilesInView = ({ bounds, zoom: viewZoom }) => {
  const zoom = TILE_ZOOMS.find((candidate) => candidate - 1 <= viewZoom) ?? TILE_ZOOMS.at(-1);
  const marginDeg = MAX_STEP_TILES * tileWidthDeg(zoom);
  const [west, south, east, north] = bounds.map((edge, side) =>
    indexOf(side < 2 ? edge - marginDeg : edge + marginDeg, zoom),
  );
  const names = new Set();
  for (let row = south; row <= north; row += 1) {
    for (let column = west; column <= east; column += 1) names.add(tileName(zoom, column, row));
  }
  return [...names];
};

/** Six decimals are about 10 cm. */
const toStored = ([lon, lat], turnsDeg) =>
  [lon - turnsDeg, lat].map((degrees) => Math.round(degrees * 1e6) / 1e6);

const cutAtZoom = (vertices, zoom, linesByTile) => {
  let line = null;

  const addStep = (from, to) => {
    const [column, row] = [indexOf(from[0], zoom), indexOf(from[1], zoom)];
    if (line?.column !== column || line.row !== row) {
      const name = tileName(zoom, column, row);
      const turnsDeg = 360 * Math.round(from[0] / 360);
      line = { column, row, turnsDeg, vertices: [toStored(from, turnsDeg)] };
      if (!linesByTile.has(name)) linesByTile.set(name, []);
      linesByTile.get(name).push(line.vertices);
    }
    line.vertices.push(toStored(to, line.turnsDeg));
  };

  for (let index = 1; index < vertices.length; index += 1) {
    const [from, to] = [vertices[index - 1], vertices[index]];
    const [eastDeg, northDeg] = [to[0] - from[0], to[1] - from[1]];
    const lengthTiles = Math.max(Math.abs(eastDeg), Math.abs(northDeg)) / tileWidthDeg(zoom);
    if (from[2] !== to[2] || lengthTiles > MAX_LEG_TILES) {
      line = null;
      continue;
    }
    const count = Math.ceil(lengthTiles / MAX_STEP_TILES) || 1;
    const after = (step) => [
      from[0] + (eastDeg * step) / count,
      from[1] + (northDeg * step) / count,
    ];
    for (let step = 0; step < count; step += 1) addStep(after(step), after(step + 1));
  }
};

/** From vertices, each `[lon, lat, segment]`, to lines of `[lon, lat]` by the name of their tile. */
export const cutIntoTiles = (vertices) => {
  const linesByTile = new Map();
  const [[, lat]] = vertices;
  let simplified = vertices;
  for (const zoom of TILE_ZOOMS) {
    simplified = simplifyWithin(simplified, metresPerPixel(lat, zoom + 1));
    cutAtZoom(simplified, zoom, linesByTile);
  }
  return linesByTile;
};
