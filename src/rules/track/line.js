import simplify from 'simplify-js';
import { METRES_PER_DEGREE, metresPerDegreeEast } from '../geo.js';
import { unwrappedLon } from './stored-points.js';

// A line is `{ vertices, errorM }`. A vertex is `[lon, lat, segment]`, and `errorM` is how far the
// line may stray from the points that it stands for.

const SIMPLIFY_ATTEMPTS = 5;
const MIN_TOLERANCE_M = 0.25;

export const lineOfPoints = (points) => ({
  vertices: points.map((point) => [unwrappedLon(point), point.lat, point.segment]),
  errorM: 0,
});

export const joinLines = (lines) => ({
  vertices: lines.flatMap((line) => line.vertices),
  errorM: lines.reduce((worstM, line) => Math.max(worstM, line.errorM), 0),
});

const bySegment = (vertices, convert) => {
  const runs = [];
  let segment = null;
  for (const vertex of vertices) {
    if (vertex[2] !== segment) runs.push([]);
    segment = vertex[2];
    runs[runs.length - 1].push(convert(vertex));
  }
  return runs;
};

/** Keeps both ends and evenly spaced vertices between them, with no regard for shape. */
export const thinVertices = (vertices, maxCount) => {
  if (vertices.length <= maxCount) return vertices;
  const stride = (vertices.length - 1) / (maxCount - 1);
  return Array.from({ length: maxCount }, (_, index) => vertices[Math.round(index * stride)]);
};

const toFlatRuns = (vertices, metresEast) =>
  bySegment(vertices, (vertex) => ({
    x: vertex[0] * metresEast,
    y: vertex[1] * METRES_PER_DEGREE,
    vertex,
  }));

export const simplifyWithin = (vertices, toleranceM) =>
  toFlatRuns(vertices, metresPerDegreeEast(vertices[0][1]))
    .flatMap((run) => simplify(run, toleranceM))
    .map(({ vertex }) => vertex);

/** The closest line to the given one that has at most `maxCount` vertices. */
export const simplifyLine = (line, [west, south, east, north], maxCount) => {
  if (line.vertices.length <= maxCount) return line;
  const metresEast = metresPerDegreeEast((south + north) / 2);
  const diagonalM = Math.hypot((east - west) * metresEast, (north - south) * METRES_PER_DEGREE);
  let runs = toFlatRuns(line.vertices, metresEast);
  let toleranceM = Math.max(MIN_TOLERANCE_M, diagonalM / (4 * maxCount));
  let { errorM } = line;
  for (let attempt = 0; attempt < SIMPLIFY_ATTEMPTS; attempt += 1) {
    runs = runs.map((run) => simplify(run, toleranceM));
    errorM += toleranceM;
    const kept = runs.flat();
    if (kept.length <= maxCount) return { vertices: kept.map(({ vertex }) => vertex), errorM };
    toleranceM *= 2;
  }
  // Very many segments, or laps of one place: no tolerance that keeps the shape is enough.
  const vertices = runs.flat().map(({ vertex }) => vertex);
  return { vertices: thinVertices(vertices, maxCount), errorM: diagonalM };
};

/** GeoJSON MultiLineString coordinates. A segment of one point has no line. */
export const toCoordinates = (vertices) =>
  bySegment(vertices, ([lon, lat]) => [lon, lat]).filter((run) => run.length > 1);
