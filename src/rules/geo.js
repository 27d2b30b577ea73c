const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export const metresPerDegreeEast = (lat) => METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);

export const isOnEarth = ({ lat, lon }) =>
  Number.isFinite(lat) && Number.isFinite(lon) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

/** From GeoJSON's pair. */
export const toPlace = ([lon, lat]) => ({ lat, lon });

/** Brings a longitude, or a difference of two, into -180..180. */
export const wrapLon = (lon) => lon - 360 * Math.round(lon / 360);

/** Haversine distance: https://en.wikipedia.org/wiki/Haversine_formula */
export const distanceM = (from, to) => {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = northward * northward + narrowing * eastward * eastward;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine < 1 ? haversine : 1));
};

/** The direction in which the shortest way sets off, clockwise from north. */
export const bearingRad = (from, to) => {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const turn = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  return Math.atan2(
    Math.sin(turn) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(turn),
  );
};

/** Where a journey of `lengthM` along a great circle ends. */
export const destination = (from, headingRad, lengthM) => {
  const arc = lengthM / EARTH_RADIUS_M;
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const northward = Math.sin(arc) * Math.cos(headingRad);
  // A unit vector, with x through the start's meridian. Unlike asin, this stays exact at the poles.
  const x = Math.cos(fromLat) * Math.cos(arc) - Math.sin(fromLat) * northward;
  const y = Math.sin(arc) * Math.sin(headingRad);
  const z = Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * northward;
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lon: wrapLon(from.lon + Math.atan2(y, x) / RADIANS_PER_DEGREE),
  };
};

/** How close the shortest way between two positions comes to a place. */
export const distanceToLegM = (place, from, to) => {
  const arc = distanceM(from, place) / EARTH_RADIUS_M;
  const angle = bearingRad(from, place) - bearingRad(from, to);
  const alongM = Math.atan2(Math.sin(arc) * Math.cos(angle), Math.cos(arc)) * EARTH_RADIUS_M;
  if (alongM <= 0 || alongM >= distanceM(from, to)) {
    return Math.min(arc * EARTH_RADIUS_M, distanceM(to, place));
  }
  return Math.abs(Math.asin(Math.sin(arc) * Math.sin(angle))) * EARTH_RADIUS_M;
};

/** Bounds are [west, south, east, north]; they cross 180° by running past it. */
export const boundsOverlap = (a, b) =>
  a[1] <= b[3] &&
  b[1] <= a[3] &&
  Math.abs(wrapLon((a[0] + a[2] - b[0] - b[2]) / 2)) <= (a[2] - a[0] + b[2] - b[0]) / 2;

export const joinBounds = (a, b) =>
  a.map((edge, side) => (side < 2 ? Math.min : Math.max)(edge, b[side]));

export const circleBounds = ({ lat, lon, radiusM }) => {
  const halfHeight = radiusM / METRES_PER_DEGREE;
  const polewardLat = Math.min(90, Math.abs(lat) + halfHeight);
  const halfWidth = Math.min(180, halfHeight / Math.cos(polewardLat * RADIANS_PER_DEGREE));
  return [
    lon - halfWidth,
    Math.max(-90, lat - halfHeight),
    lon + halfWidth,
    Math.min(90, lat + halfHeight),
  ];
};
