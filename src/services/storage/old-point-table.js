// The first schema had a row for each point. Packing a library of them takes too long to wait for
// at launch, so it is done afterwards, a transaction at a time.
import { rangeLength } from '../../rules/track/ranges.js';
import { NOTHING_ERASED } from '../../rules/track/slots.js';
import { UNITS_PER_DEGREE, roundMetres } from '../../rules/track/stored-points.js';
import { PACK_SLOTS } from './pack-table.js';
import { missingPointsError } from './track-reader.js';
import { pointCountOf, updateTrack } from './track-table.js';
import { writeStoredPoints } from './track-writer.js';

/** A whole number of packs, so that no step but the last leaves a tail. */
const POINTS_PER_STEP = 16 * PACK_SLOTS;

// One text crosses from the native module far more quickly than a thousand rows.
const SELECT_OLD_POINTS = `
  SELECT json_group_array(json_array(
    seq, segment, time_ms, lat_e7, lon_e7, ele_cm, accuracy_cm, speed_cm_s, lap, level_cm
  )) AS page
  FROM (SELECT * FROM old_points WHERE track_key = ? AND seq BETWEEN ? AND ? ORDER BY seq)`;

const fromHundredths = (value) => (value === null ? null : roundMetres(value / 100));

const toPoint = (row) => ({
  seq: row[0],
  segment: row[1],
  timeMs: row[2],
  lat: row[3] / UNITS_PER_DEGREE,
  lon: row[4] / UNITS_PER_DEGREE,
  ele: fromHundredths(row[5]),
  accuracyM: fromHundredths(row[6]),
  eleAccuracyM: null,
  speedMs: fromHundredths(row[7]),
  wrapCount: row[8],
  levelM: fromHundredths(row[9]),
});

const movePoints = async (sql, track, range) => {
  const [{ page }] = await sql.all(SELECT_OLD_POINTS, [track.key, range.fromSeq, range.toSeq]);
  const points = JSON.parse(page).map(toPoint);
  if (points.length < rangeLength(range)) throw await missingPointsError(sql, track.key);
  // Deleted first, so that the packs take the freed pages and the file does not grow.
  const moved = [track.key, range.toSeq];
  await sql.run('DELETE FROM old_points WHERE track_key = ? AND seq <= ?', moved);
  await sql.run('DELETE FROM old_blocks WHERE track_key = ? AND from_seq <= ?', moved);
  return (await writeStoredPoints(sql, track, points)).tail;
};

/** Packs the next of a track's old points, and says whether none is left. */
export const packSomeOldPoints = async (sql, key) => {
  const [row] = await sql.all(
    `SELECT summary, climb,
       (SELECT coalesce(max(position) + 1, 0) FROM packs WHERE contents_key = key) AS packCount
     FROM tracks WHERE key = ? AND stretches IS NULL`,
    [key],
  );
  if (!row) return true;
  const [summary, climb] = [JSON.parse(row.summary), JSON.parse(row.climb)];
  const track = { key, contentsKey: key, stretches: NOTHING_ERASED, summary, climb, tail: [] };
  const fromSeq = row.packCount * PACK_SLOTS;
  const endSeq = Math.min(fromSeq + POINTS_PER_STEP, pointCountOf(track));
  const tail = fromSeq < endSeq ? await movePoints(sql, track, { fromSeq, toSeq: endSeq - 1 }) : [];
  if (endSeq < pointCountOf(track)) return false;
  await updateTrack(sql, { ...track, tail });
  return true;
};
