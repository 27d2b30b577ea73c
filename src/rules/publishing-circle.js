import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { destination } from './geo.js';

const PUBLISHING_MARGIN_M = 200;
const CELLS_PER_DEGREE = 100;

/**
 * The offset hangs on the zone's grid cell, not on the zone, because offsets drawn afresh for each
 * edit or device would average out to the true centre.
 */
const secretCentre = (zone, secret) => {
  const cell = [zone.lat, zone.lon].map((degrees) => Math.floor(degrees * CELLS_PER_DEGREE));
  const hash = sha256(utf8ToBytes([secret, ...cell].join(':')));
  const draw = (index) => new DataView(hash.buffer, hash.byteOffset).getUint32(4 * index) / 2 ** 32;
  // The square root makes the draw uniform over the disc's area.
  return destination(zone, 2 * Math.PI * draw(0), PUBLISHING_MARGIN_M * Math.sqrt(draw(1)));
};

/**
 * The circle that is cut from anything uploaded or shared. Tracks that end on a circle give away
 * its centre, so this one is wider than the zone and secretly off-centre.
 */
export const publishingCircle = (zone, secret) => {
  const { lat, lon, radiusM } = zone;
  if (zone.hasPublishingCircle === false) return { zone, lat, lon, radiusM };
  // Before the first sync brings the secret, cover every circle that it could give.
  if (!secret) return { zone, lat, lon, radiusM: radiusM + 2 * PUBLISHING_MARGIN_M };
  return { zone, ...secretCentre(zone, secret), radiusM: radiusM + PUBLISHING_MARGIN_M };
};

export const publishingCircles = ({ zones, publishingSecret }) =>
  zones.map((zone) => publishingCircle(zone, publishingSecret));
