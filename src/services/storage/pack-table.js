// Points are stored in packs. The last pack, which is not full yet, is the `tail` in the track's
// own row, so that storing a fix rewrites one page of the database and no more.
import { rangeLength } from '../../rules/track/ranges.js';
import { groupAt, positionOf } from '../../rules/track/slots.js';
import { insertRows } from './insert-rows.js';
import { decodePoints, encodePoints } from './track-codec.js';

/** Part of the stored format. About six packs fit a page, so little of each page is left empty. */
export const PACK_SLOTS = 64;

export const packAt = ({ stretches }, position) => groupAt(stretches, PACK_SLOTS, position);

export const packOf = (track, seq) => packAt(track, positionOf(track.stretches, PACK_SLOTS, seq));

/** Those of some consecutive points that lie in a range. */
export const pointsWithin = (points, { fromSeq, toSeq }) => {
  const firstSeq = points[0]?.seq;
  return points.slice(Math.max(0, fromSeq - firstSeq), Math.max(0, toSeq + 1 - firstSeq));
};

/** The points of a range, as far as they are there. */
export const selectPackedPoints = async (sql, track, range) => {
  const fromTail = pointsWithin(track.tail, range);
  if (fromTail.length >= rangeLength(range)) return fromTail;
  const rows = await sql.all(
    `SELECT position, points FROM packs
     WHERE contents_key = ? AND position BETWEEN ? AND ? ORDER BY position`,
    [track.contentsKey, packOf(track, range.fromSeq).position, packOf(track, range.toSeq).position],
  );
  const fromPacks = rows.map(({ position, points }) =>
    pointsWithin(decodePoints(points, packAt(track, position)), range),
  );
  return [].concat(...fromPacks, fromTail);
};

/** `pointsOf` gives the points of each pack. A pack with none left gets no row. */
export const insertPacks = (sql, track, packs, pointsOf) =>
  insertRows(
    sql,
    'packs (contents_key, position, points)',
    packs
      .filter((pack) => rangeLength(pack) > 0)
      .map((pack) => [track.contentsKey, pack.position, encodePoints(pointsOf(pack), pack)]),
  );

export const deletePacks = (sql, track, fromPosition, toPosition) =>
  sql.run('DELETE FROM packs WHERE contents_key = ? AND position BETWEEN ? AND ?', [
    track.contentsKey,
    fromPosition,
    toPosition,
  ]);
