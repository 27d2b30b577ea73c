import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { roundDegrees } from '../track/stored-points.js';

const UUID_GROUPS = /^(.{8})(.{4})(.{4})(.{4})(.{12}).*/;

/**
 * Identifies an outing by its ends, extent and number of points, before any zone is taken out. So
 * names, packing, the spelling of numbers and the phone's zones make no difference.
 */
export const contentHashOf = ({ first, last, bounds, pointCount }) => {
  const degrees = [first.lat, first.lon, last.lat, last.lon, ...bounds].map(roundDegrees);
  const content = [first.timeMs, last.timeMs, pointCount, ...degrees].join();
  return bytesToHex(sha256(utf8ToBytes(content)));
};

/**
 * The same on all of a user's phones. It becomes the file's public name, and without the secret it
 * could be used to test guesses at a hidden first or last point.
 */
export const uploadKeyOf = (contentHash, publishingSecret) =>
  bytesToHex(hmac(sha256, utf8ToBytes(publishingSecret), utf8ToBytes(contentHash))).replace(
    UUID_GROUPS,
    '$1-$2-$3-$4-$5',
  );
