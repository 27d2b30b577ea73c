import { unescape } from 'node:querystring';
import { findRuns } from './find-runs.js';
import { parseTrackpoints } from './parse-trackpoints.js';

const POINTS_PER_PAGE = 5_000;
const TRACE_PATH = /\/user\/([^/]+)\/traces\/(\d+)$/;

/** Only the path is taken from the reply, so a link always leads to OpenStreetMap. */
const describeLink = (url, osmUrl) => {
  const [path, user, id] = TRACE_PATH.exec(url) ?? [];
  return path && { id: Number(id), user: unescape(user), url: `${osmUrl}${path}` };
};

const describeTrack = ({ name, desc, url, segments }, osmUrl) => {
  const timesMs = segments
    .flat()
    .map(({ timeMs }) => timeMs)
    .filter(Number.isFinite);
  if (timesMs.length === 0) return { kind: 'anonymous' };
  return {
    kind: (name ?? desc ?? url) === undefined ? 'trackable' : 'identifiable',
    name,
    description: desc,
    ...describeLink(url, osmUrl),
    startedAt: new Date(Math.min(...timesMs)).toISOString(),
    endedAt: new Date(Math.max(...timesMs)).toISOString(),
  };
};

/** Turns a page of OpenStreetMap's /trackpoints into the reply of GET /nearby. */
export const describePage = ({ gpx, hasNextLink, bbox, osmUrl }) => {
  const points = [];
  const traces = [];

  for (const track of parseTrackpoints(gpx)) {
    const trace = { ...describeTrack(track, osmUrl), segments: [] };
    for (const segment of track.segments.filter(({ length }) => length > 0)) {
      // Anonymous points come in no order. They are one run, which is never drawn as a line.
      const isLine = trace.kind !== 'anonymous';
      const runs = isLine ? findRuns(segment, bbox) : [{ start: 0, count: segment.length }];
      for (const run of runs) trace.segments.push({ ...run, start: points.length + run.start });
      for (const { lat, lon } of segment) points.push({ lat, lon });
    }
    if (trace.segments.length > 0) traces.push(trace);
  }
  return { points, hasMore: hasNextLink || points.length >= POINTS_PER_PAGE, traces };
};
