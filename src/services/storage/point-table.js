import { readPoints } from './track-reader.js';
import { selectTrack } from './track-table.js';

export const selectPoints = async (sql, trackKey, range) =>
  readPoints(sql, await selectTrack(sql, trackKey), range);

export const selectPoint = async (sql, trackKey, seq) =>
  (await selectPoints(sql, trackKey, { fromSeq: seq, toSeq: seq }))[0];
