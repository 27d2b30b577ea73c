import { SaxesParser } from 'saxes';
import { isOnEarth } from '../../src/rules/geo.js';

// A night between two days of a file is cut to this, which the recorder still takes for a gap.
const LONGEST_WAIT_S = 120;

const readTrackPoints = (gpxText) => {
  const points = [];
  const parser = new SaxesParser({ xmlns: true });
  let children = {};
  let text = '';
  parser.on('opentag', ({ local }) => {
    if (local === 'trkpt') children = {};
    text = '';
  });
  parser.on('text', (part) => (text += part));
  parser.on('closetag', ({ local, attributes: { lat, lon } }) => {
    children[local] = text.trim();
    if (local !== 'trkpt') return;
    const ele = parseFloat(children.ele);
    points.push({
      place: {
        lat: parseFloat(lat?.value),
        lon: parseFloat(lon?.value),
        ele: Number.isNaN(ele) ? null : ele,
      },
      timeMs: Date.parse(children.time),
    });
  });
  parser.write(gpxText).close();
  return points.filter(({ place }) => isOnEarth(place));
};

/**
 * Takes the walker's place and follows a file's track at the file's own pace, or at a point a
 * second where it has no times. Between two points there is no fix. At the end it stands still.
 */
export const createGpxPlayer = (gpxText) => {
  const points = readTrackPoints(gpxText);
  if (points.length === 0) throw new Error('it has no track points');
  let next = 0;
  let waitS = 0;

  const place = () => points[Math.max(0, next - 1)].place;

  const passSecond = (paceMs) => {
    if (paceMs === 0 || next === points.length) return { ...place(), speedMs: 0 };
    waitS -= 1;
    if (waitS > 0) return null;
    next += 1;
    const gapS = Math.round((points[next]?.timeMs - points[next - 1].timeMs) / 1000);
    waitS = Math.min(gapS || 1, LONGEST_WAIT_S);
    return { ...place(), speedMs: null };
  };

  return { place, passSecond, save: () => ({ origin: place() }) };
};
