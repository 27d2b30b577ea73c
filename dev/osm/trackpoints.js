import { readBbox } from './bbox.js';
import { xml } from './markup.js';
import { Refusal } from './refusal.js';
import { formatTime, tracePath, XML_DECLARATION } from './replies.js';

export const POINTS_PER_PAGE = 5000;

const GPX_OPENING =
  '<gpx version="1.0" creator="OpenStreetMap.org" xmlns="http://www.topografix.com/GPX/1/0">\n';

const isServed = ({ visibility }) => visibility === 'identifiable' || visibility === 'trackable';

/** The newest traces come first. The points of private and public ones are not served at all. */
const findGroups = (traces, isInBox) =>
  traces
    .filter(isServed)
    .sort((a, b) => b.id - a.id)
    .map((trace) => ({
      trace,
      points: trace.points
        .filter(isInBox)
        .sort((a, b) => a.segment - b.segment || a.timeMs - b.timeMs),
    }));

const cutPage = (groups, page) => {
  let offset = page * POINTS_PER_PAGE;
  return groups.flatMap(({ trace, points }) => {
    const onPage = points.slice(Math.max(0, offset), Math.max(0, offset + POINTS_PER_PAGE));
    offset -= points.length;
    return onPage.length > 0 ? [{ trace, points: onPage }] : [];
  });
};

const writeIdentity = (trace) => xml`    <name>${trace.name}</name>
    <desc>${trace.description}</desc>
    <url>${tracePath(trace)}</url>\n`;

/** Only a change of segment breaks the line. Leaving the box and coming back does not. */
const writePoint = ({ lat, lon, timeMs, segment }, index, points) =>
  (index > 0 && segment !== points[index - 1].segment ? '    </trkseg>\n    <trkseg>\n' : '') +
  `      <trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">\n` +
  (timeMs === undefined ? '' : `        <time>${formatTime(timeMs)}</time>\n`) +
  '      </trkpt>\n';

const writeTrack = ({ trace, points }) =>
  `  <trk>\n${trace.visibility === 'identifiable' ? writeIdentity(trace) : ''}` +
  `    <trkseg>\n${points.map(writePoint).join('')}    </trkseg>\n  </trk>\n`;

/** One page of /trackpoints, as GPX 1.0. */
export const writeTrackpoints = (traces, query) => {
  const page = Number.parseInt(query.page, 10) || 0;
  if (page < 0) throw new Refusal(400, 'Page number must be greater than or equal to 0');
  const tracks = cutPage(findGroups(traces, readBbox(query.bbox)), page).map(writeTrack);
  return `${XML_DECLARATION}${GPX_OPENING}${tracks.join('')}</gpx>\n`;
};
