// Queries on the upload columns of the traces table.

/** A page of an owner's finished traces, oldest first, with only what each knows of its upload. */
export const selectUploadStates = async (sql, ownerId, { after, limit }) => {
  const [afterMs, afterId] = after ? [after.startedAt, after.id] : [Number.MIN_SAFE_INTEGER, ''];
  const rows = await sql.all(
    `SELECT id, coalesce(upload_key, id) AS uploadKey, upload_state AS uploadState, receipts,
       remote_id AS remoteId, remote_status AS remoteStatus, unanswered_at_ms AS unansweredAtMs,
       started_at_ms AS startedAt
     FROM traces WHERE owner_id = ? AND state = 'finished' AND (started_at_ms, id) > (?, ?)
     ORDER BY started_at_ms, id LIMIT ?`,
    [ownerId, afterMs, afterId, limit],
  );
  return rows.map((row) => ({ ...row, receipts: JSON.parse(row.receipts) }));
};

export const hasUnansweredUpload = async (sql, ownerId) => {
  const rows = await sql.all(
    'SELECT 1 FROM traces WHERE owner_id = ? AND unanswered_at_ms IS NOT NULL LIMIT 1',
    [ownerId],
  );
  return rows.length > 0;
};

/** A file may have gone on leaving until the process died, at any time up to now. */
export const markUploadsInterrupted = (sql, nowMs) =>
  sql.run(
    `UPDATE traces
     SET upload_state = 'failed', last_error = 'upload.errors.interrupted', last_error_details = '{}',
       unanswered_at_ms = iif(unanswered_at_ms IS NULL, NULL, ?)
     WHERE upload_state = 'uploading'`,
    [nowMs],
  );
