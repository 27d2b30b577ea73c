import { createGpxReader } from '../../src/rules/gpx/reader.js';

// A night between two days of a file is cut to this, which the recorder still takes for a gap.
const LONGEST_WAIT_S = 120;

/**
 * Takes the walker's place and follows a file's track at the file's own pace. Between two points
 * there is no fix. At the end it stands still.
 */
export const createGpxPlayer = (gpxText) => {
  const reader = createGpxReader();
  const points = reader.write(gpxText).concat(reader.end());
  if (points.length === 0) throw new Error('The file has no track points with a time.');
  let next = 0;
  let waitS = 0;

  const place = () => {
    const { lat, lon, ele } = points[Math.max(0, next - 1)];
    return { lat, lon, ele };
  };

  const passSecond = (paceMps) => {
    if (paceMps === 0 || next === points.length) return { ...place(), speedMs: 0 };
    waitS -= 1;
    if (waitS > 0) return null;
    next += 1;
    const gapS = Math.round((points[next]?.timeMs - points[next - 1].timeMs) / 1000);
    waitS = Math.min(gapS || 1, LONGEST_WAIT_S);
    return { ...place(), speedMs: null };
  };

  return { place, passSecond, save: () => ({ origin: place() }) };
};
