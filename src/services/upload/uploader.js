import { checkTraceDetails, joinTags } from '@treadline/contract/trace-details.js';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { AppError, describeError } from '../../rules/app-error.js';
import { createTraceSender } from './trace-sender.js';
import { toFaultError } from './upload-errors.js';

const checkedDetails = (trace) => {
  const { details, faults } = checkTraceDetails({ ...trace, tags: joinTags(trace.tags) });
  if (!details) throw toFaultError(faults[0]);
  return details;
};

/**
 * Moves traces through local → uploading → uploaded or failed, one at a time. The backend keys each
 * upload on the trace's id, so sending again after any failure cannot make a second copy.
 *
 * State: `{ progress: { [traceId]: { step, percent } } }`, where `percent` may be null.
 */
export const createUploader = (parts) => {
  const { config, language, auth, backend, traces } = parts;
  const { i18n } = language;
  const send = createTraceSender(parts);
  const state = createStore(() => ({ progress: {} }));
  const queue = new Mutex();
  const jobs = new Map();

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

  const attempt = async ({ id, ownerId }, details, signal) => {
    const onProgress = (step, fraction) => showProgress(id, step, fraction);
    onProgress('waiting');
    try {
      const remoteId = await queue.runExclusive(() =>
        send({ traceId: id, ownerId, details, signal, onProgress }),
      );
      return { uploadState: 'uploaded', remoteId, remoteStatus: 'processing' };
    } catch (cause) {
      const error = signal.aborted ? new AppError('upload.errors.interrupted') : cause;
      return { uploadState: 'failed', lastError: describeError(i18n.t, error) };
    }
  };

  const run = async (traceId, signal) => {
    const trace = await traces.get(traceId);
    if (!trace) throw new AppError('upload.errors.missing');
    if (trace.remoteId !== null) return trace;
    const details = checkedDetails(trace);
    if (!(await traces.claimForUpload(traceId))) throw new AppError('upload.errors.notReady');
    const outcome = await attempt(trace, details, signal);
    await traces.update(traceId, outcome, trace.ownerId);
    return { ...trace, lastError: null, ...outcome };
  };

  /**
   * Resolves to the trace, now uploaded or failed. It rejects, leaving the trace as it was, if no
   * attempt could begin, as with a missing description. A second call joins the one under way.
   */
  const upload = (traceId) => {
    if (!jobs.has(traceId)) {
      const controller = new AbortController();
      const done = run(traceId, controller.signal).finally(() => forget(traceId));
      jobs.set(traceId, { controller, done });
    }
    return jobs.get(traceId).done;
  };

  /** Tries every trace, whatever becomes of the others. Resolves to `[{ trace, reason }]`: failures. */
  const uploadSeveral = async (chosen) => {
    const outcomes = await Promise.all(
      chosen.map(async (trace) => ({
        trace,
        reason: await upload(trace.id).then(
          ({ lastError }) => lastError,
          (error) => describeError(i18n.t, error),
        ),
      })),
    );
    return outcomes.filter(({ reason }) => reason);
  };

  /** Nothing goes on leaving the phone once its owner has signed out. */
  const beforeOwnerChange = (nextUserId) => {
    if (nextUserId === auth.state.getState().ownerId) return;
    for (const { controller } of jobs.values()) controller.abort();
  };

  /** An id only means that OpenStreetMap took the file: it imports it later, or drops it. */
  const refreshRemoteStatus = async ({ id, ownerId, remoteId, remoteStatus }) => {
    const options = { ownerId, withOsmToken: true };
    const { status } = await backend.request('GET', `/traces/${remoteId}`, options);
    if (status !== remoteStatus) await traces.update(id, { remoteStatus: status }, ownerId);
    return status;
  };

  const remotePageUrl = ({ remoteId }) => {
    const { displayName } = auth.state.getState().account;
    return `${config.osmUrl}/user/${encodeURIComponent(displayName)}/traces/${remoteId}`;
  };

  return {
    state,
    start: () => traces.failInterruptedUploads(i18n.t('upload.errors.interrupted')),
    upload,
    uploadSeveral,
    beforeOwnerChange,
    refreshRemoteStatus,
    remotePageUrl,
  };
};
