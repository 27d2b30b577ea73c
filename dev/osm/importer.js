import { PassThrough } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { SaxesParser } from 'saxes';

const MAX_POINTS = 1_000_000;

export const isGzip = (bytes) => bytes[0] === 0x1f && bytes[1] === 0x8b;

/** A coordinate that is missing, or is not a plain decimal, costs its point. */
const readCoordinate = (text = '') =>
  /^[-+]?[\d.]+$/.test(text.trim()) ? Number(Number(text).toFixed(7)) : NaN;

const isUsable = ({ lat, lon, timeMs }) =>
  timeMs !== undefined && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

/** Like OSM's reader, this matches whole element names, so `gpx:trkpt` is not a point. */
const createPointParser = (onPoint) => {
  const parser = new SaxesParser();
  let point = null;
  let pointCount = 0;
  let segment = 0;
  let text = '';

  parser.on('opentag', ({ name, attributes }) => {
    text = '';
    if (name !== 'trkpt') return;
    pointCount += 1;
    if (pointCount > MAX_POINTS) throw new Error('The file has more than 1,000,000 points.');
    point = { lat: readCoordinate(attributes.lat), lon: readCoordinate(attributes.lon), segment };
  });
  parser.on('text', (part) => (text += part));
  parser.on('cdata', (part) => (text += part));
  parser.on('closetag', ({ name }) => {
    if (name === 'trkseg') segment += 1;
    if (name === 'time' && point) {
      point.timeMs = Date.parse(text.trim());
      if (Number.isNaN(point.timeMs)) throw new Error('A point has a time that cannot be read.');
    }
    if (name === 'trkpt') {
      if (isUsable(point)) onPoint(point);
      point = null;
    }
  });
  return parser;
};

/** The points that OSM would keep of a plain or gzipped file. Rejects where its import fails. */
export const readImportablePoints = async (bytes) => {
  const points = [];
  const parser = createPointParser((point) => points.push(point));
  const unpacked = isGzip(bytes) ? createGunzip() : new PassThrough();
  for await (const text of unpacked.setEncoding('utf8').end(bytes)) parser.write(text);
  parser.close();
  if (points.length === 0) throw new Error('The file has no point with a time.');
  return points;
};
