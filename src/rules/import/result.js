/**
 * @typedef {object} ImportResult
 * @property {Trace[]} traces Those that were added.
 * @property {number} completedCount Traces that took the points of a fuller copy.
 * @property {number} duplicateCount Journeys that the phone already had.
 * @property {number} updatedCount Traces that took newer edits, or news of an upload, from a backup.
 * @property {number} keptCount Duplicates whose words or trim still differ from the backup's.
 * @property {string[]} shorterCopies The names of those whose file holds more than the phone does.
 * @property {number} inZoneCount Points left out, as are the next four.
 * @property {number} untimedCount
 * @property {number} noPositionCount
 * @property {number} wrongTimeCount
 * @property {number} spikeCount
 * @property {number} noHeightCount Heights of 0 that were taken as unknown.
 * @property {number} missingFileCount Photos and voice notes that a backup names and lacks.
 * @property {{ name: string, kind: string }[]} flaws Of files that were imported; see `flawsOf`.
 * @property {{ name: string, error: AppError }[]} failures The files that were not.
 * @property {?AppError} stoppedBy Why the import ended early, such as Cancel or a full disk.
 * @property {number} unreadCount The files that it then had not finished.
 */

export const LEFT_OUT_COUNTS = [
  'inZoneCount',
  'untimedCount',
  'wrongTimeCount',
  'noPositionCount',
  'spikeCount',
  'noHeightCount',
  'missingFileCount',
];

/** @returns {ImportResult} */
export const createResult = () => ({
  traces: [],
  completedCount: 0,
  duplicateCount: 0,
  updatedCount: 0,
  keptCount: 0,
  shorterCopies: [],
  ...Object.fromEntries(LEFT_OUT_COUNTS.map((name) => [name, 0])),
  flaws: [],
  failures: [],
  stoppedBy: null,
  unreadCount: 0,
});

/** To the user, a trace that this very import added and then completed is simply a new one. */
const noteCompleted = (result, trace) => {
  const index = result.traces.findIndex(({ id }) => id === trace.id);
  if (index === -1) result.completedCount += 1;
  else result.traces[index] = trace;
};

/** A `part` holds some of a result's counts and lists, or one `completed` trace. */
export const addToResult = (result, { completed, ...part }) => {
  if (completed) noteCompleted(result, completed);
  for (const [field, value] of Object.entries(part)) {
    if (Array.isArray(value)) result[field].push(...value);
    else result[field] += value;
  }
};

export const describeFlaw = (t, { kind, ...details }) =>
  t(`files.result.flaws.${kind}`, { replace: details });
