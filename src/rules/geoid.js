import { inflateSync, strToU8 } from 'fflate';
import { CELLS_PER_DEGREE, ROWS, UNITS_PER_METRE } from './geoid-table.js';

/** A journey crosses few rows, so each is unpacked when it is first needed. */
const unpackedRows = [];

const unpack = (text) => {
  const rises = Int8Array.from(inflateSync(strToU8(atob(text), true)));
  let height = 0;
  return Array.from(rises, (rise) => (height += rise) / UNITS_PER_METRE);
};

/** The value at a position between two whole ones, on the straight line between theirs. */
const interpolate = (position, valueAt) => {
  const below = valueAt(Math.floor(position));
  return below + (position % 1) * (valueAt(Math.ceil(position)) - below);
};

/** How far sea level lies above the WGS 84 ellipsoid. */
export const geoidHeightM = ({ lat, lon }) =>
  interpolate((lat + 90) * CELLS_PER_DEGREE, (row) => {
    unpackedRows[row] ??= unpack(ROWS[row]);
    return interpolate((lon + 180) * CELLS_PER_DEGREE, (column) => unpackedRows[row][column]);
  });
