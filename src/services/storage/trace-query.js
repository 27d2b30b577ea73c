import { searchTerms } from '../../rules/search-text.js';

/** SQLite refuses a condition with a thousand parts, which a pasted page of text would make. */
const MAX_SEARCH_WORDS = 50;

const startsIn = ([fromMs, beforeMs]) => `started_at_ms BETWEEN ${fromMs} AND ${beforeMs - 1}`;

const matches = ({ word, periods }) => [
  `(${['instr(search_text, ?) > 0', ...periods.map(startsIn)].join(' OR ')})`,
  word,
];

/** The WHERE `clause` and its `values` for an owner's traces. Every word of `search` must match. */
export const whereTraces = (
  ownerId,
  { search = '', onlyNotUploaded, withActive, period, after },
) => {
  const conditions = [
    ['owner_id = ?', ownerId],
    !withActive && ["state = 'finished'"],
    onlyNotUploaded && ["upload_state <> 'uploaded' AND upload_hold IS NULL"],
    period && [startsIn(period)],
    after && ['(started_at_ms, id) < (?, ?)', after.startedAt, after.id],
    ...searchTerms(search).slice(0, MAX_SEARCH_WORDS).map(matches),
  ].filter(Boolean);
  return {
    clause: conditions.map(([text]) => text).join(' AND '),
    values: conditions.flatMap(([, ...values]) => values),
  };
};

export const selectTotals = async (sql, ownerId, query) => {
  const { clause, values } = whereTraces(ownerId, query);
  const [totals] = await sql.all(
    `SELECT count(*) AS traceCount,
       total(coalesce(trimmed_summary, summary) ->> 'distanceM') AS distanceM
     FROM traces JOIN tracks ON tracks.key = track_key WHERE ${clause}`,
    values,
  );
  return totals;
};
