const SELECT_ENDS = `
  SELECT id, json_extract(summary, '$.first', '$.last') AS own,
    json_extract(coalesce(trimmed_summary, summary), '$.first', '$.last') AS kept
  FROM traces JOIN tracks ON tracks.key = track_key
  WHERE owner_id = ? AND state = 'finished'`;

const placesIn = (json) => JSON.parse(json).map(({ lat, lon }) => ({ lat, lon }));

/**
 * Both ends of an owner's finished traces: those with `traceIds`, or else all of them.
 * @returns {Promise<import('../../rules/ends.js').TraceEnd[]>}
 */
export const selectTraceEnds = async (sql, ownerId, traceIds) => {
  const rows = traceIds
    ? await sql.all(`${SELECT_ENDS} AND id IN (SELECT value FROM json_each(?))`, [
        ownerId,
        JSON.stringify(traceIds),
      ])
    : await sql.all(SELECT_ENDS, [ownerId]);
  return rows.flatMap((row) => {
    const [own, kept] = [row.own, row.kept].map(placesIn);
    return ['start', 'end'].map((side, index) => ({
      traceId: row.id,
      side,
      place: own[index],
      keptPlace: kept[index],
    }));
  });
};
