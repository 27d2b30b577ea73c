import { TOPICS, topicsOfTrace } from '../../rules/topics.js';
import {
  asFailed,
  asNotOnline,
  asRefused,
  asSending,
  asUploaded,
} from '../../rules/upload-outcomes.js';
import { selectTrace, updateTrace } from '../storage/trace-table.js';
import { hasUnansweredUpload, selectUploadStates } from '../storage/upload-table.js';
import { pageThrough } from '../traces/page-through.js';

const FINDINGS_PER_WRITE = 50;

const hasMovedOn = (trace, seen) =>
  ['uploadState', 'remoteId', 'unansweredAtMs'].some((field) => trace[field] !== seen[field]);

const isAsPlanned = (trace, planned) =>
  ['trackKey', 'trim', 'uploadHold'].every(
    (field) => JSON.stringify(trace[field]) === JSON.stringify(planned[field]),
  );

/**
 * Writes down each step of an upload. A step reads its trace within its own transaction, since an
 * erasure can renumber the points of a receipt at any time.
 */
export const createUploadLog = ({ ownerId, storage, publishing, clock, randomUUID }) => {
  /** Resolves to the trace as it then is. `decide(trace)` gives its changes, if any. */
  const amendIn = async (sql, id, decide) => {
    const trace = await selectTrace(sql, { ownerId, id });
    return trace && updateTrace(sql, trace, decide(trace) || {});
  };

  const amend = (id, decide) =>
    storage.change(topicsOfTrace(id), (sql) => amendIn(sql, id, decide));

  // A restored backup can bring a trace's id while an attempt is under way.
  const amendUnlessUploaded = (id, decide) =>
    amend(id, (trace) => trace.remoteId === null && decide(trace));

  const readWantedRanges = async (id) => {
    const trace = await storage.read((sql) => selectTrace(sql, { ownerId, id }));
    return trace && (await publishing.plan(trace)).ranges;
  };

  const writeFindings = async (findings) => {
    const wantedRanges = new Map();
    for (const { seen, copy } of findings) {
      if (copy && seen.remoteId === null) wantedRanges.set(seen, await readWantedRanges(seen.id));
    }
    const topics = [TOPICS.library, ...findings.map(({ seen }) => TOPICS.trace(seen.id))];
    await storage.change(topics, async (sql) => {
      for (const { seen, copy } of findings) {
        await amendIn(sql, seen.id, (trace) => {
          if (hasMovedOn(trace, seen)) return null;
          if (copy?.status === 'mayArrive') return { unansweredAtMs: clock.nowMs() };
          return copy ? asUploaded(trace, copy, wantedRanges.get(seen)) : asNotOnline(trace);
        });
      }
    });
  };

  /** It reads in pages, so that the list that has just opened does not wait behind it. */
  const readStates = async () => {
    const readPage = (page) => storage.read((sql) => selectUploadStates(sql, ownerId, page));
    const states = [];
    for await (const state of pageThrough(readPage)) states.push(state);
    return states;
  };

  return {
    readStates,
    hasUnanswered: () => storage.read((sql) => hasUnansweredUpload(sql, ownerId)),

    /** Resolves to the new receipt's id, or to null if the trace is no longer as it was `planned`. */
    noteSending: async (planned, details, { ranges, pointCount }) => {
      const receipt = { id: randomUUID(), sentAtMs: clock.nowMs(), details, ranges, pointCount };
      const noted = await amendUnlessUploaded(
        planned.id,
        (trace) => isAsPlanned(trace, planned) && asSending(trace, receipt),
      );
      return noted?.receipts.at(-1)?.id === receipt.id ? receipt.id : null;
    },

    /** Takes the trace as it was before `noteSending`. */
    noteRefused: ({ id, unansweredAtMs }, receiptId) =>
      amendUnlessUploaded(id, (trace) => asRefused(trace, receiptId, unansweredAtMs)),

    noteUnanswered: (id) => amendUnlessUploaded(id, () => ({ unansweredAtMs: clock.nowMs() })),

    noteFailed: (id, error) => amendUnlessUploaded(id, () => asFailed(error)),

    noteUploaded: async (id, reply) => {
      const wantedRanges = reply.wasAlreadyThere ? await readWantedRanges(id) : null;
      return amend(id, (trace) => asUploaded(trace, reply, wantedRanges));
    },

    /**
     * Each finding is `{ seen, copy }`: a trace as it was before OpenStreetMap was asked, and its
     * entry in the answer, or null if there certainly is no copy.
     */
    noteFindings: async (findings) => {
      for (let start = 0; start < findings.length; start += FINDINGS_PER_WRITE) {
        await writeFindings(findings.slice(start, start + FINDINGS_PER_WRITE));
      }
    },
  };
};
