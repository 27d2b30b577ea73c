import { createTimeWriter } from './time.js';
import { attributeText, textElement } from './xml-text.js';

export const GPX_CREATOR = 'Treadline';
export const GPX_MIME_TYPE = 'application/gpx+xml';

const ROUNDS_TO_180 = 179.99999995;
// From here on toFixed writes an exponent, which the schema's decimals do not allow.
const LARGEST_DECIMAL = 1e21;

// The schema's longitudes stop short of 180, and -180 is the same meridian.
const place = ({ lat, lon, ele }) =>
  `lat="${lat.toFixed(7)}" lon="${(lon < ROUNDS_TO_180 ? lon : -180).toFixed(7)}">` +
  (ele !== null && ele < LARGEST_DECIMAL && ele > -LARGEST_DECIMAL
    ? `<ele>${ele.toFixed(2)}</ele>`
    : '');

const linkElement = ({ href, type }) =>
  `<link href="${attributeText(href)}">${textElement('type', type)}</link>`;

/**
 * Writes one GPX 1.1 track, a piece at a time: `begin`, `points` for each page, then `end`. Each
 * returns the next piece of text. Nothing is written that was not handed in: no bounds, totals or
 * creation time, which could tell of points that were withheld.
 *
 * @param extension Adds markup of another namespace: `{ namespace, metadata, waypoint(waypoint),
 *   points(page) }`, of which the last goes in the page's first point. Only a backup has one.
 */
export const createGpxWriter = (extension = null) => {
  const writeTime = createTimeWriter();
  let openSegment = null;

  const writeWaypoint = (waypoint) =>
    `<wpt ${place(waypoint)}` +
    (waypoint.timeMs === null ? '' : `<time>${writeTime(waypoint.timeMs)}</time>`) +
    textElement('name', waypoint.name) +
    textElement('cmt', waypoint.comment) +
    textElement('desc', waypoint.description) +
    (waypoint.link ? linkElement(waypoint.link) : '') +
    textElement('type', waypoint.type) +
    `${extension?.waypoint(waypoint) ?? ''}</wpt>\n`;

  const begin = ({ name, description, waypoints = [] }) =>
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
    `<gpx version="1.1" creator="${GPX_CREATOR}" xmlns="http://www.topografix.com/GPX/1/1"` +
    (extension ? ` ${extension.namespace}>\n<metadata>${extension.metadata}</metadata>\n` : '>\n') +
    waypoints.map(writeWaypoint).join('') +
    `<trk>${textElement('name', name)}${textElement('desc', description)}\n`;

  /** Makes the next point start a `trkseg`, whatever its segment. */
  const endSegment = () => {
    const text = openSegment === null ? '' : '</trkseg>\n';
    openSegment = null;
    return text;
  };

  const points = (page) => {
    let text = '';
    for (let index = 0; index < page.length; index += 1) {
      const point = page[index];
      if (point.segment !== openSegment) {
        text += `${endSegment()}<trkseg>\n`;
        openSegment = point.segment;
      }
      const more = index === 0 && extension !== null ? extension.points(page) : '';
      text += `<trkpt ${place(point)}<time>${writeTime(point.timeMs)}</time>${more}</trkpt>\n`;
    }
    return text;
  };

  const nextTrack = (name) => `${endSegment()}</trk>\n<trk>${textElement('name', name)}\n`;

  return { begin, points, endSegment, nextTrack, end: () => `${endSegment()}</trk>\n</gpx>\n` };
};
