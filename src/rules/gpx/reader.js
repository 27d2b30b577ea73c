import { MAX_TAG_COUNT } from '@treadline/contract/trace-details.js';
import { MAX_TRACE_POINTS } from '@treadline/contract/track.js';
import { AppError } from '../app-error.js';
import { isOnEarth } from '../geo.js';
import { readFixes } from './backup-fixes.js';
import {
  BACKUP_ELEMENTS,
  damagedBackup,
  readMarkerRecord,
  readTraceRecord,
} from './backup-format.js';
import { MAX_NOTE_LENGTH, MAX_WAYPOINTS, shorten } from './limits.js';
import { createTimeReader, readTime } from './time.js';
import { createRecoveringWalker } from './xml-recovery.js';

// What programs write when they have no value. The year 1 is .NET's unset time.
const NO_VALUE = /^(|nan|null|none|undefined|-?inf(inity)?|0001-01-01.*)$/i;
// Garmin writes 1e25 for an unknown height.
const MAX_ELEVATION_M = 100_000;
const SHOWN_VALUE_LENGTH = 40;
/** What a decoder puts in place of bytes that are no letter in its encoding. */
const REPLACEMENT_CHARACTER = '\ufffd';

// Number('') is 0, which would put a point with no coordinates in the Gulf of Guinea.
const readNumber = (text) => {
  const value = +text;
  return value === 0 && text.trim() === '' ? NaN : value;
};

/**
 * @typedef {object} GpxFindings All that a GPX file holds, apart from its track points.
 * @property {string} creator
 * @property {string} title The document's own name, as are `description` and `keywords`.
 * @property {string} description
 * @property {string[]} keywords
 * @property {object[]} waypoints
 * @property {number} pointCount Every whole track point, usable or not.
 * @property {number} untimedCount
 * @property {{ [field: string]: { count: number, line: number, value: string } }} unreadable How
 *   many of each `position`, `time` and `elevation` made no sense, with the first of them.
 * @property {boolean} hasLostLetters Whether a name or note may have been decoded wrongly.
 * @property {boolean} isCutOff
 * @property {?number} damagedLine Where the first stretch of malformed XML was passed over.
 * @property {?object} backup The trace's record, if the file is from a backup.
 */

/** What was wrong with a file that could be read, each as `{ kind, count?, line?, value? }`. */
export const flawsOf = ({ unreadable, damagedLine, isCutOff }) =>
  [
    ...Object.entries(unreadable).map(([kind, first]) => ({ kind, ...first })),
    damagedLine !== null && { kind: 'damaged', line: damagedLine },
    isCutOff && { kind: 'cutOff' },
  ].filter(Boolean);

/**
 * Reads GPX 1.0 or 1.1 as its text arrives. `write` and `end` return the track points that they
 * completed, if these have a position and a time. Each has the `track` that it is in, as
 * `{ name, description }`. `found` is whole after `end`. Both throw an AppError that names what is
 * wrong with a file that cannot be read at all.
 */
export const createGpxReader = () => {
  /** @type {GpxFindings} */
  const found = {
    creator: '',
    title: '',
    description: '',
    keywords: [],
    waypoints: [],
    pointCount: 0,
    untimedCount: 0,
    unreadable: {},
    hasLostLetters: false,
    isCutOff: false,
    damagedLine: null,
    backup: null,
  };
  const readPointTime = createTimeReader();
  let completed = [];
  let isMeantAsBackup = false;
  let track = { name: '', description: '' };
  let segment = 0;
  let segmentStartSeq = 0;
  let place = null;
  let fillInFix = null;
  let isPlaceReadable = false;

  const noteUnreadable = (field, text) => {
    const value = shorten(text.trim(), SHOWN_VALUE_LENGTH);
    found.unreadable[field] ??= { count: 0, line: walker.line(), value };
    found.unreadable[field].count += 1;
  };

  const startSegment = () => {
    if (found.pointCount > segmentStartSeq) segment += 1;
    segmentStartSeq = found.pointCount;
  };

  const openPlace = ({ lat: latText, lon: lonText }) => {
    const lat = readNumber(latText);
    const lon = readNumber(lonText);
    place = {
      seq: found.pointCount,
      track,
      segment,
      timeMs: null,
      lat,
      lon,
      ele: null,
      accuracyM: null,
      speedMs: null,
    };
    isPlaceReadable = isOnEarth(place);
    if (!isPlaceReadable) noteUnreadable('position', `${latText ?? ''} ${lonText ?? ''}`);
  };

  const closePoint = () => {
    if (fillInFix !== null) fillInFix(place);
    found.pointCount += 1;
    // A backup must come back whole, however long the recording ran.
    if (found.pointCount > MAX_TRACE_POINTS && found.pointCount > (found.backup?.pointCount ?? 0)) {
      throw new AppError('files.import.tooManyPoints', { limit: MAX_TRACE_POINTS });
    }
    if (!isPlaceReadable) return;
    if (place.timeMs === null) found.untimedCount += 1;
    else completed.push(place);
  };

  const closeWaypoint = () => {
    if (isPlaceReadable && found.waypoints.push(place) > MAX_WAYPOINTS) {
      throw new AppError('files.import.tooManyWaypoints', { limit: MAX_WAYPOINTS });
    }
  };

  const ele = {
    text: (text) => {
      const value = readNumber(text);
      if (value <= MAX_ELEVATION_M && value >= -MAX_ELEVATION_M) place.ele = value;
      else if (Number.isNaN(value) && isPlaceReadable && !NO_VALUE.test(text.trim())) {
        noteUnreadable('elevation', text);
      }
    },
  };

  const pointTime = {
    text: (text) => {
      const timeMs = readPointTime(text);
      if (!Number.isNaN(timeMs)) place.timeMs = timeMs;
      else if (isPlaceReadable && !NO_VALUE.test(text.trim())) {
        noteUnreadable('time', text);
        isPlaceReadable = false;
      }
    },
  };

  /** An element whose text is meant for people. */
  const words = (take) => ({
    text: (text) => {
      found.hasLostLetters ||= text.includes(REPLACEMENT_CHARACTER);
      take(shorten(text.trim(), MAX_NOTE_LENGTH).normalize('NFC'));
    },
  });
  const placeWords = (field) => words((text) => (place[field] = text));
  const trackWords = (field) => words((text) => (track[field] = text));
  const fix = { open: (attributes) => (fillInFix = readFixes(attributes, place.seq)) };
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
      // A marker is as useful with no time, so a bad one does not cost it.
      time: { text: (text) => (place.timeMs = readTime(text.trim()) || null) },
      name: placeWords('name'),
      cmt: placeWords('comment'),
      desc: placeWords('description'),
      type: placeWords('type'),
      extensions: extensions(BACKUP_ELEMENTS.marker, {
        // A record names files, which only a restore brings along.
        text: (text) => (place.record = found.backup && readMarkerRecord(text)),
      }),
    },
  };

  const trk = {
    open: () => {
      track = { name: '', description: '' };
      // Some loggers write no `trkseg`, and two tracks must not be joined for that.
      startSegment();
    },
    children: {
      name: trackWords('name'),
      desc: trackWords('description'),
      trkseg: { open: startSegment, children: { trkpt } },
    },
  };

  // GPX 1.0 has these directly under the root.
  const documentWords = {
    name: words((text) => (found.title ||= text)),
    desc: words((text) => (found.description ||= text)),
    keywords: words((text) => found.keywords.length < MAX_TAG_COUNT && found.keywords.push(text)),
  };

  const metadata = {
    children: {
      ...documentWords,
      extensions: extensions(BACKUP_ELEMENTS.trace, {
        text: (text) => {
          if (found.pointCount === 0) found.backup = readTraceRecord(text);
        },
      }),
    },
  };

  const walker = createRecoveringWalker({
    open: (attributes) => {
      found.creator = attributes.creator ?? '';
      isMeantAsBackup ||= 'xmlns:treadline' in attributes;
    },
    children: { ...documentWords, metadata, wpt, trk },
  });

  const write = (text) => {
    completed = [];
    walker.write(text);
    return completed;
  };

  const end = () => {
    completed = [];
    Object.assign(found, walker.end());
    if ((isMeantAsBackup || found.backup) && flawsOf(found).length > 0) throw damagedBackup();
    return completed;
  };

  return { write, end, found };
};
