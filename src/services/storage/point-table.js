import { AppError } from '../../rules/app-error.js';
import { rangeLength } from '../../rules/track/ranges.js';
import { UNITS_PER_DEGREE } from '../../rules/track/stored-points.js';

// Points cross to SQLite as one JSON text of whole numbers: a call into the native module costs
// far more than a row does, and whole numbers survive the trip exactly.

const COLUMNS = [
  'seq',
  'segment',
  'time_ms',
  'lat_e7',
  'lon_e7',
  'ele_cm',
  'accuracy_cm',
  'speed_cm_s',
  'lap',
  'level_cm',
];
const INSERT_POINTS = `
  INSERT INTO points (track_key, ${COLUMNS})
  SELECT ?, ${COLUMNS.map((_, index) => `value ->> ${index}`)} FROM json_each(?)`;
const SELECT_POINTS = `
  SELECT json_group_array(json_array(${COLUMNS})) AS page
  FROM (SELECT * FROM points WHERE track_key = ? AND seq BETWEEN ? AND ? ORDER BY seq)`;

const toHundredths = (value) => (value === null ? null : Math.round(value * 100));
const fromHundredths = (value) => (value === null ? null : value / 100);

const toRow = (point) => [
  point.seq,
  point.segment,
  point.timeMs,
  Math.round(point.lat * UNITS_PER_DEGREE),
  Math.round(point.lon * UNITS_PER_DEGREE),
  toHundredths(point.ele),
  toHundredths(point.accuracyM),
  toHundredths(point.speedMs),
  point.lap,
  toHundredths(point.levelM),
];

const fromRow = (row) => ({
  seq: row[0],
  segment: row[1],
  timeMs: row[2],
  lat: row[3] / UNITS_PER_DEGREE,
  lon: row[4] / UNITS_PER_DEGREE,
  ele: fromHundredths(row[5]),
  accuracyM: fromHundredths(row[6]),
  speedMs: fromHundredths(row[7]),
  lap: row[8],
  levelM: fromHundredths(row[9]),
});

export const insertPoints = (sql, trackKey, points) =>
  sql.run(INSERT_POINTS, [trackKey, JSON.stringify(points.map(toRow))]);

/** Throws if any is missing, so a trace deleted in mid-export never yields part of a file. */
export const selectPoints = async (sql, trackKey, range) => {
  const [{ page }] = await sql.all(SELECT_POINTS, [trackKey, range.fromSeq, range.toSeq]);
  const points = JSON.parse(page).map(fromRow);
  if (points.length < rangeLength(range)) throw new AppError('storage.traceChanged');
  return points;
};

/** Deletes up to `count` points from the start of a track, and says whether there were any. */
export const deleteFirstPoints = async (sql, trackKey, count) => {
  const { changes } = await sql.run(
    `DELETE FROM points
     WHERE track_key = ? AND seq < ? + (SELECT min(seq) FROM points WHERE track_key = ?)`,
    [trackKey, count, trackKey],
  );
  return changes > 0;
};
