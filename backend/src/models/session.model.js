import { SESSION_LIFETIME_S } from '../config/limits.js';

export const createSessionModel = ({ database }) => ({
  /** Creates the user too, or locks their row so that it cannot be deleted halfway through. */
  create: async (userId, osmTokenHash) => {
    const { id } = await database.query(
      `WITH owner AS (
         INSERT INTO users (id) VALUES ($1) ON CONFLICT (id) DO UPDATE SET id = $1 RETURNING id
       )
       INSERT INTO sessions (user_id, osm_token_hash, expires_at)
       SELECT id, $2, now() + make_interval(secs => $3) FROM owner
       RETURNING id`,
      [userId, osmTokenHash, SESSION_LIFETIME_S],
    );
    return id;
  },

  findLive: async (id) => {
    const row = await database.query(
      'SELECT user_id, osm_token_hash FROM sessions WHERE id = $1 AND expires_at > now()',
      [id],
    );
    return row && { id, userId: Number(row.user_id), osmTokenHash: row.osm_token_hash };
  },

  remove: (id) => database.query('DELETE FROM sessions WHERE id = $1', [id]),
});
