import { UNKNOWN_OUTCOME_WAIT_S, UPLOAD_RECORD_LIFETIME_S } from '../config/limits.js';

/** The queue in which the attempts at one file take turns. */
export const uploadQueueName = (userId, fileName) => `upload ${userId} ${fileName}`;

export const createUploadModel = ({ database }) => ({
  /**
   * Records an attempt, which bars every earlier one from completing the file. `waitS` is above
   * zero while OpenStreetMap may still be working on a copy that an earlier attempt delivered.
   */
  beginAttempt: async (userId, fileName) => {
    const row = await database.query(
      `INSERT INTO uploads (user_id, file_name, attempt_id, expires_at)
       VALUES ($1, $2, gen_random_uuid(), now() + make_interval(secs => $3))
       ON CONFLICT (user_id, file_name) DO UPDATE
         SET attempt_id = excluded.attempt_id, expires_at = excluded.expires_at
       RETURNING attempt_id, remote_id, receipt_id,
         ceil($4 - extract(epoch FROM now() - delivered_at))::int AS wait_s`,
      [userId, fileName, UPLOAD_RECORD_LIFETIME_S, UNKNOWN_OUTCOME_WAIT_S],
    );
    return {
      id: row.attempt_id,
      userId,
      fileName,
      remoteId: row.remote_id && Number(row.remote_id),
      deliveredReceiptId: row.receipt_id,
      waitS: row.wait_s ?? 0,
    };
  },

  /** Resolves to false if a later attempt has taken over. */
  markDelivered: async ({ id, userId, fileName }, receiptId) => {
    const row = await database.query(
      `UPDATE uploads SET delivered_at = now(), receipt_id = $4
       WHERE user_id = $1 AND file_name = $2 AND attempt_id = $3
       RETURNING attempt_id`,
      [userId, fileName, id, receiptId],
    );
    return Boolean(row);
  },

  /** Also ends the attempt, in case its `markDelivered` is still on its way. */
  markRefused: ({ id, userId, fileName }) =>
    database.query(
      `UPDATE uploads SET attempt_id = NULL, delivered_at = NULL, receipt_id = NULL
       WHERE user_id = $1 AND file_name = $2 AND attempt_id = $3`,
      [userId, fileName, id],
    ),

  markStored: ({ userId, fileName }, remoteId) =>
    database.query('UPDATE uploads SET remote_id = $3 WHERE user_id = $1 AND file_name = $2', [
      userId,
      fileName,
      remoteId,
    ]),

  /**
   * Resolves to a user's records, by file name. `mayArrive` holds while an attempt is under way,
   * or OpenStreetMap may still be working on a file for which it gave no clear answer.
   */
  listRecords: async (userId) => {
    const { records } = await database.query(
      `SELECT coalesce(json_agg(json_build_object(
         'fileName', file_name, 'remoteId', remote_id, 'receiptId', receipt_id,
         'mayArrive', coalesce(delivered_at > now() - make_interval(secs => $2), false) OR EXISTS (
           SELECT FROM tickets WHERE queue = $3 || file_name AND tickets.expires_at > now()
         )
       )), '[]') AS records
       FROM uploads WHERE user_id = $1`,
      [userId, UNKNOWN_OUTCOME_WAIT_S, uploadQueueName(userId, '')],
    );
    return new Map(records.map((record) => [record.fileName, record]));
  },
});
