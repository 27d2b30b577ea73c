import { destination, wrapLon } from './geo.js';

const CORNER_COUNT = 72;

/**
 * A circle of true size on the ground, as a closed GeoJSON ring. Longitudes run on past 180°
 * instead of jumping, and a ring that goes around a pole is closed over that pole.
 */
export const circleRing = ({ lat, lon, radiusM }) => {
  const ring = [];
  let previousLon = lon;
  for (let corner = 0; corner <= CORNER_COUNT; corner += 1) {
    const edge = destination({ lat, lon }, (-2 * Math.PI * corner) / CORNER_COUNT, radiusM);
    previousLon += wrapLon(edge.lon - previousLon);
    ring.push([previousLon, edge.lat]);
  }
  const [first] = ring;
  const isAroundPole = Math.abs(previousLon - first[0]) > 180;
  if (!isAroundPole) return [...ring.slice(0, -1), first];
  const poleLat = 90 * Math.sign(lat);
  return [...ring, [previousLon, poleLat], [first[0], poleLat], first];
};
