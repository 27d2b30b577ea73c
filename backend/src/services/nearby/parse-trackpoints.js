import { SaxesParser } from 'saxes';
import { osmUnreadable } from '../osm/osm-errors.js';

const TRACK_FIELDS = ['name', 'desc', 'url'];

/**
 * Reads the GPX that /trackpoints returns.
 * @returns {{ name?, desc?, url?, segments: { lat, lon, timeMs }[][] }[]} `timeMs` may be NaN.
 */
export const parseTrackpoints = (gpx) => {
  const parser = new SaxesParser();
  const tracks = [];
  const openNames = [];
  let segment;
  let text = '';

  parser.on('opentag', ({ name, attributes: { lat, lon } }) => {
    if (openNames.length === 0 && name !== 'gpx') parser.fail('not GPX');
    openNames.push(name);
    text = '';
    if (name === 'trk') tracks.push({ segments: [] });
    if (name === 'trkseg') tracks.at(-1).segments.push((segment = []));
    if (name === 'trkpt') {
      const point = { lat: Number(lat), lon: Number(lon), timeMs: NaN };
      if (!Number.isFinite(point.lat + point.lon)) parser.fail('a point has no position');
      segment.push(point);
    }
  });
  parser.on('closetag', ({ name }) => {
    openNames.pop();
    const parentName = openNames.at(-1);
    if (parentName === 'trkpt' && name === 'time') segment.at(-1).timeMs = Date.parse(text.trim());
    if (parentName === 'trk' && TRACK_FIELDS.includes(name)) tracks.at(-1)[name] = text.trim();
  });
  for (const event of ['text', 'cdata']) parser.on(event, (more) => (text += more));

  try {
    parser.write(gpx).close();
  } catch (cause) {
    throw osmUnreadable(cause);
  }
  return tracks;
};
