// The changes to a trace that each step of an upload brings. Each takes the trace as it is stored.
import { checkTraceDetails, joinTags } from '@treadline/contract/trace-details.js';
import { BLANK_RECEIPT, receiptsOf, withErasedZones } from './receipts.js';
import { subtractRanges } from './track/range-sets.js';
import { totalLength } from './track/ranges.js';

export const checkDetailsOf = (trace) =>
  checkTraceDetails({ ...trace, tags: joinTags(trace.tags) });

/** OpenStreetMap gives tags back in any order. */
const spell = ({ description, tags, visibility }) =>
  JSON.stringify([description, [...tags].sort(), visibility]);

const areSameDetails = (a, b) => Boolean(a && b) && spell(a) === spell(b);

const detailsOf = ({ description, tags, visibility }) =>
  visibility ? { description, tags, visibility } : null;

/** Whether a trace already says all that OpenStreetMap's `copy` of it does. */
export const isUpToDate = ({ remoteId, remoteStatus, receipts }, copy) =>
  remoteId === copy.remoteId &&
  remoteStatus === copy.status &&
  (!detailsOf(copy) || areSameDetails(receipts[0]?.details, copy));

export const asSending = (trace, receipt) => ({
  receipts: [...receiptsOf(trace), { ...BLANK_RECEIPT, ...receipt }],
  unansweredAtMs: receipt.sentAtMs,
});

/** An attempt certainly sent nothing. That says nothing of those before it. */
export const asRefused = (trace, receiptId, earlierUnansweredAtMs) => ({
  receipts: trace.receipts.filter(({ id }) => id !== receiptId),
  unansweredAtMs: earlierUnansweredAtMs,
});

/** The error is kept as its code, and worded whenever it is shown. */
export const asFailed = ({ code, details = {} }) => ({
  uploadState: 'failed',
  lastError: code,
  lastErrorDetails: details,
});

/** A look-up has shown that no attempt arrived, or still can. */
export const asNotOnline = (trace) => ({
  receipts: [],
  unansweredAtMs: null,
  ...(trace.receipts.length > 0 && asFailed({ code: 'upload.errors.didNotArrive' })),
});

const hasOtherPoints = ({ ranges, pointCount }, wantedRanges) =>
  ranges !== null &&
  (pointCount !== totalLength(wantedRanges) || subtractRanges(wantedRanges, ranges).length > 0);

const isEarlierVersion = (trace, receipt, wantedRanges) => {
  const hasOtherDetails =
    receipt.details !== null && !areSameDetails(receipt.details, checkDetailsOf(trace).details);
  return (
    trace.uploadState !== 'local' && (hasOtherDetails || hasOtherPoints(receipt, wantedRanges))
  );
};

/**
 * OpenStreetMap has, or had, a `copy`: a reply of POST /traces or an entry of GET /traces. If that
 * is news of an earlier attempt, `wantedRanges` are the points that would have been sent now.
 */
export const asUploaded = (trace, copy, wantedRanges) => {
  const isOfCopy = ({ id }) =>
    trace.remoteId === copy.remoteId || (id !== null && id === copy.receiptId);
  const sent = trace.receipts.find(isOfCopy) ?? withErasedZones(BLANK_RECEIPT, trace);
  const receipt = {
    ...sent,
    sentAtMs: sent.sentAtMs ?? (copy.uploadedAt ? Date.parse(copy.uploadedAt) : null),
    details: detailsOf(copy) ?? sent.details,
  };
  if (wantedRanges) receipt.isEarlierVersion = isEarlierVersion(trace, receipt, wantedRanges);
  return {
    uploadState: 'uploaded',
    remoteId: copy.remoteId,
    remoteStatus: copy.status ?? trace.remoteStatus ?? 'processing',
    receipts: [receipt],
    unansweredAtMs: null,
    lastError: null,
    lastErrorDetails: null,
  };
};
