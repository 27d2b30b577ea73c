// Fits a track into a box on screen: a map's frame, a small outline or an elevation chart.
import { RADIANS_PER_DEGREE, circleBounds, joinBounds } from '../geo.js';

/** A chart spans at least this, so that the noise of a flat walk does not look like hills. */
const MIN_CHART_RANGE_M = 30;

const MIN_FRAME_RADIUS_M = 100;

const toPath = (corners) =>
  `M${corners.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

const extentOf = (values) => {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { min, max, middle: (min + max) / 2, span: max - min };
};

/** Widens the bounds of a tiny track, so that the map still shows the streets around it. */
export const framedBounds = (bounds) => {
  const [west, south, east, north] = bounds;
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const smallest = circleBounds({ ...centre, radiusM: MIN_FRAME_RADIUS_M });
  return joinBounds(bounds, smallest);
};

/** Lines of [lon, lat], true to shape, in a square that is centred on `framedLines`. */
export const outlinePath = (lines, size, framedLines = lines) => {
  const lons = extentOf(framedLines.flat().map(([lon]) => lon));
  const lats = extentOf(framedLines.flat().map(([, lat]) => lat));
  const narrowing = Math.cos(lats.middle * RADIANS_PER_DEGREE);
  const scale = size / (Math.max(lons.span * narrowing, lats.span) || 1);
  const toCorner = ([lon, lat]) => [
    size / 2 + (lon - lons.middle) * narrowing * scale,
    size / 2 - (lat - lats.middle) * scale,
  ];
  return lines.map((line) => toPath(line.map(toCorner))).join('');
};

export const samplesWithin = (profile, { fromSeq, toSeq }) =>
  profile.filter(({ seq }) => seq >= fromSeq && seq <= toSeq);

export const elevationExtent = (samples) => extentOf(samples.map(({ ele }) => ele));

/** Places the samples of a profile, each `{ seq, distanceM, ele }`, by distance and height. */
export const createChartLayout = (profile, { width, height, margin }) => {
  const along = extentOf(profile.map(({ distanceM }) => distanceM));
  const heights = elevationExtent(profile);
  const xScale = (width - 2 * margin) / (along.span || 1);
  const yScale = (height - 2 * margin) / Math.max(heights.span, MIN_CHART_RANGE_M);
  const placeOf = ({ distanceM, ele }) => [
    margin + (distanceM - along.min) * xScale,
    height / 2 - (ele - heights.middle) * yScale,
  ];
  const floorUnder = (sample) => [placeOf(sample)[0], height];

  return {
    placeOf,
    linePath: (samples) => toPath(samples.map(placeOf)),
    areaPath: (samples) =>
      toPath([floorUnder(samples[0]), ...samples.map(placeOf), floorUnder(samples.at(-1))]),
    nearestTo: (x, samples) => {
      const gap = (sample) => Math.abs(placeOf(sample)[0] - x);
      return samples.reduce((nearest, sample) => (gap(sample) < gap(nearest) ? sample : nearest));
    },
  };
};
