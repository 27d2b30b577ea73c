// What a backup's record of a trace means on the phone that restores it. `surviving` are the ranges
// of the backup's points that the phone has, or null if it also has points that the backup lacks.
import { isUnanswered, receiptsAfterErasure, receiptsOf } from './receipts.js';
import { trimAfterErasure } from './track/trim.js';
import { asFailed } from './upload-outcomes.js';

const UPLOAD_FIELDS = [
  'uploadKey',
  'uploadState',
  'remoteId',
  'remoteStatus',
  'unansweredAtMs',
  'lastError',
  'lastErrorDetails',
];

/** The fields that `editedAtMs` dates. */
export const EDITED_FIELDS = ['name', 'description', 'tags', 'visibility', 'trim'];

const pick = (trace, fields) => Object.fromEntries(fields.map((field) => [field, trace[field]]));

const movedReceipts = (receipts, surviving) =>
  surviving
    ? receiptsAfterErasure(receipts, surviving)
    : receipts.map((receipt) => ({ ...receipt, ranges: null }));

/** An upload that was under way at backup time is not under way here, and may have arrived. */
export const withRestoredUpload = (backedUp, surviving) => {
  const { uploadState, unansweredAtMs, receipts } = backedUp;
  // The first backup format does not say whether a failed upload was answered.
  const isInDoubt =
    uploadState === 'uploading' || (uploadState === 'failed' && unansweredAtMs === undefined);
  return {
    ...backedUp,
    ...(uploadState === 'uploading' && asFailed({ code: 'upload.errors.interrupted' })),
    uploadKey: backedUp.uploadKey ?? backedUp.id,
    receipts: movedReceipts(receipts, surviving),
    unansweredAtMs: unansweredAtMs ?? (isInDoubt ? 0 : null),
  };
};

const mergeUploads = (copy, restored) => {
  const ownReceipt = ({ id }) => copy.receipts.find((it) => it.id === id && it.ranges);
  if (restored.remoteId !== null) {
    const [receipt] = receiptsOf(restored);
    const { ranges, pointCount } = ownReceipt(receipt) ?? receipt;
    if (copy.remoteId === null) {
      return { ...pick(restored, UPLOAD_FIELDS), receipts: [{ ...receipt, ranges, pointCount }] };
    }
    const [known] = receiptsOf(copy);
    if (known.ranges || !ranges || copy.remoteId !== restored.remoteId) return {};
    return { receipts: [{ ...receipt, details: known.details ?? receipt.details }] };
  }
  if (!isUnanswered(restored) || !['local', 'failed'].includes(copy.uploadState)) return {};
  const known = receiptsOf(copy);
  const added = receiptsOf(restored).filter(({ id }) => !known.some((it) => it.id === id));
  return {
    ...(!isUnanswered(copy) && pick(restored, UPLOAD_FIELDS)),
    receipts: [...added, ...known],
  };
};

/**
 * The changes that a backup brings to the phone's `copy` of a trace. The copy learns of every
 * upload, and takes the words and trim if they were edited later than its own. `outcome` is
 * `updated`, `same`, or `kept` if the two still differ.
 */
export const mergeRestored = (copy, backedUp, surviving) => {
  const uploadChanges = mergeUploads(copy, withRestoredUpload(backedUp, surviving));
  const canMoveTrim = surviving !== null || (backedUp.trim === null && copy.trim === null);
  const edits = {
    ...pick(backedUp, EDITED_FIELDS),
    visibility: backedUp.visibility ?? copy.visibility,
    trim: canMoveTrim ? trimAfterErasure(backedUp.trim, surviving) : copy.trim,
  };
  const isDifferent = JSON.stringify(edits) !== JSON.stringify(pick(copy, EDITED_FIELDS));
  const takesEdits = isDifferent && backedUp.editedAtMs > (copy.editedAtMs ?? 0);
  const changes = {
    ...uploadChanges,
    ...(takesEdits && {
      ...edits,
      ...pick(backedUp, ['editedAtMs', 'importedWords', 'uploadHold']),
    }),
  };
  if (!canMoveTrim || (isDifferent && !takesEdits)) return { changes, outcome: 'kept' };
  return { changes, outcome: Object.keys(changes).length > 0 ? 'updated' : 'same' };
};
