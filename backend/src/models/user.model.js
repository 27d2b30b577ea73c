import { SESSION_LIFETIME_S } from '../config/limits.js';

export const createUserModel = ({ database }) => ({
  /**
   * Takes the user's settings, zones, sessions and upload records with it. Only the sessions' ids
   * are noted, so that each device can be told why its own has ended.
   */
  remove: (userId) =>
    database.query(
      `WITH erased AS (DELETE FROM users WHERE id = $1 RETURNING id)
       INSERT INTO erased_sessions (id, expires_at)
       SELECT sessions.id, date_trunc('day', now()) + make_interval(days => 1, secs => $2)
       FROM sessions JOIN erased ON erased.id = user_id`,
      [userId, SESSION_LIFETIME_S],
    ),
});
