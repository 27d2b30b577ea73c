import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../rules/app-error.js';
import { hasUnseenWords } from '../../rules/import/details.js';
import { asFailed, checkDetailsOf } from '../../rules/upload-outcomes.js';
import { isRateLimit, toFaultError } from './upload-errors.js';

const checkedDetails = (trace) => {
  const { details, faults } = checkDetailsOf(trace);
  if (!details) throw toFaultError(faults[0]);
  if (hasUnseenWords(trace)) throw new AppError('library.words.refusal');
  return details;
};

/**
 * Moves traces through local → uploading → uploaded or failed, one at a time. The backend keys each
 * upload on `uploadKey`, so sending again after any failure cannot make a second copy.
 *
 * State: `{ progress: { [traceId]: { step, percent } } }`, where `percent` may be null.
 */
export const createUploader = ({
  signal,
  traces,
  uploadLog,
  send,
  noteShownZones,
  reportError,
}) => {
  const state = createStore(() => ({ progress: {} }));
  const queue = new Mutex();
  const jobs = new Map();
  let lastRateLimit = null;

  const showProgress = (traceId, step, fraction = null) => {
    const { progress } = state.getState();
    const percent = fraction === null ? null : Math.floor(fraction * 100);
    if (progress[traceId]?.step === step && progress[traceId].percent === percent) return;
    state.setState({ progress: { ...progress, [traceId]: { step, percent } } });
  };

  const forget = (traceId) => {
    jobs.delete(traceId);
    const { [traceId]: finished, ...progress } = state.getState().progress;
    if (finished) state.setState({ progress });
  };

  const toStoredError = (error) => {
    reportError(error);
    if (signal.aborted) return new AppError('upload.errors.interrupted');
    return error instanceof AppError ? error : new AppError('storage.unexpected');
  };

  /** A 429 also holds back every upload that was already waiting behind it. */
  const sendInTurn = (attempt) => {
    const earlierRateLimit = lastRateLimit;
    return queue.runExclusive(() => {
      if (lastRateLimit !== earlierRateLimit) throw lastRateLimit;
      return send(attempt).catch((error) => {
        if (isRateLimit(error)) lastRateLimit = error;
        throw error;
      });
    });
  };

  const run = async (traceId) => {
    const trace = await traces.get(traceId);
    if (!trace) throw new AppError('upload.errors.missing');
    if (trace.remoteId !== null) return trace;
    if (trace.uploadHold !== null) throw new AppError('library.hold.refusal');
    const details = checkedDetails(trace);
    const checkStillHidden = noteShownZones();
    if (!(await traces.claimForUpload(traceId))) throw new AppError('upload.errors.notReady');
    const onProgress = (step, fraction) => showProgress(traceId, step, fraction);
    onProgress('waiting');
    const settled = await sendInTurn({ traceId, details, checkStillHidden, onProgress }).catch(
      (error) => uploadLog.noteFailed(traceId, toStoredError(error)),
    );
    if (!settled) throw new AppError('upload.errors.missing');
    return settled;
  };

  /**
   * Resolves to the trace, now uploaded or failed. It rejects, leaving the trace as it was, if no
   * attempt could begin, as with a missing description. A second call joins the one under way.
   */
  const upload = (traceId) => {
    if (!jobs.has(traceId))
      jobs.set(
        traceId,
        run(traceId).finally(() => forget(traceId)),
      );
    return jobs.get(traceId);
  };

  /** Resolves to the traces that did not go, each with the `lastError` that says why. */
  const uploadSeveral = async (chosen) => {
    const outcomes = await Promise.all(
      chosen.map((trace) =>
        upload(trace.id).catch((error) => ({ ...trace, ...asFailed(toStoredError(error)) })),
      ),
    );
    return outcomes.filter(({ uploadState }) => uploadState === 'failed');
  };

  return { state, upload, uploadSeveral };
};
