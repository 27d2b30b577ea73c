import { readPoints } from '../../src/services/storage/track-reader.js';
import { pointCountOf, selectTrack } from '../../src/services/storage/track-table.js';

/** Reads the points of every track, or of those that meet a condition, behind the app's back. */
export const allStoredPoints = async (database, condition = 'true') => {
  const sql = { all: database.getAllAsync };
  const points = [];
  for (const { key } of await sql.all(`SELECT key FROM tracks WHERE ${condition}`)) {
    const track = await selectTrack(sql, key);
    points.push(await readPoints(sql, track, { fromSeq: 0, toSeq: pointCountOf(track) - 1 }));
  }
  return points.flat();
};
