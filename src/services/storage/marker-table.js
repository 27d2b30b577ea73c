import { givenFields } from './given-fields.js';

/**
 * @typedef {object} Marker
 * @property {string} id
 * @property {number | null} timeMs Null for an imported waypoint that had no time.
 * @property {number} lat
 * @property {number} lon
 * @property {number | null} ele Metres above sea level.
 * @property {string | null} preset
 * @property {string} note
 */

const OF_TRACE = 'owner_id = ? AND trace_id = ?';
const MARKERS_PER_INSERT = 100;

export const selectMarkers = (sql, trace) =>
  sql.all(
    `SELECT id, time_ms AS timeMs, lat, lon, ele, preset, note FROM markers
     WHERE ${OF_TRACE} ORDER BY rowid`,
    [trace.ownerId, trace.id],
  );

export const insertMarkers = async (sql, trace, markers) => {
  for (let start = 0; start < markers.length; start += MARKERS_PER_INSERT) {
    const rows = markers
      .slice(start, start + MARKERS_PER_INSERT)
      .map(({ id, timeMs = null, lat, lon, ele = null, preset = null, note = '' }) =>
        [trace.ownerId, trace.id].concat([id, timeMs, lat, lon, ele, preset, note]),
      );
    await sql.run(
      `INSERT INTO markers (owner_id, trace_id, id, time_ms, lat, lon, ele, preset, note)
       VALUES ${rows.map((row) => `(${row.map(() => '?')})`)}`,
      rows.flat(),
    );
  }
};

export const updateMarker = async (sql, trace, markerId, changes) => {
  for (const column of givenFields(changes, ['preset', 'note'])) {
    await sql.run(`UPDATE markers SET ${column} = ? WHERE ${OF_TRACE} AND id = ?`, [
      changes[column],
      trace.ownerId,
      trace.id,
      markerId,
    ]);
  }
};

export const deleteMarker = (sql, trace, markerId) =>
  sql.run(`DELETE FROM markers WHERE ${OF_TRACE} AND id = ?`, [trace.ownerId, trace.id, markerId]);

export const selectOwnerMarkers = (sql, ownerId) =>
  sql.all('SELECT trace_id AS traceId, id, lat, lon FROM markers WHERE owner_id = ?', [ownerId]);
