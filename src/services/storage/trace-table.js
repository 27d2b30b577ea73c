import { foldText } from '../../rules/search-text.js';
import { figuresOf } from '../../rules/track/summary.js';
import { givenFields } from './given-fields.js';
import { whereTraces } from './trace-query.js';

/**
 * A trace as the services give it: its stored fields, and the figures of what its trim keeps.
 *
 * @typedef {object} Trace
 * @property {number} ownerId
 * @property {string} id
 * @property {number} trackKey Names its points. It changes whenever stored ones are erased.
 * @property {'recording' | 'paused' | 'autoPaused' | 'finished'} state
 * @property {'local' | 'uploading' | 'uploaded' | 'failed'} uploadState
 * @property {string} name
 * @property {string | null} importedName The name that came with its file.
 * @property {string} description
 * @property {string[]} tags
 * @property {'private' | 'public' | 'trackable' | 'identifiable'} visibility
 * @property {number} startedAt Milliseconds since 1970, as are the next three.
 * @property {number | null} endedAt
 * @property {number | null} recordedUntilMs When the recorder last saved it.
 * @property {number | null} killedAtMs When a kill ended its recording, until the user has been told.
 * @property {import('../../rules/recording/losses.js').Loss[]} losses Likewise.
 * @property {number | null} remoteId
 * @property {'processing' | 'published' | 'gone' | null} remoteStatus
 * @property {string} uploadKey Shaped like a UUID; by default its id. It names the file at
 *   OpenStreetMap, where one key is one upload.
 * @property {import('../../rules/receipts.js').Receipt[]} receipts
 * @property {number | null} unansweredAtMs When an upload last went without a clear answer.
 * @property {string | null} lastError An AppError's code. With no details it is a message, as
 *   version 1.0 stored it.
 * @property {object | null} lastErrorDetails
 * @property {number | null} editedAtMs When the user last changed its words, trim or hold.
 * @property {string | null} contentHash Of the outing that it was imported from.
 * @property {ImportOrigin | null} importOrigin Until it has been looked for at OpenStreetMap.
 * @property {string[]} importedWords Its file's description and tags, until the user has seen them.
 * @property {UploadHold | null} uploadHold
 * @property {import('../../rules/track/trim.js').Trim | null} trim The points kept, or null for all.
 * @property {number[][][]} outline Its line in a few vertices, for the list.
 * @property {number} keptStartedAt When the part that its trim keeps began.
 * @property {number} storedPointCount With trimmed points.
 * @property {number} recordedDurationS With trimmed time.
 * @property {number} pointCount This and its other figures are those of `figuresOf`.
 */

const COLUMN_OF_FIELD = {
  ownerId: 'owner_id',
  id: 'id',
  trackKey: 'track_key',
  state: 'state',
  uploadState: 'upload_state',
  searchText: 'search_text',
  name: 'name',
  importedName: 'imported_name',
  description: 'description',
  tags: 'tags',
  visibility: 'visibility',
  startedAt: 'started_at_ms',
  endedAt: 'ended_at_ms',
  recordedUntilMs: 'recorded_until_ms',
  killedAtMs: 'killed_at_ms',
  losses: 'losses',
  durationMs: 'duration_ms',
  remoteId: 'remote_id',
  remoteStatus: 'remote_status',
  uploadKey: 'upload_key',
  receipts: 'receipts',
  unansweredAtMs: 'unanswered_at_ms',
  lastError: 'last_error',
  lastErrorDetails: 'last_error_details',
  editedAtMs: 'edited_at_ms',
  contentHash: 'content_hash',
  importOrigin: 'import_origin',
  importedWords: 'imported_words',
  uploadHold: 'upload_hold',
  trim: 'trim',
  trimmedSummary: 'trimmed_summary',
  outline: 'outline',
};
const JSON_FIELDS = [
  'losses',
  'tags',
  'receipts',
  'lastErrorDetails',
  'importOrigin',
  'importedWords',
  'uploadHold',
  'trim',
  'trimmedSummary',
  'outline',
];
const SEARCHED_FIELDS = ['name', 'description', 'tags'];

const searchTextOf = (trace) =>
  foldText(SEARCHED_FIELDS.flatMap((field) => trace[field]).join('\n'));

const withoutUndefined = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

const toColumns = (fields) => {
  const given = givenFields(fields, Object.keys(COLUMN_OF_FIELD));
  return {
    columns: given.map((field) => COLUMN_OF_FIELD[field]),
    values: given.map((field) =>
      JSON_FIELDS.includes(field) && fields[field] !== null
        ? JSON.stringify(fields[field])
        : fields[field],
    ),
  };
};

/** The fields of a trace that follow from its points and its duration. */
export const measuredFields = ({ summary, durationMs, trimmedSummary = null }) => {
  const recordedDurationS = Math.round(durationMs / 1000);
  const isTrimmed = trimmedSummary !== null;
  return {
    ...figuresOf(trimmedSummary ?? summary, { recordedDurationS, isTrimmed }),
    recordedDurationS,
    storedPointCount: summary?.pointCount ?? 0,
  };
};

const toTrace = (row) => {
  const stored = Object.fromEntries(
    Object.entries(COLUMN_OF_FIELD).map(([field, column]) => [
      field,
      JSON_FIELDS.includes(field) ? JSON.parse(row[column]) : row[column],
    ]),
  );
  // While it is recorded, its newest times are in its track's row.
  const { searchText, trimmedSummary, durationMs, ...fields } = {
    ...stored,
    ...JSON.parse(row.progress),
  };
  return {
    ...fields,
    uploadKey: fields.uploadKey ?? fields.id,
    keptStartedAt: fields.trim?.fromSeq > 0 ? trimmedSummary?.first.timeMs : fields.startedAt,
    ...measuredFields({ summary: JSON.parse(row.summary), durationMs, trimmedSummary }),
  };
};

const selectWhere = async (sql, clause, values) =>
  (
    await sql.all(
      `SELECT traces.*, tracks.summary, tracks.progress
       FROM traces JOIN tracks ON tracks.key = track_key WHERE ${clause}`,
      values,
    )
  ).map(toTrace);

const selectOneWhere = async (...query) => (await selectWhere(...query))[0] ?? null;

export const selectTrace = (sql, { ownerId, id }) =>
  selectOneWhere(sql, 'owner_id = ? AND id = ?', [ownerId, id]);

export const selectActiveTrace = (sql, ownerId) =>
  selectOneWhere(sql, "owner_id = ? AND state <> 'finished'", [ownerId]);

export const selectTraceByContent = (sql, ownerId, contentHash) =>
  selectOneWhere(sql, 'owner_id = ? AND content_hash = ? LIMIT 1', [ownerId, contentHash]);

/** A page of the owner's traces that match `query`, newest first. */
export const selectTraces = (sql, ownerId, query) => {
  const { clause, values } = whereTraces(ownerId, query);
  const order = 'ORDER BY started_at_ms DESC, id DESC LIMIT ?';
  return selectWhere(sql, `${clause} ${order}`, [...values, query.limit]);
};

export const insertTrace = async (sql, fields) => {
  const { columns, values } = toColumns({ ...fields, searchText: searchTextOf(fields) });
  await sql.run(`INSERT INTO traces (${columns}) VALUES (${columns.map(() => '?')})`, values);
  return selectTrace(sql, fields);
};

/** Returns the trace as it now is, or null if it has been deleted. */
export const updateTrace = async (sql, { ownerId, id }, changes) => {
  const fields = withoutUndefined(changes);
  if (SEARCHED_FIELDS.some((field) => field in fields)) {
    fields.searchText = searchTextOf({ ...(await selectTrace(sql, { ownerId, id })), ...fields });
  }
  const { columns, values } = toColumns(fields);
  if (columns.length > 0) {
    await sql.run(
      `UPDATE traces SET ${columns.map((column) => `${column} = ?`)} WHERE owner_id = ? AND id = ?`,
      [...values, ownerId, id],
    );
  }
  return selectTrace(sql, { ownerId, id });
};

export const deleteTrace = (sql, { ownerId, id }) =>
  sql.run('DELETE FROM traces WHERE owner_id = ? AND id = ?', [ownerId, id]);

export const markUploading = async (sql, { ownerId, id }) => {
  const { changes } = await sql.run(
    `UPDATE traces SET upload_state = 'uploading', last_error = NULL, last_error_details = NULL
     WHERE owner_id = ? AND id = ? AND state = 'finished' AND remote_id IS NULL
       AND upload_state IN ('local', 'failed')`,
    [ownerId, id],
  );
  return changes > 0;
};
