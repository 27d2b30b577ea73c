import { MAX_TRACE_POINTS } from '@treadline/contract/track.js';
import { AppError } from '../app-error.js';
import { isOnEarth } from '../geo.js';
import { BACKUP_ELEMENTS, readFix, readMarkerRecord, readTraceRecord } from './backup-format.js';
import { MAX_NOTE_LENGTH, MAX_WAYPOINTS, shorten } from './limits.js';
import { readTime } from './time.js';
import { createXmlWalker } from './xml-walker.js';

// What programs write when they have no value. The year 1 is .NET's unset time.
const NO_VALUE = /^(|nan|null|none|undefined|-?inf(inity)?|0001-01-01.*)$/i;
// Garmin writes 1e25 for an unknown height.
const MAX_ELEVATION_M = 100_000;
const SHOWN_VALUE_LENGTH = 40;

// Number('') is 0, which would put a point with no coordinates in the Gulf of Guinea.
const readNumber = (text) => {
  const value = +text;
  return value === 0 && text.trim() === '' ? NaN : value;
};

/**
 * Reads GPX 1.0 or 1.1 as its text arrives. `write` returns the timed track points that the text
 * completed. `found` fills with everything else, and is whole after `end`. Both throw an AppError
 * that names what is wrong with the file.
 */
export const createGpxReader = () => {
  const found = {
    creator: '',
    trackName: '',
    title: '',
    waypoints: [],
    pointCount: 0,
    untimedCount: 0,
    backup: null,
  };
  let completed = [];
  let segment = -1;
  let place = null;

  const badValue = (code, text) =>
    new AppError(code, { line: walker.line(), value: shorten(text, SHOWN_VALUE_LENGTH) });

  const openPlace = ({ lat, lon }) => {
    place = {
      seq: found.pointCount,
      segment,
      timeMs: null,
      lat: readNumber(lat),
      lon: readNumber(lon),
      ele: null,
      accuracyM: null,
      speedMs: null,
    };
    if (!isOnEarth(place)) throw badValue('files.import.badPosition', `${lat ?? ''} ${lon ?? ''}`);
  };

  const closePoint = () => {
    found.pointCount += 1;
    // A backup must come back whole, however long the recording ran.
    if (found.pointCount > MAX_TRACE_POINTS && found.pointCount > (found.backup?.pointCount ?? 0)) {
      throw new AppError('files.import.tooManyPoints', { limit: MAX_TRACE_POINTS });
    }
    if (place.timeMs === null) found.untimedCount += 1;
    else completed.push(place);
  };

  const closeWaypoint = () => {
    if (found.waypoints.push(place) > MAX_WAYPOINTS) {
      throw new AppError('files.import.tooManyWaypoints', { limit: MAX_WAYPOINTS });
    }
  };

  const ele = {
    text: (text) => {
      const value = readNumber(text);
      if (Math.abs(value) <= MAX_ELEVATION_M) place.ele = value;
      else if (Number.isNaN(value) && !NO_VALUE.test(text)) {
        throw badValue('files.import.badElevation', text);
      }
    },
  };

  const pointTime = {
    text: (text) => {
      const timeMs = readTime(text);
      if (!Number.isNaN(timeMs)) place.timeMs = timeMs;
      else if (!NO_VALUE.test(text)) throw badValue('files.import.badTime', text);
    },
  };

  const fix = { open: (attributes) => readFix(attributes, place) };
  const first = (field) => ({ text: (text) => (found[field] ||= text) });
  const placeText = (field) => ({
    text: (text) => (place[field] = shorten(text, MAX_NOTE_LENGTH)),
  });
  const extensions = (name, node) => ({ children: { [name]: node } });

  const trkpt = {
    open: openPlace,
    close: closePoint,
    children: { ele, time: pointTime, extensions: extensions(BACKUP_ELEMENTS.fix, fix) },
  };

  const wpt = {
    open: openPlace,
    close: closeWaypoint,
    children: {
      ele,
      // A marker is as useful with no time, so a bad one does not cost the whole file.
      time: { text: (text) => (place.timeMs = readTime(text) || null) },
      name: placeText('name'),
      cmt: placeText('comment'),
      desc: placeText('description'),
      type: placeText('type'),
      extensions: extensions(BACKUP_ELEMENTS.marker, {
        text: (text) => (place.record = readMarkerRecord(text)),
      }),
    },
  };

  const metadata = {
    children: {
      name: first('title'),
      extensions: extensions(BACKUP_ELEMENTS.trace, {
        text: (text) => {
          if (found.pointCount === 0) found.backup = readTraceRecord(text);
        },
      }),
    },
  };

  const trkseg = { open: () => (segment += 1), children: { trkpt } };
  const trk = { children: { name: first('trackName'), trkseg } };
  const walker = createXmlWalker({
    open: ({ creator = '' }) => (found.creator = creator),
    children: { name: first('title'), metadata, wpt, trk },
  });

  const write = (text) => {
    completed = [];
    walker.write(text);
    return completed;
  };

  return { write, end: walker.end, found };
};
