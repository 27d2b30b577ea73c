import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { UNITS_PER_DEGREE } from '../track/stored-points.js';

const BYTES_PER_POINT = 16;

/**
 * Identifies an imported file by what it says and not by its bytes, so that packing, line endings
 * and the spelling of numbers and times make no difference. That is also a sixth as much to hash.
 */
export const createContentHash = () => {
  const hash = sha256.create();

  const addPoints = (points) => {
    const fields = new DataView(new ArrayBuffer(points.length * BYTES_PER_POINT));
    points.forEach(({ timeMs, lat, lon }, index) => {
      const at = index * BYTES_PER_POINT;
      fields.setFloat64(at, timeMs ?? 0);
      fields.setInt32(at + 8, Math.round(lat * UNITS_PER_DEGREE));
      fields.setInt32(at + 12, Math.round(lon * UNITS_PER_DEGREE));
    });
    hash.update(new Uint8Array(fields.buffer));
  };

  const finish = ({ trackName, waypoints }) => {
    addPoints(waypoints);
    return bytesToHex(hash.update(utf8ToBytes(trackName)).digest());
  };

  return { addPoints, finish };
};
