// Tiles are copies for drawing, and can always be made again from the points.

const IS_AS_TILED =
  'traces.track_key = tiled_tracks.track_key AND traces.trim IS tiled_tracks.trim';

/** Each `{ traceId, linesJson }` in the named tiles, in the order that the traces were stored. */
export const selectTileLines = (sql, ownerId, tiles, beforeKey = Number.MAX_SAFE_INTEGER) =>
  sql.all(
    `SELECT traces.id AS traceId, lines AS linesJson FROM json_each(?)
     CROSS JOIN track_tiles ON track_tiles.owner_id = ? AND tile = value
     CROSS JOIN traces USING (track_key)
     WHERE track_key < ? ORDER BY track_key`,
    [JSON.stringify(tiles), ownerId, beforeKey],
  );

/** `rows` are [tile, lines]. Nothing is written for a track that has been erased meanwhile. */
export const insertTileLines = (sql, { ownerId, trackKey }, rows) =>
  sql.run(
    `INSERT INTO track_tiles (owner_id, tile, track_key, lines)
     SELECT ?, value ->> 0, tracks.key, value -> 1 FROM tracks, json_each(?) WHERE tracks.key = ?`,
    [ownerId, JSON.stringify(rows), trackKey],
  );

export const deleteTileLines = (sql, trackKey) =>
  sql.run('DELETE FROM track_tiles WHERE track_key = ?', [trackKey]);

export const markTiled = (sql, { ownerId, trackKey, trim, isThinned }) =>
  sql.run('INSERT OR REPLACE INTO tiled_tracks VALUES (?, ?, ?, ?)', [
    trackKey,
    ownerId,
    trim,
    Number(isThinned),
  ]);

/**
 * Unmarks the tracks that were erased or trimmed, and the thinned ones after them, which may have
 * left some ground to them.
 */
export const unmarkOutdated = async (sql, ownerId) => {
  const outdated = `owner_id = ? AND NOT EXISTS (SELECT 1 FROM traces WHERE ${IS_AS_TILED})`;
  const [{ key }] = await sql.all(
    `SELECT min(track_key) AS key FROM tiled_tracks WHERE ${outdated}`,
    [ownerId],
  );
  await sql.run(
    `DELETE FROM tiled_tracks WHERE track_key >= ? AND (owner_id = ? AND is_thinned OR ${outdated})`,
    [key, ownerId, ownerId],
  );
};

/** The finished traces that are not marked, oldest first, each with its trim as stored. */
export const selectUntiled = (sql, ownerId) =>
  sql.all(
    `SELECT owner_id AS ownerId, id, track_key AS trackKey, trim FROM traces
     WHERE owner_id = ? AND state = 'finished'
       AND NOT EXISTS (SELECT 1 FROM tiled_tracks WHERE ${IS_AS_TILED})
     ORDER BY track_key`,
    [ownerId],
  );
