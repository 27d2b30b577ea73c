import { AppError } from '../../rules/app-error.js';
import { withoutImportedWords } from '../../rules/import/details.js';
import { EDITED_FIELDS } from '../../rules/restored-trace.js';
import { topicsOfTrace } from '../../rules/topics.js';
import { intersectRanges, mergeRanges } from '../../rules/track/range-sets.js';
import { MIN_TRACE_POINTS, totalLength, wholeRange } from '../../rules/track/ranges.js';
import { trimKeeping } from '../../rules/track/trim.js';
import { insertMarkers } from '../storage/marker-table.js';
import { refreshOverview } from '../storage/trace-storage.js';
import {
  insertTrace,
  markUploading,
  selectTrace,
  selectTraceByContent,
  selectTraces,
  updateTrace,
} from '../storage/trace-table.js';
import { selectTrack } from '../storage/track-table.js';
import { withoutFragments } from './fragments.js';

const DEFAULT_PAGE_LENGTH = 50;
const RECENT_TRACE_COUNT = 30;
const RECENT_VALUE_COUNT = 8;

const firstDistinct = (values) =>
  [...new Set(values.map((value) => value.trim()))].filter(Boolean).slice(0, RECENT_VALUE_COUNT);

const checkedTrim = async (sql, trace, ranges) => {
  const chosen = intersectRanges(mergeRanges(ranges), [wholeRange(trace)]);
  const kept = await withoutFragments(sql, trace, chosen);
  if (totalLength(kept) < MIN_TRACE_POINTS) throw new AppError('storage.trimTooShort');
  return trimKeeping(kept, trace.storedPointCount);
};

/** A file has no recording state, so unless it says otherwise its times are those of its points. */
const insertImportedTrace = async (sql, { markers, recordedDurationS, ...fields }) => {
  const { summary } = await selectTrack(sql, fields.trackKey);
  const trace = await insertTrace(sql, {
    ...fields,
    state: 'finished',
    startedAt: fields.startedAt ?? summary.first.timeMs,
    endedAt: fields.endedAt ?? summary.last.timeMs,
    durationMs: recordedDurationS === undefined ? summary.spanMs : recordedDurationS * 1000,
  });
  await insertMarkers(sql, trace, markers);
  return refreshOverview(sql, trace);
};

/** The owner's traces. Another account's are out of its reach. */
export const createTraces = ({ ownerId, storage, preferences, randomUUID }) => {
  const own = (id) => ({ ownerId, id });
  const read = (select, ...values) => storage.read((sql) => select(sql, ...values));
  const change = (write, trace, ...values) =>
    storage.change(topicsOfTrace(trace.id), (sql) => write(sql, trace, ...values));

  const get = (id) => read(selectTrace, own(id));
  const list = ({ limit = DEFAULT_PAGE_LENGTH, ...query } = {}) =>
    read(selectTraces, ownerId, { ...query, limit });

  const beginImport = () => {
    const { key, append, abort } = storage.beginTrack();
    const commit = async ({ id = randomUUID(), markers = [], visibility, ...fields }) =>
      change(insertImportedTrace, {
        ...fields,
        id,
        ownerId,
        trackKey: await key(),
        visibility: visibility ?? (await preferences.load()).settings.defaultVisibility,
        markers: markers.map((marker) => ({ ...marker, id: marker.id ?? randomUUID() })),
      });
    return { key, append, commit, abort };
  };

  return {
    get,
    list,
    beginImport,
    readPages: storage.readPages,
    findByContentHash: (hash) => read(selectTraceByContent, ownerId, hash),
    update: (id, changes) => {
      const editedAtMs = EDITED_FIELDS.some((field) => field in changes) ? Date.now() : undefined;
      return change(updateTrace, own(id), { editedAtMs, ...changes });
    },
    claimForUpload: (id) => change(markUploading, own(id)),
    /** Keeps just `ranges`, or everything if that is null. */
    setTrim: (id, ranges) =>
      change(async (sql, reference) => {
        const trace = await updateTrace(sql, reference, { editedAtMs: Date.now() });
        return (
          trace &&
          refreshOverview(sql, {
            ...trace,
            trim: ranges && (await checkedTrim(sql, trace, ranges)),
          })
        );
      }, own(id)),
    remove: async (id) => {
      const trace = await get(id);
      if (trace?.state === 'finished') await storage.eraseTrace(trace);
    },
    /** Words to suggest: the defaults, then those that the user gave the newest traces. */
    recentDetails: async () => {
      const { defaultDescription, defaultTags } = preferences.state.getState().settings;
      const recent = [
        { description: defaultDescription, tags: defaultTags },
        ...(await list({ limit: RECENT_TRACE_COUNT })).map(withoutImportedWords),
      ];
      return {
        descriptions: firstDistinct(recent.map((trace) => trace.description)),
        tags: firstDistinct(recent.flatMap((trace) => trace.tags)),
      };
    },
  };
};
