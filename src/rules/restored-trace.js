// What a backup's record of a trace means on the phone that restores it. `surviving` are the ranges
// of the backup's points that the phone has, or null if it also has points that the backup lacks.
import {
  isLocalOrFailed,
  isUnanswered,
  isUnsent,
  receiptsAfterErasure,
  receiptsOf,
  withErasedZones,
} from './receipts.js';
import { trimAfterErasure, trimmedFurther } from './track/trim.js';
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
      return {
        ...pick(restored, UPLOAD_FIELDS),
        receipts: [withErasedZones({ ...receipt, ranges, pointCount }, copy)],
      };
    }
    const [known] = receiptsOf(copy);
    if (known.ranges || !ranges || copy.remoteId !== restored.remoteId) return {};
    const details = known.details ?? receipt.details;
    return { receipts: [withErasedZones({ ...receipt, details }, copy)] };
  }
  if (!isUnanswered(restored) || !isLocalOrFailed(copy)) return {};
  const known = receiptsOf(copy);
  const added = receiptsOf(restored).filter(({ id }) => !known.some((it) => it.id === id));
  return {
    ...(!isUnanswered(copy) && pick(restored, UPLOAD_FIELDS)),
    receipts: [...added, ...known],
  };
};

/**
 * The changes that a backup brings to the phone's `copy` of a trace. The copy learns of every
 * upload, and takes the words, trim and hold if they were edited later than its own. One time dates
 * them all, so a later backup may never have known of the copy's trim or hold: those stay.
 * `outcome` is `updated`, `same`, or `kept` if the two still differ.
 */
export const mergeRestored = (copy, backedUp, surviving) => {
  const changes = mergeUploads(copy, withRestoredUpload(backedUp, surviving));
  const canMoveTrim = surviving !== null || backedUp.trim === null;
  const edits = {
    ...pick(backedUp, EDITED_FIELDS),
    visibility: backedUp.visibility ?? copy.visibility,
    trim: canMoveTrim ? trimAfterErasure(backedUp.trim, surviving) : copy.trim,
  };
  const lacksEdits = (trace) =>
    JSON.stringify(edits) !== JSON.stringify(pick(trace, EDITED_FIELDS));

  const isLater = backedUp.editedAtMs > (copy.editedAtMs ?? 0);
  if (isLater && lacksEdits(copy)) {
    Object.assign(changes, edits, pick(backedUp, ['editedAtMs', 'importedName', 'importedWords']), {
      trim: trimmedFurther(copy, edits.trim),
    });
  }
  if (isLater && backedUp.uploadHold && !copy.uploadHold && isUnsent({ ...copy, ...changes })) {
    changes.uploadHold = backedUp.uploadHold;
  }

  if (!canMoveTrim || lacksEdits({ ...copy, ...changes })) return { changes, outcome: 'kept' };
  return { changes, outcome: Object.keys(changes).length > 0 ? 'updated' : 'same' };
};
