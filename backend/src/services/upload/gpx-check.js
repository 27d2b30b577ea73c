import { MAX_TRACE_POINTS } from '@treadline/contract/track.js';
import { createHeldXmlCounter, MAX_XML_DEPTH } from '@treadline/contract/xml-limits.js';
import { SaxesParser } from 'saxes';
import { ApiError } from '../../utils/api-error.js';

const notGpx = (problem) => new ApiError('not_gpx', `file: ${problem}`, { field: 'file' });

const tooManyPoints = () =>
  new ApiError('too_large', `file: has over ${MAX_TRACE_POINTS.toLocaleString('en')} points`, {
    field: 'file',
  });

/** OpenStreetMap reads no other form of number, such as one with an exponent. */
const DECIMAL = /^\s*[-+]?(\d+(\.\d*)?|\.\d+)\s*$/;

const isWithin = (text, limitDeg) => DECIMAL.test(text) && Math.abs(Number(text)) <= limitDeg;

/**
 * Checks, chunk by chunk, that OpenStreetMap will be able to import a file. It accepts any bytes
 * with an id, then silently deletes a trace that is malformed, too long or has no usable point.
 * It skips a point that lacks a time or a valid position, and keeps the rest.
 * `write(bytes)` and `end()` throw an ApiError that names the cause.
 */
export const createGpxCheck = () => {
  const parser = new SaxesParser();
  const decoder = new TextDecoder();
  const held = createHeldXmlCounter();
  let depth = 0;
  let pointDepth = null;
  let pointCount = 0;
  let hasPosition = false;
  let hasUsablePoint = false;
  let timeText = null;
  let length = 0;

  const badPoint = (problem) => notGpx(`the track point on line ${parser.line} ${problem}`);

  const openPoint = ({ lat, lon }) => {
    pointDepth = depth;
    pointCount += 1;
    if (pointCount > MAX_TRACE_POINTS) throw tooManyPoints();
    hasPosition = isWithin(lat, 90) && isWithin(lon, 180);
  };

  const closeTime = () => {
    if (Number.isNaN(Date.parse(timeText.trim()))) throw badPoint('has an unreadable time');
    hasUsablePoint ||= hasPosition;
    timeText = null;
  };

  const readText = (text) => {
    if (timeText !== null) timeText += text;
  };

  parser.on('opentag', ({ name, attributes }) => {
    depth += 1;
    held.noteOpenTag(depth, parser.position);
    if (depth === 1 && name !== 'gpx') throw notGpx('its root element is not <gpx>');
    if (depth > MAX_XML_DEPTH) throw notGpx(`its elements are nested over ${MAX_XML_DEPTH} deep`);
    if (timeText !== null) throw badPoint('has an unreadable time');
    if (name === 'trkpt') openPoint(attributes);
    else if (name === 'time' && pointDepth === depth - 1) timeText = '';
  });
  parser.on('closetag', () => {
    if (timeText !== null) closeTime();
    if (depth === pointDepth) pointDepth = null;
    depth -= 1;
  });
  parser.on('text', readText);
  parser.on('cdata', readText);
  parser.on('error', () => {
    throw notGpx(`is not complete, uncompressed UTF-8 XML (see line ${parser.line})`);
  });

  return {
    write: (bytes) => {
      const text = decoder.decode(bytes, { stream: true });
      length += text.length;
      parser.write(text);
      if (held.isOverLimit(depth, length)) {
        throw notGpx(`has a tag, text or comment that is too long (see line ${parser.line})`);
      }
    },

    end: () => {
      parser.close();
      if (!hasUsablePoint) throw notGpx('has no track point with a time and a decimal lat and lon');
    },
  };
};
