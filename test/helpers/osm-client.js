import { after, afterEach } from 'node:test';
import { startOsm } from '../../dev/osm/server.js';

export const timedPoint = (lat, lon, time = '2026-05-01T10:00:00Z') =>
  `<trkpt lat="${lat}" lon="${lon}"><time>${time}</time></trkpt>`;

export const gpxOf = (...segments) =>
  `<gpx><trk>${segments.map((points) => `<trkseg>${points}</trkseg>`).join('')}</trk></gpx>`;

/** A bare client of a stand-in OSM's API, as another program of Alice's would be. */
export const createOsmClient = (osm) => {
  const call = (path, { token = osm.issueToken('alice'), headers, ...init } = {}) =>
    fetch(osm.apiUrl + path, {
      ...init,
      headers: { Authorization: `Bearer ${token}`, ...headers },
    });

  const upload = ({
    content = gpxOf(timedPoint(1, 2)),
    name = 'walk.gpx',
    token,
    ...fields
  } = {}) => {
    const body = new FormData();
    const values = { description: 'A walk', visibility: 'trackable', ...fields };
    for (const [field, value] of Object.entries(values)) if (value !== null) body.set(field, value);
    body.set('file', new Blob([content]), name);
    return call('/gpx', { method: 'POST', body, token });
  };

  const listTraces = async () => (await (await call('/user/gpx_files.json')).json()).traces;

  return { call, upload, listTraces };
};

/** A stand-in OSM for one test file, reset after each test, and a client of it. */
export const startOsmWithClient = async (options) => {
  const osm = await startOsm(options);
  afterEach(osm.reset);
  after(osm.close);
  return { osm, ...createOsmClient(osm) };
};
