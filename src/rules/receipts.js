// What the phone knows of a trace's copy at OpenStreetMap. A receipt is stored before its file is
// sent. Until OpenStreetMap's answer is known, a trace keeps one for each attempt that may have
// arrived; once it has a `remoteId`, only that of the copy.
import { rangesAfterErasure, subtractRanges, uniteRanges } from './track/range-sets.js';
import { wholeRange } from './track/ranges.js';

/**
 * What one attempt sent. Whatever is not known is null.
 * @typedef {object} Receipt
 * @property {string | null} id The backend answers with that of the attempt whose file went.
 * @property {number | null} sentAtMs
 * @property {{ description: string, tags: string[], visibility: string } | null} details
 * @property {{ fromSeq: number, toSeq: number }[] | null} ranges The points that went, as far as
 *   the phone still has them.
 * @property {number | null} pointCount How many went, also those that have since been erased.
 * @property {boolean} isEarlierVersion The user went on to edit the trace, not knowing that this
 *   version was online.
 * @property {string[]} [erasedZoneIds] Zones that the copy crosses where the phone's points are gone.
 */

/** @type {Receipt} */
export const BLANK_RECEIPT = {
  id: null,
  sentAtMs: null,
  details: null,
  ranges: null,
  pointCount: null,
  isEarlierVersion: false,
};

export const isUnanswered = (trace) => trace.remoteId === null && trace.unansweredAtMs !== null;

export const isLocalOrFailed = (trace) => ['local', 'failed'].includes(trace.uploadState);

/** No upload of it is under way, done, or waiting for an answer. */
export const isUnsent = (trace) => isLocalOrFailed(trace) && !isUnanswered(trace);

export const mayBeOnline = (trace) =>
  isUnanswered(trace) || (trace.remoteId !== null && trace.remoteStatus !== 'gone');

/** One of the upload states, or `unanswered`, `earlierVersion` or `gone`. */
export const uploadStatusOf = (trace) => {
  if (trace.remoteStatus === 'gone') return 'gone';
  if (trace.receipts[0]?.isEarlierVersion) return 'earlierVersion';
  if (trace.uploadHold && isUnsent(trace)) return trace.uploadHold.reason;
  return trace.uploadState !== 'uploading' && isUnanswered(trace)
    ? 'unanswered'
    : trace.uploadState;
};

/** A trace that was sent before there were receipts has a blank one. */
export const receiptsOf = (trace) =>
  trace.receipts.length === 0 && (trace.remoteId !== null || isUnanswered(trace))
    ? [BLANK_RECEIPT]
    : trace.receipts;

/** Attempts that sent the same thing are shown as one. */
export const receiptsToShow = (trace) => {
  if (trace.uploadState === 'uploading') return [];
  const byContent = receiptsOf(trace).map((it) => [
    JSON.stringify([it.details, it.ranges, it.pointCount]),
    it,
  ]);
  return [...new Map(byContent).values()];
};

/** The points that went or may have gone, or null if that is not known. */
export const sentRanges = ({ receipts }) =>
  receipts.length > 0 && receipts.every(({ ranges }) => ranges)
    ? receipts.map(({ ranges }) => ranges).reduce(uniteRanges)
    : null;

/** Whether any point but those in `ranges` may be online. */
export const mayBeOnlineOutside = (trace, ranges) =>
  mayBeOnline(trace) && subtractRanges(sentRanges(trace) ?? [wholeRange(trace)], ranges).length > 0;

export const receiptsCrossing = (trace, zone) =>
  receiptsOf(trace).map((it) => ({ ...it, erasedZoneIds: [...(it.erasedZoneIds ?? []), zone.id] }));

/** For a receipt that replaces a trace's own, which alone know what was erased on this phone. */
export const withErasedZones = (receipt, { receipts }) => {
  const ids = new Set([receipt, ...receipts].flatMap(({ erasedZoneIds = [] }) => erasedZoneIds));
  return ids.size > 0 ? { ...receipt, erasedZoneIds: [...ids] } : receipt;
};

/** Whether a copy that may be online crosses a zone. `outside` are the trace's ranges outside it. */
export const mayBeOnlineIn = (trace, zone, outside) =>
  mayBeOnlineOutside(trace, outside) ||
  (mayBeOnline(trace) && trace.receipts.some((it) => it.erasedZoneIds?.includes(zone.id)));

export const receiptsAfterErasure = (receipts, surviving) =>
  receipts.map((receipt) => ({
    ...receipt,
    ranges: receipt.ranges && rangesAfterErasure(receipt.ranges, surviving),
  }));
