import { givenFields } from './given-fields.js';
import { insertRows } from './insert-rows.js';

/**
 * @typedef {object} Marker
 * @property {string} id
 * @property {number | null} timeMs Null if it was placed by hand, or imported with no time.
 * @property {number} lat
 * @property {number} lon
 * @property {number | null} ele Metres above sea level.
 * @property {string | null} preset A key of PRESETS.
 * @property {string | null} value One of that preset's values.
 * @property {{ id, name, icon, tags } | null} ownPreset A copy, which outlives the user's preset.
 * @property {string | null} houseNumber
 * @property {'left' | 'right' | null} side The side of the way to which it was set off.
 * @property {string} note
 * @property {string | null} photo The name of its JPEG file.
 * @property {string | null} audio The name of its WAV file.
 */

const COLUMNS = {
  id: 'id',
  timeMs: 'time_ms',
  lat: 'lat',
  lon: 'lon',
  ele: 'ele',
  preset: 'preset',
  value: 'value',
  ownPreset: 'own_preset',
  houseNumber: 'house_number',
  side: 'side',
  note: 'note',
  photo: 'photo',
  audio: 'audio',
};
const FIELDS = Object.keys(COLUMNS);
/** No trigger follows a change of file, so a marker keeps the files that it was made with. */
const CHANGEABLE_FIELDS = FIELDS.filter((field) => !['id', 'photo', 'audio'].includes(field));
const SELECTION = FIELDS.map((field) => `${COLUMNS[field]} AS ${field}`).join();

const OF_TRACE = 'owner_id = ? AND trace_id = ?';
const RECENT_MARKER_COUNT = 200;

const toColumnValue = (marker, field) =>
  field === 'ownPreset' && marker.ownPreset
    ? JSON.stringify(marker.ownPreset)
    : (marker[field] ?? null);

export const selectMarkers = async (sql, trace) => {
  const rows = await sql.all(`SELECT ${SELECTION} FROM markers WHERE ${OF_TRACE} ORDER BY rowid`, [
    trace.ownerId,
    trace.id,
  ]);
  return rows.map((row) =>
    row.ownPreset ? { ...row, ownPreset: JSON.parse(row.ownPreset) } : row,
  );
};

export const insertMarkers = (sql, trace, markers) =>
  insertRows(
    sql,
    `markers (owner_id, trace_id, ${Object.values(COLUMNS)})`,
    markers
      .map((marker) => ({ note: '', ...marker }))
      .map((marker) => [
        trace.ownerId,
        trace.id,
        ...FIELDS.map((field) => toColumnValue(marker, field)),
      ]),
  );

/** Resolves to whether the marker still exists. */
export const updateMarker = async (sql, trace, markerId, changes) => {
  const fields = givenFields(changes, CHANGEABLE_FIELDS);
  const result = await sql.run(
    `UPDATE markers SET ${fields.map((field) => `${COLUMNS[field]} = ?`)}
     WHERE ${OF_TRACE} AND id = ?`,
    [...fields.map((field) => toColumnValue(changes, field)), trace.ownerId, trace.id, markerId],
  );
  return result.changes > 0;
};

export const deleteMarker = (sql, trace, markerId) =>
  sql.run(`DELETE FROM markers WHERE ${OF_TRACE} AND id = ?`, [trace.ownerId, trace.id, markerId]);

/** Undefined if there is no such trace. */
export const countMarkers = async (sql, trace) => {
  const [row] = await sql.all(
    `SELECT (SELECT count(*) FROM markers WHERE owner_id = traces.owner_id AND trace_id = traces.id)
       AS count
     FROM traces WHERE owner_id = ? AND id = ?`,
    [trace.ownerId, trace.id],
  );
  return row?.count;
};

export const countAttachments = async (sql, ownerId) => {
  const query = 'SELECT count(photo) + count(audio) AS count FROM markers WHERE owner_id = ?';
  return (await sql.all(query, [ownerId]))[0].count;
};

export const selectOwnerMarkers = (sql, ownerId) =>
  sql.all('SELECT trace_id AS traceId, id, lat, lon FROM markers WHERE owner_id = ?', [ownerId]);

/** The presets of the owner's last markers, newest first. */
export const selectRecentPresetIds = async (sql, ownerId) => {
  // The plus sign makes SQLite read the table from its end, and not sort all the owner's markers.
  const rows = await sql.all(
    `SELECT coalesce(preset, own_preset ->> 'id') AS presetId FROM markers
     WHERE +owner_id = ? AND presetId IS NOT NULL ORDER BY rowid DESC LIMIT ${RECENT_MARKER_COUNT}`,
    [ownerId],
  );
  return [...new Set(rows.map(({ presetId }) => presetId))];
};
