import { AppError } from '../../rules/app-error.js';
import { NO_CLIMB } from '../../rules/track/climb.js';
import { NOTHING_ERASED } from '../../rules/track/slots.js';
import { packOf } from './pack-table.js';
import { decodePoints, encodePoints } from './track-codec.js';
import { readPieces } from './track-reader.js';
import { extendTrack } from './track-writer.js';

/**
 * @typedef {object} Track The points of a trace, or of an import that is under way.
 * @property {number} key Stands for these points under these numbers. An erasure gives a new one.
 * @property {number} contentsKey Names its packs and blocks, which outlast an erasure.
 * @property {import('../../rules/track/slots.js').Stretch[]} stretches
 * @property {object | null} summary
 * @property {object} climb
 * @property {import('../../rules/track/stored-points.js').Point[]} tail Those after its last pack.
 */

/** Thrown for a track that is still as the first schema had it. Storage packs it and tries again. */
export class TrackNotPacked extends Error {
  constructor(trackKey) {
    super('The track is not packed yet');
    this.trackKey = trackKey;
  }
}

export const pointCountOf = (track) => track.summary?.pointCount ?? 0;

const tailPackOf = (track) => packOf(track, pointCountOf(track));

/** Returns the key of a new track: an empty one, or one that takes over another's contents. */
export const insertTrack = async (sql, contentsKey = null) => {
  const { lastInsertRowId } = await sql.run(
    'INSERT INTO tracks (contents_key, stretches, climb) VALUES (?, ?, ?)',
    [contentsKey, JSON.stringify(NOTHING_ERASED), JSON.stringify(NO_CLIMB)],
  );
  return lastInsertRowId;
};

/** @returns {Promise<Track>} */
export const selectTrack = async (sql, key) => {
  const [row] = await sql.all('SELECT * FROM tracks WHERE key = ?', [key]);
  if (!row) throw new AppError('storage.traceChanged');
  if (row.stretches === null) throw new TrackNotPacked(key);
  const track = {
    key,
    contentsKey: row.contents_key ?? key,
    stretches: JSON.parse(row.stretches),
    summary: JSON.parse(row.summary),
    climb: JSON.parse(row.climb),
  };
  return { ...track, tail: row.tail ? decodePoints(row.tail, tailPackOf(track)) : [] };
};

/** `progress` holds fields of the track's trace that are newer than the trace's own row. */
export const updateTrack = async (sql, track, progress = null) => {
  const { changes } = await sql.run(
    'UPDATE tracks SET stretches = ?, summary = ?, climb = ?, progress = ?, tail = ? WHERE key = ?',
    [
      ...[track.stretches, track.summary, track.climb, progress].map((part) =>
        JSON.stringify(part),
      ),
      encodePoints(track.tail, tailPackOf(track)),
      track.key,
    ],
  );
  if (changes === 0) throw new AppError('storage.traceChanged');
};

export const deleteTrackRow = (sql, key) => sql.run('DELETE FROM tracks WHERE key = ?', [key]);

/**
 * Covers a range with as few pieces as possible. Each has its `level`, its `summary` and the
 * `parts` asked for ('line', 'profile'); those at POINT_LEVEL have their `points` too. Given a
 * run, such as `runInside` makes, no piece is above the run's `level`.
 */
export const selectPieces = async (sql, trackKey, range, parts) =>
  readPieces(sql, await selectTrack(sql, trackKey), range, parts);

/** Call it in a transaction. Returns the points as stored. */
export const appendToTrack = async (sql, trackKey, points, startsSegment) => {
  const before = await selectTrack(sql, trackKey);
  const { track, stored } = await extendTrack(sql, before, points, startsSegment);
  await updateTrack(sql, track);
  return stored;
};

const selectKeysWhere = async (sql, condition) =>
  (await sql.all(`SELECT key FROM tracks WHERE ${condition} ORDER BY key DESC`)).map(
    (row) => row.key,
  );

export const selectUnownedTrackKeys = (sql) =>
  selectKeysWhere(sql, 'key NOT IN (SELECT track_key FROM traces)');

export const selectUnpackedTrackKeys = (sql) => selectKeysWhere(sql, 'stretches IS NULL');

const CONTENTS = 'contents_key = (SELECT coalesce(contents_key, key) FROM tracks WHERE key = ?1)';
// Deleted pages are overwritten by way of the log, so each of these stops at about half a megabyte.
const PARTIAL_DELETIONS = [
  `packs WHERE rowid IN (SELECT rowid FROM packs WHERE ${CONTENTS} LIMIT 600)`,
  `blocks WHERE rowid IN (SELECT rowid FROM blocks WHERE ${CONTENTS} LIMIT 150)`,
  `old_points WHERE track_key = ?1
     AND seq < 10000 + (SELECT min(seq) FROM old_points WHERE track_key = ?1)`,
  'old_blocks WHERE rowid IN (SELECT rowid FROM old_blocks WHERE track_key = ?1 LIMIT 40)',
];

/** Deletes part of a track, or its row once nothing else is left. Says whether it is gone. */
export const deleteSomeOfTrack = async (sql, trackKey) => {
  let deletedCount = 0;
  for (const rows of PARTIAL_DELETIONS) {
    deletedCount += (await sql.run(`DELETE FROM ${rows}`, [trackKey])).changes;
  }
  if (deletedCount === 0) await deleteTrackRow(sql, trackKey);
  return deletedCount === 0;
};
