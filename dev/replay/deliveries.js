import { readFile } from 'node:fs/promises';
import { dirname, extname } from 'node:path';
import { createGpxReader } from '../../src/rules/gpx/reader.js';
import { readTime } from '../../src/rules/gpx/time.js';
import { readMarker } from './markers.js';

const DEFAULT_ACCURACY_M = 5;

const fromGpx = (text) => {
  const reader = createGpxReader();
  const points = reader.write(text).concat(reader.end());
  return points.map((point) => ({
    fixes: [{ ...point, accuracyM: point.accuracyM ?? DEFAULT_ACCURACY_M }],
  }));
};

/** A quoted number counts, which is also the only way to write NaN in JSON. */
const toNumber = (value) => (typeof value === 'string' && value.trim() ? Number(value) : value);

/** Impossible values pass, since what the recorder does with them is what a replay is for. */
const toFix = (entry) => {
  const missing = ['time', 'lat', 'lon'].find((field) => entry?.[field] === undefined);
  if (missing) throw new Error(`a fix has no "${missing}"`);
  const { time, ...numbers } = { accuracyM: DEFAULT_ACCURACY_M, ...entry };
  const timeMs = readTime(time);
  if (Number.isNaN(timeMs)) throw new Error('"time" is not an ISO 8601 time');
  return {
    ...Object.fromEntries(Object.entries(numbers).map(([name, value]) => [name, toNumber(value)])),
    timeMs,
  };
};

const fromJsonLines = (text, folder) =>
  text.split('\n').flatMap((line, index) => {
    try {
      if (line.trim() === '') return [];
      const entry = JSON.parse(line);
      return entry?.marker === undefined
        ? { fixes: [entry].flat().map(toFix) }
        : { fixes: [], marker: readMarker(entry.marker, folder), lineNumber: index + 1 };
    } catch (error) {
      throw new Error(
        `Line ${index + 1}: ${error instanceof SyntaxError ? 'this is not JSON' : error.message}.`,
      );
    }
  });

const READERS = { '.gpx': fromGpx, '.jsonl': fromJsonLines };

/** A file's fixes, in the groups in which they are delivered, and the markers between them. */
export const readDeliveries = async (path) => {
  const read = READERS[extname(path).toLowerCase()];
  if (!read) throw new Error('Give a .gpx or a .jsonl file.');
  const deliveries = read(new TextDecoder().decode(await readFile(path)), dirname(path));
  if (deliveries.every(({ fixes }) => fixes.length === 0))
    throw new Error('The file has no points with a time.');
  return deliveries;
};
