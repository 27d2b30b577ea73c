import { isLocalOrFailed } from './receipts.js';

/**
 * Why a trace that has not been uploaded is not waiting to be.
 *
 * @typedef {object} UploadHold
 * @property {'keepOnPhone' | 'alreadyOnline'} reason
 * @property {number} [remoteId] The trace at OpenStreetMap that seems to hold the same journey.
 * @property {string} [fileName] That trace's.
 */

export const KEEP_ON_PHONE = { reason: 'keepOnPhone' };

export const awaitsUpload = (trace) => isLocalOrFailed(trace) && trace.uploadHold === null;

/** The changes that put a hold on an unsent trace, or with null lift it. An old failure is moot. */
export const withHold = (uploadHold) => ({
  uploadHold,
  uploadState: 'local',
  lastError: null,
  lastErrorDetails: null,
});
