import { NEARBY_CACHE_LIFETIME_S } from '@treadline/contract/nearby.js';

export const createNearbyModel = ({ database }) => ({
  findPage: async (key) => {
    const row = await database.query(
      'SELECT gzipped_json FROM nearby_pages WHERE key = $1 AND expires_at > now()',
      [key],
    );
    return row?.gzipped_json;
  },

  savePage: (key, gzippedJson) =>
    database.query(
      `INSERT INTO nearby_pages (key, gzipped_json, expires_at)
       VALUES ($1, $2, now() + make_interval(secs => $3))
       ON CONFLICT (key) DO UPDATE
         SET gzipped_json = excluded.gzipped_json, expires_at = excluded.expires_at`,
      [key, gzippedJson, NEARBY_CACHE_LIFETIME_S],
    ),

  pauseDownloads: (durationS) =>
    database.query('INSERT INTO download_pauses VALUES (now() + make_interval(secs => $1))', [
      durationS,
    ]),

  /** Resolves to the seconds for which downloads are still paused, or zero. */
  readPauseS: async () => {
    const { seconds } = await database.query(
      `SELECT greatest(0, ceil(extract(epoch FROM max(expires_at) - now())))::int AS seconds
       FROM download_pauses`,
    );
    return seconds;
  },
});
