import { unescape } from 'node:querystring';
import { NEARBY_POINTS_PER_PAGE } from '@treadline/contract/nearby.js';
import { findRuns, findUsualSpeedMps } from './find-runs.js';
import { parseTrackpoints } from './parse-trackpoints.js';

const TRACE_PATH = /\/user\/([^/]+)\/traces\/(\d+)$/;

/** Only the path is taken from the reply, so a link always leads to OpenStreetMap. */
const describeLink = (url, osmUrl) => {
  const [path, user, id] = TRACE_PATH.exec(url) ?? [];
  return path && { id: Number(id), user: unescape(user), url: `${osmUrl}${path}` };
};

const describeTiming = (segments, bbox) => {
  const timesMs = segments
    .flat()
    .map(({ timeMs }) => timeMs)
    .filter(Number.isFinite);
  if (timesMs.length === 0) return null;
  return {
    startedAt: new Date(Math.min(...timesMs)).toISOString(),
    endedAt: new Date(Math.max(...timesMs)).toISOString(),
    speedMps: findUsualSpeedMps(segments, bbox),
  };
};

/** Old traces can lack times, so a name or a link decides first. */
const describeTrack = ({ name, desc, url, segments }, bbox, osmUrl) => {
  const timing = describeTiming(segments, bbox);
  if ((name ?? desc ?? url) === undefined) {
    return { kind: timing ? 'trackable' : 'anonymous', ...timing };
  }
  return { kind: 'identifiable', name, description: desc, ...describeLink(url, osmUrl), ...timing };
};

/** Turns a page of OpenStreetMap's /trackpoints into the reply of GET /nearby. */
export const describePage = ({ gpx, hasNextLink, bbox, osmUrl }) => {
  const points = [];
  const traces = [];

  for (const track of parseTrackpoints(gpx)) {
    const trace = { ...describeTrack(track, bbox, osmUrl), segments: [] };
    for (const segment of track.segments.filter(({ length }) => length > 0)) {
      // Anonymous points come in no order. They are one run, which is never drawn as a line.
      const isLine = trace.kind !== 'anonymous';
      const runs = isLine ? findRuns(segment, bbox) : [{ start: 0, count: segment.length }];
      for (const run of runs) trace.segments.push({ ...run, start: points.length + run.start });
      for (const { lat, lon } of segment) points.push({ lat, lon });
    }
    if (trace.segments.length > 0) traces.push(trace);
  }
  return { points, hasMore: hasNextLink || points.length >= NEARBY_POINTS_PER_PAGE, traces };
};
